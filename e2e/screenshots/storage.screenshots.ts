import { expect, test } from '../support/fixtures';
import { BACKEND_HELD_SERVER } from '../support/Simulator';
import { captureScreen } from './captureScreen';

test.use({ reusesPages: false });

test('servers that cannot be read, and a full disk', async ({ app }) => {
  await app.signIn();
  await app.pairServer(BACKEND_HELD_SERVER);
  await app.page.addInitScript(() => {
    // The app logs the failures that this scenario injects.
    console.warn = () => {};
    const { getItem } = Storage.prototype;
    Storage.prototype.getItem = function (key) {
      if (key.endsWith('/servers')) {
        throw new Error('Disk I/O error');
      }
      return getItem.call(this, key);
    };
  });
  await app.launch();
  await expect(app.getText("Can't read saved data")).toBeVisible();
  await captureScreen(app, 'servers-unread-data');
  await app.pressButton('Give up');
  await captureScreen(app, 'servers-unread-data-confirmation');
  await app.confirmSheet('Delete');
  await app.pairServer(BACKEND_HELD_SERVER);
  await app.page.evaluate(() => {
    const { keyValueStorage } = window.preview.app.services;
    keyValueStorage.setMany = () => Promise.reject(new Error('Disk full'));
  });
  await app.pressRow(BACKEND_HELD_SERVER.name);
  await expect(app.getText("Can't save on this phone")).toBeVisible();
  await captureScreen(app, 'server-unsaved');
  await app.pressRow('Map');
  await expect(app.getText('Changes may not be saved')).toBeVisible();
  await captureScreen(app, 'map-unsaved');
});

test('leaving a form with changes', async ({ app }) => {
  await app.signIn();
  await app.openTab('Squad');
  await app.pressButton('Create a squad');
  await app.getField('Squad name').fill('Night Watch');
  await app.goBack();
  await expect(app.getHeading('Discard your changes?')).toBeVisible();
  await captureScreen(app, 'form-discard');
  await app.confirmSheet('Discard');
  await expect(app.getButton('Create a squad')).toBeVisible();
});
