import { MAX_SIGNUP_KEY_LENGTH } from '@breachbell/domain';
import { createRoute } from '@hono/zod-openapi';
import { z } from 'zod';
import { allowEmptyBody } from '../http/allowEmptyBody';
import {
  describeEmptyResponse,
  describeJsonBody,
  describeJsonResponse,
} from '../http/openapi';
import { idSchema } from '../schemas';

const sessionSchema = z
  .object({ appAccountId: idSchema, sessionToken: z.string() })
  .meta({ id: 'Session' });

const signupSchema = z
  .object({
    signupKey: z
      .string()
      .max(MAX_SIGNUP_KEY_LENGTH)
      .optional()
      .describe('SIGNUP_KEY or a valid invite code, if the backend has a key'),
  })
  .meta({ id: 'Signup' });

export const createSession = createRoute({
  operationId: 'createSession',
  method: 'post',
  path: '/auth/session',
  security: [],
  middleware: allowEmptyBody,
  request: { body: { ...describeJsonBody(signupSchema), required: false } },
  responses: describeJsonResponse(sessionSchema, 'A new anonymous account'),
});

export const deleteAccount = createRoute({
  operationId: 'deleteAccount',
  method: 'delete',
  path: '/account',
  responses: describeEmptyResponse('The account and all its data are erased'),
});

export const mergeAccount = createRoute({
  operationId: 'mergeAccount',
  method: 'post',
  path: '/account/merge',
  request: {
    body: describeJsonBody(z.object({ targetSessionToken: z.string() })),
  },
  responses: describeJsonResponse(
    z.object({
      leftSquadName: z
        .string()
        .nullable()
        .describe("The account's squad, if the target is in a different one"),
    }),
    'The account is erased. The target has its squad membership, unless it had one',
  ),
});
