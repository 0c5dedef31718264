import { expect, test } from './support/fixtures';
import { BACKEND_HELD_SERVER as SERVER } from './support/Simulator';

test('a switch is turned on in the game', async ({ app, simulator }) => {
  await app.signIn();
  await app.pairDevice(SERVER, SERVER.switchKey);
  await app.openDevices(SERVER);
  await expect(app.getRow('Smart Switch')).toContainText('Off');

  await app.getSwitch('Smart Switch').click();

  await expect(app.getRow('Smart Switch')).toContainText('On');
  await expect(app.getSwitch('Smart Switch')).toBeChecked();
  expect(await simulator.getDevice(SERVER, SERVER.switchKey)).toMatchObject({
    value: true,
  });
});
