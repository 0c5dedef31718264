import { RAID_GAP_MS } from '@breachbell/domain';
import { and, desc, eq, gt, isNotNull, min } from 'drizzle-orm';
import { isAnyOf } from '../db/expressions';
import { events, raidMembers, raids, squadMembers } from '../db/schema';
import {
  describeMember,
  findMembership,
  type Member,
} from '../squads/membership';
import { getClosedAt, listStandingResponses } from './standingResponses';
import type { SquadRaid } from './schemas';
import type { Queryable } from '../db/database';

const RECENT_RAID_AGE_MS = 24 * 3_600_000;
const MAX_RECENT_RAID_COUNT = 50;

export function listRaidMembers(db: Queryable, raidIds: string[]) {
  return db
    .selectDistinct({ accountId: squadMembers.accountId })
    .from(raids)
    .innerJoin(squadMembers, eq(squadMembers.squadId, raids.squadId))
    .where(isAnyOf(raids.id, raidIds));
}

/** A member sees recent raids, except those that closed before they joined. */
export function matchVisibleRaids({ squadId, joinedAt }: Member) {
  const minTime = Math.max(
    Date.now() - RECENT_RAID_AGE_MS,
    joinedAt - RAID_GAP_MS,
  );
  return and(eq(raids.squadId, squadId), gt(raids.lastAlarmAt, minTime));
}

async function loadAcknowledgementTimes(db: Queryable, raidIds: string[]) {
  const rows = await db
    .select({
      raidId: events.raidId,
      accountId: events.accountId,
      time: min(events.acknowledgedAt),
    })
    .from(events)
    .where(
      and(isAnyOf(events.raidId, raidIds), isNotNull(events.acknowledgedAt)),
    )
    .groupBy(events.raidId, events.accountId);
  return new Map(
    rows.map(({ raidId, accountId, time }) => [`${raidId}/${accountId}`, time]),
  );
}

async function loadReports(db: Queryable, raidIds: string[]) {
  const rows = await db
    .select()
    .from(raidMembers)
    .where(isAnyOf(raidMembers.raidId, raidIds));
  return new Map(rows.map((row) => [`${row.raidId}/${row.memberId}`, row]));
}

function getEarliestTime(times: (number | null | undefined)[]): number | null {
  const knownTimes = times.filter((time) => typeof time === 'number');
  return knownTimes.length > 0 ? Math.min(...knownTimes) : null;
}

export async function listRaids(
  db: Queryable,
  accountId: string,
): Promise<SquadRaid[]> {
  const membership = await findMembership(db, accountId);
  if (!membership) {
    return [];
  }
  const raidRows = await db
    .select()
    .from(raids)
    .where(matchVisibleRaids(membership.self))
    .orderBy(desc(raids.lastAlarmAt))
    .limit(MAX_RECENT_RAID_COUNT);
  const raidIds = raidRows.map((raid) => raid.id);
  const acknowledgementTimes = await loadAcknowledgementTimes(db, raidIds);
  const reports = await loadReports(db, raidIds);
  const responses = await listStandingResponses(db, raidIds);

  return raidRows.map((raid) => ({
    id: raid.id,
    gameServerKey: raid.gameServerKey,
    gameServer: raid.lastAlarm.gameServer,
    startedAt: raid.startedAt,
    lastAlarmAt: raid.lastAlarmAt,
    lastResendAt: raid.lastResendAt,
    closedAt: getClosedAt(raid.id, responses),
    members: membership.members.map((member) => {
      const report = reports.get(`${raid.id}/${member.id}`);
      const response = responses.find(
        ({ raidId, memberId }) => raidId === raid.id && memberId === member.id,
      );
      const acknowledgedAt = acknowledgementTimes.get(
        `${raid.id}/${member.accountId}`,
      );
      return {
        ...describeMember(member, membership.self),
        deliveredAt: getEarliestTime([acknowledgedAt, report?.reportedAt]),
        response: response?.response ?? null,
        respondedAt: response?.respondedAt ?? null,
        alertOutcome: report?.alertOutcome ?? null,
        note: report?.note ?? null,
      };
    }),
  }));
}
