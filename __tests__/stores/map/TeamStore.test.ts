import { MINUTE_MS, SECOND_MS } from '../../../src/utils/durations';
import { createPairedApp } from '../../../test/createTestApp';
import { START_TIME } from '../../../test/factories';
import {
  buildMember,
  buildPlayerMarker,
  createMapApp,
  MOSS_ID,
  respondWithMoss,
} from './support';

const TEAM_INTERVAL_MS = 30 * SECOND_MS;

it('lists the player first and marks the leader', async () => {
  const { stores, server } = await createMapApp({
    getTeamInfo: respondWithMoss(),
  });

  expect(stores.teams.getMembers(server)).toMatchObject([
    { displayName: 'You', isSelf: true, isLeader: false },
    { displayName: 'Moss', isSelf: false, isLeader: true },
  ]);
});

it.each([
  [{ isOnline: true, isAlive: true }, 'online'],
  [{ isOnline: true, isAlive: false }, 'dead'],
  [{ isOnline: false, isAlive: true }, 'offline'],
  [{ isOnline: false, isAlive: false }, 'dead'],
])('gives a member with %j the status %s', async (fields, expectedStatus) => {
  const { stores, server } = await createMapApp({
    getTeamInfo: respondWithMoss(fields),
  });

  expect(stores.teams.getMembers(server)[1].status).toBe(expectedStatus);
});

it('gives a member without a name a fallback name', async () => {
  const { stores, server } = await createMapApp({
    getTeamInfo: respondWithMoss({ name: '' }),
  });

  expect(stores.teams.getMembers(server)[1].displayName).toBe('Player 0043');
});

it('has no last-seen time for a member that it never saw online', async () => {
  const { stores, server } = await createMapApp({
    getTeamInfo: respondWithMoss({ isOnline: false }),
  });

  expect(stores.teams.findMember(server.id, MOSS_ID).lastSeenAt).toBeNull();
});

it('keeps the time at which it last saw a member online across a restart', async () => {
  const { game, server, advanceTime, restartApp } = await createMapApp({
    getTeamInfo: respondWithMoss(),
  });
  game.responders.getTeamInfo = respondWithMoss({ isOnline: false });
  await advanceTime(2 * TEAM_INTERVAL_MS);

  const { stores } = await restartApp({ hasNetwork: false });
  await stores.teams.loadTeam(server.id);

  expect(stores.teams.findMember(server.id, MOSS_ID)).toMatchObject({
    isOnline: false,
    lastSeenAt: START_TIME,
  });
});

it('takes the time at which the backend saw a member while no screen was open', async () => {
  const { stores, server, backend, scheduler, waitUntilIdle } =
    await createMapApp({ getTeamInfo: respondWithMoss({ isOnline: false }) });
  scheduler.skipTime(10 * SECOND_MS);
  const seenAt = START_TIME + 5 * SECOND_MS;

  backend.account.emit('team', {
    serverId: server.id,
    team: stores.teams.getTeam(server.id),
    lastSeenTimes: { [MOSS_ID]: seenAt },
  });
  await waitUntilIdle();

  expect(stores.teams.findMember(server.id, MOSS_ID).lastSeenAt).toBe(seenAt);
});

it('notes when a member logs off on a connection that the phone holds', async () => {
  const { stores, server, game, advanceTime } = await createPairedApp({
    route: 'companion',
  });
  const broadcastMoss = (isOnline) =>
    game.sendBroadcast({ teamChanged: respondWithMoss({ isOnline })() });
  broadcastMoss(true);
  await advanceTime(5 * MINUTE_MS);

  broadcastMoss(false);
  await advanceTime(MINUTE_MS);

  expect(stores.teams.findMember(server.id, MOSS_ID).lastSeenAt).toBe(
    START_TIME + 5 * MINUTE_MS,
  );
});

it('moves a member to their player marker between team polls', async () => {
  const { stores, server, game, advanceTime } = await createMapApp({
    getTeamInfo: respondWithMoss(),
  });
  const position = { x: 500, y: 600 };
  game.responders.getMapMarkers = () => ({
    mapMarkers: {
      markers: [buildPlayerMarker({ steamId: MOSS_ID, ...position })],
    },
  });

  await advanceTime(3 * SECOND_MS);

  expect(stores.teams.findMember(server.id, MOSS_ID)).toMatchObject(position);
});

describe.each(['backend', 'companion'])('on the %s route', (route) => {
  it.each([
    {
      name: 'a team of one with leader ID 0',
      response: { teamInfo: { leaderSteamId: '0', members: [buildMember()] } },
      expectedMembers: [{ name: 'Rook' }],
    },
    {
      name: 'the error no_team',
      response: { error: { error: 'no_team' } },
      expectedMembers: [],
    },
  ])(
    'stays live with a solo team after $name',
    async ({ response, expectedMembers }) => {
      const { stores, server, getStatus } = await createMapApp(
        { getTeamInfo: () => response },
        route,
      );

      expect(stores.teams.getTeam(server.id)).toMatchObject({
        leaderPlatformId: null,
        members: expectedMembers,
      });
      expect(getStatus().state).toBe('live');
    },
  );
});
