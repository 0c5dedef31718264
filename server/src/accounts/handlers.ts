import { createRouter } from '../http/router';
import { consumeRateLimit } from '../limits/rateLimiters';
import { notifySquad } from '../squads/notices';
import { eraseAccount } from './eraseAccount';
import { createAccount } from './queries';
import * as routes from './routes';
import { verifySignupKey } from './signupKey';
import { transferMembership } from './transferMembership';

export const accountsRouter = createRouter();

accountsRouter.openapi(routes.createSession, async (c) => {
  const { config, db, rateLimiters } = c.env.services;
  await consumeRateLimit(rateLimiters.newAccounts, c.var.clientAddress);
  if (config.SIGNUP_KEY !== undefined) {
    await verifySignupKey(db, config.SIGNUP_KEY, c.req.valid('json').signupKey);
  }
  return c.json(await createAccount(db), 200);
});

accountsRouter.openapi(routes.deleteAccount, async (c) => {
  await eraseAccount(c.env.services, c.var.accountId);
  return c.body(null, 204);
});

accountsRouter.openapi(routes.mergeAccount, async (c) => {
  const { services } = c.env;
  const { targetAccountId, leftSquadName } = await transferMembership(
    services.db,
    c.var.accountId,
    c.req.valid('json').targetSessionToken,
  );
  await eraseAccount(services, c.var.accountId);
  if (targetAccountId !== null) {
    await notifySquad(services, targetAccountId, 'members');
  }
  return c.json({ leftSquadName }, 200);
});
