import { apiErrorSchema } from '../errors';
import type { z } from 'zod';

function describeJson<Schema extends z.ZodType>(
  schema: Schema,
  description: string,
) {
  return { description, content: { 'application/json': { schema } } };
}

export const ERROR_RESPONSES = {
  '4XX': describeJson(apiErrorSchema, 'The request was rejected'),
  '5XX': describeJson(apiErrorSchema, 'The request failed and can be retried'),
};

export function describeJsonBody<Schema extends z.ZodType>(schema: Schema) {
  // Without `required`, a request that has no body skips validation.
  return { required: true, content: { 'application/json': { schema } } };
}

export function describeJsonResponse<Schema extends z.ZodType>(
  schema: Schema,
  description: string,
) {
  return { 200: describeJson(schema, description), ...ERROR_RESPONSES };
}

export function describeEmptyResponse(description: string) {
  return { 204: { description }, ...ERROR_RESPONSES };
}
