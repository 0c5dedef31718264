import { z } from 'zod';

/**
 * The origin of a session token that was stored without one, in a build that has
 * no default backend. No name under `.invalid` resolves.
 */
export const UNKNOWN_BACKEND_URL = 'https://unknown.invalid';

/** A session token, and the only origin that may receive it. */
export const backendSessionSchema = z.object({
  backendUrl: z.string().default(UNKNOWN_BACKEND_URL),
  sessionToken: z.string(),
});

export const userSchema = backendSessionSchema.extend({
  /** Names this user's local records. It outlasts a change of app account. */
  id: z.string(),
  /** `null` for a user without a game sign-in. */
  platformId: z.string().nullable(),
  companionToken: z.string().nullable(),
  appAccountId: z.string(),
  createdAt: z.number(),
});

/** A backend request that must complete, even after a restart. */
export const cleanupRequestSchema = z.discriminatedUnion('operation', [
  backendSessionSchema.extend({
    /**
     * `deleteAccount` completes "Delete my data". `discardAccount` deletes an
     * account that no user needs, and the player is not told of a delay.
     */
    operation: z.enum(['deleteAccount', 'discardAccount', 'deletePushRoute']),
  }),
  backendSessionSchema.extend({
    operation: z.literal('mergeAccount'),
    targetSessionToken: z.string(),
  }),
]);

export type BackendSession = z.infer<typeof backendSessionSchema>;
export type User = z.infer<typeof userSchema>;
export type AppAccount = BackendSession & Pick<User, 'appAccountId'>;
export type CleanupRequest = z.infer<typeof cleanupRequestSchema>;

export interface GameLogin {
  platformId: string;
  companionToken: string;
}
