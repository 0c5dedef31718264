import { randomUUID } from 'node:crypto';
import {
  parseNotification,
  type GameNotification,
} from '@breachbell/companion';
import { createFieldError } from '../errors';
import { createAlarmEvent, type StoredEvent } from '../events/storedEvent';
import type { PushMessage } from './schemas';

const BODY_REQUIREMENTS = {
  alarm: 'must be a JSON object',
  pairing:
    'must be a JSON object with type, playerId, playerToken and either id or ip and port; a device also needs entityId and entityType',
};

function getBodyText(body: PushMessage['body']): string | undefined {
  if (typeof body !== 'object') {
    return body;
  }
  // Parsing the request has already rounded a bare 17-digit number.
  if (typeof body.playerId === 'number') {
    throw createFieldError('body.playerId', 'must be a string');
  }
  return JSON.stringify(body);
}

/** Converts the short form to the game's notification for a plugin alarm. */
function convertToNotification(pushMessage: PushMessage): GameNotification {
  const { channelId, title, message, serverName, body } = pushMessage;
  if (channelId) {
    return { channelId, title, message, body: getBodyText(body) };
  }
  if (!title?.trim()) {
    throw createFieldError('title', 'is required');
  }
  return {
    channelId: 'alarm',
    title,
    message,
    body: JSON.stringify({ name: serverName }),
  };
}

export function createPushEvent(
  accountId: string,
  pushMessage: PushMessage,
): StoredEvent {
  const notification = parseNotification(convertToNotification(pushMessage));
  if (!notification) {
    throw createFieldError(
      'body',
      BODY_REQUIREMENTS[pushMessage.channelId ?? 'alarm'],
    );
  }
  const occurredAt = Date.now();
  if (notification.type === 'pairing') {
    const { pairing } = notification;
    return {
      accountId,
      name: 'pairing',
      payload: { eventId: randomUUID(), occurredAt, pairing },
    };
  }
  return createAlarmEvent(accountId, 'webhook', {
    ...notification.alarm,
    entityId: null,
    occurredAt,
    isTest: pushMessage.isTest ?? false,
  });
}
