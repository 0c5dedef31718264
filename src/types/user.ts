import { z } from 'zod';

export const userSchema = z.object({
  /** Names this user's local records. It outlasts a change of app account. */
  id: z.string(),
  /** `null` for a user without a game sign-in. */
  platformId: z.string().nullable(),
  companionToken: z.string().nullable(),
  appAccountId: z.string(),
  sessionToken: z.string(),
  createdAt: z.number(),
});

export type User = z.infer<typeof userSchema>;
export type AppAccount = Pick<User, 'appAccountId' | 'sessionToken'>;

export interface GameLogin {
  platformId: string;
  companionToken: string;
}
