import {
  AppEntityType,
  type AppRequest,
  type AppResponse,
} from '@breachbell/companion';
import {
  buildEntityPayload,
  buildInfo,
  buildMapMarkers,
  buildTeamInfo,
  buildTime,
} from './messages';
import type { EntitySubscriptions } from './EntitySubscriptions';
import type { GameWorld } from './GameWorld';
import type { WebSocket } from 'ws';

const OPERATION_NAMES = [
  'getInfo',
  'getTime',
  'getMap',
  'getTeamInfo',
  'getMapMarkers',
  'getEntityInfo',
  'setEntityValue',
] as const;

const ENTITY_TYPES = {
  switch: AppEntityType.SWITCH,
  alarm: AppEntityType.ALARM,
  storage: AppEntityType.STORAGE_MONITOR,
};

export type OperationName = (typeof OPERATION_NAMES)[number] | 'unknown';

interface RequestContext {
  world: GameWorld;
  subscriptions: EntitySubscriptions;
  socket: WebSocket;
}

export function getOperationName(request: AppRequest): OperationName {
  return OPERATION_NAMES.find((name) => request[name]) ?? 'unknown';
}

export function buildError(code: string): Partial<AppResponse> {
  return { error: { error: code } };
}

function answerEntityRequest(
  { entityId = '', setEntityValue }: AppRequest,
  { world, subscriptions, socket }: RequestContext,
): Partial<AppResponse> {
  const device = world.devices.get(entityId);
  if (!device) {
    return buildError('not_found');
  }
  if (device.errorCode) {
    return buildError(device.errorCode);
  }
  if (!setEntityValue) {
    subscriptions.addSubscriber(entityId, socket);
    const type = ENTITY_TYPES[device.type];
    return { entityInfo: { type, payload: buildEntityPayload(device) } };
  }
  if (device.type !== 'switch') {
    return buildError('wrong_type');
  }
  const { value = false } = setEntityValue;
  if (device.value !== value) {
    device.value = value;
    subscriptions.broadcastChange(device);
  }
  return { success: {} };
}

export function answerRequest(
  request: AppRequest,
  context: RequestContext,
): Partial<AppResponse> {
  const { playerId = '', playerToken = 0 } = request;
  const { world } = context;
  if (world.playerTokens.get(playerId) !== playerToken) {
    return buildError('not_found');
  }
  switch (getOperationName(request)) {
    case 'getInfo':
      return { info: buildInfo(world) };
    case 'getTime':
      return { time: buildTime(world) };
    case 'getMap':
      return world.isMapHidden
        ? buildError('no_map')
        : { map: world.map.message };
    case 'getTeamInfo':
      return { teamInfo: buildTeamInfo(world, playerId) };
    case 'getMapMarkers':
      return { mapMarkers: buildMapMarkers(world) };
    case 'getEntityInfo':
    case 'setEntityValue':
      return answerEntityRequest(request, context);
    case 'unknown':
      return buildError('unhandled');
  }
}
