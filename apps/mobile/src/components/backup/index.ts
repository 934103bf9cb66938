export * from './BackupSection';
export * from './ProblemScreen';
export * from './RecoveryScreen';
export * from './SnapshotList';
