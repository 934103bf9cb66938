import { hasRecords, type Journal } from '@print-studio/journal';
import { JOURNAL_FILES, MAIN_FILE, PREVIOUS_FILE, TEMP_FILE } from './fileNames';
import { hasFile, type FileStore } from './fileStore';
import { openStoredJournal, type LoadOptions, type LoadResult } from './openStoredJournal';
import { quarantineFile } from './quarantineFile';
import { deleteOldSnapshots, writeSnapshot, type Snapshot } from './snapshots';
import { writeJournalFile } from './writeJournalFile';

/** Calls must not overlap. A complete journal is on disk at every step of every call. */
export interface JournalStorage {
  loadJournal(options?: LoadOptions): Promise<LoadResult>;

  /** Rejects until a load has succeeded, so that an unreadable journal is never overwritten. */
  saveJournal(journal: Journal): Promise<void>;

  /**
   * Saves an imported journal and keeps what it replaces: a loaded journal as a snapshot,
   * unreadable files in quarantine. `source` is the snapshot that `journal` was read from, if any.
   */
  replaceJournal(journal: Journal, now: number, source?: Snapshot): Promise<void>;

  /** Returns the stored file unparsed, or `undefined` when there is none. */
  readRawFile(): Promise<Uint8Array | undefined>;
}

/** A failed clean-up leaves only an unused file, and must not change the outcome of the call. */
async function runCleanup(cleanUp: () => Promise<void>): Promise<void> {
  await cleanUp().catch(() => undefined);
}

export function createJournalStorage(files: FileStore): JournalStorage {
  let storedJournal: Journal | undefined;
  // False after a save fails between its two moves: the previous copy is then the only good one.
  let isMainFileTrusted = true;

  async function loadJournal(options: LoadOptions = {}): Promise<LoadResult> {
    const result = await openStoredJournal(files, options);
    storedJournal = result.status === 'loaded' ? result.journal : undefined;
    isMainFileTrusted = true;
    return result;
  }

  async function promoteTempFile(): Promise<void> {
    if (isMainFileTrusted && (await hasFile(files, MAIN_FILE))) {
      await files.deleteFile(PREVIOUS_FILE);
      await files.moveFile(MAIN_FILE, PREVIOUS_FILE);
    } else {
      await files.deleteFile(MAIN_FILE);
    }
    isMainFileTrusted = false;
    await files.moveFile(TEMP_FILE, MAIN_FILE);
    isMainFileTrusted = true;
  }

  async function saveJournal(journal: Journal): Promise<void> {
    if (!storedJournal) throw new Error('saveJournal requires a successful loadJournal');
    try {
      await writeJournalFile(files, TEMP_FILE, journal);
      await promoteTempFile();
    } catch (error) {
      // The change is reported as failed, so the next launch must not find it.
      await runCleanup(async () => {
        await files.deleteFile(TEMP_FILE);
        if (!isMainFileTrusted) await files.deleteFile(MAIN_FILE);
      });
      throw error;
    }
    storedJournal = journal;
  }

  async function replaceUnreadableFiles(journal: Journal): Promise<void> {
    await quarantineFile(files, TEMP_FILE);
    await writeJournalFile(files, TEMP_FILE, journal);
    await quarantineFile(files, PREVIOUS_FILE);
    await quarantineFile(files, MAIN_FILE);
    await promoteTempFile();
    storedJournal = journal;
  }

  async function replaceJournal(journal: Journal, now: number, source?: Snapshot): Promise<void> {
    if (!storedJournal) return replaceUnreadableFiles(journal);

    const snapshotFileName = hasRecords(storedJournal)
      ? await writeSnapshot(files, storedJournal, now)
      : undefined;
    try {
      await saveJournal(journal);
    } catch (error) {
      if (snapshotFileName) await runCleanup(() => files.deleteFile(snapshotFileName));
      throw error;
    }
    await runCleanup(async () => {
      if (source) await files.deleteFile(source.fileName);
      await deleteOldSnapshots(files);
    });
  }

  async function readRawFile(): Promise<Uint8Array | undefined> {
    for (const fileName of JOURNAL_FILES) {
      // An empty file has no data to export, so the next copy is tried.
      if (await files.getSize(fileName)) return files.readBytes(fileName);
    }
    return undefined;
  }

  return { loadJournal, saveJournal, replaceJournal, readRawFile };
}
