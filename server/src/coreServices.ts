import type { Config } from './config';
import type { AddressPolicy } from './connections/addressPolicy';
import type { Database } from './db/database';
import type { ForwardingClient } from './forwarding/ForwardingClient';
import type { RateLimiters } from './limits/rateLimiters';
import type { SocketServer } from './realtime/types';
import type { Cipher } from './utils/Cipher';
import type { Scheduler } from '@breachbell/companion';
import type { Logger } from 'pino';

/** The infrastructure, which depends on no feature's service. */
export interface CoreServices {
  config: Config;
  logger: Logger;
  db: Database;
  io: SocketServer;
  cipher: Cipher;
  rateLimiters: RateLimiters;
  isAddressAllowed: AddressPolicy;
  forwardingClient: ForwardingClient;
  scheduler: Scheduler;
}
