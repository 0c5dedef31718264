import { createPool } from '../../server/src/db/database';
import { createLogger } from '../../server/src/logger';

/** Reads what the backend has stored. */
export class Database {
  constructor(url) {
    this.url = url;
    this.pool = createPool(url, createLogger('silent'), { max: 1 });
  }

  async readTable(tableName) {
    return (await this.pool.query(`table ${tableName}`)).rows;
  }

  async deleteAllRows() {
    const tableNames = await this.listTableNames();
    // `truncate` would create new files for each table and index.
    await this.pool.query(
      tableNames.map((name) => `delete from ${name}`).join(';'),
    );
  }

  async listTableNames() {
    return (await this.readTable('pg_tables'))
      .filter(({ schemaname }) => schemaname === 'public')
      .map(({ tablename }) => tablename);
  }

  /** Returns the rows of each table that has any, by table name. */
  async readNonEmptyTables() {
    const rowsByTable = {};
    for (const tableName of await this.listTableNames()) {
      const rows = await this.readTable(tableName);
      if (rows.length > 0) {
        rowsByTable[tableName] = rows;
      }
    }
    return rowsByTable;
  }

  close() {
    return this.pool.end();
  }
}
