import { describe, expect, it } from 'vitest';
import { findTablesContaining, setUpBackend } from '../support/backend';
import { CREDENTIALS } from '../support/game';
import { connectPhone } from '../support/phone';
import {
  buildDevice,
  buildMarker,
  buildServer,
  createPlayer,
  expectError,
  listServers,
  saveDevice,
  saveMarker,
  saveServer,
} from '../support/player';
import { buildAlarm } from '../support/squad';

const backend = setUpBackend();

describe('servers and devices', () => {
  it('lists a server with its devices', async () => {
    const player = await createPlayer(backend);
    const server = await saveServer(player);
    const device = await saveDevice(player, server, {
      entityId: '18446744073709551615',
    });

    expect(await listServers(player)).toEqual([
      { ...server, status: { state: 'disconnected' }, devices: [device] },
    ]);
  });

  it('updates a server and keeps its devices', async () => {
    const player = await createPlayer(backend);
    const server = await saveServer(player);
    await saveDevice(player, server);

    await saveServer(player, { ...server, alarmsEnabled: false });

    expect(await listServers(player)).toMatchObject([
      { alarmsEnabled: false, devices: [{ name: 'Roof' }] },
    ]);
  });

  it('updates a device', async () => {
    const player = await createPlayer(backend);
    const server = await saveServer(player);
    await saveDevice(player, server);

    const device = await saveDevice(player, server, {
      name: 'Gate',
      muted: true,
      mutedUntil: 1_900_000_000_123,
      lastValue: true,
    });

    expect(await listServers(player)).toMatchObject([{ devices: [device] }]);
  });

  it('deletes a device idempotently', async () => {
    const player = await createPlayer(backend);
    const server = await saveServer(player);
    await saveDevice(player, server);

    await player.sendRequest('DELETE', `/servers/${server.id}/devices/41`);
    await player.sendRequest('DELETE', `/servers/${server.id}/devices/41`);

    expect(await listServers(player)).toMatchObject([{ devices: [] }]);
  });

  it('deletes a server with its devices and markers', async () => {
    const player = await createPlayer(backend);
    const server = await saveServer(player);
    await saveDevice(player, server);
    await saveMarker(player, server);

    await player.sendRequest('DELETE', `/servers/${server.id}`);

    expect(await findTablesContaining(backend.database, server.id)).toEqual([]);
  });

  it('stores a name with tags, controls and quotes as one line', async () => {
    const player = await createPlayer(backend);

    await saveServer(player, {
      name: '<color=#f00>[EU] "тест" 🔥</color>\n\0\'; --',
    });

    expect(await listServers(player)).toMatchObject([
      { name: '[EU] "тест" 🔥 \'; --' },
    ]);
  });

  it.each([
    ['ip', 'example.com'],
    ['port', 0],
    ['gameServerId', 'abc'],
    ['alarmsEnabled', undefined],
  ])('names an invalid %s', async (field, value) => {
    const player = await createPlayer(backend);
    const server = buildServer({ [field]: value });

    const response = await player.tryRequest(
      'PUT',
      `/servers/${server.id}`,
      server,
    );

    expectError(response, 400, { code: 'validationFailed', field });
  });
});

describe('another account', () => {
  it('can use the same server ID without affecting the first', async () => {
    const [owner, otherPlayer] = [
      await createPlayer(backend),
      await createPlayer(backend),
    ];
    const server = await saveServer(owner);
    const device = await saveDevice(owner, server);

    await saveServer(otherPlayer, { id: server.id, name: 'Other' });
    await otherPlayer.sendRequest('DELETE', `/servers/${server.id}/devices/41`);
    await otherPlayer.sendRequest('DELETE', `/servers/${server.id}`);

    expect(await listServers(owner)).toMatchObject([
      { ...server, devices: [device] },
    ]);
    expect(await listServers(otherPlayer)).toEqual([]);
  });

  it('gets notFound from every route that names the server', async () => {
    const server = await saveServer(await createPlayer(backend));
    const { tryRequest } = await createPlayer(backend);
    const path = `/servers/${server.id}`;

    const responses = await Promise.all([
      tryRequest('GET', `${path}/map`),
      tryRequest('PUT', `${path}/credentials`, CREDENTIALS),
      tryRequest('PUT', `${path}/devices/41`, buildDevice()),
      tryRequest('PUT', `${path}/devices/41/value`, { value: true }),
      tryRequest('POST', '/markers', buildMarker(server)),
      tryRequest('POST', '/alarms', buildAlarm(server)),
    ]);

    responses.forEach((response) =>
      expectError(response, 404, { code: 'notFound' }),
    );
  });

  it('cannot connect the server', async () => {
    const server = await saveServer(await createPlayer(backend));
    const phone = await connectPhone(backend, await createPlayer(backend));

    const { error } = await phone.emitEvent('server:connect', {
      serverId: server.id,
    });

    expect(error.code).toBe('notFound');
  });
});
