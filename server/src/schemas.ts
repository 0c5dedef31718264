import { sanitizeGameText } from '@breachbell/companion';
import { z } from 'zod';

const MAX_TIME = Date.UTC(9999, 0);

export const timeSchema = z
  .int()
  .min(0)
  .max(MAX_TIME)
  .describe('Milliseconds since the Unix epoch');

/** Lower case, like the UUIDs that PostgreSQL returns. */
export const idSchema = z.guid().toLowerCase();

/** Text from the game is truncated, because a rejection could lose an alarm. */
export function createGameTextSchema(maxLength: number) {
  return z
    .string()
    .overwrite((text) => sanitizeGameText(text, maxLength))
    .describe(`Truncated to ${maxLength} characters`);
}
