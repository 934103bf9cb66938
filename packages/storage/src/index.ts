export * from './encodeJournal';
export * from './fileNames';
export type { FileStore } from './fileStore';
export * from './journalStorage';
export type { LoadFailure, LoadOptions, LoadResult } from './openStoredJournal';
export { listSnapshots, readSnapshot, type Snapshot } from './snapshots';
