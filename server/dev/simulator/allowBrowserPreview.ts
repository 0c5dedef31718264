import { cors } from 'hono/cors';

const LOOPBACK_ORIGIN =
  /^http:\/\/(?:localhost|127\.0\.0\.1|\[::1\])(?::\d+)?$/;

export const allowBrowserPreview = cors({
  origin: (origin) => (LOOPBACK_ORIGIN.test(origin) ? origin : null),
  exposeHeaders: ['Date', 'Retry-After'],
});
