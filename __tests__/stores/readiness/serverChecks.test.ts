import { getReadinessCode } from '../../../src/stores/readiness/getReadiness';
import { getForcedWipeTime } from '../../../src/stores/readiness/wipeState';
import { removeServer } from '../../../src/stores/servers/serverActions';
import {
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
  SECOND_MS,
} from '../../../src/utils/durations';
import { createListeningApp, enableListener } from '../../../test/companionApp';
import {
  createPairedApp,
  createSignedInApp,
} from '../../../test/createTestApp';
import {
  buildAlarmMessage,
  buildAlarmSource,
  buildErrorResponse,
  buildLiveAlarmMessage,
  buildSquad,
  GAME_SERVERS,
  START_TIME,
} from '../../../test/factories';
import { createMemberApp, createPairedMemberApp } from '../squad/support';
import { buildSquadStatus, readReadiness } from './support';

function readStatus(testApp, currentTime) {
  return readReadiness(testApp, currentTime).readinessStatus;
}

function readDetail(testApp) {
  return readReadiness(testApp).worstCheck?.detail;
}

describe('a paired server', () => {
  async function createTestedApp(options) {
    const testApp = await createPairedApp(options);
    await testApp.pushChannel.deliverMessage(buildLiveAlarmMessage());
    return testApp;
  }

  it('is named when its alarms are off, although another server works', async () => {
    const testApp = await createTestedApp();
    const { id } = await testApp.pairServer(GAME_SERVERS.other);

    testApp.stores.servers.setAlarmsEnabled(id, false);

    expect(readDetail(testApp)).toBe('Alarms are off for Saltflats Monthly.');
  });

  it('is named with the end of its snooze', async () => {
    const testApp = await createTestedApp();

    testApp.stores.snooze.snoozeServer(testApp.server.id, HOUR_MS);

    expect(readDetail(testApp)).toBe(
      'Ironwood EU Main is snoozed until 05:00.',
    );
  });

  it.each([
    ['muted', { muted: true }],
    ['set to notify', { alertPriority: 'normal' }],
  ])('is untested if its only trip came while %s', async (_, fields) => {
    const testApp = await createTestedApp(fields);

    testApp.stores.devices.updateDeviceLocally(testApp.device.id, {
      muted: false,
      alertPriority: 'high',
    });

    expect(readStatus(testApp)).toBe('untested');
  });

  it('is untested if its only trip came while sound was off', async () => {
    const testApp = await createPairedApp();
    const { alertSettings } = testApp.stores;
    alertSettings.updateSettings({ sound: false });
    await testApp.pushChannel.deliverMessage(buildLiveAlarmMessage());

    alertSettings.updateSettings({ sound: true });

    expect(readStatus(testApp)).toBe('untested');
  });

  it('stays ready for as long as it reports no wipe', async () => {
    const testApp = await createTestedApp();

    expect(readStatus(testApp, START_TIME + 6 * DAY_MS)).toBe('passed');
  });

  it('is untested again after a wipe', async () => {
    const testApp = await createTestedApp();
    testApp.game.wipeTime = START_TIME + 30 * SECOND_MS;
    await testApp.advanceTime(2 * MINUTE_MS);

    await testApp.pairDevice();

    expect(readStatus(testApp)).toBe('untested');
  });

  it('does not count a missing alarm', async () => {
    const testApp = await createTestedApp();
    const { id } = await testApp.pairDevice({ entityId: '42' });

    testApp.stores.devices.updateDeviceLocally(id, { availability: 'missing' });

    expect(readReadiness(testApp).coverages).toEqual([
      { serverName: 'Ironwood EU Main', alarmCount: 1 },
    ]);
  });

  it.each([
    ['companionTokenExpired', 'wipeUnknown'],
    ['accountLocked', 'failed'],
  ])(
    'with the Rust+ app and the rejection %s gives %s',
    async (rejection, expectedStatus) => {
      const testApp = await enableListener(
        await createTestedApp({ route: 'companion' }),
      );
      await testApp.postNotification();

      testApp.stores.companion.reportRejection(rejection);
      testApp.game.closeSockets();

      expect(readStatus(testApp)).toBe(expectedStatus);
    },
  );

  describe('with the Rust+ app', () => {
    async function createListenerApp() {
      const testApp = await enableListener(
        await createTestedApp({ route: 'companion' }),
      );
      await testApp.postNotification();
      return testApp;
    }

    it('is being checked while it reconnects', async () => {
      const testApp = await createListenerApp();
      const { servers } = testApp.stores;
      servers.setConnectionEnabled(testApp.server.id, false);

      servers.setConnectionEnabled(testApp.server.id, true);

      expect(readDetail(testApp)).toBe('Connecting to Ironwood EU Main.');
    });

    it('cannot see a wipe for as long as it is disconnected', async () => {
      const testApp = await createListenerApp();

      testApp.stores.servers.setConnectionEnabled(testApp.server.id, false);

      expect(readDetail(testApp)).toBe(
        "Ironwood EU Main isn't connected, so Breachbell can't see a wipe. It last rang today, 04:00.",
      );
    });
  });
});

describe('a player with only the Rust+ app', () => {
  it('is untested before the first alarm', async () => {
    expect(readStatus(await createListeningApp())).toBe('untested');
  });

  it('is told when it last rang, and not that it is ready', async () => {
    const testApp = await createListeningApp();

    await testApp.postNotification();

    expect(readReadiness(testApp, START_TIME + DAY_MS)).toMatchObject({
      readinessStatus: 'wipeUnknown',
      worstCheck: {
        detail: expect.stringContaining('last rang yesterday, 04:00'),
      },
    });
  });

  it.each([
    [-DAY_MS, 'passed'],
    [SECOND_MS, 'untested'],
  ])(
    "follows a teammate's live connection whose wipe is %i ms after the alarm",
    async (offsetMs, expectedStatus) => {
      const testApp = await enableListener(await createMemberApp());
      await testApp.postNotification();
      const source = buildAlarmSource({ wipeTime: START_TIME + offsetMs });

      await testApp.updateSquad(buildSquadStatus(source));

      expect(readStatus(testApp)).toBe(expectedStatus);
    },
  );

  it("is untested again after the next month's wipe", async () => {
    const testApp = await createListeningApp();

    await testApp.postNotification();

    expect(readStatus(testApp, START_TIME + 30 * DAY_MS)).toBe('untested');
  });
});

describe('a player with only the webhook', () => {
  async function createWebhookApp() {
    const testApp = await createSignedInApp({ login: null });
    testApp.backend.emitAlarm();
    await testApp.waitUntilIdle();
    return testApp;
  }

  it('cannot see a wipe after an alarm', async () => {
    expect(readStatus(await createWebhookApp())).toBe('wipeUnknown');
  });

  it('is not ready once that alarm is muted', async () => {
    const testApp = await createWebhookApp();
    const { servers, titleAlarms } = testApp.stores;
    const [alarm] = titleAlarms.getAlarms(servers.unpairedServers[0].id);

    titleAlarms.updateAlarm(alarm, { muted: true });

    expect(readReadiness(testApp).worstCheck.title).toBe('No alarm wakes you');
  });
});

describe('a player with only the squad', () => {
  async function createDrilledApp(...alarmSources) {
    const testApp = await createMemberApp();
    await testApp.updateSquad(buildSquadStatus(...alarmSources));
    testApp.backend.emitAlarm({
      origin: 'squad',
      isTest: true,
      senderName: 'Moss',
    });
    await testApp.waitUntilIdle();
    return testApp;
  }

  it('is untested before an alarm or a drill', async () => {
    const testApp = await createMemberApp();

    await testApp.updateSquad(buildSquadStatus(buildAlarmSource()));

    expect(readStatus(testApp)).toBe('untested');
  });

  it.each([
    ['a live connection', {}, 'passed'],
    ['no live connection', { canDetectWipe: false }, 'wipeUnknown'],
    ['a later wipe', { wipeTime: START_TIME + SECOND_MS }, 'untested'],
  ])('after a drill and with %s', async (_, fields, expectedStatus) => {
    const testApp = await createDrilledApp(buildAlarmSource(fields));

    expect(readStatus(testApp)).toBe(expectedStatus);
  });

  it("does not trust a teammate's count for a wipe that only this phone can see", async () => {
    const testApp = await createDrilledApp(
      buildAlarmSource({ canDetectWipe: false }),
    );

    await testApp.pairServer(GAME_SERVERS.backend);

    expect(readStatus(testApp)).toBe('wipeUnknown');
  });

  it.each([
    ['Nobody in your squad shares a server yet.', []],
    [
      'Nobody in your squad is watching Ironwood EU Main.',
      [buildAlarmSource({ watchedBy: null })],
    ],
    [
      'Your squad has no alarm on Ironwood EU Main this wipe.',
      [buildAlarmSource({ alarmCount: 0 })],
    ],
  ])('is told "%s"', async (expectedDetail, alarmSources) => {
    expect(readDetail(await createDrilledApp(...alarmSources))).toBe(
      expectedDetail,
    );
  });
});

it("is being checked until the squad's servers are known", async () => {
  const testApp = await createPairedMemberApp();
  await testApp.pushChannel.deliverMessage(buildLiveAlarmMessage());
  testApp.backend.overrideRoute(
    'GET /squad/status',
    buildErrorResponse(503, 'unavailable'),
  );

  await testApp.updateSquad({ squad: buildSquad() });

  expect(readDetail(testApp)).toBe(
    "Checking who watches your squad's servers.",
  );
});

it("stays ready if nobody watches a teammate's other server", async () => {
  const testApp = await createPairedMemberApp();
  await testApp.pushChannel.deliverMessage(buildLiveAlarmMessage());

  await testApp.updateSquad(
    buildSquadStatus(
      buildAlarmSource({ gameServer: GAME_SERVERS.other, watchedBy: null }),
    ),
  );

  expect(readReadiness(testApp)).toMatchObject({
    readinessStatus: 'passed',
    coverages: [{ serverName: 'Ironwood EU Main' }],
  });
});

it("stays ready without naming a teammate's server whose wipe would go unseen", async () => {
  const testApp = await createPairedMemberApp();
  const gameServer = GAME_SERVERS.other;
  await testApp.updateSquad(
    buildSquadStatus(buildAlarmSource({ gameServer, canDetectWipe: false })),
  );

  await testApp.pushChannel.deliverMessage(buildLiveAlarmMessage());
  await testApp.pushChannel.deliverMessage(
    buildAlarmMessage({ gameServer, origin: 'squad' }),
  );

  expect(readReadiness(testApp)).toMatchObject({
    readinessStatus: 'passed',
    coverages: [{ serverName: 'Ironwood EU Main' }],
  });
});

describe.each([
  [
    'declined',
    ({ stores }) => stores.servers.declineServer(GAME_SERVERS.backend),
  ],
  [
    'removed',
    async (testApp) =>
      removeServer(
        testApp.stores,
        await testApp.pairServer(GAME_SERVERS.backend),
      ),
  ],
])('a server that the player %s', (_, dismissServer) => {
  async function createDismissingApp(...alarmSources) {
    const testApp = await createMemberApp();
    await dismissServer(testApp);
    await testApp.updateSquad(buildSquadStatus(...alarmSources));
    return testApp;
  }

  it.each([
    ['squad', true],
    ['companionHistory', false],
  ])('with an alarm from %s rings: %s', async (origin, shouldRing) => {
    const { phone, pushChannel } = await createDismissingApp();

    await pushChannel.deliverMessage(buildAlarmMessage({ origin }));

    expect(phone.output.playback !== null).toBe(shouldRing);
  });

  it("rings if the player's own copy precedes the squad's", async () => {
    const { phone, pushChannel } =
      await createDismissingApp(buildAlarmSource());

    await pushChannel.deliverMessage(buildAlarmMessage());
    await pushChannel.deliverMessage(buildAlarmMessage({ origin: 'squad' }));

    expect(phone.output.playback).not.toBeNull();
  });

  it('is silent, and reported to the squad, once the player turns it off', async () => {
    const { stores, phone, pushChannel } =
      await createDismissingApp(buildAlarmSource());

    stores.servers.setAlarmsEnabled(
      stores.servers.unpairedServers[0].id,
      false,
    );
    await pushChannel.deliverMessage(buildAlarmMessage({ origin: 'squad' }));

    expect(phone.output.playback).toBeNull();
    expect(getReadinessCode(stores, { currentTime: START_TIME })).toBe(
      'alarmsOff',
    );
  });
});

it.each([
  ['2027-01-07T18:59:00Z', '2026-12-03T19:00:00Z'],
  ['2027-01-07T19:00:00Z', '2027-01-07T19:00:00Z'],
  ['2027-04-30T12:00:00Z', '2027-04-01T19:00:00Z'],
])('at %s the last forced wipe was at %s', (currentTime, expectedTime) => {
  expect(getForcedWipeTime(Date.parse(currentTime))).toBe(
    Date.parse(expectedTime),
  );
});
