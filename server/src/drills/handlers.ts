import { createRouter } from '../http/router';
import { notifySquad } from '../squads/notices';
import { findDrill, saveDrillReport, startDrill } from './queries';
import * as routes from './routes';

export const drillsRouter = createRouter();

drillsRouter.openapi(routes.getDrill, async (c) => {
  const drill = await findDrill(c.env.services.db, c.var.accountId);
  return c.json({ drill }, 200);
});

drillsRouter.openapi(routes.startDrill, async (c) => {
  const { services } = c.env;
  services.eventDelivery.sendNewEvents(
    await startDrill(services.db, c.var.accountId),
  );
  await notifySquad(services, c.var.accountId, 'drill');
  return c.body(null, 204);
});

drillsRouter.openapi(routes.saveDrillReport, async (c) => {
  const { services } = c.env;
  const { drillId } = c.req.valid('param');
  if (
    await saveDrillReport(
      services.db,
      c.var.accountId,
      drillId,
      c.req.valid('json'),
    )
  ) {
    await notifySquad(services, c.var.accountId, 'drill');
  }
  return c.body(null, 204);
});
