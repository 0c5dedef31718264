import { isIPv4 } from 'node:net';
import { parseConfig, type Config } from '../src/config';
import {
  PUBLIC_NETWORK,
  type ForwardingNetwork,
} from '../src/forwarding/ForwardingClient';
import { DEVELOPMENT_DATABASE_URL } from './databases';

/** The address policy of development, tests and benchmarks. */
export function isLoopbackAddress(ip: string): boolean {
  return isIPv4(ip) ? ip.startsWith('127.') : ip === '::1';
}

/** Forwards raids without TLS, and sends no query to a name server. */
export const LOOPBACK_NETWORK: ForwardingNetwork = {
  ...PUBLIC_NETWORK,
  isHttpAllowed: true,
  resolveHost: async (hostname) =>
    /(^|\.)localhost$/.test(hostname) ? ['127.0.0.1'] : [],
};

export function parseDevelopmentConfig(environment: NodeJS.ProcessEnv): Config {
  return parseConfig({
    TOKEN_ENCRYPTION_KEY: '0'.repeat(64),
    // Every development account is created from the same address.
    MAX_NEW_ACCOUNTS_PER_HOUR: '100000',
    ...environment,
    DATABASE_URL: environment.DATABASE_URL || DEVELOPMENT_DATABASE_URL,
    HOST: '127.0.0.1',
  });
}
