import { parseNotification } from '@breachbell/companion';
import { z } from 'zod';
import type { PushMessage } from '../../types/messages';
import type { RemoteClock } from '../time/RemoteClock';

const CHANNEL_IDS = new Map([
  [1001, 'pairing'],
  [1003, 'player'],
  [1004, 'alarm'],
]);

const entrySchema = z.object({
  notificationId: z.union([z.number(), z.string()]).transform(String),
  date: z
    .string()
    // The service sends 7 fractional digits, and ECMAScript specifies 3.
    .transform((date) => Date.parse(date.replace(/(\.\d{3})\d+/, '$1')))
    .pipe(z.number()),
  channel: z.number(),
  title: z.unknown().optional(),
  body: z.unknown().optional(),
  data: z.unknown().optional(),
  serverId: z.unknown().optional(),
});

type HistoryEntry = z.infer<typeof entrySchema>;

function convertToMessage(
  entry: HistoryEntry,
  clock: RemoteClock,
  backlogEndTime: number,
): PushMessage | null {
  const notification = parseNotification({
    channelId: CHANNEL_IDS.get(entry.channel),
    title: entry.title,
    message: entry.body,
    body: entry.data,
    serverId: entry.serverId,
  });
  if (!notification) {
    return null;
  }
  const origin = 'companionHistory';
  const occurredAt = clock.convertToLocalTime(entry.date);
  const header = {
    upstreamId: entry.notificationId,
    isBacklog: occurredAt < backlogEndTime,
  };
  if (notification.type === 'alarm') {
    return {
      ...header,
      type: 'alarm',
      payload: {
        ...notification.alarm,
        origin,
        occurredAt,
        entityId: null,
        senderName: null,
      },
    };
  }
  const pairedAt = clock.convertToRemoteTime(occurredAt);
  return {
    ...header,
    type: 'pairing',
    payload: { ...notification.pairing, origin, occurredAt, pairedAt },
  };
}

/** Returns the alarms, deaths and pairings, oldest first. Skips invalid entries. */
export function parseHistory(
  entries: readonly unknown[],
  clock: RemoteClock,
  backlogEndTime: number,
): PushMessage[] {
  return entries
    .flatMap((entry) => entrySchema.safeParse(entry).data ?? [])
    .sort((first, second) => first.date - second.date)
    .flatMap((entry) => convertToMessage(entry, clock, backlogEndTime) ?? []);
}
