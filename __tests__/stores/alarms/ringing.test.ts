import { isRaidActive } from '../../../src/services/alerts/raidRules';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../../src/utils/durations';
import { createAppWithAlarms } from '../../../test/alarmScenarios';
import {
  buildLiveAlarmMessage,
  buildSquad,
  GAME_SERVERS,
  START_TIME,
} from '../../../test/factories';

/** Alarm 41 rings. 42 also wakes the player, and 43 only notifies. */
async function startRaid() {
  const testApp = await createAppWithAlarms(
    [{}, {}, { alertPriority: 'normal' }],
    { phone: { hasNetwork: false } },
  );
  const { stores, scheduler, pushChannel, advanceTime } = testApp;

  async function tripAfter(delayMs, entityId, overrides) {
    await advanceTime(delayMs);
    await pushChannel.deliverMessage(
      buildLiveAlarmMessage({
        entityId,
        occurredAt: scheduler.getTime(),
        ...overrides,
      }),
    );
  }

  await tripAfter(0, '41');
  const { raids } = stores;
  return { ...testApp, raids, raid: raids.allRaids[0], tripAfter };
}

describe('a response', () => {
  it('of "Can\'t come" does not cover another alarm', async () => {
    const { raids, raid, tripAfter, isRinging } = await startRaid();
    raids.respondToRaid(raid.id, 'unavailable');

    await tripAfter(20 * SECOND_MS, '42');

    expect(isRinging()).toBe(true);
    expect(raids.allRaids).toMatchObject([{ response: null }]);
  });

  it('covers its alarm for 30 minutes', async () => {
    const { raids, raid, tripAfter, isRinging } = await startRaid();
    raids.respondToRaid(raid.id, 'unavailable');

    for (let count = 0; count < 3; count += 1) {
      await tripAfter(9 * MINUTE_MS, '41');
    }
    expect(isRinging()).toBe(false);

    await tripAfter(3 * MINUTE_MS, '41');
    expect(isRinging()).toBe(true);
  });

  it.each([
    [5 * MINUTE_MS - 1, { type: 'standard', sound: true }],
    [5 * MINUTE_MS, { type: 'alarm' }],
  ])(
    'of "I\'m on it" gives a new alarm after %i ms the style %j',
    async (delayMs, style) => {
      const { raids, raid, notifier, tripAfter } = await startRaid();
      raids.respondToRaid(raid.id, 'confirmed');

      await tripAfter(delayMs, '42');

      expect(notifier.visibleNotifications.at(-1)).toMatchObject({ style });
    },
  );
});

it('rings for another alarm right after Silence', async () => {
  const { raids, raid, tripAfter, isRinging } = await startRaid();
  raids.silenceRaid(raid.id);

  await tripAfter(SECOND_MS, '42');

  expect(isRinging()).toBe(true);
});

describe('a "Notifies me" alarm', () => {
  it('is listed in a raid without extending it', async () => {
    const { raids, raid, tripAfter, getEvents } = await startRaid();

    await tripAfter(MINUTE_MS, '43');

    expect(raids.allRaids).toEqual([raid]);
    expect((await getEvents())[0].raidId).toBe(raid.id);
  });

  it('has no buttons, and its dismissal leaves the raid ringing', async () => {
    const { notifier, tripAfter, isRinging } = await startRaid();
    await tripAfter(MINUTE_MS, '43');
    const notification = notifier.visibleNotifications.at(-1);

    await notifier.sendInteraction(notification, 'dismiss');

    expect(notification.actions).toBeUndefined();
    expect(isRinging()).toBe(true);
  });
});

it('keeps ringing for the earlier of two raids, and opens it', async () => {
  const { stores, raids, raid, tripAfter, isRinging } = await startRaid();
  await tripAfter(MINUTE_MS, '41', { gameServer: GAME_SERVERS.other });

  raids.respondToRaid(raids.allRaids[0].id, 'confirmed');

  expect(isRinging()).toBe(true);
  expect(stores.ui.navigationTarget.raidId).toBe(raid.id);
});

it('lets a response end the sound after a test alert during the raid', async () => {
  const { stores, raids, raid, isRinging } = await startRaid();
  stores.playback.showTestAlert('Test', 'Message');
  stores.playback.closeTestAlert();
  expect(isRinging()).toBe(true);

  raids.respondToRaid(raid.id, 'confirmed');

  expect(isRinging()).toBe(false);
});

it('rings for at most 30 minutes in one stretch', async () => {
  const { tripAfter, advanceTime, isRinging } = await startRaid();
  for (let count = 0; count < 3; count += 1) {
    await tripAfter(9 * MINUTE_MS, '41');
  }

  await advanceTime(3 * MINUTE_MS - 1);
  expect(isRinging()).toBe(true);

  await advanceTime(1);
  expect(isRinging()).toBe(false);
});

it('keeps the buttons of an alarm that is 9 min 50 s late while it rings', async () => {
  const { stores, scheduler, sendPush, advanceTime, isRinging } =
    await createAppWithAlarms([{}], { phone: { hasNetwork: false } });
  await sendPush('Roof', { occurredAt: scheduler.getTime() - 590 * SECOND_MS });

  await advanceTime(10 * MINUTE_MS - 1);

  expect(isRinging()).toBe(true);
  expect(isRaidActive(stores.raids.allRaids[0], scheduler.getTime())).toBe(
    true,
  );
});

it.each([
  [
    'its alarms are off',
    ({ servers }, id) => servers.setAlarmsEnabled(id, false),
  ],
  ['it is snoozed', ({ snooze }, id) => snooze.snoozeServer(id, HOUR_MS)],
])('silences only this phone when %s', async (_, silenceServer) => {
  const testApp = await createAppWithAlarms([{}], { route: 'companion' });
  testApp.backend.updateSquad({ squad: buildSquad() });
  await testApp.waitUntilIdle();
  silenceServer(testApp.stores, testApp.server.id);

  await testApp.sendBroadcast(testApp.alarms[0]);

  expect(testApp.notifier.displayedNotifications).toEqual([]);
  expect(testApp.backend.getRequests('POST /alarms')).toHaveLength(1);
});

describe('a backlog of stale alarms', () => {
  async function deliverBacklog(alarmCount, intervalMs, deviceFields = {}) {
    const testApp = await createAppWithAlarms([deviceFields]);
    await Promise.all(
      Array.from({ length: alarmCount }, (_, index) =>
        testApp.pushChannel.deliverMessage(
          buildLiveAlarmMessage({
            occurredAt:
              START_TIME - HOUR_MS - (alarmCount - index) * intervalMs,
          }),
        ),
      ),
    );
    await testApp.advanceTime(SECOND_MS);
    return testApp.notifier;
  }

  it('from one raid gives one notification', async () => {
    const notifier = await deliverBacklog(1_000, 15 * SECOND_MS);

    expect(notifier.displayedNotifications).toMatchObject([
      { title: 'Missed raid' },
    ]);
  });

  it('from many raids gives one sound and one summary', async () => {
    const notifier = await deliverBacklog(20, HOUR_MS);

    expect(
      notifier.displayedNotifications.filter(({ style }) => style.sound),
    ).toHaveLength(1);
    expect(notifier.visibleNotifications).toMatchObject([
      { title: '20 missed raids' },
    ]);
  });

  it('from a "Notifies me" alarm gives one notification', async () => {
    const notifier = await deliverBacklog(20, HOUR_MS, {
      alertPriority: 'normal',
    });

    expect(notifier.displayedNotifications).toMatchObject([
      { title: 'Missed alarm' },
    ]);
  });
});
