import { expect, test } from './support/fixtures';
import { getCenter, performDrag } from './support/gestures';
import { postWebhookAlarm } from './support/webhook';

test('a swiped entry is deleted and does not return after a restart', async ({
  app,
}) => {
  await app.continueWithoutSteam();
  const webhookUrl = await app.copyWebhookUrl();
  await postWebhookAlarm(webhookUrl, 'Wall down');
  await postWebhookAlarm(webhookUrl, 'Gate down');
  await expect(app.getHeading('Gate down')).toBeVisible();
  await app.pressButton('Close');
  const entries = await app.openHistory('Raids');
  const swipedEntry = entries.filter({ hasText: 'Gate down' });

  await performDrag(app.page, await getCenter(swipedEntry), { x: -150 });
  await app.pressButton('Delete');

  await expect(entries).toHaveText([/Wall down/]);
  await app.launch();
  await expect(await app.openHistory('Raids')).toHaveText([/Wall down/]);
});
