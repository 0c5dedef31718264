import type { SyncOperation } from './syncOperations';
import type { BackendApi } from '../api/BackendApi';
import type { BackendSocket } from '../api/BackendSocket';

export async function sendOperation(
  operation: SyncOperation,
  api: BackendApi,
  backend: BackendSocket,
): Promise<void> {
  const { serverId } = operation;
  const { clock } = api;
  switch (operation.type) {
    case 'saveServer':
      return api.saveServer(serverId, operation.server);
    case 'deleteServer':
      return api.deleteServer(serverId);
    case 'connectServer':
      await api.saveCredentials(serverId, operation.credentials);
      return backend.sendCommand('server:connect', serverId);
    case 'disconnectServer':
      return backend.sendCommand('server:disconnect', serverId);
    case 'saveDevice':
      return api.saveDevice(serverId, operation.entityId, operation.device);
    case 'deleteDevice':
      return api.deleteDevice(serverId, operation.entityId);
    case 'saveTitleAlarm':
      return api.saveTitleAlarm(operation.alarmId, operation.alarm);
    case 'deleteTitleAlarm':
      return api.deleteTitleAlarm(operation.alarmId);
    case 'saveMarker':
      return api.saveMarker(operation.marker);
    case 'deleteMarker':
      return api.deleteMarker(operation.markerId);
    case 'uploadAlarm':
      return api.uploadAlarm({
        ...operation.alarm,
        serverId,
        occurredAt: clock.convertToRemoteTime(operation.alarm.occurredAt),
      });
    case 'saveRaidResponse':
      return api.saveRaidResponse({
        gameServerKey: operation.gameServerKey,
        response: operation.response,
        alarmOccurredAt: clock.convertToRemoteTime(operation.alarmOccurredAt),
        respondedAt: clock.convertToRemoteTime(operation.respondedAt),
      });
  }
}
