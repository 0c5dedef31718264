import { AppMarkerType } from '@breachbell/companion';
import { fireEvent, screen } from '@testing-library/react-native';
import { buildErrorResponse, MAP_SIZE } from '../../../test/factories';
import { buildDraft, createMapApp, VIEWPORT } from '../../stores/map/support';
import { renderApp, typeText } from '../support/renderApp';

const MAP_CENTER = { x: MAP_SIZE / 2, y: MAP_SIZE / 2 };
const SERVER_ERROR = { error: { error: 'server_error' } };

async function openMap(testApp) {
  const { name } = testApp.server;
  await renderApp(testApp, name, 'Map');
  // The event bubbles to the view that measures the viewport.
  await testApp.performAction(() =>
    fireEvent(screen.getByRole('heading', { name }), 'layout', {
      nativeEvent: { layout: VIEWPORT },
    }),
  );
  return testApp;
}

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

it('says why the backend refused a marker', async () => {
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
