import { z } from 'zod';

export const rejectionReasonSchema = z.enum([
  'playerTokenRefused',
  'playerBanned',
  'companionTokenExpired',
  'sessionRefused',
  'companionRefused',
  'accountLocked',
]);

export type RejectionReason = z.infer<typeof rejectionReasonSchema>;

export const connectionStatusSchema = z.union([
  z.object({ state: z.enum(['disconnected', 'connecting', 'live']) }),
  z.object({
    state: z.literal('offline'),
    reason: z.enum([
      'noNetwork',
      'backendUnreachable',
      'companionUnreachable',
      'gameServerUnreachable',
      'addressNotAllowed',
      'connectionLimit',
    ]),
    failedAttemptCount: z
      .int()
      .min(0)
      .describe('Consecutive attempts without a getInfo response'),
  }),
  z.object({ state: z.literal('rejected'), reason: rejectionReasonSchema }),
]);

export type ConnectionStatus = z.infer<typeof connectionStatusSchema>;
