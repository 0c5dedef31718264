import { parseNotification } from '@breachbell/companion';
import { z } from 'zod';
import type { Alarm } from '../../types/messages';
import type { PostedNotification } from '../platform/NotificationListener';

/** The Rust+ app uses it for a push whose channel it has not created. */
const FALLBACK_CHANNEL_ID = 'expo_notifications_fallback_notification_channel';

/** The only notifications that are taken. A pairing holds a player token. */
const ALARM_CATEGORIES = [
  { type: 'alarm', channelId: 'alarm' },
  { type: 'death', channelId: 'player' },
];

const bodySchema = z.object({
  type: z.unknown().optional(),
  id: z.unknown().optional(),
});

function parseBody(json: string | null): z.infer<typeof bodySchema> | null {
  try {
    return bodySchema.parse(JSON.parse(json ?? ''));
  } catch {
    return null;
  }
}

/** Returns the push's `channelId` and `body`, or `null` to discard it. */
function restorePushFields({ channelId, body: json }: PostedNotification) {
  const body = parseBody(json);
  if (body === null) {
    const category = ALARM_CATEGORIES.find(
      (item) => item.channelId === channelId,
    );
    return category
      ? { channelId, body: JSON.stringify({ type: category.type }) }
      : null;
  }
  if (body.type !== undefined) {
    const category = ALARM_CATEGORIES.find(({ type }) => type === body.type);
    return category ? { channelId: category.channelId, body: json } : null;
  }
  // A plugin's alarm names a server and no type. News names neither.
  const isChannelUnknown =
    channelId === null || channelId === FALLBACK_CHANNEL_ID;
  return channelId === 'alarm' || (isChannelUnknown && body.id !== undefined)
    ? { channelId: 'alarm', body: json }
    : null;
}

/** Returns the alarm or death that the Rust+ app showed, if it is one. */
export function parsePostedNotification(
  notification: PostedNotification,
): Alarm | null {
  const pushFields = restorePushFields(notification);
  if (!pushFields || notification.isGroupSummary) {
    return null;
  }
  const push = parseNotification({
    ...pushFields,
    title: notification.title,
    message: notification.text,
  });
  return push?.type === 'alarm'
    ? {
        ...push.alarm,
        origin: 'notificationListener',
        entityId: null,
        occurredAt: notification.postedAt,
        senderName: null,
      }
    : null;
}
