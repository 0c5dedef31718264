import { ApiError } from '../errors';
import { createRouter } from '../http/router';
import { deleteDevice, findDevice, saveDevice } from './queries';
import * as routes from './routes';

export const devicesRouter = createRouter();

devicesRouter.openapi(routes.saveDevice, async (c) => {
  const { db, connectionManager } = c.env.services;
  const key = { accountId: c.var.accountId, ...c.req.valid('param') };
  await saveDevice(db, key, c.req.valid('json'));
  await connectionManager.reloadSettings(key);
  return c.body(null, 204);
});

devicesRouter.openapi(routes.deleteDevice, async (c) => {
  const { db, connectionManager } = c.env.services;
  const key = { accountId: c.var.accountId, ...c.req.valid('param') };
  await deleteDevice(db, key);
  await connectionManager.reloadSettings(key);
  return c.body(null, 204);
});

devicesRouter.openapi(routes.setSwitchValue, async (c) => {
  const { db, gameRequests } = c.env.services;
  const key = { accountId: c.var.accountId, ...c.req.valid('param') };
  const device = await findDevice(db, key);
  if (device?.type !== 'switch') {
    throw new ApiError('notFound', `Switch ${key.entityId} does not exist`, {
      field: 'entityId',
    });
  }
  await gameRequests.setSwitchValue(key, c.req.valid('json').value);
  return c.body(null, 204);
});
