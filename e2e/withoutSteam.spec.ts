import { expect, test } from './support/fixtures';
import { recordTraffic } from './support/recordTraffic';
import { createSquad } from './support/squads';
import { postWebhookAlarm } from './support/webhook';

test('an account without Steam is alerted without any request to Facepunch', async ({
  app,
  simulator,
}) => {
  const companionTraffic = await recordTraffic(app.page, simulator.url);
  await app.continueWithoutSteam();
  const inviteCode = await createSquad(app, 'Rook');
  await simulator.sendControl('teammates', { inviteCode });
  await app.launch();

  await simulator.sendControl('teammates/Moss/alarm', { title: 'Back wall' });

  await app.expectNotifications(['Back wall']);
  expect(companionTraffic).toEqual([]);
  expect((await simulator.readControl('requests')).requests).toEqual([]);
});

test('signing in later keeps the squad, History and alert link', async ({
  app,
}) => {
  await app.continueWithoutSteam();
  const webhookUrl = await app.copyWebhookUrl();
  await postWebhookAlarm(webhookUrl, 'Before sign-in');
  await app.pressButton('Close');
  await createSquad(app, 'Rook');
  await app.openTab('Account');

  await app.signInThroughLoginPage();

  await expect(app.getText('7656 •••• •••• 0042')).toBeVisible();
  await app.openTab('Squad');
  await expect(app.getHeading('Night Watch')).toBeVisible();
  await postWebhookAlarm(webhookUrl, 'After sign-in');
  await app.pressButton('Close');
  await expect(await app.openHistory('Raids')).toHaveText([
    /After sign-in/,
    /Before sign-in/,
  ]);
});
