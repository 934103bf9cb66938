export * from './CompleteDialog';
export * from './ProjectFacts';
export * from './ProjectFooter';
export * from './ProjectHeader';
export * from './ProjectMenu';
export * from './ProjectNotices';
export * from './ProjectPanels';
