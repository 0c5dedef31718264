import { describe, expect, it, vi } from 'vitest';
import { encodeMessage, INFO } from '../support/FakeGameServer';
import {
  advanceTime,
  buildDevice,
  MINUTE_MS,
  SECOND_MS,
  startSession,
} from '../support/startSession';

const TRUNCATED_FRAME = Uint8Array.of(0x0a, 0x08, 0x08, 0x01, 0x22);
const POWERED_RESPONSE = { entityInfo: { payload: { value: true } } };

describe('alarm broadcasts', () => {
  it('raises one alarm for each rising edge', async () => {
    const { server, events } = await startSession();

    for (const value of [true, true, false, true, false]) {
      server.broadcastEntity('41', { value });
    }

    const expectedAlarm = {
      entityId: '41',
      isPolled: false,
      occurredAt: Date.now(),
    };
    expect(events.alarm).toEqual([expectedAlarm, expectedAlarm]);
  });

  it('emits the alarm before the device state', async () => {
    const { session, server } = await startSession();
    const eventNames = [];
    session.on('device', () => eventNames.push('device'));
    session.on('alarm', () => eventNames.push('alarm'));

    server.broadcastEntity('41', { value: true });

    expect(eventNames).toEqual(['alarm', 'device']);
  });

  it.each(['switch', 'storage'])(
    'raises none for a %s device',
    async (type) => {
      const { server, events } = await startSession({
        devices: [buildDevice({ type })],
      });

      server.broadcastEntity('41', { value: true });
      await advanceTime(MINUTE_MS);

      expect(events.alarm).toEqual([]);
    },
  );

  it('raises none for a removed device', async () => {
    const { session, server, events } = await startSession();

    session.setDevices([]);
    server.broadcastEntity('41', { value: true });

    expect(events.alarm).toEqual([]);
  });

  it.each([true, null])(
    'raises one before the subscription response when the stored value is %s',
    async (lastValue) => {
      const { server, events } = await startSession({
        devices: [buildDevice({ lastValue })],
        responders: { getEntityInfo: () => null },
      });

      server.broadcastEntity('41', { value: true });

      expect(events.alarm).toHaveLength(1);
    },
  );

  it('raises one after a 15 minute outage', async () => {
    const { server, events } = await startSession();
    server.handshake = null;
    server.closeSocket();
    await advanceTime(15 * MINUTE_MS);
    server.handshake = 'accept';
    await advanceTime(30 * SECOND_MS);

    server.broadcastEntity('41', { value: true });

    expect(server.getRequests('getEntityInfo')).toHaveLength(2);
    expect(events.alarm).toHaveLength(1);
  });
});

describe('subscription responses', () => {
  it.each([
    [1, false],
    [0, true],
    [0, null],
  ])(
    'raises %d alarms for true when the stored value is %s',
    async (alarmCount, lastValue) => {
      const { events } = await startSession({
        devices: [buildDevice({ lastValue })],
        responders: { getEntityInfo: () => POWERED_RESPONSE },
      });

      expect(events.alarm).toHaveLength(alarmCount);
    },
  );

  it('does not repeat an alarm when setDevices passes an outdated value', async () => {
    const { session, events } = await startSession({
      responders: { getEntityInfo: () => POWERED_RESPONSE },
    });

    session.setDevices([buildDevice({ lastValue: false })]);
    session.reconnect();
    await advanceTime(10 * MINUTE_MS);

    expect(events.alarm).toHaveLength(1);
  });

  it('applies a response and a broadcast of one tick in wire order', async () => {
    const { server, events } = await startSession({
      responders: { getEntityInfo: () => null },
    });
    const [{ seq }] = server.getRequests('getEntityInfo');

    server.sendFrame(encodeMessage({ response: { seq, entityInfo: {} } }));
    server.broadcastEntity('41', { value: true });
    await advanceTime(0);

    expect(events.device.map(({ value }) => value)).toEqual([false, true]);
  });
});

describe('a truncated frame', () => {
  function startWithTruncatedInfo() {
    const getInfo = vi
      .fn(() => ({ info: INFO }))
      .mockReturnValueOnce(TRUNCATED_FRAME);
    return startSession({ responders: { getInfo } });
  }

  it('does not affect the alarm that follows', async () => {
    const { server, events } = await startWithTruncatedInfo();

    server.broadcastEntity('41', { value: true });

    expect(events.alarm).toHaveLength(1);
  });

  it('lets its request time out', async () => {
    const { events } = await startWithTruncatedInfo();

    await advanceTime(12 * SECOND_MS);

    expect(events.state.map(({ state }) => state)).toEqual([
      'connecting',
      'offline',
      'live',
    ]);
  });
});
