import { createRouter } from '../http/router';
import { consumeRateLimit } from '../limits/rateLimiters';
import { createWebhookEvent } from './createWebhookEvent';
import {
  authenticateWebhook,
  deleteWebhook,
  getOrCreateWebhookToken,
  replaceWebhookToken,
} from './queries';
import * as routes from './routes';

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

webhookRouter.openapi(routes.postWebhook, async (c) => {
  const { db, rateLimiters, eventWriter } = c.env.services;
  const accountId = await authenticateWebhook(
    db,
    c.req.valid('param').routeToken,
  );
  await consumeRateLimit(rateLimiters.webhookRequests, accountId);
  // The target that does not match the request's Content-Type is empty.
  const webhookMessage = { ...c.req.valid('json'), ...c.req.valid('form') };
  await eventWriter.writeEvent(createWebhookEvent(accountId, webhookMessage));
  return c.body(null, 202);
});
