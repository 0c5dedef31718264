import { once } from 'node:events';
import type { Server } from 'node:http';

export const LOOPBACK_ADDRESS = '127.0.0.1';

/** Returns the bound port. Port 0 selects a free one. */
export async function listenOnLoopback(
  server: Server,
  port: number,
): Promise<number> {
  await once(server.listen(port, LOOPBACK_ADDRESS), 'listening');
  const address = server.address();
  if (address === null || typeof address === 'string') {
    throw new TypeError(`address must be a TCP address, received ${address}`);
  }
  return address.port;
}

export async function closeHttpServer(server: Server): Promise<void> {
  server.close();
  server.closeAllConnections();
  await once(server, 'close');
}
