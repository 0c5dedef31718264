import { describe, expect, it, vi } from 'vitest';
import { buildError, INFO } from '../support/FakeGameServer';
import {
  advanceTime,
  getIntervals,
  MINUTE_MS,
  SECOND_MS,
  startSession,
} from '../support/startSession';

function getRetrySeconds(server) {
  return getIntervals(server.sockets.map(({ createdAt }) => createdAt / 1000));
}

describe('connecting', () => {
  it('reports connecting and then live', async () => {
    const { events } = await startSession();

    expect(events.state).toEqual([{ state: 'connecting' }, { state: 'live' }]);
  });

  it('is not live before getInfo succeeds', async () => {
    const { events } = await startSession({
      responders: { getInfo: () => null },
    });

    expect(events.state).toEqual([{ state: 'connecting' }]);
  });

  it('closes a socket whose handshake times out', async () => {
    const { server, events } = await startSession({ handshake: 'hang' });

    await advanceTime(10 * SECOND_MS);

    expect(server.sockets[0].isClosed).toBe(true);
    expect(events.state.at(-1).state).toBe('offline');
  });

  it('retries when the socket factory throws', async () => {
    const createSocket = vi.fn(() => {
      throw new Error('EMFILE');
    });
    await startSession({ createSocket });

    await advanceTime(2 * SECOND_MS);

    expect(createSocket).toHaveBeenCalledTimes(2);
  });
});

describe('backoff', () => {
  it.each([
    ['direct', [2, 4, 8, 16, 30, 30, 30, 30, 30]],
    ['companion', [2, 4, 8, 16, 30, 60, 120, 300, 300]],
  ])('on the %s transport waits %j seconds', async (transport, expected) => {
    const { server } = await startSession({ transport, handshake: 502 });

    await advanceTime(15 * MINUTE_MS);

    expect(getRetrySeconds(server).slice(0, 9)).toEqual(expected);
  });

  it('counts the attempts since the last getInfo response', async () => {
    const { server, events } = await startSession();

    server.handshake = null;
    server.closeSocket();
    await advanceTime(6 * SECOND_MS);

    expect(events.state.slice(2)).toEqual(
      [0, 1, 2].map((failedAttemptCount) => ({
        state: 'offline',
        reason: 'gameServerUnreachable',
        failedAttemptCount,
      })),
    );
  });

  it('grows while connections drop soon after going live', async () => {
    const { session, server } = await startSession();
    session.on('info', () => server.closeSocket());

    server.closeSocket();
    await advanceTime(MINUTE_MS);

    expect(getRetrySeconds(server)).toEqual([2, 4, 8, 16, 30]);
  });

  it('resets after a connection that lasted a minute', async () => {
    const { server, events } = await startSession({ handshake: null });
    await advanceTime(MINUTE_MS);
    server.handshake = 'accept';
    await advanceTime(2 * MINUTE_MS);

    server.closeSocket();
    await advanceTime(2 * SECOND_MS);

    expect(events.state.at(-1)).toEqual({ state: 'live' });
  });
});

describe('rejection', () => {
  it.each([
    [401, 'companionTokenExpired'],
    [403, 'companionTokenExpired'],
    [404, 'playerTokenRefused'],
    [418, 'companionRefused'],
    [423, 'accountLocked'],
    [429, 'companionRefused'],
  ])('stops after companion status %d with %s', async (handshake, reason) => {
    const { session, server, events } = await startSession({
      transport: 'companion',
      handshake,
    });

    session.reconnect();
    await advanceTime(60 * MINUTE_MS);

    expect(events.state.at(-1)).toEqual({ state: 'rejected', reason });
    expect(server.sockets).toHaveLength(1);
  });

  it('treats status 403 on the direct transport as offline', async () => {
    const { events } = await startSession({ handshake: 403 });

    expect(events.state.at(-1).state).toBe('offline');
  });

  it.each([
    ['not_found', 'playerTokenRefused'],
    ['banned', 'playerBanned'],
  ])('stops when getInfo answers %s with %s', async (code, reason) => {
    const { events } = await startSession({
      responders: { getInfo: () => buildError(code) },
    });

    expect(events.state.at(-1)).toEqual({ state: 'rejected', reason });
  });

  it.each(['getInfo', 'getEntityInfo'])(
    'stops after an hour of companion sockets that never answer %s',
    async (operation) => {
      const { events } = await startSession({
        transport: 'companion',
        responders: { [operation]: () => null },
      });

      await advanceTime(60 * MINUTE_MS);
      expect(events.state.at(-1).state).not.toBe('rejected');
      await advanceTime(7 * MINUTE_MS);
      expect(events.state.at(-1).reason).toBe('companionRefused');
    },
  );

  it('connects again when a rejected session is started', async () => {
    const { session, server, events } = await startSession({
      transport: 'companion',
      handshake: 429,
    });

    server.handshake = 'accept';
    session.start();
    await advanceTime(0);

    expect(events.state.at(-1)).toEqual({ state: 'live' });
  });
});

it.each([
  ['companion', 502, 'gameServerUnreachable'],
  ['companion', 521, 'companionUnreachable'],
  ['companion', null, 'companionUnreachable'],
  ['companion', 'hang', 'companionUnreachable'],
  ['direct', null, 'gameServerUnreachable'],
])(
  'reports a %s handshake that ends with %s as %s',
  async (transport, handshake, reason) => {
    const { events } = await startSession({ transport, handshake });

    await advanceTime(10 * SECOND_MS);

    expect(events.state.at(-1).reason).toBe(reason);
  },
);

describe('liveness', () => {
  it('goes offline within 8 s of an unanswered request', async () => {
    const { session, server, events } = await startSession();
    server.responders.getInfo = () => null;
    server.responders.getMapMarkers = () => null;

    session.setPollingTopics(['markers']);
    await advanceTime(8 * SECOND_MS);

    expect(events.state.at(-1).state).toBe('offline');
  });

  it('repeats the device states when the same socket answers again', async () => {
    const { session, server, events } = await startSession();
    server.responders.getMapMarkers = () => null;

    session.setPollingTopics(['markers']);
    await advanceTime(8 * SECOND_MS);

    expect(events.state.at(-1)).toEqual({ state: 'live' });
    expect(events.device).toEqual([events.device[0], events.device[0]]);
  });

  it('replaces a half-open socket', async () => {
    const { server } = await startSession();

    server.responders.getInfo = () => null;
    await advanceTime(72 * SECOND_MS);

    expect(server.sockets.map(({ isClosed }) => isClosed)).toEqual([
      true,
      false,
    ]);
  });

  it('goes offline when the companion socket loses the game server', async () => {
    const { server, events } = await startSession({ transport: 'companion' });

    server.responders.getInfo = () => buildError('connection_error');
    await advanceTime(MINUTE_MS);

    expect(events.state.at(-1).state).toBe('offline');
  });

  it('keeps the socket when only another request times out', async () => {
    const { server } = await startSession({
      topics: ['markers'],
      responders: { getMapMarkers: () => null },
    });

    await advanceTime(5 * MINUTE_MS);

    expect(server.sockets).toHaveLength(1);
  });

  it('keeps the socket while a map download delays getInfo', async () => {
    const { session, server } = await startSession({
      responders: { getMap: () => null },
    });
    await advanceTime(55 * SECOND_MS);

    server.responders.getInfo = () => null;
    session.getMap().catch(() => {});
    await advanceTime(30 * SECOND_MS);

    expect(server.sockets[0].isClosed).toBe(false);
  });

  it('repeats a rate-limited getInfo on the same socket', async () => {
    const getInfo = vi
      .fn(() => ({ info: INFO }))
      .mockReturnValueOnce(buildError('rate_limit'));
    const { events } = await startSession({ responders: { getInfo } });

    await advanceTime(SECOND_MS);

    expect(events.state).toEqual([{ state: 'connecting' }, { state: 'live' }]);
  });
});
