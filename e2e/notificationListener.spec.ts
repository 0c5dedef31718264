import { expect, test } from './support/fixtures';
import { PHONE_HELD_SERVER as SERVER } from './support/Simulator';
import { seedMembership, seedSquad } from './support/squads';

test("the Rust+ app's alarm wakes a player without Steam, and the squad", async ({
  installApp,
  simulator,
}) => {
  const app = await installApp();
  await app.pressButton('Sign in');
  await app.pressButton("Use the Rust+ app's alerts");
  await app.pressButton('Allow notification access');
  await app.pressButton('Go to Servers');
  const teammate = await installApp();
  await teammate.continueWithoutSteam();
  await seedMembership(teammate, await seedSquad(app, 'Rook'), 'Moss');
  await simulator.controlDevice(SERVER, SERVER.alarmKey, 'pair');

  await simulator.triggerAlarm(SERVER);

  await app.expectRinging(true);
  await teammate.expectRinging(true);
  await expect(teammate.getText(SERVER.name)).toBeVisible();
});
