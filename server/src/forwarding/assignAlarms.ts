import {
  DUPLICATE_WINDOW_MS,
  extendRaidPeriod,
  findRaidForAlarm,
  getAlarmKey,
  getClosingTime,
  getRaidServerKey,
  type AlarmKind,
} from '@breachbell/domain';
import { and, eq, inArray, isNull, lte } from 'drizzle-orm';
import { forwardedRaids, forwardings, pendingForwards } from '../db/schema';
import type { ForwardedAlarm } from './schemas';
import type { Queryable } from '../db/database';
import type { RaidResponseInput } from '../raids/schemas';

const MAX_ALARM_KEYS_PER_RAID = 100;
const MAX_ALARMS_PER_TRANSACTION = 50;

type ForwardedRaid = typeof forwardedRaids.$inferSelect;

function matchServer(accountId: string, serverKey: string) {
  return and(
    eq(forwardedRaids.accountId, accountId),
    eq(forwardedRaids.serverKey, serverKey),
  );
}

/** After a teammate's "False alarm", the squad's next raid has another ID. */
function canBelongToRaid(alarm: ForwardedAlarm, raid: ForwardedRaid): boolean {
  return (
    alarm.squadRaidId === null ||
    raid.squadRaidId === null ||
    alarm.squadRaidId === raid.squadRaidId
  );
}

/** A push whose device is known counts as that device's broadcast. */
function getMatchingKind({ kind, entityId }: ForwardedAlarm): AlarmKind {
  return kind === 'smartAlarm' && entityId !== null ? 'live' : kind;
}

/** The broadcast and the push of one trip can arrive in either order. */
function isCounterpartOfLastAlarm(
  alarm: ForwardedAlarm,
  raid: ForwardedRaid,
): boolean {
  const kinds = [getMatchingKind(alarm), raid.lastAlarmKind];
  return (
    kinds.includes('live') &&
    kinds.includes('smartAlarm') &&
    Math.abs(alarm.occurredAt - raid.lastAlarmAt) <= DUPLICATE_WINDOW_MS
  );
}

/** Returns the ID of the raid that `alarm` starts or is new to, else `null`. */
async function recordAlarm(
  transaction: Queryable,
  accountId: string,
  alarm: ForwardedAlarm,
): Promise<string | null> {
  const { gameServer, occurredAt, squadRaidId } = alarm;
  const serverKey = getRaidServerKey(gameServer);
  const raids = await transaction
    .select()
    .from(forwardedRaids)
    .where(matchServer(accountId, serverKey));
  const raid = findRaidForAlarm(
    raids.filter((candidate) => canBelongToRaid(alarm, candidate)),
    occurredAt,
    ({ closedAt }) => closedAt,
  );
  if (!raid) {
    const [newRaid] = await transaction
      .insert(forwardedRaids)
      .values({
        accountId,
        serverKey,
        squadRaidId,
        startedAt: occurredAt,
        lastAlarmAt: occurredAt,
        lastAlarmKind: getMatchingKind(alarm),
        alarmKeys: [getAlarmKey(alarm)],
      })
      .returning({ id: forwardedRaids.id });
    return newRaid?.id ?? null;
  }
  const isCounterpart = isCounterpartOfLastAlarm(alarm, raid);
  const alarmKeys = new Set([...raid.alarmKeys, getAlarmKey(alarm)]);
  await transaction
    .update(forwardedRaids)
    .set({
      ...extendRaidPeriod(raid, occurredAt),
      squadRaidId: squadRaidId ?? raid.squadRaidId,
      // A matched push must not also match the next device's broadcast.
      lastAlarmKind: isCounterpart ? 'live' : getMatchingKind(alarm),
      alarmKeys: [...alarmKeys].slice(-MAX_ALARM_KEYS_PER_RAID),
    })
    .where(eq(forwardedRaids.id, raid.id));
  const isRepeat = raid.alarmKeys.includes(getAlarmKey(alarm));
  return isCounterpart || isRepeat ? null : raid.id;
}

/**
 * Assigns a batch of unassigned alarms to raids, and deletes the repeats.
 * Returns whether there were any.
 */
export async function assignNextAlarms(
  transaction: Queryable,
): Promise<boolean> {
  const isUnassigned = isNull(pendingForwards.raidId);
  const lockedRows = await transaction
    .select({ accountId: forwardings.accountId })
    .from(forwardings)
    .where(
      inArray(
        forwardings.accountId,
        transaction
          .select({ accountId: pendingForwards.accountId })
          .from(pendingForwards)
          .where(isUnassigned),
      ),
    )
    .limit(MAX_ALARMS_PER_TRANSACTION)
    .for('update', { skipLocked: true });
  if (lockedRows.length === 0) {
    return false;
  }
  const accountIds = lockedRows.map(({ accountId }) => accountId);
  const rows = await transaction
    .select()
    .from(pendingForwards)
    .where(and(inArray(pendingForwards.accountId, accountIds), isUnassigned))
    .orderBy(pendingForwards.id)
    .limit(MAX_ALARMS_PER_TRANSACTION);
  for (const { id, accountId, alarm } of rows) {
    const raidId = await recordAlarm(transaction, accountId, alarm);
    const isThisRow = eq(pendingForwards.id, id);
    await (raidId === null
      ? transaction.delete(pendingForwards).where(isThisRow)
      : transaction.update(pendingForwards).set({ raidId }).where(isThisRow));
  }
  return true;
}

/** After the player's "False alarm", the next alarm starts a raid and a post. */
export async function applyRaidResponse(
  db: Queryable,
  accountId: string,
  response: RaidResponseInput,
): Promise<void> {
  const closedAt = getClosingTime(response);
  if (closedAt !== null) {
    await db
      .update(forwardedRaids)
      .set({ closedAt })
      .where(
        and(
          matchServer(accountId, response.gameServerKey.toLowerCase()),
          isNull(forwardedRaids.closedAt),
          lte(forwardedRaids.startedAt, closedAt),
        ),
      );
  }
}
