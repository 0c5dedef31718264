import { screen } from '@testing-library/react-native';
import { createListeningApp } from '../../../test/companionApp';
import { createSignedInApp, createTestApp } from '../../../test/createTestApp';
import { renderApp } from '../support/renderApp';

async function openSetup(phone) {
  const testApp = await createSignedInApp({ login: null, phone });
  return renderApp(testApp, 'Rust+ app alerts');
}

it('opens from Sign-in, without a game sign-in', async () => {
  const { app } = await renderApp(
    await createTestApp(),
    'Sign in',
    "Use the Rust+ app's alerts",
  );

  expect(screen.getByText('Two steps left')).toBeVisible();
  expect(app.session.user.companionToken).toBeNull();
});

it('starts with the installation of Rust+', async () => {
  await openSetup({ isCompanionAppInstalled: false });

  expect(screen.getByText('Three steps left')).toBeVisible();
  expect(screen.getByText('Get Rust+')).toBeVisible();
});

it('waits for the first alarm once access is granted', async () => {
  const { pressButton } = await openSetup();

  await pressButton('Allow notification access');

  expect(screen.getByText('Waiting for the first alarm')).toBeVisible();
});

it('explains how to unlock a restricted setting', async () => {
  const { pressButton, pressText } = await openSetup({
    isAccessRestricted: true,
  });
  await pressButton('Allow notification access');

  await pressText('Show me how to unlock it');

  expect(screen.getByText('Allow restricted settings')).toBeOnTheScreen();
});

it('turns off after a confirmation', async () => {
  const { pressText, phone } = await renderApp(
    await createListeningApp(),
    'Rust+ app alerts',
  );

  await pressText('Turn off', 'Stop listening');

  expect(phone.notificationListener.state.isEnabled).toBe(false);
});

describe('a server without a pairing', () => {
  async function openServer() {
    const testApp = await createListeningApp();
    await testApp.postNotification();
    const { pressButton, pressText } = await renderApp(testApp);
    await pressButton('Close');
    await pressText('Ironwood EU Main');
    return testApp;
  }

  it.each(['Map', 'Team', 'Devices'])(
    'says under %s what needs the Steam sign-in',
    async (rowTitle) => {
      const { pressText } = await openServer();

      await pressText(rowTitle);

      expect(screen.getByText(/ need the Steam sign-in$/)).toBeVisible();
    },
  );

  it('lists its alarm by title', async () => {
    const { pressText } = await openServer();

    await pressText('Devices');

    expect(screen.getByText('Roof')).toBeVisible();
  });
});
