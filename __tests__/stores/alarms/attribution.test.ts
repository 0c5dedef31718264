import { MAX_TITLE_ALARMS_PER_SERVER } from '../../../src/stores/devices/TitleAlarmStore';
import { removeDevice } from '../../../src/stores/servers/serverActions';
import { MINUTE_MS, SECOND_MS } from '../../../src/utils/durations';
import { createAppWithAlarms } from '../../../test/alarmScenarios';
import {
  ALARM_DEVICE,
  buildPairingMessage,
  buildSquad,
} from '../../../test/factories';

const MUTED_GATE = { alarmTitle: 'Gate', muted: true };

it('rings offline for an alarm that may share the title of a muted one', async () => {
  const testApp = await createAppWithAlarms([{ muted: true }, {}]);
  await testApp.tripAlarm(testApp.alarms[0], 'Alarm');
  await testApp.setNetwork(false);
  testApp.scheduler.skipTime(MINUTE_MS);

  await testApp.sendPush('Alarm');

  expect(testApp.isRinging()).toBe(true);
  expect(await testApp.getEvents()).toMatchObject([
    { deviceId: null },
    { deviceId: testApp.alarms[0].id },
  ]);
});

describe('a muted alarm stays silent, with one entry,', () => {
  async function expectSilentTrip(testApp, alarm, title) {
    await testApp.advanceTime(3 * SECOND_MS);

    expect(testApp.notifier.displayedNotifications).toEqual([]);
    expect(await testApp.getEvents()).toMatchObject([
      { deviceId: alarm.id, title },
    ]);
    expect(testApp.stores.devices.findDevice(alarm.id).alarmTitle).toBe(title);
  }

  it.each([
    ['a new title', 'Roof'],
    ["another alarm's title", 'Core'],
  ])('after it was given %s', async (_, title) => {
    const testApp = await createAppWithAlarms([
      MUTED_GATE,
      { alarmTitle: 'Core' },
    ]);

    await testApp.tripAlarm(testApp.alarms[0], title);

    await expectSilentTrip(testApp, testApp.alarms[0], title);
  });

  it('when its push precedes its broadcast', async () => {
    const testApp = await createAppWithAlarms([MUTED_GATE, {}]);
    await testApp.sendPush('Gate');
    await testApp.advanceTime(2 * SECOND_MS);

    await testApp.sendBroadcast(testApp.alarms[0]);

    await expectSilentTrip(testApp, testApp.alarms[0], 'Gate');
  });

  it("when it has its destroyed predecessor's title", async () => {
    const testApp = await createAppWithAlarms([
      { alarmTitle: 'Gate', availability: 'missing' },
      { muted: true },
    ]);

    await testApp.tripAlarm(testApp.alarms[1], 'Gate');

    await expectSilentTrip(testApp, testApp.alarms[1], 'Gate');
  });
});

it('does not give the push of a repeated trip to another alarm', async () => {
  const { alarms, sendBroadcast, sendPush, getEvents } =
    await createAppWithAlarms([{}, { name: 'Gate' }]);
  for (const alarm of [alarms[0], alarms[0]]) {
    await sendBroadcast(alarm);
  }
  await sendPush('Roof');
  await sendBroadcast(alarms[1]);

  await sendPush('Roof');

  expect(await getEvents()).toMatchObject([
    { title: 'Gate' },
    { title: 'Roof' },
  ]);
});

describe('a push that arrives first', () => {
  it('rings at once if every alarm wakes the player', async () => {
    const { sendPush, isRinging } = await createAppWithAlarms();

    await sendPush('Roof');

    expect(isRinging()).toBe(true);
  });

  it('waits 3 s for the broadcast of a muted alarm', async () => {
    const { sendPush, isRinging, advanceTime } = await createAppWithAlarms([
      MUTED_GATE,
    ]);
    await sendPush('Roof');

    await advanceTime(3 * SECOND_MS - 1);
    expect(isRinging()).toBe(false);

    await advanceTime(1);
    expect(isRinging()).toBe(true);
  });

  it('rings after a restart during that wait', async () => {
    const { sendPush, restartApp } = await createAppWithAlarms([MUTED_GATE]);
    await sendPush('Roof');

    const { phone } = await restartApp();

    expect(phone.output.playback).not.toBeNull();
  });

  it('stops ringing when a late broadcast names a muted alarm', async () => {
    const testApp = await createAppWithAlarms([MUTED_GATE]);
    await testApp.sendPush('Gate');
    await testApp.advanceTime(4 * SECOND_MS);

    await testApp.sendBroadcast(testApp.alarms[0]);

    expect(testApp.isRinging()).toBe(false);
    expect(testApp.stores.raids.allRaids).toEqual([]);
  });
});

describe('on a live server, the trip of', () => {
  async function expectSilence(testApp, alarm) {
    await testApp.waitUntilIdle();
    await testApp.tripAlarm(alarm, 'Alarm');
    await testApp.advanceTime(3 * SECOND_MS);

    expect(testApp.notifier.displayedNotifications).toEqual([]);
    expect(await testApp.getEvents()).toHaveLength(1);
    expect(testApp.stores.devices.allDevices).toMatchObject([
      { entityId: '41', alarmTitle: null, lastAlarmAt: null },
    ]);
  }

  it('a declined alarm is silent', async () => {
    const testApp = await createAppWithAlarms();
    const { pairings } = testApp.stores;
    const device = { ...ALARM_DEVICE, entityId: '42' };
    await testApp.pushChannel.deliverMessage(buildPairingMessage({ device }));

    pairings.declineRequest(pairings.pendingRequests[0]);

    await expectSilence(testApp, device);
  });

  it("a removed alarm is silent, and is not another device's", async () => {
    const testApp = await createAppWithAlarms([{}, {}]);

    removeDevice(testApp.stores, testApp.server, testApp.alarms[1]);

    await expectSilence(testApp, testApp.alarms[1]);
  });

  it('an alarm that is not paired here rings, whatever title it shares', async () => {
    const testApp = await createAppWithAlarms([MUTED_GATE]);

    await testApp.sendPush('Gate');
    await testApp.advanceTime(3 * SECOND_MS);

    expect(testApp.isRinging()).toBe(true);
  });
});

describe.each(['backend', 'companion'])(
  'an alarm that is still on when the %s route reconnects',
  (route) => {
    it.each(['before', 'after'])(
      'gives one notification and one entry with its push %s that',
      async (order) => {
        const testApp = await createAppWithAlarms([{}], { route });
        const { game, scheduler, notifier } = testApp;
        game.stop();
        game.updateEntity('41', { value: true });
        const occurredAt = scheduler.getTime();
        const sendPush = () => testApp.sendPush('Roof', { occurredAt });
        await testApp.advanceTime(12 * SECOND_MS);

        await (order === 'before' && sendPush());
        game.start();
        await testApp.advanceTime(30 * SECOND_MS);
        await (order === 'after' && sendPush());

        expect(await testApp.getEvents()).toMatchObject([
          { title: 'Roof', deviceId: testApp.alarms[0].id },
        ]);
        expect(notifier.displayedNotifications).toHaveLength(1);
      },
    );
  },
);

describe('an alarm known only by its title', () => {
  const sendPluginPush = (testApp, title) =>
    testApp.sendPush(title, { kind: 'plugin' });

  it('can be muted after its first trip', async () => {
    const testApp = await createAppWithAlarms();
    const { titleAlarms } = testApp.stores;
    await sendPluginPush(testApp, 'Cargo');
    const [alarm] = titleAlarms.getAlarms(testApp.server.id);
    titleAlarms.updateAlarm(alarm, { muted: true });
    testApp.scheduler.skipTime(MINUTE_MS);

    await sendPluginPush(testApp, 'Cargo');

    expect(testApp.notifier.displayedNotifications).toHaveLength(1);
  });

  it('is not listed for a push whose broadcast follows', async () => {
    const testApp = await createAppWithAlarms([{ alarmTitle: 'Roof' }]);

    await testApp.sendPush('Roof');
    await testApp.sendBroadcast(testApp.alarms[0]);

    expect(testApp.stores.titleAlarms.getAlarms(testApp.server.id)).toEqual([]);
  });

  it('keeps its mute when the list overflows', async () => {
    const { stores, server } = await createAppWithAlarms();
    const { titleAlarms } = stores;
    const mutedAlarm = titleAlarms.recordTrip(server.id, 'Cargo', 0);
    titleAlarms.updateAlarm(mutedAlarm, { muted: true });

    for (let time = 1; time < 50; time += 1) {
      titleAlarms.recordTrip(server.id, `Title ${time}`, time);
    }

    const alarms = titleAlarms.getAlarms(server.id);
    expect(alarms).toHaveLength(MAX_TITLE_ALARMS_PER_SERVER);
    expect(alarms[0]).toMatchObject({ name: 'Cargo', muted: true });
  });
});

describe('late text', () => {
  it("updates the notification silently, and keeps the device's name", async () => {
    const { notifier, tripAlarm, alarms } = await createAppWithAlarms([
      { name: 'Front door' },
    ]);

    await tripAlarm(alarms[0], 'Boom');

    expect(notifier.displayedNotifications).toHaveLength(1);
    expect(notifier.visibleNotifications).toMatchObject([
      {
        title: 'Boom',
        body: 'Your base is under attack!',
        subtitle: 'Front door · Ironwood EU Main',
      },
    ]);
  });

  it('is uploaded for the squad with its device', async () => {
    const testApp = await createAppWithAlarms();
    testApp.backend.updateSquad({ squad: buildSquad() });

    await testApp.tripAlarm(testApp.alarms[0], 'Boom');
    await testApp.waitUntilIdle();

    expect(testApp.backend.getRequests('POST /alarms')).toMatchObject([
      { body: { kind: 'smartAlarm', entityId: '41', title: 'Boom' } },
    ]);
  });

  it("from a teammate keeps the teammate's name for the device", async () => {
    const { notifier, sendPush } = await createAppWithAlarms();
    const fields = {
      origin: 'squad',
      senderName: 'Moss',
      entityId: '77',
      deviceName: 'Front door',
    };

    await sendPush('Front door', { ...fields, kind: 'live', message: '' });
    await sendPush('Boom', fields);

    expect(notifier.visibleNotifications).toMatchObject([
      { title: 'Boom', subtitle: 'Front door · Ironwood EU Main · from Moss' },
    ]);
  });
});
