import { selectPhone } from '../realtime/phones';
import { findMembership, type Member } from './membership';
import type { CoreServices } from '../coreServices';
import type { ServerPayloads } from '../realtime/schemas';
import type { SocketServer } from '../realtime/types';

type SquadChange = ServerPayloads['squad']['change'];

// There is no squad room: recipients come from the database, so a removed
// member's open socket has no subscription to revoke.
export function notifyMembers(
  io: SocketServer,
  members: Pick<Member, 'accountId'>[],
  change: SquadChange,
): void {
  for (const { accountId } of members) {
    selectPhone(io, accountId).emit('squad', { change });
  }
}

export async function notifySquad(
  { db, io }: Pick<CoreServices, 'db' | 'io'>,
  accountId: string,
  change: SquadChange,
): Promise<void> {
  const membership = await findMembership(db, accountId);
  notifyMembers(io, membership?.members ?? [], change);
}
