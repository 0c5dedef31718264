import { createRouter } from '../http/router';
import { CONTENT_SECURITY_POLICY, INVITE_PAGE } from './invitePage';
import * as routes from './routes';

export const invitationsRouter = createRouter();

invitationsRouter.openapi(routes.getInvitePage, (c) =>
  c.html(INVITE_PAGE, 200, {
    'Content-Security-Policy': CONTENT_SECURITY_POLICY,
  }),
);
