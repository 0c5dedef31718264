import { gameMapSchema, teamSchema } from '@breachbell/companion';
import { createRoute } from '@hono/zod-openapi';
import {
  describeEmptyResponse,
  describeJsonBody,
  describeJsonResponse,
} from '../http/openapi';
import { serverParamsSchema } from '../servers/schemas';
import { credentialsSchema } from './schemas';

export const saveCredentials = createRoute({
  operationId: 'saveCredentials',
  method: 'put',
  path: '/servers/{serverId}/credentials',
  description:
    'Precedes `server:connect`. Changed credentials restart the connection.',
  request: {
    params: serverParamsSchema,
    body: describeJsonBody(credentialsSchema),
  },
  responses: describeEmptyResponse('The credentials are stored'),
});

export const getMap = createRoute({
  operationId: 'getMap',
  method: 'get',
  path: '/servers/{serverId}/map',
  request: { params: serverParamsSchema },
  responses: describeJsonResponse(
    gameMapSchema.meta({ id: 'GameMap' }),
    'The map, requested from the game server',
  ),
});

export const getTeam = createRoute({
  operationId: 'getTeam',
  method: 'get',
  path: '/servers/{serverId}/team',
  request: { params: serverParamsSchema },
  responses: describeJsonResponse(
    teamSchema.meta({ id: 'Team' }),
    'The team, requested from the game server',
  ),
});
