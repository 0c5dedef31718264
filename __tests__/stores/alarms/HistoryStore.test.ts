import {
  removeDevice,
  removeServer,
} from '../../../src/stores/servers/serverActions';
import { MINUTE_MS } from '../../../src/utils/durations';
import { createPairedApp } from '../../../test/createTestApp';
import {
  buildAlarmMessage,
  GAME_SERVERS,
  START_TIME,
} from '../../../test/factories';

/** Has the unread alarms "Roof" on `server` and "Gate" on another server. */
async function createAppWithHistory() {
  const testApp = await createPairedApp({
    muted: true,
    alarmTitle: 'Roof',
    phone: { hasNetwork: false },
  });
  const { stores, pushChannel } = testApp;
  await pushChannel.deliverMessage(buildAlarmMessage({ title: 'Roof' }));
  await pushChannel.deliverMessage(
    buildAlarmMessage({
      title: 'Gate',
      gameServer: GAME_SERVERS.other,
      occurredAt: START_TIME - MINUTE_MS,
    }),
  );
  return { ...testApp, history: stores.history };
}

it('lists events by the time they occurred, newest first, after a restart', async () => {
  const { restartApp } = await createAppWithHistory();

  const { getEvents } = await restartApp();

  expect(await getEvents()).toMatchObject([
    { title: 'Roof' },
    { title: 'Gate' },
  ]);
});

it('filters by server and by type', async () => {
  const { history, server } = await createAppWithHistory();

  const events = history.getEvents({ serverId: server.id, type: 'raid' });

  expect(events).toMatchObject([{ title: 'Roof' }]);
});

it("removes a server's oldest events beyond 500, and no other server's", async () => {
  const { history, pushChannel, server, getEvents } =
    await createAppWithHistory();
  history.clearEvents(server.id);

  await Promise.all(
    Array.from({ length: 501 }, (_, index) =>
      pushChannel.deliverMessage(
        buildAlarmMessage({ occurredAt: START_TIME - (index + 2) * MINUTE_MS }),
      ),
    ),
  );

  const [otherEvent, ...events] = await getEvents();
  expect(otherEvent.title).toBe('Gate');
  expect(events).toHaveLength(500);
  expect(events.at(-1).occurredAt).toBe(START_TIME - 501 * MINUTE_MS);
});

it('deletes one event', async () => {
  const { history, getEvents } = await createAppWithHistory();

  history.deleteEvent((await getEvents())[0]);

  expect(await getEvents()).toMatchObject([{ title: 'Gate' }]);
});

it('clears events that have not been loaded', async () => {
  const { restartApp } = await createAppWithHistory();
  const { stores, getEvents } = await restartApp();

  stores.history.clearEvents(null);

  expect(await getEvents(null)).toEqual([]);
});

it("marks one server's events as read", async () => {
  const { history, server } = await createAppWithHistory();

  history.markEventsRead(server.id);

  expect(history.getUnreadCount(server.id)).toBe(0);
  expect(history.getUnreadCount(null)).toBe(1);
});

it('keeps the events of a removed server', async () => {
  const { stores, server, getEvents } = await createAppWithHistory();

  removeServer(stores, server);

  expect(await getEvents()).toHaveLength(2);
});

it('keeps the name of a removed device', async () => {
  const { stores, server, device, getEvents } = await createAppWithHistory();

  removeDevice(stores, server, device);

  expect((await getEvents())[0].deviceName).toBe('Smart Alarm');
});

describe.each([
  ['empty', ''],
  ['64 NUL bytes', '\0'.repeat(64)],
  ['truncated', '{"events":['],
])('when the stored history is %s', (_, damagedText) => {
  async function restartWithDamagedHistory() {
    const { stores, storage, server, restartApp } = await createPairedApp();
    storage.items.set(
      `users/${stores.userId}/history/${server.id}`,
      damagedText,
    );
    return restartApp();
  }

  it('keeps a copy and tells the player', async () => {
    const { stores, storage, getEvents } = await restartWithDamagedHistory();

    await getEvents();
    await stores.storage.flush();

    expect([...storage.items]).toContainEqual([
      expect.stringContaining('/unreadable/history/'),
      damagedText,
    ]);
    expect(stores.storage.unreadableRecordNames.value).toHaveLength(1);
  });

  it('still alerts and stores the alarm', async () => {
    const { phone, backend, getEvents } = await restartWithDamagedHistory();

    backend.emitAlarm();

    expect(await getEvents()).toHaveLength(1);
    expect(phone.output.playback).not.toBeNull();
  });
});
