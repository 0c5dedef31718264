import { beforeEach, describe, expect, it } from 'vitest';
import { listPendingEvents, setUpBackend } from '../support/backend';
import { connectPhone } from '../support/phone';
import {
  buildPairingPush,
  createClient,
  createPlayer,
  expectError,
  sendRequest,
} from '../support/player';

const FIELDS = {
  title: 'Raid 🔥',
  message: 'Gate destroyed',
  serverName: 'EU Main',
};

const backend = setUpBackend();
let player;
let phone;

beforeEach(async () => {
  player = await createPlayer(backend);
  phone = await connectPhone(backend, player);
});

function buildFormData(fields) {
  const formData = new FormData();
  Object.entries(fields).forEach(([name, value]) => formData.set(name, value));
  return formData;
}

describe('POST /push/{routeToken}', () => {
  it.each([
    ['JSON', FIELDS],
    ['URL-encoded', new URLSearchParams(FIELDS)],
    ['multipart', buildFormData(FIELDS)],
  ])('raises an alarm from a %s body', async (_format, body) => {
    const response = await player.postWebhook(body);

    expect(response.status).toBe(202);
    expect(await phone.waitForEvent('alarm')).toMatchObject({
      origin: 'webhook',
      kind: 'plugin',
      title: 'Raid 🔥',
      message: 'Gate destroyed',
      gameServer: { gameServerId: null, name: 'EU Main' },
      isTest: false,
    });
  });

  it.each([
    ['smartAlarm', { type: 'alarm', name: 'EU Main' }],
    ['plugin', '{"name":"EU Main"}'],
  ])("raises a %s alarm from the game's notification", async (kind, body) => {
    await player.postWebhook({
      channelId: 'alarm',
      message: 'gate destroyed at K7',
      body,
    });

    expect(await phone.waitForEvent('alarm')).toMatchObject({
      kind,
      message: 'gate destroyed at K7',
      gameServer: { name: 'EU Main' },
    });
  });

  it('forwards a pairing without creating a server', async () => {
    await player.postWebhook(
      buildPairingPush({
        type: 'entity',
        entityId: '5000000001',
        entityType: '2',
      }),
    );

    expect((await phone.waitForEvent('pairing')).pairing).toMatchObject({
      platformId: '76561198000000123',
      playerToken: -1234567890,
      device: { entityId: '5000000001', type: 'alarm' },
    });
    expect(await player.sendRequest('GET', '/servers')).toEqual({
      servers: [],
    });
  });

  it.each(['/', '%20'])(
    'accepts a pasted link that ends in %s',
    async (suffix) => {
      const client = createClient(backend, {
        routeToken: player.routeToken + suffix,
      });

      expect((await client.postWebhook(FIELDS)).status).toBe(202);
    },
  );

  it('cleans and truncates a title instead of rejecting the alarm', async () => {
    await player.postWebhook({ title: `\0\ud800"\\${'a'.repeat(500)}` });

    expect((await phone.waitForEvent('alarm')).title).toBe(
      `"\\${'a'.repeat(125)}…`,
    );
  });

  it.each([
    ['title', { username: 'Raid bot' }],
    ['title', { title: 'Raid', Title: 'Other' }],
    ['title', ''],
    ['title', { title: ' ' }],
    ['message', { title: 'Raid', message: ['Gate'] }],
    ['isTest', { title: 'Raid', isTest: 'maybe' }],
    ['channelId', { channelId: 'team', body: '{}' }],
    ['body', buildPairingPush({ playerToken: undefined })],
    ['body.playerId', { channelId: 'pairing', body: { playerId: 1 } }],
  ])('names %s as the invalid field of %j', async (field, body) => {
    expectError(await player.postWebhook(body), 400, {
      code: 'validationFailed',
      field,
    });
  });

  it('reads fields from the query', async () => {
    await sendRequest(
      backend,
      'POST',
      `/push/${player.routeToken}?serverName=EU+Main&wait=true`,
      { body: { content: 'Raid' } },
    );

    expect(await phone.waitForEvent('alarm')).toMatchObject({
      title: 'Raid',
      gameServer: { name: 'EU Main' },
    });
  });

  it('rejects a body that is nested 7,000 levels deep', async () => {
    const json = `{"channelId":"alarm","body":{"a":${'['.repeat(7_000)}${']'.repeat(7_000)}}}`;

    expectError(await player.postWebhook(json), 400, {
      message: 'body: is nested more than 32 levels deep',
    });
  });

  it.each(['GET', 'PUT'])(
    'answers %s with 405 and raises no alarm',
    async (method) => {
      const response = await sendRequest(
        backend,
        method,
        `/push/${player.routeToken}?title=Raid`,
      );
      await phone.flushSocket();

      expectError(response, 405, {
        message: expect.stringContaining('Use POST'),
      });
      expect(response.headers.get('Allow')).toBe('POST');
      expect(phone.listAlarms()).toEqual([]);
    },
  );
});

describe('the webhook', () => {
  it('keeps its token when it is created again', async () => {
    expect(await player.sendRequest('PUT', '/push-route')).toEqual({
      routeToken: player.routeToken,
    });
  });

  it('accepts only the new token after a replacement', async () => {
    const route = await player.sendRequest('POST', '/push-route/token');

    expectError(await player.postWebhook(FIELDS), 404, { field: 'routeToken' });
    expect(
      (await createClient(backend, route).postWebhook(FIELDS)).status,
    ).toBe(202);
  });

  it('stops the webhook and drops pending events when it is deleted', async () => {
    phone.socket.close();
    await player.postWebhook(FIELDS);

    await player.sendRequest('DELETE', '/push-route');

    expectError(await player.postWebhook(FIELDS), 404, { field: 'routeToken' });
    expect(await listPendingEvents(backend.database, player)).toEqual([]);
  });
});
