import { decode as decodeBase64 } from 'js-base64';
import { z } from 'zod';
import { MINUTE_MS, SECOND_MS } from '../../utils/durations';

const FRESH_TOKEN_AGE_MS = 30 * MINUTE_MS;

const payloadSchema = z.object({ iss: z.number(), exp: z.number() });

interface TokenLifetime {
  issuedAt: number;
  expiresAt: number;
}

/** Returns `null` for a token in an unknown format, which may still be valid. */
export function parseTokenLifetime(token: string): TokenLifetime | null {
  const [encodedPayload = ''] = token.split('.');
  try {
    const { iss, exp } = payloadSchema.parse(
      JSON.parse(decodeBase64(encodedPayload)),
    );
    return { issuedAt: iss * SECOND_MS, expiresAt: exp * SECOND_MS };
  } catch {
    return null;
  }
}

export function isTokenExpired(token: string, currentTime: number): boolean {
  return currentTime >= (parseTokenLifetime(token)?.expiresAt ?? Infinity);
}

/**
 * Interprets status 401 or 403. Another sign-in cannot help if the rejected
 * token is itself new, and repeated sign-ins risk an account lock.
 */
export function getTokenRejectionReason(
  token: string,
  currentTime: number,
): 'companionRefused' | 'companionTokenExpired' {
  const lifetime = parseTokenLifetime(token);
  const isFresh =
    lifetime !== null &&
    currentTime < lifetime.expiresAt &&
    currentTime - lifetime.issuedAt < FRESH_TOKEN_AGE_MS;
  return isFresh ? 'companionRefused' : 'companionTokenExpired';
}
