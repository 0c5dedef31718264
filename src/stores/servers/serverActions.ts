import { action } from 'mobx';
import { runDetached } from '../../utils/logError';
import type { PairingStore } from './PairingStore';
import type { ServerInfoStore } from './ServerInfoStore';
import type { ServerStore } from './ServerStore';
import type { Device } from '../../types/device';
import type { Server } from '../../types/server';
import type { DeviceStore } from '../devices/DeviceStore';
import type { TitleAlarmStore } from '../devices/TitleAlarmStore';
import type { MapStore } from '../map/MapStore';
import type { MarkerStore } from '../map/MarkerStore';
import type { TeamStore } from '../map/TeamStore';

interface Dependencies {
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
  stores.pairings.devicePresets.removePresets(server.id);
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
  ({ servers, devices, markers, pairings }: Dependencies, server: Server) => {
    const markerIds = markers.getWipedMarkers(server).map(({ id }) => id);
    markers.deleteMarkers(server.id, markerIds);
    pairings.devicePresets.savePresets(server.id);
    devices.removeDevices(devices.getWipedDevices(server.id));
    servers.updateAndUploadServer(server.id, { hasWipeNotice: false });
  },
);
