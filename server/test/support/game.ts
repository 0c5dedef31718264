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

async function startGameServer() {
  const game = new SimulatedGameServer({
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

/** Uploads a server, its alarm and credentials, without `server:connect`. */
export async function createPairedPlayer(backend, credentials = CREDENTIALS) {
  const { game, port } = await startGameServer();
  const player = await createPlayer(backend);
  const server = await saveServer(player, { ip: '127.0.0.1', port });
  await saveDevice(player, server, { entityId: ALARM_ID });
  await player.sendRequest(
    'PUT',
    `/servers/${server.id}/credentials`,
    credentials,
  );
  // A backend that outlives the test must not connect to a reassigned port.
  if (backend.database) {
    onTestFinished(() => player.tryRequest('DELETE', `/servers/${server.id}`));
  }
  return { game, player, server, phone: await connectPhone(backend, player) };
}

export async function waitForStoredValue(player, expectedValue) {
  await expect
    .poll(async () => (await listServers(player))[0].devices[0].lastValue)
    .toBe(expectedValue);
}

/** Returns a player whose alarm is subscribed on a backend-held connection. */
export async function createLivePlayer(backend) {
  const pairedPlayer = await createPairedPlayer(backend);
  const { player, server, phone } = pairedPlayer;
  await phone.emitEvent('server:connect', { serverId: server.id });
  await phone.waitForState('live');
  await waitForStoredValue(player, false);
  return pairedPlayer;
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
