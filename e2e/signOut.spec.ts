import { expect, test } from './support/fixtures';
import { BACKEND_HELD_SERVER as SERVER } from './support/Simulator';
import { postWebhookAlarm } from './support/webhook';

test('signing out closes every route for alerts and erases the token', async ({
  app,
  simulator,
}) => {
  await app.setUpAlarm(SERVER);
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
