import { INVITE_PATH } from '@breachbell/domain';
import { except } from 'hono/combine';
import { accountsRouter } from './accounts/handlers';
import { alarmTestsRouter } from './alarmTests/handlers';
import { connectionsRouter } from './connections/handlers';
import { devicesRouter } from './devices/handlers';
import { drillsRouter } from './drills/handlers';
import { ApiError } from './errors';
import { forwardingRouter } from './forwarding/handlers';
import { healthRouter } from './health/handlers';
import { handleError } from './http/errorHandler';
import {
  limitAddressRate,
  limitBodySize,
  logRequest,
  requireSession,
} from './http/middleware';
import { createRequestQueue } from './http/queueRequests';
import { createRouter } from './http/router';
import { invitationsRouter } from './invitations/handlers';
import { markersRouter } from './markers/handlers';
import { raidsRouter } from './raids/handlers';
import { serversRouter } from './servers/handlers';
import { squadsRouter } from './squads/handlers';
import { titleAlarmsRouter } from './titleAlarms/handlers';
import { webhookRouter } from './webhook/handlers';
import type { MiddlewareHandler } from 'hono';

const PUBLIC_PATHS = ['/health', '/auth/session', '/push/*', INVITE_PATH];
// These wait for another host instead of the database.
const OUTBOUND_PATHS = [
  '/servers/:serverId/map',
  '/servers/:serverId/team',
  '/servers/:serverId/devices/:entityId/value',
  '/forwarding/test',
];

export function createApp(extraMiddleware: MiddlewareHandler[] = []) {
  const app = createRouter();
  app.use(
    ...extraMiddleware,
    logRequest,
    limitAddressRate,
    limitBodySize,
    except(PUBLIC_PATHS, requireSession),
    except([...PUBLIC_PATHS, ...OUTBOUND_PATHS], createRequestQueue()),
  );

  app.route('/', healthRouter);
  app.route('/', accountsRouter);
  app.route('/', serversRouter);
  app.route('/', connectionsRouter);
  app.route('/', devicesRouter);
  app.route('/', titleAlarmsRouter);
  app.route('/', alarmTestsRouter);
  app.route('/', webhookRouter);
  app.route('/', forwardingRouter);
  app.route('/', markersRouter);
  app.route('/', squadsRouter);
  app.route('/', raidsRouter);
  app.route('/', drillsRouter);
  app.route('/', invitationsRouter);

  app.onError(handleError);
  app.notFound((c) =>
    handleError(
      new ApiError('notFound', 'No route has this method and path'),
      c,
    ),
  );
  return app;
}
