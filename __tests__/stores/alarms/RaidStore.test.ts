import { MINUTE_MS, SECOND_MS } from '../../../src/utils/durations';
import { createPairedApp } from '../../../test/createTestApp';
import {
  buildAlarmMessage,
  buildLiveAlarmMessage,
  GAME_SERVERS,
  START_TIME,
} from '../../../test/factories';

async function startRaid() {
  const testApp = await createPairedApp();
  const { stores, scheduler, pushChannel } = testApp;

  function raiseAlarmAfter(delayMs, overrides) {
    scheduler.skipTime(delayMs);
    return pushChannel.deliverMessage(
      buildLiveAlarmMessage({ occurredAt: scheduler.getTime(), ...overrides }),
    );
  }

  await raiseAlarmAfter(0);
  const { raids } = stores;
  return { ...testApp, raids, raid: raids.allRaids[0], raiseAlarmAfter };
}

describe('grouping', () => {
  it('gives each alarm of a raid its event and its grouped notification', async () => {
    const { raid, notifier, raiseAlarmAfter, getEvents } = await startRaid();

    await raiseAlarmAfter(MINUTE_MS);

    const target = { type: 'raid', raidId: raid.id };
    expect(await getEvents()).toMatchObject([
      { raidId: raid.id },
      { raidId: raid.id },
    ]);
    expect(notifier.visibleNotifications).toMatchObject([
      { target },
      { target },
    ]);
  });

  it('extends a raid with each alarm less than 10 minutes after the last', async () => {
    const { raids, raiseAlarmAfter } = await startRaid();

    await raiseAlarmAfter(10 * MINUTE_MS - 1);
    await raiseAlarmAfter(10 * MINUTE_MS - 1);

    expect(raids.allRaids).toMatchObject([
      { startedAt: START_TIME, alarmCount: 3 },
    ]);
  });

  it('starts another raid after 10 minutes', async () => {
    const { raids, raiseAlarmAfter } = await startRaid();

    await raiseAlarmAfter(10 * MINUTE_MS);

    expect(raids.allRaids).toHaveLength(2);
  });

  it('moves the start for an older alarm that arrives late', async () => {
    const { raids, raid, raiseAlarmAfter } = await startRaid();
    const occurredAt = START_TIME - MINUTE_MS;

    await raiseAlarmAfter(0, { occurredAt });

    expect(raids.allRaids).toMatchObject([
      {
        startedAt: occurredAt,
        lastAlarmAt: START_TIME,
        lastAlarm: raid.lastAlarm,
      },
    ]);
  });

  it.each([
    ['extends', MINUTE_MS],
    ['starts', 20 * MINUTE_MS],
  ])('never %s a raid with a muted alarm', async (_, delayMs) => {
    const { stores, raids, raid, device, raiseAlarmAfter } = await startRaid();
    stores.devices.muteDevice(device.id, null);

    await raiseAlarmAfter(delayMs);

    expect(raids.allRaids).toEqual([raid]);
  });
});

describe('the sound', () => {
  it('stops after 10 minutes', async () => {
    const { phone, advanceTime } = await startRaid();

    await advanceTime(10 * MINUTE_MS - 1);
    expect(phone.output.playback).not.toBeNull();

    await advanceTime(1);
    expect(phone.output.playback).toBeNull();
  });

  it('lasts 10 minutes from the latest alarm', async () => {
    const { phone, raiseAlarmAfter, advanceTime } = await startRaid();

    await raiseAlarmAfter(4 * MINUTE_MS);
    await advanceTime(9 * MINUTE_MS);

    expect(phone.output.playback).not.toBeNull();
  });

  it('starts again for the next alarm after the alert was opened', async () => {
    const { phone, raids, raid, raiseAlarmAfter } = await startRaid();
    raids.stopRinging(raid.id);

    await raiseAlarmAfter(20 * SECOND_MS);

    expect(phone.output.playback).not.toBeNull();
  });

  it('stays off within 2 minutes of Silence, with a silent notification', async () => {
    const { phone, notifier, raids, raid, raiseAlarmAfter } = await startRaid();
    raids.silenceRaid(raid.id);

    await raiseAlarmAfter(2 * MINUTE_MS - 1);

    expect(phone.output.playback).toBeNull();
    expect(notifier.visibleNotifications).toMatchObject([
      { style: { type: 'standard', sound: false, vibration: false } },
    ]);
  });

  it('starts again 2 minutes after Silence', async () => {
    const { phone, raids, raid, raiseAlarmAfter } = await startRaid();
    raids.silenceRaid(raid.id);

    await raiseAlarmAfter(2 * MINUTE_MS);

    expect(phone.output.playback).not.toBeNull();
  });

  it.each(['confirmed', 'unavailable'])(
    'stays off for the same alarm after the answer %s',
    async (response) => {
      const { phone, raids, raid, raiseAlarmAfter } = await startRaid();
      raids.respondToRaid(raid.id, response);

      await raiseAlarmAfter(9 * MINUTE_MS);

      expect(phone.output.playback).toBeNull();
    },
  );

  it.each([
    ['the next raid', 10 * MINUTE_MS, {}],
    ["another server's raid", MINUTE_MS, { gameServer: GAME_SERVERS.other }],
  ])('starts for %s after an answer', async (_, delayMs, overrides) => {
    const { phone, raids, raid, raiseAlarmAfter } = await startRaid();
    raids.respondToRaid(raid.id, 'confirmed');

    await raiseAlarmAfter(delayMs, overrides);

    expect(phone.output.playback).not.toBeNull();
  });
});

describe("the sound of another server's raid", () => {
  async function startTwoRaids() {
    const testApp = await startRaid();
    await testApp.raiseAlarmAfter(MINUTE_MS, {
      gameServer: GAME_SERVERS.other,
    });
    return testApp;
  }

  it.each([
    'press',
    'dismiss',
    'silence',
    'confirmed',
    'unavailable',
    'falseAlarm',
  ])("continues after %s on the first raid's notification", async (action) => {
    const { phone, notifier } = await startTwoRaids();

    await notifier.sendInteraction(notifier.visibleNotifications[0], action);

    expect(phone.output.playback).not.toBeNull();
  });
});

describe('"False alarm"', () => {
  it('closes the raid', async () => {
    const { raids, raid } = await startRaid();

    raids.respondToRaid(raid.id, 'falseAlarm');

    expect(raids.getActiveRaids(START_TIME)).toEqual([]);
  });

  it('lets the next alarm start a new raid with playback', async () => {
    const { phone, raids, raid, raiseAlarmAfter } = await startRaid();
    raids.respondToRaid(raid.id, 'falseAlarm');

    await raiseAlarmAfter(20 * SECOND_MS);

    expect(raids.allRaids).toHaveLength(2);
    expect(phone.output.playback).not.toBeNull();
  });
});

it('ends the ringing of 120 raids that expired while the app was closed', async () => {
  const { pushChannel, scheduler, appProcess, restartApp } = await startRaid();
  for (let index = 0; index < 120; index += 1) {
    const gameServer = {
      name: `Server ${index}`,
      gameServerId: null,
      ip: null,
      port: null,
    };
    await pushChannel.deliverMessage(buildAlarmMessage({ gameServer }));
  }
  appProcess.kill();
  scheduler.skipTime(11 * MINUTE_MS);

  const { stores } = await restartApp();

  expect(stores.raids.ringingRaids).toEqual([]);
});
