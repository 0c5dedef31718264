import { Resolver } from 'node:dns/promises';
import { once } from 'node:events';
import http from 'node:http';
import https from 'node:https';
import { isIP, type LookupFunction } from 'node:net';
import { useAgent as createFilteringAgent } from 'request-filtering-agent';
import { ApiError, createFieldError } from '../errors';
import type { PostBody } from './postBody';
import type { PostResponse } from './schemas';
import type { AddressPolicy } from '../connections/addressPolicy';

/** OpenSSL's codes for a failed handshake or an untrusted certificate. */
const TLS_ERROR_CODE = /^EPROTO$|TLS|SSL|CERT|UNABLE_TO_VERIFY/;

export interface ForwardingNetwork {
  isHttpAllowed: boolean;
  timeoutMs: number;
  /** Resolves to no addresses if `hostname` has none. */
  resolveHost(hostname: string): Promise<string[]>;
}

// `dns.lookup` would let slow name servers occupy Node's thread pool, which
// database connections need too.
const resolver = new Resolver({ timeout: 2_000, tries: 2 });

export const PUBLIC_NETWORK: ForwardingNetwork = {
  isHttpAllowed: false,
  // Below the app's request timeout, because a test waits for its result.
  timeoutMs: 5_000,
  async resolveHost(hostname) {
    const results = await Promise.allSettled([
      resolver.resolve4(hostname),
      resolver.resolve6(hostname),
    ]);
    return results.flatMap((result) =>
      result.status === 'fulfilled' ? result.value : [],
    );
  },
};

class PostError extends Error {
  constructor(readonly outcome: PostResponse['outcome']) {
    super(`The post ended with outcome ${outcome}`);
  }
}

function getStatusOutcome(httpStatus: number): PostResponse['outcome'] {
  if (httpStatus < 300) {
    return 'delivered';
  }
  return httpStatus < 400 ? 'redirected' : 'rejected';
}

function getErrorOutcome(error: unknown): PostResponse['outcome'] {
  if (error instanceof PostError) {
    return error.outcome;
  }
  const { name, code = '' } = error as NodeJS.ErrnoException;
  if (name === 'AbortError') {
    return 'timedOut';
  }
  return TLS_ERROR_CODE.test(code) ? 'tlsFailed' : 'unreachable';
}

/** Posts to an address that a player chose. No error contains that address. */
export class ForwardingClient {
  constructor(
    private readonly network: ForwardingNetwork,
    private readonly isAddressAllowed: AddressPolicy,
  ) {}

  /** A host name is checked on each connection, because its address can change. */
  parseUrl(text: string): URL {
    const isSchemeOmitted = /^[\w-]+\.\w/.test(text);
    const url = URL.parse(isSchemeOmitted ? `https://${text}` : text);
    const protocols = ['https:', this.network.isHttpAllowed && 'http:'];
    if (!url || !protocols.includes(url.protocol) || /\s/.test(text)) {
      throw createFieldError('forwardingUrl', 'must be an https URL');
    }
    const ip = url.hostname.replace(/^\[|\]$/g, '');
    if (isIP(ip) && !this.isAddressAllowed(ip)) {
      throw new ApiError(
        'addressNotAllowed',
        'forwardingUrl: must have a public host',
        { field: 'forwardingUrl' },
      );
    }
    return url;
  }

  /** Follows no redirect, and reads nothing of the response but its status. */
  async postBody(url: URL, body: PostBody): Promise<PostResponse> {
    try {
      const httpStatus = await this.sendRequest(url, JSON.stringify(body));
      return { outcome: getStatusOutcome(httpStatus), httpStatus };
    } catch (error) {
      return { outcome: getErrorOutcome(error), httpStatus: null };
    }
  }

  private async sendRequest(url: URL, json: string): Promise<number> {
    const request = (url.protocol === 'https:' ? https : http).request(url, {
      method: 'POST',
      headers: {
        'Content-Type': 'application/json',
        'User-Agent': 'Breachbell',
      },
      agent: createFilteringAgent(url.href, {
        // The policy, which game connections share, decides instead.
        allowPrivateIPAddress: true,
        filter: (ip) => this.requireAllowedAddress(ip),
      }),
      lookup: this.lookUpHost,
      signal: AbortSignal.timeout(this.network.timeoutMs),
    });
    try {
      const [response] = await once(request.end(json), 'response');
      return response.statusCode;
    } finally {
      // A socket can report another error while it closes.
      request.on('error', () => {}).destroy();
    }
  }

  private requireAllowedAddress(ip: string): true {
    if (!this.isAddressAllowed(ip)) {
      throw new PostError('addressNotAllowed');
    }
    return true;
  }

  // Node asks for all addresses, and tries the families in turn.
  private readonly lookUpHost: LookupFunction = async (
    hostname,
    _,
    callback,
  ) => {
    const addresses = await this.network.resolveHost(hostname);
    callback(
      addresses.length > 0 ? null : new PostError('hostNotFound'),
      addresses.map((address) => ({ address, family: isIP(address) })),
    );
  };
}
