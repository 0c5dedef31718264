import { createPairedApp } from '../../../test/createTestApp';
import { buildSquad, GAME_SERVERS } from '../../../test/factories';

const MARKER_COUNT = 1_000;

function buildMarker(index) {
  return {
    id: `${(index % 256).toString(16).padStart(2, '0')}-${index}`,
    gameServerKey: GAME_SERVERS.backend.gameServerId,
    authorName: 'Moss',
    x: index,
    y: index,
    label: `Marker ${index}`,
    colour: 0,
    icon: 0,
    note: 'n'.repeat(200),
    createdAt: 0,
    updatedAt: 0,
    wipeTime: null,
  };
}

async function createAppWithMarkers() {
  const testApp = await createPairedApp();
  const markers = Array.from({ length: MARKER_COUNT }, (_, index) =>
    buildMarker(index),
  );
  const updateSquad = (changes) => {
    testApp.storage.writtenByteCount = 0;
    testApp.backend.sentSquadMarkerCount = 0;
    testApp.backend.updateSquad(changes);
    return testApp.waitUntilIdle();
  };
  await updateSquad({ squad: buildSquad(), squadMarkers: markers });
  const getMarkers = ({ stores } = testApp) =>
    stores.squadMarkers.getMarkers(testApp.server);
  return Object.assign(testApp, { markers, updateSquad, getMarkers });
}

it('downloads and writes a small part of the markers for one edit', async () => {
  const { markers, storage, backend, updateSquad, getMarkers } =
    await createAppWithMarkers();
  const editedMarker = { ...markers[500], label: 'Moved' };

  await updateSquad({ squadMarkers: markers.with(500, editedMarker) });

  expect(getMarkers()).toHaveLength(MARKER_COUNT);
  expect(getMarkers()).toContainEqual(editedMarker);
  expect(backend.sentSquadMarkerCount).toBe(3);
  expect(storage.writtenByteCount).toBeLessThan(16_000);
});

it('removes the markers that are no longer shared', async () => {
  const { markers, updateSquad, getMarkers } = await createAppWithMarkers();

  await updateSquad({ squadMarkers: markers.slice(0, 2) });

  expect(getMarkers()).toEqual(markers.slice(0, 2));
});

it('forgets the markers when the player is no longer in the squad', async () => {
  const { updateSquad, getMarkers } = await createAppWithMarkers();

  await updateSquad({ squad: null });

  expect(getMarkers()).toEqual([]);
});

it('downloads no marker again after a restart', async () => {
  const { backend, restartApp, getMarkers } = await createAppWithMarkers();
  backend.sentSquadMarkerCount = 0;

  const restartedApp = await restartApp();

  expect(getMarkers(restartedApp)).toHaveLength(MARKER_COUNT);
  expect(backend.sentSquadMarkerCount).toBe(0);
});

it('downloads the markers of a damaged page again', async () => {
  const { stores, storage, restartApp, getMarkers } =
    await createAppWithMarkers();
  storage.items.set(`users/${stores.userId}/squadMarkers#3`, '{');

  const restartedApp = await restartApp();

  expect(getMarkers(restartedApp)).toHaveLength(MARKER_COUNT);
});
