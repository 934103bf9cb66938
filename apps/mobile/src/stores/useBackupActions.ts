import {
  BACKUP_REFUSALS,
  MAX_BACKUP_BYTES,
  parseBackup,
  toLocalDate,
  type BackupResult,
  type Journal,
} from '@print-studio/journal';
import { encodeJournal, readSnapshot, type Snapshot } from '@print-studio/storage';
import { useServices, type PickedFile } from '../lib/services';
import { useStores } from './StoresProvider';
import { SAVE_FAILED_TOAST } from './toastStore';

/** No action rejects; a failure is shown as a toast or returned as a refusal. */
export interface BackupActions {
  exportBackup: () => Promise<void>;
  exportRawFile: () => Promise<void>;
  /** Resolves with `undefined` when the user cancels. */
  pickBackup: () => Promise<BackupResult | undefined>;
  replaceJournal: (journal: Journal) => Promise<void>;
  restoreSnapshot: (snapshot: Snapshot) => Promise<void>;
  deleteSnapshot: (snapshot: Snapshot) => Promise<void>;
}

const EXPORT_FAILED_TEXT = "Couldn't export — try again";

async function readBackup(file: PickedFile): Promise<BackupResult> {
  try {
    if (file.byteLength > MAX_BACKUP_BYTES) return { isValid: false, message: BACKUP_REFUSALS.tooLarge };
    return parseBackup(await file.readText());
  } catch {
    return { isValid: false, message: BACKUP_REFUSALS.unreadable };
  } finally {
    file.dispose?.();
  }
}

export function useBackupActions(): BackupActions {
  const { backupTransfer, clock, files } = useServices();
  const { journalStore, projectQueryStore, toastStore } = useStores();
  const { showToast } = toastStore.getState();

  async function runWithErrorToast<Result>(
    errorText: string,
    action: () => Promise<Result>,
  ): Promise<Result | undefined> {
    try {
      return await action();
    } catch {
      showToast({ text: errorText, isError: true });
      return undefined;
    }
  }

  // No success message follows: the share sheet does not report whether the file was saved.
  function shareDatedFile(baseName: string, chunks: Iterable<Uint8Array>): Promise<void> {
    return backupTransfer.shareFile(`${baseName}-${toLocalDate(clock.getNow())}.json`, chunks);
  }

  async function shareRawFile(): Promise<void> {
    const bytes = await journalStore.getState().readRawFile();
    if (bytes) await shareDatedFile('print-studio-journal-raw', [bytes]);
    else showToast({ text: 'There is no journal file to export' });
  }

  async function applyReplacement(journal: Journal, source?: Snapshot): Promise<void> {
    await journalStore.getState().replaceJournal(journal, source);
    // The filter may refer to tags that the new journal does not have.
    projectQueryStore.getState().resetQuery();
    showToast({ text: source ? 'Journal brought back' : 'Backup imported' });
  }

  return {
    exportBackup: () =>
      runWithErrorToast(EXPORT_FAILED_TEXT, () =>
        shareDatedFile('print-studio-journal', encodeJournal(journalStore.getState().journal)),
      ),
    exportRawFile: () => runWithErrorToast(EXPORT_FAILED_TEXT, shareRawFile),
    pickBackup: async () => {
      const file = await runWithErrorToast("Couldn't open that file — try again", () =>
        backupTransfer.pickFile(),
      );
      return file && readBackup(file);
    },
    replaceJournal: (journal) => runWithErrorToast(SAVE_FAILED_TOAST.text, () => applyReplacement(journal)),
    restoreSnapshot: (snapshot) =>
      runWithErrorToast("Couldn't bring that journal back — try again", async () =>
        applyReplacement(await readSnapshot(files, snapshot), snapshot),
      ),
    deleteSnapshot: (snapshot) =>
      runWithErrorToast("Couldn't delete — try again", () => files.deleteFile(snapshot.fileName)),
  };
}
