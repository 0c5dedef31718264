import {
  findRaidForAlarm,
  isResponseValid,
  RAID_GAP_MS,
  RESEND_ALERT_INTERVAL_MS,
} from '@breachbell/domain';
import { and, eq, isNull, lte, notInArray, or } from 'drizzle-orm';
import { runTransaction, type Database } from '../db/database';
import { raidMembers, raids, squadMembers } from '../db/schema';
import { ApiError } from '../errors';
import { requireLockedMembership } from '../squads/membership';
import { matchVisibleRaids } from './queries';
import { storeSquadAlarms, type RaidUpdate } from './squadAlarms';
import { listStandingResponses } from './standingResponses';
import type { RaidResponseInput } from './schemas';

type Raid = typeof raids.$inferSelect;

/** A phone that only got a resend knows the raid by the time of that resend. */
function findRaidAtTime(candidates: Raid[], time: number): Raid | undefined {
  return (
    // A closed raid still takes the responses of the other members.
    findRaidForAlarm(candidates, time, () => null) ??
    candidates.find(
      ({ lastResendAt }) =>
        lastResendAt !== null && Math.abs(time - lastResendAt) < RAID_GAP_MS,
    )
  );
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
    const respondentIds = (await listStandingResponses(transaction, [raidId]))
      .filter((response) => isResponseValid(response, currentTime))
      .map(({ memberId }) => memberId);
    const storedAlarms = await storeSquadAlarms(
      transaction,
      membership.self,
      { ...raid.lastAlarm, occurredAt: currentTime, raidId, isResend: true },
      notInArray(squadMembers.id, respondentIds),
    );
    return { raidId, membership, storedAlarms };
  });
}
