import { buildJournal, buildProject, NOW } from '@print-studio/test/builders';
import { MemoryDisk } from '@print-studio/test/standIns/memoryDisk';
import { createMemoryFileStore } from '@print-studio/test/standIns/memoryFileStore';
import { MAIN_FILE, PREVIOUS_FILE } from './fileNames';
import { createJournalStorage } from './journalStorage';
import { listSnapshots, readSnapshot } from './snapshots';

const journal = buildJournal({ projects: [buildProject()] });
const journalText = JSON.stringify(journal);
const truncatedText = journalText.slice(0, 50);
const newerText = JSON.stringify({ ...journal, schemaVersion: 2 });

function setUpStorage(fileTexts = {}, fileStoreOverrides = {}) {
  const disk = new MemoryDisk();
  Object.entries(fileTexts).forEach(([fileName, text]) => disk.setText(fileName, text));
  const files = { ...createMemoryFileStore(disk), ...fileStoreOverrides };
  return { disk, files, storage: createJournalStorage(files) };
}

describe('load', () => {
  test('a fresh install starts empty and writes nothing', async () => {
    const { storage, disk } = setUpStorage();
    expect(await storage.loadJournal()).toMatchObject({ status: 'loaded', journal: { projects: [] } });
    expect(disk.files.size).toBe(0);
  });

  test('accepts a byte order mark', async () => {
    const { storage } = setUpStorage({ [MAIN_FILE]: `\uFEFF${journalText}` });
    expect(await storage.loadJournal()).toEqual({ status: 'loaded', journal, wasMainFileDamaged: false });
  });

  test.each([
    truncatedText,
    '',
    'null',
    '{"schemaVersion":1}',
    JSON.stringify({ ...journal, projects: [{}] }),
  ])('sets aside the damaged text %p and opens the previous copy', async (damagedText) => {
    const { storage, disk } = setUpStorage({ [MAIN_FILE]: damagedText, [PREVIOUS_FILE]: journalText });
    expect(await storage.loadJournal()).toEqual({ status: 'loaded', journal, wasMainFileDamaged: true });
    expect(disk.getText('journal.damaged-1.json')).toBe(damagedText);
  });

  test('never overwrites a file that was set aside earlier', async () => {
    const { storage, disk } = setUpStorage({
      [MAIN_FILE]: 'second',
      [PREVIOUS_FILE]: journalText,
      'journal.damaged-1.json': 'first',
    });
    await storage.loadJournal();
    expect([disk.getText('journal.damaged-1.json'), disk.getText('journal.damaged-2.json')]).toEqual([
      'first',
      'second',
    ]);
  });

  test('does not fall back to the previous copy of a newer journal', async () => {
    const { storage } = setUpStorage({ [MAIN_FILE]: newerText, [PREVIOUS_FILE]: journalText });
    expect(await storage.loadJournal()).toEqual({ status: 'failed', failure: 'newerVersion' });
  });

  test('opens the previous copy without reading the main file when asked to', async () => {
    const { storage } = setUpStorage({ [MAIN_FILE]: newerText, [PREVIOUS_FILE]: journalText });
    expect(await storage.loadJournal({ treatMainFileAsDamaged: true })).toEqual({
      status: 'loaded',
      journal,
      wasMainFileDamaged: true,
    });
  });

  test.each([
    ['damaged', truncatedText, {}],
    ['newerVersion', newerText, {}],
    ['ioError', journalText, { readText: () => Promise.reject(new Error('EIO')) }],
  ])('the failure %s blocks saving', async (failure, text, fileStoreOverrides) => {
    const { storage, disk } = setUpStorage({ [MAIN_FILE]: text }, fileStoreOverrides);
    expect(await storage.loadJournal()).toEqual({ status: 'failed', failure });
    await expect(storage.saveJournal(buildJournal())).rejects.toThrow('requires a successful load');
    expect(disk.getText(MAIN_FILE)).toBe(text);
  });
});

describe('save', () => {
  test('keeps the last journal as the previous copy', async () => {
    const { storage, disk } = setUpStorage({ [MAIN_FILE]: journalText });
    await storage.loadJournal();
    await storage.saveJournal(buildJournal());
    expect(disk.getText(PREVIOUS_FILE)).toBe(journalText);
  });

  test('rejects a write that silently lost bytes', async () => {
    const { storage, disk } = setUpStorage({ [MAIN_FILE]: journalText });
    await storage.loadJournal();
    disk.append = () => undefined;
    await expect(storage.saveJournal(buildJournal())).rejects.toThrow('Short write');
  });
});

describe('replace', () => {
  test('keeps the replaced journal as a snapshot', async () => {
    const { storage, files } = setUpStorage({ [MAIN_FILE]: journalText });
    await storage.loadJournal();
    await storage.replaceJournal(buildJournal(), NOW);
    const [snapshot] = await listSnapshots(files);
    expect(snapshot).toMatchObject({ replacedAt: NOW, projectCount: 1 });
    expect(await readSnapshot(files, snapshot)).toEqual(journal);
  });

  test('keeps no snapshot of an empty journal', async () => {
    const { storage, files } = setUpStorage();
    await storage.loadJournal();
    await storage.replaceJournal(journal, NOW);
    expect(await listSnapshots(files)).toEqual([]);
  });

  test('keeps the five newest snapshots', async () => {
    const { storage, files } = setUpStorage({ [MAIN_FILE]: journalText });
    await storage.loadJournal();
    for (let importCount = 0; importCount < 7; importCount += 1) await storage.replaceJournal(journal, NOW);
    expect((await listSnapshots(files)).map((snapshot) => snapshot.sequenceNumber)).toEqual([7, 6, 5, 4, 3]);
  });
});
