import {
  and,
  eq,
  exists,
  gte,
  inArray,
  isNull,
  or,
  sql,
  type SQL,
} from 'drizzle-orm';
import { connections, devices, leases } from '../db/schema';
import { matchServerKey } from '../servers/queries';
import type { Queryable } from '../db/database';
import type { ServerKey } from '../servers/schemas';

const HAS_STANDBY = sql`${connections.standbyLeaseId} is not null`;
const IS_REJECTED = sql`${connections.status} ->> 'state' = 'rejected'`;
const CONNECTING_STATUS = sql`'{"state":"connecting"}'::jsonb`;

/** Evaluates to null if another process has deleted the lease. */
function selectLeaseId(leaseId: string) {
  return sql`(select id from ${leases} where id = ${leaseId})`;
}

/**
 * Claims the connection unless it has an owner or a standby. Returns false
 * without a row.
 */
export async function markRequested(
  db: Queryable,
  key: ServerKey,
  leaseId: string,
): Promise<boolean> {
  const rows = await db
    .update(connections)
    .set({
      isRequested: true,
      leaseId: sql`coalesce(${connections.leaseId}, case when not ${HAS_STANDBY} then ${selectLeaseId(leaseId)} end)`,
      status: sql`case when ${IS_REJECTED} then ${CONNECTING_STATUS} else ${connections.status} end`,
    })
    .where(matchServerKey(connections, key))
    .returning({ id: connections.id });
  return rows.length > 0;
}

/** Whether the connection has an alarm of the current wipe, and no standby. */
function hasUnwatchedAlarm(db: Queryable): SQL | undefined {
  const alarms = db
    .select({ entityId: devices.entityId })
    .from(devices)
    .where(
      and(
        matchServerKey(devices, connections),
        eq(devices.type, 'alarm'),
        or(
          isNull(connections.wipeTime),
          gte(devices.pairedAt, connections.wipeTime),
        ),
      ),
    );
  return and(isNull(connections.standbyLeaseId), exists(alarms));
}

async function claimMatchingConnections(
  db: Queryable,
  leaseId: string,
  maxCount: number,
  condition: SQL | undefined,
): Promise<string[]> {
  const unowned = db.$with('unowned').as(
    db
      .select({ id: connections.id })
      .from(connections)
      .where(
        and(
          isNull(connections.leaseId),
          eq(connections.isRequested, true),
          condition,
        ),
      )
      .limit(maxCount)
      .for('update', { skipLocked: true }),
  );
  const rows = await db
    .with(unowned)
    .update(connections)
    .set({
      leaseId,
      standbyLeaseId: null,
      status: sql`case when ${IS_REJECTED} or ${HAS_STANDBY} then ${connections.status} else ${CONNECTING_STATUS} end`,
    })
    .where(inArray(connections.id, db.select().from(unowned)))
    .returning({ id: connections.id });
  return rows.map(({ id }) => id);
}

/**
 * Claims requested connections without an owner, and returns their IDs. Those
 * that can miss an alarm are first. One with a standby is left to that standby's
 * process.
 */
export async function claimConnections(
  db: Queryable,
  leaseId: string,
  maxCount: number,
): Promise<string[]> {
  const urgentIds = await claimMatchingConnections(
    db,
    leaseId,
    maxCount,
    hasUnwatchedAlarm(db),
  );
  if (urgentIds.length > 0) {
    return urgentIds;
  }
  return claimMatchingConnections(
    db,
    leaseId,
    maxCount,
    or(
      isNull(connections.standbyLeaseId),
      eq(connections.standbyLeaseId, leaseId),
    ),
  );
}
