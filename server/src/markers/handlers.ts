import { createRouter } from '../http/router';
import { notifySquad } from '../squads/notices';
import { deleteMarker, listMarkers, saveMarker } from './queries';
import * as routes from './routes';
import { listSquadMarkers } from './squadMarkers';

export const markersRouter = createRouter();

markersRouter.openapi(routes.listMarkers, async (c) => {
  const markers = await listMarkers(c.env.services.db, c.var.accountId);
  return c.json({ markers }, 200);
});

markersRouter.openapi(routes.saveMarker, async (c) => {
  const { services } = c.env;
  const { accountId } = c.var;
  const change = await saveMarker(services.db, accountId, c.req.valid('json'));
  if (change.isVisibleToSquad) {
    await notifySquad(services, accountId, 'markers');
  }
  return c.body(null, 204);
});

markersRouter.openapi(routes.deleteMarker, async (c) => {
  const { services } = c.env;
  const { accountId } = c.var;
  const { markerId } = c.req.valid('param');
  const change = await deleteMarker(services.db, accountId, markerId);
  if (change.isVisibleToSquad) {
    await notifySquad(services, accountId, 'markers');
  }
  return c.body(null, 204);
});

markersRouter.openapi(routes.listSquadMarkers, async (c) => {
  const { db } = c.env.services;
  const knownVersions = c.req.valid('query').versions.split(',');
  return c.json(
    await listSquadMarkers(db, c.var.accountId, knownVersions),
    200,
  );
});
