import {
  gameServerSchema,
  pairingSchema,
  rejectionReasonSchema,
} from '@breachbell/companion';
import { z } from 'zod';
import { connectionRouteSchema } from './connectionRoute';

/**
 * The fields of every server. An unpaired server has only these: it sent an
 * alarm without a pairing, or was removed or declined.
 */
export const knownServerSchema = gameServerSchema.extend({
  id: z.string(),
  alarmsEnabled: z.boolean(),
  /**
   * `alarmsEnabled` is off only because the player declined or removed the
   * server, so it still rings while the squad shares it.
   */
  isDismissed: z.boolean().default(false),
  /** The end of Snooze. */
  mutedUntil: z.number().nullable().default(null),
  /** `mutedUntil` is extended for as long as the player is in the game. */
  isSnoozedUntilLogoff: z.boolean().default(false),
  lastAlarmAt: z.number().nullable(),
});

export const credentialsSchema = pairingSchema.pick({
  platformId: true,
  playerToken: true,
});

/**
 * A server with its own screens. One that is known only from the Rust+ app's
 * notifications has no credentials, and so no connection.
 */
export const serverSchema = knownServerSchema.extend({
  platformId: credentialsSchema.shape.platformId.nullable(),
  playerToken: credentialsSchema.shape.playerToken.nullable(),
  /** Time of the pairing that supplied the credentials and address, or 0. */
  pairedAt: z.number(),
  mapSize: z.number().nullable(),
  wipeTime: z.number().nullable(),
  hasWipeNotice: z.boolean(),
  isShared: z.boolean(),
  isConnectionEnabled: z.boolean(),
  /** Stored, so that a restart does not retry a rejected connection. */
  rejectionReason: rejectionReasonSchema.nullable(),
  rejectionRoute: connectionRouteSchema.default('backend'),
});

export type KnownServer = z.infer<typeof knownServerSchema>;
export type Server = z.infer<typeof serverSchema>;
export type PairedServer = Server & z.infer<typeof credentialsSchema>;

export function hasCredentials(server: Server): server is PairedServer {
  return server.playerToken !== null;
}
