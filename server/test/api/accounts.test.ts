import { readFileSync } from 'node:fs';
import { describe, expect, it } from 'vitest';
import { findTablesContaining, setUpBackend } from '../support/backend';
import {
  createLivePlayer,
  CREDENTIALS,
  triggerAlarm,
  waitForSocketCount,
} from '../support/game';
import { connectPhone } from '../support/phone';
import {
  buildPairingPush,
  createPlayer,
  expectError,
  saveMarker,
  sendRequest,
} from '../support/player';
import {
  createSquad,
  createSquadOfTwo,
  getSquad,
  sendResponse,
  tryJoinSquad,
  uploadAlarm,
} from '../support/squad';

const backend = setUpBackend();

function listProtectedRoutes() {
  const { paths } = JSON.parse(
    readFileSync(new URL('../../openapi.json', import.meta.url)),
  );
  return Object.entries(paths).flatMap(([path, operations]) =>
    Object.entries(operations)
      .filter(([, { security }]) => security === undefined)
      .map(([method]) => [method.toUpperCase(), path]),
  );
}

/** Returns a player who has used every feature that stores a row. */
async function createActivePlayer() {
  const { game, player, server, phone } = await createLivePlayer(backend);
  const squad = await createSquad(player);
  await tryJoinSquad(player, squad.inviteCode);
  await saveMarker(player, server);
  await player.sendRequest('DELETE', `/markers/${crypto.randomUUID()}`);
  await player.postWebhook(
    buildPairingPush({ playerToken: CREDENTIALS.playerToken }),
  );
  await uploadAlarm(player, server);
  await sendResponse(player, server);
  triggerAlarm(game);
  await phone.waitForAlarms(1);
  return { player, squad };
}

describe('authentication', () => {
  it.each(listProtectedRoutes())(
    'rejects %s %s without a token',
    async (method, path) => {
      expectError(await sendRequest(backend, method, path), 401, {
        code: 'unauthorized',
      });
    },
  );

  it('rejects an unknown token', async () => {
    const headers = { Authorization: 'Bearer unknown' };

    const response = await sendRequest(backend, 'GET', '/servers', { headers });

    expectError(response, 401, { code: 'unauthorized' });
  });

  it.each(['unknown', undefined, { length: 1 }])(
    'rejects a socket with the token %j',
    async (sessionToken) => {
      await expect(
        connectPhone(backend, { sessionToken }),
      ).rejects.toMatchObject({
        data: { code: 'unauthorized' },
      });
    },
  );
});

describe('tokens', () => {
  function listTokens(player) {
    return [
      player.sessionToken,
      player.routeToken,
      String(CREDENTIALS.playerToken),
    ];
  }

  it('are not stored in plain text', async () => {
    const { player, phone } = await createLivePlayer(backend);
    phone.socket.close();
    await player.postWebhook(
      buildPairingPush({ playerToken: CREDENTIALS.playerToken }),
    );

    for (const token of listTokens(player)) {
      expect(await findTablesContaining(backend.database, token)).toEqual([]);
    }
  });

  it('are not logged, even from a mistyped webhook URL', async () => {
    const { player } = await createActivePlayer();
    await sendRequest(backend, 'GET', `/push/${player.routeToken}/`);

    const log = backend.logLines.join('');

    expect(log).toContain('/push/:routeToken');
    expect(listTokens(player).filter((token) => log.includes(token))).toEqual(
      [],
    );
  });
});

describe('DELETE /account', () => {
  it('leaves no row of the account in any table', async () => {
    const { player, squad } = await createActivePlayer();
    expect(
      await findTablesContaining(backend.database, player.accountId),
    ).toEqual(
      expect.arrayContaining([
        'accounts',
        'connections',
        'devices',
        'events',
        'marker_tombstones',
        'markers',
        'push_routes',
        'rate_limits',
        'servers',
        'squad_members',
      ]),
    );

    await player.sendRequest('DELETE', '/account');

    for (const id of [player.accountId, squad.id, squad.members[0].memberId]) {
      expect(await findTablesContaining(backend.database, id)).toEqual([]);
    }
  });

  it('closes the phone socket and the game connection', async () => {
    const { game, player, phone } = await createLivePlayer(backend);

    await player.sendRequest('DELETE', '/account');

    await expect.poll(() => phone.socket.connected).toBe(false);
    await waitForSocketCount(game, 0);
  });

  it('invalidates the session token and the webhook', async () => {
    const player = await createPlayer(backend);

    await player.sendRequest('DELETE', '/account');

    expectError(await player.tryRequest('GET', '/servers'), 401, {
      code: 'unauthorized',
    });
    expectError(await player.postWebhook({ title: 'Raid' }), 404, {
      field: 'routeToken',
    });
  });

  it('removes the member from the squad and notifies the others', async () => {
    const { owner, teammate } = await createSquadOfTwo(backend);

    await owner.sendRequest('DELETE', '/account');

    await expect
      .poll(() => teammate.phone.received.squad)
      .toContainEqual({
        change: 'members',
      });
    expect((await getSquad(teammate)).members).toMatchObject([
      { displayName: 'Boris' },
    ]);
  });
});
