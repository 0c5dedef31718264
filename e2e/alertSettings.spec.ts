import { expect, test } from './support/fixtures';

test.beforeEach(async ({ app }) => {
  await app.continueWithoutSteam();
  await app.openTab('Alerts');
});

test('Test alert turns the light off and explains it when the camera is denied', async ({
  app,
}) => {
  await app.getSwitch('Flashing light').check();
  await app.updatePhone({ allowsCamera: false });

  await app.pressButton('Test alert');

  await expect(app.getSwitch('Flashing light')).not.toBeChecked();
  await expect(app.getText(/needs camera permission/)).toBeInViewport();
  await app.expectNotifications(['Test alert']);
});

test('Test alert uses the sound and vibration chosen before a restart', async ({
  app,
}) => {
  await app.getSwitch('Vibration').uncheck();
  await app.pressRow('Alarm sound');
  await app.chooseOption('Klaxon');
  await app.confirmSheet('Done');
  await app.launch();
  await app.openTab('Alerts');

  await app.pressButton('Test alert');

  await expect
    .poll(() => app.getPhoneOutput())
    .toMatchObject({ playback: { soundId: 'klaxon', vibration: false } });
});
