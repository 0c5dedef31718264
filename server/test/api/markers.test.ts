import { beforeEach, expect, it } from 'vitest';
import { setUpBackend } from '../support/backend';
import {
  buildMarker,
  createPlayer,
  expectError,
  saveMarker,
  saveServer,
} from '../support/player';

const FAMILY_EMOJI = '👨‍👩‍👧‍👦';

const backend = setUpBackend();
let player;
let server;

beforeEach(async () => {
  player = await createPlayer(backend);
  server = await saveServer(player, { mapSize: 4000 });
});

async function listMarkers() {
  return (await player.sendRequest('GET', '/markers')).markers;
}

it('stores a marker once when it is sent twice', async () => {
  const marker = await saveMarker(player, server);

  await saveMarker(player, server, marker);

  expect(await listMarkers()).toEqual([marker]);
});

it('keeps an edit when the older version arrives after it', async () => {
  const marker = await saveMarker(player, server);
  const edit = await saveMarker(player, server, {
    ...marker,
    label: 'Stash',
    updatedAt: marker.updatedAt + 1,
  });

  await saveMarker(player, server, marker);

  expect(await listMarkers()).toEqual([edit]);
});

it('does not resurrect a deleted marker', async () => {
  const marker = await saveMarker(player, server);
  await player.sendRequest('DELETE', `/markers/${marker.id}`);

  const response = await player.tryRequest('POST', '/markers', marker);

  expectError(response, 410, { code: 'markerDeleted' });
  expect(await listMarkers()).toEqual([]);
});

it('ends without the marker when its creation races its deletion', async () => {
  const markers = Array.from({ length: 20 }, () => buildMarker(server));

  await Promise.all(
    markers.flatMap((marker) => [
      player.tryRequest('POST', '/markers', marker),
      player.sendRequest('DELETE', `/markers/${marker.id}`),
    ]),
  );

  expect(await listMarkers()).toEqual([]);
});

it('counts an emoji as one character', async () => {
  const marker = await saveMarker(player, server, {
    label: FAMILY_EMOJI.repeat(32),
    note: FAMILY_EMOJI.repeat(200),
  });

  expect(await listMarkers()).toEqual([marker]);
});

it('normalises spaces and NUL in a label', async () => {
  await saveMarker(player, server, { label: '  Loot\0room ' });

  expect(await listMarkers()).toMatchObject([{ label: 'Loot room' }]);
});

it('accepts a position on the edge of the map', async () => {
  const marker = await saveMarker(player, server, { x: 0, y: 4000 });

  expect(await listMarkers()).toEqual([marker]);
});

it.each([
  ['x', -0.1],
  ['y', 4000.1],
])('rejects %s = %d as outside the map', async (field, value) => {
  const response = await player.tryRequest(
    'POST',
    '/markers',
    buildMarker(server, { [field]: value }),
  );

  expectError(response, 422, { code: 'outsideMap', field });
});

it.each([
  ['label', ' '],
  ['label', FAMILY_EMOJI.repeat(33)],
  ['note', 'a'.repeat(201)],
  ['colour', 8],
  ['icon', 6],
  ['updatedAt', Number.MAX_SAFE_INTEGER],
])('names an invalid %s', async (field, value) => {
  const response = await player.tryRequest(
    'POST',
    '/markers',
    buildMarker(server, { [field]: value }),
  );

  expectError(response, 400, { code: 'validationFailed', field });
});
