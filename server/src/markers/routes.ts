import { createRoute } from '@hono/zod-openapi';
import { z } from 'zod';
import {
  describeEmptyResponse,
  describeJsonBody,
  describeJsonResponse,
} from '../http/openapi';
import { idSchema } from '../schemas';
import {
  markerInputSchema,
  squadMarkerListSchema,
  squadMarkersQuerySchema,
} from './schemas';

export const listMarkers = createRoute({
  operationId: 'listMarkers',
  method: 'get',
  path: '/markers',
  responses: describeJsonResponse(
    z.object({ markers: z.array(markerInputSchema) }),
    "The account's markers",
  ),
});

export const saveMarker = createRoute({
  operationId: 'saveMarker',
  method: 'post',
  path: '/markers',
  description: 'A version older than the stored `updatedAt` is ignored.',
  request: { body: describeJsonBody(markerInputSchema) },
  responses: describeEmptyResponse('The marker is created or updated'),
});

export const deleteMarker = createRoute({
  operationId: 'deleteMarker',
  method: 'delete',
  path: '/markers/{markerId}',
  request: { params: z.object({ markerId: idSchema }) },
  responses: describeEmptyResponse('The marker ID cannot be used again'),
});

export const listSquadMarkers = createRoute({
  operationId: 'listSquadMarkers',
  method: 'get',
  path: '/squad/markers',
  request: { query: squadMarkersQuerySchema },
  responses: describeJsonResponse(
    squadMarkerListSchema,
    "Other members' shared markers on game servers that the caller has paired",
  ),
});
