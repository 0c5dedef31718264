import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../../src/utils/durations';
import { createPairedApp } from '../../../test/createTestApp';

async function createOfflineApp(phone) {
  const testApp = await createPairedApp({ phone });
  testApp.phone.updateSettings({ hasNetwork: false });
  return testApp;
}

it('reports nothing for an outage under 2 minutes', async () => {
  const { phone, advanceTime, getEvents } = await createOfflineApp();
  await advanceTime(119 * SECOND_MS);

  phone.updateSettings({ hasNetwork: true });
  await advanceTime(MINUTE_MS);

  expect(await getEvents('connection')).toEqual([]);
});

it('notifies once of a longer outage, with its cause', async () => {
  const { notifier, advanceTime } = await createOfflineApp();

  await advanceTime(10 * MINUTE_MS);

  expect(notifier.displayedNotifications).toMatchObject([
    {
      title: 'Server went offline',
      body: 'This phone has no internet connection',
      style: { type: 'standard' },
    },
  ]);
});

it('counts an outage across a change of route', async () => {
  const { game, advanceTime, getEvents } = await createPairedApp();

  game.stop();
  await advanceTime(2 * MINUTE_MS);

  expect(await getEvents('connection')).toMatchObject([
    { message: "The game server isn't answering" },
  ]);
});

it('does not report the same outage after a restart', async () => {
  const firstRun = await createOfflineApp();
  await firstRun.advanceTime(2 * MINUTE_MS);

  const { advanceTime, getEvents } = await firstRun.restartApp();
  await advanceTime(5 * MINUTE_MS);

  expect(await getEvents('connection')).toHaveLength(1);
});

it('removes the notification and stores the duration when the outage ends', async () => {
  const { phone, notifier, advanceTime, getEvents } = await createOfflineApp();
  await advanceTime(3 * MINUTE_MS);

  phone.updateSettings({ hasNetwork: true });

  expect(await getEvents('connection')).toMatchObject([
    { message: 'Back after 3 min' },
  ]);
  expect(notifier.visibleNotifications).toEqual([]);
});

it('reports nothing for a server that the player disconnected', async () => {
  const { stores, server, advanceTime, getEvents } = await createOfflineApp();

  stores.servers.setConnectionEnabled(server.id, false);
  await advanceTime(3 * MINUTE_MS);

  expect(await getEvents('connection')).toEqual([]);
});

it('does not count the time for which an iPhone was suspended', async () => {
  const { phone, scheduler, getEvents } = await createOfflineApp({
    isIphone: true,
  });
  phone.updateSettings({ isForeground: false });
  scheduler.skipTime(HOUR_MS);

  phone.updateSettings({ isForeground: true, hasNetwork: true });
  // Overdue timers fire before any socket can reconnect.
  await scheduler.advanceTime(0);

  expect(await getEvents('connection')).toEqual([]);
});
