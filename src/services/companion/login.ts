import { platformIdSchema } from '@breachbell/companion';
import { z } from 'zod';
import type { GameLogin } from '../../types/user';
import type { AppConfig } from '../platform/AppServices';

const REDIRECT_URL = 'rust-plus://rust-auth-session';
const REDIRECT_PATTERN = /^rust-plus:\/\/rust-auth-session\/?\?([^#]*)/i;

const redirectParametersSchema = z.object({
  steamid: platformIdSchema,
  token: z.string().min(1),
  error: z.never().optional(),
});

type LoginNavigation =
  | { type: 'allowed' | 'blocked' | 'failed' }
  | { type: 'completed'; login: GameLogin };

export function getLoginUrl({ loginOrigin }: AppConfig): string {
  const returnUrl = encodeURIComponent(`/app?returnUrl=${REDIRECT_URL}`);
  return `${loginOrigin}/login?returnUrl=${returnUrl}`;
}

/** Compares text, because React Native's `URL` misreads some host names. */
export function findLoginOrigin(
  url: string,
  { loginOrigin, loginRedirectOrigins }: AppConfig,
): string | undefined {
  return [loginOrigin, ...loginRedirectOrigins].find(
    (origin) => url === origin || url.startsWith(`${origin}/`),
  );
}

// `URLSearchParams` would decode a literal "+" in the token as a space.
function parseQuery(query: string): Record<string, string> {
  return Object.fromEntries(
    query.split('&').map((parameter) => {
      const [name = '', ...valueParts] = parameter.split('=');
      return [name.toLowerCase(), decodeURIComponent(valueParts.join('='))];
    }),
  );
}

function parseRedirect(url: string): LoginNavigation {
  try {
    const query = REDIRECT_PATTERN.exec(url)?.[1] ?? '';
    const { steamid, token } = redirectParametersSchema.parse(
      parseQuery(query),
    );
    return {
      type: 'completed',
      login: { platformId: steamid, companionToken: token },
    };
  } catch {
    return { type: 'failed' };
  }
}

export function classifyLoginNavigation(
  url: string,
  config: AppConfig,
): LoginNavigation {
  if (url.toLowerCase().startsWith(REDIRECT_URL)) {
    return parseRedirect(url);
  }
  const origin = findLoginOrigin(url, config);
  if (origin === undefined) {
    return { type: 'blocked' };
  }
  // A login without a token ends on the failure page or the product page.
  const isFailurePage = /^\/(login-failed|companion)\/?(\?|$)/.test(
    url.slice(origin.length),
  );
  return { type: isFailurePage ? 'failed' : 'allowed' };
}
