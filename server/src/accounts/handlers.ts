import { createRouter } from '../http/router';
import { consumeRateLimit } from '../limits/rateLimiters';
import { eraseAccount } from './eraseAccount';
import { createAccount } from './queries';
import * as routes from './routes';

export const accountsRouter = createRouter();

accountsRouter.openapi(routes.createSession, async (c) => {
  const { db, rateLimiters } = c.env.services;
  await consumeRateLimit(rateLimiters.newAccounts, c.var.clientAddress);
  return c.json(await createAccount(db), 200);
});

accountsRouter.openapi(routes.deleteAccount, async (c) => {
  await eraseAccount(c.env.services, c.var.accountId);
  return c.body(null, 204);
});
