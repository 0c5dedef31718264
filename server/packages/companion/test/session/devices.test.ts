import { describe, expect, it } from 'vitest';
import { buildError } from '../support/FakeGameServer';
import {
  advanceTime,
  buildDevice,
  buildDevices,
  SECOND_MS,
  startSession,
} from '../support/startSession';

const CUPBOARD = {
  items: [{ itemId: -1 }],
  capacity: 29,
  protectionExpiry: 1_799_100_000,
};

function startWithStorage(payload) {
  return startSession({
    devices: [buildDevice({ type: 'storage', lastValue: null })],
    responders: { getEntityInfo: () => ({ entityInfo: { payload } }) },
  });
}

describe('storage monitors', () => {
  it.each([
    [
      'a tool cupboard',
      CUPBOARD,
      {
        usedSlotCount: 1,
        capacity: 29,
        isToolCupboard: true,
        upkeepExpiresAt: 1_799_100_000_000,
      },
    ],
    [
      'a decaying tool cupboard',
      { capacity: 29 },
      { isToolCupboard: true, upkeepExpiresAt: null },
    ],
    ['a box', { capacity: 48 }, { isToolCupboard: false }],
  ])('reports %s', async (_, payload, expectedStorage) => {
    const { events } = await startWithStorage(payload);

    expect(events.device[0].storage).toMatchObject(expectedStorage);
  });

  it('reports only the last contents of a burst of double broadcasts', async () => {
    const { server, events } = await startWithStorage(CUPBOARD);

    for (const itemCount of [2, 3, 4]) {
      server.broadcastEntity('41', { value: true });
      server.broadcastEntity('41', {
        ...CUPBOARD,
        items: Array(itemCount).fill({}),
      });
    }
    await advanceTime(2 * SECOND_MS);

    expect(events.device.map(({ storage }) => storage.usedSlotCount)).toEqual([
      1, 4,
    ]);
  });

  it('reads the device instead of reporting a broadcast without capacity', async () => {
    const { server, events } = await startWithStorage(CUPBOARD);

    server.broadcastEntity('41', { items: [{}] });
    await advanceTime(2 * SECOND_MS);

    expect(server.getRequests('getEntityInfo')).toHaveLength(2);
    expect(events.device).toHaveLength(1);
  });
});

describe('setSwitchValue', () => {
  it('sends an explicit false', async () => {
    const { session, server } = await startSession();

    await session.setSwitchValue('50', false);

    expect(server.getRequests('setEntityValue')).toMatchObject([
      { entityId: '50', setEntityValue: { value: false } },
    ]);
  });

  it('reads the switch when no broadcast confirms the value', async () => {
    const { session, server, events } = await startSession({
      devices: [buildDevice({ type: 'switch' })],
    });
    server.responders.getEntityInfo = () => ({
      entityInfo: { payload: { value: true } },
    });

    await session.setSwitchValue('41', true);
    await advanceTime(0);

    expect(events.device.at(-1).value).toBe(true);
  });

  it('overtakes queued subscriptions', async () => {
    const { session, server } = await startSession({
      devices: buildDevices(60),
    });

    await Promise.all([
      session.setSwitchValue('50', true),
      advanceTime(SECOND_MS),
    ]);

    expect(server.getRequests('getEntityInfo').length).toBeLessThan(60);
  });

  it.each([
    ['wrong_type', buildError('wrong_type')],
    ['rate_limit', buildError('rate_limit')],
    ['unknown_error', buildError('line\nbreak')],
    ['empty_response', {}],
    ['request_timeout', null],
  ])('rejects with code %s', async (code, response) => {
    const { session } = await startSession({
      responders: { setEntityValue: () => response },
    });

    const result = session.setSwitchValue('50', true).catch((error) => error);
    await advanceTime(10 * SECOND_MS);

    expect(await result).toMatchObject({ name: 'GameRequestError', code });
  });

  it('rejects as soon as the socket closes', async () => {
    const { session, server } = await startSession({
      responders: { setEntityValue: () => null },
    });

    const result = session.setSwitchValue('50', true);
    server.closeSocket();

    await expect(result).rejects.toMatchObject({ code: 'not_connected' });
  });

  it('rejects while offline', async () => {
    const { session } = await startSession({ handshake: null });

    await expect(session.setSwitchValue('50', true)).rejects.toMatchObject({
      code: 'not_connected',
    });
  });

  it('rejects calls beyond the queue limit', async () => {
    const { session } = await startSession();

    const results = Promise.allSettled(
      Array.from({ length: 40 }, () => session.setSwitchValue('50', true)),
    );
    await advanceTime(10 * SECOND_MS);

    expect((await results).at(-1).reason.code).toBe('rate_limit');
  });
});
