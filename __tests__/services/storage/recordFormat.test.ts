import { MINUTE_MS } from '../../../src/utils/durations';
import { launchApp } from '../../../test/createTestApp';
import { buildAlarmMessage, PLATFORM_ID } from '../../../test/factories';
import { MemoryKeyValueStorage } from '../../../test/memoryStorage';
import { createTestEnvironment } from '../../../test/testEnvironment';
// Installed apps hold records like these. If one fails to load, add a
// migration instead of editing the fixture.
import fixture from '../../fixtures/formatVersion1.json';

async function loadFixture() {
  const environment = await createTestEnvironment();
  environment.storage = new MemoryKeyValueStorage(fixture.records);
  environment.keychain.secret = fixture.keychain;
  environment.scheduler.skipTime(10 * MINUTE_MS);
  jest.spyOn(environment.storage, 'getItem');
  const testApp = await launchApp(environment, {
    phone: { hasNetwork: false },
  });
  const { servers, history, squadMarkers, maps, teams, markers } =
    testApp.stores;
  await Promise.all([history.loadEvents(), squadMarkers.loadMarkers()]);
  for (const { id } of servers.knownServers) {
    await Promise.all([
      maps.loadCachedMap(id),
      maps.loadGameMarkers(id),
      teams.loadTeam(id),
      markers.loadMarkers(id),
    ]);
  }
  await testApp.waitUntilIdle();
  return testApp;
}

describe('the records of format version 1', () => {
  it('are all still read', async () => {
    const { storage } = await loadFixture();

    // `playback` held the sound of one process, and no data of the player.
    const keys = Object.keys(fixture.records).filter(
      (key) => !key.endsWith('/playback'),
    );
    expect(storage.getItem.mock.calls.flat()).toEqual(
      expect.arrayContaining(keys),
    );
  });

  it('are all valid', async () => {
    const { storage } = await loadFixture();

    expect(
      [...storage.items.keys()].filter((key) => key.includes('/unreadable')),
    ).toEqual([]);
  });

  it('let a declined server ring for the squad', async () => {
    const { stores } = await loadFixture();

    expect(stores.servers.unpairedServers).toMatchObject([
      { alarmsEnabled: false, isDismissed: true },
      { alarmsEnabled: true, isDismissed: false },
    ]);
  });

  it('load the same once they have been rewritten as version 2', async () => {
    const { stores, storage, restartApp } = await loadFixture();
    const raidsText = storage.items.get(`users/${stores.userId}/raids`);

    const { stores: restartedStores } = await restartApp();

    expect(JSON.parse(raidsText).formatVersion).toBe(2);
    expect(restartedStores.raids.allRaids).toEqual(stores.raids.allRaids);
    expect(restartedStores.devices.allDevices).toEqual(
      stores.devices.allDevices,
    );
    expect(restartedStores.storage.unreadableRecordNames.value).toEqual([]);
  });

  it.each([
    ['was ringing', 0],
    ['had a response', 1],
  ])('let a raid that %s ring for its next alarm', async (_, raidIndex) => {
    const { stores, scheduler, pushChannel } = await loadFixture();
    const { id, serverId } = stores.raids.allRaids[raidIndex];

    await pushChannel.deliverMessage(
      buildAlarmMessage({
        gameServer: stores.servers.findKnownServer(serverId),
        title: 'Core',
        occurredAt: scheduler.getTime(),
      }),
    );

    expect(stores.raids.ringingRaids).toMatchObject([{ id, response: null }]);
  });

  it("restore the player's data", async () => {
    const { stores, getEvents } = await loadFixture();

    const [server] = stores.servers.pairedServers;
    expect(stores.platformId).toBe(PLATFORM_ID);
    expect(stores.devices.getActiveAlarms(server.id)).toMatchObject([
      { alarmTitle: 'Roof', muted: true },
    ]);
    expect(stores.markers.getMarkers(server.id)).toMatchObject([
      { label: 'Loot', colour: 3 },
    ]);
    expect(stores.raids.allRaids).toMatchObject([
      { response: null },
      { response: 'confirmed', respondedAt: expect.any(Number) },
    ]);
    expect(stores.alertSettings.settings.soundId).toBe('bell');
    expect(await getEvents()).toHaveLength(4);
  });
});
