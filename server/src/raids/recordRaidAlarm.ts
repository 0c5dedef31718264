import { randomUUID } from 'node:crypto';
import { DUPLICATE_WINDOW_MS, RAID_GAP_MS } from '@breachbell/domain';
import { and, between, desc, eq, gt, lt, or } from 'drizzle-orm';
import { raidAlarms, raids } from '../db/schema';
import type { Queryable } from '../db/database';
import type { AlarmContent } from '../events/storedEvent';

interface RaidScope {
  squadId: string;
  gameServerKey: string;
}

function matchRaidScope({ squadId, gameServerKey }: RaidScope) {
  return and(
    eq(raids.squadId, squadId),
    eq(raids.gameServerKey, gameServerKey),
  );
}

// Each member names a device, and so titles its live alarm, differently.
function getDeduplicationKey({ kind, entityId, title }: AlarmContent): string {
  return kind === 'live' ? `entity:${entityId}` : `title:${title}`;
}

async function findRaidIdOfCopy(
  db: Queryable,
  scope: RaidScope,
  alarmId: string,
  alarm: AlarmContent,
): Promise<string | undefined> {
  const isSameAlarm = and(
    eq(raidAlarms.deduplicationKey, getDeduplicationKey(alarm)),
    between(
      raidAlarms.occurredAt,
      alarm.occurredAt - DUPLICATE_WINDOW_MS,
      alarm.occurredAt + DUPLICATE_WINDOW_MS,
    ),
  );
  const [copy] = await db
    .select({ raidId: raids.id })
    .from(raids)
    .innerJoin(raidAlarms, eq(raidAlarms.raidId, raids.id))
    .where(
      and(
        matchRaidScope(scope),
        gt(raids.lastAlarmAt, alarm.occurredAt - RAID_GAP_MS),
        or(eq(raidAlarms.id, alarmId), isSameAlarm),
      ),
    )
    .limit(1);
  return copy?.raidId;
}

async function extendOrCreateRaid(
  db: Queryable,
  scope: RaidScope,
  alarm: AlarmContent,
): Promise<string> {
  const { occurredAt } = alarm;
  const [raid] = await db
    .select()
    .from(raids)
    .where(
      and(
        matchRaidScope(scope),
        lt(raids.startedAt, occurredAt + RAID_GAP_MS),
        gt(raids.lastAlarmAt, occurredAt - RAID_GAP_MS),
      ),
    )
    .orderBy(desc(raids.lastAlarmAt))
    .limit(1);
  const lastAlarmColumns = { lastAlarmAt: occurredAt, lastAlarm: alarm };
  if (!raid) {
    const id = randomUUID();
    await db
      .insert(raids)
      .values({ id, ...scope, startedAt: occurredAt, ...lastAlarmColumns });
    return id;
  }
  await db
    .update(raids)
    .set(
      occurredAt >= raid.lastAlarmAt
        ? lastAlarmColumns
        : { startedAt: Math.min(raid.startedAt, occurredAt) },
    )
    .where(eq(raids.id, raid.id));
  return raid.id;
}

/** Assigns an alarm to a raid. The transaction must have locked the squad. */
export async function recordRaidAlarm(
  transaction: Queryable,
  scope: RaidScope,
  alarmId: string,
  alarm: AlarmContent,
): Promise<{ raidId: string; isCopy: boolean }> {
  const raidIdOfCopy = await findRaidIdOfCopy(
    transaction,
    scope,
    alarmId,
    alarm,
  );
  if (raidIdOfCopy) {
    return { raidId: raidIdOfCopy, isCopy: true };
  }
  const raidId = await extendOrCreateRaid(transaction, scope, alarm);
  await transaction.insert(raidAlarms).values({
    raidId,
    id: alarmId,
    deduplicationKey: getDeduplicationKey(alarm),
    occurredAt: alarm.occurredAt,
  });
  return { raidId, isCopy: false };
}
