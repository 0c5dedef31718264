import { z } from 'zod';
import { parseBody } from '../parseBody';
import type { Handler } from 'hono';

export const emptyBodySchema = z.strictObject({});

/** `steamId` defaults to the player who signed in last. */
export const playerBodySchema = z.strictObject({
  steamId: z.string().optional(),
});

/** Creates a handler that validates the body, runs `action` and answers 204. */
export function createAction<Schema extends z.ZodType>(
  schema: Schema,
  action: (
    body: z.output<Schema>,
    pathParameters: Partial<Record<string, string>>,
  ) => void | Promise<void>,
): Handler {
  return async (context) => {
    await action(await parseBody(context.req, schema), context.req.param());
    return context.body(null, 204);
  };
}
