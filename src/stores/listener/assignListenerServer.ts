import { getGameServerKey } from '@breachbell/domain';
import { getOnlyItem } from '../../utils/collections';
import type { Alarm } from '../../types/messages';
import type { ServerStore } from '../servers/ServerStore';
import type { SquadStore } from '../squad/SquadStore';
import type { GameServer } from '@breachbell/companion';

/** Sharing needs a `gameServerId`, and teammates' copies need the same one. */
const UNIDENTIFIED_SERVER: GameServer = {
  gameServerId: '00000000-0000-4000-8000-000000000000',
  ip: null,
  port: null,
  name: 'Server from Rust+',
};

interface Dependencies {
  servers: ServerStore;
  squad: SquadStore;
}

// A notification without `body` names no server. If one is paired, its
// connection and the history deliver the same alarm, which must not ring twice.
function getGameServer({ servers }: Dependencies, alarm: Alarm): GameServer {
  if (getGameServerKey(alarm.gameServer) !== null) {
    return alarm.gameServer;
  }
  const server = getOnlyItem(servers.pairedServers);
  return server?.alarmsEnabled ? server : UNIDENTIFIED_SERVER;
}

/** Returns `alarm` with a server, which is listed after its first alarm. */
export function assignListenerServer(
  dependencies: Dependencies,
  alarm: Alarm,
): Alarm {
  const { servers, squad } = dependencies;
  const gameServer = getGameServer(dependencies, alarm);
  const server = servers.resolveAlarmServer(gameServer);
  // A server that the player removed or turned off is not brought back.
  if (
    server.alarmsEnabled &&
    !servers.findServer(server.id) &&
    !servers.isFull
  ) {
    servers.listServer(server, squad.squad !== null);
  }
  return { ...alarm, gameServer };
}
