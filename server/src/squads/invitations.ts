import { randomInt } from 'node:crypto';
import { INVITE_CODE_ALPHABET, INVITE_CODE_LENGTH } from '@breachbell/domain';
import { and, eq, gt } from 'drizzle-orm';
import { getDatabaseTime, NOW } from '../db/expressions';
import { squads } from '../db/schema';
import type { Queryable } from '../db/database';

const INVITE_CODE_LIFETIME_MS = 7 * 24 * 3_600_000;

export function generateInvitation() {
  const symbols = Array.from(
    { length: INVITE_CODE_LENGTH },
    () => INVITE_CODE_ALPHABET[randomInt(INVITE_CODE_ALPHABET.length)],
  );
  return {
    inviteCode: symbols.join(''),
    inviteCodeExpiresAt: getDatabaseTime(INVITE_CODE_LIFETIME_MS),
  };
}

export async function renewInvitation(
  db: Queryable,
  squadId: string,
): Promise<void> {
  await db
    .update(squads)
    .set(generateInvitation())
    .where(eq(squads.id, squadId));
}

/** Builds the condition that a squad has `inviteCode`, and it has not expired. */
export function matchInviteCode(inviteCode: string) {
  return and(
    eq(squads.inviteCode, inviteCode),
    gt(squads.inviteCodeExpiresAt, NOW),
  );
}
