import { createHmac } from 'node:crypto';
import { z } from 'zod';

// Constant, so that a signed-in app stays signed in after a simulator restart.
const SIGNING_KEY = 'breachbell-simulator';

const payloadSchema = z.object({
  steamId: z.string(),
  version: z.int(),
  /** Issue and expiry times, in Unix seconds. */
  iss: z.int(),
  exp: z.int(),
});

type TokenPayload = z.infer<typeof payloadSchema>;

function appendSignature(encodedPayload: string): string {
  const hmac = createHmac('sha512', SIGNING_KEY).update(encodedPayload);
  return `${encodedPayload}.${hmac.digest('base64')}`;
}

export function encodeAuthToken(payload: TokenPayload): string {
  return appendSignature(btoa(JSON.stringify(payload)));
}

/** Returns null unless `encodeAuthToken` produced `token`. */
export function decodeAuthToken(token: string): TokenPayload | null {
  const [encodedPayload = ''] = token.split('.');
  return token === appendSignature(encodedPayload)
    ? payloadSchema.parse(JSON.parse(atob(encodedPayload)))
    : null;
}
