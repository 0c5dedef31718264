import {
  ALARM_TEST_LEASE_MS,
  getAlarmKey,
  MAX_ALARM_TEST_DURATION_MS,
} from '@breachbell/domain';
import { and, arrayContains, eq, gte, lte, ne, not, sql } from 'drizzle-orm';
import { runAccountTransaction } from '../accounts/queries';
import { alarmTests } from '../db/schema';
import { matchServerKey, requireServer } from '../servers/queries';
import type { Database, Queryable } from '../db/database';
import type { AlarmContent } from '../events/storedEvent';
import type { ServerKey } from '../servers/schemas';

interface AlarmTestKey extends ServerKey {
  testId: string;
}

/** Replaces the server's previous test, or renews the one with `testId`. */
export function saveAlarmTest(
  db: Database,
  key: AlarmTestKey,
  alarmKeys: string[],
): Promise<void> {
  const { accountId, testId } = key;
  const currentTime = Date.now();
  const renewal = { alarmKeys, expiresAt: currentTime + ALARM_TEST_LEASE_MS };
  return runAccountTransaction(db, accountId, async (transaction) => {
    await requireServer(transaction, key);
    await transaction
      .delete(alarmTests)
      .where(
        and(matchServerKey(alarmTests, key), ne(alarmTests.testId, testId)),
      );
    await transaction
      .insert(alarmTests)
      .values({ ...key, ...renewal, startedAt: currentTime })
      .onConflictDoUpdate({
        target: [alarmTests.accountId, alarmTests.serverId],
        set: renewal,
      });
  });
}

/** The row remains, because a trip of the test can still be in the outbox. */
export async function endAlarmTest(
  db: Queryable,
  key: AlarmTestKey,
): Promise<void> {
  await db
    .update(alarmTests)
    .set({ expiresAt: Date.now() })
    .where(
      and(
        matchServerKey(alarmTests, key),
        eq(alarmTests.testId, key.testId),
        gte(alarmTests.expiresAt, Date.now()),
      ),
    );
}

/** Returns whether this is the first trip of an alarm that is being tested. */
export async function claimTestTrip(
  db: Queryable,
  key: ServerKey,
  alarm: AlarmContent,
): Promise<boolean> {
  const { occurredAt } = alarm;
  const alarmKey = getAlarmKey(alarm);
  const { trippedAlarmKeys, startedAt } = alarmTests;
  const claimedRows = await db
    .update(alarmTests)
    .set({
      trippedAlarmKeys: sql`array_append(${trippedAlarmKeys}, ${alarmKey}::text)`,
    })
    .where(
      and(
        matchServerKey(alarmTests, key),
        lte(startedAt, occurredAt),
        gte(startedAt, occurredAt - MAX_ALARM_TEST_DURATION_MS),
        gte(alarmTests.expiresAt, occurredAt),
        arrayContains(alarmTests.alarmKeys, [alarmKey]),
        not(arrayContains(trippedAlarmKeys, [alarmKey])),
      ),
    )
    .returning({ testId: alarmTests.testId });
  return claimedRows.length > 0;
}
