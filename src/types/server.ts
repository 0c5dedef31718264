import {
  gameServerSchema,
  pairingSchema,
  rejectionReasonSchema,
} from '@breachbell/companion';
import { z } from 'zod';

/**
 * The fields of every server. An unpaired server has only these: it sent an
 * alarm without a pairing, or was removed or declined.
 */
export const knownServerSchema = gameServerSchema.extend({
  id: z.string(),
  alarmsEnabled: z.boolean(),
  lastAlarmAt: z.number().nullable(),
});

export const credentialsSchema = pairingSchema.pick({
  platformId: true,
  playerToken: true,
});

export const serverSchema = knownServerSchema.extend({
  ...credentialsSchema.shape,
  /** Time of the pairing that supplied the credentials and the address. */
  pairedAt: z.number(),
  mapSize: z.number().nullable(),
  wipeTime: z.number().nullable(),
  hasWipeNotice: z.boolean(),
  isShared: z.boolean(),
  isConnectionEnabled: z.boolean(),
  /** Stored, so that a restart does not retry a refused connection. */
  rejectionReason: rejectionReasonSchema.nullable(),
});

export type KnownServer = z.infer<typeof knownServerSchema>;
export type Server = z.infer<typeof serverSchema>;
