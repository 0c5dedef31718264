import { expect, test } from '../support/fixtures';
import {
  openMarkerEditor,
  restartOffline,
  seedMarkers,
  setUpMap,
  tapMarker,
  waitForCamera,
} from '../support/maps';
import { BACKEND_HELD_SERVER } from '../support/Simulator';
import { captureScreen } from './captureScreen';

const server = BACKEND_HELD_SERVER;

const MARKERS = [
  { label: 'Main base', colour: 0, icon: 1, x: 2200, y: 2150 },
  { label: 'Roof campers', colour: 6, icon: 3, x: 1200, y: 1350 },
  { label: 'Farm base', colour: 1, icon: 4, x: 1150, y: 2700 },
];

const NOTE =
  'Buried between the two rocks north of the river, under the third pine. Bring a pick.';

async function closeSheet({ page }) {
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toBeHidden();
}

test('map and team', async ({ app }) => {
  await setUpMap(app, server);
  await seedMarkers(app, MARKERS);
  await captureScreen(app, 'map');
  await tapMarker(app, /Main base/);
  await expect(app.getButton('Edit marker')).toBeVisible();
  await captureScreen(app, 'map-marker-details');
  await closeSheet(app);
  await app.pressButton('Layers');
  await captureScreen(app, 'map-layers');
  await closeSheet(app);
  await app.pressButton(/^Team/);
  await captureScreen(app, 'team');
  await app.goBack();
  await waitForCamera(app);
  await openMarkerEditor(app, 'Loot');
  await app.chooseOption('Teal');
  await captureScreen(app, 'marker-editor');
  await app.getField('Note').fill(NOTE);
  await captureScreen(app, 'marker-editor-note');
  await app.updatePhone({ hasNetwork: false });
  await app.confirmSheet('Save');
  await captureScreen(app, 'map-offline');
  await app.pressButton(/^Team/);
  await captureScreen(app, 'team-offline');
});

test('map without an image', async ({ app, simulator }) => {
  await simulator.controlServer(server, 'map', { isHidden: true });
  await setUpMap(app, server);
  await captureScreen(app, 'map-hidden');
});

async function captureMapAndTeam(app, state, mapText, teamText) {
  await app.pressRow(server.name);
  await app.pressRow('Map');
  await captureScreen(app, `map-${state}`);
  await expect(app.getText(mapText)).toBeVisible();
  await app.goBack();
  await app.pressRow('Team');
  await captureScreen(app, `team-${state}`);
  await expect(app.getText(teamText)).toBeVisible();
}

test('map and team without data', async ({ app }) => {
  await app.page.route('**/credentials', () => {});
  await app.signIn();
  // The captures take longer than the timeout of the unanswered request.
  await app.frame.evaluate(() => {
    window.preview.app.services.scheduler.scheduleTimer = () => () => {};
  });
  await app.pairServer(server);
  await captureMapAndTeam(app, 'loading', 'Loading the map', 'Connecting');
  await restartOffline(app);
  await captureMapAndTeam(app, 'never-loaded', 'No saved map', 'No saved team');
});
