import { removeServer } from '../../../src/stores/servers/serverActions';
import { MINUTE_MS, SECOND_MS } from '../../../src/utils/durations';
import { createListeningApp, enableListener } from '../../../test/companionApp';
import {
  createPairedApp,
  createSignedInApp,
} from '../../../test/createTestApp';
import {
  buildAlarmEntry,
  buildAlarmMessage,
  buildSquad,
  GAME_SERVERS,
  START_TIME,
} from '../../../test/factories';

describe('without a game sign-in', () => {
  it('lists the server after its first alarm, without a connection', async () => {
    const { postNotification, stores, companion } = await createListeningApp();

    await postNotification();

    expect(stores.servers.listedServers).toMatchObject([
      { name: 'Ironwood EU Main', playerToken: null },
    ]);
    expect(companion.handshakes).toEqual([]);
  });

  it.each([
    ['with', {}],
    ['without', { body: null }],
  ])('shares a first alarm %s a body with the squad', async (_, fields) => {
    const { postNotification, backend, waitUntilIdle } =
      await createListeningApp();
    backend.updateSquad({ squad: buildSquad() });
    await waitUntilIdle();

    await postNotification(fields);

    expect(backend.getRequests('PUT /servers/:serverId')).toMatchObject([
      { body: { isShared: true, gameServerId: expect.any(String) } },
    ]);
    expect(backend.getRequests('POST /alarms')).toHaveLength(1);
  });

  it('is silent for a title that the player has muted', async () => {
    const { postNotification, advanceTime, stores, phone } =
      await createListeningApp();
    await postNotification();
    await advanceTime(11 * MINUTE_MS);
    const [{ id }] = stores.servers.listedServers;
    const [alarm] = stores.titleAlarms.getAlarms(id);
    stores.titleAlarms.updateAlarm(alarm, { muted: true });

    await postNotification();

    expect(phone.output.playback).toBeNull();
  });

  it('rings for a death', async () => {
    const { postNotification, notifier } = await createListeningApp();

    await postNotification({ channelId: 'player', body: null });

    expect(notifier.displayedNotifications).toMatchObject([
      { title: 'Killed while asleep', style: { type: 'alarm' } },
    ]);
  });

  it('does not list a removed server again', async () => {
    const { postNotification, advanceTime, stores } =
      await createListeningApp();
    await postNotification();
    removeServer(stores, stores.servers.listedServers[0]);
    await advanceTime(MINUTE_MS);

    await postNotification();

    expect(stores.servers.listedServers).toEqual([]);
  });
});

describe('with a game sign-in', () => {
  it.each([
    ['with', {}],
    ['without', { body: null }],
  ])(
    'merges a notification %s a body with both other copies',
    async (_, fields) => {
      const testApp = await enableListener(await createPairedApp());

      await testApp.postNotification(fields);
      testApp.game.triggerAlarm('41');
      testApp.companion.addHistoryEntry(buildAlarmEntry());
      await testApp.advanceTime(2 * MINUTE_MS);

      expect(await testApp.getEvents()).toHaveLength(1);
      expect(testApp.stores.raids.allRaids).toMatchObject([{ alarmCount: 1 }]);
    },
  );

  it.each(['before', 'after'])(
    'merges a notification that an outage delayed, %s the history entry',
    async (order) => {
      const testApp = await enableListener(await createSignedInApp());
      await testApp.advanceTime(5 * MINUTE_MS);
      const steps = [
        testApp.postNotification,
        () =>
          testApp.pushChannel.deliverMessage(
            buildAlarmMessage({ occurredAt: START_TIME }),
          ),
      ];

      for (const step of order === 'before' ? steps : steps.reverse()) {
        await step();
        await testApp.advanceTime(15 * SECOND_MS);
      }

      expect(await testApp.getEvents()).toHaveLength(1);
    },
  );

  it('does not take a new alarm for the copy of an earlier one', async () => {
    const testApp = await enableListener(await createSignedInApp());
    await testApp.advanceTime(2 * MINUTE_MS);
    await testApp.pushChannel.deliverMessage(buildAlarmMessage());
    await testApp.advanceTime(MINUTE_MS);

    await testApp.postNotification();

    expect(await testApp.getEvents()).toHaveLength(2);
  });

  it('rings after the sign-in has expired', async () => {
    const testApp = await enableListener(
      await createPairedApp({ route: 'companion' }),
    );
    testApp.stores.companion.reportRejection('companionTokenExpired');
    testApp.game.closeSockets();
    await testApp.advanceTime(MINUTE_MS);

    await testApp.postNotification();

    expect(testApp.phone.output.playback).not.toBeNull();
  });

  it('keeps the server and its History when it is paired later', async () => {
    const testApp = await enableListener(await createSignedInApp());
    await testApp.postNotification();
    const [{ id }] = testApp.stores.servers.listedServers;

    await testApp.pairServer(GAME_SERVERS.backend);

    expect(testApp.stores.servers.listedServers).toMatchObject([{ id }]);
    expect(testApp.getStatus().state).toBe('live');
  });
});
