import { describe, expect, it, vi } from 'vitest';
import { buildError, INFO, WIPE_TIME } from '../support/FakeGameServer';
import {
  advanceTime,
  buildDevice,
  buildDevices,
  MINUTE_MS,
  SECOND_MS,
  startSession,
} from '../support/startSession';

const FOUND = { entityInfo: { payload: {} } };
const NOT_FOUND = buildError('not_found');

function getEntityIds(events, expectedAvailability) {
  return events.device
    .filter(({ availability }) => availability === expectedAvailability)
    .map(({ entityId }) => entityId);
}

function respondWithout(missingEntityId) {
  return ({ entityId }) => (entityId === missingEntityId ? NOT_FOUND : FOUND);
}

describe('subscribing', () => {
  it('sends a 64-bit entity ID and the lowest player token exactly', async () => {
    const { server } = await startSession({
      devices: [buildDevice({ entityId: '5000000001' })],
      playerToken: -2147483648,
    });

    expect(server.getRequests('getEntityInfo')).toMatchObject([
      { entityId: '5000000001', playerToken: -2147483648 },
    ]);
  });

  it('subscribes 40 devices despite a rate_limit response', async () => {
    const getEntityInfo = vi
      .fn(() => FOUND)
      .mockReturnValueOnce(buildError('rate_limit'));
    const { events } = await startSession({
      devices: buildDevices(40),
      responders: { getEntityInfo },
    });

    await advanceTime(10 * SECOND_MS);

    expect(events.device).toHaveLength(40);
    expect(getEntityIds(events, 'available')).toHaveLength(40);
  });

  it('stays within a bucket of 25 refilled at 3 per second', async () => {
    const { server } = await startSession({ devices: buildDevices(100) });
    const startedAt = Date.now();

    await advanceTime(MINUTE_MS);

    const excessRequests = server.requests.filter(
      ({ receivedAt }, index) =>
        index + 1 > 25 + (3 * (receivedAt - startedAt)) / SECOND_MS,
    );
    expect(excessRequests).toEqual([]);
  });

  it('subscribes a new alarm ahead of queued switches', async () => {
    const switches = buildDevices(60, { type: 'switch' });
    const { session, events } = await startSession({ devices: switches });

    session.setDevices([...switches, buildDevice()]);
    await advanceTime(SECOND_MS);

    expect(getEntityIds(events, 'available')).toContain('41');
  });

  it.each([
    ['a timeout', null],
    ['server_error', buildError('server_error')],
    ['an empty response', {}],
    ['not_found', NOT_FOUND],
  ])('retries after %s', async (_, firstResponse) => {
    const getEntityInfo = vi.fn(() => FOUND).mockReturnValueOnce(firstResponse);
    const { events } = await startSession({ responders: { getEntityInfo } });

    await advanceTime(12 * SECOND_MS);

    expect(events.device).toMatchObject([{ availability: 'available' }]);
  });

  it('sends no request for an unchanged device', async () => {
    const { session, server } = await startSession();

    session.setDevices([buildDevice()]);

    expect(server.getRequests('getEntityInfo')).toHaveLength(1);
  });

  it('subscribes again after a new pairing', async () => {
    const { session, server } = await startSession();

    session.setDevices([buildDevice({ pairedAt: Date.now() })]);

    expect(server.getRequests('getEntityInfo')).toHaveLength(2);
  });

  it('never subscribes a device paired before the wipe', async () => {
    const { server } = await startSession({
      devices: [buildDevice({ pairedAt: WIPE_TIME - 1 })],
    });

    await advanceTime(10 * MINUTE_MS);

    expect(server.getRequests('getEntityInfo')).toEqual([]);
  });

  it.each(['access_denied', 'too_many_subscribers'])(
    'reports %s once as refused',
    async (code) => {
      const { events } = await startSession({
        responders: { getEntityInfo: () => buildError(code) },
      });

      await advanceTime(10 * MINUTE_MS);

      expect(events.device).toMatchObject([{ availability: 'refused' }]);
    },
  );
});

describe('missing devices', () => {
  it.each([
    ['every device', () => NOT_FOUND],
    ['one device', respondWithout('1001')],
  ])(
    'reports none when %s is absent for 2 minutes after a restart',
    async (_, respondWhileLoading) => {
      const { server, events } = await startSession({
        devices: buildDevices(3),
      });

      server.responders.getEntityInfo = respondWhileLoading;
      server.closeSocket();
      await advanceTime(2 * MINUTE_MS);
      server.responders.getEntityInfo = () => FOUND;
      await advanceTime(60 * MINUTE_MS);

      expect(getEntityIds(events, 'missing')).toEqual([]);
    },
  );

  it('reports a destroyed device once, also across reconnections', async () => {
    const { server, events } = await startSession({ devices: buildDevices(3) });
    await advanceTime(60 * MINUTE_MS);

    server.responders.getEntityInfo = respondWithout('1001');
    await advanceTime(10 * MINUTE_MS);
    server.closeSocket();
    await advanceTime(60 * MINUTE_MS);

    expect(getEntityIds(events, 'missing')).toEqual(['1001']);
  });

  it('reports none after only two failed checks', async () => {
    const { server, events } = await startSession();

    server.responders.getEntityInfo = vi
      .fn(() => FOUND)
      .mockReturnValueOnce(NOT_FOUND)
      .mockReturnValueOnce(NOT_FOUND);
    await advanceTime(10 * MINUTE_MS);

    expect(getEntityIds(events, 'missing')).toEqual([]);
  });

  it('reports within a minute an alarm destroyed after it triggered', async () => {
    const { server, events } = await startSession();

    server.broadcastEntity('41', { value: true });
    server.responders.getEntityInfo = () => NOT_FOUND;
    await advanceTime(MINUTE_MS);

    expect(getEntityIds(events, 'missing')).toEqual(['41']);
  });

  it('skips the grace period at start when another device exists', async () => {
    const { events } = await startSession({
      devices: buildDevices(2),
      responders: { getEntityInfo: respondWithout('1000') },
    });

    await advanceTime(30 * SECOND_MS);

    expect(getEntityIds(events, 'missing')).toEqual(['1000']);
  });

  it('reports none when not_found is caused by a rejected token', async () => {
    const { server, events } = await startSession();
    server.broadcastEntity('41', { value: true });

    server.responders.getEntityInfo = () => NOT_FOUND;
    server.responders.getInfo = () => NOT_FOUND;
    await advanceTime(10 * MINUTE_MS);

    expect(getEntityIds(events, 'missing')).toEqual([]);
  });

  it('reports none when not_found is caused by a wipe', async () => {
    const { server, events } = await startSession();
    const wipeTime = Date.now() / 1000;
    server.broadcastEntity('41', { value: true });

    server.responders.getEntityInfo = () => NOT_FOUND;
    server.responders.getInfo = () => ({ info: { ...INFO, wipeTime } });
    await advanceTime(10 * MINUTE_MS);

    expect(getEntityIds(events, 'missing')).toEqual([]);
  });

  it('subscribes a missing device that returns', async () => {
    const { server, events } = await startSession({
      responders: { getEntityInfo: () => NOT_FOUND },
    });
    await advanceTime(4 * MINUTE_MS);

    server.responders.getEntityInfo = () => FOUND;
    await advanceTime(MINUTE_MS);

    expect(events.device).toMatchObject([
      { availability: 'missing' },
      { availability: 'available' },
    ]);
  });
});
