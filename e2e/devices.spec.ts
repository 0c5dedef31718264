import { expect, test } from './support/fixtures';
import { BACKEND_HELD_SERVER, GAME_SERVERS } from './support/Simulator';

for (const server of GAME_SERVERS) {
  test(`a switch on a ${server.holder}-held server is turned on in the game`, async ({
    app,
    simulator,
  }) => {
    await app.signIn();
    await app.pairDevice(server, server.switchKey);
    await app.openDevices(server);
    await expect(app.getRow('Smart Switch')).toContainText('Off');

    await app.getSwitch('Smart Switch').click();

    await expect(app.getRow('Smart Switch')).toContainText('On');
    await expect(app.getSwitch('Smart Switch')).toBeChecked();
    expect(await simulator.getDevice(server, server.switchKey)).toMatchObject({
      value: true,
    });
  });
}

test('an alarm takes its title in the game as its name once it has tripped', async ({
  app,
  simulator,
}) => {
  await app.setUpAlarm(BACKEND_HELD_SERVER);
  await app.openDevices(BACKEND_HELD_SERVER);

  await simulator.triggerAlarm(BACKEND_HELD_SERVER);
  await app.pressButton('Close');

  await expect(app.getRow(BACKEND_HELD_SERVER.alarmTitle)).toBeVisible();
});

test('a renamed alarm alerts under its new name', async ({
  app,
  simulator,
}) => {
  await app.setUpAlarm(BACKEND_HELD_SERVER);
  await app.openDevices(BACKEND_HELD_SERVER);
  await app.pressRow('Smart Alarm');
  await app.pressRow('Rename');
  await app.getField('Name').fill('  Ядро 🔥 ');
  await app.confirmSheet('Save');

  await simulator.triggerLiveAlarm(BACKEND_HELD_SERVER);

  await app.expectNotifications(['Ядро 🔥']);
});

test('a removed device is deleted from the phone and the backend', async ({
  app,
  database,
}) => {
  await app.setUpAlarm(BACKEND_HELD_SERVER);
  await app.openDevices(BACKEND_HELD_SERVER);
  await app.pressRow('Smart Alarm');

  await app.pressRow('Remove device');
  await app.confirmSheet('Remove');

  await expect(app.getHeading('No devices yet.')).toBeVisible();
  await expect.poll(() => database.readTable('devices')).toEqual([]);
});

test('a tool cupboard shows its upkeep and notifies when it runs low', async ({
  app,
  simulator,
}) => {
  await app.signIn();
  await app.pairDevice(BACKEND_HELD_SERVER, 'tool-cupboard');
  await app.openDevices(BACKEND_HELD_SERVER);
  await expect(app.getRow('Storage Monitor')).toContainText('14 of 29 slots');
  await expect(app.getText('1 day 6 h of upkeep')).toBeVisible();

  await simulator.controlDevice(
    BACKEND_HELD_SERVER,
    'tool-cupboard',
    'upkeep',
    { hours: 5.5 },
  );

  await expect(app.getText('5 h of upkeep')).toBeVisible();
  await app.expectNotifications(['Upkeep is running low']);
});
