import { expect, test } from '../support/fixtures';
import { BACKEND_HELD_SERVER } from '../support/Simulator';
import { captureScreen } from './captureScreen';

test('Bedside mode on an iPhone', async ({ app, simulator }) => {
  await app.page.evaluate(() =>
    localStorage.setItem('phoneSettings', '{"isIphone":true}'),
  );
  await app.launch();
  await captureScreen(app, 'welcome-iphone');
  await app.setUpAlarm(BACKEND_HELD_SERVER);
  await captureScreen(app, 'servers-iphone');
  await app.pressRow('Start Bedside mode');
  await app.page.getByRole('radio', { name: 'Rain' }).click();
  await simulator.triggerAlarm(BACKEND_HELD_SERVER);
  await app.pressButton('Close');
  await expect(app.getText('Ready to wake you')).toBeVisible();
  await captureScreen(app, 'bedside-mode-sleep-sound');
  await app.updatePhone({ hasHeadphones: true });
  await expect(app.getText(/only in your headphones/)).toBeVisible();
  await captureScreen(app, 'bedside-mode-headphones');
  await app.updatePhone({ hasHeadphones: false });
  await app.page.getByRole('radio', { name: 'Screen only' }).click();
  await expect(app.getText('Ready to wake you')).toBeVisible();
  await captureScreen(app, 'bedside-mode-screen-only');
});
