import { createEmptyJournal, type Journal } from '@print-studio/journal';
import { JOURNAL_FILES, MAIN_FILE, PREVIOUS_FILE } from './fileNames';
import type { FileStore } from './fileStore';
import { quarantineFile } from './quarantineFile';
import { readJournalFile } from './readJournalFile';

export type LoadFailure = 'damaged' | 'newerVersion' | 'ioError';

export type LoadResult =
  | { status: 'loaded'; journal: Journal; wasMainFileDamaged: boolean }
  | { status: 'failed'; failure: LoadFailure };

export interface LoadOptions {
  /** A read error may be temporary, so only the user can decide to treat it as damage. */
  treatMainFileAsDamaged?: boolean;
}

async function loadFirstValidFile(files: FileStore, options: LoadOptions): Promise<LoadResult> {
  const damagedFileNames = new Set(options.treatMainFileAsDamaged ? [MAIN_FILE] : []);

  for (const fileName of JOURNAL_FILES) {
    if (damagedFileNames.has(fileName)) continue;
    const file = await readJournalFile(files, fileName);
    if (file.status === 'newerVersion') return { status: 'failed', failure: 'newerVersion' };
    if (file.status === 'damaged') damagedFileNames.add(fileName);
    if (file.status !== 'valid') continue;

    const wasMainFileDamaged = damagedFileNames.has(MAIN_FILE);
    if (wasMainFileDamaged) await quarantineFile(files, MAIN_FILE);
    if (fileName !== MAIN_FILE) await files.moveFile(fileName, MAIN_FILE);
    return { status: 'loaded', journal: file.journal, wasMainFileDamaged };
  }

  // A damaged temporary file on its own is an interrupted first save: nothing was ever stored.
  if (damagedFileNames.has(MAIN_FILE) || damagedFileNames.has(PREVIOUS_FILE)) {
    return { status: 'failed', failure: 'damaged' };
  }
  return { status: 'loaded', journal: createEmptyJournal(), wasMainFileDamaged: false };
}

/** Opens the first valid copy and restores it as the main file. Never rejects, and never deletes a file. */
export async function openStoredJournal(files: FileStore, options: LoadOptions): Promise<LoadResult> {
  try {
    return await loadFirstValidFile(files, options);
  } catch {
    return { status: 'failed', failure: 'ioError' };
  }
}
