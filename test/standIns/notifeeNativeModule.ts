import { NativeModules } from 'react-native';

// Replaces only Notifee's native module, so that its JavaScript validators run. Import it before Notifee.

export const nativeState = {
  triggersById: new Map(),
  channels: [],
  authorizationStatus: 1,
  alarmSetting: 1,
  isChannelBlocked: false,
  initialNotification: null,
};

const INITIAL_STATE = { ...nativeState };

export function resetNativeState() {
  Object.assign(nativeState, INITIAL_STATE, { triggersById: new Map(), channels: [] });
}

async function getNotificationSettings() {
  return {
    authorizationStatus: nativeState.authorizationStatus,
    android: { alarm: nativeState.alarmSetting },
    ios: {},
  };
}

export const nativeModule = {
  ANDROID_API_LEVEL: 34,
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  openNotificationSettings: jest.fn(async () => undefined),
  openAlarmPermissionSettings: jest.fn(async () => undefined),
  getNotificationSettings,
  requestPermission: getNotificationSettings,
  isChannelBlocked: async () => nativeState.isChannelBlocked,
  getInitialNotification: async () => nativeState.initialNotification,
  createChannel: async (channel) => nativeState.channels.push(channel),
  createTriggerNotification: async (notification, trigger) =>
    nativeState.triggersById.set(notification.id, { notification, trigger }),
  getTriggerNotifications: async () => [...nativeState.triggersById.values()],
  // iOS and Android cancel through different native methods.
  cancelTriggerNotification: async (id) => nativeState.triggersById.delete(id),
  cancelAllNotificationsWithIds: async (ids) => ids.forEach((id) => nativeState.triggersById.delete(id)),
};

NativeModules.NotifeeApiModule = nativeModule;
