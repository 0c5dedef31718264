import {
  entityIdSchema,
  gameServerSchema,
  pairingSchema,
} from '@breachbell/companion';
import { alarmKindSchema } from '@breachbell/domain';
import { z } from 'zod';
import { idSchema, timeSchema } from '../schemas';

export const isPolledSchema = z
  .boolean()
  .optional()
  .describe('A read found the alarm on, so it tripped before `occurredAt`');

export const alarmPayloadSchema = z
  .object({
    eventId: idSchema,
    origin: z.enum(['connection', 'webhook', 'squad']),
    kind: alarmKindSchema,
    gameServer: gameServerSchema.meta({ id: 'GameServer' }),
    entityId: entityIdSchema.nullable(),
    title: z.string().describe("For the kind `live`, the device's name"),
    message: z.string(),
    occurredAt: timeSchema,
    isPolled: isPolledSchema,
    cause: alarmKindSchema
      .extract(['death', 'destroyed'])
      .optional()
      .describe('Refines the kind `plugin` for the origin `squad`'),
    deviceName: z
      .string()
      .optional()
      .describe("The sender's name for the device"),
    isTest: z.boolean(),
    raidId: idSchema
      .nullable()
      .describe(
        "Set for the origin `squad`. With `isTest`, it is a drill's ID",
      ),
    senderName: z.string().nullable().describe('Set for the origin `squad`'),
    isResend: z.boolean(),
  })
  .meta({ id: 'AlarmPayload' });

export const pairingPayloadSchema = z
  .object({
    eventId: idSchema,
    occurredAt: timeSchema,
    pairing: pairingSchema.meta({ id: 'Pairing' }),
  })
  .meta({ id: 'PairingPayload' });

export type AlarmPayload = z.infer<typeof alarmPayloadSchema>;
export type PairingPayload = z.infer<typeof pairingPayloadSchema>;
