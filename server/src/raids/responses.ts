import {
  findRaidForAlarm,
  isResponseValid,
  RAID_GAP_MS,
  RESEND_ALERT_INTERVAL_MS,
} from '@breachbell/domain';
import { and, eq, isNull, lte, notInArray, or } from 'drizzle-orm';
import { runTransaction, type Database, type Queryable } from '../db/database';
import { raidMembers, raids, squadMembers } from '../db/schema';
import { ApiError } from '../errors';
import { assertIntervalElapsed } from '../limits/assertIntervalElapsed';
import { requireLockedMembership, type Member } from '../squads/membership';
import { matchVisibleRaids } from './queries';
import { storeSquadAlarms, type RaidUpdate } from './squadAlarms';
import { listStandingResponses } from './standingResponses';
import type { RaidReport, RaidResponseInput } from './schemas';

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

async function requireRaid(
  db: Queryable,
  self: Member,
  raidId: string,
): Promise<Raid> {
  const [raid] = await db
    .select()
    .from(raids)
    .where(and(matchVisibleRaids(self), eq(raids.id, raidId)));
  if (!raid) {
    throw new ApiError('notFound', `Raid ${raidId} does not exist`, {
      field: 'raidId',
    });
  }
  return raid;
}

export function saveRaidReport(
  db: Database,
  accountId: string,
  raidId: string,
  report: RaidReport,
): Promise<RaidUpdate> {
  return runTransaction(db, async (transaction) => {
    const membership = await requireLockedMembership(transaction, accountId);
    await requireRaid(transaction, membership.self, raidId);
    await transaction
      .insert(raidMembers)
      .values({ raidId, memberId: membership.self.id, ...report })
      .onConflictDoUpdate({
        target: [raidMembers.raidId, raidMembers.memberId],
        set: report,
      });
    return { raidId, membership, storedAlarms: [] };
  });
}

/** Alerts the member with `memberId`, or else all, unless they have responded. */
export function resendAlert(
  db: Database,
  accountId: string,
  { raidId, memberId }: { raidId: string; memberId?: string },
): Promise<RaidUpdate> {
  return runTransaction(db, async (transaction) => {
    const membership = await requireLockedMembership(transaction, accountId);
    const raid = await requireRaid(transaction, membership.self, raidId);
    if (memberId && !membership.members.some(({ id }) => id === memberId)) {
      throw new ApiError('notFound', `Member ${memberId} does not exist`, {
        field: 'memberId',
      });
    }
    assertIntervalElapsed(
      'resend per raid',
      raid.lastResendAt,
      RESEND_ALERT_INTERVAL_MS,
    );
    const currentTime = Date.now();
    await transaction
      .update(raids)
      .set({ lastResendAt: currentTime })
      .where(eq(raids.id, raidId));
    const respondentIds = (await listStandingResponses(transaction, [raidId]))
      .filter((response) => isResponseValid(response, currentTime))
      .map((response) => response.memberId);
    const storedAlarms = await storeSquadAlarms(
      transaction,
      membership.self,
      { ...raid.lastAlarm, occurredAt: currentTime, raidId, isResend: true },
      and(
        notInArray(squadMembers.id, respondentIds),
        memberId ? eq(squadMembers.id, memberId) : undefined,
      ),
    );
    return { raidId, membership, storedAlarms };
  });
}
