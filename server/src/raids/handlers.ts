import { applyRaidResponse } from '../forwarding/assignAlarms';
import { createRouter } from '../http/router';
import { listRaids } from './queries';
import { resendAlert, saveRaidReport, saveRaidResponse } from './responses';
import * as routes from './routes';
import { shareUploadedAlarm } from './shareAlarm';
import { publishRaidUpdate } from './squadAlarms';

export const raidsRouter = createRouter();

raidsRouter.openapi(routes.uploadAlarm, async (c) => {
  const { services } = c.env;
  const alarm = c.req.valid('json');
  const update = await shareUploadedAlarm(services.db, c.var.accountId, alarm);
  publishRaidUpdate(services, update);
  return c.body(null, 204);
});

raidsRouter.openapi(routes.listRaids, async (c) => {
  const raids = await listRaids(c.env.services.db, c.var.accountId);
  return c.json({ raids }, 200);
});

raidsRouter.openapi(routes.saveRaidResponse, async (c) => {
  const { services } = c.env;
  const response = c.req.valid('json');
  // It comes first, because a raid that no squad shares ends in `notFound`.
  await applyRaidResponse(services.db, c.var.accountId, response);
  const update = await saveRaidResponse(services.db, c.var.accountId, response);
  publishRaidUpdate(services, update);
  return c.body(null, 204);
});

raidsRouter.openapi(routes.resendAlert, async (c) => {
  const { services } = c.env;
  const update = await resendAlert(
    services.db,
    c.var.accountId,
    c.req.valid('param'),
  );
  publishRaidUpdate(services, update);
  return c.body(null, 204);
});

raidsRouter.openapi(routes.resendAlertToMember, async (c) => {
  const { services } = c.env;
  const update = await resendAlert(
    services.db,
    c.var.accountId,
    c.req.valid('param'),
  );
  publishRaidUpdate(services, update);
  return c.body(null, 204);
});

raidsRouter.openapi(routes.saveRaidReport, async (c) => {
  const { services } = c.env;
  const { raidId } = c.req.valid('param');
  const update = await saveRaidReport(
    services.db,
    c.var.accountId,
    raidId,
    c.req.valid('json'),
  );
  publishRaidUpdate(services, update);
  return c.body(null, 204);
});
