import { removeDevice } from '../../../src/stores/servers/serverActions';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../../src/utils/durations';
import {
  createPairedApp,
  createSignedInApp,
  createTestApp,
} from '../../../test/createTestApp';
import {
  ALARM_DEVICE,
  buildLogin,
  buildPairing,
  buildPairingEntry,
  buildPairingMessage,
  GAME_SERVERS,
  PLAYER_TOKEN,
  START_TIME,
  WIPE_TIME,
} from '../../../test/factories';

const HISTORY_INTERVAL_MS = 2 * MINUTE_MS;

function acceptRequests({ pairings }) {
  pairings.pendingRequests.forEach((request) =>
    pairings.acceptRequest(request),
  );
}

function buildDeviceEntry(entityId, overrides) {
  return buildPairingEntry({
    device: { ...ALARM_DEVICE, entityId },
    ...overrides,
  });
}

describe('requests', () => {
  it('queue across a restart, servers first and each once', async () => {
    const { pushChannel, restartApp } = await createSignedInApp();
    for (const device of [ALARM_DEVICE, null, ALARM_DEVICE]) {
      await pushChannel.deliverMessage(buildPairingMessage({ device }));
    }

    const { stores } = await restartApp();

    expect(stores.pairings.pendingRequests).toMatchObject([
      { device: null },
      { device: ALARM_DEVICE },
    ]);
  });

  it.each([
    [true, []],
    [false, [{ title: 'Pairing request' }]],
  ])(
    'notify only in the background (foreground: %s)',
    async (isForeground, expected) => {
      const { pushChannel, notifier } = await createSignedInApp({
        phone: { isForeground },
      });

      await pushChannel.deliverMessage(buildPairingMessage());

      expect(notifier.displayedNotifications).toMatchObject(expected);
    },
  );

  it('make an accepted server connect and then go live', async () => {
    const { stores, pushChannel, waitUntilIdle, getStatus } =
      await createSignedInApp();
    await pushChannel.deliverMessage(buildPairingMessage());

    acceptRequests(stores);
    expect(getStatus().state).toBe('connecting');

    await waitUntilIdle();
    expect(getStatus().state).toBe('live');
  });

  it.each([
    ['Loot room', 'Loot room'],
    ['', 'Smart Alarm 2'],
  ])(
    'give a device accepted as "%s" the name "%s"',
    async (deviceName, expectedName) => {
      const { stores, pushChannel } = await createPairedApp();
      await pushChannel.deliverMessage(
        buildPairingMessage({ device: { ...ALARM_DEVICE, entityId: '42' } }),
      );

      stores.pairings.acceptRequest(stores.pairings.pendingRequests[0], {
        deviceChoices: { name: deviceName },
      });

      expect(stores.devices.allDevices[1].name).toBe(expectedName);
    },
  );

  it('name the limit for a 51st server', async () => {
    const { stores } = await createSignedInApp({
      phone: { hasNetwork: false },
    });
    for (let port = 1; port <= 50; port += 1) {
      const gameServer = { ...GAME_SERVERS.backend, gameServerId: null, port };
      stores.pairings.acceptRequest(
        buildPairingMessage({ gameServer }).payload,
      );
    }

    const message = stores.pairings.getLimitMessage(
      buildPairingMessage().payload,
    );

    expect(message).toContain('up to 50 servers');
  });

  it('supply the newest token when the older server request is accepted', async () => {
    const { stores, pushChannel } = await createSignedInApp();
    await pushChannel.deliverMessage(
      buildPairingMessage({ occurredAt: START_TIME - MINUTE_MS }),
    );
    await pushChannel.deliverMessage(
      buildPairingMessage({ device: ALARM_DEVICE, playerToken: 2 }),
    );

    stores.pairings.acceptRequest(stores.pairings.pendingRequests[0]);

    expect(stores.servers.pairedServers).toMatchObject([{ playerToken: 2 }]);
  });

  it.each(['backend', 'companion'])(
    'put extreme IDs and tokens on the %s wire exactly',
    async (route) => {
      const { stores, companion, getGame, advanceTime, waitUntilIdle } =
        await createSignedInApp();
      const gameServer = GAME_SERVERS[route];
      companion.addHistoryEntry(
        buildDeviceEntry('5000000001', {
          gameServer,
          playerToken: '-2147483648',
        }),
      );
      await advanceTime(HISTORY_INTERVAL_MS);

      acceptRequests(stores);
      await waitUntilIdle();

      expect(getGame(gameServer).getRequests('getEntityInfo')).toMatchObject([
        { entityId: '5000000001', playerToken: -2_147_483_648 },
      ]);
    },
  );
});

describe('another pairing', () => {
  it('is a second server if only the UUID differs', async () => {
    const { stores, companion, advanceTime } = await createPairedApp({
      route: 'companion',
    });
    companion.addHistoryEntry(
      buildPairingEntry({
        gameServer: { ...GAME_SERVERS.other, name: 'Ironwood EU Main' },
      }),
    );
    await advanceTime(HISTORY_INTERVAL_MS);

    acceptRequests(stores);

    expect(stores.servers.pairedServers).toHaveLength(2);
  });

  it.each([
    ['UUID', GAME_SERVERS.companion],
    ['address', { ...GAME_SERVERS.backend, gameServerId: null }],
  ])(
    'with the same %s replaces the token and keeps the devices',
    async (_, gameServer) => {
      const { stores, companion, server, device, advanceTime } =
        await createPairedApp({ gameServer });
      companion.addHistoryEntry(
        buildPairingEntry({ gameServer, playerToken: 2 }),
      );

      await advanceTime(HISTORY_INTERVAL_MS);

      expect(stores.servers.pairedServers).toMatchObject([
        { id: server.id, playerToken: 2 },
      ]);
      expect(stores.devices.getActiveDevices(server.id)).toEqual([device]);
    },
  );

  it('does not replace a newer token', async () => {
    const { stores, pushChannel } = await createPairedApp();

    await pushChannel.deliverMessage(
      buildPairingMessage({ playerToken: 2, occurredAt: START_TIME - HOUR_MS }),
    );

    expect(stores.servers.pairedServers).toMatchObject([
      { playerToken: PLAYER_TOKEN },
    ]);
  });

  it('from the alert link changes nothing without Accept', async () => {
    const { stores, backend, server, waitUntilIdle } = await createPairedApp();

    backend.emitPairing(buildPairing({ playerToken: 2 }));
    await waitUntilIdle();

    expect(stores.servers.pairedServers).toEqual([server]);
    expect(stores.pairings.pendingRequests).toHaveLength(1);
  });

  it('never sends the stored token to its new address', async () => {
    const { stores, backend, waitUntilIdle } = await createPairedApp();
    backend.emitPairing(
      buildPairing({
        gameServer: { ...GAME_SERVERS.backend, ip: '203.0.113.99' },
        playerToken: 2,
      }),
    );
    await waitUntilIdle();
    backend.requests = [];

    acceptRequests(stores);
    await waitUntilIdle();

    expect(
      backend.getRequests('PUT /servers/:serverId/credentials'),
    ).toMatchObject([{ body: { playerToken: 2 } }]);
  });
});

describe.each([0, HOUR_MS, -HOUR_MS])(
  'after a decline on a phone %i ms ahead',
  (offsetMs) => {
    async function declinePairing() {
      const testApp = await createSignedInApp();
      const { pairings } = testApp.stores;
      testApp.phoneClock.offsetMs = offsetMs;
      testApp.companion.addHistoryEntry(buildPairingEntry());
      await testApp.advanceTime(HISTORY_INTERVAL_MS);
      pairings.declineRequest(pairings.pendingRequests[0]);
      return testApp;
    }

    it.each([
      [-5 * SECOND_MS, 0],
      [5 * SECOND_MS, 1],
    ])(
      'a pairing made %i ms later gives %i requests',
      async (delayMs, expectedCount) => {
        const { stores, scheduler, companion, advanceTime } =
          await declinePairing();
        companion.addHistoryEntry(
          buildPairingEntry(),
          scheduler.getTime() + delayMs,
        );

        await advanceTime(HISTORY_INTERVAL_MS);

        expect(stores.pairings.pendingRequests).toHaveLength(expectedCount);
      },
    );
  },
);

describe('pairings around a wipe', () => {
  async function signInWithHistory(...entries) {
    const testApp = await createTestApp();
    entries.forEach((entry) => testApp.companion.addHistoryEntry(...entry));
    await testApp.app.completeSignIn(buildLogin());
    await testApp.waitUntilIdle();
    return testApp;
  }

  const serverEntry = [buildPairingEntry(), WIPE_TIME - 2 * HOUR_MS];
  const wipedDeviceEntry = [buildDeviceEntry('41'), WIPE_TIME - HOUR_MS];

  it('offers neither a device of the last wipe nor a removed one', async () => {
    const { stores, companion, server, device, advanceTime } =
      await createPairedApp({ entityId: '42' });
    await advanceTime(10 * SECOND_MS);
    removeDevice(stores, server, device);
    companion.addHistoryEntry(...wipedDeviceEntry);
    companion.addHistoryEntry(buildDeviceEntry('42'), START_TIME);
    companion.addHistoryEntry(buildDeviceEntry('43'), START_TIME + MINUTE_MS);

    await advanceTime(HISTORY_INTERVAL_MS);

    expect(stores.pairings.pendingRequests).toMatchObject([
      { device: { entityId: '43' } },
    ]);
    expect(stores.devices.allDevices).toEqual([]);
  });

  it('offers devices from the first read only once the wipe time is known', async () => {
    const {
      stores: { pairings },
      waitUntilIdle,
    } = await signInWithHistory(serverEntry, wipedDeviceEntry, [
      buildDeviceEntry('43'),
      WIPE_TIME + HOUR_MS,
    ]);

    pairings.acceptRequest(pairings.pendingRequests[0]);
    expect(pairings.pendingRequests).toEqual([]);

    await waitUntilIdle();
    expect(pairings.pendingRequests).toMatchObject([
      { device: { entityId: '43' } },
    ]);
  });

  it('offers them anyway if the game server is offline', async () => {
    const {
      stores: { pairings },
      getGame,
      waitUntilIdle,
    } = await signInWithHistory(serverEntry, wipedDeviceEntry);
    getGame(GAME_SERVERS.backend).stop();

    pairings.acceptRequest(pairings.pendingRequests[0]);
    await waitUntilIdle();

    expect(pairings.pendingRequests).toHaveLength(1);
  });

  it('reports the wipe if an accepted alarm turns out to precede it', async () => {
    const { stores, notifier, waitUntilIdle } =
      await signInWithHistory(wipedDeviceEntry);

    acceptRequests(stores);
    await waitUntilIdle();

    expect(notifier.displayedNotifications).toMatchObject([
      { title: 'Server wiped', body: 'No alarm is paired for this wipe' },
    ]);
  });
});

it('reconnects a disconnected server that is paired again, and says so', async () => {
  const { stores, server, pairServer, getStatus } = await createPairedApp();
  stores.servers.setConnectionEnabled(server.id, false);

  await pairServer(GAME_SERVERS.backend);

  expect(getStatus().state).toBe('live');
  expect(stores.ui.toast.message).toBe('Ironwood EU Main is paired again');
});
