import { expect, test } from '../support/fixtures';
import { BACKEND_HELD_SERVER, PHONE_HELD_SERVER } from '../support/Simulator';
import { createSquad } from '../support/squads';
import { captureScreen } from './captureScreen';

const server = BACKEND_HELD_SERVER;

async function closeAsFalseAlarm(app) {
  await app.pressButton('False alarm');
  await app.pressButton('Back');
}

test('Snooze', async ({ app }) => {
  await app.setUpAlarm(server);
  await app.pressRow(server.name);
  await app.pressRow('Snooze');
  await expect(app.getText('Snooze alarms')).toBeVisible();
  await captureScreen(app, 'snooze-options');
  await app.pressRow('For 4 hours');
  await expect(app.getButton('End')).toBeVisible();
  await captureScreen(app, 'server-snoozed');
});

test('alarms known by title', async ({ app, simulator }) => {
  await app.setUpAlarm(server);
  await simulator.controlServer(server, 'kill-player', { killerName: 'Mal' });
  await expect(app.getButton('False alarm')).toBeVisible();
  await captureScreen(app, 'raid-killed-while-asleep');
  await closeAsFalseAlarm(app);
  await simulator.sendPluginAlarm(PHONE_HELD_SERVER, 'Cargo is here');
  await closeAsFalseAlarm(app);
  await captureScreen(app, 'servers-unpaired-alarms');
  await app.pressRow('Devices');
  await captureScreen(app, 'devices-unpaired');
  await app.pressButton('Back');
  await app.pressRow(server.name);
  await app.pressRow('Devices');
  await captureScreen(app, 'devices-title-alarms');
  await app.pressRow('Killed while asleep');
  await captureScreen(app, 'title-alarm');
});

test('a shared title', async ({ app, simulator }) => {
  await app.setUpAlarm(server);
  await app.pairDevice(server, server.secondAlarmKey);
  await createSquad(app, 'Rook');
  for (const deviceKey of [server.alarmKey, server.secondAlarmKey]) {
    await simulator.controlDevice(server, deviceKey, 'trigger', {
      title: 'Alarm',
    });
  }
  await expect(app.getHeading('Alarm')).toBeVisible();
  await closeAsFalseAlarm(app);
  await app.openTab('Servers');
  await app.openDevices(server);
  await app.pressRow('Smart Alarm');
  await expect(app.getText('Shared title')).toBeVisible();
  await captureScreen(app, 'device-shared-title');
});
