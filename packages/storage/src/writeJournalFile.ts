import type { Journal } from '@print-studio/journal';
import { encodeJournal } from './encodeJournal';
import type { FileStore } from './fileStore';

/** Streams `journal` to `fileName`, and rejects unless every byte arrived. */
export async function writeJournalFile(files: FileStore, fileName: string, journal: Journal): Promise<void> {
  let expectedSize = 0;
  function* encodeAndMeasure(): Generator<Uint8Array> {
    for (const chunk of encodeJournal(journal)) {
      expectedSize += chunk.length;
      yield chunk;
    }
  }

  await files.writeFile(fileName, encodeAndMeasure());
  const actualSize = await files.getSize(fileName);
  if (actualSize !== expectedSize) {
    throw new Error(
      `Short write to fileName=${fileName}: expectedSize=${expectedSize}, actualSize=${actualSize}`,
    );
  }
}
