import pg from 'pg';
import { afterAll, beforeAll, inject, onTestFinished } from 'vitest';
import { spawnBackend } from '../../dev/backendProcess';
import { createTemporaryDatabase } from '../../dev/databases';
import {
  isLoopbackAddress,
  LOOPBACK_NETWORK,
  parseDevelopmentConfig,
} from '../../dev/settings';
import { startBackend } from '../../src/backend';
import { createLogger } from '../../src/logger';

export async function openDatabase() {
  const { url, drop } = await createTemporaryDatabase(
    inject('templateDatabaseUrl'),
  );
  const client = new pg.Client(url);
  await client.connect();
  return {
    url,
    query: async (text, ...values) => (await client.query(text, values)).rows,
    async drop() {
      await client.end();
      await drop();
    },
  };
}

export async function startInProcessBackend(
  database,
  { scheduler, ...environment } = {},
) {
  const logLines = [];
  const { port, stop } = await startBackend({
    config: parseDevelopmentConfig({
      DATABASE_URL: database.url,
      PORT: '0',
      ...environment,
    }),
    logger: createLogger('debug', { write: (line) => logLines.push(line) }),
    isAddressAllowed: isLoopbackAddress,
    forwardingNetwork: LOOPBACK_NETWORK,
    scheduler,
  });
  return { url: `http://127.0.0.1:${port}`, database, logLines, stop };
}

/** Returns a backend that is started before the file's first test. */
export function setUpBackend(options) {
  const backend = {};
  beforeAll(async () => {
    Object.assign(
      backend,
      await startInProcessBackend(await openDatabase(), options),
    );
  });
  afterAll(async () => {
    await backend.stop();
    await backend.database.drop();
  });
  return backend;
}

/** Creates a database for the current test. */
export async function createTestDatabase() {
  const database = await openDatabase();
  onTestFinished(database.drop);
  return database;
}

/** Starts a backend process for the current test. */
export async function startBackendProcess(database, environment) {
  const backend = await spawnBackend({
    DATABASE_URL: database.url,
    ...environment,
  });
  onTestFinished(() => backend.stop('SIGKILL'));
  return backend;
}

/** Leaves each connection with one socket, as on a game server at its limit. */
export function preventStandbys(database) {
  return database.query(`
    alter table connections alter standby_retry_at set default '2100-01-01';
    update connections set standby_retry_at = default`);
}

/** Returns the names of the tables in which any column contains `text`. */
export async function findTablesContaining(database, text) {
  const tables = await database.query(
    "select tablename from pg_tables where schemaname = 'public' order by 1",
  );
  const tableNames = [];
  for (const { tablename } of tables) {
    const rows = await database.query(
      `select 1 from ${tablename} as entry where strpos(entry::text, $1) > 0`,
      text,
    );
    if (rows.length > 0) {
      tableNames.push(tablename);
    }
  }
  return tableNames;
}

export function listEvents(database) {
  return database.query('select id from events');
}

export function listPendingEvents(database, player) {
  return database.query(
    'select id from events where account_id = $1 and acknowledged_at is null',
    player.accountId,
  );
}
