import { describe, expect, it, onTestFinished } from 'vitest';
import { DEVELOPMENT_DATABASE_URL } from '../../dev/databases';
import {
  createDatabase,
  createPool,
  isDatabaseOutage,
  runTransaction,
} from '../../src/db/database';
import { createLogger } from '../../src/logger';
import { AdjustableScheduler } from '../support/AdjustableScheduler';
import {
  createTestDatabase,
  listPendingEvents,
  preventStandbys,
  startBackendProcess,
  startInProcessBackend,
} from '../support/backend';
import {
  ALARM_ID,
  createLivePlayer,
  triggerAlarm,
  waitForRequestCount,
} from '../support/game';
import { connectPhone } from '../support/phone';
import { createPlayer, expectError, sendRequest } from '../support/player';
import { addMember, createSquad } from '../support/squad';
import { startTcpProxy } from '../support/tcpProxy';

const LONG_LEASE = { LEASE_DURATION_MS: '300000' };

function listAdvisoryLocks(database) {
  return database.query(
    "select pid from pg_locks join pg_database on oid = database where locktype = 'advisory' and datname = current_database()",
  );
}

/**
 * Starts a process that holds a connection and reaches PostgreSQL by a proxy.
 */
async function startProxiedBackend(environment) {
  const database = await createTestDatabase();
  await preventStandbys(database);
  const databaseProxy = await startTcpProxy(database.url);
  const backend = await startBackendProcess(databaseProxy, environment);
  return {
    database,
    databaseProxy,
    backend,
    ...(await createLivePlayer(backend)),
  };
}

describe('a process killed between storing and emitting', () => {
  it("loses the alarm for neither its owner nor the owner's squad", async () => {
    const { database, databaseProxy, backend, game, player, phone } =
      await startProxiedBackend();
    const teammate = await addMember(
      backend,
      await createSquad(player),
      'Boris',
    );
    // A phone on the process would get the alarm before it is stored.
    phone.socket.close();
    databaseProxy.discardResponses();
    triggerAlarm(game);
    await expect
      .poll(() => listPendingEvents(database, player))
      .toHaveLength(1);

    await backend.stop('SIGKILL');
    const successor = await startBackendProcess(database);

    expect(teammate.phone.listAlarms()).toEqual([]);
    for (const recipient of [player, teammate]) {
      const laterPhone = await connectPhone(successor, recipient);
      expect(await laterPhone.waitForAlarms(1)).toMatchObject([
        { entityId: ALARM_ID },
      ]);
    }
  });
});

describe('while database connections are cut', () => {
  it('an alarm reaches a local phone, and is stored after the outage', async () => {
    const { database, databaseProxy, game, phone } =
      await startProxiedBackend();
    databaseProxy.cutConnections();

    triggerAlarm(game);
    const { eventId } = await phone.waitForEvent('alarm');
    databaseProxy.acceptConnections();

    await expect
      .poll(() => database.query('select id from events'))
      .toEqual([{ id: eventId }]);
  });

  it('an alarm and a state change reach a phone on another process after the outage', async () => {
    const { database, databaseProxy, game, player, phone } =
      await startProxiedBackend();
    phone.socket.close();
    const remotePhone = await connectPhone(
      await startBackendProcess(database),
      player,
    );
    await remotePhone.waitForEvent('device');
    databaseProxy.cutConnections();

    game.updateDevice(ALARM_ID, { value: true });
    expectError(await player.tryRequest('GET', '/servers'), 503, {
      code: 'databaseUnavailable',
    });
    databaseProxy.acceptConnections();

    expect(await remotePhone.waitForAlarms(1)).toMatchObject([
      { entityId: ALARM_ID },
    ]);
    await expect
      .poll(() => remotePhone.received.device.at(-1).device.value)
      .toBe(true);
  });

  it('a valid token gets databaseUnavailable, never unauthorized', async () => {
    const { databaseProxy, backend, player } = await startProxiedBackend();
    const error = { code: 'databaseUnavailable' };

    databaseProxy.cutConnections();

    expectError(await player.tryRequest('GET', '/servers'), 503, error);
    await expect(connectPhone(backend, player)).rejects.toMatchObject({
      data: error,
    });
  });

  it('a transaction whose connection cannot be opened counts as an outage', async () => {
    const databaseProxy = await startTcpProxy(DEVELOPMENT_DATABASE_URL);
    databaseProxy.cutConnections();
    const pool = createPool(databaseProxy.url, createLogger('silent'), {});

    const transaction = runTransaction(createDatabase(pool), async () => {});

    await expect(transaction).rejects.toSatisfy(isDatabaseOutage);
  });

  it('SIGTERM logs the number of alarms that it cannot store', async () => {
    const { databaseProxy, backend, game, phone } = await startProxiedBackend({
      SHUTDOWN_TIMEOUT_MS: '100',
    });
    let log = '';
    backend.log.on('data', (chunk) => (log += chunk));
    databaseProxy.cutConnections();
    triggerAlarm(game);
    await phone.waitForEvent('alarm');

    expect(await backend.stop('SIGTERM')).toBe(1);
    expect(log).toContain('"unsavedEventCount":1');
  });

  it('GET /health fails until the database is back', async () => {
    const { databaseProxy, backend } = await startProxiedBackend();
    const getHealthStatus = async () =>
      (await sendRequest(backend, 'GET', '/health')).status;

    databaseProxy.cutConnections();
    expect(await getHealthStatus()).toBe(503);
    databaseProxy.acceptConnections();

    await expect.poll(getHealthStatus).toBe(200);
  });

  it('the process listens to other processes again afterwards', async () => {
    const { database, databaseProxy } = await startProxiedBackend();
    const listListeners = () =>
      database.query(
        "select pid from pg_stat_activity where datname = current_database() and query like 'LISTEN%'",
      );
    databaseProxy.cutConnections();
    await expect.poll(listListeners).toEqual([]);

    databaseProxy.acceptConnections();

    await expect.poll(listListeners).toHaveLength(1);
  });
});

describe('a database restart, which drops every lock and expires every lease', () => {
  it('does not move the connections of a process that reconnects later', async () => {
    const database = await createTestDatabase();
    const ownerProxy = await startTcpProxy(database.url);
    const peerProxy = await startTcpProxy(database.url);
    const [owner] = await Promise.all([
      startBackendProcess(ownerProxy),
      startBackendProcess(peerProxy),
    ]);
    await createLivePlayer(owner);
    const listOwners = () => database.query('select lease_id from connections');
    const listValidLeases = () =>
      database.query('select id from leases where expires_at > now()');
    const expectedOwners = await listOwners();
    peerProxy.cutConnections();
    ownerProxy.cutConnections();
    await expect.poll(() => listAdvisoryLocks(database)).toEqual([]);
    await database.query(
      "update leases set expires_at = now() - interval '1 s'",
    );

    peerProxy.acceptConnections();
    await expect.poll(listValidLeases).toHaveLength(1);
    ownerProxy.acceptConnections();
    await expect.poll(listValidLeases).toHaveLength(2);

    expect(await listOwners()).toEqual(expectedOwners);
  });

  it('still allows the takeover of a process that crashed meanwhile', async () => {
    const { databaseProxy, backend, game } =
      await startProxiedBackend(LONG_LEASE);
    await startBackendProcess(databaseProxy, LONG_LEASE);
    databaseProxy.cutConnections();
    await backend.stop('SIGKILL');

    databaseProxy.acceptConnections();

    await waitForRequestCount(game, 'getEntityInfo', 2);
  });
});

describe('a half-open game socket', () => {
  it('is replaced, and the alarm that it concealed is raised', async () => {
    const scheduler = new AdjustableScheduler();
    const backend = await startInProcessBackend(await createTestDatabase(), {
      scheduler,
    });
    onTestFinished(backend.stop);
    const { game, phone } = await createLivePlayer(backend);

    game.makeSocketsHalfOpen();
    game.updateDevice(ALARM_ID, { value: true });
    await expect
      .poll(() => {
        scheduler.advanceTime(2_000);
        return phone.listAlarms();
      })
      .toMatchObject([{ entityId: ALARM_ID }]);

    expect(game.requestCounts.get('handshake')).toBeGreaterThan(1);
  });
});

describe('a half-open phone socket', () => {
  async function openHalfOpenSocket(environment) {
    const backend = await startBackendProcess(
      await createTestDatabase(),
      environment,
    );
    const player = await createPlayer(backend);
    const phoneProxy = await startTcpProxy(backend.url);
    const phone = await connectPhone(phoneProxy, player);
    phoneProxy.discardResponses();
    return { backend, player, phone };
  }

  it('does not consume an alarm, which the next socket receives', async () => {
    const { backend, player, phone } = await openHalfOpenSocket();
    await player.postWebhook({ title: 'Raid' });

    const laterPhone = await connectPhone(backend, player);

    expect(await laterPhone.waitForAlarms(1)).toMatchObject([
      { title: 'Raid' },
    ]);
    expect(phone.listAlarms()).toEqual([]);
  });

  it('is closed by the configured heartbeat', async () => {
    const { phone } = await openHalfOpenSocket({
      PING_INTERVAL_MS: '500',
      PING_TIMEOUT_MS: '1500',
    });

    await expect.poll(() => phone.socket.connected).toBe(false);
  });
});
