export * from './changeImpact';
export * from './inks';
export * from './layerForm';
export * from './layers';
export * from './passes';
