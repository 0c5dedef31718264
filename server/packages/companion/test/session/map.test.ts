import { describe, expect, it } from 'vitest';
import { buildError, INFO, WIPE_TIME } from '../support/FakeGameServer';
import { startSession } from '../support/startSession';

const DEFAULT_GEOMETRY = { width: 2875, height: 2875, oceanMargin: 500 };

async function requestMap(response, mapImageUrl = '') {
  const { session } = await startSession({
    responders: {
      getInfo: () => ({ info: { ...INFO, mapImageUrl } }),
      getMap: () => response,
    },
  });
  return session.getMap();
}

describe('getMap', () => {
  it('returns the image and its geometry', async () => {
    const appearance = {
      width: 3000,
      height: 3000,
      oceanMargin: 400,
      background: '#12404D',
    };
    const jpgImage = Uint8Array.of(0xff, 0xd8, 0xff, 0xd9);

    const map = await requestMap(
      { map: { ...appearance, jpgImage } },
      'https://example.com/map.jpg',
    );

    expect(map).toEqual({
      ...appearance,
      wipeTime: WIPE_TIME,
      mapSize: INFO.mapSize,
      monuments: [],
      imageBase64: '/9j/2Q==',
      imageUrl: null,
    });
  });

  it('accepts an image of 3 MiB', async () => {
    const jpgImage = new Uint8Array(3 * 1024 * 1024);

    const map = await requestMap({ map: { jpgImage } });

    expect(map.imageBase64).toHaveLength(4 * 1024 * 1024);
  });

  it('returns a default geometry without an image after no_map', async () => {
    const map = await requestMap(buildError('no_map'));

    expect(map).toMatchObject({
      ...DEFAULT_GEOMETRY,
      imageBase64: null,
      imageUrl: null,
    });
  });

  it('replaces a geometry whose margins leave no land', async () => {
    const map = await requestMap({
      map: { width: 1000, height: 1000, oceanMargin: 500 },
    });

    expect(map).toMatchObject(DEFAULT_GEOMETRY);
  });

  it.each([
    ['https://maps.example.com/1.jpg', true],
    ['http://maps.example.com/1.jpg', false],
    ['https://192.0.2.1/1.jpg', false],
    ['https://example.com@localhost/1.jpg', false],
    ['file:///map.jpg', false],
  ])('accepts the image URL %s: %s', async (url, isAccepted) => {
    const map = await requestMap({ map: {} }, url);

    expect(map.imageUrl).toBe(isAccepted ? url : null);
  });

  it('sends one request for concurrent calls', async () => {
    const { session, server } = await startSession();

    await Promise.all([session.getMap(), session.getMap()]);

    expect(server.getRequests('getMap')).toHaveLength(1);
  });
});

describe('monuments', () => {
  it('reads an omitted coordinate as 0', async () => {
    const monuments = [{ token: 'large_oil_rig', x: -350 }];

    const map = await requestMap({ map: { monuments } });

    expect(map.monuments).toMatchObject([{ kind: 'monument', x: -350, y: 0 }]);
  });

  it.each([
    [{ token: 'dome_monument_name' }, ['The Dome']],
    [{ token: 'custom_arena' }, ['Custom Arena']],
    [{ token: 'canyon_display_name' }, ['Canyon']],
    [{ token: 'constructor' }, ['Constructor']],
    [{ token: 'assets/monument/swamp/swamp_a.prefab' }, ['Swamp']],
    [{ token: 'assets/monument/ice_lake.prefab' }, ['Ice Lake']],
    [{ token: 'my_swamp', isCustomName: true }, ['my_swamp']],
    [{ token: 'water_well_c_display_name' }, ['Water Well']],
    [{ token: 'DungeonBase' }, []],
    [{ token: 'Monument' }, []],
    [{ token: 'assets/underwater-lab-base/module.prefab' }, []],
  ])('labels %j as %j', async (monument, expectedLabels) => {
    const map = await requestMap({ map: { monuments: [monument] } });

    expect(map.monuments.map(({ label }) => label)).toEqual(expectedLabels);
  });

  it('lists a lab once for its token and its prefab', async () => {
    const monuments = [
      { token: 'underwater_lab', x: 100, y: 200 },
      {
        token: 'assets/underwater_lab/underwater_lab_a.prefab',
        x: 100,
        y: 200,
      },
      { token: 'underwater_lab', x: 900, y: 200 },
    ];

    const map = await requestMap({ map: { monuments } });

    expect(map.monuments).toMatchObject([
      { label: 'Underwater Lab', x: 100 },
      { label: 'Underwater Lab', x: 900 },
    ]);
  });
});
