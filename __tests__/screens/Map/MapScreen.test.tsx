import { AppMarkerType } from '@breachbell/companion';
import { screen } from '@testing-library/react-native';
import { MINUTE_MS, SECOND_MS } from '../../../src/utils/durations';
import { createPairedApp } from '../../../test/createTestApp';
import { buildErrorResponse, START_TIME } from '../../../test/factories';
import {
  buildDraft,
  buildMember,
  createMapApp,
  MOSS_ID,
} from '../../stores/map/support';
import { renderApp, typeText } from '../support/renderApp';
import { MAP_CENTER, openMap } from './openMap';

const SERVER_ERROR = { error: { error: 'server_error' } };

it('shows progress while the map is being fetched', async () => {
  await openMap(await createMapApp({ getMap: () => null }, 'companion'));

  expect(screen.getByText('Loading the map')).toBeVisible();
});

it('shows the map after a retry of a failed fetch', async () => {
  const getMap = jest.fn(() => SERVER_ERROR);
  const { pressButton } = await openMap(await createMapApp({ getMap }));
  expect(screen.getByText("The map didn't load.")).toBeVisible();
  getMap.mockReturnValue({ map: {} });

  await pressButton('Try again');

  expect(screen.getByRole('button', { name: 'Marker' })).toBeVisible();
});

it('says that no map is saved when offline', async () => {
  const testApp = await createMapApp({ getMap: () => SERVER_ERROR });
  testApp.phone.updateSettings({ hasNetwork: false });

  await openMap(testApp);

  expect(screen.getByText('No saved map yet.')).toBeVisible();
});

it.each([
  ['Vending Machine', AppMarkerType.VENDING_MACHINE, 'M12 · Vending machine'],
  ['Cargo Ship', AppMarkerType.CARGO_SHIP, 'M12 · Event'],
  ['Player', AppMarkerType.PLAYER, 'M12 · Player'],
])('shows the details of a %s', async (name, type, expectedText) => {
  const getMapMarkers = () => ({
    mapMarkers: { markers: [{ type, ...MAP_CENTER }] },
  });
  const { pressButton } = await openMap(await createMapApp({ getMapMarkers }));

  await pressButton(name);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('says why the backend rejected a marker', async () => {
  const testApp = await createMapApp();
  const { backend, stores, server } = testApp;
  backend.overrideRoute(
    'POST /markers',
    buildErrorResponse(409, 'limitExceeded'),
  );
  stores.markers.saveMarker(server, buildDraft(MAP_CENTER));
  const { pressButton } = await openMap(testApp);

  await pressButton('Loot, not synced');

  expect(screen.getByText(/^Your account is full/)).toBeOnTheScreen();
});

it('saves a marker to the new stores after a renewed sign-in', async () => {
  const { app, server, performAction, pressButton } = await openMap(
    await createMapApp(),
  );
  await performAction(() => app.completeSignIn(null));

  await pressButton('Marker');
  typeText('Label', 'Loot');
  await pressButton('Save');

  expect(app.account.markers.getMarkers(server.id)).toHaveLength(1);
});

describe('with a monument, a note and a dead teammate', () => {
  async function openPopulatedMap() {
    const { x, y } = MAP_CENTER;
    const deathTime = (START_TIME - 3 * MINUTE_MS) / SECOND_MS;
    const members = [
      buildMember({ x, y }),
      buildMember({
        steamId: MOSS_ID,
        name: 'Moss',
        x: x + 300,
        y,
        isAlive: false,
        deathTime,
      }),
    ];
    const monuments = [{ token: 'dome_monument_name', x: x - 300, y }];
    return openMap(
      await createMapApp({
        getMap: () => ({ map: { monuments } }),
        getTeamInfo: () => ({
          teamInfo: { members, mapNotes: [{ x, y: y + 300 }] },
        }),
      }),
    );
  }

  it.each([
    ['The Dome', 'K12 · Monument'],
    ['Last death', 'M10 · In-game note'],
    ['Moss, dead', 'O12 · Died 3 min ago'],
  ])('shows the details of "%s"', async (name, expectedText) => {
    const { pressButton } = await openPopulatedMap();

    await pressButton(name);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('hides only the markers of a layer that is turned off', async () => {
    const { pressButton, pressText } = await openPopulatedMap();

    await pressButton('Layers');
    await pressText('Monuments');

    expect(screen.queryByLabelText('The Dome')).toBeNull();
    expect(screen.getByLabelText('Last death')).toBeOnTheScreen();
  });

  it('adds no screens by switching between Team and Map', async () => {
    const { pressText, pressButton } = await openPopulatedMap();
    await pressText(/^Team ·/, 'Moss', /^Team ·/, 'Moss');

    await pressButton('Back');

    expect(screen.getByLabelText('Server options')).toBeVisible();
  });
});

describe.each(['backend', 'companion'])('polling on the %s route', (route) => {
  function countRequests({ game }, operation) {
    return game.getRequests(operation).length;
  }

  it('requests neither the team nor the markers on the Servers screen', async () => {
    const testApp = await renderApp(await createPairedApp({ route }));
    testApp.game.requests = [];

    await testApp.performAction(() => testApp.advanceTime(MINUTE_MS));

    expect(countRequests(testApp, 'getTeamInfo')).toBe(0);
    expect(countRequests(testApp, 'getMapMarkers')).toBe(0);
  });

  it('requests no markers while another screen covers the Map', async () => {
    const testApp = await openMap(await createPairedApp({ route }));
    await testApp.performAction(() => testApp.advanceTime(0));
    await testApp.pressText(/^Team/);

    await testApp.performAction(() => testApp.advanceTime(MINUTE_MS));

    expect(countRequests(testApp, 'getMapMarkers')).toBe(1);
  });

  it('repeats no request when the Map is opened again at once', async () => {
    const testApp = await openMap(await createPairedApp({ route }));
    await testApp.performAction(() => testApp.advanceTime(0));
    const requestCount = testApp.game.requests.length;

    await testApp.pressButton('Back');
    await testApp.pressText('Map');
    await testApp.performAction(() => testApp.advanceTime(SECOND_MS));

    expect(testApp.game.requests).toHaveLength(requestCount);
  });
});
