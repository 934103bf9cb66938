import type { Journal } from '@print-studio/journal';
import { MAIN_FILE } from '@print-studio/storage';
import { buildJournal, createId } from '../builders';
import { MemoryBackupTransfer } from './memoryBackupTransfer';
import { MemoryDisk } from './memoryDisk';
import { createMemoryFileStore } from './memoryFileStore';
import { MemoryScheduler } from './memoryScheduler';

/** What outlives a restart of the app. The clock is set with `jest.setSystemTime`. */
export function createTestDevice(storedContent?: object, fileStoreOptions = {}) {
  const disk = new MemoryDisk();
  if (storedContent) disk.setText(MAIN_FILE, JSON.stringify(buildJournal(storedContent)));
  return {
    disk,
    files: createMemoryFileStore(disk, fileStoreOptions),
    reminderScheduler: new MemoryScheduler(),
    backupTransfer: new MemoryBackupTransfer(),
    clock: { getNow: () => Date.now() },
    createId,
    readJournal: (): Journal => JSON.parse(disk.getText(MAIN_FILE)),
  };
}

export type TestDevice = ReturnType<typeof createTestDevice>;
