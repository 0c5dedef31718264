import { expect, test } from './support/fixtures';
import { getCenter, performDrag } from './support/gestures';
import { BACKEND_HELD_SERVER, PHONE_HELD_SERVER } from './support/Simulator';

test.beforeEach(async ({ app, simulator }) => {
  await app.signIn();
  await app.pairServer(BACKEND_HELD_SERVER);
  await simulator.sendPluginAlarm(BACKEND_HELD_SERVER, 'Wall down');
  await expect(app.getHeading('Wall down')).toBeVisible();
  await simulator.sendPluginAlarm(PHONE_HELD_SERVER, 'Gate down');
  await expect(app.getHeading('Gate down')).toBeVisible();
  await app.pressButton('Close');
});

test('a swiped entry is deleted and does not return after a restart', async ({
  app,
  simulator,
}) => {
  const entries = await app.openHistory('Raids');
  const swipedEntry = entries.filter({ hasText: 'Gate down' });

  await performDrag(app.page, await getCenter(swipedEntry), { x: -150 });
  await app.pressButton('Delete');

  await expect(entries).toHaveText([/Wall down/]);
  await app.launch();
  await simulator.sendPluginAlarm(PHONE_HELD_SERVER, 'Later alarm');
  await app.pressButton('Close');
  await expect(await app.openHistory('Raids')).toHaveText([
    /Later alarm/,
    /Wall down/,
  ]);
});
