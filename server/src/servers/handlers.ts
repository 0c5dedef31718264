import { createRouter } from '../http/router';
import { notifySquad } from '../squads/notices';
import { deleteServer, listServers, saveServer } from './queries';
import * as routes from './routes';

export const serversRouter = createRouter();

serversRouter.openapi(routes.listServers, async (c) => {
  const servers = await listServers(c.env.services.db, c.var.accountId);
  return c.json({ servers }, 200);
});

serversRouter.openapi(routes.saveServer, async (c) => {
  const { db, connectionManager } = c.env.services;
  const key = { accountId: c.var.accountId, ...c.req.valid('param') };
  const change = await saveServer(db, key, c.req.valid('json'));
  if (change.hasNewAddress) {
    await connectionManager.announceDisconnection(key);
  } else {
    await connectionManager.reloadSettings(key);
  }
  if (change.hasNewIdentity) {
    // The identity decides which members see which shared markers.
    await notifySquad(c.env.services, key.accountId, 'markers');
  }
  return c.body(null, 204);
});

serversRouter.openapi(routes.deleteServer, async (c) => {
  const { db, connectionManager } = c.env.services;
  const { accountId } = c.var;
  await deleteServer(db, { accountId, ...c.req.valid('param') });
  connectionManager.announceChange(accountId);
  await notifySquad(c.env.services, accountId, 'markers');
  return c.body(null, 204);
});
