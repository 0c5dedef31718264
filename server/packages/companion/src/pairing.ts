import { z } from 'zod';
import { deviceTypeSchema } from './gameData';
import {
  entityIdSchema,
  platformIdSchema,
  playerTokenSchema,
} from './identifiers';
import { MAX_SERVER_NAME_LENGTH } from './text';

export const MAX_ENTITY_NAME_LENGTH = 32;

export const gameServerSchema = z.object({
  gameServerId: z.guid().nullable(),
  // z.ipv6() relies on URL parsing, which React Native does not implement.
  ip: z.union([z.ipv4(), z.string().regex(z.regexes.ipv6)]).nullable(),
  port: z.int().min(1).max(65_535).nullable(),
  name: z.string().max(MAX_SERVER_NAME_LENGTH),
});

export type GameServer = z.infer<typeof gameServerSchema>;

export const pairingSchema = z.object({
  gameServer: gameServerSchema,
  platformId: platformIdSchema,
  playerToken: playerTokenSchema,
  device: z
    .object({
      entityId: entityIdSchema,
      type: deviceTypeSchema,
      name: z.string().max(MAX_ENTITY_NAME_LENGTH),
    })
    .nullable(),
});

export type Pairing = z.infer<typeof pairingSchema>;
