import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { HandshakeGate } from '../../src/connections/HandshakeGate';

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

function waitBehindTakeover(takeover) {
  const gate = new HandshakeGate();
  const onOpen = vi.fn();
  gate.closeDuring(takeover);
  gate.waitUntilOpen().then(onOpen);
  return onOpen;
}

it('delays a handshake during a takeover', async () => {
  const onOpen = waitBehindTakeover(new Promise(() => {}));

  await vi.advanceTimersByTimeAsync(4_000);

  expect(onOpen).not.toHaveBeenCalled();
});

it("opens before the app's 8 s timeout if the takeover continues", async () => {
  const onOpen = waitBehindTakeover(new Promise(() => {}));

  await vi.advanceTimersByTimeAsync(7_000);

  expect(onOpen).toHaveBeenCalled();
});

it('opens when the takeover fails', async () => {
  const onOpen = waitBehindTakeover(Promise.reject(new Error('Outage')));

  await vi.advanceTimersByTimeAsync(0);

  expect(onOpen).toHaveBeenCalled();
});
