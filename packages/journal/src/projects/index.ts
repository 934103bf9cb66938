export * from './dueDates';
export * from './projectForm';
export * from './projects';
export * from './reprints';
export * from './status';
export * from './suggestions';
