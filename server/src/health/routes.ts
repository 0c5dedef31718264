import { SERVICE_NAME } from '@breachbell/domain';
import { createRoute } from '@hono/zod-openapi';
import { z } from 'zod';
import { describeJsonResponse } from '../http/openapi';

export const getHealth = createRoute({
  operationId: 'getHealth',
  method: 'get',
  path: '/health',
  security: [],
  responses: describeJsonResponse(
    z.object({
      status: z.literal('ok'),
      service: z.literal(SERVICE_NAME),
      apiVersion: z.int(),
    }),
    'The process is running and reaches its database',
  ),
});
