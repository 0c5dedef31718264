import { createRoute } from '@hono/zod-openapi';
import { z } from 'zod';
import {
  describeEmptyResponse,
  describeJsonBody,
  describeJsonResponse,
} from '../http/openapi';
import { idSchema } from '../schemas';
import { drillReportSchema, drillSchema } from './schemas';

export const getDrill = createRoute({
  operationId: 'getDrill',
  method: 'get',
  path: '/squad/drill',
  responses: describeJsonResponse(
    z.object({ drill: z.union([drillSchema, z.null()]) }),
    "The squad's latest drill",
  ),
});

export const startDrill = createRoute({
  operationId: 'startDrill',
  method: 'post',
  path: '/squad/drill',
  responses: describeEmptyResponse(
    'The other members get an alarm with `isTest`, which belongs to no raid',
  ),
});

export const saveDrillReport = createRoute({
  operationId: 'saveDrillReport',
  method: 'put',
  path: '/squad/drills/{drillId}/members/me',
  request: {
    params: z.object({ drillId: idSchema }),
    body: describeJsonBody(drillReportSchema),
  },
  responses: describeEmptyResponse(
    'The report is stored if this is the latest drill and it rang the caller',
  ),
});
