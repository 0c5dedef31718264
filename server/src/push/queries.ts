import { eq } from 'drizzle-orm';
import { runAccountTransaction } from '../accounts/queries';
import { connections, pushRoutes } from '../db/schema';
import { ApiError } from '../errors';
import { deletePendingEvents } from '../events/queries';
import { generateToken, hashToken } from '../utils/tokens';
import type { Database, Queryable } from '../db/database';
import type { Cipher } from '../utils/Cipher';

export async function replaceRouteToken(
  db: Queryable,
  cipher: Cipher,
  accountId: string,
): Promise<string> {
  const routeToken = generateToken();
  const columns = {
    tokenHash: hashToken(routeToken),
    encryptedToken: cipher.encryptText(routeToken),
  };
  await db
    .insert(pushRoutes)
    .values({ accountId, ...columns })
    .onConflictDoUpdate({ target: pushRoutes.accountId, set: columns });
  return routeToken;
}

export function getOrCreateRouteToken(
  db: Database,
  cipher: Cipher,
  accountId: string,
): Promise<string> {
  return runAccountTransaction(db, accountId, async (transaction) => {
    const [route] = await transaction
      .select()
      .from(pushRoutes)
      .where(eq(pushRoutes.accountId, accountId));
    const routeToken = route && cipher.decryptText(route.encryptedToken);
    return routeToken ?? replaceRouteToken(transaction, cipher, accountId);
  });
}

export function deletePushRoute(
  db: Database,
  accountId: string,
): Promise<void> {
  return runAccountTransaction(db, accountId, async (transaction) => {
    await transaction
      .delete(pushRoutes)
      .where(eq(pushRoutes.accountId, accountId));
    await transaction
      .delete(connections)
      .where(eq(connections.accountId, accountId));
    await deletePendingEvents(transaction, accountId);
  });
}

/** Returns the ID of the account that owns `routeToken`. */
export async function authenticateRoute(
  db: Queryable,
  routeToken: string,
): Promise<string> {
  const [route] = await db
    .select({ accountId: pushRoutes.accountId })
    .from(pushRoutes)
    .where(eq(pushRoutes.tokenHash, hashToken(routeToken)));
  if (!route) {
    throw new ApiError('notFound', 'routeToken: is unknown or was replaced', {
      field: 'routeToken',
    });
  }
  return route.accountId;
}
