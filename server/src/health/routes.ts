import { createRoute } from '@hono/zod-openapi';
import { z } from 'zod';
import { describeJsonResponse } from '../http/openapi';

export const getHealth = createRoute({
  operationId: 'getHealth',
  method: 'get',
  path: '/health',
  security: [],
  responses: describeJsonResponse(
    z.object({ status: z.literal('ok') }),
    'The process is running and reaches its database',
  ),
});
