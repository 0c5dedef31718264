import { describe, expect, it } from 'vitest';
import { AdjustableScheduler } from '../support/AdjustableScheduler';
import { setUpBackend } from '../support/backend';
import {
  createLivePlayer,
  createPairedPlayer,
  CREDENTIALS,
  SWITCH_ID,
  waitForRequestCount,
} from '../support/game';
import { connectPhone } from '../support/phone';
import { createPlayer, expectError, saveDevice } from '../support/player';

const MARKER_POLL_INTERVAL_MS = 3_000;
const LIVENESS_INTERVAL_MS = 60_000;

const scheduler = new AdjustableScheduler();
const backend = setUpBackend({ scheduler });

/**
 * The game answers in order, so earlier requests are counted after this one.
 */
function getMap(player, server) {
  return player.sendRequest('GET', `/servers/${server.id}/map`);
}

describe('server:watch', () => {
  it('polls only the watched topics', async () => {
    const { game, server, phone } = await createLivePlayer(backend);

    await phone.emitEvent('server:watch', {
      serverId: server.id,
      topics: ['team'],
    });

    expect((await phone.waitForEvent('team')).team.members).toMatchObject([
      { name: 'Ada' },
    ]);
    expect(game.requestCounts.has('getMapMarkers')).toBe(false);
  });

  it('applies to a connection that starts after it', async () => {
    const { server, phone } = await createPairedPlayer(backend);

    await phone.emitEvent('server:watch', {
      serverId: server.id,
      topics: ['markers'],
    });
    await phone.emitEvent('server:connect', { serverId: server.id });

    expect(await phone.waitForEvent('markers')).toMatchObject({
      serverId: server.id,
    });
  });

  it('sends the cached team when it starts again', async () => {
    const { game, server, phone } = await createLivePlayer(backend);
    await phone.emitEvent('server:watch', {
      serverId: server.id,
      topics: ['team'],
    });
    await phone.waitForEvent('team');
    await phone.emitEvent('server:watch', { serverId: server.id, topics: [] });

    await phone.emitEvent('server:watch', {
      serverId: server.id,
      topics: ['team'],
    });

    expect(phone.received.team).toHaveLength(2);
    expect(game.requestCounts.get('getTeamInfo')).toBe(1);
  });

  it('ends with its socket', async () => {
    const { game, player, server, phone } = await createLivePlayer(backend);
    await phone.emitEvent('server:watch', {
      serverId: server.id,
      topics: ['markers'],
    });
    await phone.waitForEvent('markers');
    phone.socket.close();
    await getMap(player, server);
    game.requestCounts.clear();

    scheduler.advanceTime(MARKER_POLL_INTERVAL_MS);
    await getMap(player, server);

    expect(game.requestCounts.has('getMapMarkers')).toBe(false);
  });

  it("has no effect on another account's server", async () => {
    const { game, player, server } = await createLivePlayer(backend);
    const otherPhone = await connectPhone(backend, await createPlayer(backend));

    await otherPhone.emitEvent('server:watch', {
      serverId: server.id,
      topics: ['team'],
    });
    await getMap(player, server);

    expect(game.requestCounts.has('getTeamInfo')).toBe(false);
  });
});

describe('while nothing is watched', () => {
  async function probeGame({ game, player, server, phone }) {
    scheduler.advanceTime(LIVENESS_INTERVAL_MS);
    await waitForRequestCount(game, 'getInfo', 2);
    await getMap(player, server);
    await phone.flushSocket();
  }

  it('a changed player count is not sent', async () => {
    const livePlayer = await createLivePlayer(backend);
    livePlayer.game.world.settings.playerCount += 1;

    await probeGame(livePlayer);

    expect(livePlayer.phone.received.info).toHaveLength(1);
  });

  it('a wipe is sent', async () => {
    const livePlayer = await createLivePlayer(backend);
    livePlayer.game.world.wipeTime += 1_000;

    await probeGame(livePlayer);

    expect(livePlayer.phone.received.info).toHaveLength(2);
  });

  async function logOffAda({ game, player, server, phone }) {
    game.updateTeamMember(CREDENTIALS.platformId, { isOnline: true });
    game.updateTeamMember(CREDENTIALS.platformId, { isOnline: false });
    await getMap(player, server);
    await phone.flushSocket();
  }

  it('a team broadcast is not sent', async () => {
    const livePlayer = await createLivePlayer(backend);

    await logOffAda(livePlayer);

    expect(livePlayer.phone.received.team).toEqual([]);
  });

  it('the time of a logoff is kept for the next watch', async () => {
    const livePlayer = await createLivePlayer(backend);
    const { server, phone } = livePlayer;
    const startTime = Date.now();
    await logOffAda(livePlayer);

    await phone.emitEvent('server:watch', {
      serverId: server.id,
      topics: ['team'],
    });

    const { lastSeenTimes } = await phone.waitForEvent('team');
    expect(lastSeenTimes[CREDENTIALS.platformId]).toBeGreaterThanOrEqual(
      startTime,
    );
  });
});

describe('game requests', () => {
  async function setSwitchValue(player, server) {
    await saveDevice(player, server, { entityId: SWITCH_ID, type: 'switch' });
    return player.tryRequest(
      'PUT',
      `/servers/${server.id}/devices/${SWITCH_ID}/value`,
      { value: true },
    );
  }

  it('return the map with its image', async () => {
    const { player, server } = await createLivePlayer(backend);

    expect(await getMap(player, server)).toMatchObject({
      imageBase64: expect.stringMatching(/^\/9j\//),
    });
  });

  it('return the team', async () => {
    const { player, server } = await createLivePlayer(backend);

    const team = await player.sendRequest('GET', `/servers/${server.id}/team`);

    expect(team.members).toContainEqual(
      expect.objectContaining({ isOnline: true }),
    );
  });

  it('set a switch', async () => {
    const { game, player, server } = await createLivePlayer(backend);

    const response = await setSwitchValue(player, server);

    expect(response.status).toBe(204);
    expect(game.world.devices.get(SWITCH_ID).value).toBe(true);
  });

  it("name the game's error code", async () => {
    const { game, player, server } = await createLivePlayer(backend);
    game.world.devices.delete(SWITCH_ID);

    expectError(await setSwitchValue(player, server), 503, {
      code: 'gameServerUnavailable',
      message: expect.stringContaining('not_found'),
    });
  });

  it('fail without a connection', async () => {
    const { player, server } = await createPairedPlayer(backend);

    expectError(
      await player.tryRequest('GET', `/servers/${server.id}/map`),
      503,
      {
        code: 'gameServerUnavailable',
        message: expect.stringContaining('not_connected'),
      },
    );
  });
});
