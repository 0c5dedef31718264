// React Native's `URL` class accepts almost any text, so it cannot validate.
// The origin must end at a delimiter, which excludes `https://a.com@b.com`.
const ORIGIN_PATTERN =
  /^(?:(https?):\/\/)?([a-z\d-]+(?:\.[a-z\d-]+)*|\[[\da-f:]+\])\.?(?::(\d{1,5}))?(?:[/?#]|$)/;

const DEFAULT_PORTS = { http: 80, https: 443 };
const MAX_PORT = 65_535;

export type BackendUrlResult =
  | { backendUrl: string; problem?: undefined }
  | { backendUrl?: undefined; problem: 'empty' | 'invalid' | 'insecure' };

/** Reduces an address, as typed or pasted, to a lowercase origin. */
export function parseBackendUrl(
  text: string,
  { isHttpAllowed }: { isHttpAllowed: boolean },
): BackendUrlResult {
  const address = text.replace(/[\s\p{Cf}<>"“”]/gu, '').toLowerCase();
  const match = ORIGIN_PATTERN.exec(address);
  if (!match) {
    return { problem: address === '' ? 'empty' : 'invalid' };
  }
  const scheme = match[1] === 'http' ? 'http' : 'https';
  const port = Number(match[3] ?? DEFAULT_PORTS[scheme]);
  if (port === 0 || port > MAX_PORT) {
    return { problem: 'invalid' };
  }
  if (scheme === 'http' && !isHttpAllowed) {
    return { problem: 'insecure' };
  }
  const portSuffix = port === DEFAULT_PORTS[scheme] ? '' : `:${port}`;
  return { backendUrl: `${scheme}://${match[2]}${portSuffix}` };
}

/** Omits `https://`, which `parseBackendUrl` assumes. */
export function formatBackendUrl(backendUrl: string): string {
  return backendUrl.replace('https://', '');
}
