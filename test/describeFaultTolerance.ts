import {
  CHUNK_BYTE_LENGTH,
  createJournalStorage,
  listSnapshots,
  MAIN_FILE,
  PREVIOUS_FILE,
  readSnapshot,
  TEMP_FILE,
  type FileStore,
} from '@print-studio/storage';
import { buildJournal, buildProject, NOW } from './builders';
import { MemoryDisk, type Fault } from './standIns/memoryDisk';

const JOURNALS = {
  empty: buildJournal(),
  older: buildJournal({ projects: [buildProject({ title: 'Older' })] }),
  old: buildJournal({ projects: [buildProject({ title: 'Old' })] }),
  // Longer than one chunk, so that a fault can fall between two chunks.
  new: buildJournal({ projects: [buildProject({ title: 'New', notes: 'x'.repeat(CHUNK_BYTE_LENGTH) })] }),
  firstTry: buildJournal({ projects: [buildProject({ title: 'First try' })] }),
  secondTry: buildJournal({ projects: [buildProject({ title: 'Second try' })] }),
};
const TEXTS = Object.fromEntries(
  Object.entries(JOURNALS).map(([name, journal]) => [name, JSON.stringify(journal)]),
);
const DAMAGED_TEXT = TEXTS.old.slice(0, 100);
const SNAPSHOT_FILE = `journal.replaced-1-${NOW}-1.json`;

const FAULT_KINDS = [false, true].flatMap((isCrash) =>
  ['none', 'half', 'all'].map((effect) => ({ isCrash, effect })),
);

/** `before` and `after` name what a launch finds before the action and once it is done. */
const SCENARIOS = [
  {
    name: 'a first save',
    fileTexts: {},
    before: 'empty',
    after: 'new',
    act: (storage) => storage.saveJournal(JOURNALS.new),
  },
  {
    name: 'a later save',
    fileTexts: { [MAIN_FILE]: TEXTS.old, [PREVIOUS_FILE]: TEXTS.older },
    before: 'old',
    after: 'new',
    act: (storage) => storage.saveJournal(JOURNALS.new),
  },
  {
    name: 'an import',
    fileTexts: { [MAIN_FILE]: TEXTS.old },
    before: 'old',
    after: 'new',
    act: (storage) => storage.replaceJournal(JOURNALS.new, NOW),
  },
  {
    name: 'an import over an unreadable journal',
    fileTexts: { [MAIN_FILE]: DAMAGED_TEXT, [PREVIOUS_FILE]: DAMAGED_TEXT },
    before: 'damaged',
    after: 'new',
    act: (storage) => storage.replaceJournal(JOURNALS.new, NOW),
  },
  {
    name: 'bringing back a replaced journal',
    fileTexts: { [MAIN_FILE]: TEXTS.old, [SNAPSHOT_FILE]: TEXTS.older },
    before: 'old',
    after: 'older',
    act: (storage) => storage.replaceJournal(JOURNALS.older, NOW, { fileName: SNAPSHOT_FILE }),
  },
];

const RECOVERIES = [
  { name: 'a damaged main file', fileTexts: { [MAIN_FILE]: DAMAGED_TEXT, [PREVIOUS_FILE]: TEXTS.old } },
  { name: 'a complete temporary file', fileTexts: { [TEMP_FILE]: TEXTS.old, [PREVIOUS_FILE]: TEXTS.older } },
  { name: 'a partial temporary file', fileTexts: { [TEMP_FILE]: DAMAGED_TEXT, [PREVIOUS_FILE]: TEXTS.old } },
];

function getJournalName(journal) {
  const text = JSON.stringify(journal);
  return Object.keys(TEXTS).find((name) => TEXTS[name] === text) ?? 'unknown';
}

function createDisk(fileTexts) {
  const disk = new MemoryDisk();
  for (const [fileName, text] of Object.entries(fileTexts)) disk.setText(fileName, text);
  return disk;
}

async function runWithFault(disk: MemoryDisk, fault: Fault, action) {
  disk.injectFault(fault);
  const isReportedDone = await action().then(
    () => true,
    () => false,
  );
  return { isReportedDone, wasFaultReached: disk.operationCount > fault.operationIndex };
}

/** Calls `runCase` with a fault at operation 0, 1, 2 and so on, until the action ends before the fault. */
async function forEachOperation(faultKind, runCase: (fault: Fault) => Promise<{ wasFaultReached: boolean }>) {
  let operationIndex = 0;
  while ((await runCase({ ...faultKind, operationIndex })).wasFaultReached) operationIndex += 1;
  expect(operationIndex).toBeGreaterThan(3);
}

/** Fails, and separately stops, the storage code at each of its file operations in turn. */
export function describeFaultTolerance(createFileStore: (disk: MemoryDisk) => FileStore) {
  async function openStorage(disk) {
    const storage = createJournalStorage(createFileStore(disk));
    const result = await storage.loadJournal();
    return {
      storage,
      journalName: result.status === 'loaded' ? getJournalName(result.journal) : result.failure,
    };
  }

  async function getJournalNameAfterRestart(disk) {
    return (await openStorage(disk.clone())).journalName;
  }

  async function listReachableJournalNames(disk) {
    const files = createFileStore(disk.clone());
    const snapshotNames = (await listSnapshots(files)).map((snapshot) =>
      readSnapshot(files, snapshot).then(getJournalName, () => 'damaged'),
    );
    return [await getJournalNameAfterRestart(disk), ...(await Promise.all(snapshotNames))];
  }

  async function runScenario({ fileTexts, act }, fault) {
    const disk = createDisk(fileTexts);
    const { storage } = await openStorage(disk);
    return { disk, storage, ...(await runWithFault(disk, fault, () => act(storage))) };
  }

  describe.each(FAULT_KINDS)('with isCrash=$isCrash and effect=$effect at each operation', (faultKind) => {
    test.each(SCENARIOS)(
      '$name leaves the old journal or the new one, and the new one if reported done',
      async (scenario) => {
        await forEachOperation(faultKind, async (fault) => {
          const run = await runScenario(scenario, fault);
          const acceptedNames = run.isReportedDone ? [scenario.after] : [scenario.before, scenario.after];
          expect(acceptedNames).toContain(await getJournalNameAfterRestart(run.disk));
          return run;
        });
      },
    );

    test.each(SCENARIOS)('$name leaves a directory that accepts the next save', async (scenario) => {
      await forEachOperation(faultKind, async (fault) => {
        const run = await runScenario(scenario, fault);
        const restartedDisk = run.disk.clone();
        const { storage, journalName } = await openStorage(restartedDisk);
        await (journalName === 'damaged'
          ? storage.replaceJournal(JOURNALS.secondTry, NOW)
          : storage.saveJournal(JOURNALS.secondTry));
        expect(await getJournalNameAfterRestart(restartedDisk)).toBe('secondTry');
        return run;
      });
    });

    test.each([
      { ...SCENARIOS[2], keptNames: ['old'] },
      { ...SCENARIOS[4], keptNames: ['old', 'older'] },
    ])('$name loses no journal that was on the device', async (scenario) => {
      await forEachOperation(faultKind, async (fault) => {
        const run = await runScenario(scenario, fault);
        expect(await listReachableJournalNames(run.disk)).toEqual(expect.arrayContaining(scenario.keptNames));
        return run;
      });
    });

    test.each(RECOVERIES)('recovery from $name is completed by the next launch', async ({ fileTexts }) => {
      await forEachOperation(faultKind, async (fault) => {
        const disk = createDisk(fileTexts);
        const run = await runWithFault(disk, fault, () => openStorage(disk));
        expect(await getJournalNameAfterRestart(disk)).toBe('old');
        return run;
      });
    });

    test.each([false, true])(
      'a retry after a failed save, with didCleanupFail=%s, leaves a whole journal',
      async (didCleanupFail) => {
        const firstSave = {
          fileTexts: { [MAIN_FILE]: TEXTS.old },
          act: (storage) => storage.saveJournal(JOURNALS.firstTry),
        };
        await forEachOperation({ isCrash: didCleanupFail, effect: 'half' }, async (firstFault) => {
          await forEachOperation(faultKind, async (secondFault) => {
            const { disk, storage } = await runScenario(firstSave, firstFault);
            const retry = await runWithFault(disk, secondFault, () =>
              storage.saveJournal(JOURNALS.secondTry),
            );
            const acceptedNames = retry.isReportedDone ? ['secondTry'] : ['old', 'firstTry', 'secondTry'];
            expect(acceptedNames).toContain(await getJournalNameAfterRestart(disk));
            return retry;
          });
          return runScenario(firstSave, firstFault);
        });
      },
    );
  });

  test.each(['none', 'half', 'all'])(
    'a save that is reported as failed with effect=%s is not found after a restart',
    async (effect) => {
      await forEachOperation({ isCrash: false, effect }, async (fault) => {
        const run = await runScenario(SCENARIOS[1], fault);
        expect(await getJournalNameAfterRestart(run.disk)).toBe(run.isReportedDone ? 'new' : 'old');
        return run;
      });
    },
  );
}
