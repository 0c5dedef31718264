import { fireEvent, screen } from '@testing-library/react-native';
import { MAP_SIZE } from '../../../test/factories';
import { VIEWPORT } from '../../stores/map/support';
import { renderApp } from '../support/renderApp';

export const MAP_CENTER = { x: MAP_SIZE / 2, y: MAP_SIZE / 2 };

export async function openMap(testApp) {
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
