import { createRoute } from '@hono/zod-openapi';
import { z } from 'zod';
import {
  describeEmptyResponse,
  describeJsonBody,
  describeJsonResponse,
} from '../http/openapi';
import { idSchema } from '../schemas';
import {
  alarmInputSchema,
  raidReportSchema,
  raidResponseInputSchema,
  squadRaidSchema,
} from './schemas';

export const uploadAlarm = createRoute({
  operationId: 'uploadAlarm',
  method: 'post',
  path: '/alarms',
  request: { body: describeJsonBody(alarmInputSchema) },
  responses: describeEmptyResponse(
    "The alarm is shared with the squad if the account's settings allow it",
  ),
});

export const listRaids = createRoute({
  operationId: 'listRaids',
  method: 'get',
  path: '/squad/raids',
  responses: describeJsonResponse(
    z.object({ raids: z.array(squadRaidSchema) }),
    "The squad's recent raids, newest first",
  ),
});

export const saveRaidResponse = createRoute({
  operationId: 'saveRaidResponse',
  method: 'post',
  path: '/squad/responses',
  request: { body: describeJsonBody(raidResponseInputSchema) },
  responses: describeEmptyResponse(
    'The response is stored for the raid that covers `alarmOccurredAt`',
  ),
});

export const resendAlert = createRoute({
  operationId: 'resendAlert',
  method: 'post',
  path: '/squad/raids/{raidId}/resend',
  request: { params: z.object({ raidId: idSchema }) },
  responses: describeEmptyResponse(
    'The other members without a response are alerted again',
  ),
});

export const resendAlertToMember = createRoute({
  operationId: 'resendAlertToMember',
  method: 'post',
  path: '/squad/raids/{raidId}/members/{memberId}/resend',
  request: { params: z.object({ raidId: idSchema, memberId: idSchema }) },
  responses: describeEmptyResponse(
    "The member is alerted again unless they have responded. It shares the raid's resend limit",
  ),
});

export const saveRaidReport = createRoute({
  operationId: 'saveRaidReport',
  method: 'patch',
  path: '/squad/raids/{raidId}/members/me',
  request: {
    params: z.object({ raidId: idSchema }),
    body: describeJsonBody(raidReportSchema),
  },
  responses: describeEmptyResponse('The given fields are shown to the squad'),
});
