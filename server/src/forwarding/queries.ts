import { and, eq, lt, sql } from 'drizzle-orm';
import { runAccountTransaction } from '../accounts/queries';
import { getDatabaseTime, isAnyOf } from '../db/expressions';
import { forwardedRaids, forwardings, pendingForwards } from '../db/schema';
import type { ForwardedAlarm, PostResult } from './schemas';
import type { Database, Queryable } from '../db/database';
import type { Cipher } from '../utils/Cipher';

/** Exceeds a raid's gap and the retries. An older alarm is not worth a post. */
const RETENTION_MS = 30 * 60_000;

export type ForwardingRow = typeof forwardings.$inferSelect;

/** Returns `null` also for an address that was encrypted with another key. */
export function decryptUrl(row: ForwardingRow, cipher: Cipher): URL | null {
  const href = cipher.decryptText(row.encryptedUrl);
  return href === null ? null : new URL(href);
}

export async function findForwarding(
  db: Queryable,
  accountId: string,
): Promise<ForwardingRow | undefined> {
  const [row] = await db
    .select()
    .from(forwardings)
    .where(eq(forwardings.accountId, accountId));
  return row;
}

export async function saveForwarding(
  db: Queryable,
  accountId: string,
  encryptedUrl: string,
): Promise<void> {
  await db
    .insert(forwardings)
    .values({ accountId, encryptedUrl })
    .onConflictDoUpdate({
      target: forwardings.accountId,
      set: { encryptedUrl, lastResult: null, attemptCount: 0 },
    });
}

export function deleteForwarding(
  db: Database,
  accountId: string,
): Promise<void> {
  return runAccountTransaction(db, accountId, async (transaction) => {
    for (const table of [forwardings, forwardedRaids, pendingForwards]) {
      await transaction.delete(table).where(eq(table.accountId, accountId));
    }
  });
}

/** Gives the source's address to the target, unless that has one. */
export async function transferForwarding(
  db: Queryable,
  sourceAccountId: string,
  targetAccountId: string,
): Promise<void> {
  const source = await findForwarding(db, sourceAccountId);
  if (source) {
    await db
      .insert(forwardings)
      .values({ ...source, accountId: targetAccountId })
      .onConflictDoNothing();
  }
}

/** Has no effect if the address was replaced during the post. */
export async function saveResult(
  db: Queryable,
  { accountId, encryptedUrl }: ForwardingRow,
  lastResult: PostResult,
): Promise<void> {
  await db
    .update(forwardings)
    .set({ lastResult })
    .where(
      and(
        eq(forwardings.accountId, accountId),
        eq(forwardings.encryptedUrl, encryptedUrl),
      ),
    );
}

/**
 * Stores a "Wakes me" alarm for those of `accountIds` that forward raids. It
 * takes no lock that `Forwarder` holds, so it cannot delay the alarm.
 */
export async function enqueueForward(
  transaction: Queryable,
  accountIds: string[],
  alarm: ForwardedAlarm,
): Promise<void> {
  await transaction.execute(sql`
    insert into ${pendingForwards} (account_id, alarm)
    select account_id, ${JSON.stringify(alarm)}::json from ${forwardings}
    where ${isAnyOf(forwardings.accountId, accountIds)}`);
}

export async function deleteExpiredForwards(db: Queryable): Promise<void> {
  const cutoff = getDatabaseTime(-RETENTION_MS);
  await db.delete(pendingForwards).where(lt(pendingForwards.createdAt, cutoff));
  await db.delete(forwardedRaids).where(lt(forwardedRaids.lastAlarmAt, cutoff));
}
