import notifee, { EventType, type Event, type Notification } from '@notifee/react-native';
import type { ReminderScheduler, TapListener } from '../../lib/reminderScheduler';

/**
 * Merges Notifee's three sources of taps. Call it from the entry file, outside React: Android
 * starts headless JavaScript for background events and drops them if no handler is registered.
 */
export function listenForTaps(): ReminderScheduler['subscribeToTaps'] {
  const handledNotificationIds = new Set<string>();
  let activeListener: TapListener | undefined;
  let queuedProjectId: string | undefined;

  function handleTap({ id, data }: Notification = {}): void {
    if (!id || typeof data?.projectId !== 'string' || handledNotificationIds.has(id)) return;
    handledNotificationIds.add(id);
    if (activeListener) activeListener(data.projectId);
    else queuedProjectId = data.projectId;
  }

  async function handleEvent({ type, detail }: Event): Promise<void> {
    if (type === EventType.PRESS) handleTap(detail.notification);
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return (listener) => {
    activeListener = listener;
    if (queuedProjectId) listener(queuedProjectId);
    queuedProjectId = undefined;
    // If this fails the app stays on Lab, as after an ordinary launch.
    notifee.getInitialNotification().then(
      (initial) => handleTap(initial?.notification),
      () => undefined,
    );

    return () => {
      activeListener = undefined;
    };
  };
}
