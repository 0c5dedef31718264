import { isIPv6 } from 'node:net';
import {
  MAX_FRAME_BYTES,
  TokenBucket,
  type GameSocket,
  type GameSocketHandlers,
} from '@breachbell/companion';
import { WebSocket } from 'ws';
import type { Destination } from './addressPolicy';
import type { CoreServices } from '../coreServices';

// Far above what a game server's tick rate allows a few devices to send.
const FRAME_BUDGET = { capacity: 5_000, refillPerSecond: 500 };
const BYTES_PER_TOKEN = 1_024;
// Only a map image can be larger, and that is not decoded.
const MAX_FRAME_COST = 512;

function getFrameCost(byteCount: number): number {
  return Math.min(1 + Math.floor(byteCount / BYTES_PER_TOKEN), MAX_FRAME_COST);
}

export function openGameSocket(
  { ip, port }: Destination,
  handlers: GameSocketHandlers,
  { logger, scheduler }: Pick<CoreServices, 'logger' | 'scheduler'>,
): GameSocket {
  const host = isIPv6(ip) ? `[${ip}]` : ip;
  const socket = new WebSocket(`ws://${host}:${port}`, {
    maxPayload: MAX_FRAME_BYTES,
    perMessageDeflate: false,
  });
  const budget = new TokenBucket(FRAME_BUDGET, scheduler);

  // Pausing instead would leave later alarms behind an endless backlog. The
  // next socket reads each device's current value.
  function chargeFrame(data: Buffer): void {
    if (
      socket.readyState === WebSocket.OPEN &&
      !budget.tryConsume(getFrameCost(data.length))
    ) {
      logger.warn({ ip, port }, 'Game socket exceeded its frame budget');
      socket.terminate();
    }
  }

  socket.on('open', handlers.onOpen);
  socket.on('message', (data: Buffer, isBinary) => {
    chargeFrame(data);
    if (isBinary && socket.readyState === WebSocket.OPEN) {
      handlers.onFrame(data);
    }
  });
  socket.on('ping', chargeFrame).on('pong', chargeFrame);
  socket.on('error', (error) => logger.debug({ error }, 'Game socket failed'));
  // The direct transport treats every handshake status alike.
  socket.on('close', () => handlers.onClose(null));
  return {
    send: (frame) => socket.send(frame),
    // A half-open peer never answers a closing handshake.
    close: () => socket.terminate(),
  };
}
