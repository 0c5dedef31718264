// The product specification's acceptance checks, by their numbers.
import { expect, test } from './support/fixtures';
import {
  addMarker,
  expectStoredMarkers,
  openMap,
  openMarkerEditor,
  restartOffline,
  setUpMap,
} from './support/maps';
import { recordStateLabels } from './support/recordStateLabels';
import {
  BACKEND_HELD_SERVER,
  GAME_SERVERS,
  PHONE_HELD_SERVER,
} from './support/Simulator';
import { seedSquad } from './support/squads';
import { postWebhookAlarm } from './support/webhook';

const MAX_ALERT_DELAY_MS = 10_000;

test('1. a fresh install shows only Welcome with the independence notice', async ({
  app,
}) => {
  await expect(
    app.getText(/independent fan companion.*Not affiliated/),
  ).toBeVisible();
  await expect(app.page.getByRole('button')).toHaveText(['Sign in']);
  await expect(app.page.getByRole('tab')).toHaveCount(0);
});

test('2. a sign-in leads to Servers with the pairing hint', async ({ app }) => {
  await app.signInThroughLoginPage();

  await expect(app.getHeading('No servers yet.')).toBeVisible();
  await expect(
    app.getText('In the game, open the companion menu and choose Pair.'),
  ).toBeVisible();
});

for (const server of GAME_SERVERS) {
  test(`3. an accepted ${server.holder}-held server is connecting and then live`, async ({
    app,
    simulator,
  }) => {
    await app.signIn();
    const stateLabels = await recordStateLabels(app.page);

    await app.pairServerThroughSheet(server);

    await expect(app.getRow(server.name)).toContainText('Live');
    expect(await stateLabels.evaluate((labels) => [...labels])).toEqual([
      'Connecting',
      'Live',
    ]);
    expect(await simulator.getServer(server)).toMatchObject(
      server.socketCounts,
    );
  });

  test(`4. a ${server.holder}-held alarm alerts in the background and becomes one raid event`, async ({
    app,
    simulator,
  }) => {
    await app.setUpAlarm(server);
    await app.updatePhone({ isForeground: false });

    await simulator.triggerLiveAlarm(server);

    await app.expectNotifications(['Smart Alarm'], {
      timeout: MAX_ALERT_DELAY_MS,
    });
    await app.expectRinging(true);
    await app.updatePhone({ isForeground: true });
    await app.pressButton('Close');
    await expect(await app.openHistory('Raids')).toHaveText([/Smart Alarm/]);
  });
}

test('5. an alarm sent twice by both routes is one History entry', async ({
  app,
  simulator,
}) => {
  const server = BACKEND_HELD_SERVER;
  await app.setUpAlarm(server);
  await app.pairDevice(server, server.secondAlarmKey);

  await simulator.triggerAlarm(server);
  await simulator.triggerAlarm(server);
  await app.expectRinging(true);

  // Each route delivers in order, so these arrive after every copy.
  await simulator.sendPluginAlarm(server, 'Later alarm');
  await expect(app.getHeading('Later alarm')).toBeVisible();
  await simulator.triggerLiveAlarm(server, server.secondAlarmKey);
  await expect(app.getHeading('Smart Alarm 2')).toBeVisible();
  expect(await app.getNotifications()).toHaveLength(3);
  await app.pressButton('Close');
  await expect(await app.openHistory('Raids')).toHaveText([
    /Smart Alarm 2/,
    /Later alarm/,
    new RegExp(`${server.alarmTitle}.*${server.name} · `),
  ]);
});

test('6. an alarm from a muted device goes to History without a notification', async ({
  app,
  simulator,
}) => {
  await app.setUpAlarm(BACKEND_HELD_SERVER);
  await app.openDevices(BACKEND_HELD_SERVER);
  await app.pressRow('Smart Alarm');
  await app.pressRow('Mute until I unmute it');

  await simulator.triggerAlarm(BACKEND_HELD_SERVER);

  await expect(app.getText(/tripped/i)).toBeVisible();
  await app.goBack(3);
  await expect(await app.openHistory('Raids')).toHaveText([/Core seismic/]);
  await app.expectNotifications([]);
  await app.expectRinging(false);
});

test('7. Test alert turns the light off and explains it when the camera is denied', async ({
  app,
}) => {
  await app.continueWithoutSteam();
  await app.openTab('Alerts');
  await app.getSwitch('Flashing light').check();
  await app.updatePhone({ allowsCamera: false });

  await app.pressButton('Test alert');

  await expect(app.getSwitch('Flashing light')).not.toBeChecked();
  await expect(app.getText(/needs camera permission/)).toBeInViewport();
  await app.expectNotifications(['Test alert']);
});

test('8. the marker "Loot" appears on the Map and survives a restart', async ({
  app,
  database,
}) => {
  await setUpMap(app, BACKEND_HELD_SERVER);

  await openMarkerEditor(app, 'Loot');
  await app.chooseOption('Teal');
  await app.confirmSheet('Save');

  await expect(app.getButton('Loot')).toBeVisible();
  await expectStoredMarkers(database, [{ label: 'Loot', colour: 3 }]);
  await app.launch();
  await openMap(app, BACKEND_HELD_SERVER);
  await expect(app.getButton('Loot')).toBeVisible();
});

test('9. offline, the Map is grey with its time, and a marker is sent later', async ({
  app,
  database,
}) => {
  await setUpMap(app, PHONE_HELD_SERVER);
  await restartOffline(app);

  await openMap(app, PHONE_HELD_SERVER);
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

test('10. a server that rejects the token asks to be paired again', async ({
  app,
  simulator,
}) => {
  const server = BACKEND_HELD_SERVER;
  await app.setUpAlarm(server);
  await app.pressRow(server.name);
  await app.pressButton('Disconnect');
  await simulator.expectAlarmSubscribers(server, 0);
  await simulator.controlServer(server, 'refuse-token');

  await app.pressButton('Connect');

  await app.expectState('Token rejected');
  await expect(app.getText(/choose Pair again/)).toBeVisible();
  await app.expectNotifications(['Token rejected']);
});

test.describe('11. Delete my data', () => {
  async function deleteData(app) {
    await app.openTab('Account');
    await app.pressRow('Delete my data');
    await app.confirmSheet('Delete');
    await expect(app.getHeading('Breachbell')).toBeVisible();
  }

  test('leaves nothing on the phone and no row of the account', async ({
    app,
    database,
    simulator,
  }) => {
    await app.setUpAlarm(BACKEND_HELD_SERVER);
    await seedSquad(app, 'Rook');
    await simulator.triggerAlarm(BACKEND_HELD_SERVER);
    await app.pressButton("It's real, I'm on it");
    await app.pressButton('Close');
    const { appAccountId } = await app.getUser();
    await expect.poll(() => database.readTable('raid_alarms')).not.toEqual([]);
    await expect
      .poll(() => app.readStorage())
      .toMatchObject({ cacheNames: ['images'] });

    await deleteData(app);

    expect(await app.readStorage()).toEqual({ items: {}, cacheNames: [] });
    // A lease belongs to a backend process, and a rate limit can be per address.
    const remainingRows = await database.readNonEmptyTables();
    expect(Object.keys(remainingRows).sort()).toEqual([
      'leases',
      'rate_limits',
    ]);
    expect(JSON.stringify(remainingRows)).not.toContain(appAccountId);
  });

  test('ends all alerts', async ({ app, simulator }) => {
    await app.setUpAlarm(BACKEND_HELD_SERVER);
    await app.pairDevice(PHONE_HELD_SERVER, PHONE_HELD_SERVER.alarmKey);
    const webhookUrl = await app.copyWebhookUrl();

    await deleteData(app);

    expect(await postWebhookAlarm(webhookUrl, 'Wall down')).toBe(404);
    expect(await simulator.getAccount('Rook')).toMatchObject({
      pushRegistrationCount: 0,
    });
    for (const server of GAME_SERVERS) {
      await simulator.expectAlarmSubscribers(server, 0);
      await simulator.triggerAlarm(server);
    }
    // Another player's alarm arrives later than the ones above would have.
    await app.signIn('Moss');
    await postWebhookAlarm(await app.copyWebhookUrl(), 'Later alarm');
    await app.expectNotifications(['Later alarm']);
  });
});
