import { describe, expect, it } from 'vitest';
import { startPairedSession } from './support';

describe.each([
  ['direct', 'ironwood', 'core-seismic', 'compound-lights'],
  ['companion', 'saltflats', 'front-door', 'furnaces'],
])('GameSession on the %s route', (route, serverKey, alarmKey, switchKey) => {
  it('receives a triggered alarm', async () => {
    const { simulator, latest, devicePath } = await startPairedSession(
      serverKey,
      alarmKey,
    );

    await simulator.post(`${devicePath}/trigger`);

    await expect
      .poll(() => latest.alarm?.entityId)
      .toBe(latest.device.entityId);
  });

  it('turns a switch on', async () => {
    const { session, latest } = await startPairedSession(serverKey, switchKey);

    await session.setSwitchValue(latest.device.entityId, true);

    expect(latest.device.value).toBe(true);
  });

  it('is rejected after the player token is revoked', async () => {
    const { simulator, session, latest, serverPath } = await startPairedSession(
      serverKey,
      alarmKey,
    );

    await simulator.post(`${serverPath}/refuse-token`);
    session.reconnect();

    await expect.poll(() => latest.state.reason).toBe('playerTokenRefused');
  });

  it('cannot connect to a stopped server', async () => {
    const { simulator, session, latest, serverPath } = await startPairedSession(
      serverKey,
      alarmKey,
    );

    await simulator.post(`${serverPath}/stop`);
    session.reconnect();

    await expect.poll(() => latest.state.failedAttemptCount).toBeGreaterThan(0);
  });

  it('subscribes with one handshake and two requests', async () => {
    const { simulator } = await startPairedSession(serverKey, alarmKey);

    const { requests } = await simulator.getJson('/control/requests');

    expect(requests.filter((request) => request.route === route)).toMatchObject(
      [
        { operation: 'handshake', serverKey, result: 'ok' },
        { operation: 'getInfo' },
        { operation: 'getEntityInfo' },
      ],
    );
  });
});

describe('GameSession with the sample data', () => {
  it('downloads the island map', async () => {
    const { session } = await startPairedSession('ironwood', 'core-seismic');

    const map = await session.getMap();

    expect(map).toMatchObject({ mapSize: 3750, width: 2875, oceanMargin: 500 });
    expect(map.imageBase64).toMatch(/^\/9j\//);
  });

  it('receives markers of every kind', async () => {
    const { session, latest } = await startPairedSession(
      'ironwood',
      'core-seismic',
    );

    session.setPollingTopics(['markers']);

    await expect
      .poll(() => new Set(latest.markers?.map(({ kind }) => kind)))
      .toEqual(new Set(['player', 'vending', 'event']));
  });

  it('sees a tool cupboard start to decay', async () => {
    const { simulator, latest, devicePath } = await startPairedSession(
      'ironwood',
      'tool-cupboard',
    );

    await simulator.post(`${devicePath}/upkeep`, { hours: 0 });

    await expect
      .poll(() => latest.device.storage)
      .toMatchObject({
        usedSlotCount: 14,
        upkeepExpiresAt: null,
      });
  });

  it('sees a wipe that is later than the pairing', async () => {
    const { simulator, session, latest, serverPath } = await startPairedSession(
      'ironwood',
      'core-seismic',
    );
    const pairedAt = Date.now();

    await simulator.post(`${serverPath}/wipe`);
    session.reconnect();

    await expect.poll(() => latest.info.wipeTime).toBeGreaterThan(pairedAt);
  });

  it('raises an alarm that stays powered while a half-open socket is replaced', async () => {
    const { simulator, session, latest, serverPath, devicePath } =
      await startPairedSession('ironwood', 'core-seismic');
    await simulator.post(`${serverPath}/half-open`);
    await simulator.post(`${devicePath}/trigger`, { pulseDurationMs: 60_000 });

    session.reconnect();

    await expect.poll(() => latest.alarm).toBeDefined();
  });

  it.each([
    ['expire-token', 'companionTokenExpired'],
    ['lock', 'accountLocked'],
  ])(
    'after the account action %s is rejected with %s',
    async (action, reason) => {
      const { simulator, session, latest } = await startPairedSession(
        'saltflats',
        'front-door',
      );

      await simulator.post(`/control/account/${action}`);
      session.reconnect();

      await expect
        .poll(() => latest.state)
        .toEqual({ state: 'rejected', reason });
    },
  );
});
