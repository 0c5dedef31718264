import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';

export async function sendRequest(
  backend,
  method,
  path,
  { body, headers } = {},
) {
  const isJson = body?.constructor === Object;
  const response = await fetch(backend.url + path, {
    method,
    headers: {
      ...(isJson && { 'Content-Type': 'application/json' }),
      ...headers,
    },
    body: isJson ? JSON.stringify(body) : body,
    duplex: 'half',
  });
  const text = await response.text();
  return {
    status: response.status,
    headers: response.headers,
    body: text ? JSON.parse(text) : null,
  };
}

export function expectError(response, status, error) {
  expect(response).toMatchObject({ status, body: { error } });
}

/** Returns a client with which `account` sends requests to `backend`. */
export function createClient(backend, { accountId, sessionToken, routeToken }) {
  const headers = { Authorization: `Bearer ${sessionToken}` };
  const tryRequest = (method, path, body) =>
    sendRequest(backend, method, path, { body, headers });
  return {
    accountId,
    sessionToken,
    routeToken,
    tryRequest,
    /** Returns the response body, and fails the test on an error status. */
    async sendRequest(method, path, body) {
      const response = await tryRequest(method, path, body);
      expect(response.status, response.body?.error?.message).toBeLessThan(300);
      return response.body;
    },
    postWebhook: (body, pushHeaders) =>
      sendRequest(backend, 'POST', `/push/${routeToken}`, {
        body,
        headers: pushHeaders,
      }),
  };
}

/** Creates an account with a webhook. */
export async function createPlayer(backend) {
  const { body } = await sendRequest(backend, 'POST', '/auth/session');
  const account = {
    accountId: body.appAccountId,
    sessionToken: body.sessionToken,
  };
  const route = await createClient(backend, account).sendRequest(
    'PUT',
    '/push-route',
  );
  return createClient(backend, { ...account, ...route });
}

export function buildServer(overrides) {
  return {
    id: randomUUID(),
    gameServerId: randomUUID(),
    ip: null,
    port: null,
    name: 'Rustafied EU',
    mapSize: 4000,
    alarmsEnabled: true,
    isShared: true,
    ...overrides,
  };
}

export async function saveServer(player, overrides) {
  const server = buildServer(overrides);
  await player.sendRequest('PUT', `/servers/${server.id}`, server);
  return server;
}

export async function listServers(player) {
  return (await player.sendRequest('GET', '/servers')).servers;
}

export function buildDevice(overrides) {
  return {
    entityId: '41',
    type: 'alarm',
    name: 'Roof',
    alarmTitle: null,
    muted: false,
    mutedUntil: null,
    alertPriority: 'high',
    pairedAt: Date.now(),
    lastValue: null,
    ...overrides,
  };
}

export async function saveDevice(player, server, overrides) {
  const device = buildDevice(overrides);
  await player.sendRequest(
    'PUT',
    `/servers/${server.id}/devices/${device.entityId}`,
    device,
  );
  return device;
}

export function buildMarker(server, overrides) {
  return {
    id: randomUUID(),
    serverId: server.id,
    x: 1200.5,
    y: 800,
    label: 'Loot',
    colour: 3,
    icon: 1,
    note: '',
    isShared: false,
    createdAt: 1_800_000_000_001,
    updatedAt: 1_800_000_000_001,
    wipeTime: 1_799_000_000_000,
    ...overrides,
  };
}

export async function saveMarker(player, server, overrides) {
  const marker = buildMarker(server, overrides);
  await player.sendRequest('POST', '/markers', marker);
  return marker;
}

export function buildPairingPush(overrides) {
  return {
    channelId: 'pairing',
    title: 'Rustafied EU',
    message: 'Tap to pair with this server.',
    body: JSON.stringify({
      type: 'server',
      id: '3f2b8c1e-5a47-4d09-9b6e-7c0d1e2f3a4b',
      name: 'Rustafied EU',
      playerId: '76561198000000123',
      playerToken: '-1234567890',
      ...overrides,
    }),
  };
}
