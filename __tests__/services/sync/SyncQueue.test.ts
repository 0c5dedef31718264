import { removeServer } from '../../../src/stores/servers/serverActions';
import { MINUTE_MS, SECOND_MS } from '../../../src/utils/durations';
import { createPairedApp } from '../../../test/createTestApp';
import { buildErrorResponse, GAME_SERVERS } from '../../../test/factories';
import { getIntervalSeconds } from '../../../test/getIntervalSeconds';
import { buildDraft } from '../../stores/map/support';

const SERVER_ROUTE = 'PUT /servers/:serverId';
const MARKER_ROUTE = 'POST /markers';
const ALARM_ROUTE = 'POST /alarms';
const SERVER_ERROR = buildErrorResponse(500, 'internalError');
const DEVICE_ROUTE = 'PUT /servers/:serverId/devices/:entityId';

it('connects a server that was paired offline, after a restart', async () => {
  const { restartApp } = await createPairedApp({
    phone: { hasNetwork: false },
  });

  const { stores } = await restartApp({ hasNetwork: true });

  expect(stores.devices.allDevices).toMatchObject([
    { availability: 'available' },
  ]);
});

it('sends only the last of several offline changes', async () => {
  const { stores, phone, backend, device, waitUntilIdle } =
    await createPairedApp();
  phone.updateSettings({ hasNetwork: false });
  stores.devices.updateAndUploadDevice(device.id, { name: 'Gate' });
  stores.devices.muteDevice(device.id, null);
  backend.requests = [];

  phone.updateSettings({ hasNetwork: true });
  await waitUntilIdle();

  expect(backend.getRequests(DEVICE_ROUTE)).toMatchObject([
    { body: { name: 'Gate', muted: true } },
  ]);
});

it('sends a change that replaces a request in flight', async () => {
  const { stores, backend, device, waitUntilIdle } = await createPairedApp();
  const releaseRequests = backend.holdRoute(DEVICE_ROUTE);
  stores.devices.muteDevice(device.id, null);
  await waitUntilIdle();

  stores.devices.unmuteDevice(device.id);
  releaseRequests();
  await waitUntilIdle();

  expect(backend.getRequests(DEVICE_ROUTE).at(-1).body.muted).toBe(false);
});

it.each([
  [buildErrorResponse(503, 'databaseUnavailable'), [2, 4, 8, 16, 30]],
  [{ status: 404, body: 'No such site' }, [2, 4, 8, 16, 30]],
  [buildErrorResponse(429, 'rateLimited', { 'Retry-After': '25' }), [25, 25]],
  [buildErrorResponse(409, 'limitExceeded'), []],
])(
  'after %j retries at the intervals %j',
  async (response, expectedSeconds) => {
    const { stores, backend, device, advanceTime } = await createPairedApp();
    backend.overrideRoute(DEVICE_ROUTE, response);
    backend.requests = [];

    stores.devices.muteDevice(device.id, null);
    await advanceTime(MINUTE_MS);

    expect(getIntervalSeconds(backend.requests)).toEqual(expectedSeconds);
  },
);

it('continues after a rejected operation', async () => {
  const { stores, backend, game, server, device, waitUntilIdle } =
    await createPairedApp();
  backend.overrideRoute(DEVICE_ROUTE, buildErrorResponse(409, 'limitExceeded'));

  stores.devices.muteDevice(device.id, null);
  stores.servers.setConnectionEnabled(server.id, false);
  await waitUntilIdle();

  expect(game.sockets.size).toBe(0);
});

it('drops the old devices of a server that is removed and paired again offline', async () => {
  const {
    stores,
    phone,
    scheduler,
    backend,
    server,
    pairServer,
    waitUntilIdle,
    getStatus,
  } = await createPairedApp();
  phone.updateSettings({ hasNetwork: false });
  removeServer(stores, server);
  scheduler.skipTime(SECOND_MS);
  await pairServer(GAME_SERVERS.backend);

  phone.updateSettings({ hasNetwork: true });
  await waitUntilIdle();

  expect(getStatus().state).toBe('live');
  expect(backend.account.servers.get(server.id).devices.size).toBe(0);
});

it('sends a setting at once while a marker upload is backing off', async () => {
  const { stores, backend, server, device, advanceTime } =
    await createPairedApp();
  backend.overrideRoute(MARKER_ROUTE, SERVER_ERROR);
  stores.markers.saveMarker(server, buildDraft());
  await advanceTime(MINUTE_MS);

  stores.devices.muteDevice(device.id, null);
  await advanceTime(0);

  expect(backend.getRequests(DEVICE_ROUTE).at(-1).body.muted).toBe(true);
});

describe('an alarm for the squad', () => {
  async function createSharingApp() {
    const testApp = await createPairedApp();
    const { stores, server, backend, scheduler, waitUntilIdle } = testApp;
    stores.servers.updateAndUploadServer(server.id, { isShared: true });
    await waitUntilIdle();
    backend.requests = [];
    return Object.assign(testApp, {
      getAlarmCount: () => backend.getRequests(ALARM_ROUTE).length,
      enqueueAlarm(id = 'first') {
        const text = { title: 'Roof', message: '' };
        const occurredAt = scheduler.getTime();
        stores.syncQueue.enqueue({
          type: 'uploadAlarm',
          serverId: server.id,
          alarm: { id, kind: 'plugin', entityId: null, ...text, occurredAt },
        });
        return waitUntilIdle();
      },
    });
  }

  it.each([
    [
      MARKER_ROUTE,
      ({ stores, server }) => stores.markers.saveMarker(server, buildDraft()),
    ],
    [
      DEVICE_ROUTE,
      ({ stores, device }) => stores.devices.unmuteDevice(device.id),
    ],
    [
      SERVER_ROUTE,
      ({ stores, server }) => stores.servers.uploadServer(server.id),
    ],
  ])('ignores the backoff of a failing %s', async (route, enqueueChange) => {
    const testApp = await createSharingApp();
    testApp.backend.overrideRoute(route, SERVER_ERROR);
    enqueueChange(testApp);
    await testApp.advanceTime(MINUTE_MS);

    await testApp.enqueueAlarm();

    expect(testApp.getAlarmCount()).toBe(1);
  });

  it('does not wait for a marker upload that gets no answer', async () => {
    const {
      stores,
      backend,
      server,
      waitUntilIdle,
      enqueueAlarm,
      getAlarmCount,
    } = await createSharingApp();
    backend.holdRoute(MARKER_ROUTE);
    stores.markers.saveMarker(server, buildDraft());
    await waitUntilIdle();

    await enqueueAlarm();

    expect(getAlarmCount()).toBe(1);
  });

  it('ends the backoff of an earlier alarm', async () => {
    const { stores, backend, advanceTime, enqueueAlarm } =
      await createSharingApp();
    const restoreRoute = backend.overrideRoute(ALARM_ROUTE, SERVER_ERROR);
    await enqueueAlarm();
    await advanceTime(MINUTE_MS);
    restoreRoute();

    await enqueueAlarm('second');

    expect(stores.syncQueue.operations).toEqual([]);
  });

  it("follows its server's unsent settings", async () => {
    const { stores, backend, device, advanceTime, enqueueAlarm } =
      await createSharingApp();
    const restoreRoute = backend.overrideRoute(DEVICE_ROUTE, SERVER_ERROR);
    stores.devices.unmuteDevice(device.id);
    await advanceTime(MINUTE_MS);
    restoreRoute();
    backend.requests = [];

    await enqueueAlarm();

    expect(backend.requests.map(({ method }) => method)).toEqual([
      'PUT',
      'POST',
    ]);
  });

  it('is kept if it is rejected while its server is unsent', async () => {
    const { stores, backend, server, enqueueAlarm } = await createSharingApp();
    backend.overrideRoute(SERVER_ROUTE, SERVER_ERROR);
    backend.overrideRoute(ALARM_ROUTE, buildErrorResponse(404, 'notFound'));
    stores.servers.uploadServer(server.id);

    await enqueueAlarm();

    expect(stores.syncQueue.operations).toHaveLength(2);
  });

  it('waits until the backend knows that sharing was turned off', async () => {
    const { stores, backend, server, enqueueAlarm, getAlarmCount } =
      await createSharingApp();
    backend.overrideRoute(SERVER_ROUTE, SERVER_ERROR);
    stores.servers.updateAndUploadServer(server.id, { isShared: false });

    await enqueueAlarm();

    expect(getAlarmCount()).toBe(0);
  });
});
