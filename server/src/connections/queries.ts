import { randomInt } from 'node:crypto';
import { and, count, eq, gte, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { runAccountTransaction } from '../accounts/queries';
import { isAnyOf } from '../db/expressions';
import { connections } from '../db/schema';
import { ApiError } from '../errors';
import { matchServerKey, requireServer } from '../servers/queries';
import { requireDestination, type Destination } from './addressPolicy';
import type { Credentials } from './schemas';
import type { CoreServices } from '../coreServices';
import type { Queryable } from '../db/database';
import type { ServerKey } from '../servers/schemas';

// The game's defaults for app.maxconnectionsperip and app.maxconnections. An
// operator can raise the first, so it is reported and not enforced.
const DEFAULT_CONNECTIONS_PER_ADDRESS = 5;
const MAX_CONNECTIONS_PER_DESTINATION = 500;
const MAX_INITIAL_VERSION = 2 ** 30;

export async function findConnection(db: Queryable, key: ServerKey) {
  const [connection] = await db
    .select()
    .from(connections)
    .where(matchServerKey(connections, key));
  return connection;
}

export async function deleteConnection(
  db: Queryable,
  key: ServerKey,
): Promise<void> {
  await db.delete(connections).where(matchServerKey(connections, key));
}

/** Returns false if the server has no connection. */
export async function incrementVersion(
  db: Queryable,
  key: ServerKey,
): Promise<boolean> {
  const rows = await db
    .update(connections)
    .set({ version: sql`${connections.version} + 1` })
    .where(matchServerKey(connections, key))
    .returning({ id: connections.id });
  return rows.length > 0;
}

/** Selects those whose game server has as many live connections as it allows. */
export async function listIdsAtAddressLimit(
  db: Queryable,
  connectionIds: string[],
): Promise<string[]> {
  const other = alias(connections, 'other');
  const rows = await db
    .select({ id: connections.id })
    .from(connections)
    .innerJoin(
      other,
      and(eq(other.ip, connections.ip), eq(other.port, connections.port)),
    )
    .where(
      and(
        isAnyOf(connections.id, connectionIds),
        sql`${other.status} ->> 'state' = 'live'`,
      ),
    )
    .groupBy(connections.id)
    .having(gte(count(), DEFAULT_CONNECTIONS_PER_ADDRESS));
  return rows.map(({ id }) => id);
}

async function assertDestinationLimit(
  transaction: Queryable,
  { ip, port }: Destination,
): Promise<void> {
  await transaction.execute(
    sql`select pg_advisory_xact_lock(hashtext(${ip}), ${port})`,
  );
  const connectionCount = await transaction.$count(
    connections,
    and(eq(connections.ip, ip), eq(connections.port, port)),
  );
  if (connectionCount >= MAX_CONNECTIONS_PER_DESTINATION) {
    throw new ApiError(
      'limitExceeded',
      `The limit is ${MAX_CONNECTIONS_PER_DESTINATION} connections per game server`,
    );
  }
}

export function saveCredentials(
  {
    db,
    cipher,
    isAddressAllowed,
  }: Pick<CoreServices, 'db' | 'cipher' | 'isAddressAllowed'>,
  key: ServerKey,
  { platformId, playerToken }: Credentials,
): Promise<void> {
  return runAccountTransaction(db, key.accountId, async (transaction) => {
    const server = await requireServer(transaction, key);
    const destination = requireDestination(server, isAddressAllowed);
    const previous = await findConnection(transaction, key);
    if (
      previous?.platformId === platformId &&
      cipher.decryptText(previous.encryptedPlayerToken) === String(playerToken)
    ) {
      return;
    }
    // The deleted row reflects a `server:connect` since the query above.
    const [deleted] = await transaction
      .delete(connections)
      .where(matchServerKey(connections, key))
      .returning();
    await assertDestinationLimit(transaction, destination);
    await transaction.insert(connections).values({
      ...key,
      ...destination,
      platformId,
      encryptedPlayerToken: cipher.encryptText(String(playerToken)),
      // Random, so that replacing a row changes its owner's checksum.
      version: randomInt(MAX_INITIAL_VERSION),
      isRequested: deleted?.isRequested ?? false,
      leaseId: deleted?.leaseId,
    });
  });
}
