import { z } from 'zod';
import { createTextSchema } from './text';

export const MAX_SQUAD_NAME_LENGTH = 32;
export const MAX_DISPLAY_NAME_LENGTH = 24;
export const RESEND_ALERT_INTERVAL_MS = 60_000;

/** Crockford's base 32, which omits I, L, O and U. */
export const INVITE_CODE_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
export const INVITE_CODE_LENGTH = 12;

export const squadNameSchema = createTextSchema(1, MAX_SQUAD_NAME_LENGTH);
export const displayNameSchema = createTextSchema(1, MAX_DISPLAY_NAME_LENGTH);

function normalizeInviteCode(text: string): string {
  return text
    .toUpperCase()
    .replace(/[\s\p{Pd}\p{Cf}]/gu, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');
}

export const inviteCodeSchema = z
  .string()
  .overwrite(normalizeInviteCode)
  .refine(
    (code) =>
      code.length === INVITE_CODE_LENGTH &&
      [...code].every((symbol) => INVITE_CODE_ALPHABET.includes(symbol)),
    `must have ${INVITE_CODE_LENGTH} letters and digits`,
  )
  .describe('Letter case, spaces and dashes are ignored');

export const raidResponseSchema = z.enum([
  'confirmed',
  'unavailable',
  'falseAlarm',
]);

export type RaidResponse = z.infer<typeof raidResponseSchema>;
