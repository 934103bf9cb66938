export * from './AddPullSheet';
export * from './PullsPanel';
