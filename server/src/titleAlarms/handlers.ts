import { createRouter } from '../http/router';
import { deleteTitleAlarm, saveTitleAlarm } from './queries';
import * as routes from './routes';

export const titleAlarmsRouter = createRouter();

titleAlarmsRouter.openapi(routes.saveTitleAlarm, async (c) => {
  const key = { accountId: c.var.accountId, id: c.req.valid('param').alarmId };
  await saveTitleAlarm(c.env.services.db, key, c.req.valid('json'));
  return c.body(null, 204);
});

titleAlarmsRouter.openapi(routes.deleteTitleAlarm, async (c) => {
  const key = { accountId: c.var.accountId, id: c.req.valid('param').alarmId };
  await deleteTitleAlarm(c.env.services.db, key);
  return c.body(null, 204);
});
