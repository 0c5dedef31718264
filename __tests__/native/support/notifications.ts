import { DeviceEventEmitter, NativeModules } from 'react-native';
import { AuthorizationStatus } from 'react-native-notify-kit';

export const displayedById = new Map();

/** Replaces only the native module, so the library's validators still run. */
export const notifeeModule = {
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  getConstants: () => ({ ANDROID_API_LEVEL: 36 }),
  getNotificationSettings: jest.fn(async () => ({
    authorizationStatus: AuthorizationStatus.AUTHORIZED,
  })),
  requestPermission: jest.fn(async () => ({})),
  openNotificationSettings: jest.fn(async () => {}),
  createChannel: jest.fn(async () => {}),
  getChannels: jest.fn(async () => []),
  setNotificationCategories: jest.fn(async () => {}),
  createTriggerNotification: jest.fn(async () => {}),
  getInitialNotification: jest.fn(async () => null),
  async displayNotification(notification) {
    displayedById.set(notification.id, notification);
  },
  async getDisplayedNotifications() {
    return [...displayedById].map(([id, notification]) => ({
      id,
      notification,
    }));
  },
  async cancelAllNotifications() {
    displayedById.clear();
  },
  async cancelAllNotificationsWithIds(ids) {
    ids.forEach((id) => displayedById.delete(id));
  },
};

NativeModules.NotifeeApiModule = notifeeModule;

beforeEach(() => {
  jest.clearAllMocks();
  displayedById.clear();
});

export function buildNotification(overrides = {}) {
  return {
    id: 'event-1',
    title: 'Front door',
    body: 'Your base is under attack',
    timestamp: 1_800_000_000_000,
    style: { type: 'alarm', soundId: 'air_raid' },
    target: { type: 'raid', raidId: 'raid-1' },
    ...overrides,
  };
}

/** Resolves after the promise callbacks that the event started have run. */
export function emitForegroundEvent(type, detail) {
  DeviceEventEmitter.emit('app.notifee.notification-event', { type, detail });
  return new Promise(jest.requireActual('node:timers').setImmediate);
}
