import { HOUR_MS } from '../../../src/utils/durations';
import { createSignedInApp } from '../../../test/createTestApp';

/** The last real post was "Gate" on "My base", an hour ago. */
async function createAppWithPost() {
  const testApp = await createSignedInApp({ login: null });
  const { stores } = testApp;
  await stores.api.postWebhook(testApp.backend.account.webhookToken, {
    title: 'Gate',
    serverName: 'My base',
  });
  await testApp.advanceTime(HOUR_MS);
  const [server] = stores.servers.unpairedServers;
  const [alarm] = stores.titleAlarms.getAlarms(server.id);
  return Object.assign(testApp, { server, alarm });
}

it('rings for a test if the last real post would ring', async () => {
  const { stores, phone, waitUntilIdle } = await createAppWithPost();

  await stores.backendChannel.sendTestAlarm();
  await waitUntilIdle();

  expect(phone.output.playback).not.toBeNull();
});

it.each([
  [
    'Alarms are off for My base.',
    ({ stores, server }) => stores.servers.setAlarmsEnabled(server.id, false),
  ],
  [
    '“Gate” is muted on My base.',
    ({ stores, alarm }) =>
      stores.titleAlarms.updateAlarm(alarm, { muted: true }),
  ],
])('does not ring, and says: %s', async (body, silencePosts) => {
  const testApp = await createAppWithPost();
  silencePosts(testApp);

  await testApp.stores.backendChannel.sendTestAlarm();
  await testApp.waitUntilIdle();

  expect(testApp.phone.output.playback).toBeNull();
  expect(testApp.notifier.displayedNotifications.at(-1)).toMatchObject({
    body,
  });
});
