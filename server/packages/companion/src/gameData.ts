import { z } from 'zod';
import { entityIdSchema, platformIdSchema } from './identifiers';
import { MAX_LABEL_LENGTH, MAX_SERVER_NAME_LENGTH } from './text';

/** The largest map that the game generates has 6,000 units a side. */
export const MAX_MAP_SIZE = 16_384;
const MAX_IMAGE_SIDE_PIXELS = 16_384;

const timeSchema = z.int().min(0);
const countSchema = z.int().min(0);
const labelSchema = z.string().max(MAX_LABEL_LENGTH);
const positionShape = { x: z.number(), y: z.number() };

export const mapSizeSchema = z.int().min(1).max(MAX_MAP_SIZE);

export const serverInfoSchema = z.object({
  name: z.string().max(MAX_SERVER_NAME_LENGTH),
  mapSize: mapSizeSchema,
  wipeTime: timeSchema,
  playerCount: countSchema,
  maxPlayerCount: countSchema,
  queuedPlayerCount: countSchema,
  gameTime: z
    .object({
      hour: z.number(),
      sunriseHour: z.number(),
      sunsetHour: z.number(),
      dayLengthMinutes: z.number().positive(),
      sampledAt: timeSchema,
    })
    .nullable(),
});

export type ServerInfo = z.infer<typeof serverInfoSchema>;

export const teamSchema = z.object({
  leaderPlatformId: platformIdSchema.nullable(),
  members: z.array(
    z.object({
      platformId: platformIdSchema,
      name: labelSchema,
      ...positionShape,
      isOnline: z.boolean(),
      isAlive: z.boolean(),
      spawnedAt: timeSchema.nullable(),
      diedAt: timeSchema.nullable(),
    }),
  ),
  notes: z.array(
    z.object({
      kind: z.enum(['death', 'note']),
      ...positionShape,
      icon: z.int(),
      colour: z.int(),
      label: labelSchema,
      isLeaderNote: z.boolean(),
    }),
  ),
});

export type Team = z.infer<typeof teamSchema>;
export type TeamMember = Team['members'][number];
export type MapNote = Team['notes'][number];

export const gameMarkerSchema = z.object({
  id: z.int().describe('Negative for monuments, which have no ID in the game'),
  kind: z.enum(['monument', 'vending', 'event', 'player']),
  ...positionShape,
  label: labelSchema.nullable(),
  platformId: platformIdSchema.nullable(),
});

export type GameMarker = z.infer<typeof gameMarkerSchema>;

export const deviceTypeSchema = z.enum(['alarm', 'switch', 'storage']);

export type DeviceType = z.infer<typeof deviceTypeSchema>;

export const deviceStateSchema = z.object({
  entityId: entityIdSchema,
  availability: z.enum(['available', 'missing', 'refused']),
  value: z.boolean().nullable(),
  storage: z
    .object({
      usedSlotCount: countSchema,
      capacity: countSchema,
      isToolCupboard: z.boolean(),
      upkeepExpiresAt: timeSchema
        .nullable()
        .describe('Null on a tool cupboard means that the base is decaying'),
    })
    .nullable(),
});

export type DeviceState = z.infer<typeof deviceStateSchema>;

export const gameMapSchema = z.object({
  wipeTime: timeSchema,
  mapSize: mapSizeSchema,
  width: z.int().min(1).max(MAX_IMAGE_SIDE_PIXELS),
  height: z.int().min(1).max(MAX_IMAGE_SIDE_PIXELS),
  oceanMargin: countSchema,
  background: z
    .string()
    .regex(/^#[0-9a-fA-F]{6}$/)
    .nullable(),
  monuments: z.array(gameMarkerSchema),
  imageBase64: z.string().nullable(),
  // A game server supplies the URL, so credentials, ports and IP literals,
  // which could address the player's own network, are not accepted.
  imageUrl: z
    .string()
    .max(2_048)
    .regex(/^https:\/\/(?:[a-zA-Z0-9-]+\.)+[a-zA-Z]{2,}\/[!-~]*$/)
    .nullable(),
});

export type GameMap = z.infer<typeof gameMapSchema>;

export const pollingTopicSchema = z.enum(['info', 'team', 'markers']);

export type PollingTopic = z.infer<typeof pollingTopicSchema>;
