import { createMiddleware } from 'hono/factory';

/** Without it, an empty body with a JSON content type fails as malformed JSON. */
export const allowEmptyBody = createMiddleware(async (c, next) => {
  if ((await c.req.text()) === '') {
    c.req.raw.headers.delete('Content-Type');
  }
  await next();
});
