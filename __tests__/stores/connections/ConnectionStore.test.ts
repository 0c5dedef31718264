import { encodeURI as encodeBase64Url } from 'js-base64';
import { removeServer } from '../../../src/stores/servers/serverActions';
import {
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
  SECOND_MS,
} from '../../../src/utils/durations';
import { createPairedApp } from '../../../test/createTestApp';
import {
  buildAlarmEntry,
  buildErrorResponse,
  buildPairingMessage,
  GAME_SERVERS,
  PLAYER_TOKEN,
  START_TIME,
} from '../../../test/factories';
import { getIntervalSeconds } from '../../../test/getIntervalSeconds';
import { HISTORY_ROUTE } from '../../../test/ScriptedCompanion';

describe.each(['backend', 'companion'])('on the %s route', (route) => {
  const gameServer = GAME_SERVERS[route];

  async function createRejectedApp() {
    const testApp = await createPairedApp({ route });
    testApp.game.rejectPlayerToken(PLAYER_TOKEN);
    await testApp.advanceTime(2 * SECOND_MS);
    return testApp;
  }

  describe('a game server that was down for 15 minutes', () => {
    async function createAppWithOutage() {
      const testApp = await createPairedApp({ route });
      testApp.game.stop();
      await testApp.advanceTime(15 * MINUTE_MS);
      return testApp;
    }

    it('is reported as unreachable', async () => {
      const { getStatus } = await createAppWithOutage();

      expect(getStatus()).toMatchObject({
        state: 'offline',
        reason: 'gameServerUnreachable',
      });
    });

    it('is live with its alarm subscribed after it starts', async () => {
      const { game, advanceTime, getStatus } = await createAppWithOutage();
      game.requests = [];

      game.start();
      await advanceTime(5 * MINUTE_MS);

      expect(getStatus().state).toBe('live');
      expect(game.getRequests('getEntityInfo')).toMatchObject([
        { entityId: '41' },
      ]);
    });

    it('delivers the next alarm after it starts', async () => {
      const { phone, game, device, advanceTime, waitUntilIdle } =
        await createAppWithOutage();
      game.start();
      await advanceTime(5 * MINUTE_MS);

      game.triggerAlarm(device.entityId);
      await waitUntilIdle();

      expect(phone.output.playback).not.toBeNull();
    });
  });

  it('stops retrying a rejected token, also after a restart', async () => {
    const { game, restartApp } = await createRejectedApp();
    game.requests = [];

    const { advanceTime, getStatus } = await restartApp();
    await advanceTime(5 * MINUTE_MS);

    expect(getStatus()).toEqual({
      state: 'rejected',
      reason: 'playerTokenRefused',
    });
    expect(game.requests).toEqual([]);
  });

  it.each([
    ['a new', 2],
    ['an unchanged', PLAYER_TOKEN],
  ])('goes live after a re-pair with %s token', async (_, playerToken) => {
    const { game, pushChannel, waitUntilIdle, getStatus } =
      await createRejectedApp();
    game.rejectedPlayerTokens.delete(playerToken);

    await pushChannel.deliverMessage(
      buildPairingMessage({
        gameServer,
        playerToken,
        occurredAt: START_TIME + SECOND_MS,
      }),
    );
    await waitUntilIdle();

    expect(getStatus().state).toBe('live');
  });

  it('reports a ban', async () => {
    const { game, advanceTime, getStatus } = await createPairedApp({ route });

    game.responders.getInfo = () => ({ error: { error: 'banned' } });
    await advanceTime(MINUTE_MS);

    expect(getStatus()).toEqual({ state: 'rejected', reason: 'playerBanned' });
  });

  it('requests the team in the background', async () => {
    const { stores, server } = await createPairedApp({
      route,
      phone: { isForeground: false },
    });

    const team = await stores.connections.getConnection(server.id).getTeam();

    expect(team.members).toEqual([]);
  });

  it('stays disconnected across a restart', async () => {
    const { stores, game, server, waitUntilIdle, restartApp } =
      await createPairedApp({ route });
    stores.servers.setConnectionEnabled(server.id, false);
    await waitUntilIdle();

    const { getStatus } = await restartApp();

    expect(getStatus().state).toBe('disconnected');
    expect(game.sockets.size).toBe(0);
  });

  it('ends the connection of a removed server', async () => {
    const { stores, backend, game, server, waitUntilIdle } =
      await createPairedApp({ route });

    removeServer(stores, server);
    await waitUntilIdle();

    expect(game.sockets.size).toBe(0);
    expect(backend.account.servers.size).toBe(0);
  });

  it('is offline without a network and live as soon as it returns', async () => {
    const { phone, advanceTime, waitUntilIdle, getStatus } =
      await createPairedApp({ route });

    phone.updateSettings({ hasNetwork: false });
    await advanceTime(MINUTE_MS);
    expect(getStatus()).toMatchObject({
      state: 'offline',
      reason: 'noNetwork',
    });

    phone.updateSettings({ hasNetwork: true });
    await waitUntilIdle();
    expect(getStatus().state).toBe('live');
  });

  it('polls a subscribed topic only in the foreground', async () => {
    const { stores, phone, game, server, advanceTime } = await createPairedApp({
      route,
    });
    stores.connections.subscribeToTopics(server.id, ['markers']);
    await advanceTime(3 * SECOND_MS);

    phone.updateSettings({ isForeground: false });
    await advanceTime(MINUTE_MS);

    expect(game.getRequests('getMapMarkers')).toHaveLength(2);
  });
});

describe('the companion socket', () => {
  it('authenticates with the renewed token', async () => {
    const { stores, companion, server } = await createPairedApp({
      route: 'companion',
    });

    expect(companion.handshakes).toMatchObject([
      {
        url: `${companion.url.replace('http', 'ws')}/socket/${server.gameServerId}`,
        protocols: [
          'rustplus.auth.v1',
          encodeBase64Url(stores.companion.token),
        ],
      },
    ]);
  });

  it('backs off to 300 s', async () => {
    const { companion, game, advanceTime } = await createPairedApp({
      route: 'companion',
    });

    game.stop();
    await advanceTime(15 * MINUTE_MS);

    expect(getIntervalSeconds(companion.handshakes)).toEqual([
      2, 4, 8, 16, 30, 60, 120, 300, 300,
    ]);
  });

  it('is replaced when an iPhone returns to the foreground', async () => {
    const { phone, companion } = await createPairedApp({
      route: 'companion',
      phone: { isIphone: true, isForeground: false },
    });

    phone.updateSettings({ isForeground: true });

    expect(companion.handshakes).toHaveLength(2);
  });

  it('is live again after a restart with 2 minutes of silent sockets', async () => {
    const { game, advanceTime, getStatus } = await createPairedApp({
      route: 'companion',
    });
    const { getInfo } = game.responders;
    game.responders.getInfo = () => null;
    game.closeSockets();
    await advanceTime(2 * MINUTE_MS);

    game.responders.getInfo = getInfo;
    await advanceTime(5 * MINUTE_MS);

    expect(getStatus().state).toBe('live');
  });

  it('is not retried after silence once the history is rejected too', async () => {
    const { companion, game, advanceTime } = await createPairedApp({
      route: 'companion',
    });
    game.responders.getInfo = () => null;
    game.closeSockets();
    companion.overrideRoute(HISTORY_ROUTE, { status: 403 });
    await advanceTime(2 * MINUTE_MS);
    companion.handshakes = [];

    await advanceTime(10 * MINUTE_MS);

    expect(companion.handshakes).toEqual([]);
  });

  it('stays live when only the history rejects the token', async () => {
    const { companion, advanceTime, getStatus } = await createPairedApp({
      route: 'companion',
    });

    companion.overrideRoute(HISTORY_ROUTE, { status: 403 });
    await advanceTime(5 * MINUTE_MS);

    expect(getStatus().state).toBe('live');
  });

  it('is replaced once if a renewal has invalidated its token', async () => {
    const { stores, scheduler, companion, game, advanceTime, getStatus } =
      await createPairedApp({ route: 'companion' });
    scheduler.skipTime(11 * DAY_MS);
    await advanceTime(0);
    const { getInfo } = game.responders;
    game.responders.getInfo = () =>
      companion.handshakes.length === 1
        ? { error: { error: 'not_found' } }
        : getInfo();

    await advanceTime(5 * MINUTE_MS);

    expect(getStatus().state).toBe('live');
    expect(companion.handshakes.slice(1)).toMatchObject([
      {
        protocols: [
          'rustplus.auth.v1',
          encodeBase64Url(stores.companion.token),
        ],
      },
    ]);
  });

  it('leaves alarms to the history if its handshake answers 403', async () => {
    const { phone, scheduler, companion, game, advanceTime } =
      await createPairedApp({ route: 'companion' });
    scheduler.skipTime(HOUR_MS);
    companion.handshakeStatus = 403;
    game.closeSockets();
    await advanceTime(MINUTE_MS);

    companion.addHistoryEntry(buildAlarmEntry());
    await advanceTime(2 * MINUTE_MS);

    expect(phone.output.playback).not.toBeNull();
  });

  it('alerts while the backend is down', async () => {
    const { phone, backend, game, device, advanceTime } = await createPairedApp(
      { route: 'companion' },
    );
    backend.setReachable(false);
    await advanceTime(MINUTE_MS);

    game.triggerAlarm(device.entityId);

    expect(phone.output.playback).not.toBeNull();
  });
});

it("ignores the old token's rejection that the backend replays after a re-pair", async () => {
  const { phone, game, pushChannel, advanceTime, waitUntilIdle, getStatus } =
    await createPairedApp();
  phone.updateSettings({ hasNetwork: false });
  game.rejectPlayerToken(PLAYER_TOKEN);
  await advanceTime(2 * SECOND_MS);
  await pushChannel.deliverMessage(buildPairingMessage({ playerToken: 2 }));

  phone.updateSettings({ hasNetwork: true });
  await waitUntilIdle();

  expect(getStatus().state).toBe('live');
});

describe('a server whose address fails', () => {
  const THREE_ATTEMPTS_MS = (2 + 4 + 8) * SECOND_MS;

  async function createFailingApp(options) {
    const testApp = await createPairedApp(options);
    testApp.game.stop();
    const isHeldByBackend = () =>
      Boolean(testApp.backend.account.servers.get(testApp.server.id).session);
    return { ...testApp, isHeldByBackend };
  }

  it('gains a companion socket after three attempts', async () => {
    const { companion, advanceTime, isHeldByBackend } =
      await createFailingApp();

    await advanceTime(THREE_ATTEMPTS_MS);

    expect(companion.handshakes).toMatchObject([
      { receivedAt: START_TIME + THREE_ATTEMPTS_MS },
    ]);
    expect(isHeldByBackend()).toBe(true);
  });

  it.each([
    ['a UUID', { gameServer: { ...GAME_SERVERS.backend, gameServerId: null } }],
    ['a game sign-in', { login: null }],
  ])('stays with the backend without %s', async (_, options) => {
    const { companion, advanceTime, isHeldByBackend } =
      await createFailingApp(options);

    await advanceTime(MINUTE_MS);

    expect(companion.handshakes).toEqual([]);
    expect(isHeldByBackend()).toBe(true);
  });

  it.each([20 * SECOND_MS, 5 * MINUTE_MS])(
    'is live through the backend alone within 30 s of an outage of %i ms',
    async (outageMs) => {
      const { stores, server, game, advanceTime } = await createFailingApp();
      await advanceTime(outageMs);

      game.start();
      await advanceTime(30 * SECOND_MS);

      expect(stores.connections.getSummary(server).liveRoute).toBe('backend');
      expect(game.sockets.size).toBe(1);
    },
  );

  it.each([403, 404, 423, 429])(
    'recovers on its address if the companion socket answers %i',
    async (status) => {
      const { companion, game, advanceTime, getStatus } =
        await createFailingApp();
      companion.handshakeStatus = status;
      await advanceTime(MINUTE_MS);

      game.start();
      await advanceTime(30 * SECOND_MS);

      expect(getStatus().state).toBe('live');
      expect(companion.handshakes).toHaveLength(1);
    },
  );

  it('moves at once if the backend rejects the address', async () => {
    const { backend, companion, restartApp } = await createPairedApp();
    backend.overrideRoute(
      'PUT /servers/:serverId/credentials',
      buildErrorResponse(422, 'addressNotAllowed'),
    );

    const { getStatus } = await restartApp();

    expect(companion.handshakes).toHaveLength(1);
    expect(getStatus().state).toBe('live');
  });
});

describe('a server with an address, during a backend outage', () => {
  it('moves to the companion socket', async () => {
    const { backend, advanceTime, getStatus } = await createPairedApp();

    backend.setReachable(false);
    await advanceTime(6 * SECOND_MS);

    expect(getStatus().state).toBe('live');
  });

  it('returns to the backend within a minute of its recovery', async () => {
    const { backend, game, server, advanceTime } = await createPairedApp();
    backend.setReachable(false);
    await advanceTime(10 * SECOND_MS);

    backend.setReachable(true);
    await advanceTime(MINUTE_MS);

    expect(backend.account.servers.get(server.id).session).not.toBeNull();
    expect(game.sockets.size).toBe(1);
  });

  it('keeps one companion socket while the backend only returns briefly', async () => {
    const { backend, companion, advanceTime } = await createPairedApp();

    for (const isReachable of [false, true, false, true]) {
      backend.setReachable(isReachable);
      await advanceTime(10 * SECOND_MS);
    }

    expect(companion.handshakes).toHaveLength(1);
  });
});
