import { expect, test } from './support/fixtures';
import {
  BACKEND_HELD_SERVER as SERVER,
  PHONE_HELD_SERVER,
} from './support/Simulator';

test.beforeEach(({ app }) => app.setUpAlarm(SERVER));

test('the phone takes over a server whose address stops answering', async ({
  app,
  simulator,
}) => {
  await simulator.controlServer(SERVER, 'direct-route', { isBlocked: true });

  await expect
    .poll(() => simulator.getServer(SERVER))
    .toMatchObject(PHONE_HELD_SERVER.socketCounts);
  await app.expectLiveAlarmToRing(SERVER);
});

test('a removed server is deleted from the phone and the backend', async ({
  app,
  database,
  simulator,
}) => {
  await app.pressRow(SERVER.name);

  await app.pressButton('Server options');
  await app.pressButton('Remove server');
  await app.confirmSheet('Remove');

  await expect(app.getHeading('No servers yet.')).toBeVisible();
  await expect.poll(() => database.readTable('servers')).toEqual([]);
  await simulator.expectAlarmSubscribers(SERVER, 0);
});

test('an alarm that is paired after a wipe rings', async ({
  app,
  simulator,
}) => {
  await app.openDevices(SERVER);
  await simulator.controlServer(SERVER, 'wipe');
  await expect(app.getRow('Smart Alarm')).toContainText('Gone with the wipe');

  await simulator.controlDevice(SERVER, SERVER.alarmKey, 'pair');
  await app.acceptPairing();

  await app.expectLiveAlarmToRing(SERVER);
});
