export * from './deleteProjectAction';
export * from './DueProjectCard';
export * from './ProjectCard';
export * from './ProjectForm';
export * from './ProjectRow';
export * from './ProjectsEmptyState';
export * from './StatusBadge';
