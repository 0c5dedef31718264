import { expect, test } from './support/fixtures';
import { BACKEND_HELD_SERVER as SERVER } from './support/Simulator';
import { postWebhookAlarm } from './support/webhook';

test.beforeEach(async ({ app, simulator }) => {
  await app.setUpAlarm(SERVER);
  await simulator.sendPluginAlarm(SERVER, 'Wall down');
  await app.pressButton('Close');
});

test('signing out closes every route for alerts and erases the token', async ({
  app,
  simulator,
}) => {
  const webhookUrl = await app.copyWebhookUrl();
  const { companionToken } = await app.getUser();

  await app.signOut();

  await simulator.expectAlarmSubscribers(SERVER, 0);
  expect(await postWebhookAlarm(webhookUrl, 'Later alarm')).toBe(404);
  expect(await simulator.getAccount('Rook')).toMatchObject({
    pushRegistrationCount: 0,
  });
  expect(await app.getPhoneOutput()).toMatchObject({ isServiceRunning: false });
  expect(JSON.stringify(await app.readStorage())).not.toContain(companionToken);
});

test('the same player gets their History and alerts back', async ({ app }) => {
  await app.signOut();

  await app.signIn('Rook');

  await expect(await app.openHistory('Raids')).toHaveText([/Wall down/]);
  await app.expectLiveAlarmToRing(SERVER);
  await app.expectNotifications(['Wall down', 'Smart Alarm']);
});

test("another player sees none of the first player's data", async ({ app }) => {
  await app.signOut();

  await app.signIn('Moss');

  await expect(app.getHeading('No servers yet.')).toBeVisible();
  await app.openTab('History');
  await expect(app.getHeading('All quiet.')).toBeVisible();
  await app.openTab('Account');
  await expect(app.getText('7656 •••• •••• 0043')).toBeVisible();
});
