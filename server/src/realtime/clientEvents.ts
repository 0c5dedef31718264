import { deleteConnection } from '../connections/queries';
import { createValidationError, createFieldError } from '../errors';
import { consumeRateLimit } from '../limits/rateLimiters';
import { reportError } from '../reportError';
import { clientEventsSchema, type Acknowledgement } from './schemas';
import type { PhoneSocket } from './types';
import type { Services } from '../services';
import type { z } from 'zod';

const payloadSchemas = clientEventsSchema.shape;

function parsePayload<Payload>(
  schema: z.ZodType<Payload>,
  payload: unknown,
): Payload {
  const result = schema.safeParse(payload);
  if (!result.success) {
    throw createValidationError(result.error);
  }
  return result.data;
}

async function handleEvent(
  services: Services,
  socket: PhoneSocket,
  name: unknown,
  payload: unknown,
): Promise<void> {
  const { db, connectionManager, eventDelivery, watches } = services;
  const { accountId } = socket.data;

  switch (name) {
    case 'server:connect': {
      const { serverId } = parsePayload(payloadSchemas[name], payload);
      return connectionManager.requestConnection({ accountId, serverId });
    }
    case 'server:disconnect': {
      const { serverId } = parsePayload(payloadSchemas[name], payload);
      await deleteConnection(db, { accountId, serverId });
      return connectionManager.announceDisconnection({ accountId, serverId });
    }
    case 'server:watch': {
      const { serverId, topics } = parsePayload(payloadSchemas[name], payload);
      return watches.setTopics(socket, serverId, topics);
    }
    case 'event:ack': {
      const { eventId } = parsePayload(payloadSchemas[name], payload);
      void eventDelivery.acknowledgeEvent({ accountId, eventId });
      return;
    }
    default:
      throw createFieldError(
        'event',
        `must be one of ${Object.keys(payloadSchemas).join(', ')}`,
      );
  }
}

export function registerClientEvents(
  services: Services,
  socket: PhoneSocket,
): void {
  const { logger, rateLimiters } = services;
  let previousEvent: Promise<unknown> = Promise.resolve();

  socket.onAny(async (name: unknown, ...args: unknown[]) => {
    const acknowledgement: Acknowledgement = { error: null };
    try {
      await consumeRateLimit(
        rateLimiters.socketMessages,
        socket.data.accountId,
      );
      // Sequential, so that `server:disconnect` cannot overtake
      // `server:connect`.
      const currentEvent = previousEvent.then(() =>
        handleEvent(services, socket, name, args[0]),
      );
      previousEvent = Promise.allSettled([currentEvent]);
      await currentEvent;
    } catch (error) {
      acknowledgement.error = reportError(error, logger).details;
    }
    const callback = args.at(-1);
    if (typeof callback === 'function') {
      callback(acknowledgement);
    }
  });
}
