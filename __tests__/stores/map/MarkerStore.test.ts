import { MINUTE_MS } from '../../../src/utils/durations';
import { buildErrorResponse, MAP_SIZE } from '../../../test/factories';
import { buildDraft, createMapApp } from './support';

const SAVE_ROUTE = 'POST /markers';
const DELETE_ROUTE = 'DELETE /markers/:markerId';

function getSentLabels(backend) {
  return backend.getRequests(SAVE_ROUTE).map(({ body }) => body.label);
}

async function createOfflineApp() {
  const testApp = await createMapApp();
  testApp.phone.updateSettings({ hasNetwork: false });
  await testApp.waitUntilIdle();
  return testApp;
}

it.each([{ x: -1 }, { y: MAP_SIZE + 1 }, { x: NaN }])(
  'rejects the position %p',
  async (position) => {
    const { stores, server } = await createMapApp();

    expect(() =>
      stores.markers.saveMarker(server, buildDraft(position)),
    ).toThrow(RangeError);
  },
);

it('counts a marker as queued until the backend has it', async () => {
  const { stores, server, phone, waitUntilIdle } = await createOfflineApp();
  stores.markers.saveMarker(server, buildDraft());
  expect(stores.markers.getQueuedCount(server.id)).toBe(1);

  phone.updateSettings({ hasNetwork: true });
  await waitUntilIdle();

  expect(stores.markers.getQueuedCount(server.id)).toBe(0);
});

it('counts an offline deletion as queued', async () => {
  const { stores, server, phone, waitUntilIdle } = await createMapApp();
  const { id } = stores.markers.saveMarker(server, buildDraft());
  await waitUntilIdle();
  phone.updateSettings({ hasNetwork: false });

  stores.markers.deleteMarkers(server.id, [id]);

  expect(stores.markers.getQueuedCount(server.id)).toBe(1);
});

it('sends the last version of a queued marker after a restart', async () => {
  const { stores, server, backend, waitUntilIdle, restartApp } =
    await createOfflineApp();
  const marker = stores.markers.saveMarker(server, buildDraft());
  stores.markers.saveMarker(server, { ...marker, label: 'Stash' });
  await waitUntilIdle();

  await restartApp({ hasNetwork: true });

  expect(getSentLabels(backend)).toEqual(['Stash']);
});

it('retries a failed save with the same ID', async () => {
  const { stores, server, backend, waitUntilIdle, advanceTime } =
    await createMapApp();
  const restoreRoute = backend.overrideRoute(SAVE_ROUTE, { status: 503 });
  const { id } = stores.markers.saveMarker(server, buildDraft());
  await waitUntilIdle();

  restoreRoute();
  await advanceTime(MINUTE_MS);

  expect(backend.getRequests(SAVE_ROUTE)).toMatchObject([
    { body: { id } },
    { body: { id } },
  ]);
});

it('never sends a marker that was deleted while it was queued', async () => {
  const { stores, server, backend, waitUntilIdle, restartApp } =
    await createOfflineApp();
  const { id } = stores.markers.saveMarker(server, buildDraft());
  stores.markers.deleteMarkers(server.id, [id]);
  await waitUntilIdle();

  await restartApp({ hasNetwork: true });

  expect(getSentLabels(backend)).toEqual([]);
});

it('sends a deletion after the save that was in transit', async () => {
  const { stores, server, backend, waitUntilIdle } = await createMapApp();
  const releaseRoute = backend.holdRoute(SAVE_ROUTE);
  const { id } = stores.markers.saveMarker(server, buildDraft());
  await waitUntilIdle();

  stores.markers.deleteMarkers(server.id, [id]);
  await waitUntilIdle();
  expect(backend.getRequests(DELETE_ROUTE)).toEqual([]);
  releaseRoute();
  await waitUntilIdle();

  expect(backend.getRequests(DELETE_ROUTE)).toMatchObject([
    { path: `/markers/${id}` },
  ]);
  expect(stores.markers.getMarkers(server.id)).toEqual([]);
});

it('does not backdate an edit when the clock moves backward', async () => {
  const { stores, server, phoneClock } = await createMapApp();
  const marker = stores.markers.saveMarker(server, buildDraft());
  phoneClock.offsetMs = -MINUTE_MS;

  const { updatedAt } = stores.markers.saveMarker(server, marker);

  expect(updatedAt).toBe(marker.updatedAt);
});

describe('a rejected marker', () => {
  async function createAppWithRejection() {
    const testApp = await createMapApp();
    const { stores, server, backend } = testApp;
    const restoreRoute = backend.overrideRoute(
      SAVE_ROUTE,
      buildErrorResponse(422, 'outsideMap'),
    );
    const marker = stores.markers.saveMarker(server, buildDraft());
    await testApp.waitUntilIdle();
    restoreRoute();
    return { ...testApp, marker };
  }

  it('stays on the phone, and the player is told why', async () => {
    const { stores, server } = await createAppWithRejection();
    const refusalMessage = 'That spot is outside the map.';

    expect(stores.markers.getMarkers(server.id)).toMatchObject([
      { refusalMessage },
    ]);
    expect(stores.ui.toast.message).toContain(refusalMessage);
  });

  it('does not block the queue', async () => {
    const { stores, server, backend, waitUntilIdle } =
      await createAppWithRejection();

    stores.markers.saveMarker(server, buildDraft({ label: 'Stash' }));
    await waitUntilIdle();

    expect(getSentLabels(backend)).toEqual(['Loot', 'Stash']);
  });

  it('loses its rejection when it is saved again', async () => {
    const { stores, server, marker, waitUntilIdle } =
      await createAppWithRejection();

    stores.markers.saveMarker(server, marker);
    await waitUntilIdle();

    expect(stores.markers.getMarkers(server.id)).toMatchObject([
      { refusalMessage: null },
    ]);
  });
});
