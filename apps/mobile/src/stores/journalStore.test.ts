import { stepDayCount } from '@print-studio/journal';
import { buildJournal } from '@print-studio/test/builders';
import { createTestDevice } from '@print-studio/test/standIns/testDevice';
import { createJournalStore } from './journalStore';

async function setUpStore() {
  const device = createTestDevice({ settings: { dueSoonDays: 1 } }, { writeDelayMs: 100 });
  const store = createJournalStore(device);
  await store.getState().load();
  const writeSpy = jest.spyOn(device.files, 'write');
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
  const { commit, getDays } = await setUpStore();
  commit(incrementDays);
  await jest.advanceTimersByTimeAsync(99);
  expect(getDays()).toBe(1);
  await jest.advanceTimersByTimeAsync(1);
  expect(getDays()).toBe(2);
});

test('changes that arrive during a write share the next write', async () => {
  const { commit, getDays, writeSpy } = await setUpStore();
  commit(incrementDays);
  await jest.advanceTimersByTimeAsync(10);
  await listOutcomes(commit(incrementDays), commit(incrementDays), commit(incrementDays));
  expect(getDays()).toBe(5);
  expect(writeSpy).toHaveBeenCalledTimes(2);
});

test('a failed write rejects its whole batch and publishes nothing', async () => {
  const { commit, getDays, device } = await setUpStore();
  device.disk.isFull = true;
  expect(await listOutcomes(commit(incrementDays), commit(incrementDays))).toEqual(['rejected', 'rejected']);
  expect(getDays()).toBe(1);
});

test('a change that throws does not affect the rest of its batch', async () => {
  const { commit } = await setUpStore();
  function throwError() {
    throw new Error('Injected rule failure');
  }
  expect(await listOutcomes(commit(throwError), commit(incrementDays))).toEqual(['rejected', 'fulfilled']);
});

test('a change that returns the same journal writes nothing', async () => {
  const { commit, writeSpy } = await setUpStore();
  await commit((journal) => journal);
  expect(writeSpy).not.toHaveBeenCalled();
});

test('an import waits for the write in progress', async () => {
  const { commit, replace, device } = await setUpStore();
  await listOutcomes(commit(incrementDays), replace(buildJournal({ settings: { dueSoonDays: 9 } })));
  expect(device.readJournal().settings.dueSoonDays).toBe(9);
});
