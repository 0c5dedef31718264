import type { PhoneSocket, SocketServer } from './types';

/** Lists this process's sockets in the account's room, oldest first. */
export function listLocalSockets(
  io: SocketServer,
  accountId: string,
): PhoneSocket[] {
  const socketIds = io.sockets.adapter.rooms.get(accountId) ?? [];
  return [...socketIds].flatMap((id) => io.sockets.sockets.get(id) ?? []);
}

export function listLocalAccountIds(io: SocketServer): string[] {
  const sockets = [...io.sockets.sockets.values()];
  return [...new Set(sockets.map(({ data }) => data.accountId))];
}

export function hasLocalSocket(io: SocketServer, accountId: string): boolean {
  return io.sockets.adapter.rooms.has(accountId);
}

/** A superseded socket does not count, because it is usually half-open. */
export function isPhoneLocal(io: SocketServer, accountId: string): boolean {
  return listLocalSockets(io, accountId).some(({ data }) => !data.isSuperseded);
}

/**
 * Addresses the account's phone, through PostgreSQL only if it is not local.
 */
export function selectPhone(io: SocketServer, accountId: string) {
  return isPhoneLocal(io, accountId)
    ? io.local.to(accountId)
    : io.to(accountId);
}
