import { createRoute } from '@hono/zod-openapi';
import { z } from 'zod';
import {
  describeEmptyResponse,
  describeJsonResponse,
  ERROR_RESPONSES,
} from '../http/openapi';
import { pushMessageSchema, pushRouteSchema } from './schemas';

export const createPushRoute = createRoute({
  operationId: 'createPushRoute',
  method: 'put',
  path: '/push-route',
  responses: describeJsonResponse(pushRouteSchema, 'The new or existing route'),
});

export const replaceRouteToken = createRoute({
  operationId: 'replaceRouteToken',
  method: 'post',
  path: '/push-route/token',
  responses: describeJsonResponse(
    pushRouteSchema,
    'The route with a new token',
  ),
});

export const deletePushRoute = createRoute({
  operationId: 'deletePushRoute',
  method: 'delete',
  path: '/push-route',
  description: 'This is the sign-out request.',
  responses: describeEmptyResponse(
    'The route, pending events, connections and credentials are erased',
  ),
});

export const sendPush = createRoute({
  operationId: 'sendPush',
  method: 'post',
  path: '/push/{routeToken}',
  description: 'The alert link.',
  security: [],
  request: {
    params: z.object({ routeToken: z.string().trim() }),
    body: {
      required: true,
      content: {
        'application/json': { schema: pushMessageSchema },
        'application/x-www-form-urlencoded': { schema: pushMessageSchema },
        'multipart/form-data': { schema: pushMessageSchema },
      },
    },
  },
  responses: {
    202: { description: 'The event is stored for delivery' },
    ...ERROR_RESPONSES,
  },
});
