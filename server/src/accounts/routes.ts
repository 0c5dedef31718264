import { createRoute } from '@hono/zod-openapi';
import { z } from 'zod';
import { describeEmptyResponse, describeJsonResponse } from '../http/openapi';
import { idSchema } from '../schemas';

const sessionSchema = z
  .object({ appAccountId: idSchema, sessionToken: z.string() })
  .meta({ id: 'Session' });

export const createSession = createRoute({
  operationId: 'createSession',
  method: 'post',
  path: '/auth/session',
  security: [],
  responses: describeJsonResponse(sessionSchema, 'A new anonymous account'),
});

export const deleteAccount = createRoute({
  operationId: 'deleteAccount',
  method: 'delete',
  path: '/account',
  responses: describeEmptyResponse('The account and all its data are erased'),
});
