import { createRoute } from '@hono/zod-openapi';
import { describeEmptyResponse, describeJsonBody } from '../http/openapi';
import { alarmTestInputSchema, alarmTestParamsSchema } from './schemas';

const path = '/servers/{serverId}/alarm-tests/{testId}';

export const saveAlarmTest = createRoute({
  operationId: 'saveAlarmTest',
  method: 'put',
  path,
  description:
    'Starts a test, or renews it for 30 s and at most 10 minutes in all. The first trip of each listed alarm is neither shared nor forwarded.',
  request: {
    params: alarmTestParamsSchema,
    body: describeJsonBody(alarmTestInputSchema),
  },
  responses: describeEmptyResponse('The test is stored'),
});

export const endAlarmTest = createRoute({
  operationId: 'endAlarmTest',
  method: 'delete',
  path,
  request: { params: alarmTestParamsSchema },
  responses: describeEmptyResponse('The test has ended'),
});
