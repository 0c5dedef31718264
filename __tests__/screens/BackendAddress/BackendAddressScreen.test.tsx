import { screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { createPairedApp, launchApp } from '../../../test/createTestApp';
import { buildErrorResponse } from '../../../test/factories';
import { createTestEnvironment } from '../../../test/testEnvironment';
import { renderApp, typeText } from '../support/renderApp';

const FIELD_LABEL = 'Address or invite link';

describe('a build without a default service', () => {
  async function openSignIn() {
    const environment = await createTestEnvironment();
    environment.defaultBackendUrl = null;
    return renderApp(await launchApp(environment), 'Sign in');
  }

  it('signs in to the address that the player enters', async () => {
    const { app, backend, pressText } = await openSignIn();
    typeText(FIELD_LABEL, ` ${backend.url.toUpperCase()}/ `);

    await pressText('Continue', 'Continue without Steam');

    expect(app.session.user.backendUrl).toBe(backend.url);
  });

  it('names what is wrong with the text', async () => {
    const { pressText } = await openSignIn();
    typeText(FIELD_LABEL, 'raids,example');

    await pressText('Continue');

    expect(screen.getByText(/isn't an address/)).toBeVisible();
  });

  it('does not keep an address that is not Breachbell', async () => {
    const { app, backend, pressText } = await openSignIn();
    backend.overrideRoute('GET /health', { status: 404, body: '' });
    typeText(FIELD_LABEL, backend.url);

    await pressText('Continue');

    expect(screen.getByText(/not as Breachbell/)).toBeVisible();
    expect(app.signIn.backendUrl).toBeNull();
  });

  it('opens a pasted invite link', async () => {
    const { backend, pressText } = await openSignIn();
    typeText(FIELD_LABEL, `Join us: ${backend.url}/invite#ABCD-2345-EFGH`);

    await pressText('Continue');

    expect(screen.getByText("You're invited")).toBeVisible();
  });
});

describe('changing the service', () => {
  async function enterOtherAddress() {
    const testApp = await renderApp(
      await createPairedApp(),
      'Account',
      'Change',
    );
    const otherUrl = testApp.backend.url.replace('127.0.0.1', 'localhost');
    typeText(FIELD_LABEL, otherUrl);
    await testApp.pressText('Continue');
    return Object.assign(testApp, { otherUrl });
  }

  it('asks first, and says what stays behind', async () => {
    const { app, backend } = await enterOtherAddress();

    expect(
      screen.getByText(/squad, alert link .* stay behind/),
    ).toBeOnTheScreen();
    expect(app.signIn.backendUrl).toBe(backend.url);
  });

  it('shows the new address on Account after the confirmation', async () => {
    const { otherUrl, pressText } = await enterOtherAddress();

    await pressText('Move');

    expect(screen.getByText(otherUrl)).toBeVisible();
  });

  it('keeps a typed key when the window is resized', async () => {
    const { backend, pressText, performAction } = await enterOtherAddress();
    backend.overrideRoute(
      'POST /auth/session',
      buildErrorResponse(403, 'signupKeyRequired'),
    );
    await pressText('Move');
    typeText('Key or invite code', 'night shift');

    await performAction(() =>
      Dimensions.set({ window: { ...Dimensions.get('window'), height: 900 } }),
    );

    expect(screen.getByDisplayValue('night shift')).toBeOnTheScreen();
  });

  it('continues with the key of a private service', async () => {
    const { app, backend, otherUrl, pressText, pressButton } =
      await enterOtherAddress();
    const restoreRoute = backend.overrideRoute(
      'POST /auth/session',
      buildErrorResponse(403, 'signupKeyRequired'),
    );
    await pressText('Move');
    restoreRoute();
    typeText('Key or invite code', ' night shift ');

    await pressButton('Use key');

    expect(backend.getRequests('POST /auth/session').at(-1).body).toEqual({
      signupKey: 'night shift',
    });
    expect(app.signIn.backendUrl).toBe(otherUrl);
  });
});
