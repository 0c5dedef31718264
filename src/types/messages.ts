import { pairingSchema } from '@breachbell/companion';
import { z } from 'zod';
import type { GameServer } from '@breachbell/companion';
import type { AlarmKind } from '@breachbell/domain';

/** `connection`, `webhook` and `squad` arrive through the backend. */
const messageOriginSchema = z.enum([
  'companionSocket',
  'companionHistory',
  'notificationListener',
  'connection',
  'webhook',
  'squad',
]);

type MessageOrigin = z.infer<typeof messageOriginSchema>;

export interface Alarm {
  origin: MessageOrigin;
  kind: AlarmKind;
  gameServer: GameServer;
  entityId: string | null;
  /** For the kind `live`, the device's name. */
  title: string;
  message: string;
  /** On the phone's clock. */
  occurredAt: number;
  senderName: string | null;
}

export const pairingRequestSchema = pairingSchema.extend({
  origin: messageOriginSchema,
  /** On the phone's clock. */
  occurredAt: z.number(),
  /** On the source's clock, for comparison with a game server's `wipeTime`. */
  pairedAt: z.number(),
});

export type PairingRequest = z.infer<typeof pairingRequestSchema>;

export type PushMessage = {
  upstreamId: string;
  /** The message predates the first sign-in and must not notify. */
  isBacklog: boolean;
} & (
  | { type: 'alarm' | 'testAlarm' | 'resentAlarm'; payload: Alarm }
  | { type: 'pairing'; payload: PairingRequest }
);
