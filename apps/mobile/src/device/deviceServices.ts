import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { Paths } from 'expo-file-system';
import type { Services, TextInputComponent } from '../lib/services';
import { deviceBackupTransfer } from './backupTransfer';
import { createId } from './createId';
import { DateTimeInput } from './DateTimeInput';
import { createDeviceFileStore } from './fileStore';
import { createNotifeeScheduler } from './notifications/notifeeScheduler';

export function createDeviceServices(): Services {
  return {
    files: createDeviceFileStore(Paths.document),
    reminderScheduler: createNotifeeScheduler(),
    backupTransfer: deviceBackupTransfer,
    clock: { getNow: () => Date.now() },
    createId,
    DateTimeInput,
    // The library types its ref as gesture-handler's TextInput, which wraps React Native's.
    SheetTextInput: BottomSheetTextInput as TextInputComponent,
  };
}
