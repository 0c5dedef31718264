import { deleteRateLimits } from '../limits/rateLimiters';
import { deleteMember, lockMembership } from '../squads/membership';
import { notifyMembers } from '../squads/notices';
import { deleteAccount, runAccountTransaction } from './queries';
import type { Services } from '../services';

/** Deletes the account's rows, and closes its sockets and game connections. */
export async function eraseAccount(
  { db, io, rateLimiters, connectionManager }: Services,
  accountId: string,
): Promise<void> {
  const members = await runAccountTransaction(
    db,
    accountId,
    async (transaction) => {
      const membership = await lockMembership(transaction, accountId);
      if (membership) {
        await deleteMember(transaction, membership, membership.self);
      }
      await deleteAccount(transaction, accountId);
      await deleteRateLimits(transaction, rateLimiters, accountId);
      return membership?.members ?? [];
    },
  );
  connectionManager.announceChange(accountId);
  io.in(accountId).disconnectSockets(true);
  notifyMembers(
    io,
    members.filter((member) => member.accountId !== accountId),
    'members',
  );
}
