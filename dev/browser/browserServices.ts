import type { Services } from '@print-studio/mobile/src/lib/services';
import { TextInput } from 'react-native';
import { browserBackupTransfer } from './browserBackupTransfer';
import { createBrowserScheduler } from './browserScheduler';
import { createDexieFileStore } from './dexieFileStore';
import { HtmlDateTimeInput } from './HtmlDateTimeInput';

export function createBrowserServices(databaseName: string): Services {
  return {
    files: createDexieFileStore(databaseName),
    reminderScheduler: createBrowserScheduler(),
    backupTransfer: browserBackupTransfer,
    clock: { getNow: () => Date.now() },
    createId: () => crypto.randomUUID(),
    DateTimeInput: HtmlDateTimeInput,
    SheetTextInput: TextInput,
  };
}
