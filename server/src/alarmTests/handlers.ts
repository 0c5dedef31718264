import { createRouter } from '../http/router';
import { endAlarmTest, saveAlarmTest } from './queries';
import * as routes from './routes';

export const alarmTestsRouter = createRouter();

alarmTestsRouter.openapi(routes.saveAlarmTest, async (c) => {
  const key = { accountId: c.var.accountId, ...c.req.valid('param') };
  await saveAlarmTest(c.env.services.db, key, c.req.valid('json').alarmKeys);
  return c.body(null, 204);
});

alarmTestsRouter.openapi(routes.endAlarmTest, async (c) => {
  const key = { accountId: c.var.accountId, ...c.req.valid('param') };
  await endAlarmTest(c.env.services.db, key);
  return c.body(null, 204);
});
