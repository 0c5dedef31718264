import { createRouter } from '../http/router';
import { consumeRateLimit } from '../limits/rateLimiters';
import { createPushEvent } from './createPushEvent';
import {
  authenticateRoute,
  deletePushRoute,
  getOrCreateRouteToken,
  replaceRouteToken,
} from './queries';
import * as routes from './routes';

export const pushRouter = createRouter();

pushRouter.openapi(routes.createPushRoute, async (c) => {
  const { db, cipher } = c.env.services;
  const routeToken = await getOrCreateRouteToken(db, cipher, c.var.accountId);
  return c.json({ routeToken }, 200);
});

pushRouter.openapi(routes.replaceRouteToken, async (c) => {
  const { db, cipher } = c.env.services;
  const routeToken = await replaceRouteToken(db, cipher, c.var.accountId);
  return c.json({ routeToken }, 200);
});

pushRouter.openapi(routes.deletePushRoute, async (c) => {
  const { db, connectionManager } = c.env.services;
  await deletePushRoute(db, c.var.accountId);
  connectionManager.announceChange(c.var.accountId);
  return c.body(null, 204);
});

pushRouter.openapi(routes.sendPush, async (c) => {
  const { db, rateLimiters, eventWriter } = c.env.services;
  const accountId = await authenticateRoute(
    db,
    c.req.valid('param').routeToken,
  );
  await consumeRateLimit(rateLimiters.pushes, accountId);
  // The target that does not match the request's Content-Type is empty.
  const pushMessage = { ...c.req.valid('json'), ...c.req.valid('form') };
  await eventWriter.writeEvent(createPushEvent(accountId, pushMessage));
  return c.body(null, 202);
});
