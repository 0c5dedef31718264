import { randomUUID } from 'node:crypto';
import pg from 'pg';
import {
  CONNECTION_TIMEOUT_MS,
  throwDatabaseUrlError,
} from '../src/db/database';
import { migrateDatabase } from '../src/migrateDatabase';

const UNKNOWN_DATABASE_SQLSTATE = '3D000';

export const DEVELOPMENT_DATABASE_URL =
  process.env.DATABASE_URL ||
  'postgres://postgres:postgres@localhost:5432/breachbell_dev';

function replaceDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = name;
  return url.href;
}

function getQuotedName(databaseUrl: string): string {
  return pg.escapeIdentifier(decodeURI(new URL(databaseUrl).pathname.slice(1)));
}

async function runMaintenanceStatement(
  databaseUrl: string,
  statement: string,
): Promise<void> {
  const client = new pg.Client({
    connectionString: replaceDatabaseName(databaseUrl, 'postgres'),
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await client.connect();
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
}

/** Creates the database if it is missing, and migrates it. */
export function prepareDatabase(databaseUrl: string): Promise<void> {
  return migrateDatabase(databaseUrl)
    .catch(async (error) => {
      if (error.code !== UNKNOWN_DATABASE_SQLSTATE) {
        throw error;
      }
      await runMaintenanceStatement(
        databaseUrl,
        `create database ${getQuotedName(databaseUrl)}`,
      );
      await migrateDatabase(databaseUrl);
    })
    .catch(throwDatabaseUrlError);
}

/**
 * Creates a migrated database on the server that DATABASE_URL names. Copying the
 * one at `templateUrl` is faster than migrating.
 */
export async function createTemporaryDatabase(templateUrl?: string) {
  const name = `breachbell_temporary_${randomUUID().slice(0, 8)}`;
  const url = replaceDatabaseName(DEVELOPMENT_DATABASE_URL, name);
  await (templateUrl
    ? runMaintenanceStatement(
        url,
        `create database ${name} template ${getQuotedName(templateUrl)}`,
      )
    : prepareDatabase(url));
  return {
    url,
    drop: () =>
      runMaintenanceStatement(url, `drop database ${name} with (force)`),
  };
}
