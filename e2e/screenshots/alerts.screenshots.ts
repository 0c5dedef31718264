import { expect, test } from '../support/fixtures';
import { BACKEND_HELD_SERVER } from '../support/Simulator';
import { captureScreen } from './captureScreen';

test('alert settings', async ({ app }) => {
  await app.signIn();
  await app.openTab('Alerts');
  await captureScreen(app, 'alerts');
  await app.pressRow('Alarm sound');
  await captureScreen(app, 'alerts-sound');
  await app.pressButton('Done');
  await app.pressButton('Test alert');
  await captureScreen(app, 'alerts-test');
  await app.pressButton('Stop');
  await app.updatePhone({ allowsCamera: false });
  await app.getSwitch('Flashing light').click();
  await app.getSwitch('Quiet hours').click();
  await captureScreen(app, 'alerts-quiet-hours');
  await app.pressRow('Alert link');
  await captureScreen(app, 'alert-link');
});

test('readiness', async ({ app, simulator }) => {
  await app.setUpAlarm(BACKEND_HELD_SERVER);
  await app.pressRow('Set up, not tested yet');
  await simulator.triggerAlarm(BACKEND_HELD_SERVER);
  await expect(app.getText('Explosion at the core')).toBeVisible();
  await captureScreen(app, 'raid');
  await app.pressButton('Close');
  await captureScreen(app, 'readiness');
  await app.updatePhone({ isBatteryOptimized: true });
  await expect(app.getButton('Let it run in the background')).toBeVisible();
  await captureScreen(app, 'readiness-problem');
  await app.pressButton('Let it run in the background');
  await app.pressButton('Back');
  await app.openTab('Alerts');
  await app.pressRow('Bedside mode');
  await captureScreen(app, 'bedside-mode');
});
