import { ApiError } from '../errors';
import { createRouter } from '../http/router';
import { consumeRateLimit } from '../limits/rateLimiters';
import { createWebhookEvent } from './createWebhookEvent';
import { parseWebhookMessage } from './parseWebhookMessage';
import {
  authenticateWebhook,
  deleteWebhook,
  getOrCreateWebhookToken,
  replaceWebhookToken,
} from './queries';
import { parseFormFields, readBodyFields } from './readBodyFields';
import * as routes from './routes';

const WEBHOOK_PATH = '/push/:routeToken';

export const webhookRouter = createRouter();

webhookRouter.openapi(routes.createWebhook, async (c) => {
  const { db, cipher } = c.env.services;
  const routeToken = await getOrCreateWebhookToken(db, cipher, c.var.accountId);
  return c.json({ routeToken }, 200);
});

webhookRouter.openapi(routes.replaceWebhookToken, async (c) => {
  const { db, cipher } = c.env.services;
  const routeToken = await replaceWebhookToken(db, cipher, c.var.accountId);
  return c.json({ routeToken }, 200);
});

webhookRouter.openapi(routes.deleteWebhook, async (c) => {
  const { db, connectionManager } = c.env.services;
  await deleteWebhook(db, c.var.accountId);
  connectionManager.announceChange(c.var.accountId);
  return c.body(null, 204);
});

// `openapi()` would parse the body by its Content-Type, which senders get wrong.
webhookRouter.openAPIRegistry.registerPath(routes.postWebhook);
webhookRouter.post(WEBHOOK_PATH, async (c) => {
  const { db, rateLimiters, eventWriter } = c.env.services;
  const accountId = await authenticateWebhook(
    db,
    c.req.param('routeToken').trim(),
  );
  await consumeRateLimit(rateLimiters.webhookRequests, accountId);
  const webhookMessage = parseWebhookMessage([
    ...parseFormFields(new URL(c.req.url).search.slice(1)),
    ...(await readBodyFields(c.req.raw)),
  ]);
  const event = createWebhookEvent(accountId, webhookMessage);
  if (!(await eventWriter.writeEvent(event))) {
    throw new ApiError(
      'databaseUnavailable',
      'The queue of unsaved events is full',
    );
  }
  return c.body(null, 202);
});

// Chat apps request a pasted link for its preview, which must not ring a phone.
webhookRouter.all(WEBHOOK_PATH, (c) => {
  c.header('Allow', 'POST');
  throw new ApiError(
    'methodNotAllowed',
    `Use POST to send an alarm to this alert link, not ${c.req.method}`,
  );
});
