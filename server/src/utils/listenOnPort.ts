import { once } from 'node:events';
import type { Server } from 'node:net';

/** Returns the bound port, which the system chooses when `port` is 0. */
export async function listenOnPort(
  server: Server,
  host: string,
  port: number,
): Promise<number> {
  await once(server.listen(port, host), 'listening');
  const address = server.address();
  return typeof address === 'object' && address ? address.port : port;
}
