import { expect, test } from '../support/fixtures';
import { BACKEND_HELD_SERVER } from '../support/Simulator';
import { captureScreen } from './captureScreen';
import { createSquad, pairNamedDevices } from './sampleSetup';

const server = BACKEND_HELD_SERVER;

test('verdicts', async ({ app, simulator }) => {
  await app.setUpAlarm(server);
  await expect(app.getText('Set up, not tested yet')).toBeVisible();
  await captureScreen(app, 'servers-untested');
  await simulator.triggerAlarm(server);
  await expect(app.getText('Explosion at the core')).toBeVisible();
  await app.pressButton('Close');
  await captureScreen(app, 'servers-active-raid');
  await app.pressButton('Open the raid');
  await app.pressButton('False alarm');
  await app.pressButton('Back');
  await expect(app.getText('Ready to wake you')).toBeVisible();
  await captureScreen(app, 'servers-ready');
  await app.pressRow(server.name);
  await app.pressRow('Snooze');
  await app.pressRow('For 4 hours');
  await app.pressButton('Back');
  await app.pressRow('You might miss a raid');
  await captureScreen(app, 'readiness-snoozed');
  await app.pressButton('End the snooze');
  await expect(app.getText('Sleep well.')).toBeVisible();
  await captureScreen(app, 'readiness-ready');
});

test('a squad as the only source', async ({ app }) => {
  await app.continueWithoutSteam();
  await app.openTab('Squad');
  await createSquad(app, 'Night Shift', ['confirmed']);
  await app.openTab('Servers');
  await app.getText(/You might miss a raid|not tested yet/).click();
  await captureScreen(app, 'readiness-squad-only');
});

test('two causes of an outage', async ({ app, simulator }) => {
  await app.setUpAlarm(server);
  await app.pressRow(server.name);
  await simulator.sendControl('account/expire-token');
  await simulator.controlServer(server, 'stop');
  await expect(app.getText('sign-in has also expired')).toBeVisible();
  await captureScreen(app, 'server-offline-and-expired');
});

test('muted, tripped and cleared devices', async ({ app, simulator }) => {
  await app.signIn();
  await pairNamedDevices(app);
  await simulator.triggerAlarm(server);
  await app.pressButton('Close');
  await app.frame.evaluate(() => {
    const { devices } = window.preview.app.account;
    devices.allDevices
      .filter(({ name }) => /Roof turrets|cupboard/.test(name))
      .forEach(({ id }) => devices.muteDevice(id, 3_600_000));
  });
  await app.openDevices(server);
  await expect(app.getText('Muted', { exact: true })).toHaveCount(2);
  await captureScreen(app, 'devices-muted');
  await app.pressRow('Gate sensor');
  await app.frame.evaluate(() => {
    const { devices } = window.preview.app.account;
    devices.removeDevices(devices.allDevices);
  });
  await expect(app.getText('This device is gone.')).toBeVisible();
  await captureScreen(app, 'device-cleared');
});
