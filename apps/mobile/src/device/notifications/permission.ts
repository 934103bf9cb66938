import notifee, { AndroidNotificationSetting, AuthorizationStatus } from '@notifee/react-native';
import { File, Paths } from 'expo-file-system';
import { Linking, Platform } from 'react-native';
import type { PermissionStatus } from '../../lib/reminderScheduler';
import { ALERT_CHANNEL } from './payload';

// Android reports "never asked" as denied. The marker is a file of its own so that backups omit it.
function getHasAskedMarker(): File {
  return new File(Paths.document, 'notification-permission-requested');
}

export async function getPermissionStatus(): Promise<PermissionStatus> {
  const { authorizationStatus } = await notifee.getNotificationSettings();
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) return 'undetermined';
  if (authorizationStatus === AuthorizationStatus.DENIED) {
    return Platform.OS === 'android' && !getHasAskedMarker().exists ? 'undetermined' : 'denied';
  }
  return (await notifee.isChannelBlocked(ALERT_CHANNEL.id)) ? 'denied' : 'granted';
}

export async function requestPermission(): Promise<PermissionStatus> {
  await notifee.requestPermission({ alert: true, sound: true, badge: false, carPlay: false });
  if (Platform.OS === 'android') getHasAskedMarker().create({ overwrite: true });
  return getPermissionStatus();
}

export function openNotificationSettings(): Promise<void> {
  // Notifee's own method does nothing on iOS.
  return Platform.OS === 'ios' ? Linking.openSettings() : notifee.openNotificationSettings();
}

export async function areExactAlarmsAllowed(): Promise<boolean> {
  const { android } = await notifee.getNotificationSettings();
  return android.alarm !== AndroidNotificationSetting.DISABLED;
}
