import { parseDatabaseUrl } from './config';
import { throwDatabaseUrlError } from './db/database';
import { exitWithError } from './lifecycle';
import { migrateDatabase } from './migrateDatabase';

try {
  const databaseUrl = parseDatabaseUrl(process.env);
  await migrateDatabase(databaseUrl).catch(throwDatabaseUrlError);
  console.log('The database schema is up to date.');
} catch (error) {
  exitWithError(error);
}
