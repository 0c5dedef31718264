import { expect, test } from './support/fixtures';
import { performDrag } from './support/gestures';
import {
  addMarker,
  expectStoredMarkers,
  openMap,
  setUpMap,
  tapMarker,
} from './support/maps';
import { BACKEND_HELD_SERVER, GAME_SERVERS } from './support/Simulator';

for (const server of GAME_SERVERS) {
  test(`a hidden map is a plain grid that takes markers (${server.holder}-held)`, async ({
    app,
    simulator,
  }) => {
    await simulator.controlServer(server, 'map', { isHidden: true });
    await setUpMap(app, server);

    await addMarker(app, 'Loot');

    await expect(app.getText('This server hides its map')).toBeVisible();
    await expect(app.frame.getByTestId('mapImage')).toBeHidden();
    await expect(app.getText('P14', { exact: true })).toBeInViewport();
    await expect(app.getButton('Loot')).toBeVisible();
  });

  test(`the map is fetched again after a wipe, but not after a restart (${server.holder}-held)`, async ({
    app,
    simulator,
  }) => {
    const getFetchCount = async () =>
      (await simulator.readControl('requests')).counts.getMap;
    await setUpMap(app, server);
    await app.launch();
    await openMap(app, server);
    await app.expectState('Live');
    expect(await getFetchCount()).toBe(1);
    const image = app.frame.getByTestId('mapImage').locator('img');
    const initialUri = await image.getAttribute('src');

    await simulator.controlServer(server, 'wipe');

    await expect(image).not.toHaveAttribute('src', initialUri);
    expect(await getFetchCount()).toBe(2);
  });
}

test.describe('on a live map', () => {
  test.beforeEach(({ app }) => setUpMap(app, BACKEND_HELD_SERVER));

  test('tapping a marker of any kind shows its details', async ({ app }) => {
    for (const [name, expectedText] of [
      ['The Dome', /^L12 · Monument$/],
      ['Last death', /^I13 · In-game note$/],
      ['Kestrel, dead', /^M16 · Died \d min ago$/],
    ]) {
      await tapMarker(app, name);

      await expect(app.getText(expectedText)).toBeVisible();
      await app.confirmSheet('Close');
    }
  });

  test('a marker beside teammates can be tapped', async ({ app }) => {
    await app.page.evaluate(() => {
      const { markers, servers } = window.preview.app.account;
      const draft = { id: null, label: 'Base', colour: 0, icon: 0 };
      markers.saveMarker(servers.pairedServers[0], {
        ...draft,
        x: 2200,
        y: 2150,
      });
    });

    await tapMarker(app, 'Base');

    await expect(app.getButton('Edit marker')).toBeVisible();
  });

  test('a teammate moves', async ({ app, simulator }) => {
    const getBox = () => app.getButton('Moss').boundingBox();
    const initialBox = await getBox();

    await simulator.controlServer(BACKEND_HELD_SERVER, 'advance-time', {
      durationMs: 20_000,
    });

    await expect.poll(getBox).not.toEqual(initialBox);
  });

  test('turning a layer off hides only its markers', async ({ app }) => {
    await expect(app.getButton('The Dome')).toBeVisible();

    await app.pressButton('Layers');
    await app.getSwitch('Monuments').click();
    await app.confirmSheet('Close');

    await expect(app.getButton('The Dome')).toBeHidden();
    await expect(app.getButton('Last death')).toBeVisible();
  });

  test('"Centre on me" returns to the player', async ({ app }) => {
    await performDrag(app.page, { x: 30, y: 200 }, { x: 330 });
    await expect(app.getButton('You')).not.toBeInViewport();

    await app.pressButton('Centre on me');

    await expect(app.getButton('You')).toBeInViewport();
  });

  test('markers from the last wipe say so and can be cleared', async ({
    app,
    simulator,
    database,
  }) => {
    await addMarker(app, 'Old base');

    await simulator.controlServer(BACKEND_HELD_SERVER, 'wipe');
    await expect(app.getButton('Old base, last wipe')).toBeVisible();
    await app.pressButton('Clear');
    await app.confirmSheet('Clear markers');

    await expect(app.getText('last wipe')).toHaveCount(0);
    await expectStoredMarkers(database, []);
  });
});
