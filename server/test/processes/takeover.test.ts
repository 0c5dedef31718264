import { once } from 'node:events';
import { connect } from 'node:net';
import { expect, it, onTestFinished } from 'vitest';
import { WebSocket } from 'ws';
import {
  createTestDatabase,
  listEvents,
  preventStandbys,
  startBackendProcess,
} from '../support/backend';
import {
  ALARM_ID,
  createLivePlayer,
  CREDENTIALS,
  SWITCH_ID,
  triggerAlarm,
  waitForRequestCount,
  waitForStoredValue,
} from '../support/game';
import { connectPhone } from '../support/phone';
import { createClient } from '../support/player';

const SHORT_LEASE = { LEASE_DURATION_MS: '2000' };
// Neither expiry nor a periodic check happens within a test's timeout.
const LONG_LEASE = { LEASE_DURATION_MS: '300000' };

async function startOwner(environment) {
  const database = await createTestDatabase();
  await preventStandbys(database);
  const owner = await startBackendProcess(database, environment);
  return { database, owner, ...(await createLivePlayer(owner)) };
}

it('hands a connection over on a graceful stop, without waiting for the lease', async () => {
  const { database, owner, game, player } = await startOwner(LONG_LEASE);
  const phone = await connectPhone(
    await startBackendProcess(database, LONG_LEASE),
    player,
  );

  const exitCode = await owner.stop('SIGTERM');
  await waitForRequestCount(game, 'getEntityInfo', 2);
  triggerAlarm(game);

  expect(exitCode).toBe(0);
  expect(await phone.waitForEvent('alarm')).toMatchObject({
    entityId: ALARM_ID,
  });
});

it('stops gracefully despite an unused connection and a half-open socket', async () => {
  const backend = await startBackendProcess(await createTestDatabase());
  const { host, hostname, port } = new URL(backend.url);
  const unusedConnection = connect(Number(port), hostname);
  const halfOpenSocket = new WebSocket(
    `ws://${host}/socket.io/?EIO=4&transport=websocket`,
  );
  onTestFinished(() => halfOpenSocket.terminate());
  await Promise.all([
    once(unusedConnection, 'connect'),
    once(halfOpenSocket, 'open'),
  ]);
  halfOpenSocket.pause();

  expect(await backend.stop('SIGTERM')).toBe(0);
});

it('takes over after a crash, before the lease expires, and raises the alarm that was triggered meanwhile', async () => {
  const { database, owner, game, player } = await startOwner(LONG_LEASE);
  const phone = await connectPhone(
    await startBackendProcess(database, LONG_LEASE),
    player,
  );

  await owner.stop('SIGKILL');
  game.updateDevice(ALARM_ID, { value: true });

  expect(await phone.waitForEvent('alarm')).toMatchObject({
    entityId: ALARM_ID,
  });
});

it("resumes a single process's connections before its old lease expires", async () => {
  const { database, owner, game } = await startOwner(LONG_LEASE);
  await owner.stop('SIGKILL');

  await startBackendProcess(database, LONG_LEASE);

  await waitForRequestCount(game, 'getEntityInfo', 2);
});

it('does not repeat an alarm that is still on after a restart', async () => {
  const { database, owner, game, player } = await startOwner();
  game.updateDevice(ALARM_ID, { value: true });
  await waitForStoredValue(player, true);

  await owner.stop('SIGTERM');
  const successor = await startBackendProcess(database);
  await waitForRequestCount(game, 'getEntityInfo', 2);
  game.updateDevice(ALARM_ID, { value: false });
  await waitForStoredValue(createClient(successor, player), false);

  expect(await listEvents(database)).toHaveLength(1);
});

it('does not retry a rejected player token after a restart', async () => {
  const { database, owner, game, player, server, phone } = await startOwner();
  await player.sendRequest('PUT', `/servers/${server.id}/credentials`, {
    ...CREDENTIALS,
    playerToken: 1,
  });
  await phone.waitForState('rejected');
  game.requestCounts.clear();

  await owner.stop('SIGTERM');
  const laterPhone = await connectPhone(
    await startBackendProcess(database),
    player,
  );

  await laterPhone.waitForState('rejected');
  expect(game.requestCounts.has('handshake')).toBe(false);
});

it('applies a change whose announcement was lost', async () => {
  const { database, game } = await startOwner(SHORT_LEASE);

  await database.query('update devices set entity_id = $1', SWITCH_ID);
  await database.query('update connections set version = version + 1');

  await expect.poll(() => game.getSubscriberCount(SWITCH_ID)).toBe(1);
});

it('reconnects after the encryption key changes, once credentials are sent again', async () => {
  const { database, owner, game, player, server } = await startOwner();
  await owner.stop('SIGTERM');
  const successor = await startBackendProcess(database, {
    ...SHORT_LEASE,
    TOKEN_ENCRYPTION_KEY: 'ab'.repeat(32),
  });

  await createClient(successor, player).sendRequest(
    'PUT',
    `/servers/${server.id}/credentials`,
    CREDENTIALS,
  );

  await expect.poll(() => game.requestCounts.get('getEntityInfo')).toBe(2);
});
