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

test('the filters narrow the list by type and by server', async ({ app }) => {
  const entries = await app.openHistory('All');
  await expect(entries).toHaveText([/Gate down/, /Wall down/, /Server paired/]);

  await app.chooseOption('Raids');
  await expect(entries).toHaveText([/Gate down/, /Wall down/]);

  await app.pressButton('All servers');
  await app.chooseOption(BACKEND_HELD_SERVER.name);
  await expect(entries).toHaveText([/Wall down/]);
});

test('alarms are unread until the player has seen them', async ({ app }) => {
  const historyTab = app.page.getByRole('tab', { name: 'History' });
  const unreadEntries = app.page.getByRole('listitem', { name: /^Unread/ });
  await expect(historyTab).toContainText('2');
  const entries = await app.openHistory('Raids');
  await expect(unreadEntries).toHaveCount(2);

  await app.openTab('Servers');
  await app.openTab('History');

  await expect(entries).toHaveCount(2);
  await expect(unreadEntries).toHaveCount(0);
  await expect(historyTab).not.toContainText(/\d/);
});

test('Clear all deletes the entries only after a confirmation', async ({
  app,
}) => {
  const entries = await app.openHistory('All');

  await app.pressButton('Clear all');
  await app.confirmSheet('Cancel');
  await expect(entries).toHaveCount(3);

  await app.pressButton('Clear all');
  await app.confirmSheet('Clear');
  await expect(app.getHeading('All quiet.')).toBeVisible();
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
