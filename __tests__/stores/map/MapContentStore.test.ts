import { AppMarkerType } from '@breachbell/companion';
import { reaction } from 'mobx';
import { SECOND_MS } from '../../../src/utils/durations';
import { buildErrorResponse } from '../../../test/factories';
import {
  buildDraft,
  buildMember,
  buildPlayerMarker,
  createMapApp,
  MOSS_ID,
} from './support';

const getTeamInfo = () => ({ teamInfo: { members: [buildMember()] } });

function respondWithMarkers(...markers) {
  return () => ({
    mapMarkers: {
      markers: markers.map((marker) => ({ x: 900, y: 900, ...marker })),
    },
  });
}

it('draws a player marker and ignores a marker of an unknown type', async () => {
  const { getEntries } = await createMapApp({
    getMapMarkers: respondWithMarkers(buildPlayerMarker(), { id: 2, type: 77 }),
  });

  expect(getEntries()).toMatchObject([{ kind: 'player', x: 900, y: 900 }]);
});

it('names a monument whose token is unknown', async () => {
  const monuments = [{ token: 'custom_arena', x: 900, y: 900 }];
  const { screen } = await createMapApp({
    getMap: () => ({ map: { monuments } }),
  });

  expect(screen.content.placedMarkers).toMatchObject([
    { label: { text: 'Custom Arena' } },
  ]);
});

it('draws a member who also has a player marker once', async () => {
  const { getEntries } = await createMapApp({
    getTeamInfo,
    getMapMarkers: respondWithMarkers(buildPlayerMarker()),
  });

  expect(getEntries()).toMatchObject([{ title: 'You' }]);
});

it('lists teammates at one position instead of clustering them', async () => {
  const members = [
    buildMember(),
    buildMember({ steamId: MOSS_ID, name: 'Moss' }),
  ];
  const { screen, getEntries } = await createMapApp({
    getTeamInfo: () => ({ teamInfo: { members } }),
  });

  expect(getEntries()).toHaveLength(2);
  expect(screen.content.getItemsAt(getEntries().at(-1))).toMatchObject([
    { title: 'You' },
    { title: 'Moss' },
  ]);
});

it('excludes a hidden layer from clusters', async () => {
  const { stores, server, getEntries } = await createMapApp({
    getMapMarkers: respondWithMarkers({ type: AppMarkerType.VENDING_MACHINE }),
  });
  stores.markers.saveMarker(server, buildDraft({ x: 900, y: 900 }));
  expect(getEntries()).toMatchObject([{ itemCount: 2 }]);

  stores.maps.setLayerVisible('vending', false);

  expect(getEntries()).toMatchObject([{ title: 'Loot' }]);
});

it('labels a rejected marker', async () => {
  const { stores, server, backend, screen, waitUntilIdle } =
    await createMapApp();
  backend.overrideRoute(
    'POST /markers',
    buildErrorResponse(409, 'limitExceeded'),
  );

  stores.markers.saveMarker(server, buildDraft());
  await waitUntilIdle();

  expect(screen.content.placedMarkers[0].label.text).toBe('Loot · not synced');
});

it('draws the draft instead of the marker that is being edited', async () => {
  const { stores, server, screen, getEntries } = await createMapApp();
  screen.editMarker(stores.markers.saveMarker(server, buildDraft()));

  screen.sheet.editor.updateDraft({ label: 'Stash' });

  expect(getEntries()).toMatchObject([{ title: 'Stash' }]);
});

it('does not rebuild the cluster index when only a teammate moves', async () => {
  const { screen, game, advanceTime, getEntries } = await createMapApp({
    getTeamInfo,
  });
  const handleRebuild = jest.fn();
  const disposeReaction = reaction(
    () => screen.content.clusterIndex,
    handleRebuild,
  );

  game.responders.getMapMarkers = respondWithMarkers(buildPlayerMarker());
  await advanceTime(3 * SECOND_MS);
  disposeReaction();

  expect(getEntries()).toMatchObject([{ x: 900, y: 900 }]);
  expect(handleRebuild).not.toHaveBeenCalled();
});

it('bounds the mounted markers by the viewport at every zoom', async () => {
  // The mounted area, 678 by 1,132 points, holds this many 50-point squares.
  const maxMountedCount = 307;
  const markers = Array.from({ length: 45 * 45 }, (_, index) => ({
    id: index + 1,
    type: AppMarkerType.VENDING_MACHINE,
    x: (index % 45) * 83,
    y: Math.floor(index / 45) * 83,
  }));
  const { screen, getEntries } = await createMapApp({
    getMapMarkers: respondWithMarkers(...markers),
  });

  for (const unitsPerPoint of [0.5, 1, 2, 4, 8]) {
    screen.content.setCamera({ x: 1024, y: 1024, unitsPerPoint });

    expect(getEntries().length).toBeGreaterThan(5);
    expect(getEntries().length).toBeLessThan(maxMountedCount);
  }
});
