import { fileURLToPath } from 'node:url';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import { CONNECTION_TIMEOUT_MS } from './db/database';

// The relative path must hold for both src/ and the bundle in dist/.
const MIGRATIONS_DIRECTORY = fileURLToPath(
  new URL('../migrations', import.meta.url),
);

export async function migrateDatabase(databaseUrl: string): Promise<void> {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await client.connect();
  try {
    // Drizzle takes no lock, and several hosts can deploy at the same time.
    await client.query("select pg_advisory_lock(hashtext('migrations'))");
    await migrate(drizzle({ client }), {
      migrationsFolder: MIGRATIONS_DIRECTORY,
    });
  } finally {
    await client.end();
  }
}
