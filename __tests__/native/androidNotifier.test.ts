import './support/selectAndroid';
import { Platform } from 'react-native';
import {
  AndroidGroupAlertBehavior,
  AndroidImportance,
  EventType,
} from 'react-native-notify-kit';
import { createAndroidNotifier } from '../../src/native/androidNotifier';
import { createAlertPlatformMock } from './support/alertPlatformMock';
import {
  buildNotification,
  displayedById,
  emitForegroundEvent,
  notifeeModule,
} from './support/notifications';

const platform = createAlertPlatformMock();
let notifier;

function setApiLevel(apiLevel) {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
}

async function displayNotification(overrides) {
  await notifier.displayNotification(buildNotification(overrides));
  return displayedById.get('event-1');
}

function findChannel(channelId) {
  return notifeeModule.createChannel.mock.calls
    .flat()
    .find(({ id }) => id === channelId);
}

beforeEach(() => {
  setApiLevel(36);
  notifier = createAndroidNotifier(platform);
});

it('updates the text without alerting again', async () => {
  await displayNotification();

  expect(
    await displayNotification({ title: 'Roof', isUpdate: true }),
  ).toMatchObject({
    title: 'Roof',
    android: { onlyAlertOnce: true, lightUpScreen: false },
  });
});

it('loops the sound in the notification if the player failed', async () => {
  const style = { type: 'alarm', soundId: 'bell', playsOwnSound: true };

  expect((await displayNotification({ style })).android).toMatchObject({
    channelId: 'raid_alarm_bell_v1',
    loopSound: true,
  });
});

describe('content', () => {
  it('displays an alarm that turns the screen on and opens the app', async () => {
    expect(await displayNotification()).toMatchObject({
      data: { type: 'raid', raidId: 'raid-1' },
      android: {
        category: 'alarm',
        lightUpScreen: true,
        smallIcon: 'ic_notification',
        timestamp: 1_800_000_000_000,
        pressAction: { id: 'default', launchActivity: 'default' },
      },
    });
  });

  it('escapes markup in every text', async () => {
    const text = '<b>A&B';
    const expected = '&lt;b>A&amp;B';

    expect(
      await displayNotification({ title: text, subtitle: text, body: text }),
    ).toMatchObject({
      title: expected,
      subtitle: expected,
      body: expected,
      android: { style: { text: expected } },
    });
  });

  it('displays an alarm with an empty body', async () => {
    expect(await displayNotification({ body: '' })).toMatchObject({
      title: 'Front door',
    });
  });

  it('adds actions that do not open the app', async () => {
    const { android } = await displayNotification({
      actions: [{ id: 'silence', label: 'Silence' }],
    });

    expect(android.actions).toEqual([
      { title: 'Silence', pressAction: { id: 'silence' } },
    ]);
  });
});

describe('channels', () => {
  it('leaves sound and vibration of an alarm to the alarm player', async () => {
    const { android } = await displayNotification();

    const { sound, vibration, importance } = findChannel(android.channelId);
    expect({ sound, vibration, importance }).toEqual({
      vibration: false,
      importance: AndroidImportance.HIGH,
    });
  });

  it.each([
    [true, true],
    [true, false],
    [false, true],
    [false, false],
  ])(
    'uses a channel with sound %s and vibration %s',
    async (sound, vibration) => {
      const { android } = await displayNotification({
        style: { type: 'standard', sound, vibration },
      });

      const channel = findChannel(android.channelId);
      expect([channel.sound === 'default', channel.vibration]).toEqual([
        sound,
        vibration,
      ]);
    },
  );

  it.each([
    ['raid_v1', 'channelBlocked'],
    ['raid_alarm_bell_v1', 'channelBlocked'],
    ['connection_v1', 'granted'],
  ])('reports the blocked channel %s as %s', async (id, expected) => {
    notifeeModule.getChannels.mockResolvedValueOnce([{ id, blocked: true }]);

    expect(await notifier.getPermission()).toBe(expected);
  });

  it('opens the settings page that lists all channels', async () => {
    await notifier.openSettings();

    expect(notifeeModule.openNotificationSettings).toHaveBeenCalledWith(null);
  });
});

describe('groups', () => {
  it('adds one silent summary to the notifications of a raid', async () => {
    await displayNotification();
    await displayNotification({ id: 'event-2' });

    expect(
      [...displayedById.values()].map(({ android }) => android),
    ).toMatchObject([
      { groupId: 'raid-1', groupSummary: false },
      {
        groupId: 'raid-1',
        groupSummary: true,
        groupAlertBehavior: AndroidGroupAlertBehavior.CHILDREN,
      },
      { groupId: 'raid-1', groupSummary: false },
    ]);
  });

  it('adds no summary for another target', async () => {
    await displayNotification({ target: { type: 'account' } });

    expect([...displayedById.keys()]).toEqual(['event-1']);
  });

  it('keeps the summary while the group has a member', async () => {
    await displayNotification();
    await displayNotification({ id: 'event-2' });

    await notifier.cancelNotifications(['event-1']);

    expect([...displayedById.keys()]).toEqual(['summary:raid-1', 'event-2']);
  });

  it('removes the summary when the last member is cancelled', async () => {
    await displayNotification();

    await notifier.cancelNotifications(['event-1']);

    expect(displayedById.size).toBe(0);
  });

  it('removes the summary when an action removes the last member', async () => {
    notifier.onInteraction(async () => {});
    const notification = await displayNotification();

    displayedById.delete('event-1');
    await emitForegroundEvent(EventType.ACTION_PRESS, {
      notification,
      pressAction: { id: 'silence' },
    });

    expect(displayedById.size).toBe(0);
  });
});

describe('on Android 17', () => {
  beforeEach(() => setApiLevel(37));

  it('loops the sound on a native alarm channel', async () => {
    const { android } = await displayNotification();

    expect(android.loopSound).toBe(true);
    expect(platform.createAlarmChannel).toHaveBeenCalledWith(
      android.channelId,
      'Raid alarms (air raid)',
      'air_raid',
    );
  });

  it('uses the silent channel for an alarm without sound', async () => {
    const { android } = await displayNotification({
      style: { type: 'alarm', soundId: null },
    });

    expect(android).toMatchObject({ channelId: 'raid_v1', loopSound: false });
  });

  it('stops the loop by moving the notification to the silent channel', async () => {
    await displayNotification();

    await notifier.stopLoopingSounds();

    expect(displayedById.get('event-1').android).toMatchObject({
      channelId: 'raid_v1',
      loopSound: false,
      onlyAlertOnce: true,
    });
  });

  it('stops the loop of a notification that is still being displayed', async () => {
    await Promise.all([displayNotification(), notifier.stopLoopingSounds()]);

    expect(displayedById.get('event-1').android.loopSound).toBe(false);
  });

  it('does not restore a notification that the player dismissed', async () => {
    await displayNotification();
    displayedById.clear();

    await notifier.stopLoopingSounds();

    expect(displayedById.size).toBe(0);
  });

  it('does not restore a notification that is cancelled concurrently', async () => {
    await displayNotification();

    await Promise.all([
      notifier.stopLoopingSounds(),
      notifier.cancelAllNotifications(),
    ]);

    expect(displayedById.size).toBe(0);
  });
});
