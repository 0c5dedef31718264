import { screen } from '@testing-library/react-native';
import { createSignedInApp } from '../../../test/createTestApp';
import { renderApp } from '../support/renderApp';

it('offers deletion but no sign-out without a game sign-in', async () => {
  await renderApp(await createSignedInApp({ login: null }), 'Account');

  expect(screen.getByText('Delete my data')).toBeVisible();
  expect(screen.queryByText('Sign out')).toBeNull();
});

it('deletes nothing when the confirmation is cancelled', async () => {
  const { app, backend } = await renderApp(
    await createSignedInApp(),
    'Account',
    'Delete my data',
    'Cancel',
  );

  expect(app.account).not.toBeNull();
  expect(backend.getRequests('DELETE /account')).toEqual([]);
});

it('says what Facepunch keeps after a deletion', async () => {
  await renderApp(await createSignedInApp(), 'Account', 'Delete my data');

  expect(screen.getByText(/Facepunch keeps/)).toBeOnTheScreen();
});

it('says until when a sign-out during a lock blocks the sign-in', async () => {
  const testApp = await createSignedInApp();
  testApp.app.companionLock.startLock();

  await renderApp(testApp, 'Account', 'Sign out');

  expect(
    screen.getByText(/nobody can sign in with Steam on this phone until .*\d/),
  ).toBeOnTheScreen();
});
