import { expect, onTestFinished } from 'vitest';
import { SimulatedGameServer } from '../../dev/simulator/game/SimulatedGameServer';
import { connectPhone } from './phone';
import { createPlayer, listServers, saveDevice, saveServer } from './player';

export const CREDENTIALS = {
  platformId: '76561198000000123',
  playerToken: -2147483648,
};
export const ALARM_ID = '5000000001';
export const SWITCH_ID = '42';

async function startGameServer(limits) {
  const game = new SimulatedGameServer({
    limits,
    world: {
      team: [
        {
          steamId: CREDENTIALS.platformId,
          name: 'Ada',
          x: 1,
          y: 2,
          isOnline: true,
          isAlive: true,
        },
      ],
    },
  });
  game.world.playerTokens.set(CREDENTIALS.platformId, CREDENTIALS.playerToken);
  game.world.addDevice({ entityId: ALARM_ID, type: 'alarm' });
  game.world.addDevice({ entityId: SWITCH_ID, type: 'switch' });
  const port = await game.listen();
  onTestFinished(() => game.close());
  return { game, port };
}

/** A backend that outlives the test must not connect to a reassigned port. */
function deleteServerAfterTest(backend, player, server) {
  if (backend.database) {
    onTestFinished(() => player.tryRequest('DELETE', `/servers/${server.id}`));
  }
}

/** Uploads a server, its alarm and credentials, without `server:connect`. */
export async function createPairedPlayer(
  backend,
  credentials = CREDENTIALS,
  gameLimits,
) {
  const { game, port } = await startGameServer(gameLimits);
  const player = await createPlayer(backend);
  const server = await saveServer(player, { ip: '127.0.0.1', port });
  await saveDevice(player, server, { entityId: ALARM_ID });
  await player.sendRequest(
    'PUT',
    `/servers/${server.id}/credentials`,
    credentials,
  );
  deleteServerAfterTest(backend, player, server);
  return { game, player, server, phone: await connectPhone(backend, player) };
}

export async function waitForStoredValue(player, expectedValue) {
  await expect
    .poll(async () => (await listServers(player))[0].devices[0].lastValue)
    .toBe(expectedValue);
}

/** Returns a player whose alarm is subscribed on a backend-held connection. */
export async function createLivePlayer(backend, gameLimits) {
  const pairedPlayer = await createPairedPlayer(
    backend,
    CREDENTIALS,
    gameLimits,
  );
  const { player, server, phone } = pairedPlayer;
  await phone.emitEvent('server:connect', { serverId: server.id });
  await phone.waitForState('live');
  await waitForStoredValue(player, false);
  return pairedPlayer;
}

/** Requests another account's connection to the game server of `server`. */
export async function addPlayer(backend, server) {
  const player = await createPlayer(backend);
  await saveServer(player, server);
  deleteServerAfterTest(backend, player, server);
  await player.sendRequest(
    'PUT',
    `/servers/${server.id}/credentials`,
    CREDENTIALS,
  );
  const phone = await connectPhone(backend, player);
  await phone.emitEvent('server:connect', { serverId: server.id });
  return phone;
}

export async function replacePlayerToken({ game, player, server }) {
  const credentials = { ...CREDENTIALS, playerToken: 7 };
  game.world.playerTokens.set(credentials.platformId, credentials.playerToken);
  await player.sendRequest(
    'PUT',
    `/servers/${server.id}/credentials`,
    credentials,
  );
}

export function triggerAlarm(game) {
  game.updateDevice(ALARM_ID, { value: true });
  game.updateDevice(ALARM_ID, { value: false });
}

export async function waitForSocketCount(game, expectedCount) {
  await expect.poll(() => game.getSocketCount()).toBe(expectedCount);
}

export async function waitForRequestCount(game, operation, minCount) {
  await expect
    .poll(() => game.requestCounts.get(operation) ?? 0)
    .toBeGreaterThanOrEqual(minCount);
}
