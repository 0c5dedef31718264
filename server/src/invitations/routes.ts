import { INVITE_PATH } from '@breachbell/domain';
import { createRoute } from '@hono/zod-openapi';
import { z } from 'zod';

export const getInvitePage = createRoute({
  operationId: 'getInvitePage',
  method: 'get',
  path: INVITE_PATH,
  security: [],
  responses: {
    200: {
      description:
        "A page that opens the app with the invite code in the URL's fragment",
      content: { 'text/html': { schema: z.string() } },
    },
  },
});
