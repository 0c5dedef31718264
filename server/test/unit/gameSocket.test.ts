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
  const socket = openGameSocket(destination, handlers, createLogger('silent'));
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
