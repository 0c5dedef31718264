import { convertPixelToWorld } from '@breachbell/companion';
import island from '../server/dev/simulator/fixtures/island.json' with { type: 'json' };
import { expect, test } from './support/fixtures';
import {
  performDoubleTap,
  performDrag,
  performLongPress,
  performPinch,
  performSwipe,
} from './support/gestures';
import {
  addMarker,
  EMPTY_POINT,
  expectStoredMarkers,
  openMap,
  seedMarkers,
  setUpMap,
  tapMarker,
  waitForCamera,
} from './support/maps';
import { BACKEND_HELD_SERVER } from './support/Simulator';

async function getImageBox(app) {
  await waitForCamera(app);
  return app.frame.getByTestId('mapImage').boundingBox();
}

/** Reads the position under `point` from where the image is drawn. */
async function getWorldPosition(app, point) {
  const box = await getImageBox(app);
  const pixel = {
    x: ((point.x - box.x) / box.width) * island.width,
    y: ((point.y - box.y) / box.height) * island.height,
  };
  return convertPixelToWorld(pixel, island);
}

/** Matches within 5 world units, which is about one point. */
function matchPosition({ x, y }) {
  return { x: expect.closeTo(x, -1), y: expect.closeTo(y, -1) };
}

test.beforeEach(({ app }) => setUpMap(app, BACKEND_HELD_SERVER));

test('after a pan and a pinch, a long press saves the position under the finger', async ({
  app,
  database,
}) => {
  const initialPosition = await getWorldPosition(app, EMPTY_POINT);
  await performDrag(app.page, { x: 250, y: 300 }, { x: -120, y: -150 });
  await performPinch(app.page, { x: 170, y: 400 }, 80, 240);
  const expectedPosition = await getWorldPosition(app, EMPTY_POINT);

  await addMarker(app, 'Loot', EMPTY_POINT);

  expect(expectedPosition).not.toEqual(matchPosition(initialPosition));
  await expectStoredMarkers(database, [matchPosition(expectedPosition)]);
});

for (const [gestureName, performZoom] of [
  ['a pinch', (page) => performPinch(page, EMPTY_POINT, 80, 240)],
  ['a double tap', (page) => performDoubleTap(page, EMPTY_POINT)],
]) {
  test(`${gestureName} zooms the image around the fingers, but not the markers`, async ({
    app,
  }) => {
    const initialWidth = (await getImageBox(app)).width;
    const initialPosition = await getWorldPosition(app, EMPTY_POINT);

    await performZoom(app.page);

    await expect
      .poll(async () => (await getImageBox(app)).width)
      .toBeGreaterThan(1.5 * initialWidth);
    expect(await getWorldPosition(app, EMPTY_POINT)).toEqual(
      matchPosition(initialPosition),
    );
    expect((await app.getButton('You').boundingBox()).width).toBeCloseTo(44, 0);
  });
}

test('a pan stops at the edge of the image', async ({ app }) => {
  // With reduced motion, a swipe has no momentum.
  await app.page.emulateMedia({ reducedMotion: 'no-preference' });
  await app.launch();
  await openMap(app, BACKEND_HELD_SERVER);

  for (let index = 0; index < 4; index += 1) {
    await performSwipe(app.page, { x: 30, y: 200 }, { x: 330 });
  }

  expect((await getImageBox(app)).x).toBeCloseTo(120, 0);
});

test('tapping a cluster zooms in until its markers are separate', async ({
  app,
}) => {
  await tapMarker(app, '2 markers');

  await expect(app.getButton('Tea shop')).toBeInViewport();
  await expect(app.getButton('Ammo for scrap')).toBeInViewport();
});

test('markers at the same position are listed to choose from', async ({
  app,
}) => {
  const position = await getWorldPosition(app, EMPTY_POINT);
  const labels = ['Ground floor', 'First floor', 'Second floor', 'Roof'];
  await seedMarkers(
    app,
    labels.map((label) => ({ label, ...position })),
  );

  await tapMarker(app, '4 markers');
  await app.pressRow('First floor');

  await expect(app.getHeading('First floor')).toBeVisible();
});

test('a marker beside teammates can be tapped', async ({ app }) => {
  await seedMarkers(app, [{ label: 'Base', x: 2200, y: 2150 }]);

  await tapMarker(app, 'Base');

  await expect(app.getButton('Edit marker')).toBeVisible();
});

test('"Centre on me" returns to the player after a pan', async ({ app }) => {
  await performDrag(app.page, { x: 30, y: 200 }, { x: 330 });
  await expect(app.getButton('You')).not.toBeInViewport();

  await app.pressButton('Centre on me');

  await expect(app.getButton('You')).toBeInViewport();
});

test('a long press outside the map opens no editor', async ({ app }) => {
  await app.pressButton('Zoom out');
  await waitForCamera(app);

  await performLongPress(app.page, { x: 40, y: 130 });

  await expect(app.getText('That spot is outside the map.')).toBeVisible();
  await expect(app.getField('Label')).toBeHidden();
});
