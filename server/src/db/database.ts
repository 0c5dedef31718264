import { DrizzleQueryError } from 'drizzle-orm';
import { drizzle, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import { ApiError } from '../errors';
import { getRootCause } from '../logger';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import type { Logger } from 'pino';

export const CONNECTION_TIMEOUT_MS = 5_000;
const QUERY_TIMEOUT_MS = 10_000;
// Connection exception, insufficient resources and operator intervention.
const OUTAGE_SQLSTATE = /^(08|53|57)/;

class DatabaseConnectionError extends Error {}

/** A database or a transaction. */
export type Queryable = PgDatabase<NodePgQueryResultHKT>;
export type Database = Queryable & { $client: pg.Pool };

export function createPool(
  databaseUrl: string,
  logger: Logger,
  settings: Pick<pg.PoolConfig, 'max' | 'options' | 'onConnect'>,
): pg.Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    min: 1,
    ...settings,
    keepAlive: true,
    keepAliveInitialDelayMillis: QUERY_TIMEOUT_MS,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    query_timeout: QUERY_TIMEOUT_MS,
    idle_in_transaction_session_timeout: QUERY_TIMEOUT_MS,
  });
  const logError = (error: Error) =>
    logger.warn({ error }, 'Database connection lost');
  // The pool listens only to idle clients; an unhandled error ends the process.
  pool.on('connect', (client) => client.on('error', logError));
  pool.on('error', logError);
  return pool;
}

export function createDatabase<Client extends pg.Pool | pg.PoolClient>(
  client: Client,
) {
  return drizzle({ client, casing: 'snake_case' });
}

/**
 * Drizzle's `transaction()` on a pool leaks the client when BEGIN fails, and
 * reuses one whose ROLLBACK timed out, so the client is managed here.
 */
export async function runTransaction<Result>(
  db: Database,
  runQueries: (transaction: Queryable) => Promise<Result>,
): Promise<Result> {
  const client = await db.$client.connect().catch((cause) => {
    throw new DatabaseConnectionError('Cannot connect to the database', {
      cause,
    });
  });
  try {
    const result = await createDatabase(client).transaction(runQueries);
    client.release();
    return result;
  } catch (error) {
    const shouldDestroyClient = !(error instanceof ApiError);
    client.release(shouldDestroyClient);
    throw error;
  }
}

export function isDatabaseOutage(error: unknown): boolean {
  if (!(error instanceof DrizzleQueryError)) {
    return error instanceof DatabaseConnectionError;
  }
  // A DatabaseError is the server's answer; any other cause is a network error.
  return (
    !(error.cause instanceof pg.DatabaseError) ||
    OUTAGE_SQLSTATE.test(error.cause.code ?? '')
  );
}

export function throwDatabaseUrlError(cause: unknown): never {
  throw new Error(
    `Cannot use the database at DATABASE_URL: ${getRootCause(cause).message}`,
  );
}
