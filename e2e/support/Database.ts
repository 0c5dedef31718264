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

  /** Returns the rows of each table that has any, by table name. */
  async readNonEmptyTables() {
    const rowsByTable = {};
    for (const { schemaname, tablename } of await this.readTable('pg_tables')) {
      const rows =
        schemaname === 'public' ? await this.readTable(tablename) : [];
      if (rows.length > 0) {
        rowsByTable[tablename] = rows;
      }
    }
    return rowsByTable;
  }

  close() {
    return this.pool.end();
  }
}
