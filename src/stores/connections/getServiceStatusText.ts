import { hasCredentials } from '../../types/server';
import { formatCount, shortenName } from '../../utils/formatText';
import type { ConnectionStore } from './ConnectionStore';
import type { BackendSocket } from '../../services/api/BackendSocket';
import type { NotificationListenerStore } from '../listener/NotificationListenerStore';
import type { ServerStore } from '../servers/ServerStore';
import type { PhoneStore } from '../session/PhoneStore';

interface Dependencies {
  phone: PhoneStore;
  backend: BackendSocket;
  servers: ServerStore;
  connections: ConnectionStore;
  notificationListener: NotificationListenerStore;
}

/** Returns the text of the foreground service's ongoing notification. */
export function getServiceStatusText(stores: Dependencies): string {
  const { phone, backend, servers, connections } = stores;
  const { monitoredServers } = servers;
  const failingServer = monitoredServers.find((server) =>
    hasCredentials(server)
      ? !connections.isLive(server)
      : !stores.notificationListener.isListening,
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
