import { expect } from '../support/fixtures';
import { BACKEND_HELD_SERVER } from '../support/Simulator';
import { getInviteCode } from '../support/squads';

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
  await expect(app.getButton('Invite')).toBeVisible();
  const inviteCode = await getInviteCode(app);
  for (const response of responses) {
    await app.simulator.sendControl('teammates', { inviteCode, response });
  }
  await expect(
    app.getText(
      new RegExp(`of ${responses.length + 1} (will wake up|can ring)`),
    ),
  ).toBeVisible();
}
