import { MINUTE_MS, SECOND_MS } from '../../../src/utils/durations';
import { enableListener } from '../../../test/companionApp';
import { createPairedApp } from '../../../test/createTestApp';
import { buildAlarmMessage, buildSquad } from '../../../test/factories';

const SAVE_ROUTE = 'PUT /servers/:serverId/alarm-tests/:testId';
const END_ROUTE = 'DELETE /servers/:serverId/alarm-tests/:testId';
const UPLOAD_ROUTE = 'POST /alarms';

/** Starts a test of two alarms, "41" and "42", in a squad. */
async function startTest(options) {
  const testApp = await createPairedApp({ route: 'companion', ...options });
  const { stores, server, backend, game, advanceTime } = testApp;
  await testApp.pairDevice({ entityId: '42' });
  backend.updateSquad({ squad: buildSquad() });
  stores.alarmTest.startTest(server.id);
  await advanceTime(SECOND_MS);
  return Object.assign(testApp, {
    async triggerAlarm(entityId = '41') {
      game.triggerAlarm(entityId);
      await advanceTime(SECOND_MS);
    },
    getTicks: () =>
      stores.alarmTest
        .getAlarms(server.id)
        .map((alarm) => stores.alarmTest.isTicked(alarm)),
  });
}

describe('the first trip of a listed alarm', () => {
  it('chimes and ticks only that alarm', async () => {
    const { triggerAlarm, notifier, getTicks } = await startTest();

    await triggerAlarm();

    expect(getTicks()).toEqual([true, false]);
    expect(notifier.displayedNotifications).toMatchObject([
      { style: { type: 'standard', sound: true } },
    ]);
  });

  it.each(['precedes', 'follows'])(
    'is neither a raid nor shared when its push %s its broadcast',
    async (order) => {
      const testApp = await enableListener(await startTest());
      const steps = [testApp.postNotification, testApp.triggerAlarm];

      for (const step of order === 'precedes' ? steps : steps.reverse()) {
        await step();
      }
      await testApp.advanceTime(5 * SECOND_MS);

      expect(testApp.stores.raids.allRaids).toEqual([]);
      expect(testApp.backend.getRequests(UPLOAD_ROUTE)).toEqual([]);
    },
  );

  it('is no raid when its push arrives after the test', async () => {
    const { triggerAlarm, advanceTime, stores, pushChannel, scheduler } =
      await startTest();
    const occurredAt = scheduler.getTime();
    await triggerAlarm();
    stores.alarmTest.endTest();
    await advanceTime(2 * MINUTE_MS);

    await pushChannel.deliverMessage(buildAlarmMessage({ occurredAt }));

    expect(stores.raids.allRaids).toEqual([]);
  });
});

it('rings and shares a second trip, even within 10 s', async () => {
  const { triggerAlarm, phone, backend } = await startTest();
  await triggerAlarm();

  await triggerAlarm();

  expect(phone.output.playback).not.toBeNull();
  expect(backend.getRequests(UPLOAD_ROUTE)).toHaveLength(1);
});

it('rings for an alarm that is not listed', async () => {
  const { pushChannel, phone, scheduler } = await startTest();

  await pushChannel.deliverMessage(
    buildAlarmMessage({ kind: 'plugin', occurredAt: scheduler.getTime() }),
  );

  expect(phone.output.playback).not.toBeNull();
});

describe.each([
  ['smartAlarm', 'Loot room'],
  ['death', 'Moss was killed while asleep'],
])("a teammate's alarm of the kind %s", (kind, title) => {
  async function startTestAfterAlarm() {
    const testApp = await createPairedApp();
    const { stores, server, pushChannel, scheduler } = testApp;
    const deliverAlarm = () =>
      pushChannel.deliverMessage(
        buildAlarmMessage({
          origin: 'squad',
          kind,
          title,
          occurredAt: scheduler.getTime(),
        }),
      );
    await deliverAlarm();
    await testApp.advanceTime(11 * MINUTE_MS);
    stores.alarmTest.startTest(server.id);
    return Object.assign(testApp, { deliverAlarm });
  }

  it('is not listed', async () => {
    const { stores, server, device } = await startTestAfterAlarm();

    expect(stores.alarmTest.getAlarms(server.id)).toMatchObject([
      { id: device.id },
    ]);
  });

  it('rings during a test', async () => {
    const { deliverAlarm, advanceTime, phone } = await startTestAfterAlarm();

    await deliverAlarm();
    await advanceTime(5 * SECOND_MS);

    expect(phone.output.playback).not.toBeNull();
  });
});

it.each([
  ['10 minutes pass', ({ advanceTime }) => advanceTime(10 * MINUTE_MS)],
  [
    'the app leaves the screen',
    ({ phone }) => phone.updateSettings({ isForeground: false }),
  ],
  [
    'a raid starts',
    ({ triggerAlarm }) => triggerAlarm().then(() => triggerAlarm()),
  ],
])('ends on the phone and the backend when %s', async (_, action) => {
  const testApp = await startTest();
  await action(testApp);

  await testApp.triggerAlarm('42');

  expect(testApp.getTicks()[1]).toBe(false);
  expect(testApp.phone.output.playback).not.toBeNull();
  expect(testApp.backend.getRequests(END_ROUTE)).toHaveLength(1);
});

it("renews the backend's test with the listed alarms", async () => {
  const { backend, advanceTime } = await startTest();

  await advanceTime(10 * SECOND_MS);

  const body = { alarmKeys: ['entity:41', 'entity:42'] };
  expect(backend.getRequests(SAVE_ROUTE)).toMatchObject([{ body }, { body }]);
});

it('uploads a real alarm that the backend may have withheld', async () => {
  const { restartApp, game } = await startTest({ route: 'backend' });
  const { backend, advanceTime } = await restartApp();

  game.triggerAlarm('41');
  await advanceTime(SECOND_MS);

  expect(backend.getRequests(UPLOAD_ROUTE)).toHaveLength(1);
});

it('keeps a tick across a restart, and not across a wipe', async () => {
  const { triggerAlarm, restartApp, server, device, scheduler } =
    await startTest();
  await triggerAlarm();
  const { stores } = await restartApp();
  expect(stores.alarmTest.isTicked(device)).toBe(true);

  stores.servers.updateAndUploadServer(server.id, {
    wipeTime: scheduler.getTime(),
  });

  expect(stores.alarmTest.isTicked(device)).toBe(false);
});
