import { gameServerSchema, pairingSchema } from '@breachbell/companion';
import { alarmKindSchema } from '@breachbell/domain';
import { z } from 'zod';

/** `connection`, `webhook` and `squad` arrive through the backend. */
export const messageOriginSchema = z.enum([
  'companionSocket',
  'companionHistory',
  'notificationListener',
  'deviceMonitor',
  'connection',
  'webhook',
  'squad',
]);

export type MessageOrigin = z.infer<typeof messageOriginSchema>;

export const alarmSchema = z.object({
  origin: messageOriginSchema,
  kind: alarmKindSchema,
  gameServer: gameServerSchema,
  /** A push has one only if a teammate's phone has identified its device. */
  entityId: z.string().nullable(),
  /** For the kind `live`, the device's name. */
  title: z.string(),
  message: z.string(),
  /** On the phone's clock. */
  occurredAt: z.number(),
  senderName: z.string().nullable(),
  /** The squad's raid or, for a test alarm, its drill. */
  raidId: z.string().nullish(),
  /** The sender's name for the device. */
  deviceName: z.string().nullish(),
  /** A read found the alarm on, so it tripped at an unknown earlier time. */
  isPolled: z.boolean().optional(),
});

export type Alarm = z.infer<typeof alarmSchema>;

export const pairingRequestSchema = pairingSchema.extend({
  origin: messageOriginSchema,
  /** On the phone's clock. */
  occurredAt: z.number(),
  /** On the source's clock, for comparison with a game server's `wipeTime`. */
  pairedAt: z.number(),
});

export type PairingRequest = z.infer<typeof pairingRequestSchema>;

export type PushMessage = {
  /** `null` for a message that its source never repeats. */
  upstreamId: string | null;
  /** The message predates the first sign-in and must not notify. */
  isBacklog: boolean;
} & (
  | { type: 'alarm' | 'testAlarm' | 'resentAlarm'; payload: Alarm }
  | { type: 'pairing'; payload: PairingRequest }
);
