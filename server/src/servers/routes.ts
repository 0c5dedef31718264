import { createRoute } from '@hono/zod-openapi';
import { z } from 'zod';
import {
  describeEmptyResponse,
  describeJsonBody,
  describeJsonResponse,
} from '../http/openapi';
import { serverInputSchema, serverParamsSchema, serverSchema } from './schemas';

export const listServers = createRoute({
  operationId: 'listServers',
  method: 'get',
  path: '/servers',
  responses: describeJsonResponse(
    z.object({ servers: z.array(serverSchema) }),
    "The account's servers",
  ),
});

export const saveServer = createRoute({
  operationId: 'saveServer',
  method: 'put',
  path: '/servers/{serverId}',
  description:
    'A changed address erases the credentials and stops the connection.',
  request: {
    params: serverParamsSchema,
    body: describeJsonBody(serverInputSchema),
  },
  responses: describeEmptyResponse('The server is created or updated'),
});

export const deleteServer = createRoute({
  operationId: 'deleteServer',
  method: 'delete',
  path: '/servers/{serverId}',
  request: { params: serverParamsSchema },
  responses: describeEmptyResponse(
    'The server and its devices, markers and connection do not exist any more',
  ),
});
