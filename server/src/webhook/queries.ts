import { eq } from 'drizzle-orm';
import { runAccountTransaction } from '../accounts/queries';
import { connections, webhooks } from '../db/schema';
import { ApiError } from '../errors';
import { deletePendingEvents } from '../events/queries';
import { generateToken, hashToken } from '../utils/tokens';
import type { Database, Queryable } from '../db/database';
import type { Cipher } from '../utils/Cipher';

export async function replaceWebhookToken(
  db: Queryable,
  cipher: Cipher,
  accountId: string,
): Promise<string> {
  const token = generateToken();
  const columns = {
    tokenHash: hashToken(token),
    encryptedToken: cipher.encryptText(token),
  };
  await db
    .insert(webhooks)
    .values({ accountId, ...columns })
    .onConflictDoUpdate({ target: webhooks.accountId, set: columns });
  return token;
}

export function getOrCreateWebhookToken(
  db: Database,
  cipher: Cipher,
  accountId: string,
): Promise<string> {
  return runAccountTransaction(db, accountId, async (transaction) => {
    const [webhook] = await transaction
      .select()
      .from(webhooks)
      .where(eq(webhooks.accountId, accountId));
    const token = webhook && cipher.decryptText(webhook.encryptedToken);
    return token ?? replaceWebhookToken(transaction, cipher, accountId);
  });
}

export function deleteWebhook(db: Database, accountId: string): Promise<void> {
  return runAccountTransaction(db, accountId, async (transaction) => {
    await transaction.delete(webhooks).where(eq(webhooks.accountId, accountId));
    await transaction
      .delete(connections)
      .where(eq(connections.accountId, accountId));
    await deletePendingEvents(transaction, accountId);
  });
}

/** Returns the ID of the account that owns `token`. */
export async function authenticateWebhook(
  db: Queryable,
  token: string,
): Promise<string> {
  const [webhook] = await db
    .select({ accountId: webhooks.accountId })
    .from(webhooks)
    .where(eq(webhooks.tokenHash, hashToken(token)));
  if (!webhook) {
    throw new ApiError('notFound', 'routeToken: is unknown or was replaced', {
      field: 'routeToken',
    });
  }
  return webhook.accountId;
}
