import { expect, test } from '../support/fixtures';
import { BACKEND_HELD_SERVER, PHONE_HELD_SERVER } from '../support/Simulator';
import { captureScreen } from './captureScreen';

test('rejections by Facepunch', async ({ app, simulator }) => {
  await app.setUpAlarm(PHONE_HELD_SERVER);
  await app.pressRow(PHONE_HELD_SERVER.name);
  await simulator.sendControl('account/expire-token');
  await expect(app.getButton('Sign in again')).toBeVisible();
  await captureScreen(app, 'server-sign-in-expired');
  await app.pressButton('Sign in again');
  await app.completeSteamLogin('Rook');
  await app.expectState('Live');
  await simulator.sendControl('account/lock');
  await expect(app.getButton('Get alerts from your squad')).toBeVisible();
  await captureScreen(app, 'server-account-locked');
  await app.goBack();
  await app.openTab('Account');
  await app.pressButton('Renew');
  await captureScreen(app, 'sign-in-locked');
});

test('the sixth player on a game server', async ({ installApp, simulator }) => {
  const server = BACKEND_HELD_SERVER;
  await simulator.controlServer(server, 'address-limit', {
    maxConnectionCount: 5,
  });
  for (let playerCount = 1; playerCount <= 5; playerCount++) {
    await (await installApp()).setUpAlarm(server);
  }
  const app = await installApp();
  await app.setUpAlarm(server);
  await app.pressRow(server.name);
  await expect(app.getText('Only while this phone is on')).toBeVisible();
  await captureScreen(app, 'server-connection-limit');
});

test('damaged storage and a rendering error', async ({ app }) => {
  await app.setUpAlarm(PHONE_HELD_SERVER);
  await app.page.evaluate(() =>
    Object.keys(localStorage)
      .filter((key) => key.includes('/history/'))
      .forEach((key) => localStorage.setItem(key, '{"events":[')),
  );
  await app.launch();
  await expect(app.getText('Some saved data was damaged')).toBeVisible();
  await captureScreen(app, 'servers-damaged-data');
  await app.page.evaluate(() => {
    // React logs the error that this scenario injects.
    console.error = () => {};
    window.preview.app.services.system.uses24HourClock = () => {
      throw new Error('Injected rendering error');
    };
  });
  await expect(app.getButton('Reload')).toBeVisible();
  await captureScreen(app, 'recovery');
});

test('iPhone', async ({ app }) => {
  await app.page.evaluate(() =>
    localStorage.setItem('phoneSettings', '{"isIphone":true}'),
  );
  await app.launch();
  await app.signIn();
  await app.openTab('Alerts');
  await captureScreen(app, 'alerts-iphone');
});

test('abandoned sign-in', async ({ app }) => {
  await app.pressButton('Sign in');
  await app.pressButton('Continue to Steam');
  await app.submitLoginPage('Abandon sign-in');
  await expect(app.getButton('Try again')).toBeVisible();
  await captureScreen(app, 'sign-in-abandoned');
});

test('slow backend and slow storage', async ({ app }) => {
  await app.page.route('**/push-route', () => {});
  await app.signIn();
  await app.openTab('Alerts');
  await app.pressRow('Alert link');
  await captureScreen(app, 'alert-link-loading');
  await app.updatePhone({ hasNetwork: false });
  await captureScreen(app, 'alert-link-offline');
  await app.updatePhone({ hasNetwork: true });
  await app.goBack();
  await app.page.evaluate(() => {
    const { keyValueStorage } = window.preview.app.services;
    keyValueStorage.getItem = () => new Promise(() => {});
  });
  await app.pairServer(PHONE_HELD_SERVER);
  await app.openTab('History');
  await captureScreen(app, 'history-loading');
});
