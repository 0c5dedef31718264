import { and, eq, ne, type SQL } from 'drizzle-orm';
import { events, forwardings, webhooks, squadMembers } from '../db/schema';
import {
  createStoredAlarm,
  type AlarmContent,
  type StoredAlarm,
} from '../events/storedEvent';
import { enqueueForward } from '../forwarding/queries';
import { notifyMembers } from '../squads/notices';
import type { Queryable } from '../db/database';
import type { EventDelivery } from '../events/EventDelivery';
import type { SocketServer } from '../realtime/types';
import type { Member, Membership } from '../squads/membership';

/** The result of a transaction, to be published after its commit. */
export interface RaidUpdate {
  raidId: string;
  membership: Membership;
  storedAlarms: StoredAlarm[];
}

export function publishRaidUpdate(
  { io, eventDelivery }: { io: SocketServer; eventDelivery: EventDelivery },
  update: RaidUpdate | null,
): void {
  if (update) {
    eventDelivery.sendNewEvents(update.storedAlarms);
    notifyMembers(io, update.membership.members, 'raids');
  }
}

/** Version 1.0 of the app never acknowledges a kind that it does not know. */
function describeKind({ kind }: AlarmContent) {
  if (kind !== 'death' && kind !== 'destroyed') {
    return {};
  }
  return { kind: 'plugin' as const, cause: kind };
}

/** Stores `alarm` for the sender's teammates who have a webhook, which sign-out deletes. */
export async function storeSquadAlarms(
  transaction: Queryable,
  sender: Member,
  alarm: AlarmContent & { raidId: string; isResend: boolean; isTest?: boolean },
  recipientCondition?: SQL,
): Promise<StoredAlarm[]> {
  const recipients = await transaction
    .select({
      memberId: squadMembers.id,
      accountId: squadMembers.accountId,
      forwardingAccountId: forwardings.accountId,
    })
    .from(squadMembers)
    .innerJoin(webhooks, eq(webhooks.accountId, squadMembers.accountId))
    .leftJoin(forwardings, eq(forwardings.accountId, squadMembers.accountId))
    .where(
      and(
        eq(squadMembers.squadId, sender.squadId),
        ne(squadMembers.id, sender.id),
        recipientCondition,
      ),
    );
  const storedAlarms = recipients.map(({ memberId, accountId }) => ({
    memberId,
    ...createStoredAlarm(accountId, 'squad', {
      ...alarm,
      ...describeKind(alarm),
      senderName: sender.displayName,
    }),
  }));
  if (storedAlarms.length > 0) {
    await transaction.insert(events).values(
      storedAlarms.map((event) => ({
        ...event,
        id: event.payload.eventId,
        // The `raidId` of a test is that of a drill.
        raidId: alarm.isTest ? null : alarm.raidId,
        senderId: sender.id,
        payload: JSON.stringify(event.payload),
      })),
    );
  }
  const forwardingAccountIds = recipients.flatMap(
    ({ forwardingAccountId }) => forwardingAccountId ?? [],
  );
  if (forwardingAccountIds.length > 0 && !alarm.isResend && !alarm.isTest) {
    await enqueueForward(transaction, forwardingAccountIds, {
      ...alarm,
      squadRaidId: alarm.raidId,
    });
  }
  return storedAlarms;
}
