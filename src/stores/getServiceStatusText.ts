import { formatCount, shortenName } from '../utils/formatText';
import type { AccountStores } from './AccountStores';

/** Returns the text of the foreground service's ongoing notification. */
export function getServiceStatusText(stores: AccountStores): string {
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
