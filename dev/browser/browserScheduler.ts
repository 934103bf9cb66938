import { getAlertKey, type PendingAlert } from '@print-studio/journal';
import type {
  PermissionStatus,
  ReminderScheduler,
  TapListener,
} from '@print-studio/mobile/src/lib/reminderScheduler';

// `setTimeout` fires at once for a longer delay.
const MAX_TIMEOUT_MS = 2 ** 31 - 1;

function toPermissionStatus(permission: NotificationPermission): PermissionStatus {
  return permission === 'default' ? 'undetermined' : permission;
}

/** Shows browser notifications for as long as the tab is open. */
export function createBrowserScheduler(): ReminderScheduler {
  const entriesById = new Map<string, { alert: PendingAlert; timeoutId: number }>();
  const tapListeners = new Set<TapListener>();

  function startTimeout(alert: PendingAlert): void {
    const delay = alert.fireAt - Date.now();
    const onTimeout = delay > MAX_TIMEOUT_MS ? startTimeout : showNotification;
    entriesById.set(alert.notificationId, {
      alert,
      timeoutId: window.setTimeout(() => onTimeout(alert), Math.min(delay, MAX_TIMEOUT_MS)),
    });
  }

  function showNotification({ notificationId, projectId, title, body }: PendingAlert): void {
    entriesById.delete(notificationId);
    new Notification(title, { body }).addEventListener('click', () => {
      window.focus();
      tapListeners.forEach((listener) => listener(projectId));
    });
  }

  async function cancel(notificationId: string): Promise<void> {
    window.clearTimeout(entriesById.get(notificationId)?.timeoutId);
    entriesById.delete(notificationId);
  }

  return {
    async schedule(projectId, kind, fireAt, content) {
      if (Notification.permission !== 'granted' || fireAt <= Date.now()) return undefined;
      const notificationId = getAlertKey({ projectId, kind, fireAt });
      await cancel(notificationId);
      startTimeout({ notificationId, projectId, kind, fireAt, ...content });
      return notificationId;
    },
    cancel,
    async cancelForProject(projectId) {
      for (const { alert } of entriesById.values()) {
        if (alert.projectId === projectId) await cancel(alert.notificationId);
      }
    },
    listPending: async () => [...entriesById.values()].map(({ alert }) => alert),
    permissionStatus: async () => toPermissionStatus(Notification.permission),
    requestPermission: async () => toPermissionStatus(await Notification.requestPermission()),
    // A page cannot open the browser's settings.
    openSettings: async () =>
      window.alert('Allow notifications in the site settings, beside the address bar.'),
    subscribeToTaps(listener) {
      tapListeners.add(listener);
      return () => tapListeners.delete(listener);
    },
  };
}
