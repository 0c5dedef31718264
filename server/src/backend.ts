import { createServer } from 'node:http';
import { getRequestListener } from '@hono/node-server';
import { createApp } from './app';
import { jitteredScheduler } from './connections/jitteredScheduler';
import {
  createDatabase,
  createPool,
  throwDatabaseUrlError,
} from './db/database';
import {
  ForwardingClient,
  PUBLIC_NETWORK,
  type ForwardingNetwork,
} from './forwarding/ForwardingClient';
import { createRateLimiters } from './limits/rateLimiters';
import { registerSocketHandlers } from './realtime/handlers';
import { createSocketServer } from './realtime/socketServer';
import { createServices } from './services';
import { startTasks } from './tasks';
import { Cipher } from './utils/Cipher';
import { listenOnPort } from './utils/listenOnPort';
import { trackSockets } from './utils/trackSockets';
import type { Config } from './config';
import type { AddressPolicy } from './connections/addressPolicy';
import type { Scheduler } from '@breachbell/companion';
import type { MiddlewareHandler } from 'hono';
import type { Logger } from 'pino';

const POOL_SIZE = 10;
// Longer than the 60 s for which reverse proxies reuse an idle connection.
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
const REQUEST_GRACE_PERIOD_MS = 2_000;

interface BackendOptions {
  config: Config;
  logger: Logger;
  isAddressAllowed: AddressPolicy;
  forwardingNetwork?: ForwardingNetwork;
  /** Runs before the backend's own middleware. */
  middleware?: MiddlewareHandler[];
  /** The clock and timers of the game sessions. */
  scheduler?: Scheduler;
}

export interface Backend {
  port: number;
  /** Counts the alarms and pairings that exist only in memory. */
  countUnsavedEvents(): number;
  stop(): Promise<void>;
}

export async function startBackend({
  config,
  logger,
  isAddressAllowed,
  forwardingNetwork = PUBLIC_NETWORK,
  middleware,
  scheduler = jitteredScheduler,
}: BackendOptions): Promise<Backend> {
  const db = createDatabase(
    createPool(config.DATABASE_URL, logger, { max: POOL_SIZE }),
  );
  const { io, adapterReady, closeSocketServer } = createSocketServer(
    config,
    logger,
  );
  const services = createServices({
    config,
    logger,
    db,
    io,
    cipher: new Cipher(config.TOKEN_ENCRYPTION_KEY),
    rateLimiters: createRateLimiters(db, config),
    isAddressAllowed,
    forwardingClient: new ForwardingClient(forwardingNetwork, isAddressAllowed),
    scheduler,
  });
  registerSocketHandlers(services);
  await services.lease.insertRow().catch(throwDatabaseUrlError);
  await adapterReady;

  const app = createApp(middleware);
  const httpServer = createServer(
    { keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS },
    getRequestListener((request, bindings) =>
      app.fetch(request, { ...bindings, services }),
    ),
  );
  const sockets = trackSockets(httpServer);
  io.attach(httpServer, {
    allowRequest: async (_request, callback) => {
      await services.handshakeGate.waitUntilOpen();
      callback(null, true);
    },
  });
  const port = await listenOnPort(httpServer, config.HOST, config.PORT);
  const stopTasks = startTasks(services);
  logger.info({ host: config.HOST, port }, 'Listening');

  async function stop(): Promise<void> {
    await stopTasks();
    await services.connectionManager.releaseConnections();
    // Closing Socket.IO closes the HTTP server, which waits for every socket,
    // even an unused or half-open one.
    const timer = setTimeout(
      () => sockets.forEach((socket) => socket.destroy()),
      REQUEST_GRACE_PERIOD_MS,
    );
    await closeSocketServer();
    clearTimeout(timer);
    await services.eventWriter.close();
    await services.shareWorker.waitUntilIdle();
    await services.eventDelivery.flushAcknowledgements();
    await services.forwarder.waitUntilIdle();
    await db.$client.end();
  }

  return {
    port,
    stop,
    countUnsavedEvents: () => services.eventWriter.countUnsavedEvents(),
  };
}
