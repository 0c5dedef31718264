import { randomUUID } from 'node:crypto';
import { describe, expect, it, onTestFinished } from 'vitest';
import { findTablesContaining, setUpBackend } from '../support/backend';
import { ALARM_ID, createLivePlayer, triggerAlarm } from '../support/game';
import {
  createPlayer,
  expectError,
  saveDevice,
  saveServer,
} from '../support/player';
import { startReceiver } from '../support/receiver';
import { createSquadOfTwo, sendResponse, uploadAlarm } from '../support/squad';

const backend = setUpBackend();

async function startForwarding(player, options) {
  const receiver = await startReceiver(options);
  onTestFinished(receiver.close);
  await player.sendRequest('PUT', '/forwarding', {
    forwardingUrl: ` ${receiver.url}\n`,
  });
  return receiver;
}

async function createForwardingPlayer(options) {
  const player = await createPlayer(backend);
  const server = await saveServer(player, { isShared: false });
  return { player, server, receiver: await startForwarding(player, options) };
}

async function getForwarding(player) {
  return (await player.sendRequest('GET', '/forwarding')).forwarding;
}

function listMessages(receiver) {
  return receiver.requests.map(({ body }) => body.message);
}

async function countRows(table, { accountId }, condition = 'true') {
  const rows = await backend.database.query(
    `select from ${table} where account_id = $1 and ${condition}`,
    accountId,
  );
  return rows.length;
}

async function waitUntilEmpty(table, player, condition) {
  await expect.poll(() => countRows(table, player, condition)).toBe(0);
}

/** Acts as if the interval or the retry delay had passed. */
function allowNextPost({ accountId }) {
  return backend.database.query(
    'update forwardings set next_post_at = now() where account_id = $1',
    accountId,
  );
}

/** Resolves to the messages, once everything that is stored has been posted. */
async function flushPosts(player, receiver) {
  await waitUntilEmpty('pending_shares', player);
  await allowNextPost(player);
  await waitUntilEmpty('pending_forwards', player);
  return listMessages(receiver);
}

describe('the address', () => {
  it('is neither returned, stored nor logged in plain text', async () => {
    const { player, receiver } = await createForwardingPlayer();
    await player.sendRequest('POST', '/forwarding/test');

    expect(await getForwarding(player)).toEqual({
      host: `127.0.0.1:${receiver.port}`,
      lastResult: expect.anything(),
    });
    expect(
      await findTablesContaining(backend.database, 'secret-topic'),
    ).toEqual([]);
    expect(backend.logLines.join()).not.toContain('secret-topic');
  });

  it('stays when an invalid one is sent', async () => {
    const { player } = await createForwardingPlayer();

    const response = await player.tryRequest('PUT', '/forwarding', {
      forwardingUrl: 'not an address',
    });

    expectError(response, 400, { field: 'forwardingUrl' });
    expect(await getForwarding(player)).not.toBeNull();
  });

  it.each(['/forwarding', '/account'])(
    'is erased by DELETE %s',
    async (path) => {
      const { player, server, receiver } = await createForwardingPlayer({
        status: 503,
      });
      await uploadAlarm(player, server);
      await expect.poll(() => receiver.requests).toHaveLength(1);

      await player.sendRequest('DELETE', path);

      for (const table of [
        'forwardings',
        'forwarded_raids',
        'pending_forwards',
      ]) {
        expect(await countRows(table, player)).toBe(0);
      }
    },
  );

  it('moves to the account that its own is merged into', async () => {
    const { player } = await createForwardingPlayer();
    const target = await createPlayer(backend);

    await player.sendRequest('POST', '/account/merge', {
      targetSessionToken: target.sessionToken,
    });

    expect(await getForwarding(target)).not.toBeNull();
  });
});

describe('a test', () => {
  it("returns the receiver's rejection", async () => {
    const { player, receiver } = await createForwardingPlayer({ status: 401 });

    const { forwarding } = await player.sendRequest('POST', '/forwarding/test');

    expect(receiver.requests[0].body.title).toBe('Breachbell test');
    expect(forwarding.lastResult).toMatchObject({
      outcome: 'rejected',
      httpStatus: 401,
      isTest: true,
    });
  });

  it('is limited without holding back a raid', async () => {
    const { player, server, receiver } = await createForwardingPlayer();
    for (let index = 0; index < 5; index++) {
      await player.sendRequest('POST', '/forwarding/test');
    }

    const response = await player.tryRequest('POST', '/forwarding/test');
    await uploadAlarm(player, server);

    expectError(response, 429, { code: 'rateLimited' });
    await expect.poll(() => listMessages(receiver)).toContain('Roof');
  });
});

describe('a raid', () => {
  it('is posted with the phone off', async () => {
    const { player, receiver } = await createForwardingPlayer();

    await player.postWebhook({ title: 'Gate', serverName: 'Unpaired' });

    await expect
      .poll(() => receiver.requests)
      .toMatchObject([
        { body: { title: 'Raid on Unpaired', message: 'Gate' } },
      ]);
  });

  it("is posted once for a squad, also if both members' phones report it", async () => {
    const { owner, teammate, server } = await createSquadOfTwo(backend);
    const teammateServer = await saveServer(teammate, {
      gameServerId: server.gameServerId,
    });
    const receiver = await startForwarding(teammate);

    await uploadAlarm(owner, server);
    await expect.poll(() => receiver.requests).toHaveLength(1);
    await uploadAlarm(teammate, teammateServer);

    expect(await flushPosts(teammate, receiver)).toEqual(['Roof']);
  });

  it('posts only its new alarms, together and after a minute', async () => {
    const { player, server, receiver } = await createForwardingPlayer();
    await uploadAlarm(player, server);
    await waitUntilEmpty('pending_forwards', player);

    await uploadAlarm(player, server, { kind: 'smartAlarm', entityId: null });
    await uploadAlarm(player, server, { entityId: '42', title: 'Gate' });
    await uploadAlarm(player, server);
    await uploadAlarm(player, server, { entityId: '43', title: 'Core' });
    await waitUntilEmpty('pending_forwards', player, 'raid_id is null');

    const isWaiting = "next_post_at > now() + interval '30 s'";
    expect(await countRows('forwardings', player, isWaiting)).toBe(1);
    expect(await flushPosts(player, receiver)).toEqual(['Roof', 'Gate · Core']);
  });

  it('is posted once if the push of a trip precedes its broadcast', async () => {
    const { player, server, receiver } = await createForwardingPlayer();
    await uploadAlarm(player, server, { kind: 'smartAlarm', entityId: null });
    await waitUntilEmpty('pending_forwards', player);

    await uploadAlarm(player, server);
    await uploadAlarm(player, server, { entityId: '42', title: 'Gate' });
    await waitUntilEmpty('pending_forwards', player, 'raid_id is null');

    expect(await flushPosts(player, receiver)).toEqual(['Roof', 'Gate']);
  });

  it("is posted once if a teammate's phone cannot tell the push's device", async () => {
    const { owner, teammate, server } = await createSquadOfTwo(backend);
    const teammateServer = await saveServer(teammate, {
      gameServerId: server.gameServerId,
    });
    const receiver = await startForwarding(teammate);
    await uploadAlarm(owner, server);
    await waitUntilEmpty('pending_forwards', teammate);

    await uploadAlarm(owner, server, { kind: 'smartAlarm' });
    await uploadAlarm(teammate, teammateServer, {
      kind: 'smartAlarm',
      entityId: null,
    });

    expect(await flushPosts(teammate, receiver)).toEqual(['Roof']);
  });

  it('is posted again after "False alarm"', async () => {
    const { player, server, receiver } = await createForwardingPlayer();
    await uploadAlarm(player, server);
    await waitUntilEmpty('pending_forwards', player);

    await sendResponse(player, server, { response: 'falseAlarm' });
    await uploadAlarm(player, server);

    expect(await flushPosts(player, receiver)).toEqual(['Roof', 'Roof']);
  });

  it.each([
    ['a muted alarm', { muted: true }, {}],
    ['a "Notifies me" alarm', { alertPriority: 'normal' }, {}],
    ['an alarm of an hour ago', {}, { occurredAt: Date.now() - 3_600_000 }],
  ])('is not started by %s', async (_, deviceFields, alarmFields) => {
    const { player, server, receiver } = await createForwardingPlayer();
    await saveDevice(player, server, deviceFields);

    await uploadAlarm(player, server, alarmFields);

    expect(await flushPosts(player, receiver)).toEqual([]);
  });

  it('is not started by a drill', async () => {
    const { owner, teammate } = await createSquadOfTwo(backend);
    const receiver = await startForwarding(teammate);

    await owner.sendRequest('POST', '/squad/drill');

    expect(await flushPosts(teammate, receiver)).toEqual([]);
  });

  it('is not started by a private test', async () => {
    const { game, player, phone, server } = await createLivePlayer(backend);
    const receiver = await startForwarding(player);
    const testPath = `/servers/${server.id}/alarm-tests/${randomUUID()}`;
    await player.sendRequest('PUT', testPath, {
      alarmKeys: [`entity:${ALARM_ID}`],
    });

    triggerAlarm(game);
    await expect.poll(() => phone.listAlarms()).toHaveLength(1);

    expect(await flushPosts(player, receiver)).toEqual([]);
  });

  it('is not started by a test of the alert link', async () => {
    const { player, receiver } = await createForwardingPlayer();

    await player.postWebhook({ title: 'Gate', isTest: true });

    expect(await flushPosts(player, receiver)).toEqual([]);
  });
});

describe('a failed post', () => {
  async function failFirstPost(status) {
    const fixture = await createForwardingPlayer({ status });
    await uploadAlarm(fixture.player, fixture.server);
    await waitUntilEmpty('forwardings', fixture.player, 'last_result is null');
    return fixture;
  }

  it('is retried until it is delivered', async () => {
    const { player, receiver } = await failFirstPost(503);
    expect((await getForwarding(player)).lastResult.willRetry).toBe(true);

    receiver.status = 204;

    expect(await flushPosts(player, receiver)).toEqual(['Roof', 'Roof']);
  });

  it('is dropped after the fifth attempt', async () => {
    const { player, receiver } = await failFirstPost(503);

    await backend.database.query(
      'update forwardings set attempt_count = 4 where account_id = $1',
      player.accountId,
    );

    expect(await flushPosts(player, receiver)).toHaveLength(2);
  });

  it('is not retried after a permanent rejection', async () => {
    const { player, receiver } = await failFirstPost(404);

    expect(await flushPosts(player, receiver)).toHaveLength(1);
  });

  it('delays no other post while its receiver hangs', async () => {
    const slow = await createForwardingPlayer({ status: null });
    const { player, server, receiver } = await createForwardingPlayer();
    await uploadAlarm(slow.player, slow.server);
    await expect.poll(() => slow.receiver.requests).toHaveLength(1);

    await uploadAlarm(player, server);

    await expect.poll(() => receiver.requests).toHaveLength(1);
    expect((await getForwarding(slow.player)).lastResult).toBeNull();
  });
});
