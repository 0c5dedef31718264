import { randomUUID } from 'node:crypto';
import { connectPhone } from './phone';
import { createPlayer, saveServer } from './player';

export function createSquad(player) {
  return player.sendRequest('POST', '/squad', {
    name: 'Night shift',
    displayName: 'Ada',
  });
}

export function tryJoinSquad(player, inviteCode, displayName = 'Boris') {
  return player.tryRequest('POST', '/squad/members', {
    inviteCode,
    displayName,
  });
}

export async function getSquad(player) {
  return (await player.sendRequest('GET', '/squad')).squad;
}

async function connectMember(backend, player) {
  const { members } = await getSquad(player);
  const { memberId } = members.find(({ isSelf }) => isSelf);
  return { ...player, memberId, phone: await connectPhone(backend, player) };
}

export async function addMember(backend, squad, displayName) {
  const player = await createPlayer(backend);
  await tryJoinSquad(player, squad.inviteCode, displayName);
  return connectMember(backend, player);
}

/** Creates a squad of Ada, who has a shared server, and Boris, who has none. */
export async function createSquadOfTwo(backend) {
  const player = await createPlayer(backend);
  const server = await saveServer(player);
  const squad = await createSquad(player);
  const teammate = await addMember(backend, squad, 'Boris');
  return {
    squad,
    server,
    teammate,
    owner: await connectMember(backend, player),
  };
}

export function buildAlarm(server, overrides) {
  return {
    id: randomUUID(),
    serverId: server.id,
    kind: 'live',
    entityId: '41',
    title: 'Roof',
    message: '',
    occurredAt: Date.now(),
    ...overrides,
  };
}

export async function uploadAlarm(player, server, overrides) {
  const alarm = buildAlarm(server, overrides);
  await player.sendRequest('POST', '/alarms', alarm);
  return alarm;
}

function buildResponse(server, overrides) {
  return {
    gameServerKey: server.gameServerId,
    alarmOccurredAt: Date.now(),
    response: 'confirmed',
    respondedAt: Date.now(),
    ...overrides,
  };
}

export function sendResponse(player, server, overrides) {
  return player.tryRequest(
    'POST',
    '/squad/responses',
    buildResponse(server, overrides),
  );
}

export async function listRaids(player) {
  return (await player.sendRequest('GET', '/squad/raids')).raids;
}

export async function listSquadMarkers(player) {
  return (await player.sendRequest('GET', '/squad/markers')).markers;
}

export function getSquadStatus(player) {
  return player.sendRequest('GET', '/squad/status');
}

/** Reports that the phone is ready and, if `server` is given, watches it. */
export function reportPhone(
  player,
  server,
  { readinessCode = 'ready', hasSharedWebhook, ...serverFields } = {},
) {
  const serverReport = {
    serverId: server?.id,
    isWatching: true,
    wipeTime: null,
    missingEntityIds: [],
    titleAlarmCount: 0,
    ...serverFields,
  };
  return player.sendRequest('PUT', '/squad/members/me/report', {
    readinessCode,
    hasSharedWebhook,
    servers: server ? [serverReport] : [],
  });
}
