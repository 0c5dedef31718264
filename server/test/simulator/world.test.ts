import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { GameWorld } from '../../dev/simulator/game/GameWorld';
import {
  buildInfo,
  buildMapMarkers,
  buildTime,
} from '../../dev/simulator/game/messages';
import { SERVER_DEFINITIONS } from '../../dev/simulator/sampleData';
import { readHistory, signIn, startPairedSession, STEAM_ID } from './support';

const MOSS_STEAM_ID = '76561198000000043';

describe('the world', () => {
  const [{ world: settings }] = SERVER_DEFINITIONS;
  const buildSnapshot = (world) => [buildMapMarkers(world), buildTime(world)];

  function setSystemTime(time) {
    vi.setSystemTime(time);
    onTestFinished(() => vi.useRealTimers());
  }

  it('is the same whenever it is created or read', () => {
    const world = new GameWorld(settings);
    const expectedSnapshot = buildSnapshot(world);

    setSystemTime(Date.now() + 123_456);

    expect(buildSnapshot(world)).toEqual(expectedSnapshot);
    expect(buildSnapshot(new GameWorld(settings))).toEqual(expectedSnapshot);
  });

  it('moves as far through advanceTime as it does in real time', () => {
    setSystemTime(Date.now());
    const world = new GameWorld(settings);
    const realTimeWorld = new GameWorld({ ...settings, followsRealTime: true });
    const initialSnapshot = buildSnapshot(world);

    world.advanceTime(60_000);
    setSystemTime(Date.now() + 60_000);

    expect(buildSnapshot(world)).toEqual(buildSnapshot(realTimeWorld));
    expect(buildSnapshot(world)).not.toEqual(initialSnapshot);
  });

  it('has the fields that other clients require', () => {
    const world = new GameWorld(settings);

    expect({ ...buildInfo(world), ...buildTime(world) }).toMatchObject({
      headerImage: '',
      url: '',
      map: 'Procedural Map',
      queuedPlayers: 12,
      timeScale: 1,
    });
  });
});

describe('a connected session', () => {
  it.each([
    ['member-online', { isOnline: false }],
    ['member-alive', { isAlive: false }],
  ])('receives %s as a broadcast', async (action, changes) => {
    const { simulator, latest, serverPath } = await startPairedSession(
      'ironwood',
      'core-seismic',
    );

    await simulator.post(`${serverPath}/${action}`, {
      steamId: MOSS_STEAM_ID,
      ...changes,
    });

    await expect
      .poll(() => latest.team?.members[1])
      .toMatchObject({ name: 'Moss', ...changes });
  });

  it('sees a switch that is flipped in the game', async () => {
    const { simulator, latest, devicePath } = await startPairedSession(
      'ironwood',
      'compound-lights',
    );

    await simulator.post(`${devicePath}/switch`, { value: true });

    await expect.poll(() => latest.device.value).toBe(true);
  });

  it("receives a device's error", async () => {
    const { simulator, session, latest, devicePath } = await startPairedSession(
      'ironwood',
      'compound-lights',
    );

    await simulator.post(`${devicePath}/error`, { code: 'access_denied' });

    await expect(
      session.setSwitchValue(latest.device.entityId, true),
    ).rejects.toThrow('access_denied');
  });

  it('downloads a different map after a wipe', async () => {
    const { simulator, session, latest, serverPath } = await startPairedSession(
      'ironwood',
      'core-seismic',
    );
    const previousMap = await session.getMap();

    await simulator.post(`${serverPath}/wipe`);
    session.reconnect();
    await expect.poll(() => latest.info.mapSize).toBe(4_000);

    const map = await session.getMap();
    expect(map.imageBase64).not.toBe(previousMap.imageBase64);
    expect(map.monuments).not.toEqual(previousMap.monuments);
  });
});

describe('the notification history', () => {
  it('reports a player who is killed while asleep', async () => {
    const { simulator, serverPath } = await startPairedSession(
      'ironwood',
      'core-seismic',
    );

    await simulator.post(`${serverPath}/kill-player`, { steamId: STEAM_ID });

    const [{ alarm }] = await readHistory(simulator, await signIn(simulator));
    expect(alarm).toMatchObject({
      kind: 'death',
      message: 'Killed by Mallory',
    });
  });

  it("reports a teammate's login on channel 1002", async () => {
    const { simulator, serverPath } = await startPairedSession(
      'saltflats',
      'front-door',
    );

    await simulator.post(`${serverPath}/member-online`, {
      steamId: MOSS_STEAM_ID,
      isOnline: true,
    });

    const response = await simulator.post('/api/history/read', {
      AuthToken: await signIn(simulator),
    });
    const [entry] = await response.json();
    expect(entry).toMatchObject({ channel: 1002, title: 'Moss is now online' });
  });
});
