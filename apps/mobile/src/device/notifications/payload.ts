import {
  AlarmType,
  AndroidImportance,
  TriggerType,
  type AndroidChannel,
  type Notification,
  type TimestampTrigger,
} from '@notifee/react-native';
import { getAlertKey, type Alert, type PendingAlert } from '@print-studio/journal';
import { Platform } from 'react-native';
import { colors } from '../../theme';

/** Alerts are silent unless the channel names a sound. */
export const ALERT_CHANNEL: AndroidChannel = {
  id: 'studio-alerts',
  name: 'Print days and drying',
  importance: AndroidImportance.HIGH,
  sound: 'default',
};

/** On Android, Notifee renders the title and the body as HTML. */
function toDisplayText(text: string): string {
  if (Platform.OS !== 'android') return text;
  return text.replaceAll('&', '&amp;').replaceAll('<', '&lt;').replaceAll('>', '&gt;');
}

export function toNotification(alert: Alert): Notification {
  return {
    // A stable id, so that scheduling the same alert again replaces it.
    id: getAlertKey(alert),
    title: toDisplayText(alert.title),
    body: toDisplayText(alert.body),
    data: { ...alert, fireAt: String(alert.fireAt) },
    android: {
      channelId: ALERT_CHANNEL.id,
      // The drawable that plugins/withNotificationIcon installs.
      smallIcon: 'ic_notification',
      color: colors.primary,
      pressAction: { id: 'default' },
    },
    ios: { sound: 'default' },
  };
}

/** The inverse of `toNotification`. */
export function toPendingAlert({ id = '', data = {} }: Notification): PendingAlert {
  return { ...(data as Omit<Alert, 'fireAt'>), notificationId: id, fireAt: Number(data.fireAt) };
}

/** Without the exact-alarm permission, Notifee accepts an exact trigger and never fires it. */
export function toTrigger(fireAt: number, isExact: boolean): TimestampTrigger {
  return {
    type: TriggerType.TIMESTAMP,
    timestamp: fireAt,
    alarmManager: {
      type: isExact ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE : AlarmType.SET_AND_ALLOW_WHILE_IDLE,
    },
  };
}
