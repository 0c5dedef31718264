import { removeServer } from '../../../src/stores/servers/serverActions';
import { MINUTE_MS, SECOND_MS } from '../../../src/utils/durations';
import { createPairedApp } from '../../../test/createTestApp';
import { buildErrorResponse, GAME_SERVERS } from '../../../test/factories';
import { getIntervalSeconds } from '../../../test/getIntervalSeconds';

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

it('continues after a refused operation', async () => {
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
