import { listExpectedAlerts, recordPendingAlerts, type Alert } from '@print-studio/journal';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { reconcileAlerts } from '../lib/reconcileAlerts';
import type { PermissionStatus } from '../lib/reminderScheduler';
import type { Services } from '../lib/services';
import { createTaskQueue } from '../lib/taskQueue';
import type { JournalStore } from './journalStore';

export const SYNC_RETRY_DELAY_MS = 30_000;

export interface ReminderState {
  /** `undefined` until it has been read. */
  permission: PermissionStatus | undefined;
  areExactAlarmsAllowed: boolean;

  /** Makes the pending alerts match the journal. Never rejects: a failure is retried after a delay. */
  syncAlerts: () => Promise<void>;
  /** As `syncAlerts`, and asks for permission if the user's change needs the first alert. */
  syncAlertsAfterChange: () => Promise<void>;
  requestPermission: () => Promise<void>;
  cancelRetry: () => void;
}

export function createReminderStore(
  { reminderScheduler: scheduler, clock }: Pick<Services, 'reminderScheduler' | 'clock'>,
  journalStore: JournalStore,
): StoreApi<ReminderState> {
  // Also keeps permission requests from overlapping, which would leave one unresolved on Android.
  const enqueueTask = createTaskQueue();
  let queuedSync: Promise<void> | undefined;
  let retryTimeout: ReturnType<typeof setTimeout> | undefined;
  let permissionPrompt: 'none' | 'queued' | 'shown' = 'none';

  function getExpectedAlerts(): Alert[] {
    return listExpectedAlerts(journalStore.getState().journal, clock.getNow());
  }

  async function resolvePermission(): Promise<PermissionStatus> {
    const permission = await scheduler.permissionStatus();
    if (permission !== 'undetermined' || permissionPrompt !== 'queued') return permission;
    permissionPrompt = 'shown';
    return scheduler.requestPermission();
  }

  return createStore<ReminderState>()((set) => {
    async function runSync(): Promise<void> {
      // The placeholder journal is empty, so syncing it would cancel the real journal's alerts.
      if (journalStore.getState().loadStatus !== 'loaded') return;

      const permission = await resolvePermission();
      set({ permission, areExactAlarmsAllowed: (await scheduler.exactAlarms?.isAllowed()) ?? true });

      const { pendingAlerts, failureCount } = await reconcileAlerts(
        scheduler,
        getExpectedAlerts(),
        permission === 'granted',
      );
      await journalStore.getState().commitChange((journal) => recordPendingAlerts(journal, pendingAlerts));
      if (failureCount > 0) throw new Error(`Scheduler calls failed: failureCount=${failureCount}`);
    }

    // Requests that arrive while a sync is waiting to start share that sync.
    function syncAlerts(): Promise<void> {
      queuedSync ??= enqueueTask(async () => {
        queuedSync = undefined;
        clearTimeout(retryTimeout);
        try {
          await runSync();
        } catch {
          retryTimeout = setTimeout(syncAlerts, SYNC_RETRY_DELAY_MS);
        }
      });
      return queuedSync;
    }

    return {
      permission: undefined,
      areExactAlarmsAllowed: true,
      syncAlerts,

      syncAlertsAfterChange: () => {
        if (permissionPrompt === 'none' && getExpectedAlerts().length > 0) permissionPrompt = 'queued';
        return syncAlerts();
      },

      requestPermission: () => {
        permissionPrompt = 'queued';
        return syncAlerts();
      },

      cancelRetry: () => clearTimeout(retryTimeout),
    };
  });
}
