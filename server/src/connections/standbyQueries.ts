import {
  and,
  eq,
  exists,
  inArray,
  isNotNull,
  isNull,
  lt,
  ne,
  not,
  or,
  sql,
  type Column,
  type SQL,
} from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { getDatabaseTime, isAnyOf, NOW } from '../db/expressions';
import { connections, leases } from '../db/schema';
import type { Queryable } from '../db/database';

const STANDBY_RETRY_DELAY_MS = 5 * 60_000;

const peer = alias(connections, 'peer');
const IS_PEER_WAITING = sql`${peer.status} ->> 'state' in ('connecting', 'offline')`;

function hasFailedAttempt(status: Column): SQL {
  return sql`(coalesce((${status} ->> 'failedAttemptCount')::int, 0) > 0)`;
}

/** Whether any connection to the same game server meets `condition`. */
function hasPeer(db: Queryable, condition: SQL): SQL {
  const destinations = db
    .select({ ip: peer.ip, port: peer.port })
    .from(peer)
    .where(and(eq(peer.isRequested, true), condition));
  return sql`(${connections.ip}, ${connections.port}) in ${destinations}`;
}

/**
 * Makes `leaseId` the standby of other leases' connections, on the game servers
 * that have accepted every owner. Returns their accounts.
 */
export async function claimStandbys(
  db: Queryable,
  leaseId: string,
  maxCount: number,
): Promise<string[]> {
  const candidates = db.$with('candidates').as(
    db
      .select({ id: connections.id })
      .from(connections)
      .where(
        and(
          // Spares a single process the scan.
          exists(db.select().from(leases).where(ne(leases.id, leaseId))),
          ne(connections.leaseId, leaseId),
          isNull(connections.standbyLeaseId),
          or(
            isNull(connections.standbyRetryAt),
            lt(connections.standbyRetryAt, NOW),
          ),
          sql`${connections.status} ->> 'state' = 'live'`,
          not(hasPeer(db, IS_PEER_WAITING)),
        ),
      )
      .limit(maxCount)
      .for('update', { skipLocked: true }),
  );
  const rows = await db
    .with(candidates)
    .update(connections)
    .set({ standbyLeaseId: leaseId })
    .where(inArray(connections.id, db.select().from(candidates)))
    .returning({ accountId: connections.accountId });
  return rows.map(({ accountId }) => accountId);
}

/**
 * Makes `leaseId` the owner of those standbys in `liveIds` whose owner cannot
 * connect. Returns their accounts.
 */
export async function replaceFailingOwners(
  db: Queryable,
  leaseId: string,
  liveIds: string[],
): Promise<string[]> {
  const rows = await db
    .update(connections)
    .set({ leaseId, standbyLeaseId: null, status: { state: 'live' } })
    .where(
      and(
        eq(connections.standbyLeaseId, leaseId),
        hasFailedAttempt(connections.status),
        isAnyOf(connections.id, liveIds),
      ),
    )
    .returning({ accountId: connections.accountId });
  return rows.map(({ accountId }) => accountId);
}

/**
 * Releases the standbys in `failedIds`, and those on a game server where another
 * connection's owner has failed to connect. Returns their accounts.
 */
export async function releaseStandbys(
  db: Queryable,
  leaseId: string,
  failedIds: string[],
): Promise<string[]> {
  const hasFailed = isAnyOf(connections.id, failedIds);
  const rows = await db
    .update(connections)
    .set({
      standbyLeaseId: null,
      standbyRetryAt: sql`case when ${hasFailed} then ${getDatabaseTime(STANDBY_RETRY_DELAY_MS)} end`,
    })
    .where(
      and(
        eq(connections.standbyLeaseId, leaseId),
        // Without an owner, the standby is about to be promoted.
        isNotNull(connections.leaseId),
        or(
          hasFailed,
          and(
            hasPeer(db, hasFailedAttempt(peer.status)),
            not(hasFailedAttempt(connections.status)),
          ),
        ),
      ),
    )
    .returning({ accountId: connections.accountId });
  return rows.map(({ accountId }) => accountId);
}
