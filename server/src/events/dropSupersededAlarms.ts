import { sql } from 'drizzle-orm';
import type { StoredEvent } from './storedEvent';
import type { Queryable } from '../db/database';

/** A standby's alarm waits this long for the owner to store its own copy. */
export const STANDBY_DELAY_MS = 1_000;

/** Whether another process has had the time to store a copy of `event`. */
export function canBeSuperseded({ observation }: StoredEvent): boolean {
  return (
    observation !== undefined &&
    Date.now() - observation.earliestCopyAt > STANDBY_DELAY_MS
  );
}

/**
 * Drops the live alarms that another process has already stored: the copies of
 * a standby, and the broadcasts that a frozen process reads when it resumes. A
 * pulse that only this process received is kept. The other process can have
 * missed later trips, so each of its alarms replaces only one.
 */
export async function dropSupersededAlarms(
  db: Queryable,
  batch: StoredEvent[],
): Promise<StoredEvent[]> {
  const candidates = batch
    .filter(canBeSuperseded)
    .map(({ accountId, payload: { eventId }, observation }) => ({
      ...observation,
      accountId,
      eventId,
    }));
  if (candidates.length === 0) {
    return batch;
  }
  const { rows } = await db.execute<{ eventId: string }>(sql`
    select alarm."eventId"
    from json_to_recordset(${JSON.stringify(candidates)}) as alarm("eventId" uuid,
      "accountId" uuid, "deviceKey" text, "leaseId" uuid, "earliestCopyAt" bigint,
      "unconfirmedTripCount" int)
    where alarm."unconfirmedTripCount" <= (
      select count(*) from events
      where account_id = alarm."accountId" and device_key = alarm."deviceKey"
        and lease_id <> alarm."leaseId"
        and created_at > now()
          - (${Date.now()} - alarm."earliestCopyAt") * interval '1 millisecond'
    )
  `);
  const supersededIds = new Set(rows.map(({ eventId }) => eventId));
  return batch.filter(({ payload }) => !supersededIds.has(payload.eventId));
}
