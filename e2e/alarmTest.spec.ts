import { expect, test } from './support/fixtures';
import { BACKEND_HELD_SERVER as SERVER } from './support/Simulator';
import { seedMembership, seedSquad } from './support/squads';

test('a private test wakes the squad only for the second trip', async ({
  installApp,
  simulator,
  database,
}) => {
  const app = await installApp();
  await app.setUpAlarm(SERVER);
  const teammate = await installApp();
  await teammate.continueWithoutSteam();
  await seedMembership(teammate, await seedSquad(app, 'Rook'), 'Moss');
  await app.pressRow(SERVER.name);
  await app.pressRow('Test in the game');
  await expect.poll(() => database.readTable('alarm_tests')).toHaveLength(1);

  await simulator.triggerAlarm(SERVER);
  await expect(app.getHeading('1 of 1 arrived')).toBeVisible();
  await expect.poll(() => database.readTable('pending_shares')).toEqual([]);
  expect(await database.readTable('raids')).toEqual([]);

  await simulator.triggerAlarm(SERVER);
  await app.expectRinging(true);
  await teammate.expectRinging(true);
});
