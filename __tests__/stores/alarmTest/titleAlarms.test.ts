import {
  describeProgress,
  summarizeTest,
} from '../../../src/screens/AlarmTest/describeProgress';
import { MINUTE_MS, SECOND_MS } from '../../../src/utils/durations';
import { createListeningApp } from '../../../test/companionApp';
import {
  buildAlarmMessage,
  buildSquad,
  GAME_SERVERS,
} from '../../../test/factories';

/** Starts a test with only Rust+ app alerts, in a squad. "Alarm" is listed. */
async function startTest() {
  const testApp = await createListeningApp();
  const { stores, backend, phone, postNotification, advanceTime } = testApp;
  await postNotification({ title: 'Alarm' });
  await advanceTime(11 * MINUTE_MS);
  backend.updateSquad({ squad: buildSquad() });
  const [{ id: serverId }] = stores.servers.listedServers;
  stores.alarmTest.startTest(serverId);
  return Object.assign(testApp, {
    serverId,
    async tripAlarms(...titles) {
      for (const title of titles) {
        await advanceTime(SECOND_MS);
        await postNotification({ title });
      }
    },
    deliverAlarm: (fields) =>
      testApp.pushChannel.deliverMessage(
        buildAlarmMessage({
          gameServer: GAME_SERVERS.companion,
          occurredAt: testApp.scheduler.getTime(),
          ...fields,
        }),
      ),
    async confirmTrips() {
      stores.alarmTest.heldTrips.releaseTrips({ isTestTrip: true });
      await advanceTime(MINUTE_MS);
    },
    getResult: () => ({
      isRinging: phone.output.playback !== null,
      uploadCount: backend.getRequests('POST /alarms').length,
      progress: describeProgress(stores.alarmTest, serverId).label,
    }),
  });
}

const PRIVATE = { isRinging: false, uploadCount: 0 };
const RAID = { isRinging: true, uploadCount: 1 };

it('ticks the first trip of a listed title without a question', async () => {
  const { tripAlarms, advanceTime, getResult } = await startTest();

  await tripAlarms('Alarm');
  await advanceTime(MINUTE_MS);

  expect(getResult()).toEqual({ ...PRIVATE, progress: '1 trip arrived' });
});

it.each([
  ['the same title', ['Alarm', 'Alarm', 'Alarm']],
  ['new titles', ['Roof', 'Roof', 'Gate']],
])('counts the confirmed trips of alarms with %s', async (_, titles) => {
  const { tripAlarms, confirmTrips, getResult } = await startTest();
  await tripAlarms(...titles);

  await confirmTrips();

  expect(getResult()).toEqual({ ...PRIVATE, progress: '3 trips arrived' });
});

it.each([
  ['companionHistory', 'Roof'],
  ['squad', 'Alarm'],
])('counts a held trip once with its copy from %s', async (origin, title) => {
  const { tripAlarms, deliverAlarm, confirmTrips, getResult, ...testApp } =
    await startTest();
  await tripAlarms('Alarm');
  await testApp.advanceTime(2 * MINUTE_MS);
  await tripAlarms(title);
  await deliverAlarm({ origin, title });
  expect(testApp.stores.alarmTest.heldTrips.titles).toEqual([title]);

  await confirmTrips();

  expect(getResult()).toEqual({ ...PRIVATE, progress: '2 trips arrived' });
});

it('asks about every held title, whichever origin delivered it', async () => {
  const { tripAlarms, deliverAlarm, stores } = await startTest();
  await tripAlarms('Roof');

  await deliverAlarm({ origin: 'companionHistory', title: 'Gate' });

  expect(stores.alarmTest.heldTrips.titles).toEqual(['Roof', 'Gate']);
});

it("rings for a teammate's unconfirmed alarm that has a listed title", async () => {
  const { deliverAlarm, advanceTime, getResult } = await startTest();

  await deliverAlarm({ origin: 'squad', title: 'Alarm' });
  await advanceTime(30 * SECOND_MS);

  expect(getResult()).toMatchObject({
    isRinging: true,
    progress: 'No ticks yet',
  });
});

describe('a held trip', () => {
  it.each([
    ['30 s pass', ({ advanceTime }) => advanceTime(30 * SECOND_MS)],
    [
      'the player says so',
      ({ stores }) =>
        stores.alarmTest.heldTrips.releaseTrips({ isTestTrip: false }),
    ],
    ['the test ends', ({ stores }) => stores.alarmTest.endTest()],
  ])('rings and is shared when %s', async (_, action) => {
    const testApp = await startTest();
    await testApp.tripAlarms('Alarm', 'Alarm');

    await action(testApp);
    await testApp.waitUntilIdle();

    expect(testApp.getResult()).toMatchObject(RAID);
  });

  it('is not delayed by further trips', async () => {
    const { tripAlarms, advanceTime, getResult } = await startTest();
    await tripAlarms('Roof');
    await advanceTime(28 * SECOND_MS);
    await tripAlarms('Roof');

    await advanceTime(SECOND_MS);

    expect(getResult()).toMatchObject({
      isRinging: true,
      progress: 'No ticks yet',
    });
  });

  it('has a deadline no later than the end of the test', async () => {
    const { tripAlarms, advanceTime, stores } = await startTest();
    await advanceTime(10 * MINUTE_MS - 10 * SECOND_MS);

    await tripAlarms('Roof');

    const { heldTrips, runningTest } = stores.alarmTest;
    expect(heldTrips.deadline).toBe(runningTest.endsAt);
  });

  it('rings after the process was killed', async () => {
    const { tripAlarms, restartApp } = await startTest();
    await tripAlarms('Roof');

    const { stores } = await restartApp();

    expect(stores.raids.ringingRaids).toHaveLength(1);
  });
});

it('keeps only the time of a tick where a wipe would go unseen', async () => {
  const { tripAlarms, stores, serverId, getResult, scheduler } =
    await startTest();
  await tripAlarms('Alarm');

  stores.alarmTest.startTest(serverId);

  const clock = { currentTime: scheduler.getTime(), uses24HourClock: true };
  expect(getResult().progress).toBe('No ticks yet');
  expect(summarizeTest(stores.alarmTest, serverId, clock)).toBe(
    'Last tested today, 04:11',
  );
});
