import {
  gameServerSchema,
  mapSizeSchema,
  MAX_SERVER_NAME_LENGTH,
} from '@breachbell/companion';
import { z } from 'zod';
import { statusSchema } from '../connections/schemas';
import { deviceSchema } from '../devices/schemas';
import { createGameTextSchema, idSchema } from '../schemas';

export const serverParamsSchema = z.object({ serverId: idSchema });

export const serverInputSchema = z
  .object({
    gameServerId: idSchema.nullable(),
    ip: gameServerSchema.shape.ip,
    port: gameServerSchema.shape.port,
    name: createGameTextSchema(MAX_SERVER_NAME_LENGTH),
    mapSize: mapSizeSchema.nullable(),
    alarmsEnabled: z.boolean(),
    isShared: z.boolean(),
  })
  .meta({ id: 'ServerInput' });

export const serverSchema = z
  .object({
    id: idSchema,
    ...serverInputSchema.shape,
    status: statusSchema,
    devices: z.array(deviceSchema),
  })
  .meta({ id: 'Server' });

export type ServerInput = z.infer<typeof serverInputSchema>;
export type Server = z.infer<typeof serverSchema>;

/** Server IDs are chosen by the phone and are unique only in their account. */
export interface ServerKey {
  accountId: string;
  serverId: string;
}
