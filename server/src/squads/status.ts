import { and, eq, sql } from 'drizzle-orm';
import { isAnyOf } from '../db/expressions';
import { squadMembers, webhooks } from '../db/schema';
import { listAlarmSources } from './alarmSources';
import { describeMember, findMembership } from './membership';
import type { Member } from './membership';
import type { PhoneReport } from './phoneReport';
import type { SquadStatus } from './schemas';
import type { Queryable } from '../db/database';

/** Sign-out deletes the webhook, and leaves the phone's last report. */
async function listSharedWebhookOwnerIds(db: Queryable, members: Member[]) {
  const accountIds = members
    .filter(({ phoneReport }) => phoneReport?.hasSharedWebhook)
    .map(({ accountId }) => accountId);
  if (accountIds.length === 0) {
    return [];
  }
  const rows = await db
    .select({ accountId: webhooks.accountId })
    .from(webhooks)
    .where(isAnyOf(webhooks.accountId, accountIds));
  return rows.map(({ accountId }) => accountId);
}

export async function getSquadStatus(
  db: Queryable,
  accountId: string,
): Promise<SquadStatus> {
  const membership = await findMembership(db, accountId);
  if (!membership) {
    return { members: [], alarmSources: [] };
  }
  const webhookOwnerIds = await listSharedWebhookOwnerIds(
    db,
    membership.members,
  );
  return {
    members: membership.members.map((member) => ({
      ...describeMember(member, membership.self),
      isConnected: member.isConnected,
      lastContactAt: member.lastContactAt,
      readinessCode: member.phoneReport?.readinessCode ?? null,
      hasSharedWebhook: webhookOwnerIds.includes(member.accountId),
    })),
    alarmSources: await listAlarmSources(db, membership),
  };
}

/** Returns whether `phoneReport` differs from the stored one. */
export async function savePhoneReport(
  db: Queryable,
  accountId: string,
  phoneReport: PhoneReport,
): Promise<boolean> {
  const rows = await db
    .update(squadMembers)
    .set({ phoneReport })
    .where(
      and(
        eq(squadMembers.accountId, accountId),
        sql`${squadMembers.phoneReport} is distinct from ${JSON.stringify(phoneReport)}::jsonb`,
      ),
    )
    .returning({ id: squadMembers.id });
  return rows.length > 0;
}
