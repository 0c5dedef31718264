import { getAlertLevel, getClosingTime } from '@breachbell/domain';
import { and, isNotNull, max, min, sql } from 'drizzle-orm';
import { isAnyOf } from '../db/expressions';
import { raidAlarms, raidMembers } from '../db/schema';
import type { Queryable } from '../db/database';

/** Marks the deduplication key of a push whose device is known. */
export const TEXT_KEY_PREFIX = 'text:';

export type MemberResponse = typeof raidMembers.$inferSelect;

interface RaidSource {
  firstAlarmAt: number | null;
  lastAlarmAt: number | null;
}

function listRaidSources(db: Queryable, raidIds: string[]) {
  const alarmKey = sql`replace(${raidAlarms.deduplicationKey}, ${TEXT_KEY_PREFIX}, '')`;
  return db
    .select({
      raidId: raidAlarms.raidId,
      alarmKey,
      firstAlarmAt: min(raidAlarms.occurredAt),
      lastAlarmAt: max(raidAlarms.occurredAt),
    })
    .from(raidAlarms)
    .where(isAnyOf(raidAlarms.raidId, raidIds))
    .groupBy(sql`1, 2`);
}

function hasRungAgain(response: MemberResponse, source: RaidSource): boolean {
  const respondedAt = response.respondedAt ?? 0;
  const time = source.lastAlarmAt ?? 0;
  const hadFired = (source.firstAlarmAt ?? 0) <= respondedAt;
  // A later alarm is in a closed raid only if the response was uploaded late.
  return (
    time > respondedAt &&
    (getClosingTime(response) !== null ||
      getAlertLevel(response, { hadFired, time }) === 'ringing')
  );
}

/** Returns the responses after which no alarm has rung the member's phone. */
export async function listStandingResponses(
  db: Queryable,
  raidIds: string[],
): Promise<MemberResponse[]> {
  const responses = await db
    .select()
    .from(raidMembers)
    .where(
      and(
        isAnyOf(raidMembers.raidId, raidIds),
        isNotNull(raidMembers.response),
      ),
    );
  const sources =
    responses.length > 0 ? await listRaidSources(db, raidIds) : [];
  return responses.filter(
    (response) =>
      !sources.some(
        (source) =>
          source.raidId === response.raidId && hasRungAgain(response, source),
      ),
  );
}

/** The first "False alarm" of any member closes the squad's raid. */
export function getClosedAt(
  raidId: string,
  responses: readonly MemberResponse[],
): number | null {
  const times = responses
    .filter((response) => response.raidId === raidId)
    .flatMap((response) => getClosingTime(response) ?? []);
  return times.length > 0 ? Math.min(...times) : null;
}
