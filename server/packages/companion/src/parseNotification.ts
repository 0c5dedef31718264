import { z } from 'zod';
import {
  entityIdSchema,
  platformIdSchema,
  playerTokenSchema,
} from './identifiers';
import {
  gameServerSchema,
  MAX_ENTITY_NAME_LENGTH,
  type GameServer,
  type Pairing,
} from './pairing';
import {
  MAX_ALARM_MESSAGE_LENGTH,
  MAX_ALARM_TITLE_LENGTH,
  MAX_SERVER_NAME_LENGTH,
  sanitizeGameText,
} from './text';

/** The fields of a push or history entry, as received. `body` is JSON text. */
export interface GameNotification {
  channelId?: unknown;
  title?: unknown;
  message?: unknown;
  body?: unknown;
  /** A history entry names its game server outside `body` too. */
  serverId?: unknown;
}

interface PushAlarm {
  kind: 'smartAlarm' | 'plugin' | 'death';
  gameServer: GameServer;
  title: string;
  message: string;
}

type ParsedNotification =
  { type: 'pairing'; pairing: Pairing } | { type: 'alarm'; alarm: PushAlarm };

export const DEFAULT_ALARM_TITLE = 'Alarm';
/** The game's title names the killer, so it cannot identify the alarm. */
export const DEATH_ALARM_TITLE = 'Killed while asleep';

const DEVICES_BY_ENTITY_TYPE = {
  1: { type: 'switch', name: 'Smart Switch' },
  2: { type: 'alarm', name: 'Smart Alarm' },
  3: { type: 'storage', name: 'Storage Monitor' },
} as const;

// The game sends every value as a string; other senders use numbers.
const scalarSchema = z
  .union([z.string(), z.int()])
  .transform((value) => String(value).trim());
const integerSchema = scalarSchema
  .pipe(z.string().regex(/^-?\d+$/))
  .transform(Number);

const bodySchema = z.record(z.string(), z.unknown());

type NotificationBody = z.infer<typeof bodySchema>;

const identitySchema = z.object({
  id: z
    .string()
    .trim()
    .toLowerCase()
    .pipe(gameServerSchema.shape.gameServerId.unwrap())
    .nullable()
    .catch(null),
  ip: scalarSchema
    .pipe(gameServerSchema.shape.ip.unwrap())
    .nullable()
    .catch(null),
  port: integerSchema
    .pipe(gameServerSchema.shape.port.unwrap())
    .nullable()
    .catch(null),
});

const credentialsSchema = z.object({
  playerId: scalarSchema.pipe(platformIdSchema),
  playerToken: integerSchema.pipe(playerTokenSchema),
});

const pairingBodySchema = z.discriminatedUnion('type', [
  credentialsSchema.extend({ type: z.literal('server') }),
  credentialsSchema.extend({
    type: z.literal('entity'),
    entityId: scalarSchema.pipe(entityIdSchema),
    entityType: integerSchema.pipe(z.literal([1, 2, 3])),
  }),
]);

// JSON.parse rounds a bare 17-digit Steam ID, so long integers are quoted.
// Strings are matched too, so that digits inside them are skipped.
function quoteLongIntegers(json: string): string {
  return json.replace(/"(?:[^"\\]|\\.)*"?|[-+.\deE]+/g, (token) =>
    /^\d{16,}$/.test(token) ? `"${token}"` : token,
  );
}

function parseBody(body: unknown): NotificationBody | null {
  if (typeof body !== 'string') {
    return null;
  }
  try {
    return bodySchema.parse(JSON.parse(quoteLongIntegers(body)));
  } catch {
    return null;
  }
}

function parseText(value: unknown, maxLength: number): string {
  return sanitizeGameText(scalarSchema.safeParse(value).data ?? '', maxLength);
}

function parseGameServer(body: NotificationBody): GameServer {
  const { id, ip, port } = identitySchema.parse(body);
  const hasAddress = ip !== null && port !== null;
  return {
    gameServerId: id,
    ip: hasAddress ? ip : null,
    port: hasAddress ? port : null,
    name: parseText(body.name, MAX_SERVER_NAME_LENGTH),
  };
}

function parsePairing(body: NotificationBody): Pairing | null {
  const { data } = pairingBodySchema.safeParse(body);
  const gameServer = parseGameServer(body);
  if (!data || (gameServer.gameServerId === null && gameServer.ip === null)) {
    return null;
  }
  const { playerId: platformId, playerToken } = data;
  if (data.type === 'server') {
    return { gameServer, platformId, playerToken, device: null };
  }
  const { type, name } = DEVICES_BY_ENTITY_TYPE[data.entityType];
  const device = {
    entityId: data.entityId,
    type,
    name: parseText(body.entityName, MAX_ENTITY_NAME_LENGTH) || name,
  };
  return { gameServer, platformId, playerToken, device };
}

function parseDeath(body: NotificationBody, title: unknown): PushAlarm {
  const gameTitle = parseText(title, MAX_ALARM_TITLE_LENGTH);
  const killerName = parseText(body.targetName, MAX_ALARM_TITLE_LENGTH);
  return {
    kind: 'death',
    gameServer: parseGameServer(body),
    title: DEATH_ALARM_TITLE,
    message: killerName ? `Killed by ${killerName}` : gameTitle,
  };
}

/** Returns null for a notification to ignore. Never throws. */
export function parseNotification(
  notification: GameNotification,
): ParsedNotification | null {
  const body = parseBody(notification.body);
  if (body && notification.channelId === 'pairing') {
    const pairing = parsePairing(body);
    return pairing && { type: 'pairing', pairing };
  }
  if (body?.type === 'death' && notification.channelId === 'player') {
    return { type: 'alarm', alarm: parseDeath(body, notification.title) };
  }
  const title = parseText(notification.title, MAX_ALARM_TITLE_LENGTH);
  if ((body || title) && notification.channelId === 'alarm') {
    return {
      type: 'alarm',
      alarm: {
        // Players and operators edit titles, so only `type` can classify.
        kind: body?.type === 'alarm' ? 'smartAlarm' : 'plugin',
        gameServer: parseGameServer({ id: notification.serverId, ...body }),
        title: title || DEFAULT_ALARM_TITLE,
        message: parseText(notification.message, MAX_ALARM_MESSAGE_LENGTH),
      },
    };
  }
  return null;
}
