import { hasRecords, type Journal } from '@print-studio/journal';
import { JOURNAL_FILES, MAIN_FILE, PREVIOUS_FILE, TEMP_FILE } from './fileNames';
import { hasFile, type FileStore } from './fileStore';
import { loadJournal, type LoadOptions, type LoadResult } from './loadJournal';
import { quarantineFile } from './quarantineFile';
import { deleteOldSnapshots, writeSnapshot, type Snapshot } from './snapshots';
import { writeJournalFile } from './writeJournalFile';

/** Calls must not overlap. A complete journal is on disk at every step of every call. */
export interface JournalStorage {
  load(options?: LoadOptions): Promise<LoadResult>;

  /** Rejects until a load has succeeded, so that an unreadable journal is never overwritten. */
  save(journal: Journal): Promise<void>;

  /**
   * Saves an imported journal and keeps what it replaces: a loaded journal as a snapshot,
   * unreadable files in quarantine. `source` is the snapshot that `journal` was read from, if any.
   */
  replace(journal: Journal, now: number, source?: Snapshot): Promise<void>;

  /** Returns the stored file unparsed, or `undefined` when there is none. */
  readRawFile(): Promise<Uint8Array | undefined>;
}

/** A failed clean-up leaves only a spare file, and must not change the outcome of the call. */
async function runCleanup(cleanUp: () => Promise<void>): Promise<void> {
  await cleanUp().catch(() => undefined);
}

export function createJournalStorage(files: FileStore): JournalStorage {
  let storedJournal: Journal | undefined;
  // False after a save fails between its two moves: the previous copy is then the only good one.
  let isMainFileTrusted = true;

  async function load(options: LoadOptions = {}): Promise<LoadResult> {
    const result = await loadJournal(files, options);
    storedJournal = result.status === 'loaded' ? result.journal : undefined;
    isMainFileTrusted = true;
    return result;
  }

  async function promoteTempFile(): Promise<void> {
    if (isMainFileTrusted && (await hasFile(files, MAIN_FILE))) {
      await files.delete(PREVIOUS_FILE);
      await files.move(MAIN_FILE, PREVIOUS_FILE);
    } else {
      await files.delete(MAIN_FILE);
    }
    isMainFileTrusted = false;
    await files.move(TEMP_FILE, MAIN_FILE);
    isMainFileTrusted = true;
  }

  async function save(journal: Journal): Promise<void> {
    if (!storedJournal) throw new Error('save() requires a successful load()');
    try {
      await writeJournalFile(files, TEMP_FILE, journal);
      await promoteTempFile();
    } catch (error) {
      // The change is reported as failed, so the next launch must not find it.
      await runCleanup(async () => {
        await files.delete(TEMP_FILE);
        if (!isMainFileTrusted) await files.delete(MAIN_FILE);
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

  async function replace(journal: Journal, now: number, source?: Snapshot): Promise<void> {
    if (!storedJournal) return replaceUnreadableFiles(journal);

    const snapshotFileName = hasRecords(storedJournal)
      ? await writeSnapshot(files, storedJournal, now)
      : undefined;
    try {
      await save(journal);
    } catch (error) {
      if (snapshotFileName) await runCleanup(() => files.delete(snapshotFileName));
      throw error;
    }
    await runCleanup(async () => {
      if (source) await files.delete(source.fileName);
      await deleteOldSnapshots(files);
    });
  }

  async function readRawFile(): Promise<Uint8Array | undefined> {
    for (const fileName of JOURNAL_FILES) {
      // An empty file holds nothing to rescue, so the next copy is tried.
      if (await files.getSize(fileName)) return files.readBytes(fileName);
    }
    return undefined;
  }

  return { load, save, replace, readRawFile };
}
