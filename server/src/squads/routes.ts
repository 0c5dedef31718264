import { createRoute } from '@hono/zod-openapi';
import { z } from 'zod';
import {
  describeEmptyResponse,
  describeJsonBody,
  describeJsonResponse,
} from '../http/openapi';
import { idSchema } from '../schemas';
import { phoneReportSchema } from './phoneReport';
import {
  memberChangesSchema,
  memberInputSchema,
  squadInputSchema,
  squadSchema,
  squadStatusSchema,
} from './schemas';

export const getSquad = createRoute({
  operationId: 'getSquad',
  method: 'get',
  path: '/squad',
  responses: describeJsonResponse(
    // `nullable()` on a component generates a client type that omits null.
    z.object({ squad: z.union([squadSchema, z.null()]) }),
    "The account's squad",
  ),
});

export const createSquad = createRoute({
  operationId: 'createSquad',
  method: 'post',
  path: '/squad',
  request: { body: describeJsonBody(squadInputSchema) },
  responses: describeJsonResponse(squadSchema, 'The new squad'),
});

export const joinSquad = createRoute({
  operationId: 'joinSquad',
  method: 'post',
  path: '/squad/members',
  request: { body: describeJsonBody(memberInputSchema) },
  responses: describeJsonResponse(squadSchema, 'The joined squad'),
});

export const updateOwnMember = createRoute({
  operationId: 'updateOwnMember',
  method: 'patch',
  path: '/squad/members/me',
  request: { body: describeJsonBody(memberChangesSchema) },
  responses: describeJsonResponse(squadSchema, 'The squad after the change'),
});

export const replaceInviteCode = createRoute({
  operationId: 'replaceInviteCode',
  method: 'post',
  path: '/squad/invite-code',
  responses: describeJsonResponse(squadSchema, 'The squad with a new code'),
});

export const removeMember = createRoute({
  operationId: 'removeMember',
  method: 'delete',
  path: '/squad/members/{memberId}',
  description:
    "The caller's own ID leaves the squad. Any departure replaces the invite code and unshares the member's markers.",
  request: { params: z.object({ memberId: idSchema }) },
  responses: describeEmptyResponse("The member is not in the caller's squad"),
});

export const getSquadStatus = createRoute({
  operationId: 'getSquadStatus',
  method: 'get',
  path: '/squad/status',
  responses: describeJsonResponse(
    squadStatusSchema,
    'Whose phone would ring, and who watches each shared server. Empty without a squad',
  ),
});

export const savePhoneReport = createRoute({
  operationId: 'savePhoneReport',
  method: 'put',
  path: '/squad/members/me/report',
  request: { body: describeJsonBody(phoneReportSchema) },
  responses: describeEmptyResponse(
    'The report is stored if the account is in a squad',
  ),
});
