import { createHash, timingSafeEqual } from 'node:crypto';
import { inviteCodeSchema, normalizeText } from '@breachbell/domain';
import { squads } from '../db/schema';
import { ApiError } from '../errors';
import { matchInviteCode } from '../squads/invitations';
import type { Queryable } from '../db/database';

/** A phone's keyboard capitalises and adds spaces, so neither counts. */
function hashKey(key: string): Buffer {
  return createHash('sha256').update(normalizeText(key).toLowerCase()).digest();
}

async function isValidInviteCode(db: Queryable, text: string) {
  const inviteCode = inviteCodeSchema.safeParse(text).data;
  return (
    inviteCode !== undefined &&
    (await db.$count(squads, matchInviteCode(inviteCode))) > 0
  );
}

/** Throws unless `signupKey` is `expectedKey` or a valid invite code. */
export async function verifySignupKey(
  db: Queryable,
  expectedKey: string,
  signupKey = '',
): Promise<void> {
  const isAccepted =
    timingSafeEqual(hashKey(signupKey), hashKey(expectedKey)) ||
    (await isValidInviteCode(db, signupKey));
  if (!isAccepted) {
    throw new ApiError(
      'signupKeyRequired',
      "signupKey: must be this backend's key or a valid invite code",
      { field: 'signupKey' },
    );
  }
}
