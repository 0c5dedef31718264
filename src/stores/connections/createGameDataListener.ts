import type { GameDataListener } from '../../services/connections/LiveConnection';
import type { MessageReceiver } from '../alarms/MessageReceiver';
import type { DeviceMonitor } from '../devices/DeviceMonitor';
import type { DeviceStore } from '../devices/DeviceStore';
import type { MapStore } from '../map/MapStore';
import type { TeamStore } from '../map/TeamStore';
import type { ServerInfoStore } from '../servers/ServerInfoStore';
import type { ServerStore } from '../servers/ServerStore';

interface Dependencies {
  servers: ServerStore;
  serverInfo: ServerInfoStore;
  teams: TeamStore;
  maps: MapStore;
  devices: DeviceStore;
  deviceMonitor: DeviceMonitor;
  messageReceiver: MessageReceiver;
}

/** Routes one server's live data to the stores. */
export function createGameDataListener(
  stores: Dependencies,
  serverId: string,
): GameDataListener {
  return {
    onInfo: (info) => {
      const server = stores.servers.findServer(serverId);
      if (server) {
        stores.serverInfo.applyInfo(server, info);
      }
    },
    onTeam: (team, lastSeenTimes) =>
      stores.teams.applyTeam(serverId, team, lastSeenTimes),
    onMarkers: (markers) => stores.maps.setGameMarkers(serverId, markers),
    onDevice: (state) => stores.deviceMonitor.applyState(serverId, state),
    onAlarm: ({ entityId, occurredAt, isPolled }) => {
      const server = stores.servers.findServer(serverId);
      const device = stores.devices.findSubscribedDevice(serverId, entityId);
      if (server && device) {
        void stores.messageReceiver.receiveMessage({
          type: 'alarm',
          upstreamId: null,
          isBacklog: false,
          payload: {
            origin: 'companionSocket',
            kind: 'live',
            gameServer: server,
            entityId,
            title: device.name,
            message: '',
            occurredAt,
            isPolled,
            senderName: null,
          },
        });
      }
    },
  };
}
