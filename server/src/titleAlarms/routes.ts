import { createRoute } from '@hono/zod-openapi';
import { describeEmptyResponse, describeJsonBody } from '../http/openapi';
import { titleAlarmInputSchema, titleAlarmParamsSchema } from './schemas';

export const saveTitleAlarm = createRoute({
  operationId: 'saveTitleAlarm',
  method: 'put',
  path: '/title-alarms/{alarmId}',
  request: {
    params: titleAlarmParamsSchema,
    body: describeJsonBody(titleAlarmInputSchema),
  },
  responses: describeEmptyResponse(
    "The settings apply to the sharing of the webhook's alarms with this title",
  ),
});

export const deleteTitleAlarm = createRoute({
  operationId: 'deleteTitleAlarm',
  method: 'delete',
  path: '/title-alarms/{alarmId}',
  request: { params: titleAlarmParamsSchema },
  responses: describeEmptyResponse('The settings do not exist any more'),
});
