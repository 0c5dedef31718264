import { createAdapter } from '@socket.io/postgres-adapter';
import { createPool } from '../db/database';
import type { Logger } from 'pino';

// The adapter publishes a heartbeat every 5 s and reconnects within 3 s, so
// this long without an error means that it works again.
const RECOVERY_DELAY_MS = 9_000;

/**
 * `onRecovery` is called after a period in which messages may have been lost.
 */
export function createPostgresAdapter(
  databaseUrl: string,
  logger: Logger,
  onRecovery: () => void,
) {
  const listenerPool = createPool(databaseUrl, logger, { max: 1 });
  // A single connection publishes small messages in order.
  const publisherPool = createPool(databaseUrl, logger, { max: 1 });
  let recoveryTimer: NodeJS.Timeout | undefined;

  function handleError(error: Error): void {
    if (!recoveryTimer) {
      logger.warn({ error }, 'Messages between processes are interrupted');
    }
    clearTimeout(recoveryTimer);
    recoveryTimer = setTimeout(() => {
      recoveryTimer = undefined;
      onRecovery();
    }, RECOVERY_DELAY_MS).unref();
  }

  listenerPool.on('acquire', (client) => {
    client.on('error', handleError);
    // The adapter abandons a disconnected listener, which would fill the pool.
    client.once('end', () => client.release(true));
  });
  // The listener's first query is LISTEN.
  const adapterReady = new Promise<void>((resolve) => {
    listenerPool.on('acquire', (client) => client.once('drain', resolve));
  });
  // The adapter listens through `connect` and publishes through `query`.
  const pool = Object.assign(listenerPool, {
    query: publisherPool.query.bind(publisherPool),
  });

  return {
    adapter: createAdapter(pool, { errorHandler: handleError }),
    adapterReady,
    async closePools(): Promise<void> {
      // `end()` discards queued messages; this query completes after them.
      await publisherPool.query('select 1').catch(handleError);
      clearTimeout(recoveryTimer);
      await Promise.all([listenerPool.end(), publisherPool.end()]);
    },
  };
}
