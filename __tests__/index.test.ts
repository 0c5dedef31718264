import './native/support/mockNativeLibraries';
import { renderAsync, screen } from '@testing-library/react-native';
import { createElement } from 'react';
import { AppRegistry, NativeModules, Platform } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import notifee from 'react-native-notify-kit';
import { createAlertPlatformMock } from './native/support/alertPlatformMock';

jest.mock('../app.json', () => ({
  ...jest.requireActual('../app.json'),
  backendUrl: 'https://backend.test',
}));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
const openConnection = jest.fn();

async function renderRegisteredComponent() {
  const [, getComponent] = registerComponent.mock.lastCall;
  await renderAsync(createElement(getComponent()));
  return screen.findByRole('button', { name: 'Sign in' });
}

global.fetch = openConnection;
global.WebSocket = openConnection;
global.XMLHttpRequest = jest.fn(() => ({ open: openConnection }));
Platform.OS = 'android';
NativeModules.AlertPlatform = createAlertPlatformMock();
require('../index');

it('registers the component that the native projects start', () => {
  expect(registerComponent).toHaveBeenLastCalledWith(
    'Breachbell',
    expect.any(Function),
  );
});

it('handles notification events before a component is mounted', () => {
  expect(notifee.onBackgroundEvent).toHaveBeenCalledTimes(1);
});

describe('on a fresh installation', () => {
  it('shows Welcome', async () => {
    expect(await renderRegisteredComponent()).toBeOnTheScreen();
  });

  it('hides the splash screen of each new activity', async () => {
    await renderRegisteredComponent();
    await screen.unmountAsync();
    BootSplash.hide.mockClear();

    await renderRegisteredComponent();

    expect(BootSplash.hide).toHaveBeenCalled();
  });

  it('does not start the background service', async () => {
    await renderRegisteredComponent();

    expect(
      NativeModules.AlertPlatform.startConnectionService,
    ).not.toHaveBeenCalled();
  });

  it('opens no network connection', async () => {
    await renderRegisteredComponent();

    expect(openConnection).not.toHaveBeenCalled();
  });
});
