import { nativeModule, nativeState, resetNativeState } from '@print-studio/test/standIns/notifeeNativeModule';
import notifee, { AlarmType, AuthorizationStatus, EventType } from '@notifee/react-native';
import { DAY, NOW } from '@print-studio/test/builders';
import { DeviceEventEmitter, Linking, Platform } from 'react-native';
import { createNotifeeScheduler } from './notifeeScheduler';
import { mountDisk } from '@print-studio/test/standIns/expoFileSystem';
import { MemoryDisk } from '@print-studio/test/standIns/memoryDisk';

jest.mock('expo-file-system', () => jest.requireActual('@print-studio/test/standIns/expoFileSystem'));

const FIRE_AT = NOW + DAY;
const CONTENT = { title: 'Salt & <Pepper>', body: 'Print day is tomorrow.' };
const TAPPED_NOTIFICATION = { id: 'alert', data: { projectId: 'project' } };
const PRESS_EVENT = { type: EventType.PRESS, detail: { notification: TAPPED_NOTIFICATION } };

let scheduler;

beforeEach(() => {
  jest.useFakeTimers({ now: NOW });
  resetNativeState();
  mountDisk(new MemoryDisk());
  scheduler = createNotifeeScheduler();
});

/** Returns what the native module received. */
async function scheduleAlert() {
  return nativeState.triggersById.get(await scheduler.schedule('project', 'lead', FIRE_AT, CONTENT));
}

async function subscribeToTaps() {
  const listener = jest.fn();
  scheduler.subscribeToTaps(listener);
  await jest.advanceTimersByTimeAsync(0);
  return listener;
}

describe('scheduling', () => {
  test("an alert passes Notifee's validators and is listed as it was scheduled", async () => {
    const { notification, trigger } = await scheduleAlert();
    expect(trigger.timestamp).toBe(FIRE_AT);
    expect(await scheduler.listPending()).toEqual([
      {
        ...CONTENT,
        notificationId: notification.id,
        projectId: 'project',
        kind: 'lead',
        fireAt: FIRE_AT,
        needsRescheduling: false,
      },
    ]);
  });

  test('scheduling an alert again replaces it', async () => {
    await scheduleAlert();
    await scheduler.schedule('project', 'lead', FIRE_AT, { ...CONTENT, title: 'Renamed' });
    expect(await scheduler.listPending()).toMatchObject([{ title: 'Renamed' }]);
  });

  test('two drying windows of one project are two alerts', async () => {
    await scheduler.schedule('project', 'drying', FIRE_AT, CONTENT);
    await scheduler.schedule('project', 'drying', FIRE_AT + 1000, CONTENT);
    expect(await scheduler.listPending()).toHaveLength(2);
  });

  test.each([-1000, 0, 1000])('a time %i ms from now is skipped without an error', async (offsetMs) => {
    expect(await scheduler.schedule('project', 'lead', NOW + offsetMs, CONTENT)).toBeUndefined();
  });

  test('nothing is scheduled without permission', async () => {
    nativeState.authorizationStatus = AuthorizationStatus.DENIED;
    expect(await scheduleAlert()).toBeUndefined();
  });

  test("cancelling a project's alerts leaves those of other projects", async () => {
    await scheduleAlert();
    await scheduler.schedule('other', 'lead', FIRE_AT, CONTENT);
    await scheduler.cancelForProject('project');
    expect(await scheduler.listPending()).toMatchObject([{ projectId: 'other' }]);
  });

  test('an alert needs rescheduling after a cold start', async () => {
    await scheduleAlert();
    expect(await createNotifeeScheduler().listPending()).toMatchObject([{ needsRescheduling: true }]);
  });
});

describe('taps', () => {
  test('a foreground press is delivered', async () => {
    const listener = await subscribeToTaps();
    DeviceEventEmitter.emit('app.notifee.notification-event', PRESS_EVENT);
    expect(listener.mock.calls).toEqual([['project']]);
  });

  test('a delivery is not a tap', async () => {
    const listener = await subscribeToTaps();
    DeviceEventEmitter.emit('app.notifee.notification-event', { ...PRESS_EVENT, type: EventType.DELIVERED });
    expect(listener).not.toHaveBeenCalled();
  });

  test('a background press is held until the app subscribes', async () => {
    const onBackgroundEvent = jest.spyOn(notifee, 'onBackgroundEvent');
    scheduler = createNotifeeScheduler();
    await onBackgroundEvent.mock.lastCall[0](PRESS_EVENT);
    expect((await subscribeToTaps()).mock.calls).toEqual([['project']]);
  });

  test('a cold-start tap that arrives by two routes is delivered once', async () => {
    nativeState.initialNotification = { notification: TAPPED_NOTIFICATION };
    const listener = await subscribeToTaps();
    DeviceEventEmitter.emit('app.notifee.notification-event', PRESS_EVENT);
    expect(listener.mock.calls).toEqual([['project']]);
  });
});

if (Platform.OS === 'ios') {
  describe('iOS', () => {
    test('an alert has a sound and plain text', async () => {
      expect((await scheduleAlert()).notification).toMatchObject({ ...CONTENT, ios: { sound: 'default' } });
    });

    test.each([
      ['NOT_DETERMINED', 'undetermined'],
      ['DENIED', 'denied'],
      ['AUTHORIZED', 'granted'],
      ['PROVISIONAL', 'granted'],
    ])('%s is %s', async (name, permission) => {
      nativeState.authorizationStatus = AuthorizationStatus[name];
      expect(await scheduler.requestPermission()).toBe(permission);
    });

    test('settings open through Linking', async () => {
      await scheduler.openSettings();
      expect(Linking.openSettings).toHaveBeenCalled();
    });
  });
} else {
  describe('Android', () => {
    test('an alert uses a channel that has a sound', async () => {
      const { notification } = await scheduleAlert();
      expect(nativeState.channels).toMatchObject([{ id: notification.android.channelId, sound: 'default' }]);
    });

    test('an alert has the small icon and a press action', async () => {
      expect((await scheduleAlert()).notification.android).toMatchObject({
        smallIcon: 'ic_notification',
        pressAction: { id: 'default' },
      });
    });

    test('markup in a title is escaped', async () => {
      expect((await scheduleAlert()).notification.title).toBe('Salt &amp; &lt;Pepper&gt;');
    });

    test('the alarm is exact when that is allowed', async () => {
      expect((await scheduleAlert()).trigger.alarmManager).toEqual({
        type: AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE,
      });
    });

    test('Android 14 with exact alarms refused books the alert inexactly', async () => {
      nativeState.alarmSetting = 0;
      expect((await scheduleAlert()).trigger.alarmManager).toEqual({
        type: AlarmType.SET_AND_ALLOW_WHILE_IDLE,
      });
    });

    test('an alert needs rescheduling when the exact-alarm permission changes', async () => {
      await scheduleAlert();
      nativeState.alarmSetting = 0;
      expect(await scheduler.listPending()).toMatchObject([{ needsRescheduling: true }]);
    });

    test('DENIED is undetermined until the user has been asked, also across a restart', async () => {
      nativeState.authorizationStatus = AuthorizationStatus.DENIED;
      expect(await scheduler.permissionStatus()).toBe('undetermined');
      await scheduler.requestPermission();
      expect(await createNotifeeScheduler().permissionStatus()).toBe('denied');
    });

    test('a blocked channel counts as denied', async () => {
      nativeState.isChannelBlocked = true;
      expect(await scheduler.permissionStatus()).toBe('denied');
    });

    test('the notification settings open through Notifee', async () => {
      await scheduler.openSettings();
      expect(nativeModule.openNotificationSettings).toHaveBeenCalled();
    });

    test('the alarm settings open through Notifee', async () => {
      await scheduler.exactAlarms.openSettings();
      expect(nativeModule.openAlarmPermissionSettings).toHaveBeenCalled();
    });
  });
}
