import { describe, expect, it, vi } from 'vitest';
import {
  advanceTime,
  MINUTE_MS,
  SECOND_MS,
  startSession,
} from '../support/startSession';

function reconnectRepeatedly(session) {
  for (let callCount = 0; callCount < 20; callCount++) {
    session.reconnect();
  }
}

describe('reconnect', () => {
  it('skips the remaining backoff', async () => {
    const { session, server, events } = await startSession({ handshake: null });
    await advanceTime(MINUTE_MS);

    server.handshake = 'accept';
    session.reconnect();
    await advanceTime(0);

    expect(events.state.at(-1)).toEqual({ state: 'live' });
  });

  it('opens at most three sockets for a burst of calls', async () => {
    const { session, server } = await startSession();

    reconnectRepeatedly(session);

    expect(server.sockets.slice(1)).toHaveLength(3);
  });

  it('defers the rest of a burst to one later attempt', async () => {
    const { session, server } = await startSession();

    reconnectRepeatedly(session);
    await advanceTime(10 * MINUTE_MS);

    expect(server.sockets.slice(4)).toHaveLength(1);
  });

  it('ignores late events of the replaced socket', async () => {
    const { session, server, events } = await startSession();
    const [replacedSocket] = server.sockets;
    session.reconnect();
    await advanceTime(0);
    const expectedEvents = structuredClone(events);

    server.broadcastEntity('41', { value: true }, replacedSocket);
    replacedSocket.handlers.onOpen();
    replacedSocket.handlers.onClose(null);
    await advanceTime(30 * SECOND_MS);

    expect(events).toEqual(expectedEvents);
  });
});

describe('stop', () => {
  it('releases the socket and every timer', async () => {
    const { session, server } = await startSession({
      topics: ['info', 'team', 'markers'],
    });

    session.stop();

    expect(server.sockets[0].isClosed).toBe(true);
    expect(vi.getTimerCount()).toBe(0);
  });

  it('cancels the retry when called by a state listener', async () => {
    const { session, server } = await startSession();
    session.on('state', () => session.stop());

    server.closeSocket();

    expect(vi.getTimerCount()).toBe(0);
  });

  it('suppresses the device event when called by an alarm listener', async () => {
    const { session, server, events } = await startSession();
    session.on('alarm', () => session.stop());

    server.broadcastEntity('41', { value: true });

    expect(events.device.map(({ value }) => value)).toEqual([false]);
  });
});

describe('a listener that throws', () => {
  const listenerError = new Error('listener failed');

  function throwListenerError() {
    throw listenerError;
  }

  it('does not keep an alarm from the next listener', async () => {
    const { session, server } = await startSession();
    const nextListener = vi.fn();
    session.on('alarm', throwListenerError).on('alarm', nextListener);

    server.broadcastEntity('41', { value: true });

    expect(nextListener).toHaveBeenCalledOnce();
  });

  it('does not prevent resubscription', async () => {
    const { session, server } = await startSession();
    session.on('state', throwListenerError).on('info', throwListenerError);

    server.closeSocket();
    await advanceTime(2 * SECOND_MS);

    expect(server.getRequests('getEntityInfo')).toHaveLength(2);
  });

  it('is reported as listenerError', async () => {
    const { session, server } = await startSession();
    const errorListener = vi.fn();
    session.on('alarm', throwListenerError).on('listenerError', errorListener);

    server.broadcastEntity('41', { value: true });

    expect(errorListener).toHaveBeenCalledWith(listenerError);
  });
});
