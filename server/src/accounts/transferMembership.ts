import { eq } from 'drizzle-orm';
import { accounts, squadMembers, squads } from '../db/schema';
import { createFieldError } from '../errors';
import { transferForwarding } from '../forwarding/queries';
import { findMembership, lockMembership } from '../squads/membership';
import { hashToken } from '../utils/tokens';
import { runAccountTransaction } from './queries';
import type { Database, Queryable } from '../db/database';

interface TransferResult {
  /** `null` if no membership has moved. */
  targetAccountId: string | null;
  /** The source's squad, if the target is a member of a different one. */
  leftSquadName: string | null;
}

async function findSquadName(db: Queryable, squadId: string) {
  const [squad] = await db
    .select({ name: squads.name })
    .from(squads)
    .where(eq(squads.id, squadId));
  return squad?.name ?? null;
}

/**
 * Gives the source's squad membership and forwarding address to the target,
 * each unless the target has one.
 */
export async function transferMembership(
  db: Database,
  sourceAccountId: string,
  targetSessionToken: string,
): Promise<TransferResult> {
  const [target] = await db
    .select({ id: accounts.id })
    .from(accounts)
    .where(eq(accounts.sessionTokenHash, hashToken(targetSessionToken)));
  if (!target) {
    return { targetAccountId: null, leftSquadName: null };
  }
  if (target.id === sourceAccountId) {
    throw createFieldError(
      'targetSessionToken',
      'must belong to another account',
    );
  }
  return runAccountTransaction(db, target.id, async (transaction) => {
    await transferForwarding(transaction, sourceAccountId, target.id);
    const source = await lockMembership(transaction, sourceAccountId);
    const existing = await findMembership(transaction, target.id);
    if (source && !existing) {
      await transaction
        .update(squadMembers)
        .set({ accountId: target.id })
        .where(eq(squadMembers.id, source.self.id));
      return { targetAccountId: target.id, leftSquadName: null };
    }
    const isOtherSquad = source && source.squadId !== existing?.squadId;
    return {
      targetAccountId: null,
      leftSquadName: isOtherSquad
        ? await findSquadName(transaction, source.squadId)
        : null,
    };
  });
}
