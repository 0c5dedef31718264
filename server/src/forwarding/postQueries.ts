import { and, eq, inArray, isNotNull, lte, sql } from 'drizzle-orm';
import { getDatabaseTime, NOW } from '../db/expressions';
import { forwardings, pendingForwards } from '../db/schema';
import type { ForwardingRow } from './queries';
import type { Queryable } from '../db/database';

const MIN_POST_INTERVAL_MS = 60_000;

const isAssigned = isNotNull(pendingForwards.raidId);

/** If the process dies, another one repeats the post after the interval. */
export function claimDuePosts(
  db: Queryable,
  maxCount: number,
): Promise<ForwardingRow[]> {
  const waitingAccountIds = db
    .select({ accountId: pendingForwards.accountId })
    .from(pendingForwards)
    .where(isAssigned);
  const dueAccountIds = db
    .select({ accountId: forwardings.accountId })
    .from(forwardings)
    .where(
      and(
        lte(forwardings.nextPostAt, NOW),
        inArray(forwardings.accountId, waitingAccountIds),
      ),
    )
    .orderBy(forwardings.nextPostAt)
    .limit(maxCount)
    .for('update', { skipLocked: true });
  return (
    db
      .update(forwardings)
      .set({
        nextPostAt: getDatabaseTime(MIN_POST_INTERVAL_MS),
        attemptCount: sql`${forwardings.attemptCount} + 1`,
      })
      // `array` evaluates the subquery once, so that its limit holds.
      .where(sql`${forwardings.accountId} = any(array${dueAccountIds})`)
      .returning()
  );
}

/** Lists the unsent alarms of the raid that has waited longest, oldest first. */
export function listUnsentAlarms(db: Queryable, accountId: string) {
  const isOwn = eq(pendingForwards.accountId, accountId);
  const oldestRaidId = db
    .select({ raidId: pendingForwards.raidId })
    .from(pendingForwards)
    .where(and(isOwn, isAssigned))
    .orderBy(pendingForwards.id)
    .limit(1);
  return db
    .select({ id: pendingForwards.id, alarm: pendingForwards.alarm })
    .from(pendingForwards)
    .where(and(isOwn, eq(pendingForwards.raidId, oldestRaidId)))
    .orderBy(pendingForwards.id);
}

export async function scheduleRetry(
  db: Queryable,
  accountId: string,
  delayMs: number,
): Promise<void> {
  await db
    .update(forwardings)
    .set({ nextPostAt: getDatabaseTime(delayMs) })
    .where(eq(forwardings.accountId, accountId));
}

export async function finishPost(
  db: Queryable,
  accountId: string,
  alarmIds: number[],
): Promise<void> {
  await db.delete(pendingForwards).where(inArray(pendingForwards.id, alarmIds));
  await db
    .update(forwardings)
    .set({ attemptCount: 0 })
    .where(eq(forwardings.accountId, accountId));
}
