import { describe, expect, it } from 'vitest';
import { serializeStatus } from '../../src/connections/serializeStatus';
import { setUpBackend } from '../support/backend';
import {
  addPlayer,
  ALARM_ID,
  createLivePlayer,
  createPairedPlayer,
  CREDENTIALS,
  SWITCH_ID,
  waitForSocketCount,
  waitForStoredValue,
} from '../support/game';
import { connectPhone } from '../support/phone';
import {
  createPlayer,
  expectError,
  listServers,
  saveDevice,
  saveServer,
} from '../support/player';

const backend = setUpBackend();

async function createRejectedPlayer() {
  const pairedPlayer = await createPairedPlayer(backend, {
    ...CREDENTIALS,
    playerToken: 1,
  });
  await pairedPlayer.phone.emitEvent('server:connect', {
    serverId: pairedPlayer.server.id,
  });
  await pairedPlayer.phone.waitForState('rejected');
  return pairedPlayer;
}

describe('server:connect', () => {
  it('reports connecting and then live', async () => {
    const { player, phone } = await createLivePlayer(backend);

    const states = new Set(
      phone.received.state.map(({ status }) => status.state),
    );

    expect([...states]).toEqual(['connecting', 'live']);
    await expect
      .poll(() => listServers(player))
      .toMatchObject([{ status: { state: 'live' } }]);
  });

  it('keeps a running connection when it is repeated with the same credentials', async () => {
    const { game, player, server, phone } = await createLivePlayer(backend);
    phone.received.state.length = 0;

    await player.sendRequest(
      'PUT',
      `/servers/${server.id}/credentials`,
      CREDENTIALS,
    );
    await phone.emitEvent('server:connect', { serverId: server.id });

    await phone.waitForState('live');
    expect(game.requestCounts.get('handshake')).toBe(1);
  });

  it('reports a stopped game server as offline', async () => {
    const { game, server, phone } = await createPairedPlayer(backend);
    game.stop();

    await phone.emitEvent('server:connect', { serverId: server.id });

    await phone.waitForState('offline');
    expect(phone.received.state.at(-1).status.reason).toBe(
      'gameServerUnreachable',
    );
  });

  it('reports a rejected player token as rejected', async () => {
    const { phone } = await createRejectedPlayer();

    expect(phone.received.state.at(-1).status.reason).toBe(
      'playerTokenRefused',
    );
  });

  it('retries a rejected connection', async () => {
    const { game, server, phone } = await createRejectedPlayer();
    game.world.playerTokens.set(CREDENTIALS.platformId, 1);

    const acknowledgement = await phone.emitEvent('server:connect', {
      serverId: server.id,
    });

    expect(acknowledgement).toEqual({ error: null });
    await phone.waitForState('live');
  });

  it('sends the current state, info and devices to a later socket', async () => {
    const { player, server } = await createLivePlayer(backend);

    const phone = await connectPhone(backend, player);
    await phone.flushSocket();

    expect(phone.received).toMatchObject({
      state: [{ serverId: server.id, status: { state: 'live' } }],
      info: [{ info: { name: 'Simulated server' } }],
      device: [{ device: { entityId: ALARM_ID, value: false } }],
    });
  });

  it.each([
    ['serverId', 'server:connect', { serverId: 'abc' }],
    ['body', 'server:connect', null],
    ['event', 'server:conect', {}],
  ])(
    'names an invalid %s in the acknowledgement',
    async (field, name, payload) => {
      const phone = await connectPhone(backend, await createPlayer(backend));

      expect(await phone.emitEvent(name, payload)).toMatchObject({
        error: { code: 'validationFailed', field },
      });
    },
  );
});

describe('credentials', () => {
  it('restart a rejected connection when they change', async () => {
    const { game, player, server, phone } = await createRejectedPlayer();

    await player.sendRequest(
      'PUT',
      `/servers/${server.id}/credentials`,
      CREDENTIALS,
    );

    await phone.waitForState('live');
    expect(game.requestCounts.get('handshake')).toBe(2);
  });

  it('are rejected for a server without an address', async () => {
    const player = await createPlayer(backend);
    const server = await saveServer(player);

    const response = await player.tryRequest(
      'PUT',
      `/servers/${server.id}/credentials`,
      CREDENTIALS,
    );

    expectError(response, 422, { code: 'addressNotAllowed', field: 'ip' });
  });

  it.each([
    [
      'server:disconnect',
      ({ phone, server }) =>
        phone.emitEvent('server:disconnect', { serverId: server.id }),
    ],
    [
      'a changed address',
      ({ player, server }) => saveServer(player, { ...server, ip: '::1' }),
    ],
    [
      'signing out',
      ({ player }) => player.sendRequest('DELETE', '/push-route'),
    ],
  ])(
    'are erased, and the connection closed, by %s',
    async (_cause, endConnection) => {
      const { game, player, server, phone } = await createLivePlayer(backend);

      await endConnection({ player, server, phone });

      await waitForSocketCount(game, 0);
      const { error } = await phone.emitEvent('server:connect', {
        serverId: server.id,
      });
      expect(error.code).toBe('credentialsMissing');
    },
  );
});

describe('server:disconnect', () => {
  it('wins over a server:connect sent just before it', async () => {
    const { player, server, phone } = await createPairedPlayer(backend);

    phone.socket.emit('server:connect', { serverId: server.id });
    await phone.emitEvent('server:disconnect', { serverId: server.id });

    await phone.waitForState('disconnected');
    expect(await listServers(player)).toMatchObject([
      { status: { state: 'disconnected' } },
    ]);
  });
});

describe('a held connection', () => {
  it('subscribes a device that is paired later', async () => {
    const { game, player, server } = await createLivePlayer(backend);

    await saveDevice(player, server, { entityId: SWITCH_ID, type: 'switch' });

    await expect.poll(() => game.getSubscriberCount(SWITCH_ID)).toBe(1);
  });

  it("keeps its own lastValue over the phone's", async () => {
    const { game, player, server } = await createLivePlayer(backend);
    game.updateDevice(ALARM_ID, { value: true });
    await waitForStoredValue(player, true);
    const [{ devices }] = await listServers(player);

    await saveDevice(player, server, { ...devices[0], lastValue: false });

    expect(await listServers(player)).toMatchObject([
      { devices: [{ lastValue: true }] },
    ]);
  });
});

it("tells the sixth player of a game server about the game's limit per address", async () => {
  const { server } = await createLivePlayer(backend);
  await Promise.all(
    Array.from({ length: 4 }, () => addPlayer(backend, server)),
  );
  await expect
    .poll(() =>
      backend.database.query(
        "select id from connections where port = $1 and status ->> 'state' = 'live'",
        server.port,
      ),
    )
    .toHaveLength(5);

  const sixthPhone = await addPlayer(backend, server);

  await expect
    .poll(() => sixthPhone.received.state.at(-1))
    .toMatchObject({
      status: { state: 'offline', reason: 'gameServerUnreachable' },
      detail: 'connectionLimit',
    });
});

it('reports a ban as the detail of a rejected token', () => {
  expect(
    serializeStatus({ state: 'rejected', reason: 'playerBanned' }, false),
  ).toEqual({
    status: { state: 'rejected', reason: 'playerTokenRefused' },
    detail: 'playerBanned',
  });
});
