import { and, eq, sql } from 'drizzle-orm';
import { isAnyOf } from '../db/expressions';
import { connections, devices, servers } from '../db/schema';
import {
  CONNECTION_JOIN_CONDITION,
  getGameServer,
  matchServerKey,
} from '../servers/queries';
import type { Queryable } from '../db/database';
import type {
  ConnectionStatus,
  GameServer,
  PairedDevice,
} from '@breachbell/companion';

export type ConnectionRow = typeof connections.$inferSelect;
type ConnectionVersion = Pick<ConnectionRow, 'id' | 'version'>;

/** What a process reloads when a connection's version changes. */
export interface ConnectionSettings {
  connection: ConnectionRow;
  gameServer: GameServer;
  devices: (PairedDevice & { name: string })[];
}

export interface StatusChange {
  id: string;
  status: ConnectionStatus;
  wipeTime: number | null;
}

const LEASE_COLUMNS = {
  owner: connections.leaseId,
  standby: connections.standbyLeaseId,
};

export type ConnectionRole = keyof typeof LEASE_COLUMNS;

/** Returns the row count plus the sum of the versions. */
export async function getVersionChecksum(
  db: Queryable,
  leaseId: string,
  role: ConnectionRole,
): Promise<number> {
  const [result] = await db
    .select({ checksum: sql`sum(${connections.version} + 1)`.mapWith(Number) })
    .from(connections)
    .where(eq(LEASE_COLUMNS[role], leaseId));
  return result?.checksum ?? 0;
}

/** `accountIds` null selects every account. */
export async function listVersions(
  db: Queryable,
  leaseId: string,
  role: ConnectionRole,
  accountIds: string[] | null,
): Promise<ConnectionVersion[]> {
  // Decoding thousands of separate rows would stall alarm delivery.
  const versions = sql<
    ConnectionVersion[] | null
  >`json_agg(json_build_object('id', id, 'version', version))`;
  const [result] = await db
    .select({ versions })
    .from(connections)
    .where(
      and(
        eq(LEASE_COLUMNS[role], leaseId),
        accountIds ? isAnyOf(connections.accountId, accountIds) : undefined,
      ),
    );
  return result?.versions ?? [];
}

export async function loadSettings(
  db: Queryable,
  connectionIds: string[],
): Promise<ConnectionSettings[]> {
  if (connectionIds.length === 0) {
    return [];
  }
  const rows = await db
    .select({ connection: connections, server: servers })
    .from(connections)
    .innerJoin(servers, CONNECTION_JOIN_CONDITION)
    .where(isAnyOf(connections.id, connectionIds));
  const deviceRows = await db
    .select({
      connectionId: connections.id,
      entityId: devices.entityId,
      type: devices.type,
      name: devices.name,
      pairedAt: devices.pairedAt,
      lastValue: devices.lastValue,
    })
    .from(connections)
    .innerJoin(devices, matchServerKey(devices, connections))
    .where(isAnyOf(connections.id, connectionIds));

  const settingsById = new Map<string, ConnectionSettings>();
  for (const { connection, server } of rows) {
    const gameServer = getGameServer(server);
    settingsById.set(connection.id, { connection, gameServer, devices: [] });
  }
  for (const { connectionId, ...device } of deviceRows) {
    settingsById.get(connectionId)?.devices.push(device);
  }
  return [...settingsById.values()];
}

/** Returns the accounts whose connection changed its state or saw a wipe. */
export async function saveStatuses(
  db: Queryable,
  leaseId: string,
  changes: StatusChange[],
): Promise<string[]> {
  // As a constant, a new `leaseId` is estimated to match one row, and the planner
  // then compares each of the lease's connections with each change.
  const latestChanges = new Map(
    changes.map((change) => [change.id, { leaseId, ...change }]),
  );
  const { rows } = await db.execute<{
    accountId: string;
    isChanged: boolean;
  }>(sql`
    update connections
    set status = change.status, wipe_time = to_timestamp(change."wipeTime" / 1000)
    from json_to_recordset(${JSON.stringify([...latestChanges.values()])})
      as change(id uuid, "leaseId" uuid, status jsonb, "wipeTime" numeric)
    join connections as previous using (id)
    where (connections.id, connections.lease_id) = (change.id, change."leaseId")
      and ${isAnyOf(connections.id, [...latestChanges.keys()])}
    returning connections.account_id as "accountId",
      (previous.status ->> 'state', previous.wipe_time) is distinct from
      (change.status ->> 'state', connections.wipe_time) as "isChanged"
  `);
  return rows.filter((row) => row.isChanged).map((row) => row.accountId);
}
