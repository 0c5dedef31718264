import { COMPANION_APP_PACKAGE } from '../dev/standIns/FakeNotificationListener';
import { createSignedInApp } from './createTestApp';
import { buildAlarmEntry, GAME_SERVERS, START_TIME } from './factories';

/** A Smart Alarm's notification, as the official Rust+ app posts it. */
export function buildPostedNotification({
  gameServer = GAME_SERVERS.companion,
  isPlugin = false,
  ...overrides
} = {}) {
  const entry = buildAlarmEntry({ gameServer, isPlugin });
  return {
    packageName: COMPANION_APP_PACKAGE,
    key: '0|com.facepunch.rust.companion|0|tag|10234',
    postedAt: START_TIME,
    isGroupSummary: false,
    channelId: 'alarm',
    title: entry.title,
    text: entry.body,
    body: entry.data,
    ...overrides,
  };
}

/** Turns on "Rust+ app alerts", and adds `postNotification` to `testApp`. */
export async function enableListener(testApp) {
  const { phone, scheduler } = testApp;
  phone.updateSettings({ allowsNotificationAccess: true });
  testApp.stores.notificationListener.enable();
  await testApp.waitUntilIdle();
  return Object.assign(testApp, {
    async postNotification(fields) {
      phone.notificationListener.postNotification(
        buildPostedNotification({ postedAt: scheduler.getTime(), ...fields }),
      );
      await testApp.waitUntilIdle();
    },
  });
}

/** Has no game sign-in, and listens to the Rust+ app. */
export async function createListeningApp() {
  return enableListener(await createSignedInApp({ login: null }));
}
