import { gameServerSchema } from '@breachbell/companion';
import {
  alarmKindSchema,
  alertPrioritySchema,
  raidResponseSchema,
} from '@breachbell/domain';
import { z } from 'zod';
import { deviceInputSchema, titleAlarmSchema } from '../../types/device';
import { markerInputSchema } from '../../types/marker';
import { credentialsSchema, serverSchema } from '../../types/server';
import { removeItems } from '../../utils/collections';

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
  defineOperation('saveTitleAlarm', {
    alarmId: z.string(),
    alarm: titleAlarmSchema
      .pick({
        alarmTitle: true,
        alertPriority: true,
        muted: true,
        mutedUntil: true,
      })
      .extend({ gameServer: gameServerSchema }),
  }),
  defineOperation('deleteTitleAlarm', { alarmId: z.string() }),
  defineOperation('saveMarker', { marker: markerInputSchema }),
  defineOperation('deleteMarker', { markerId: z.string() }),
  defineOperation('uploadAlarm', {
    alarm: z.object({
      id: z.string(),
      kind: alarmKindSchema,
      entityId: z.string().nullable(),
      title: z.string(),
      message: z.string(),
      isPolled: z.boolean().optional(),
      alertPriority: alertPrioritySchema.optional(),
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
export function getOperationKey(operation: SyncOperation): string {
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
    case 'saveTitleAlarm':
    case 'deleteTitleAlarm':
      return `titleAlarm/${operation.alarmId}`;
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

/** Returns `queue` without the operations that `newOperations` make obsolete. */
export function dropObsoleteOperations(
  queue: SyncOperation[],
  newOperations: readonly SyncOperation[],
): SyncOperation[] {
  const deletedServerIds = newOperations
    .filter(({ type }) => type === 'deleteServer')
    .map(({ serverId }) => serverId);
  return removeItems(queue, ({ serverId }) =>
    deletedServerIds.includes(serverId),
  );
}

export function addOperations(
  queue: SyncOperation[],
  newOperations: readonly SyncOperation[],
): SyncOperation[] {
  if (newOperations.length === 0) {
    return queue;
  }
  const operationsByKey = new Map(
    [...queue, ...newOperations].map((operation) => [
      getOperationKey(operation),
      operation,
    ]),
  );
  return [...operationsByKey.values()];
}

/** The squad is waiting for such an operation, so it has a lane of its own. */
export function isUrgentOperation({ type }: SyncOperation): boolean {
  return type === 'uploadAlarm' || type === 'saveRaidResponse';
}

// A server and its settings precede what depends on them.
const SEND_ORDER: Record<SyncOperation['type'], number> = {
  deleteServer: 0,
  saveServer: 1,
  deleteDevice: 2,
  deleteTitleAlarm: 2,
  saveDevice: 3,
  saveTitleAlarm: 3,
  disconnectServer: 4,
  connectServer: 4,
  uploadAlarm: 5,
  saveRaidResponse: 5,
  deleteMarker: 6,
  saveMarker: 7,
};

export function isSentEarlier(
  operation: SyncOperation,
  otherOperation: SyncOperation,
): boolean {
  return SEND_ORDER[operation.type] < SEND_ORDER[otherOperation.type];
}

export function findNextOperation(
  queue: readonly SyncOperation[],
): SyncOperation | undefined {
  return queue.reduce<SyncOperation | undefined>(
    (next, operation) =>
      !next || isSentEarlier(operation, next) ? operation : next,
    undefined,
  );
}

/** Finds the next unsent setting by which the backend decides what to share. */
export function findNextSetting(
  queue: readonly SyncOperation[],
  serverId: string,
): SyncOperation | undefined {
  return findNextOperation(
    queue.filter(
      (operation) =>
        operation.serverId === serverId &&
        SEND_ORDER[operation.type] <= SEND_ORDER.saveDevice,
    ),
  );
}
