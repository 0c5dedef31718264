import { randomUUID } from 'node:crypto';
import {
  parseNotification,
  type GameNotification,
} from '@breachbell/companion';
import { createFieldError } from '../errors';
import { createStoredAlarm, type StoredEvent } from '../events/storedEvent';
import { composeAlarmText } from './composeAlarmText';
import type { WebhookMessage } from './schemas';

const BODY_REQUIREMENTS = {
  alarm: 'must be a JSON object',
  pairing:
    'must be a JSON object with type, playerId, playerToken and either id or ip and port; a device also needs entityId and entityType',
};

function getBodyText(body: WebhookMessage['body']): string | undefined {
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
function convertToNotification(
  webhookMessage: WebhookMessage,
): GameNotification {
  const { channelId, serverName, body } = webhookMessage;
  const { title, message } = composeAlarmText(webhookMessage);
  if (channelId) {
    return { channelId, title, message, body: getBodyText(body) };
  }
  if (!title) {
    throw createFieldError(
      'title',
      'is required unless message, content, text, body or embeds has text',
    );
  }
  return {
    channelId: 'alarm',
    title,
    message,
    body: JSON.stringify({ name: serverName }),
  };
}

export function createWebhookEvent(
  accountId: string,
  webhookMessage: WebhookMessage,
): StoredEvent {
  const notification = parseNotification(convertToNotification(webhookMessage));
  if (!notification) {
    throw createFieldError(
      'body',
      BODY_REQUIREMENTS[webhookMessage.channelId ?? 'alarm'],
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
  return createStoredAlarm(accountId, 'webhook', {
    ...notification.alarm,
    entityId: null,
    occurredAt,
    isTest: webhookMessage.isTest ?? false,
  });
}
