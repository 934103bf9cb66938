import { changeProject } from '@print-studio/journal';
import { createAppStores, resumeAppStores, startAppStores } from '@print-studio/mobile/src/stores/appStores';
import type { TestDevice } from './standIns/testDevice';

export function flushPromises() {
  return jest.advanceTimersByTimeAsync(0);
}

/** Launches the app without its screens. Requires fake timers. */
export async function startStores(device: TestDevice) {
  const stores = createAppStores(device);
  const stop = startAppStores(stores);
  await flushPromises();

  async function commitChange(change) {
    await stores.journalStore.getState().commitChange(change);
    await flushPromises();
  }

  return {
    ...stores,
    stop,
    commitChange,
    commitToProject: (projectId, change) =>
      commitChange((journal, context) => changeProject(journal, projectId, change, context)),
    getJournal: () => stores.journalStore.getState().journal,
    async resume() {
      resumeAppStores(stores);
      await flushPromises();
    },
  };
}
