export * from './selectors';
export * from './StoresProvider';
export * from './useBackupActions';
export * from './useCompletePrompt';
export * from './useInkSources';
export * from './useJournalActions';
export * from './useSnapshots';
