import type { ReactNode } from 'react';
import type { PermissionStatus } from '../../lib/reminderScheduler';
import { Banner, ListRow, RowGroup } from '../ui';

interface PermissionNoticeProps {
  permission: PermissionStatus;
  areExactAlarmsAllowed: boolean;
  onRequestPermission: () => void;
  onOpenSettings: () => void;
  onOpenAlarmSettings: () => void;
}

export function PermissionNotice({
  permission,
  areExactAlarmsAllowed,
  onRequestPermission,
  onOpenSettings,
  onOpenAlarmSettings,
}: PermissionNoticeProps): ReactNode {
  if (permission === 'denied') {
    return (
      <Banner
        tone="warning"
        icon="alertsOff"
        title="Notifications are off"
        action={{ label: 'Open settings', onPress: onOpenSettings }}
      >
        Lab and Calendar still show what is due.
      </Banner>
    );
  }
  if (permission === 'undetermined') {
    return (
      <Banner
        tone="neutral"
        icon="alerts"
        title="Notifications"
        action={{ label: 'Allow', onPress: onRequestPermission }}
      >
        Not asked for yet. Alerts need your permission.
      </Banner>
    );
  }
  return (
    <>
      <RowGroup>
        <ListRow icon="alerts" tone="done" label="Notifications" value="Allowed" />
      </RowGroup>
      {!areExactAlarmsAllowed && (
        <Banner
          tone="dueSoon"
          icon="clock"
          title="Alerts may be late"
          action={{ label: 'Allow exact alarms', onPress: onOpenAlarmSettings }}
        >
          Without exact alarms, Android can hold an alert back by an hour or more.
        </Banner>
      )}
    </>
  );
}
