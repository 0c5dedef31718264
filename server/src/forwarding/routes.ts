import { createRoute } from '@hono/zod-openapi';
import {
  describeEmptyResponse,
  describeJsonBody,
  describeJsonResponse,
} from '../http/openapi';
import { forwardingInputSchema, forwardingStateSchema } from './schemas';

export const getForwarding = createRoute({
  operationId: 'getForwarding',
  method: 'get',
  path: '/forwarding',
  responses: describeJsonResponse(
    forwardingStateSchema,
    'Where raids are forwarded, if anywhere',
  ),
});

export const saveForwarding = createRoute({
  operationId: 'saveForwarding',
  method: 'put',
  path: '/forwarding',
  request: { body: describeJsonBody(forwardingInputSchema) },
  responses: describeJsonResponse(
    forwardingStateSchema,
    'The address has replaced the previous one',
  ),
});

export const deleteForwarding = createRoute({
  operationId: 'deleteForwarding',
  method: 'delete',
  path: '/forwarding',
  responses: describeEmptyResponse('The address and unsent alarms are erased'),
});

export const testForwarding = createRoute({
  operationId: 'testForwarding',
  method: 'post',
  path: '/forwarding/test',
  responses: describeJsonResponse(
    forwardingStateSchema,
    "`lastResult` is the test's result, also if it failed",
  ),
});
