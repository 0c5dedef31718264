import { randomUUID } from 'node:crypto';
import { encode as encodeBase64 } from 'js-base64';
import { DAY_MS, SECOND_MS } from '../src/utils/durations';

/** A Saturday, 04:00 in the tests' time zone. */
export const START_TIME = Date.parse('2027-01-09T04:00:00Z');
export const WIPE_TIME = START_TIME - 2 * DAY_MS;
export const TOKEN_LIFETIME_MS = 14 * DAY_MS;
export const MAP_SIZE = 3750;
export const PLATFORM_ID = '76561198000000042';
export const PLAYER_TOKEN = 1_234_567;

const IRONWOOD = {
  gameServerId: '3f2b8c1e-5a47-4d09-9b6e-7c0d1e2f3a4b',
  name: 'Ironwood EU Main',
};

/** One game server, as paired for each connection route, and a second one. */
export const GAME_SERVERS = {
  backend: { ...IRONWOOD, ip: '203.0.113.7', port: 28_082 },
  companion: { ...IRONWOOD, ip: null, port: null },
  other: {
    gameServerId: '9a1c6d52-0e3b-4f78-8a24-5b6c7d8e9f01',
    name: 'Saltflats Monthly',
    ip: null,
    port: null,
  },
};

export const ALARM_DEVICE = {
  entityId: '41',
  type: 'alarm',
  name: 'Smart Alarm',
};

const ENTITY_TYPES = { switch: '1', alarm: '2', storage: '3' };

export function buildCompanionToken(issuedAt, signature = 'login') {
  const iss = Math.floor(issuedAt / SECOND_MS);
  const payload = { iss, exp: iss + TOKEN_LIFETIME_MS / SECOND_MS };
  return `${encodeBase64(JSON.stringify(payload))}.${encodeBase64(signature)}`;
}

export function buildLogin(overrides) {
  return {
    platformId: PLATFORM_ID,
    companionToken: buildCompanionToken(START_TIME),
    ...overrides,
  };
}

export function buildPairing(overrides) {
  return {
    gameServer: GAME_SERVERS.backend,
    platformId: PLATFORM_ID,
    playerToken: PLAYER_TOKEN,
    device: null,
    ...overrides,
  };
}

function buildMessage({
  type,
  upstreamId = randomUUID(),
  isBacklog = false,
  ...fields
}) {
  const defaults = { origin: 'companionHistory', occurredAt: START_TIME };
  return { type, upstreamId, isBacklog, payload: { ...defaults, ...fields } };
}

export function buildPairingMessage(overrides) {
  const pairedAt = overrides?.occurredAt ?? START_TIME;
  return buildMessage({
    type: 'pairing',
    pairedAt,
    ...buildPairing(overrides),
  });
}

/** The push copy of a Smart Alarm, dated `START_TIME` unless overridden. */
export function buildAlarmMessage(overrides) {
  return buildMessage({
    type: 'alarm',
    kind: 'smartAlarm',
    gameServer: GAME_SERVERS.backend,
    entityId: null,
    title: 'Roof',
    message: 'Your base is under attack!',
    senderName: null,
    ...overrides,
  });
}

/** The live copy of `ALARM_DEVICE`'s alarm. */
export function buildLiveAlarmMessage(overrides) {
  return buildAlarmMessage({
    origin: 'connection',
    kind: 'live',
    entityId: ALARM_DEVICE.entityId,
    title: ALARM_DEVICE.name,
    message: '',
    ...overrides,
  });
}

function buildEntryData({ gameServerId, name, ip, port }, fields) {
  const address = { ip: ip ?? '', port: String(port ?? 0) };
  return JSON.stringify({ id: gameServerId, name, ...address, ...fields });
}

/** An entry of the notification history. A plugin's alarm has no `type`. */
export function buildAlarmEntry({
  gameServer = GAME_SERVERS.backend,
  title = 'Roof',
  message = 'Your base is under attack!',
  isPlugin = false,
} = {}) {
  const data = buildEntryData(gameServer, isPlugin ? {} : { type: 'alarm' });
  return { channel: 1004, title, body: message, data };
}

export function buildPairingEntry(overrides) {
  const { gameServer, platformId, playerToken, device } =
    buildPairing(overrides);
  const data = buildEntryData(gameServer, {
    type: device ? 'entity' : 'server',
    playerId: platformId,
    playerToken: String(playerToken),
    entityId: device?.entityId,
    entityType: ENTITY_TYPES[device?.type],
    entityName: device?.name,
  });
  return { channel: 1001, title: gameServer.name, body: 'Tap to pair.', data };
}

/** The first of `memberNames` is the app's own member. */
export function buildSquad({
  name = 'Night Shift',
  memberNames = ['Rook', 'Moss'],
} = {}) {
  return {
    id: randomUUID(),
    name,
    inviteCode: 'ABCD2345EFGH',
    inviteCodeExpiresAt: START_TIME + 7 * DAY_MS,
    isWebhookShared: false,
    members: memberNames.map((displayName, index) => ({
      memberId: randomUUID(),
      displayName,
      joinedAt: START_TIME,
      isSelf: index === 0,
    })),
  };
}

/** A raid that the player's phone has received. `teammates` follow that player. */
export function buildSquadRaid({ teammates = [{}], ...fields } = {}) {
  const members = [{ displayName: 'Rook', isSelf: true }, ...teammates];
  return {
    id: 'raid-1',
    gameServerKey: GAME_SERVERS.backend.gameServerId,
    gameServer: GAME_SERVERS.backend,
    startedAt: START_TIME,
    lastAlarmAt: START_TIME,
    lastResendAt: null,
    closedAt: null,
    members: members.map((member, index) => ({
      memberId: `member-${index}`,
      displayName: 'Moss',
      isSelf: false,
      deliveredAt: START_TIME,
      response: null,
      respondedAt: null,
      alertOutcome: null,
      note: null,
      ...member,
    })),
    ...fields,
  };
}

/** One shared server, which Moss's phone watches. */
export function buildAlarmSource({ watchedBy = 'phone', ...fields } = {}) {
  return {
    gameServer: GAME_SERVERS.backend,
    wipeTime: START_TIME - DAY_MS,
    canDetectWipe: watchedBy !== null,
    alarmCount: 2,
    members: [
      { displayName: 'Moss', isSelf: false, watchedBy, alarmEntityIds: [] },
    ],
    ...fields,
  };
}

export function buildErrorResponse(status, code, headers) {
  return { status, body: { error: { code, message: code } }, headers };
}
