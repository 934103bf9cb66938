import type { Journal } from '@print-studio/journal';
import type { FileStore } from './fileStore';
import { readJournalFile } from './readJournalFile';
import { writeJournalFile } from './writeJournalFile';

/** A journal that an import replaced. Its file name holds the metadata, so listing reads no file. */
export interface Snapshot {
  fileName: string;
  sequenceNumber: number;
  /** Epoch milliseconds. */
  replacedAt: number;
  projectCount: number;
}

const MAX_SNAPSHOT_COUNT = 5;
const SNAPSHOT_TEMP_FILE = 'journal.replaced.tmp.json';
const SNAPSHOT_FILE_PATTERN = /^journal\.replaced-(\d+)-(\d+)-(\d+)\.json$/;

/** Newest first. */
export async function listSnapshots(files: FileStore): Promise<Snapshot[]> {
  const snapshots = (await files.listFileNames()).flatMap((fileName) => {
    const match = SNAPSHOT_FILE_PATTERN.exec(fileName);
    if (!match) return [];
    return {
      fileName,
      sequenceNumber: Number(match[1]),
      replacedAt: Number(match[2]),
      projectCount: Number(match[3]),
    };
  });
  return snapshots.sort((left, right) => right.sequenceNumber - left.sequenceNumber);
}

/** Returns the new file's name. */
export async function writeSnapshot(files: FileStore, journal: Journal, now: number): Promise<string> {
  const [newestSnapshot] = await listSnapshots(files);
  const sequenceNumber = (newestSnapshot?.sequenceNumber ?? 0) + 1;
  const fileName = `journal.replaced-${sequenceNumber}-${now}-${journal.projects.length}.json`;
  await writeJournalFile(files, SNAPSHOT_TEMP_FILE, journal);
  await files.moveFile(SNAPSHOT_TEMP_FILE, fileName);
  return fileName;
}

export async function readSnapshot(files: FileStore, { fileName }: Snapshot): Promise<Journal> {
  const file = await readJournalFile(files, fileName);
  if (file.status !== 'valid')
    throw new Error(`Cannot read snapshot fileName=${fileName}: status=${file.status}`);
  return file.journal;
}

export async function deleteOldSnapshots(files: FileStore): Promise<void> {
  for (const { fileName } of (await listSnapshots(files)).slice(MAX_SNAPSHOT_COUNT))
    await files.deleteFile(fileName);
}
