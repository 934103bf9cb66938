import type { StoreApi } from 'zustand/vanilla';
import type { Services } from '../lib/services';
import { createClockStore, type ClockState } from './clockStore';
import { createCompletePromptStore, type CompletePromptState } from './completePromptStore';
import { createJournalStore, type JournalStore } from './journalStore';
import { createProjectQueryStore, type ProjectQueryState } from './projectQueryStore';
import { createReminderStore, type ReminderState } from './reminderStore';
import { createToastStore, type ToastState } from './toastStore';

export interface AppStores {
  journalStore: JournalStore;
  clockStore: StoreApi<ClockState>;
  reminderStore: StoreApi<ReminderState>;
  toastStore: StoreApi<ToastState>;
  projectQueryStore: StoreApi<ProjectQueryState>;
  completePromptStore: StoreApi<CompletePromptState>;
}

export function createAppStores(
  services: Pick<Services, 'files' | 'reminderScheduler' | 'clock' | 'createId'>,
): AppStores {
  const journalStore = createJournalStore(services);
  return {
    journalStore,
    clockStore: createClockStore(services.clock, journalStore),
    reminderStore: createReminderStore(services, journalStore),
    toastStore: createToastStore(),
    projectQueryStore: createProjectQueryStore(),
    completePromptStore: createCompletePromptStore(),
  };
}

/** Loads the journal, and updates the clock and the alerts after each change. Returns the stop function. */
export function startAppStores({ journalStore, clockStore, reminderStore }: AppStores): () => void {
  const unsubscribe = journalStore.subscribe(({ journal }, previous) => {
    if (journal.projects === previous.journal.projects && journal.settings === previous.journal.settings)
      return;
    clockStore.getState().refreshTime();

    const { syncAlerts, syncAlertsAfterChange } = reminderStore.getState();
    void (previous.loadStatus === 'loading' ? syncAlerts() : syncAlertsAfterChange());
  });
  void journalStore.getState().loadJournal();

  return () => {
    unsubscribe();
    clockStore.getState().stopTimer();
    reminderStore.getState().cancelRetry();
  };
}

/** Timers are paused in the background, where the time, the time zone and the permission can change. */
export function resumeAppStores({ clockStore, reminderStore }: AppStores): void {
  clockStore.getState().refreshTime();
  void reminderStore.getState().syncAlerts();
}
