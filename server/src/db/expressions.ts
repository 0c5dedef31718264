import { sql, type Column, type SQL } from 'drizzle-orm';

export const NOW = sql`now()`;

/** Returns a time on the database's clock, which all processes share. */
export function getDatabaseTime(offsetMs: number): SQL {
  return sql`now() + ${offsetMs} * interval '1 millisecond'`;
}

/** Unlike `inArray`, this uses one parameter for any number of UUIDs. */
export function isAnyOf(column: Column, ids: readonly string[]): SQL {
  return sql`${column} = any(${sql.param(ids)}::uuid[])`;
}
