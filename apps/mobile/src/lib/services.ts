import type { FileStore } from '@print-studio/storage';
import { createContext, type ComponentType, type Ref } from 'react';
import type { TextInput, TextInputProps } from 'react-native';
import type { ReminderScheduler } from './reminderScheduler';
import { useRequiredContext } from './useRequiredContext';

export interface Clock {
  /** Returns epoch milliseconds. */
  getNow(): number;
}

export interface PickedFile {
  byteLength: number;
  readText(): Promise<string>;
  /** Deletes the picker's temporary copy, where it made one. */
  dispose?(): void;
}

export interface BackupTransfer {
  /** Resolves whether or not the user saved the file. `chunks` must not be retained. */
  shareFile(fileName: string, chunks: Iterable<Uint8Array>): Promise<void>;
  /** Resolves with `undefined` when the user cancels. */
  pickFile(): Promise<PickedFile | undefined>;
}

export interface DateTimeInputProps {
  mode: 'date' | 'time';
  label: string;
  /** `YYYY-MM-DD` in date mode, `HH:mm` in time mode. */
  value: string;
  onChange: (value: string) => void;
}

export type TextInputComponent = ComponentType<TextInputProps & { ref?: Ref<TextInput> }>;

/** Everything that differs between a phone, the browser preview and the tests. */
export interface Services {
  files: FileStore;
  reminderScheduler: ReminderScheduler;
  backupTransfer: BackupTransfer;
  clock: Clock;
  createId: () => string;
  DateTimeInput: ComponentType<DateTimeInputProps>;
  SheetTextInput: TextInputComponent;
}

export const ServicesContext = createContext<Services | undefined>(undefined);

export function useServices(): Services {
  return useRequiredContext(ServicesContext, 'ServicesContext');
}
