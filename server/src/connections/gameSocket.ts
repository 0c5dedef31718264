import { isIPv6 } from 'node:net';
import {
  MAX_FRAME_BYTES,
  type GameSocket,
  type GameSocketHandlers,
} from '@breachbell/companion';
import { WebSocket } from 'ws';
import type { Destination } from './addressPolicy';
import type { Logger } from 'pino';

export function openGameSocket(
  { ip, port }: Destination,
  handlers: GameSocketHandlers,
  logger: Logger,
): GameSocket {
  const host = isIPv6(ip) ? `[${ip}]` : ip;
  const socket = new WebSocket(`ws://${host}:${port}`, {
    maxPayload: MAX_FRAME_BYTES,
    perMessageDeflate: false,
  });
  socket.on('open', handlers.onOpen);
  socket.on('message', (data, isBinary) => {
    if (isBinary && data instanceof Uint8Array) {
      handlers.onFrame(data);
    }
  });
  socket.on('error', (error) => logger.debug({ error }, 'Game socket failed'));
  // The direct route treats every handshake status alike.
  socket.on('close', () => handlers.onClose(null));
  return {
    send: (frame) => socket.send(frame),
    // A half-open peer never answers a closing handshake.
    close: () => socket.terminate(),
  };
}
