import { z } from 'zod';
import { createTextSchema, isSameText } from './text';

export const MAX_SQUAD_NAME_LENGTH = 32;
export const MAX_DISPLAY_NAME_LENGTH = 24;
export const MAX_RAID_NOTE_LENGTH = 80;
export const RESEND_ALERT_INTERVAL_MS = 60_000;

/** Crockford's base 32, which omits I, L, O and U. */
export const INVITE_CODE_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
export const INVITE_CODE_LENGTH = 12;

export const squadNameSchema = createTextSchema(1, MAX_SQUAD_NAME_LENGTH);
export const displayNameSchema = createTextSchema(1, MAX_DISPLAY_NAME_LENGTH);

export const raidNoteSchema = createTextSchema(1, MAX_RAID_NOTE_LENGTH);

/** Format characters, variation selectors and blank fillers draw nothing. */
const INVISIBLE_CHARACTERS =
  /\p{Cf}|\u034f|[\ufe00-\ufe0f]|[\u115f\u1160\u2800\u3164\uffa0]/gu;

function getVisibleText(text: string): string {
  return text.replace(INVISIBLE_CHARACTERS, '').normalize('NFKC');
}

/** Ignores letter case, spacing and invisible characters. */
export function isSameDisplayName(name: string, otherName: string): boolean {
  return isSameText(getVisibleText(name), getVisibleText(otherName));
}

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

/**
 * What a member's phone did with an alarm. `rang` follows `ringing` when the
 * sound stops. `notified` is an ordinary notification, `silent` an alarm without
 * sound, and `hidden` nothing at all. `alarmsOff` is a resend that did not ring,
 * because the member has turned off or snoozed the server's alarms.
 */
export const alertOutcomeSchema = z.enum([
  'ringing',
  'rang',
  'notified',
  'silent',
  'hidden',
  'alarmsOff',
]);

export type AlertOutcome = z.infer<typeof alertOutcomeSchema>;
