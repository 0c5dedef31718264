import { expect, test } from './support/fixtures';
import { addMarker, getStableCenter, setUpMap } from './support/maps';
import { BACKEND_HELD_SERVER, PHONE_HELD_SERVER } from './support/Simulator';

test('a hidden map is a plain grid that takes markers', async ({
  app,
  simulator,
}) => {
  await simulator.controlServer(PHONE_HELD_SERVER, 'map', { isHidden: true });
  await setUpMap(app, PHONE_HELD_SERVER);

  await addMarker(app, 'Loot');

  await expect(app.getText('This server hides its map')).toBeVisible();
  await expect(app.frame.getByTestId('mapImage')).toBeHidden();
  await expect(app.getText('P14', { exact: true })).toBeInViewport();
  await expect(app.getButton('Loot')).toBeVisible();
});

test('a wipe replaces the image of the open Map', async ({
  app,
  simulator,
}) => {
  await setUpMap(app, BACKEND_HELD_SERVER);
  const image = app.frame.getByTestId('mapImage').locator('img');
  const initialUri = await image.getAttribute('src');

  await simulator.controlServer(BACKEND_HELD_SERVER, 'wipe');

  await expect(image).not.toHaveAttribute('src', initialUri);
});

test('a teammate moves', async ({ app, simulator }) => {
  await setUpMap(app, BACKEND_HELD_SERVER);
  const initialCenter = await getStableCenter(app.getButton('Moss'));

  await simulator.controlServer(BACKEND_HELD_SERVER, 'advance-time', {
    durationMs: 20_000,
  });

  await expect
    .poll(() => getStableCenter(app.getButton('Moss')))
    .not.toEqual(initialCenter);
});
