export * from './colors';
export * from './effects';
export * from './joinStyles';
export * from './layout';
export * from './spacing';
export * from './surfaces';
export * from './typography';
