import { and, eq, gt, ne } from 'drizzle-orm';
import { getDatabaseTime } from '../db/expressions';
import { events } from '../db/schema';
import type { AlarmObservation, StoredEvent } from './storedEvent';
import type { Queryable } from '../db/database';

// Copies that are closer together have times within the phone's duplicate
// window, so the phone drops one.
const MAX_CONFIRMATION_AGE_MS = 1_000;

function getConfirmationAgeMs({ leaseConfirmedAt }: AlarmObservation): number {
  return Date.now() - leaseConfirmedAt;
}

async function isSuperseded(
  db: Queryable,
  accountId: string,
  observation: AlarmObservation,
): Promise<boolean> {
  const successorAlarmCount = await db.$count(
    events,
    and(
      eq(events.accountId, accountId),
      eq(events.deviceKey, observation.deviceKey),
      ne(events.leaseId, observation.leaseId),
      gt(events.createdAt, getDatabaseTime(-getConfirmationAgeMs(observation))),
    ),
  );
  return successorAlarmCount > 0;
}

/**
 * A process that was frozen reads buffered broadcasts when it resumes. This
 * drops those of a device for which its successor has stored an alarm, and
 * keeps the pulses that only this process received.
 */
export async function dropSupersededAlarms(
  db: Queryable,
  batch: StoredEvent[],
): Promise<StoredEvent[]> {
  const remainingEvents: StoredEvent[] = [];
  for (const event of batch) {
    const { accountId, observation } = event;
    const isDropped =
      observation !== undefined &&
      getConfirmationAgeMs(observation) > MAX_CONFIRMATION_AGE_MS &&
      (await isSuperseded(db, accountId, observation));
    if (!isDropped) {
      remainingEvents.push(event);
    }
  }
  return remainingEvents;
}
