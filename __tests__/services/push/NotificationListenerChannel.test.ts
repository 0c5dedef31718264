import { FakePhone } from '../../../dev/standIns/FakePhone';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../../src/utils/durations';
import {
  buildPostedNotification,
  createListeningApp,
} from '../../../test/companionApp';
import { createSignedInApp } from '../../../test/createTestApp';
import {
  buildPairingEntry,
  PLAYER_TOKEN,
  START_TIME,
} from '../../../test/factories';

it('rings for an alarm without sending Facepunch a request', async () => {
  const { postNotification, phone, companion } = await createListeningApp();

  await postNotification();

  expect(phone.output.playback).not.toBeNull();
  expect([...companion.requests, ...companion.handshakes]).toEqual([]);
});

it('ignores the same content from another package', async () => {
  const { postNotification, getEvents } = await createListeningApp();

  await postNotification({ packageName: 'com.example.chat' });

  expect(await getEvents()).toEqual([]);
});

it('discards a pairing and keeps its token nowhere', async () => {
  const { postNotification, stores, phone, storage } =
    await createListeningApp();

  await postNotification({
    channelId: 'pairing',
    body: buildPairingEntry().data,
  });

  expect(stores.pairings.pendingRequests).toEqual([]);
  expect(phone.notificationListener.state.pendingNotifications).toEqual([]);
  expect([...storage.items.values()].join()).not.toContain(`${PLAYER_TOKEN}`);
});

it('stores one event for a notification that is updated', async () => {
  const { postNotification, advanceTime, getEvents } =
    await createListeningApp();
  await postNotification();
  await advanceTime(SECOND_MS);

  await postNotification({ text: 'Updated' });

  expect(await getEvents()).toHaveLength(1);
});

it('stores a later alarm that reuses the key', async () => {
  const { postNotification, advanceTime, getEvents } =
    await createListeningApp();
  await postNotification();
  await advanceTime(MINUTE_MS);

  await postNotification();

  expect(await getEvents()).toHaveLength(2);
});

it('rings for an alarm that arrived before JavaScript started', async () => {
  const notificationListener = new FakePhone({ allowsNotificationAccess: true })
    .notificationListener;
  const { appProcess, restartApp } = await createSignedInApp({
    login: null,
    services: { notificationListener },
  });
  notificationListener.startListening();
  appProcess.kill();
  notificationListener.postNotification(buildPostedNotification());

  const { phone } = await restartApp();

  expect(phone.output.playback).not.toBeNull();
});

it('keeps a notification pending until its event is stored', async () => {
  const { postNotification, phone, storage } = await createListeningApp();
  storage.isFull = true;

  await postNotification();

  expect(phone.notificationListener.state.pendingNotifications).toHaveLength(1);
});

it('does not ring for a notification from before it was turned on', async () => {
  const { postNotification, phone, getEvents } = await createListeningApp();

  await postNotification({ postedAt: START_TIME - MINUTE_MS });

  expect(phone.output.playback).toBeNull();
  expect(await getEvents()).toHaveLength(1);
});

it("rings after the phone's clock was set back", async () => {
  const { postNotification, phone, phoneClock } = await createListeningApp();
  phoneClock.offsetMs = -HOUR_MS;

  await postNotification({ postedAt: START_TIME - HOUR_MS });

  expect(phone.output.playback).not.toBeNull();
});

it.each([
  ['turning it off', ({ stores }) => stores.notificationListener.disable()],
  ['a sign-out', ({ app }) => app.signOut()],
  ['a deletion', ({ app }) => app.deleteAllData()],
])('stops the service and erases what it holds on %s', async (_, action) => {
  const testApp = await createListeningApp();
  const { notificationListener } = testApp.phone;
  testApp.storage.isFull = true;
  await testApp.postNotification();
  testApp.storage.isFull = false;

  await action(testApp);

  expect(notificationListener.state).toEqual({
    isEnabled: false,
    pendingNotifications: [],
  });
});
