export * from './AboutSection';
export * from './DryingDefaults';
