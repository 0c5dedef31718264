import { MINUTE_MS } from '../../../src/utils/durations';
import { createPairedApp } from '../../../test/createTestApp';

describe.each(['backend', 'companion'])('on the %s route', (route) => {
  it('reports a destroyed device once, also across a restart', async () => {
    const firstRun = await createPairedApp({ route, alertPriority: 'normal' });
    firstRun.game.destroyedEntityIds.add(firstRun.device.entityId);
    await firstRun.advanceTime(6 * MINUTE_MS);

    const { advanceTime, getEvents } = await firstRun.restartApp();
    await advanceTime(6 * MINUTE_MS);

    expect(await getEvents('device')).toMatchObject([
      { title: 'Device is missing', deviceId: firstRun.device.id },
    ]);
  });

  it('reports nothing while a restarted game server loads its devices', async () => {
    const { game, device, advanceTime, getEvents } = await createPairedApp({
      route,
    });
    game.destroyedEntityIds.add(device.entityId);
    game.closeSockets();
    await advanceTime(2 * MINUTE_MS);

    game.destroyedEntityIds.clear();
    await advanceTime(3 * MINUTE_MS);

    expect(await getEvents('device')).toEqual([]);
  });
});
