import { createRoute } from '@hono/zod-openapi';
import { z } from 'zod';
import {
  describeEmptyResponse,
  describeJsonResponse,
  ERROR_RESPONSES,
} from '../http/openapi';
import { webhookMessageSchema, webhookSchema } from './schemas';

export const createWebhook = createRoute({
  operationId: 'createWebhook',
  method: 'put',
  path: '/push-route',
  responses: describeJsonResponse(webhookSchema, 'The new or existing webhook'),
});

export const replaceWebhookToken = createRoute({
  operationId: 'replaceWebhookToken',
  method: 'post',
  path: '/push-route/token',
  responses: describeJsonResponse(
    webhookSchema,
    'The webhook with a new token',
  ),
});

export const deleteWebhook = createRoute({
  operationId: 'deleteWebhook',
  method: 'delete',
  path: '/push-route',
  description: 'This is the sign-out request.',
  responses: describeEmptyResponse(
    'The webhook, pending events, connections and credentials are erased',
  ),
});

export const postWebhook = createRoute({
  operationId: 'postWebhook',
  method: 'post',
  path: '/push/{routeToken}',
  description:
    'The webhook, which the app calls the alert link. Field names match in any letter case, and can also be query parameters. Any other method gets 405.',
  security: [],
  request: {
    params: z.object({ routeToken: z.string() }),
    body: {
      required: true,
      content: {
        'application/json': { schema: webhookMessageSchema },
        'application/x-www-form-urlencoded': { schema: webhookMessageSchema },
        'multipart/form-data': { schema: webhookMessageSchema },
        'text/plain': { schema: z.string() },
      },
    },
  },
  responses: {
    202: { description: 'The event is stored for delivery' },
    ...ERROR_RESPONSES,
  },
});
