import { and, between, eq, isNull, lte, sql, type SQL } from 'drizzle-orm';
import { getDatabaseTime, isAnyOf, NOW } from '../db/expressions';
import { events } from '../db/schema';
import type { EventKey, EventRow } from './storedEvent';
import type { Queryable } from '../db/database';

export const MAX_PENDING_EVENTS_PER_ACCOUNT = 1_000;

/** Lists each account's newest pending events, oldest first. */
function listPendingEvents(db: Queryable, condition: SQL): Promise<EventRow[]> {
  const recencyRank = sql`row_number() over (partition by account_id order by sequence desc)`;
  const { id, sequence, accountId, name, payload } = events;
  const pending = db
    .select({
      id,
      sequence,
      accountId,
      name,
      payload,
      rank: recencyRank.as('rank'),
    })
    .from(events)
    .where(and(isNull(events.acknowledgedAt), condition))
    .as('pending');
  return db
    .select()
    .from(pending)
    .where(lte(pending.rank, MAX_PENDING_EVENTS_PER_ACCOUNT))
    .orderBy(pending.sequence);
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
