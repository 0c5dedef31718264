import { MINUTE_MS } from '../../../src/utils/durations';
import { createListeningApp } from '../../../test/companionApp';
import { createSignedInApp } from '../../../test/createTestApp';
import {
  ALARM_DEVICE,
  buildAlarmMessage,
  buildAlarmSource,
  buildSquad,
} from '../../../test/factories';
import { buildSquadStatus } from '../readiness/support';
import { createMemberApp, createPairedMemberApp } from './support';

function getReports({ backend }) {
  return backend
    .getRequests('PUT /squad/members/me/report')
    .map(({ body }) => body);
}

it('reports nothing without a squad', async () => {
  expect(getReports(await createSignedInApp())).toEqual([]);
});

it('reports once while nothing changes', async () => {
  const testApp = await createMemberApp();

  await testApp.advanceTime(3 * MINUTE_MS);

  expect(getReports(testApp)).toEqual([
    { readinessCode: 'ready', hasSharedWebhook: false, servers: [] },
  ]);
});

it('reports a revoked permission in the background within a minute', async () => {
  const testApp = await createMemberApp();
  testApp.phone.updateSettings({
    isForeground: false,
    allowsNotifications: false,
  });

  await testApp.advanceTime(MINUTE_MS);

  expect(getReports(testApp).at(-1).readinessCode).toBe('notificationsOff');
});

it('lists a server only once it is shared', async () => {
  const testApp = await createPairedMemberApp();
  const { stores, server } = testApp;
  expect(getReports(testApp).at(-1).servers).toEqual([]);

  stores.servers.updateAndUploadServer(server.id, { isShared: true });
  await testApp.waitUntilIdle();

  expect(getReports(testApp).at(-1).servers).toMatchObject([
    { serverId: server.id, isWatching: true },
  ]);
});

it.each([
  [true, 'snoozed'],
  [false, 'ready'],
])(
  'reports the snooze of an own server with isShared %s as %s',
  async (isShared, expectedCode) => {
    const testApp = await createPairedMemberApp();
    const { stores, server } = testApp;
    stores.servers.updateAndUploadServer(server.id, { isShared });

    stores.snooze.snoozeServer(server.id, 60 * MINUTE_MS);
    await testApp.waitUntilIdle();

    expect(getReports(testApp).at(-1).readinessCode).toBe(expectedCode);
  },
);

it.each([
  [ALARM_DEVICE.entityId, 'alarmsOff'],
  ['42', 'ready'],
])(
  "reports a muted alarm beside a teammate's only alarm %s as %s",
  async (entityId, expectedCode) => {
    const testApp = await createPairedMemberApp({ muted: true });
    const source = buildAlarmSource({ alarmCount: 1 });
    source.members[0].alarmEntityIds = [entityId];

    await testApp.updateSquad(buildSquadStatus(source));

    expect(getReports(testApp).at(-1).readinessCode).toBe(expectedCode);
  },
);

it.each([
  ['companionHistory', 1],
  ['squad', 0],
])(
  'counts a title from %s as %i alarms of this phone',
  async (origin, titleAlarmCount) => {
    const testApp = await createPairedMemberApp();
    const { stores, server, pushChannel } = testApp;
    stores.servers.updateAndUploadServer(server.id, { isShared: true });

    await pushChannel.deliverMessage(
      buildAlarmMessage({ origin, kind: 'plugin' }),
    );
    await testApp.waitUntilIdle();

    expect(getReports(testApp).at(-1).servers).toMatchObject([
      { titleAlarmCount },
    ]);
  },
);

describe('a phone with only Rust+ app alerts', () => {
  async function createWatchingApp() {
    const testApp = await createListeningApp();
    testApp.backend.updateSquad({ squad: buildSquad() });
    await testApp.waitUntilIdle();
    await testApp.postNotification();
    return testApp;
  }

  it('watches the server of its first alarm', async () => {
    const testApp = await createWatchingApp();

    expect(getReports(testApp).at(-1).servers).toMatchObject([
      { isWatching: true, titleAlarmCount: 1 },
    ]);
  });

  it('stops watching when notification access is revoked', async () => {
    const testApp = await createWatchingApp();

    testApp.phone.updateSettings({ allowsNotificationAccess: false });
    await testApp.waitUntilIdle();

    expect(getReports(testApp).at(-1).servers).toMatchObject([
      { isWatching: false, titleAlarmCount: 0 },
    ]);
  });

  it('neither counts nor shares a muted alarm', async () => {
    const testApp = await createWatchingApp();
    const { servers, titleAlarms } = testApp.stores;
    const [alarm] = titleAlarms.getAlarms(servers.listedServers[0].id);
    titleAlarms.updateAlarm(alarm, { muted: true });
    await testApp.advanceTime(MINUTE_MS);

    await testApp.postNotification();

    expect(testApp.backend.getRequests('POST /alarms')).toHaveLength(1);
    expect(getReports(testApp).at(-1).servers).toMatchObject([
      { titleAlarmCount: 0 },
    ]);
  });
});

it.each([true, false])(
  'reports a used alert link with isWebhookShared %s',
  async (isWebhookShared) => {
    const testApp = await createMemberApp();
    await testApp.updateSquad({ squad: { ...buildSquad(), isWebhookShared } });
    expect(getReports(testApp).at(-1).hasSharedWebhook).toBe(false);

    testApp.backend.emitAlarm();
    await testApp.waitUntilIdle();

    expect(getReports(testApp).at(-1).hasSharedWebhook).toBe(isWebhookShared);
  },
);

it("reports that the shared webhook's server is turned off", async () => {
  const testApp = await createMemberApp();
  const { servers } = testApp.stores;
  testApp.backend.emitAlarm();
  await testApp.updateSquad({
    squad: { ...buildSquad(), isWebhookShared: true },
  });

  servers.setAlarmsEnabled(servers.unpairedServers[0].id, false);
  await testApp.waitUntilIdle();

  expect(getReports(testApp).at(-1).readinessCode).toBe('alarmsOff');
});

it.each([
  [true, 'alarmsOff'],
  [false, 'ready'],
])(
  'reports a silenced server of a teammate with hasSharedWebhook %s as %s',
  async (hasSharedWebhook, expectedCode) => {
    const testApp = await createMemberApp();
    const { servers } = testApp.stores;
    testApp.backend.emitAlarm({ origin: 'squad' });
    const members = [{ ...buildSquad().members[1], hasSharedWebhook }];
    await testApp.updateSquad({ squadStatus: { members, alarmSources: [] } });

    servers.setAlarmsEnabled(servers.unpairedServers[0].id, false);
    await testApp.waitUntilIdle();

    expect(getReports(testApp).at(-1).readinessCode).toBe(expectedCode);
  },
);
