import { and, between, eq, inArray, isNull, sql, type SQL } from 'drizzle-orm';
import { getDatabaseTime, isAnyOf, NOW } from '../db/expressions';
import { events } from '../db/schema';
import type { EventKey, EventRow } from './storedEvent';
import type { Queryable } from '../db/database';

const MAX_PENDING_OWN_EVENTS = 1_000;
const MAX_PENDING_EVENTS_PER_SENDER = 50;

/**
 * An account's own events and those of each squad member have separate quotas,
 * so that no sender can displace another's. The newest are within the quota.
 */
function selectPendingEvents(db: Queryable, condition?: SQL) {
  const { id, sequence, accountId, name, payload, memberId, senderId } = events;
  const isWithinQuota = sql<boolean>`
    row_number() over (partition by ${accountId}, ${memberId}, ${senderId} order by ${sequence} desc)
    <= case when ${memberId} is null
      then ${MAX_PENDING_OWN_EVENTS}::int else ${MAX_PENDING_EVENTS_PER_SENDER}::int end`;
  return db
    .select({
      id,
      sequence,
      accountId,
      name,
      payload,
      isWithinQuota: isWithinQuota.as('is_within_quota'),
    })
    .from(events)
    .where(and(isNull(events.acknowledgedAt), condition))
    .as('pending');
}

/** Lists the pending events within their quota, oldest first. */
function listPendingEvents(db: Queryable, condition: SQL): Promise<EventRow[]> {
  const pending = selectPendingEvents(db, condition);
  return db
    .select()
    .from(pending)
    .where(eq(pending.isWithinQuota, true))
    .orderBy(pending.sequence);
}

export async function deleteEventsOverQuota(db: Queryable): Promise<void> {
  const pending = selectPendingEvents(db);
  const excessIds = db
    .select({ id: pending.id })
    .from(pending)
    .where(eq(pending.isWithinQuota, false));
  await db.delete(events).where(inArray(events.id, excessIds));
}

export function listPendingByAccount(db: Queryable, accountIds: string[]) {
  return listPendingEvents(db, isAnyOf(events.accountId, accountIds));
}

export function listPendingById(db: Queryable, eventIds: string[]) {
  return listPendingEvents(db, isAnyOf(events.id, eventIds));
}

export function listPendingByAge(
  db: Queryable,
  minAgeMs: number,
  maxAgeMs: number,
) {
  return listPendingEvents(
    db,
    between(
      events.createdAt,
      getDatabaseTime(-maxAgeMs),
      getDatabaseTime(-minAgeMs),
    ),
  );
}

export async function deletePendingEvents(
  db: Queryable,
  accountId: string,
): Promise<void> {
  await db
    .delete(events)
    .where(and(eq(events.accountId, accountId), isNull(events.acknowledgedAt)));
}

/** Returns the raids to which the newly acknowledged events belong. */
export async function acknowledgeEvents(
  db: Queryable,
  keys: EventKey[],
): Promise<string[]> {
  const rows = await db
    .update(events)
    .set({ acknowledgedAt: NOW, payload: '' })
    .from(
      sql`json_to_recordset(${JSON.stringify(keys)}) as key("eventId" uuid, "accountId" uuid)`,
    )
    .where(
      and(
        sql`(${events.id}, ${events.accountId}) = (key."eventId", key."accountId")`,
        isNull(events.acknowledgedAt),
      ),
    )
    .returning({ raidId: events.raidId });
  return rows.flatMap(({ raidId }) => raidId ?? []);
}
