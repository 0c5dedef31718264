import { z } from 'zod';
import { timeSchema } from '../schemas';
import type { AlarmContent } from '../events/storedEvent';

const MAX_URL_LENGTH = 2_000;

export interface ForwardedAlarm extends AlarmContent {
  /** The squad's raid, for an alarm that was shared. */
  squadRaidId: string | null;
}

export const forwardingInputSchema = z
  .object({ forwardingUrl: z.string().trim().max(MAX_URL_LENGTH) })
  .meta({ id: 'ForwardingInput' });

export const postResultSchema = z
  .object({
    outcome: z.enum([
      'delivered',
      'rejected',
      'redirected',
      'addressNotAllowed',
      'hostNotFound',
      'tlsFailed',
      'unreachable',
      'timedOut',
      'rateLimited',
    ]),
    httpStatus: z.int().nullable(),
    attemptedAt: timeSchema,
    isTest: z.boolean(),
    willRetry: z.boolean(),
  })
  .meta({ id: 'PostResult' });

export const forwardingSchema = z
  .object({
    host: z.string().describe('The rest of the address is never returned'),
    lastResult: z.union([postResultSchema, z.null()]),
  })
  .meta({ id: 'Forwarding' });

export const forwardingStateSchema = z
  .object({ forwarding: z.union([forwardingSchema, z.null()]) })
  .meta({ id: 'ForwardingState' });

export type PostResult = z.infer<typeof postResultSchema>;
export type PostResponse = Pick<PostResult, 'outcome' | 'httpStatus'>;
export type Forwarding = z.infer<typeof forwardingSchema>;
