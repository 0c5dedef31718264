import { expect, test } from './support/fixtures';
import {
  BACKEND_HELD_SERVER,
  GAME_SERVERS,
  PHONE_HELD_SERVER,
} from './support/Simulator';
import { createSquad } from './support/squads';
import { postWebhookAlarm } from './support/webhook';

const EMPTY_STORAGE = { items: {}, cacheNames: [] };

async function deleteData(app) {
  await app.openTab('Account');
  await app.pressRow('Delete my data');
  await app.confirmSheet('Delete');
  await expect(app.getHeading('Breachbell')).toBeVisible();
}

test('deletion leaves nothing on the phone and no row of the account', async ({
  app,
  database,
  simulator,
}) => {
  await app.setUpAlarm(BACKEND_HELD_SERVER);
  await createSquad(app, 'Rook');
  await simulator.triggerAlarm(BACKEND_HELD_SERVER);
  await app.pressButton("It's real, I'm on it");
  await app.pressButton('Close');
  await app.goBack();
  const { appAccountId } = await app.getUser();
  await expect.poll(() => database.readTable('raid_alarms')).toHaveLength(1);
  await expect
    .poll(() => app.readStorage())
    .toMatchObject({ cacheNames: ['images'] });

  await deleteData(app);

  expect(await app.readStorage()).toEqual(EMPTY_STORAGE);
  // A lease belongs to a backend process, and a rate limit can be per address.
  const remainingRows = await database.readNonEmptyTables();
  expect(Object.keys(remainingRows).sort()).toEqual(['leases', 'rate_limits']);
  expect(JSON.stringify(remainingRows)).not.toContain(appAccountId);
});

test('no alert arrives after deletion', async ({
  app,
  installApp,
  simulator,
}) => {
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
  // A later alarm reaches another player after the ones above would have.
  const otherApp = await installApp();
  await otherApp.setUpAlarm(BACKEND_HELD_SERVER, 'Moss');
  await otherApp.expectLiveAlarmToRing(BACKEND_HELD_SERVER);
  await app.expectNotifications([]);
});

test('a deletion without the backend erases the phone and completes later', async ({
  app,
  backend,
  database,
}) => {
  await app.setUpAlarm(BACKEND_HELD_SERVER);
  await backend.stop();

  await deleteData(app);
  await expect(app.getText('This phone is erased')).toBeVisible();
  expect(Object.keys((await app.readStorage()).items)).toEqual(['keychain']);

  await backend.start();
  await app.launch();
  await expect.poll(() => database.readTable('accounts')).toEqual([]);
  await expect.poll(() => app.readStorage()).toEqual(EMPTY_STORAGE);
});
