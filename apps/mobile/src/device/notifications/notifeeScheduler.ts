import notifee from '@notifee/react-native';
import type { PendingAlert } from '@print-studio/journal';
import { Platform } from 'react-native';
import type { ReminderScheduler } from '../../lib/reminderScheduler';
import { ALERT_CHANNEL, toNotification, toPendingAlert, toTrigger } from './payload';
import {
  areExactAlarmsAllowed,
  getPermissionStatus,
  openNotificationSettings,
  requestPermission,
} from './permission';
import { listenForTaps } from './taps';

// Notifee throws for a timestamp that has passed by the time it is validated.
const MIN_DELAY_MS = 2_000;

/** The conditions that an alarm was set under. It must be set again when they change. */
function getAlarmConditions(isExact: boolean): string {
  return `exact=${isExact},utcOffset=${new Date().getTimezoneOffset()}`;
}

export function createNotifeeScheduler(): ReminderScheduler {
  // Empty at a cold start, so every alarm is set again: a force stop clears alarms but not their records.
  const conditionsById = new Map<string, string>();

  async function listPending(): Promise<PendingAlert[]> {
    const conditions = getAlarmConditions(await areExactAlarmsAllowed());
    return (await notifee.getTriggerNotifications()).map(({ notification }) => {
      const alert = toPendingAlert(notification);
      return { ...alert, needsRescheduling: conditionsById.get(alert.notificationId) !== conditions };
    });
  }

  async function cancel(notificationId: string): Promise<void> {
    conditionsById.delete(notificationId);
    await notifee.cancelTriggerNotification(notificationId);
  }

  return {
    async schedule(projectId, kind, fireAt, content) {
      if ((await getPermissionStatus()) !== 'granted') return undefined;
      await notifee.createChannel(ALERT_CHANNEL);
      const isExact = await areExactAlarmsAllowed();
      if (fireAt < Date.now() + MIN_DELAY_MS) return undefined;

      const notification = toNotification({ projectId, kind, fireAt, ...content });
      const notificationId = await notifee.createTriggerNotification(
        notification,
        toTrigger(fireAt, isExact),
      );
      conditionsById.set(notificationId, getAlarmConditions(isExact));
      return notificationId;
    },

    async cancelForProject(projectId) {
      const projectAlerts = (await listPending()).filter((alert) => alert.projectId === projectId);
      await Promise.all(projectAlerts.map((alert) => cancel(alert.notificationId)));
    },

    cancel,
    listPending,
    permissionStatus: getPermissionStatus,
    requestPermission,
    openSettings: openNotificationSettings,
    exactAlarms: Platform.select({
      android: {
        isAllowed: areExactAlarmsAllowed,
        openSettings: () => notifee.openAlarmPermissionSettings(),
      },
    }),
    subscribeToTaps: listenForTaps(),
  };
}
