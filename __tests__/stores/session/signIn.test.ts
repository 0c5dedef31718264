import { MINUTE_MS, SECOND_MS } from '../../../src/utils/durations';
import {
  createPairedApp,
  createSignedInApp,
  createTestApp,
} from '../../../test/createTestApp';
import {
  buildAlarmMessage,
  buildErrorResponse,
  buildLogin,
  PLATFORM_ID,
} from '../../../test/factories';

describe('a fresh installation', () => {
  it('sends no request and runs no timer', async () => {
    const { app, appProcess, backend, companion } = await createTestApp();

    expect(app).toMatchObject({ loadStatus: 'loaded', account: null });
    expect([
      ...backend.requests,
      ...companion.requests,
      ...appProcess.pendingTimers,
    ]).toEqual([]);
  });

  it('signs in to the account that it prepared', async () => {
    const { app, backend } = await createTestApp();
    await app.prepareSignIn();

    await app.completeSignIn(buildLogin());

    expect(backend.accounts).toMatchObject([
      { appAccountId: app.session.user.appAccountId },
    ]);
  });

  it('deletes the prepared account when the sign-in is cancelled', async () => {
    const { app, backend, waitUntilIdle } = await createTestApp();
    await app.prepareSignIn();

    app.pendingAccount.discardAccount();
    await waitUntilIdle();

    expect(backend.accounts).toEqual([]);
  });

  it('stays signed out and leaves no account after a cancellation in flight', async () => {
    const { app, backend, waitUntilIdle } = await createTestApp();
    const releaseRequests = backend.holdRoute('POST /auth/session');
    const signIn = app.completeSignIn(null);
    await waitUntilIdle();

    app.pendingAccount.discardAccount();
    releaseRequests();
    await expect(signIn).rejects.toThrow('cancelled');
    await waitUntilIdle();

    expect([app.account, ...backend.accounts]).toEqual([null]);
  });

  it('deletes the prepared account after the app was killed', async () => {
    const { app, backend, waitUntilIdle, restartApp } = await createTestApp();
    await app.prepareSignIn();
    await waitUntilIdle();

    await restartApp();

    expect(backend.accounts).toEqual([]);
  });

  it('keeps the prepared account when the network changes', async () => {
    const { app, backend, phone, waitUntilIdle } = await createTestApp();
    await app.prepareSignIn();

    phone.updateSettings({ hasNetwork: false });
    phone.updateSettings({ hasNetwork: true });
    await waitUntilIdle();

    expect(backend.accounts).toHaveLength(1);
  });

  it('stays signed out if the keychain cannot be written', async () => {
    const { app, keychain } = await createTestApp();
    keychain.isLocked = true;

    await expect(app.completeSignIn(buildLogin())).rejects.toThrow('locked');

    expect(app.account).toBeNull();
  });
});

it.each(['backend', 'companion'])(
  'keeps the companion token from the backend and the records on the %s route',
  async (route) => {
    const { stores, backend, storage } = await createPairedApp({ route });

    const text = JSON.stringify([
      backend.requests,
      backend.clientEvents,
      [...storage.items],
    ]);

    const [tokenPayload] = stores.companion.token.split('.');
    expect(text).not.toContain(tokenPayload.replaceAll('=', ''));
  },
);

it('keeps the platform ID from the backend if the phone holds the connection', async () => {
  const { backend } = await createPairedApp({ route: 'companion' });

  expect(JSON.stringify(backend.requests)).not.toContain(PLATFORM_ID);
});

describe('without a game sign-in', () => {
  it('sends nothing to Facepunch, even for a pairing without an address', async () => {
    const { app, companion, advanceTime } = await createPairedApp({
      login: null,
      route: 'companion',
    });

    await advanceTime(10 * MINUTE_MS);
    await app.deleteAllData();

    expect([...companion.requests, ...companion.handshakes]).toEqual([]);
  });

  it('keeps its account, alert link and History on signing in', async () => {
    const { app, stores, backend, pushChannel, getEvents } =
      await createSignedInApp({ login: null });
    await pushChannel.deliverMessage(buildAlarmMessage());

    await app.completeSignIn(buildLogin());

    expect(await getEvents()).toHaveLength(1);
    expect(app.account.backendChannel.webhookUrl).toBe(
      stores.backendChannel.webhookUrl,
    );
    expect(backend.accounts).toHaveLength(1);
  });
});

describe('when the backend rejects the session', () => {
  async function createRejectedApp() {
    const testApp = await createPairedApp();
    testApp.backend.deleteAccount();
    await testApp.advanceTime(2 * SECOND_MS);
    return testApp;
  }

  it('rejects the connection and notifies', async () => {
    const { notifier, getStatus } = await createRejectedApp();

    expect(getStatus()).toEqual({
      state: 'rejected',
      reason: 'sessionRefused',
    });
    expect(notifier.displayedNotifications).toMatchObject([
      { title: 'Account rejected' },
    ]);
  });

  it('alerts again through a new account after a sign-in', async () => {
    const { app, backend, game, device, waitUntilIdle, getEvents } =
      await createRejectedApp();
    await app.completeSignIn(buildLogin());
    await waitUntilIdle();

    game.triggerAlarm(device.entityId);

    expect(await getEvents()).toMatchObject([{ deviceId: device.id }]);
    expect(backend.account.servers.size).toBe(1);
  });

  it('keeps the new account if Sign-in closes while it is being activated', async () => {
    const { app, stores, backend, waitUntilIdle } = await createRejectedApp();
    await app.prepareSignIn();
    jest
      .spyOn(stores.storage, 'close')
      .mockImplementation(async () => app.pendingAccount.discardAccount());

    await app.completeSignIn(buildLogin());
    await waitUntilIdle();

    expect(backend.accounts).toHaveLength(1);
  });
});

it.each([
  ['rejected', buildErrorResponse(401, 'unauthorized')],
  ['connected', { status: 401, body: 'Sign in to this Wi-Fi network' }],
])('is %s after the response %j', async (expectedStatus, response) => {
  const { stores, backend, server, waitUntilIdle } = await createPairedApp();
  backend.overrideRoute('PUT /servers/:serverId', response);

  stores.servers.setAlarmsEnabled(server.id, false);
  await waitUntilIdle();

  expect(stores.backend.status).toBe(expectedStatus);
});

describe('a start with a locked keychain', () => {
  async function startWithLockedKeychain() {
    const { keychain, restartApp } = await createPairedApp();
    keychain.isLocked = true;
    const testApp = await restartApp();
    await testApp.advanceTime(MINUTE_MS);
    return testApp;
  }

  it('says that alerts are paused', async () => {
    const { app, phone } = await startWithLockedKeychain();

    expect(app.loadStatus).toBe('keychainUnavailable');
    expect(phone.output.serviceStatusText).toMatch(/^Alerts are paused/);
  });

  it('backs off beyond the 10 s for which a timer holds a wake lock', async () => {
    const { appProcess } = await startWithLockedKeychain();

    expect([...appProcess.pendingTimers]).toMatchObject([
      { delayMs: 30 * SECOND_MS },
    ]);
  });

  it('resumes without a sign-in once it is unlocked', async () => {
    const { keychain, advanceTime, getStatus } =
      await startWithLockedKeychain();

    keychain.isLocked = false;
    await advanceTime(30 * SECOND_MS);

    expect(getStatus().state).toBe('live');
  });
});

it('starts signed out after damage to the keychain item, and logs none of it', async () => {
  const { keychain, warningSpy, restartApp } = await createPairedApp();
  keychain.secret = 'c2VjcmV0';

  const { app } = await restartApp();

  expect(app).toMatchObject({ loadStatus: 'loaded', account: null });
  expect(String(warningSpy.mock.calls)).not.toContain('c2VjcmV0');
});
