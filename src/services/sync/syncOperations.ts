import { alarmKindSchema, raidResponseSchema } from '@breachbell/domain';
import { z } from 'zod';
import { deviceInputSchema } from '../../types/device';
import { markerInputSchema } from '../../types/marker';
import { credentialsSchema, serverSchema } from '../../types/server';

function defineOperation<Type extends string, Shape extends z.ZodRawShape>(
  type: Type,
  shape: Shape,
) {
  return z.object({ type: z.literal(type), serverId: z.string(), ...shape });
}

/** Parsing an operation strips the fields that the backend must not receive. */
export const syncOperationSchema = z.discriminatedUnion('type', [
  defineOperation('saveServer', {
    server: serverSchema.pick({
      gameServerId: true,
      ip: true,
      port: true,
      name: true,
      mapSize: true,
      alarmsEnabled: true,
      isShared: true,
    }),
  }),
  defineOperation('deleteServer', {}),
  defineOperation('connectServer', { credentials: credentialsSchema }),
  defineOperation('disconnectServer', {}),
  defineOperation('saveDevice', {
    entityId: z.string(),
    device: deviceInputSchema,
  }),
  defineOperation('deleteDevice', { entityId: z.string() }),
  defineOperation('saveMarker', { marker: markerInputSchema }),
  defineOperation('deleteMarker', { markerId: z.string() }),
  defineOperation('uploadAlarm', {
    alarm: z.object({
      id: z.string(),
      kind: alarmKindSchema,
      entityId: z.string().nullable(),
      title: z.string(),
      message: z.string(),
      occurredAt: z.number(),
    }),
  }),
  defineOperation('saveRaidResponse', {
    raidId: z.string(),
    gameServerKey: z.string(),
    alarmOccurredAt: z.number(),
    response: raidResponseSchema,
    respondedAt: z.number(),
  }),
]);

export type SyncOperation = z.infer<typeof syncOperationSchema>;

/** Of two operations with the same key, only the later one needs to be sent. */
function getOperationKey(operation: SyncOperation): string {
  switch (operation.type) {
    case 'saveServer':
    case 'deleteServer':
      return `${operation.type}/${operation.serverId}`;
    case 'connectServer':
    case 'disconnectServer':
      return `connection/${operation.serverId}`;
    case 'saveDevice':
    case 'deleteDevice':
      return `device/${operation.serverId}/${operation.entityId}`;
    case 'saveMarker':
      return `marker/${operation.marker.id}`;
    case 'deleteMarker':
      return `marker/${operation.markerId}`;
    case 'uploadAlarm':
      return `alarm/${operation.alarm.id}`;
    case 'saveRaidResponse':
      return `response/${operation.raidId}`;
  }
}

export function addOperations(
  queue: readonly SyncOperation[],
  newOperations: readonly SyncOperation[],
): SyncOperation[] {
  const deletedServerIds = newOperations
    .filter(({ type }) => type === 'deleteServer')
    .map(({ serverId }) => serverId);
  const operations = [
    ...queue.filter(({ serverId }) => !deletedServerIds.includes(serverId)),
    ...newOperations,
  ];
  const operationsByKey = new Map(
    operations.map((operation) => [getOperationKey(operation), operation]),
  );
  return [...operationsByKey.values()];
}

// A server and its settings precede what depends on them. Markers are last, so
// that a long marker backlog cannot delay an alarm.
const SEND_ORDER: Record<SyncOperation['type'], number> = {
  deleteServer: 0,
  saveServer: 1,
  deleteDevice: 2,
  saveDevice: 3,
  disconnectServer: 4,
  connectServer: 4,
  uploadAlarm: 5,
  saveRaidResponse: 5,
  deleteMarker: 6,
  saveMarker: 7,
};

export function findNextOperation(
  queue: readonly SyncOperation[],
): SyncOperation | undefined {
  return [...queue].sort(
    (first, second) => SEND_ORDER[first.type] - SEND_ORDER[second.type],
  )[0];
}
