import { RAID_GAP_MS, RESEND_ALERT_INTERVAL_MS } from '@breachbell/domain';
import { and, eq, isNotNull, isNull, lte, notInArray, or } from 'drizzle-orm';
import { runTransaction, type Database, type Queryable } from '../db/database';
import { raidMembers, raids, squadMembers } from '../db/schema';
import { ApiError } from '../errors';
import { requireLockedMembership } from '../squads/membership';
import { matchVisibleRaids } from './queries';
import { storeSquadAlarms, type RaidUpdate } from './squadAlarms';
import type { RaidResponseInput } from './schemas';

type Raid = typeof raids.$inferSelect;

/** Returns how far `time` is from the raid's alarms or from its last resend. */
function getDistanceMs(raid: Raid, time: number): number {
  return Math.min(
    Math.max(raid.startedAt - time, time - raid.lastAlarmAt, 0),
    Math.abs(time - (raid.lastResendAt ?? Infinity)),
  );
}

function findRaidAtTime(candidates: Raid[], time: number): Raid | undefined {
  return candidates
    .filter((raid) => getDistanceMs(raid, time) < RAID_GAP_MS)
    .sort(
      (raid, other) => getDistanceMs(raid, time) - getDistanceMs(other, time),
    )[0];
}

export function saveRaidResponse(
  db: Database,
  accountId: string,
  { gameServerKey, alarmOccurredAt, response, ...input }: RaidResponseInput,
): Promise<RaidUpdate> {
  const respondedAt = Math.min(input.respondedAt, Date.now());
  return runTransaction(db, async (transaction) => {
    const membership = await requireLockedMembership(transaction, accountId);
    const candidates = await transaction
      .select()
      .from(raids)
      .where(
        and(
          matchVisibleRaids(membership.self),
          eq(raids.gameServerKey, gameServerKey),
        ),
      );
    const raid = findRaidAtTime(candidates, alarmOccurredAt);
    if (!raid) {
      throw new ApiError(
        'notFound',
        `No raid on ${gameServerKey} covers alarmOccurredAt ${alarmOccurredAt}`,
        { field: 'alarmOccurredAt' },
      );
    }
    await transaction
      .insert(raidMembers)
      .values({
        raidId: raid.id,
        memberId: membership.self.id,
        response,
        respondedAt,
      })
      .onConflictDoUpdate({
        target: [raidMembers.raidId, raidMembers.memberId],
        set: { response, respondedAt },
        setWhere: or(
          isNull(raidMembers.respondedAt),
          lte(raidMembers.respondedAt, respondedAt),
        ),
      });
    return { raidId: raid.id, membership, storedAlarms: [] };
  });
}

function assertResendAllowed(
  { lastResendAt }: Raid,
  currentTime: number,
): void {
  const retryAfterMs =
    (lastResendAt ?? 0) + RESEND_ALERT_INTERVAL_MS - currentTime;
  if (retryAfterMs > 0) {
    throw new ApiError(
      'rateLimited',
      `The limit is 1 resend per raid in ${RESEND_ALERT_INTERVAL_MS / 1000} s`,
      { retryAfterMs },
    );
  }
}

function selectRespondentIds(db: Queryable, raidId: string) {
  return db
    .select({ memberId: raidMembers.memberId })
    .from(raidMembers)
    .where(
      and(eq(raidMembers.raidId, raidId), isNotNull(raidMembers.response)),
    );
}

export function resendAlert(
  db: Database,
  accountId: string,
  raidId: string,
): Promise<RaidUpdate> {
  return runTransaction(db, async (transaction) => {
    const membership = await requireLockedMembership(transaction, accountId);
    const [raid] = await transaction
      .select()
      .from(raids)
      .where(and(matchVisibleRaids(membership.self), eq(raids.id, raidId)));
    if (!raid) {
      throw new ApiError('notFound', `Raid ${raidId} does not exist`, {
        field: 'raidId',
      });
    }
    const currentTime = Date.now();
    assertResendAllowed(raid, currentTime);
    await transaction
      .update(raids)
      .set({ lastResendAt: currentTime })
      .where(eq(raids.id, raidId));
    const storedAlarms = await storeSquadAlarms(
      transaction,
      membership.self,
      { ...raid.lastAlarm, occurredAt: currentTime, raidId, isResend: true },
      notInArray(squadMembers.id, selectRespondentIds(transaction, raidId)),
    );
    return { raidId, membership, storedAlarms };
  });
}
