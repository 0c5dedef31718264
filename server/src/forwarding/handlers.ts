import { ApiError } from '../errors';
import { createRouter } from '../http/router';
import {
  decryptUrl,
  deleteForwarding,
  findForwarding,
  saveForwarding,
} from './queries';
import * as routes from './routes';
import type { Forwarding } from './schemas';
import type { Services } from '../services';

async function loadState(
  { db, cipher }: Services,
  accountId: string,
): Promise<{ forwarding: Forwarding | null }> {
  const row = await findForwarding(db, accountId);
  const url = row && decryptUrl(row, cipher);
  return {
    forwarding: url ? { host: url.host, lastResult: row.lastResult } : null,
  };
}

export const forwardingRouter = createRouter();

forwardingRouter.openapi(routes.getForwarding, async (c) =>
  c.json(await loadState(c.env.services, c.var.accountId), 200),
);

forwardingRouter.openapi(routes.saveForwarding, async (c) => {
  const { db, cipher, forwardingClient } = c.env.services;
  const url = forwardingClient.parseUrl(c.req.valid('json').forwardingUrl);
  await saveForwarding(db, c.var.accountId, cipher.encryptText(url.href));
  return c.json(await loadState(c.env.services, c.var.accountId), 200);
});

forwardingRouter.openapi(routes.deleteForwarding, async (c) => {
  await deleteForwarding(c.env.services.db, c.var.accountId);
  return c.body(null, 204);
});

forwardingRouter.openapi(routes.testForwarding, async (c) => {
  const { db, cipher, forwarder } = c.env.services;
  const row = await findForwarding(db, c.var.accountId);
  const url = row && decryptUrl(row, cipher);
  if (!url) {
    throw new ApiError('notFound', 'The account has no forwardingUrl');
  }
  await forwarder.postTest(row, url);
  return c.json(await loadState(c.env.services, c.var.accountId), 200);
});
