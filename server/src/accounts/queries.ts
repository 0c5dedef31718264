import { randomUUID } from 'node:crypto';
import { and, eq, lt, sql } from 'drizzle-orm';
import { runTransaction, type Database, type Queryable } from '../db/database';
import { getDatabaseTime, isAnyOf, NOW } from '../db/expressions';
import { accounts, socketIoAttachments } from '../db/schema';
import { ApiError } from '../errors';
import { generateToken, hashToken } from '../utils/tokens';

// Retention counts in days, so most requests need not write the contact time.
const CONTACT_RESOLUTION_MS = 24 * 3_600_000;

function createUnauthorizedError(): ApiError {
  return new ApiError(
    'unauthorized',
    'The session token is missing or unknown',
  );
}

export async function createAccount(db: Queryable) {
  const appAccountId = randomUUID();
  const sessionToken = generateToken();
  await db
    .insert(accounts)
    .values({ id: appAccountId, sessionTokenHash: hashToken(sessionToken) });
  return { appAccountId, sessionToken };
}

export async function recordContact(
  db: Queryable,
  accountIds: string[],
): Promise<void> {
  await db
    .update(accounts)
    .set({ lastContactAt: NOW })
    .where(
      and(
        isAnyOf(accounts.id, accountIds),
        lt(accounts.lastContactAt, getDatabaseTime(-CONTACT_RESOLUTION_MS)),
      ),
    );
}

/** Returns the ID of the account that owns `sessionToken`. */
export async function authenticateSession(
  db: Queryable,
  sessionToken: unknown,
): Promise<string> {
  if (typeof sessionToken !== 'string') {
    throw createUnauthorizedError();
  }
  const [account] = await db
    .select({ id: accounts.id, lastContactAt: accounts.lastContactAt })
    .from(accounts)
    .where(eq(accounts.sessionTokenHash, hashToken(sessionToken)));
  if (!account) {
    throw createUnauthorizedError();
  }
  if (Date.now() - account.lastContactAt > CONTACT_RESOLUTION_MS) {
    await recordContact(db, [account.id]);
  }
  return account.id;
}

/** Runs a transaction that excludes the account's other such transactions. */
export function runAccountTransaction<Result>(
  db: Database,
  accountId: string,
  runQueries: (transaction: Queryable) => Promise<Result>,
): Promise<Result> {
  return runTransaction(db, async (transaction) => {
    // This lock mode does not block the insertion of the account's events.
    const [account] = await transaction
      .select({ id: accounts.id })
      .from(accounts)
      .where(eq(accounts.id, accountId))
      .for('no key update');
    if (!account) {
      throw createUnauthorizedError();
    }
    return runQueries(transaction);
  });
}

export async function deleteAccount(
  db: Queryable,
  accountId: string,
): Promise<void> {
  await db.delete(accounts).where(eq(accounts.id, accountId));
  // Large messages between processes name the account inside their payload.
  await db
    .delete(socketIoAttachments)
    .where(
      sql`position(${Buffer.from(accountId)} in ${socketIoAttachments.payload}) > 0`,
    );
}
