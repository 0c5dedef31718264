import { once } from 'node:events';
import { MAX_FRAME_BYTES } from '@breachbell/companion';
import { expect, it, onTestFinished, vi } from 'vitest';
import { WebSocketServer } from 'ws';
import { openGameSocket } from '../../src/connections/gameSocket';
import { createLogger } from '../../src/logger';

async function openSocketPair() {
  const server = new WebSocketServer({ host: '127.0.0.1', port: 0 });
  await once(server, 'listening');
  const handlers = { onOpen: vi.fn(), onFrame: vi.fn(), onClose: vi.fn() };
  const destination = { ip: '127.0.0.1', port: server.address().port };
  const socket = openGameSocket(destination, handlers, {
    logger: createLogger('silent'),
    scheduler: { getTime: () => 0 },
  });
  onTestFinished(() => {
    socket.close();
    server.close();
  });
  const [peer] = await once(server, 'connection');
  return { peer, handlers };
}

it('closes on a frame over the size limit', async () => {
  const { peer, handlers } = await openSocketPair();

  peer.send(Buffer.alloc(MAX_FRAME_BYTES + 1));

  await expect.poll(() => handlers.onClose).toHaveBeenCalled();
  expect(handlers.onFrame).not.toHaveBeenCalled();
});

it('passes on binary frames only', async () => {
  const { peer, handlers } = await openSocketPair();

  peer.send('text');
  peer.send(Buffer.from([1]));

  await expect
    .poll(() => handlers.onFrame.mock.calls)
    .toEqual([[Buffer.from([1])]]);
});

it.each([
  ['binary', 5_001, (peer) => peer.send(Buffer.alloc(1)), 5_000],
  ['large', 10, (peer) => peer.send(Buffer.alloc(512 * 1024)), 9],
  ['ping', 5_001, (peer) => peer.ping(), 0],
])(
  'closes when %s frames exceed the budget',
  async (_kind, sentCount, sendFrame, expectedCount) => {
    const { peer, handlers } = await openSocketPair();
    peer.on('error', () => {});

    Array.from({ length: sentCount }, () => sendFrame(peer));

    await expect.poll(() => handlers.onClose).toHaveBeenCalled();
    expect(handlers.onFrame).toHaveBeenCalledTimes(expectedCount);
  },
);
