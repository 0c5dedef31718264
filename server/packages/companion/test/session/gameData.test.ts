import { describe, expect, it } from 'vitest';
import {
  buildError,
  encodeMessage,
  INFO,
  WIPE_TIME,
} from '../support/FakeGameServer';
import { startSession } from '../support/startSession';

const STEAM_ID = '76561198000000042';

async function pollOnce(responders) {
  const { events } = await startSession({
    topics: ['info', 'team', 'markers'],
    responders,
  });
  return events;
}

describe('info', () => {
  it('reads omitted counts as 0', async () => {
    const events = await pollOnce();

    expect(events.info[0]).toEqual({
      name: INFO.name,
      mapSize: INFO.mapSize,
      wipeTime: WIPE_TIME,
      playerCount: 0,
      maxPlayerCount: 0,
      queuedPlayerCount: 0,
      gameTime: null,
    });
  });

  it('includes the game time once it is known', async () => {
    const events = await pollOnce();

    expect(events.info.at(-1).gameTime).toEqual({
      hour: 12,
      sunriseHour: 7,
      sunsetHour: 20,
      dayLengthMinutes: 60,
      sampledAt: Date.now(),
    });
  });

  it('reduces a rich-text server name to one truncated line', async () => {
    const name = `<color=#f00>[EU] "тест" 🔥</color>\n${'x'.repeat(200)}`;

    const events = await pollOnce({
      getInfo: () => ({ info: { ...INFO, name } }),
    });

    expect(events.info[0].name).toBe(`[EU] "тест" 🔥 ${'x'.repeat(84)}…`);
  });
});

describe('team', () => {
  const soloTeam = { teamInfo: { members: [{ steamId: STEAM_ID, name: '' }] } };

  it('reads the omitted fields of a member as defaults', async () => {
    const events = await pollOnce({ getTeamInfo: () => soloTeam });

    expect(events.team[0].members).toEqual([
      {
        platformId: STEAM_ID,
        name: '',
        x: 0,
        y: 0,
        isOnline: false,
        isAlive: false,
        spawnedAt: null,
        diedAt: null,
      },
    ]);
  });

  it('reads leader ID 0 as no leader', async () => {
    const events = await pollOnce({ getTeamInfo: () => soloTeam });

    expect(events.team[0].leaderPlatformId).toBeNull();
  });

  it('stays live with an empty team after no_team', async () => {
    const events = await pollOnce({ getTeamInfo: () => buildError('no_team') });

    expect(events.team).toEqual([
      { leaderPlatformId: null, members: [], notes: [] },
    ]);
    expect(events.state.at(-1)).toEqual({ state: 'live' });
  });

  it("distinguishes death notes and the leader's notes", async () => {
    const teamInfo = {
      mapNotes: [{ x: 9 }],
      leaderMapNotes: [{ type: 1, label: 'Loot', colourIndex: 3 }],
    };

    const events = await pollOnce({ getTeamInfo: () => ({ teamInfo }) });

    expect(events.team[0].notes).toMatchObject([
      { kind: 'death', x: 9, isLeaderNote: false },
      { kind: 'note', label: 'Loot', colour: 3, isLeaderNote: true },
    ]);
  });

  it('emits a teamChanged broadcast without polling', async () => {
    const { server, events } = await startSession();

    server.sendFrame(encodeMessage({ broadcast: { teamChanged: soloTeam } }));

    expect(events.team).toHaveLength(1);
  });
});

describe('markers', () => {
  it('omits a marker of an unknown type', async () => {
    const markers = [
      { id: 1, type: 1, x: 5, steamId: STEAM_ID },
      { id: 2, type: 77 },
    ];

    const events = await pollOnce({
      getMapMarkers: () => ({ mapMarkers: { markers } }),
    });

    expect(events.markers[0]).toEqual([
      { id: 1, kind: 'player', x: 5, y: 0, label: null, platformId: STEAM_ID },
    ]);
  });

  it('labels a marker by its name, or else by its type', async () => {
    const markers = [
      { type: 3, name: 'Sulfur shop' },
      { type: 5, name: '' },
    ];

    const events = await pollOnce({
      getMapMarkers: () => ({ mapMarkers: { markers } }),
    });

    expect(events.markers[0]).toMatchObject([
      { kind: 'vending', label: 'Sulfur shop' },
      { kind: 'event', label: 'Cargo Ship' },
    ]);
  });
});
