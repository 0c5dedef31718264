import { z } from 'zod';
import { getBaseName } from './recordFormat';
import type { Envelope } from './recordFormat';

const version1RaidsSchema = z.array(
  z.looseObject({ answer: z.looseObject({}).nullable() }),
);

const version1UnpairedServersSchema = z.array(
  z.looseObject({ alarmsEnabled: z.boolean() }),
);

/**
 * Converts the data of a version 1 record to version 2. The key is the record's
 * name without a server ID. A record that only gained fields with defaults
 * needs no entry. The record's schema validates the result.
 */
export const VERSION_1_MIGRATIONS: Record<string, (data: unknown) => unknown> =
  {
    // Version 1 cannot tell a declined server from one that was turned off.
    unpairedServers: (data) =>
      version1UnpairedServersSchema
        .parse(data)
        .map((server) => ({ ...server, isDismissed: !server.alarmsEnabled })),
    raids: (data) =>
      version1RaidsSchema
        .parse(data)
        .map(({ answer, ...raid }) => ({ ...raid, ...answer })),
  };

/** Returns the data of the record `name` in the current format. */
export function migrateData(
  name: string,
  { formatVersion, data }: Envelope,
): unknown {
  const migrate =
    formatVersion === 1 && VERSION_1_MIGRATIONS[getBaseName(name)];
  return migrate ? migrate(data) : data;
}
