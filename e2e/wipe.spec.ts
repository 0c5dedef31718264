import { expect, test } from './support/fixtures';
import { BACKEND_HELD_SERVER, PHONE_HELD_SERVER } from './support/Simulator';

async function wipePairedServer(app, server) {
  await app.setUpAlarm(server);
  await app.openDevices(server);
  await app.simulator.controlServer(server, 'wipe');
  await expect(app.getText('No alarm is paired.')).toBeVisible();
  await expect(app.getRow('Smart Alarm')).toContainText('Gone with the wipe');
}

test('clearing the last wipe removes its devices and keeps History', async ({
  app,
}) => {
  await wipePairedServer(app, PHONE_HELD_SERVER);

  await app.pressButton('Clear the last wipe');
  await app.confirmSheet('Clear');

  await expect(app.getHeading('No devices yet.')).toBeVisible();
  await app.goBack(2);
  await expect(await app.openHistory('Pairing')).toContainText([
    'Alarm paired',
  ]);
});

test('an alarm that is paired after a wipe alerts', async ({ app }) => {
  await wipePairedServer(app, BACKEND_HELD_SERVER);

  await app.pairDevice(BACKEND_HELD_SERVER, BACKEND_HELD_SERVER.alarmKey);

  await app.expectLiveAlarmToRing(BACKEND_HELD_SERVER);
});
