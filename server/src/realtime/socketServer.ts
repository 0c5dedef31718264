import { Server } from 'socket.io';
import { MAX_MESSAGE_BYTES } from '../limits/sizeLimits';
import { isPhoneLocal, listLocalAccountIds } from './phones';
import { createPostgresAdapter } from './postgresAdapter';
import type { SocketServer } from './types';
import type { Config } from '../config';
import type { Logger } from 'pino';

const AUTHENTICATION_TIMEOUT_MS = 15_000;

export function createSocketServer(config: Config, logger: Logger) {
  const { adapter, adapterReady, closePools } = createPostgresAdapter(
    config.DATABASE_URL,
    logger,
    () => {
      announceLocalPhones(listLocalAccountIds(io));
      io.serverSideEmit('adapterRecovered');
    },
  );
  const io: SocketServer = new Server({
    adapter,
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: MAX_MESSAGE_BYTES,
    connectTimeout: AUTHENTICATION_TIMEOUT_MS,
    pingInterval: config.PING_INTERVAL_MS,
    pingTimeout: config.PING_TIMEOUT_MS,
  });

  io.on('adapterRecovered', () => announceLocalPhones(listLocalAccountIds(io)));
  io.on('connectionsClaimed', announceLocalPhones);

  /** Makes the other processes send their current state to these phones. */
  function announceLocalPhones(accountIds: string[]): void {
    io.serverSideEmit(
      'phonesConnected',
      accountIds.filter((accountId) => isPhoneLocal(io, accountId)),
    );
  }

  async function closeSocketServer(): Promise<void> {
    await io.close();
    await closePools();
  }

  return { io, adapterReady, closeSocketServer };
}
