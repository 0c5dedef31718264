import { AppMarkerType } from '@breachbell/companion';
import { MapScreenStore } from '../../../src/stores/map/MapScreenStore';
import { createSignedInApp } from '../../../test/createTestApp';
import { GAME_SERVERS, PLATFORM_ID } from '../../../test/factories';

export const VIEWPORT = { width: 390, height: 844 };
export const MOSS_ID = '76561198000000043';

export function buildDraft(overrides) {
  const content = { label: 'Loot', colour: 3, icon: 2, note: '' };
  return {
    ...content,
    isShared: false,
    id: null,
    x: 1000,
    y: 1000,
    ...overrides,
  };
}

/** An `AppTeamMember`, by default the player. */
export function buildMember(overrides) {
  const state = { x: 1000, y: 1200, isOnline: true, isAlive: true };
  return { steamId: PLATFORM_ID, name: 'Rook', ...state, ...overrides };
}

/** A `getTeamInfo` responder for the player and their leader, Moss. */
export function respondWithMoss(overrides) {
  const moss = buildMember({ steamId: MOSS_ID, name: 'Moss', ...overrides });
  return () => ({
    teamInfo: { leaderSteamId: MOSS_ID, members: [moss, buildMember()] },
  });
}

export function buildPlayerMarker(overrides) {
  return {
    id: 1,
    type: AppMarkerType.PLAYER,
    steamId: PLATFORM_ID,
    ...overrides,
  };
}

/** Pairs a server with `responders`, and polls it as the Map does. */
export async function createMapApp(responders = {}, route = 'backend') {
  const testApp = await createSignedInApp();
  const game = testApp.getGame(GAME_SERVERS[route]);
  Object.assign(game.responders, responders);
  const server = await testApp.pairServer(GAME_SERVERS[route]);
  const { stores } = testApp;
  stores.connections.subscribeToTopics(server.id, ['team', 'markers']);
  await stores.markers.loadMarkers(server.id);
  await testApp.advanceTime(0);

  const screen = new MapScreenStore(stores, server);
  screen.content.setViewport(VIEWPORT);
  screen.content.setCamera({ x: 1024, y: 1024, unitsPerPoint: 2 });
  const getEntries = () =>
    screen.content.placedMarkers.map(({ entry }) => entry);
  return Object.assign(testApp, { game, server, screen, getEntries });
}
