import { API_VERSION, SERVICE_NAME } from '@breachbell/domain';
import { sql } from 'drizzle-orm';
import { createRouter } from '../http/router';
import * as routes from './routes';

export const healthRouter = createRouter();

healthRouter.openapi(routes.getHealth, async (c) => {
  await c.env.services.db.execute(sql`select 1`);
  return c.json(
    { status: 'ok', service: SERVICE_NAME, apiVersion: API_VERSION } as const,
    200,
  );
});
