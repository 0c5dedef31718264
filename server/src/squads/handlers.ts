import { ApiError } from '../errors';
import { createRouter } from '../http/router';
import { consumeRateLimit } from '../limits/rateLimiters';
import { getOrCreateWebhookToken } from '../webhook/queries';
import { notifyMembers, notifySquad } from './notices';
import {
  createSquad,
  findSquad,
  joinSquad,
  removeMember,
  replaceInviteCode,
  updateOwnMember,
} from './queries';
import * as routes from './routes';
import { getSquadStatus, savePhoneReport } from './status';
import type { Squad } from './schemas';
import type { Services } from '../services';

/** Notifies the account's squad of a change, and returns its new state. */
async function publishSquad(
  services: Services,
  accountId: string,
): Promise<Squad> {
  await notifySquad(services, accountId, 'members');
  const squad = await findSquad(services.db, accountId);
  if (!squad) {
    throw new ApiError('notFound', 'The account was removed from the squad');
  }
  return squad;
}

/**
 * An account without a webhook counts as signed out and gets no squad alarm. A
 * new phone joins before it has created its own.
 */
async function enableSquadAlarms(
  { db, cipher }: Services,
  accountId: string,
): Promise<void> {
  await getOrCreateWebhookToken(db, cipher, accountId);
}

export const squadsRouter = createRouter();

squadsRouter.openapi(routes.getSquad, async (c) => {
  const squad = await findSquad(c.env.services.db, c.var.accountId);
  return c.json({ squad }, 200);
});

squadsRouter.openapi(routes.createSquad, async (c) => {
  const { services } = c.env;
  await enableSquadAlarms(services, c.var.accountId);
  await createSquad(services.db, c.var.accountId, c.req.valid('json'));
  return c.json(await publishSquad(services, c.var.accountId), 200);
});

squadsRouter.openapi(routes.joinSquad, async (c) => {
  const { services } = c.env;
  const { accountId, clientAddress } = c.var;
  await consumeRateLimit(services.rateLimiters.accountJoins, accountId);
  await consumeRateLimit(services.rateLimiters.addressJoins, clientAddress);
  await enableSquadAlarms(services, accountId);
  const formerMembers = await joinSquad(
    services.db,
    accountId,
    c.req.valid('json'),
  );
  notifyMembers(services.io, formerMembers, 'members');
  return c.json(await publishSquad(services, accountId), 200);
});

squadsRouter.openapi(routes.updateOwnMember, async (c) => {
  const { services } = c.env;
  await updateOwnMember(services.db, c.var.accountId, c.req.valid('json'));
  return c.json(await publishSquad(services, c.var.accountId), 200);
});

squadsRouter.openapi(routes.replaceInviteCode, async (c) => {
  const { services } = c.env;
  await replaceInviteCode(services.db, c.var.accountId);
  return c.json(await publishSquad(services, c.var.accountId), 200);
});

squadsRouter.openapi(routes.removeMember, async (c) => {
  const { db, io } = c.env.services;
  const { memberId } = c.req.valid('param');
  const members = await removeMember(db, c.var.accountId, memberId);
  notifyMembers(io, members, 'members');
  return c.body(null, 204);
});

squadsRouter.openapi(routes.getSquadStatus, async (c) => {
  return c.json(await getSquadStatus(c.env.services.db, c.var.accountId), 200);
});

squadsRouter.openapi(routes.savePhoneReport, async (c) => {
  const { db, squadStatus } = c.env.services;
  if (await savePhoneReport(db, c.var.accountId, c.req.valid('json'))) {
    squadStatus.announceChange(c.var.accountId);
  }
  return c.body(null, 204);
});
