import { formatCount, shortenName } from '../../utils/formatText';
import type { ConnectionStore } from './ConnectionStore';
import type { BackendSocket } from '../../services/api/BackendSocket';
import type { ServerStore } from '../servers/ServerStore';
import type { PhoneStore } from '../session/PhoneStore';

interface Dependencies {
  phone: PhoneStore;
  backend: BackendSocket;
  servers: ServerStore;
  connections: ConnectionStore;
}

/** Returns the text of the foreground service's ongoing notification. */
export function getServiceStatusText(stores: Dependencies): string {
  const { phone, backend, servers, connections } = stores;
  const { monitoredServers } = servers;
  const failingServer = monitoredServers.find(
    (server) => !connections.isLive(server),
  );
  if (!phone.hasNetwork) {
    return 'Waiting for a network';
  }
  if (failingServer) {
    return `Not connected to ${shortenName(failingServer.name)}`;
  }
  if (backend.status !== 'connected') {
    return 'Not connected to Breachbell';
  }
  return monitoredServers.length > 0
    ? `Watching ${formatCount(monitoredServers.length, 'server')}`
    : 'Listening for alarms';
}
