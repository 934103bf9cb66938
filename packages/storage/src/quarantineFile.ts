import { hasFile, type FileStore } from './fileStore';

function getQuarantineFileName(index: number): string {
  return `journal.damaged-${index}.json`;
}

/** Moves a file that cannot be opened to a name that is never overwritten. Ignores a missing file. */
export async function quarantineFile(files: FileStore, fileName: string): Promise<void> {
  if (!(await hasFile(files, fileName))) return;
  let index = 1;
  while (await hasFile(files, getQuarantineFileName(index))) index += 1;
  await files.moveFile(fileName, getQuarantineFileName(index));
}
