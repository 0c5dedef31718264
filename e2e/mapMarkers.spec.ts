import { expect, test } from './support/fixtures';
import { performLongPress } from './support/gestures';
import {
  addMarker,
  expectStoredMarkers,
  getStableCenter,
  openMap,
  openMarkerEditor,
  restartOffline,
  setUpMap,
  tapMarker,
  waitForCamera,
} from './support/maps';
import { BACKEND_HELD_SERVER, GAME_SERVERS } from './support/Simulator';
import { createSquad, joinSquad } from './support/squads';

for (const server of GAME_SERVERS) {
  test(`a saved marker survives a restart (${server.holder}-held)`, async ({
    app,
    database,
  }) => {
    await setUpMap(app, server);

    await openMarkerEditor(app, 'Loot');
    await app.chooseOption('Teal');
    await app.confirmSheet('Save');

    await expect(app.getButton('Loot')).toBeVisible();
    await expectStoredMarkers(database, [{ label: 'Loot', colour: 3 }]);
    await app.launch();
    await openMap(app, server);
    await expect(app.getButton('Loot')).toBeVisible();
  });

  test(`a marker added after an offline start is sent later (${server.holder}-held)`, async ({
    app,
    database,
  }) => {
    await setUpMap(app, server);
    await restartOffline(app);

    await openMap(app, server);
    await expect(app.frame.getByTestId('greyMapImage')).toBeVisible();
    await expect(app.getText(/^Saved \w+, \d\d:\d\d$/)).toBeVisible();
    await addMarker(app, 'Loot');
    await expect(app.getButton('Loot, waiting to sync')).toBeVisible();
    await expect(app.getText('1 change will sync')).toBeVisible();
    await expectStoredMarkers(database, []);

    await app.updatePhone({ hasNetwork: true });
    await expectStoredMarkers(database, [{ label: 'Loot' }]);
    await expect(app.getButton('Loot')).toBeVisible();
    await expect(app.frame.getByTestId('mapImage')).toBeVisible();
  });
}

test.describe('the Marker editor', () => {
  test.beforeEach(({ app }) => setUpMap(app, BACKEND_HELD_SERVER));

  test('edits an existing marker', async ({ app, database }) => {
    await addMarker(app, 'Loot');

    await tapMarker(app, 'Loot');
    await app.pressButton('Edit marker');
    await app.getField('Note').fill('Under the big rock');
    await app.chooseOption('Skull');
    await app.confirmSheet('Save');

    await expectStoredMarkers(database, [
      { label: 'Loot', note: 'Under the big rock', icon: 3 },
    ]);
  });

  test('deletes a marker after a confirmation', async ({ app, database }) => {
    await addMarker(app, 'Loot');

    await tapMarker(app, 'Loot');
    await app.pressButton('Edit marker');
    await app.pressButton('Delete');
    await expect(app.getHeading('Delete “Loot”?')).toBeVisible();
    await app.confirmSheet('Delete');

    await expect(app.getButton('Loot')).toBeHidden();
    await expectStoredMarkers(database, []);
  });

  test('asks before it discards typed text', async ({ app }) => {
    await openMarkerEditor(app, 'Loot');

    await app.pressButton('Close');
    await app.pressButton('Keep editing');

    await expect(app.getField('Label')).toHaveValue('Loot');
  });

  test('does not open outside the map', async ({ app }) => {
    await app.pressButton('Zoom out');
    await waitForCamera(app);

    await performLongPress(app.page, { x: 40, y: 130 });

    await expect(app.getText('That spot is outside the map.')).toBeVisible();
    await expect(app.getField('Label')).toBeHidden();
  });

  test('keeps its draft while the Raid screen is in front', async ({
    app,
    simulator,
  }) => {
    await openMarkerEditor(app, 'Loot');

    await simulator.sendPluginAlarm(BACKEND_HELD_SERVER, 'Wall destroyed');
    await expect(app.getField('Label')).toBeHidden();
    await app.pressButton('Close');

    await expect(app.getField('Label')).toHaveValue('Loot');
  });

  test('keeps the focused note and Save in the space above a keyboard', async ({
    app,
  }) => {
    // What a keyboard of 260 points leaves of the smallest screen.
    await app.page.setViewportSize({ width: 320, height: 308 });
    await app.pressButton('Marker');
    await app.getField('Label').click();

    await app
      .getField('Note')
      .evaluate((input) => input.focus({ preventScroll: true }));

    await expect(app.getField('Note')).toBeInViewport({ ratio: 1 });
    await expect(app.getButton('Save')).toBeInViewport({ ratio: 1 });
  });

  test('shows the pin, an error and Save together on a small screen', async ({
    app,
  }) => {
    await app.page.setViewportSize({ width: 320, height: 568 });
    await app.pressButton('Marker');
    await app.getField('Note').fill('No label');

    await app.pressButton('Save');

    await expect(app.getText('The label must not be empty.')).toBeInViewport();
    await expect(app.getButton('Save')).toBeInViewport({ ratio: 1 });
    const heading = await getStableCenter(app.getHeading('New marker'));
    const pin = await getStableCenter(app.getButton('New marker'));
    expect(pin.y).toBeGreaterThan(20);
    expect(pin.y).toBeLessThan(heading.y - 70);
  });
});

test('a shared marker is on a squad member’s map until its author leaves', async ({
  installApp,
}) => {
  const server = BACKEND_HELD_SERVER;
  const author = await installApp();
  await author.signIn('Rook');
  await author.pairServer(server);
  const inviteCode = await createSquad(author, 'Rook');
  const member = await installApp();
  await member.signIn('Moss');
  await member.pairServer(server);
  await joinSquad(member, inviteCode, 'Moss');
  for (const app of [author, member]) {
    await app.launch();
    await openMap(app, server);
  }

  await openMarkerEditor(author, 'Roof campers');
  await author.getSwitch('Share with squad').click();
  await author.confirmSheet('Save');

  await tapMarker(member, 'Roof campers, Rook');
  await expect(member.getText('Only Rook can change')).toBeVisible();
  await expect(member.getButton('Edit marker')).toBeHidden();

  await author.launch();
  await author.openTab('Squad');
  await author.pressButton('Squad settings');
  await author.pressRow('Leave squad');
  await author.confirmSheet('Leave');

  await expect(member.getText('Roof campers')).toHaveCount(0);
});
