import { createRouter } from '../http/router';
import { requireServer } from '../servers/queries';
import { saveCredentials } from './queries';
import * as routes from './routes';

export const connectionsRouter = createRouter();

connectionsRouter.openapi(routes.saveCredentials, async (c) => {
  const { services } = c.env;
  const key = { accountId: c.var.accountId, ...c.req.valid('param') };
  await saveCredentials(services, key, c.req.valid('json'));
  services.connectionManager.announceChange(key.accountId);
  return c.body(null, 204);
});

connectionsRouter.openapi(routes.getMap, async (c) => {
  const { db, gameRequests } = c.env.services;
  const key = { accountId: c.var.accountId, ...c.req.valid('param') };
  await requireServer(db, key);
  return c.json(await gameRequests.getMap(key), 200);
});

connectionsRouter.openapi(routes.getTeam, async (c) => {
  const { db, gameRequests } = c.env.services;
  const key = { accountId: c.var.accountId, ...c.req.valid('param') };
  await requireServer(db, key);
  return c.json(await gameRequests.getTeam(key), 200);
});
