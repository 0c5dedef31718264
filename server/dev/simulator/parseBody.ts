import { HTTPException } from 'hono/http-exception';
import { z } from 'zod';
import type { HonoRequest } from 'hono';

/** Validates a JSON body, or answers 400. An empty body is read as `{}`. */
export async function parseBody<Schema extends z.ZodType>(
  request: HonoRequest,
  schema: Schema,
): Promise<z.output<Schema>> {
  const text = await request.text();
  try {
    return schema.parse(JSON.parse(text || '{}'));
  } catch (error) {
    const message =
      error instanceof z.ZodError
        ? error.issues
            .map(
              (issue) => `${issue.path.join('.') || 'body'}: ${issue.message}`,
            )
            .join('; ')
        : 'body must be valid JSON';
    throw new HTTPException(400, { message });
  }
}
