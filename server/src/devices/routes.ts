import { createRoute } from '@hono/zod-openapi';
import { z } from 'zod';
import { describeEmptyResponse, describeJsonBody } from '../http/openapi';
import { deviceInputSchema, deviceParamsSchema } from './schemas';

export const saveDevice = createRoute({
  operationId: 'saveDevice',
  method: 'put',
  path: '/servers/{serverId}/devices/{entityId}',
  request: {
    params: deviceParamsSchema,
    body: describeJsonBody(deviceInputSchema),
  },
  responses: describeEmptyResponse('The device is created or updated'),
});

export const deleteDevice = createRoute({
  operationId: 'deleteDevice',
  method: 'delete',
  path: '/servers/{serverId}/devices/{entityId}',
  request: { params: deviceParamsSchema },
  responses: describeEmptyResponse('The device does not exist any more'),
});

export const setSwitchValue = createRoute({
  operationId: 'setSwitchValue',
  method: 'put',
  path: '/servers/{serverId}/devices/{entityId}/value',
  request: {
    params: deviceParamsSchema,
    body: describeJsonBody(z.object({ value: z.boolean() })),
  },
  responses: describeEmptyResponse('The game server accepted the value'),
});
