import { stepDayCount } from '@print-studio/journal';
import { buildJournal } from '@print-studio/test/builders';
import { createTestDevice } from '@print-studio/test/standIns/testDevice';
import { createJournalStore } from './journalStore';

async function setUpStore() {
  const device = createTestDevice({ settings: { dueSoonDays: 1 } }, { writeDelayMs: 100 });
  const store = createJournalStore(device);
  await store.getState().loadJournal();
  const writeSpy = jest.spyOn(device.files, 'writeFile');
  return {
    ...store.getState(),
    device,
    writeSpy,
    getDays: () => store.getState().journal.settings.dueSoonDays,
  };
}

function incrementDays(journal) {
  return stepDayCount(journal, 'dueSoonDays', 1);
}

async function listOutcomes(...promises) {
  const results = Promise.allSettled(promises);
  await jest.runAllTimersAsync();
  return (await results).map((result) => result.status);
}

beforeEach(() => jest.useFakeTimers());

test('a change is published only after its write', async () => {
  const { commitChange, getDays } = await setUpStore();
  commitChange(incrementDays);
  await jest.advanceTimersByTimeAsync(99);
  expect(getDays()).toBe(1);
  await jest.advanceTimersByTimeAsync(1);
  expect(getDays()).toBe(2);
});

test('changes that arrive during a write share the next write', async () => {
  const { commitChange, getDays, writeSpy } = await setUpStore();
  commitChange(incrementDays);
  await jest.advanceTimersByTimeAsync(10);
  await listOutcomes(commitChange(incrementDays), commitChange(incrementDays), commitChange(incrementDays));
  expect(getDays()).toBe(5);
  expect(writeSpy).toHaveBeenCalledTimes(2);
});

test('a failed write rejects its whole batch and publishes nothing', async () => {
  const { commitChange, getDays, device } = await setUpStore();
  device.disk.isFull = true;
  expect(await listOutcomes(commitChange(incrementDays), commitChange(incrementDays))).toEqual([
    'rejected',
    'rejected',
  ]);
  expect(getDays()).toBe(1);
});

test('a change that throws does not affect the rest of its batch', async () => {
  const { commitChange } = await setUpStore();
  function throwError() {
    throw new Error('Injected rule failure');
  }
  expect(await listOutcomes(commitChange(throwError), commitChange(incrementDays))).toEqual([
    'rejected',
    'fulfilled',
  ]);
});

test('a change that returns the same journal writes nothing', async () => {
  const { commitChange, writeSpy } = await setUpStore();
  await commitChange((journal) => journal);
  expect(writeSpy).not.toHaveBeenCalled();
});

test('an import waits for the write in progress', async () => {
  const { commitChange, replaceJournal, device } = await setUpStore();
  await listOutcomes(
    commitChange(incrementDays),
    replaceJournal(buildJournal({ settings: { dueSoonDays: 9 } })),
  );
  expect(device.readJournal().settings.dueSoonDays).toBe(9);
});
