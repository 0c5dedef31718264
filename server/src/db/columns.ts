import { customType } from 'drizzle-orm/pg-core';

/** A `timestamptz` column that is read and written as epoch milliseconds. */
export const epochTime = customType<{ data: number; driverData: string }>({
  dataType: () => 'timestamp (3) with time zone',
  toDriver: (time) => new Date(time).toISOString(),
  fromDriver: (text) => Date.parse(text),
});

export const bytea = customType<{ data: Buffer }>({ dataType: () => 'bytea' });
