import { and, eq, ne, type SQL } from 'drizzle-orm';
import { events, pushRoutes, squadMembers } from '../db/schema';
import {
  createAlarmEvent,
  type AlarmContent,
  type AlarmEvent,
} from '../events/storedEvent';
import { notifyMembers } from '../squads/notices';
import type { Queryable } from '../db/database';
import type { Services } from '../services';
import type { Member, Membership } from '../squads/membership';

/** The result of a transaction, to be published after its commit. */
export interface RaidUpdate {
  raidId: string;
  membership: Membership;
  alarmEvents: AlarmEvent[];
}

export function publishRaidUpdate(
  { io, eventDelivery }: Pick<Services, 'io' | 'eventDelivery'>,
  update: RaidUpdate | null,
): void {
  if (update) {
    eventDelivery.sendNewEvents(update.alarmEvents);
    notifyMembers(io, update.membership.members, 'raids');
  }
}

/** Stores `alarm` for the sender's teammates who have a push route. */
export async function storeSquadAlarms(
  transaction: Queryable,
  sender: Member,
  alarm: AlarmContent & { raidId: string; isResend: boolean },
  recipientCondition?: SQL,
): Promise<AlarmEvent[]> {
  const recipients = await transaction
    .select({ memberId: squadMembers.id, accountId: squadMembers.accountId })
    .from(squadMembers)
    .innerJoin(pushRoutes, eq(pushRoutes.accountId, squadMembers.accountId))
    .where(
      and(
        eq(squadMembers.squadId, sender.squadId),
        ne(squadMembers.id, sender.id),
        recipientCondition,
      ),
    );
  const alarmEvents = recipients.map(({ memberId, accountId }) => ({
    memberId,
    ...createAlarmEvent(accountId, 'squad', {
      ...alarm,
      senderName: sender.displayName,
    }),
  }));
  if (alarmEvents.length > 0) {
    await transaction.insert(events).values(
      alarmEvents.map((event) => ({
        ...event,
        id: event.payload.eventId,
        raidId: alarm.raidId,
        payload: JSON.stringify(event.payload),
      })),
    );
  }
  return alarmEvents;
}
