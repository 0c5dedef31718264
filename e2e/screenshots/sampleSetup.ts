import { expect } from '../support/fixtures';
import { BACKEND_HELD_SERVER } from '../support/Simulator';

const DEVICE_NAMES = {
  'core-seismic': 'Core seismic',
  'gate-sensor': 'Gate sensor',
  'roof-turrets': 'Roof turrets',
  'compound-lights': 'Compound lights',
  'tool-cupboard': 'Main tool cupboard',
};

export async function pairNamedDevices(app, deviceNames = DEVICE_NAMES) {
  for (const [deviceKey, name] of Object.entries(deviceNames)) {
    await app.simulator.controlDevice(BACKEND_HELD_SERVER, deviceKey, 'pair');
    await app.page.getByRole('textbox', { name: 'Name' }).fill(name);
    await app.acceptPairing();
  }
}

/** Starts on the Squad screen. Each response adds one simulated teammate. */
export async function createSquad(app, squadName, responses) {
  await app.pressButton('Create a squad');
  await app.page.getByRole('textbox', { name: 'Squad name' }).fill(squadName);
  await app.page.getByRole('textbox', { name: 'Your name' }).fill('Rook');
  await app.pressButton('Create squad');
  const inviteCode = await app.getText(/^\w{4}-\w{4}-\w{4}$/).textContent();
  for (const response of responses) {
    await app.simulator.sendControl('teammates', { inviteCode, response });
  }
  await expect(app.getText(`${responses.length + 1} of 16`)).toBeVisible();
}
