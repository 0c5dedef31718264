import { expect, test } from './support/fixtures';
import {
  BACKEND_HELD_SERVER,
  GAME_SERVERS,
  PHONE_HELD_SERVER,
} from './support/Simulator';

for (const server of GAME_SERVERS) {
  test(`Disconnect ends a ${server.holder}-held connection until Connect`, async ({
    app,
    simulator,
  }) => {
    await app.setUpAlarm(server);
    await app.pressRow(server.name);

    await app.pressButton('Disconnect');
    await app.expectState('Disconnected');
    await simulator.expectAlarmSubscribers(server, 0);

    await app.pressButton('Connect');
    await app.expectState('Live');
    await app.expectLiveAlarmToRing(server);
  });
}

test('an alarm on a disconnected server still arrives by push', async ({
  app,
  simulator,
}) => {
  await app.setUpAlarm(PHONE_HELD_SERVER);
  await app.pressRow(PHONE_HELD_SERVER.name);
  await app.pressButton('Disconnect');
  await simulator.expectAlarmSubscribers(PHONE_HELD_SERVER, 0);

  await simulator.triggerAlarm(PHONE_HELD_SERVER);

  await app.expectNotifications([PHONE_HELD_SERVER.alarmTitle]);
});

test('a stopped game server is offline and alerts again once it is back', async ({
  app,
  simulator,
}) => {
  await app.setUpAlarm(PHONE_HELD_SERVER);
  await app.pressRow(PHONE_HELD_SERVER.name);

  await simulator.controlServer(PHONE_HELD_SERVER, 'stop');
  await app.expectState('Offline');

  await simulator.controlServer(PHONE_HELD_SERVER, 'start');
  await app.expectState('Live');
  await app.expectLiveAlarmToRing(PHONE_HELD_SERVER);
});

test('the phone takes over a server whose address stops answering', async ({
  app,
  simulator,
}) => {
  await app.setUpAlarm(BACKEND_HELD_SERVER);

  await simulator.controlServer(BACKEND_HELD_SERVER, 'direct-route', {
    isBlocked: true,
  });

  await expect
    .poll(() => simulator.getServer(BACKEND_HELD_SERVER))
    .toMatchObject(PHONE_HELD_SERVER.socketCounts);
  await app.expectLiveAlarmToRing(BACKEND_HELD_SERVER);
});

test.describe('a removed server', () => {
  test.beforeEach(async ({ app }) => {
    await app.setUpAlarm(BACKEND_HELD_SERVER);
    await app.pressRow(BACKEND_HELD_SERVER.name);
    await app.pressButton('Server options');
    await app.pressButton('Remove server');
    await app.confirmSheet('Remove');
  });

  test('is deleted from the phone and the backend', async ({
    app,
    database,
    simulator,
  }) => {
    await expect(app.getHeading('No servers yet.')).toBeVisible();
    await expect.poll(() => database.readTable('servers')).toEqual([]);
    await simulator.expectAlarmSubscribers(BACKEND_HELD_SERVER, 0);
  });

  test('does not notify when the game still pushes its alarm', async ({
    app,
    simulator,
  }) => {
    await simulator.triggerAlarm(BACKEND_HELD_SERVER);

    await expect(await app.openHistory('Raids')).toHaveText([/Core seismic/]);
    await app.expectNotifications([]);
  });

  test('alerts again after it is paired again', async ({ app, simulator }) => {
    await simulator.expectAlarmSubscribers(BACKEND_HELD_SERVER, 0);

    await app.pairDevice(BACKEND_HELD_SERVER, BACKEND_HELD_SERVER.alarmKey);

    await app.expectLiveAlarmToRing(BACKEND_HELD_SERVER);
  });
});
