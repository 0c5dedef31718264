import { isSameText, normalizeText } from './text';

/** The game server of an alarm that names none. */
export const UNNAMED_SERVER_NAME = 'Unnamed server';

export interface GameServerIdentity {
  /** The UUID that the game assigns. Row IDs differ between accounts. */
  gameServerId: string | null;
  ip: string | null;
  port: number | null;
}

interface NamedGameServer extends GameServerIdentity {
  name: string;
}

export function getAddress({ ip, port }: GameServerIdentity): string | null {
  return ip && port ? `${ip}:${port}` : null;
}

/** Returns the value that identifies a game server across accounts. */
export function getGameServerKey(identity: GameServerIdentity): string | null {
  return identity.gameServerId ?? getAddress(identity);
}

/** Like `getGameServerKey`, but a webhook's server can have only a name. */
export function getRaidServerKey(gameServer: NamedGameServer): string {
  const name = normalizeText(gameServer.name || UNNAMED_SERVER_NAME);
  return getGameServerKey(gameServer) ?? `name:${name.toLowerCase()}`;
}

// Two servers with different UUIDs are different, whatever else they share.
function excludeOtherIds<Server extends GameServerIdentity>(
  servers: readonly Server[],
  { gameServerId }: GameServerIdentity,
): Server[] {
  return servers.filter(
    (server) => gameServerId === null || server.gameServerId === null,
  );
}

/** Matches by UUID first, then by a non-empty address. */
export function findServerByIdentity<Server extends GameServerIdentity>(
  servers: readonly Server[],
  identity: GameServerIdentity,
): Server | undefined {
  const address = getAddress(identity);
  return (
    servers.find(
      ({ gameServerId }) =>
        gameServerId !== null && gameServerId === identity.gameServerId,
    ) ??
    excludeOtherIds(servers, identity).find(
      (server) => address !== null && getAddress(server) === address,
    )
  );
}

/** Finds the server that an alarm refers to: by identity, then by name. */
export function findServerForAlarm<Server extends NamedGameServer>(
  servers: readonly Server[],
  gameServer: NamedGameServer,
): Server | undefined {
  return (
    findServerByIdentity(servers, gameServer) ??
    excludeOtherIds(servers, gameServer).find(({ name }) =>
      isSameText(name, gameServer.name),
    )
  );
}
