import { action } from 'mobx';
import { runDetached } from '../utils/logError';
import type { AccountStores } from './AccountStores';
import type { Device } from '../types/device';
import type { Server } from '../types/server';

// The operations on a server that span several stores.

/** Erases everything about `server` except its History. */
export const removeServer = action((stores: AccountStores, server: Server) => {
  stores.pairings.dismissPairings(server, null);
  stores.devices.removeDevices(stores.devices.getDevices(server.id));
  stores.markers.removeLocalMarkers(server.id);
  stores.teams.removeTeam(server.id);
  stores.serverInfo.removeInfo(server.id);
  stores.servers.unpairServer(server);
  runDetached('removeMap', stores.maps.removeMap(server.id));
});

export const removeDevice = action(
  (stores: AccountStores, server: Server, device: Device) => {
    stores.pairings.dismissPairings(server, device.entityId);
    stores.devices.removeDevices([device]);
  },
);

export const clearWipedData = action(
  ({ servers, devices, markers }: AccountStores, server: Server) => {
    const markerIds = markers.getWipedMarkers(server).map(({ id }) => id);
    markers.deleteMarkers(server.id, markerIds);
    devices.removeDevices(devices.getWipedDevices(server.id));
    servers.saveServer(server.id, { hasWipeNotice: false });
  },
);

/** Uploads each server that the backend lacks, as a new account does. */
export async function uploadMissingServers(stores: AccountStores) {
  const { api, servers, devices, markers } = stores;
  const { servers: uploadedServers } = await api.listServers();
  const missingServers = servers.pairedServers.filter(
    (server) => !uploadedServers.some(({ id }) => id === server.id),
  );
  for (const { id } of missingServers) {
    await markers.loadMarkers(id);
    servers.uploadServer(id);
    devices.getActiveDevices(id).forEach((item) => devices.uploadDevice(item));
    markers.uploadMarkers(markers.getMarkers(id));
  }
}
