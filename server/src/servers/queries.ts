import { getAddress, MAX_SERVERS_PER_ACCOUNT } from '@breachbell/domain';
import { and, eq, type Column } from 'drizzle-orm';
import { runAccountTransaction } from '../accounts/queries';
import { connections, devices, servers } from '../db/schema';
import { ApiError } from '../errors';
import { assertAccountLimit } from '../limits/countLimits';
import {
  serverSchema,
  type Server,
  type ServerInput,
  type ServerKey,
} from './schemas';
import type { Database, Queryable } from '../db/database';
import type { GameServer } from '@breachbell/companion';

export type ServerRow = typeof servers.$inferSelect;

const SERVER_KEY_COLUMNS = {
  accountId: servers.accountId,
  serverId: servers.id,
};

/** Builds the condition that a row belongs to the server with `key`. */
export function matchServerKey(
  table: Record<keyof ServerKey, Column>,
  key: Record<keyof ServerKey, string | Column>,
) {
  return and(
    eq(table.accountId, key.accountId),
    eq(table.serverId, key.serverId),
  );
}

export const CONNECTION_JOIN_CONDITION = matchServerKey(
  connections,
  SERVER_KEY_COLUMNS,
);

export function getGameServer({
  gameServerId,
  ip,
  port,
  name,
}: GameServer): GameServer {
  return { gameServerId, ip, port, name };
}

async function findServer(
  db: Queryable,
  key: ServerKey,
): Promise<ServerRow | undefined> {
  const [server] = await db
    .select()
    .from(servers)
    .where(matchServerKey(SERVER_KEY_COLUMNS, key));
  return server;
}

export async function requireServer(
  db: Queryable,
  key: ServerKey,
): Promise<ServerRow> {
  const server = await findServer(db, key);
  if (!server) {
    throw new ApiError('notFound', `Server ${key.serverId} does not exist`, {
      field: 'serverId',
    });
  }
  return server;
}

export function listServerRows(
  db: Queryable,
  accountId: string,
): Promise<ServerRow[]> {
  return db.select().from(servers).where(eq(servers.accountId, accountId));
}

export async function listServers(
  db: Queryable,
  accountId: string,
): Promise<Server[]> {
  const rows = await db
    .select({
      server: servers,
      status: connections.status,
      isRequested: connections.isRequested,
    })
    .from(servers)
    .leftJoin(connections, CONNECTION_JOIN_CONDITION)
    .where(eq(servers.accountId, accountId))
    .orderBy(servers.name, servers.id);
  const deviceRows = await db
    .select()
    .from(devices)
    .where(eq(devices.accountId, accountId))
    .orderBy(devices.pairedAt, devices.entityId);
  // Parsing removes the columns that are not part of the response.
  return rows.map(({ server, status, isRequested }) =>
    serverSchema.parse({
      ...server,
      status: isRequested ? status : { state: 'disconnected' },
      devices: deviceRows.filter(({ serverId }) => serverId === server.id),
    }),
  );
}

export function saveServer(db: Database, key: ServerKey, input: ServerInput) {
  const { accountId, serverId } = key;
  return runAccountTransaction(db, accountId, async (transaction) => {
    const previous = await findServer(transaction, key);
    await transaction
      .insert(servers)
      .values({ accountId, id: serverId, ...input })
      .onConflictDoUpdate({
        target: [servers.accountId, servers.id],
        set: input,
      });
    if (!previous) {
      await assertAccountLimit(
        transaction,
        accountId,
        servers,
        MAX_SERVERS_PER_ACCOUNT,
      );
      return { hasNewIdentity: true, hasNewAddress: false };
    }
    const hasNewAddress = getAddress(previous) !== getAddress(input);
    if (hasNewAddress) {
      await transaction
        .delete(connections)
        .where(matchServerKey(connections, key));
    }
    return {
      hasNewIdentity:
        hasNewAddress || previous.gameServerId !== input.gameServerId,
      hasNewAddress,
    };
  });
}

export async function deleteServer(
  db: Database,
  key: ServerKey,
): Promise<void> {
  await runAccountTransaction(db, key.accountId, (transaction) =>
    transaction.delete(servers).where(matchServerKey(SERVER_KEY_COLUMNS, key)),
  );
}
