import { bodyLimit } from 'hono/body-limit';
import { createMiddleware } from 'hono/factory';
import { routePath } from 'hono/route';
import { authenticateSession } from '../accounts/queries';
import { ApiError } from '../errors';
import { getClientAddress } from '../limits/clientAddress';
import { consumeRateLimit } from '../limits/rateLimiters';
import { MAX_MESSAGE_BYTES } from '../limits/sizeLimits';
import type { AppEnv } from './router';

export const logRequest = createMiddleware<AppEnv>(async (c, next) => {
  const startTime = performance.now();
  await next();
  c.env.services.logger.info(
    {
      method: c.req.method,
      // The pattern, because the path of a webhook contains its token.
      route: routePath(c, -1),
      status: c.res.status,
      durationMs: Math.round(performance.now() - startTime),
    },
    'Request completed',
  );
});

export const limitAddressRate = createMiddleware<AppEnv>(async (c, next) => {
  const { config, rateLimiters } = c.env.services;
  const address = getClientAddress(c.env.incoming, config.TRUSTED_PROXY_COUNT);
  await consumeRateLimit(rateLimiters.addressRequests, address);
  c.set('clientAddress', address);
  await next();
});

export const limitBodySize = bodyLimit({
  maxSize: MAX_MESSAGE_BYTES,
  onError: () => {
    throw new ApiError(
      'payloadTooLarge',
      `The limit is ${MAX_MESSAGE_BYTES} bytes per request body`,
      { field: 'body' },
    );
  },
});

export const requireSession = createMiddleware<AppEnv>(async (c, next) => {
  const { db, rateLimiters } = c.env.services;
  const token = c.req.header('Authorization')?.match(/^Bearer +(\S+)$/i)?.[1];
  const accountId = await authenticateSession(db, token);
  await consumeRateLimit(rateLimiters.accountRequests, accountId);
  c.set('accountId', accountId);
  await next();
});
