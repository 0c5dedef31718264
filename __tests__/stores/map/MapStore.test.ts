import { AppMarkerType } from '@breachbell/companion';
import { removeServer } from '../../../src/stores/servers/serverActions';
import { HOUR_MS, MINUTE_MS } from '../../../src/utils/durations';
import { START_TIME } from '../../../test/factories';
import { createMapApp } from './support';

const MAP_ROUTE = 'GET /servers/:serverId/map';

describe.each(['backend', 'companion'])('on the %s route', (route) => {
  it('fetches the map once across a reconnection and a restart', async () => {
    const { game, advanceTime, restartApp } = await createMapApp({}, route);

    game.closeSockets();
    await advanceTime(MINUTE_MS);
    const { getStatus } = await restartApp();

    expect(getStatus().state).toBe('live');
    expect(game.getRequests('getMap')).toHaveLength(1);
  });

  it('replaces the image after a wipe', async () => {
    const { game, server, imageCache, advanceTime } = await createMapApp(
      {},
      route,
    );

    game.wipeTime = START_TIME;
    await advanceTime(MINUTE_MS);

    expect([...imageCache.files.keys()]).toEqual([
      `${server.id}-${START_TIME}.jpg`,
    ]);
  });

  it('keeps the map when a restart shifts the wipe time by 30 s', async () => {
    const { game, server, stores, imageCache } = await createMapApp({}, route);
    game.wipeTime += 30_000;
    imageCache.files.clear();
    await stores.maps.refreshMap(server);

    await stores.maps.refreshMap(server);

    expect(game.getRequests('getMap')).toHaveLength(2);
  });

  it('stores a hidden map without an image', async () => {
    const { stores, server } = await createMapApp(
      { getMap: () => ({ error: { error: 'no_map' } }) },
      route,
    );

    expect(stores.maps.getMap(server.id)).toMatchObject({
      mapSize: server.mapSize,
      imageFileName: null,
    });
  });

  it.each([
    ['at once on request', { isRetrying: true }, 0, true],
    ['after an hour', {}, HOUR_MS, true],
    ['not sooner by itself', {}, MINUTE_MS, false],
  ])('fetches a hidden map again %s', async (_, options, ageMs, hasImage) => {
    const { stores, server, game, scheduler } = await createMapApp(
      { getMap: () => ({ error: { error: 'no_map' } }) },
      route,
    );
    game.responders.getMap = () => ({ map: { jpgImage: Uint8Array.of(1) } });
    scheduler.skipTime(ageMs);

    await stores.maps.refreshMap(server, options);

    expect(stores.maps.getImageUri(server.id) !== null).toBe(hasImage);
  });

  it('reports a failed fetch until a retry succeeds', async () => {
    const getMap = jest
      .fn(() => ({ map: {} }))
      .mockReturnValueOnce({ error: { error: 'server_error' } });
    const { stores, server } = await createMapApp({ getMap }, route);
    expect(stores.maps.hasFetchFailed(server.id)).toBe(true);

    await stores.maps.refreshMap(server);

    expect(stores.maps.hasFetchFailed(server.id)).toBe(false);
    expect(stores.maps.getMap(server.id)).not.toBeNull();
  });
});

it('has the cached image after an offline start', async () => {
  const { server, restartApp } = await createMapApp();

  const { stores } = await restartApp({ hasNetwork: false });
  await stores.maps.loadCachedMap(server.id);

  expect(stores.maps.getImageUri(server.id)).toMatch(/^file:.*\.jpg$/);
});

it('fetches the map again if its image file is missing', async () => {
  const { imageCache, restartApp } = await createMapApp();
  imageCache.files.clear();

  await restartApp();

  expect(imageCache.files.size).toBe(1);
});

it('dates the saved map by its events if the team is newer', async () => {
  const event = { id: 1, type: AppMarkerType.CARGO_SHIP, x: 5, y: 5 };
  const { stores, server, scheduler, waitUntilIdle, restartApp } =
    await createMapApp({
      getMapMarkers: () => ({ mapMarkers: { markers: [event] } }),
    });
  scheduler.skipTime(HOUR_MS);
  stores.teams.applyTeam(server.id, stores.teams.getTeam(server.id));
  await waitUntilIdle();

  const { maps, teams } = (await restartApp({ hasNetwork: false })).stores;
  await Promise.all([
    maps.loadGameMarkers(server.id),
    teams.loadTeam(server.id),
  ]);

  expect(maps.getSavedTime(server.id)).toBe(START_TIME);
});

it('remembers a hidden layer across a restart', async () => {
  const testApp = await createMapApp();
  testApp.stores.maps.setLayerVisible('grid', false);
  await testApp.waitUntilIdle();

  const { stores } = await testApp.restartApp();

  expect(stores.maps.isLayerVisible('grid')).toBe(false);
});

describe('during a fetch', () => {
  async function createFetchingApp() {
    const testApp = await createMapApp();
    const { stores, backend, server, imageCache } = testApp;
    const releaseRoute = backend.holdRoute(MAP_ROUTE);
    imageCache.files.clear();
    const refresh = stores.maps.refreshMap(server);
    await testApp.waitUntilIdle();
    const completeFetch = () => {
      releaseRoute();
      return refresh;
    };
    return { ...testApp, completeFetch };
  }

  it('keeps no image of a server that is removed', async () => {
    const { stores, server, backend, imageCache, completeFetch } =
      await createFetchingApp();
    // The backend still has the server when it answers.
    backend.holdRoute('DELETE /servers/:serverId');

    removeServer(stores, server);
    await completeFetch();

    expect(imageCache.files.size).toBe(0);
  });

  it('fetches again if the server wipes', async () => {
    const { stores, server, backend, completeFetch } =
      await createFetchingApp();
    const requestCount = backend.getRequests(MAP_ROUTE).length;

    stores.servers.updateAndUploadServer(server.id, { wipeTime: START_TIME });
    await completeFetch();

    expect(backend.getRequests(MAP_ROUTE)).toHaveLength(requestCount + 1);
  });
});
