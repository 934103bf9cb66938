export * from './ActiveProjectCard';
export * from './DryingProjectCard';
export * from './LabCounts';
export * from './LabSection';
