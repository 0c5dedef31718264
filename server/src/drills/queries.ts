import { randomUUID } from 'node:crypto';
import { and, eq, inArray } from 'drizzle-orm';
import { runTransaction, type Database, type Queryable } from '../db/database';
import { drillMembers, drills, squadMembers } from '../db/schema';
import { assertIntervalElapsed } from '../limits/assertIntervalElapsed';
import { storeSquadAlarms } from '../raids/squadAlarms';
import {
  describeMember,
  findMembership,
  requireLockedMembership,
} from '../squads/membership';
import type { Drill, DrillReport } from './schemas';
import type { StoredAlarm } from '../events/storedEvent';

const MIN_DRILL_INTERVAL_MS = 60_000;

export async function findDrill(
  db: Queryable,
  accountId: string,
): Promise<Drill | null> {
  const membership = await findMembership(db, accountId);
  if (!membership) {
    return null;
  }
  const rows = await db
    .select({ drill: drills, report: drillMembers, member: squadMembers })
    .from(drills)
    .innerJoin(drillMembers, eq(drillMembers.drillId, drills.id))
    .innerJoin(squadMembers, eq(squadMembers.id, drillMembers.memberId))
    .where(eq(drills.squadId, membership.squadId))
    .orderBy(squadMembers.joinedAt, squadMembers.id);
  const members = rows.map(({ member, report }) => ({
    ...describeMember(member, membership.self),
    alertOutcome: report.alertOutcome,
    respondedAt: report.respondedAt,
  }));
  const drill = rows[0]?.drill;
  return drill ? { id: drill.id, startedAt: drill.startedAt, members } : null;
}

/** Replaces the squad's drill, and returns the alarms to send. */
export function startDrill(
  db: Database,
  accountId: string,
): Promise<StoredAlarm[]> {
  return runTransaction(db, async (transaction) => {
    const { squadId, self, members } = await requireLockedMembership(
      transaction,
      accountId,
    );
    const [previousDrill] = await transaction
      .delete(drills)
      .where(eq(drills.squadId, squadId))
      .returning();
    assertIntervalElapsed(
      'drill per squad',
      previousDrill?.startedAt ?? null,
      MIN_DRILL_INTERVAL_MS,
    );
    const drill = { id: randomUUID(), squadId, startedAt: Date.now() };
    const teammates = members.filter(({ id }) => id !== self.id);
    if (teammates.length === 0) {
      return [];
    }
    await transaction.insert(drills).values(drill);
    await transaction
      .insert(drillMembers)
      .values(teammates.map(({ id }) => ({ drillId: drill.id, memberId: id })));
    return storeSquadAlarms(transaction, self, {
      kind: 'plugin',
      gameServer: { gameServerId: null, ip: null, port: null, name: '' },
      entityId: null,
      title: 'Drill, not a raid',
      message: `${self.displayName} is checking who would wake up.`,
      occurredAt: drill.startedAt,
      raidId: drill.id,
      isResend: false,
      isTest: true,
    });
  });
}

/** Returns whether the drill still exists and rang the account. */
export async function saveDrillReport(
  db: Queryable,
  accountId: string,
  drillId: string,
  { alertOutcome, respondedAt }: DrillReport,
): Promise<boolean> {
  const memberId = db
    .select({ id: squadMembers.id })
    .from(squadMembers)
    .where(eq(squadMembers.accountId, accountId));
  const rows = await db
    .update(drillMembers)
    .set({
      alertOutcome,
      respondedAt: respondedAt && Math.min(respondedAt, Date.now()),
    })
    .where(
      and(
        eq(drillMembers.drillId, drillId),
        inArray(drillMembers.memberId, memberId),
      ),
    )
    .returning({ drillId: drillMembers.drillId });
  return rows.length > 0;
}
