import { expect } from '@playwright/test';
import { getCenter, performLongPress } from './gestures';

/** On both servers, this point is inside the grid and far from any marker. */
export const EMPTY_POINT = { x: 250, y: 240 };

/** Starts on the Servers tab. */
export async function openMap(app, server) {
  await app.pressRow(server.name);
  // The Map opens on the player only if their position is known.
  await expect(app.getRow('Team')).toContainText(/\d/);
  await app.pressRow('Map');
  await expect(app.getButton('You')).toBeVisible();
}

export async function setUpMap(app, server, playerName) {
  await app.signIn(playerName);
  await app.pairServer(server);
  await openMap(app, server);
}

export async function restartOffline(app) {
  await app.page.evaluate(() =>
    localStorage.setItem('phoneSettings', '{"hasNetwork":false}'),
  );
  await app.launch();
}

/** Returns the centre of `locator` once it has stopped moving. */
export async function getStableCenter(locator) {
  await expect(locator).toBeVisible();
  const element = await locator.elementHandle();
  await element.waitForElementState('stable');
  return getCenter(locator);
}

export async function waitForCamera(app) {
  await getStableCenter(app.frame.getByTestId('mapWorld'));
}

export async function openMarkerEditor(app, label, point = EMPTY_POINT) {
  await performLongPress(app.page, point);
  await app.getField('Label').fill(label);
}

export async function addMarker(app, label, point) {
  await openMarkerEditor(app, label, point);
  await app.confirmSheet('Save');
  await waitForCamera(app);
}

/** Saves markers on the first server without the editor. */
export function seedMarkers(app, drafts) {
  return app.page.evaluate((overrides) => {
    const { markers, servers } = window.preview.app.account;
    for (const fields of overrides) {
      markers.saveMarker(servers.pairedServers[0], {
        id: null,
        colour: 0,
        icon: 0,
        ...fields,
      });
    }
  }, drafts);
}

/** Unlike `click`, this never scrolls the map's container. */
export async function tapMarker(app, name) {
  const { x, y } = await getStableCenter(app.getButton(name));
  await app.page.touchscreen.tap(x, y);
}

export async function expectCentered(app, name) {
  const { width, height } = app.page.viewportSize();
  await expect
    .poll(async () => {
      const { x, y } = await getCenter(app.getButton(name));
      return Math.hypot(x - width / 2, y - height / 2);
    })
    .toBeLessThan(2);
}

export async function expectStoredMarkers(database, expectedMarkers) {
  await expect
    .poll(() => database.readTable('markers'))
    .toMatchObject(expectedMarkers);
}
