import { isNewerVersion, isObject, SCHEMA_VERSION, type Journal } from '@print-studio/journal';
import { hasFile, type FileStore } from './fileStore';

export type JournalFile =
  { status: 'valid'; journal: Journal } | { status: 'missing' | 'damaged' | 'newerVersion' };

const JOURNAL_ARRAY_KEYS = ['projects', 'inkMixes', 'tags', 'collections', 'scheduledReminders'];
const PROJECT_ARRAY_KEYS = ['tagIds', 'layers', 'pulls', 'dryingWindows', 'checklist'];

function hasArrays(value: unknown, keys: string[]): boolean {
  return isObject(value) && keys.every((key) => Array.isArray(value[key]));
}

function hasJournalOutline(document: unknown): document is Journal {
  return (
    isObject(document) &&
    document.schemaVersion === SCHEMA_VERSION &&
    isObject(document.settings) &&
    hasArrays(document, JOURNAL_ARRAY_KEYS) &&
    (document.projects as unknown[]).every((project) => hasArrays(project, PROJECT_ARRAY_KEYS))
  );
}

/** Checks only the version and the outline: the app wrote this file, and full validation costs several parses. */
export async function readJournalFile(files: FileStore, fileName: string): Promise<JournalFile> {
  if (!(await hasFile(files, fileName))) return { status: 'missing' };
  const text = await files.readText(fileName);

  let document: unknown;
  try {
    document = JSON.parse(text.trim());
  } catch {
    return { status: 'damaged' };
  }
  if (isNewerVersion(document)) return { status: 'newerVersion' };
  return hasJournalOutline(document) ? { status: 'valid', journal: document } : { status: 'damaged' };
}
