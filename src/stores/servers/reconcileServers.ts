import { findServerByIdentity } from '@breachbell/domain';
import { hasCredentials } from '../../types/server';
import type { ServerStore } from './ServerStore';
import type { BackendApi } from '../../services/api/BackendApi';
import type { RecordStorage } from '../../services/storage/RecordStorage';
import type { SyncQueue } from '../../services/sync/SyncQueue';
import type { DeviceStore } from '../devices/DeviceStore';
import type { TitleAlarmStore } from '../devices/TitleAlarmStore';
import type { MarkerStore } from '../map/MarkerStore';

interface Dependencies {
  api: BackendApi;
  storage: RecordStorage;
  syncQueue: SyncQueue;
  servers: ServerStore;
  devices: DeviceStore;
  titleAlarms: TitleAlarmStore;
  markers: MarkerStore;
}

async function uploadServer(stores: Dependencies, serverId: string) {
  const { servers, devices, markers } = stores;
  await markers.loadMarkers(serverId);
  servers.uploadServer(serverId);
  for (const device of devices.getSubscribedDevices(serverId)) {
    devices.uploadDevice(device);
  }
  markers.uploadMarkers(markers.getMarkers(serverId));
}

/**
 * A sign-in merges the records of two users, which can list one game server
 * twice: paired, and as known from the Rust+ app. The second keeps its History.
 */
export function unlistDuplicateServers(servers: ServerStore): void {
  for (const server of servers.listedServers) {
    if (!hasCredentials(server) && servers.findPairedServer(server)) {
      servers.unpairServer(server);
    }
  }
}

/**
 * Makes the phone and the backend agree on one ID for each server. A new
 * account lacks the phone's servers, and a phone with a damaged `servers`
 * record lacks the backend's.
 */
export async function reconcileServers(stores: Dependencies): Promise<void> {
  const { api, storage, syncQueue, servers } = stores;
  const { servers: uploadedServers } = await api.listServers();
  if (uploadedServers.length === 0) {
    stores.titleAlarms.uploadAlarms();
  }
  for (const uploadedServer of uploadedServers) {
    const serverId = uploadedServer.id;
    if (storage.hasReadFailure || servers.findServer(serverId)) {
      continue;
    }
    if (findServerByIdentity(servers.listedServers, uploadedServer)) {
      syncQueue.enqueue({ type: 'deleteServer', serverId });
    } else if (!servers.findKnownServer(serverId)) {
      servers.restoreServer(uploadedServer);
    }
  }
  for (const { id } of servers.listedServers) {
    if (!uploadedServers.some((uploadedServer) => uploadedServer.id === id)) {
      await uploadServer(stores, id);
    }
  }
}
