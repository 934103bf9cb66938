import { toLocalDate } from '@print-studio/journal';
import type { Services } from '@print-studio/mobile/src/lib/services';
import { encodeJournal, MAIN_FILE } from '@print-studio/storage';
import { createSampleJournal } from './sampleJournal';

/** One database a day, so that the sample is always dated from today. */
export function getSampleDatabaseName(now: number): string {
  return `print-studio-sample-${toLocalDate(now)}`;
}

export async function seedSampleStudio({ files, clock, createId }: Services): Promise<void> {
  if ((await files.listFileNames()).length > 0) return;
  await files.writeFile(MAIN_FILE, encodeJournal(createSampleJournal({ now: clock.getNow(), createId })));
}
