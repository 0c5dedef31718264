import { randomUUID } from 'node:crypto';
import {
  extendRaidPeriod,
  findRaidForAlarm,
  getAlarmKey,
  getDuplicateWindowMs,
  RAID_GAP_MS,
} from '@breachbell/domain';
import { and, between, eq, gt, or, type SQL } from 'drizzle-orm';
import { raidAlarms, raids } from '../db/schema';
import {
  getClosedAt,
  listStandingResponses,
  TEXT_KEY_PREFIX,
} from './standingResponses';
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

function isDeviceText({ kind, entityId }: AlarmContent): boolean {
  return kind === 'smartAlarm' && entityId !== null;
}

function getDeduplicationKey(alarm: AlarmContent): string {
  return (isDeviceText(alarm) ? TEXT_KEY_PREFIX : '') + getAlarmKey(alarm);
}

function matchConcurrentAlarm(key: string, { kind, occurredAt }: AlarmContent) {
  const windowMs = getDuplicateWindowMs(kind);
  return and(
    eq(raidAlarms.deduplicationKey, key),
    between(
      raidAlarms.occurredAt,
      occurredAt - windowMs,
      occurredAt + windowMs,
    ),
  );
}

async function findRecordedAlarm(
  db: Queryable,
  scope: RaidScope,
  { occurredAt }: AlarmContent,
  condition: SQL | undefined,
) {
  const [row] = await db
    .select({ raidId: raids.id, occurredAt: raidAlarms.occurredAt })
    .from(raids)
    .innerJoin(raidAlarms, eq(raidAlarms.raidId, raids.id))
    .where(
      and(
        matchRaidScope(scope),
        gt(raids.lastAlarmAt, occurredAt - RAID_GAP_MS),
        condition,
      ),
    )
    .limit(1);
  return row;
}

async function findRaid(db: Queryable, scope: RaidScope, occurredAt: number) {
  const recentRaids = await db
    .select()
    .from(raids)
    .where(
      and(
        matchRaidScope(scope),
        gt(raids.lastAlarmAt, occurredAt - RAID_GAP_MS),
      ),
    );
  const raidIds = recentRaids.map(({ id }) => id);
  const responses =
    raidIds.length > 0 ? await listStandingResponses(db, raidIds) : [];
  return findRaidForAlarm(recentRaids, occurredAt, ({ id }) =>
    getClosedAt(id, responses),
  );
}

async function extendOrCreateRaid(
  db: Queryable,
  scope: RaidScope,
  alarm: AlarmContent,
): Promise<string> {
  const { occurredAt } = alarm;
  const raid = await findRaid(db, scope, occurredAt);
  if (!raid) {
    const id = randomUUID();
    await db.insert(raids).values({
      id,
      ...scope,
      startedAt: occurredAt,
      lastAlarmAt: occurredAt,
      lastAlarm: alarm,
    });
    return id;
  }
  await db
    .update(raids)
    .set({
      ...extendRaidPeriod(raid, occurredAt),
      lastAlarm: occurredAt >= raid.lastAlarmAt ? alarm : undefined,
    })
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
  const deduplicationKey = getDeduplicationKey(alarm);
  const copy = await findRecordedAlarm(
    transaction,
    scope,
    alarm,
    or(
      eq(raidAlarms.id, alarmId),
      matchConcurrentAlarm(deduplicationKey, alarm),
    ),
  );
  if (copy) {
    return { raidId: copy.raidId, isCopy: true };
  }
  // A text takes the time of its broadcast, so that it cannot start a raid.
  const broadcast = isDeviceText(alarm)
    ? await findRecordedAlarm(
        transaction,
        scope,
        alarm,
        matchConcurrentAlarm(getAlarmKey(alarm), alarm),
      )
    : undefined;
  const { occurredAt } = broadcast ?? alarm;
  const raidId = await extendOrCreateRaid(transaction, scope, {
    ...alarm,
    occurredAt,
  });
  await transaction
    .insert(raidAlarms)
    .values({ raidId, id: alarmId, deduplicationKey, occurredAt });
  return { raidId, isCopy: false };
}
