import { action } from 'mobx';
import { runDetached } from '../../utils/logError';
import type { PairingStore } from './PairingStore';
import type { ServerInfoStore } from './ServerInfoStore';
import type { ServerStore } from './ServerStore';
import type { BackendApi } from '../../services/api/BackendApi';
import type { Device } from '../../types/device';
import type { Server } from '../../types/server';
import type { DeviceStore } from '../devices/DeviceStore';
import type { TitleAlarmStore } from '../devices/TitleAlarmStore';
import type { MapStore } from '../map/MapStore';
import type { MarkerStore } from '../map/MarkerStore';
import type { TeamStore } from '../map/TeamStore';

interface Dependencies {
  api: BackendApi;
  servers: ServerStore;
  serverInfo: ServerInfoStore;
  pairings: PairingStore;
  devices: DeviceStore;
  titleAlarms: TitleAlarmStore;
  markers: MarkerStore;
  teams: TeamStore;
  maps: MapStore;
}

// The operations on a server that span several stores.

/** Erases everything about `server` except its History. */
export const removeServer = action((stores: Dependencies, server: Server) => {
  stores.pairings.dismissPairings(server, null);
  stores.devices.removeDevices(stores.devices.getDevices(server.id));
  stores.markers.removeLocalMarkers(server.id);
  stores.teams.removeTeam(server.id);
  stores.serverInfo.removeInfo(server.id);
  stores.servers.unpairServer(server);
  for (const alarm of stores.titleAlarms.getAlarms(server.id)) {
    stores.titleAlarms.removeAlarm(alarm);
  }
  runDetached('removeMap', stores.maps.removeMap(server.id));
});

export const removeDevice = action(
  (stores: Dependencies, server: Server, device: Device) => {
    stores.pairings.dismissPairings(server, device.entityId);
    stores.devices.dismissDevice(device);
  },
);

export const clearWipedData = action(
  ({ servers, devices, markers }: Dependencies, server: Server) => {
    const markerIds = markers.getWipedMarkers(server).map(({ id }) => id);
    markers.deleteMarkers(server.id, markerIds);
    devices.removeDevices(devices.getWipedDevices(server.id));
    servers.updateAndUploadServer(server.id, { hasWipeNotice: false });
  },
);

/** Uploads each server that the backend lacks, as a new account does. */
export async function uploadMissingServers(stores: Dependencies) {
  const { api, servers, devices, markers } = stores;
  const { servers: uploadedServers } = await api.listServers();
  if (uploadedServers.length === 0) {
    stores.titleAlarms.uploadAlarms();
  }
  const missingServers = servers.listedServers.filter(
    (server) => !uploadedServers.some(({ id }) => id === server.id),
  );
  for (const { id } of missingServers) {
    await markers.loadMarkers(id);
    servers.uploadServer(id);
    devices
      .getSubscribedDevices(id)
      .forEach((item) => devices.uploadDevice(item));
    markers.uploadMarkers(markers.getMarkers(id));
  }
}
