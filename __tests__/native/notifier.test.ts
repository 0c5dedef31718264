import { DeviceEventEmitter } from 'react-native';
import {
  AuthorizationStatus,
  EventType,
  TriggerType,
} from 'react-native-notify-kit';
import { createNotifier } from '../../src/native/notifier';
import {
  buildNotification,
  displayedById,
  emitForegroundEvent,
  notifeeModule,
} from './support/notifications';

const notifier = createNotifier(async ({ id, target }) => ({
  id,
  data: target,
  android: { channelId: 'channel' },
}));
const target = { type: 'raid', raidId: 'raid-1' };
const notification = { id: 'event-1', data: target };

function setAuthorizationStatus(authorizationStatus) {
  notifeeModule.getNotificationSettings.mockResolvedValueOnce({
    authorizationStatus,
  });
}

function registerHandler() {
  const handler = jest.fn(async () => {});
  notifier.onInteraction(handler);
  return handler;
}

it.each([
  ['AUTHORIZED', 'granted'],
  ['NOT_DETERMINED', 'undetermined'],
  ['DENIED', 'denied'],
])('reports the status %s as %s', async (status, expected) => {
  setAuthorizationStatus(AuthorizationStatus[status]);

  expect(await notifier.getPermission()).toBe(expected);
});

it('requests permission for alerts and sounds', async () => {
  await notifier.requestPermission();

  expect(notifeeModule.requestPermission).toHaveBeenCalledWith(
    expect.objectContaining({ alert: true, sound: true }),
  );
});

it('rejects a notification while permission is denied', async () => {
  setAuthorizationStatus(AuthorizationStatus.DENIED);

  await expect(
    notifier.displayNotification(buildNotification()),
  ).rejects.toThrow('received denied');
});

it('schedules a notification for its timestamp', async () => {
  const timestamp = Date.now() + 3_600_000;

  await notifier.scheduleNotification(buildNotification({ timestamp }));

  expect(notifeeModule.createTriggerNotification).toHaveBeenCalledWith(
    expect.objectContaining({ id: 'event-1' }),
    expect.objectContaining({ type: TriggerType.TIMESTAMP, timestamp }),
  );
});

it('cancels nothing for an empty list of IDs', async () => {
  await notifier.displayNotification(buildNotification());

  await notifier.cancelNotifications([]);

  expect([...displayedById.keys()]).toEqual(['event-1']);
});

it('cancels all notifications', async () => {
  await notifier.displayNotification(buildNotification());

  await notifier.cancelAllNotifications();

  expect(displayedById.size).toBe(0);
});

it.each([
  ['PRESS', 'default', 'press'],
  ['DISMISSED', undefined, 'dismiss'],
  ['ACTION_PRESS', 'silence', 'silence'],
])(
  'delivers the event %s with action ID %s as %s',
  async (type, id, action) => {
    const handler = registerHandler();

    await emitForegroundEvent(EventType[type], {
      notification,
      pressAction: { id },
    });

    expect(handler.mock.calls).toEqual([[{ action, target }]]);
  },
);

it.each([
  ['a delivery', EventType.DELIVERED, { notification }],
  [
    'an unknown action',
    EventType.ACTION_PRESS,
    { notification, pressAction: { id: 'reply' } },
  ],
  ['an unknown target', EventType.PRESS, { notification: { data: {} } }],
])('ignores %s', async (_description, type, detail) => {
  const handler = registerHandler();

  await emitForegroundEvent(type, detail);

  expect(handler).not.toHaveBeenCalled();
});

it('delivers the press that launched the app once', async () => {
  notifeeModule.getInitialNotification.mockResolvedValue({ notification });
  const handler = registerHandler();

  DeviceEventEmitter.emit('app.notifee.notification-event-background', {
    type: EventType.PRESS,
    detail: { notification },
  });
  await emitForegroundEvent(EventType.DELIVERED, { notification });

  expect(handler.mock.calls).toEqual([[{ action: 'press', target }]]);
});
