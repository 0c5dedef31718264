import { EventEmitter } from 'node:events';
import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { ConnectionIndex } from '../../src/connections/ConnectionIndex';
import { WatchRegistry } from '../../src/connections/WatchRegistry';

const LEASE_DURATION_MS = 15_000;
const KEY = { accountId: 'account', serverId: 'server' };

let io, registry;

beforeEach(() => {
  vi.useFakeTimers();
  io = new EventEmitter();
  registry = new WatchRegistry({
    io,
    config: { LEASE_DURATION_MS },
    heldConnections: new ConnectionIndex(),
  });
});

afterEach(() => {
  vi.useRealTimers();
});

function receiveWatch(socketId, version, topics) {
  io.emit('watchesChanged', [
    {
      accountId: KEY.accountId,
      socketId,
      version,
      topicsByServerId: { [KEY.serverId]: topics },
    },
  ]);
}

it("combines the topics of an account's sockets", () => {
  receiveWatch('first', 1, ['team']);
  receiveWatch('second', 1, ['team', 'markers']);

  expect(registry.listTopics(KEY)).toEqual(['team', 'markers']);
});

it('ignores a message that a newer one has overtaken', () => {
  receiveWatch('first', 2, []);
  receiveWatch('first', 1, ['markers']);

  expect(registry.listTopics(KEY)).toEqual([]);
});

it('expires only the watch that its process stops repeating', () => {
  receiveWatch('first', 1, ['team']);
  receiveWatch('second', 1, ['markers']);

  vi.advanceTimersByTime(LEASE_DURATION_MS);
  receiveWatch('first', 1, ['team']);
  registry.refreshWatches();

  expect(registry.listTopics(KEY)).toEqual(['team']);
});
