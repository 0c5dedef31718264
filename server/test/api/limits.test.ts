import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { setUpBackend } from '../support/backend';
import { createPairedPlayer, CREDENTIALS } from '../support/game';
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
  sendRequest,
} from '../support/player';
import { tryJoinSquad } from '../support/squad';

const OVERSIZED_TEXT = 'a'.repeat(16 * 1024);

const backend = setUpBackend({
  TRUSTED_PROXY_COUNT: '1',
  MAX_NEW_ACCOUNTS_PER_HOUR: '30',
});

function runConcurrently(length, runOnce) {
  return Promise.all(Array.from({ length }, runOnce));
}

/**
 * Copies the account's only row of `table`, with `changes` as SQL key-value
 * pairs.
 */
function copyRow(player, table, copyCount, changes) {
  return backend.database.query(
    `insert into ${table}
     select copy.* from ${table} as original, generate_series(1001, $2) as serial_number,
       jsonb_populate_record(original, jsonb_build_object(${changes})) as copy
     where original.account_id = $1`,
    player.accountId,
    1000 + copyCount,
  );
}

const SERIAL_UUID = 'md5(serial_number::text)';

describe('count limits', () => {
  it('admit exactly 50 of 55 concurrent servers', async () => {
    const player = await createPlayer(backend);

    const responses = await runConcurrently(55, () =>
      player.tryRequest('PUT', `/servers/${randomUUID()}`, buildServer()),
    );

    expect(await listServers(player)).toHaveLength(50);
    expectError(
      responses.find(({ body }) => body),
      409,
      {
        code: 'limitExceeded',
        message: 'The limit is 50 servers per account',
      },
    );
  });

  it('reject device 1,001 but allow an update', async () => {
    const player = await createPlayer(backend);
    const server = await saveServer(player);
    await saveDevice(player, server);
    await copyRow(player, 'devices', 999, "'entity_id', serial_number");

    await saveDevice(player, server, { name: 'Gate' });
    const response = await player.tryRequest(
      'PUT',
      `/servers/${server.id}/devices/7`,
      buildDevice(),
    );

    expectError(response, 409, {
      message: 'The limit is 1000 devices per account',
    });
  });

  it('reject marker 5,001 but allow an update', async () => {
    const player = await createPlayer(backend);
    const server = await saveServer(player);
    const marker = await saveMarker(player, server);
    await copyRow(player, 'markers', 4_999, `'id', ${SERIAL_UUID}`);

    await saveMarker(player, server, marker);
    const response = await player.tryRequest(
      'POST',
      '/markers',
      buildMarker(server),
    );

    expectError(response, 409, {
      message: 'The limit is 5000 markers per account',
    });
  });

  it('reject connection 501 to one game server', async () => {
    const { player, server } = await createPairedPlayer(backend);
    await copyRow(player, 'servers', 499, `'id', ${SERIAL_UUID}`);
    await copyRow(
      player,
      'connections',
      499,
      `'id', ${SERIAL_UUID}, 'server_id', ${SERIAL_UUID}`,
    );
    const otherPlayer = await createPlayer(backend);
    await saveServer(otherPlayer, server);

    const response = await otherPlayer.tryRequest(
      'PUT',
      `/servers/${server.id}/credentials`,
      CREDENTIALS,
    );

    expectError(response, 409, {
      message: 'The limit is 500 connections per game server',
    });
  });

  it("close an account's oldest socket when the eleventh connects", async () => {
    const player = await createPlayer(backend);
    const oldestPhone = await connectPhone(backend, player);

    const phones = await runConcurrently(10, () =>
      connectPhone(backend, player),
    );

    await expect.poll(() => oldestPhone.socket.connected).toBe(false);
    expect(phones.every(({ socket }) => socket.connected)).toBe(true);
  });

  it('reject a watch of a 51st server', async () => {
    const phone = await connectPhone(backend, await createPlayer(backend));

    const acknowledgements = await runConcurrently(51, () =>
      phone.emitEvent('server:watch', {
        serverId: randomUUID(),
        topics: ['team'],
      }),
    );

    expect(acknowledgements.filter(({ error }) => error)).toMatchObject([
      { error: { code: 'limitExceeded' } },
    ]);
  });
});

describe('size limits', () => {
  it.each([
    ['with Content-Length', (text) => text],
    ['sent in chunks', (text) => new Blob([text]).stream()],
  ])('reject a body over 16 KiB %s', async (_encoding, encodeBody) => {
    const player = await createPlayer(backend);
    const body = encodeBody(JSON.stringify({ title: OVERSIZED_TEXT }));

    const response = await player.postWebhook(body, {
      'Content-Type': 'application/json',
    });

    expectError(response, 413, {
      code: 'payloadTooLarge',
      message: 'The limit is 16384 bytes per request body',
    });
  });

  it('close a socket that sends a message over 16 KiB', async () => {
    const phone = await connectPhone(backend, await createPlayer(backend));

    phone.socket.emit('event:ack', { eventId: OVERSIZED_TEXT });

    await expect.poll(() => phone.socket.connected).toBe(false);
  });
});

describe('rate limits', () => {
  function expectOneRejection(responses, message) {
    const rejections = responses.filter(({ status }) => status === 429);
    expect(rejections).toMatchObject([
      { body: { error: { code: 'rateLimited', message } } },
    ]);
    expect(Number(rejections[0].headers.get('Retry-After'))).toBeGreaterThan(0);
  }

  it('apply to account creation per forwarded address', async () => {
    const createAccount = (address) =>
      sendRequest(backend, 'POST', '/auth/session', {
        headers: { 'X-Forwarded-For': address },
      });

    const responses = await runConcurrently(31, () =>
      createAccount('192.0.2.1'),
    );

    expectOneRejection(
      [...responses, await createAccount('192.0.2.2')],
      'The limit is 30 new accounts per address in 3600 s',
    );
  });

  it('apply to the webhook', async () => {
    const player = await createPlayer(backend);

    const responses = await runConcurrently(121, () =>
      player.postWebhook({ title: 'Raid' }),
    );

    expectOneRejection(
      responses,
      'The limit is 120 alert link requests in 60 s',
    );
  });

  it('apply to map requests', async () => {
    const player = await createPlayer(backend);
    const server = await saveServer(player);

    const responses = await runConcurrently(121, () =>
      player.tryRequest('GET', `/servers/${server.id}/map`),
    );

    expectOneRejection(
      responses,
      'The limit is 120 game requests per account in 60 s',
    );
  });

  it('apply to join attempts', async () => {
    const player = await createPlayer(backend);

    const responses = await runConcurrently(11, () =>
      tryJoinSquad(player, 'AAAA-AAAA-AAAA'),
    );

    expectOneRejection(
      responses,
      'The limit is 10 join attempts per account in 600 s',
    );
  });

  it('apply to socket messages', async () => {
    const phone = await connectPhone(backend, await createPlayer(backend));

    const acknowledgements = await runConcurrently(3_001, () =>
      phone.emitEvent('event:ack', { eventId: randomUUID() }),
    );

    expect(acknowledgements.filter(({ error }) => error)).toMatchObject([
      { error: { code: 'rateLimited' } },
    ]);
  });
});
