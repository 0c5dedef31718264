import { reaction } from 'mobx';
import { MINUTE_MS } from '../../../src/utils/durations';
import {
  createPairedApp,
  createTestApp,
  launchApp,
} from '../../../test/createTestApp';
import {
  buildAlarmMessage,
  buildErrorResponse,
  buildLogin,
  buildSquad,
} from '../../../test/factories';
import { createTestEnvironment } from '../../../test/testEnvironment';

// A second environment would not be awaited by `waitUntilIdle`, so one scripted
// backend plays both, under two origins.
function getOtherUrl({ url }) {
  return url.replace('127.0.0.1', 'localhost');
}

function getHostsThatReceived({ requests }, { sessionToken }) {
  const hosts = requests
    .filter(({ headers }) => headers.authorization?.includes(sessionToken))
    .map(({ headers }) => `http://${headers.host}`);
  return [...new Set(hosts)];
}

describe('changing the backend', () => {
  async function changeBackend() {
    const testApp = await createPairedApp();
    await testApp.pushChannel.deliverMessage(buildAlarmMessage());
    const previousUser = testApp.app.session.user;
    await testApp.app.changeBackend(getOtherUrl(testApp.backend));
    await testApp.waitUntilIdle();
    return Object.assign(testApp, { previousUser });
  }

  it('keeps History', async () => {
    expect(await (await changeBackend()).getEvents()).toHaveLength(1);
  });

  it('watches the paired server through the new backend', async () => {
    expect((await changeBackend()).getStatus().state).toBe('live');
  });

  it('deletes the previous account', async () => {
    const { app, backend } = await changeBackend();

    expect(backend.accounts).toMatchObject([
      { appAccountId: app.session.user.appAccountId },
    ]);
  });

  it('sends each session token only to the origin that issued it', async () => {
    const { app, backend, previousUser } = await changeBackend();

    expect([
      getHostsThatReceived(backend, previousUser),
      getHostsThatReceived(backend, app.session.user),
    ]).toEqual([[backend.url], [getOtherUrl(backend)]]);
  });

  it('offers the new backend again after a sign-out', async () => {
    const { app, backend, restartApp } = await changeBackend();
    await app.signOut();

    const restartedApp = (await restartApp()).app;

    expect(restartedApp.signIn.backendUrl).toBe(getOtherUrl(backend));
  });
});

describe("a squad member's change of backend", () => {
  async function changeBackend() {
    const testApp = await createPairedApp();
    const { app, backend, stores, waitUntilIdle } = testApp;
    backend.updateSquad({ squad: buildSquad() });
    await waitUntilIdle();
    stores.markers.saveMarker(stores.servers.pairedServers[0], {
      id: null,
      x: 1,
      y: 1,
      label: 'Loot',
      colour: 0,
      icon: 0,
      note: '',
      isShared: true,
    });
    backend.squad = null;
    await app.changeBackend(getOtherUrl(backend));
    await waitUntilIdle();
    return testApp;
  }

  it('is not reported as a removal', async () => {
    expect((await changeBackend()).stores.squad.removedSquadName).toBeNull();
  });

  it('gives the new backend no marker as shared', async () => {
    const { backend } = await changeBackend();

    const uploads = backend
      .getRequests('POST /markers')
      .filter(({ headers }) => headers.host.startsWith('localhost'));

    expect(uploads).toMatchObject([{ body: { isShared: false } }]);
  });
});

it('stays on its backend if the new one creates no account', async () => {
  const { app, backend, getStatus } = await createPairedApp();
  backend.overrideRoute(
    'POST /auth/session',
    buildErrorResponse(403, 'signupKeyRequired'),
  );

  await expect(app.changeBackend(getOtherUrl(backend))).rejects.toThrow('403');

  expect([app.signIn.backendUrl, getStatus().state]).toEqual([
    backend.url,
    'live',
  ]);
});

it('keeps the account that joined if Sign-in renders again for the new backend', async () => {
  const { app, backend, waitUntilIdle } = await createTestApp();
  // The address form discards the pending account when it unmounts.
  reaction(
    () => app.signIn.backendUrl,
    () => app.pendingAccount.discardAccount(),
  );

  await app.joinWithNewAccount(
    { backendUrl: getOtherUrl(backend), inviteCode: 'ZYXW9876TSRQ' },
    'Kestrel',
  );
  await waitUntilIdle();

  const [{ headers }] = backend.getRequests('POST /squad/members');
  expect(headers.authorization).toContain(app.session.user.sessionToken);
});

it('names the backend that a returning player would leave', async () => {
  const { app, backend } = await createPairedApp();
  await app.signOut();

  await app.changeBackend(getOtherUrl(backend));

  expect(app.signIn.getConsequences(buildLogin())).toEqual({
    isOtherPlayer: false,
    previousBackendUrl: backend.url,
  });
});

it('signs a returning player in without a signup key', async () => {
  const { app, backend } = await createPairedApp();
  await app.signOut();
  backend.overrideRoute(
    'POST /auth/session',
    buildErrorResponse(403, 'signupKeyRequired'),
  );

  await app.prepareSignIn();
  await app.completeSignIn(buildLogin());

  expect(app.account).not.toBeNull();
});

describe('a keychain item without an origin', () => {
  async function launchWith(defaultBackendUrl, environment) {
    return launchApp(Object.assign(environment, { defaultBackendUrl }));
  }

  async function installReleasedItem() {
    const environment = await createTestEnvironment();
    const { app, appProcess } = await launchApp(environment);
    await app.completeSignIn(null);
    appProcess.kill();
    const { backendUrl, ...user } = app.session.user;
    environment.keychain.secret = JSON.stringify({
      formatVersion: 1,
      data: { users: [user], activeUserId: user.id, cleanupRequests: [] },
    });
    return { environment, backendUrl };
  }

  it("keeps the build's backend when a later build has another", async () => {
    const { environment, backendUrl } = await installReleasedItem();
    (await launchWith(backendUrl, environment)).appProcess.kill();

    const { app } = await launchWith('https://other.example', environment);

    expect(app.signIn.backendUrl).toBe(backendUrl);
  });

  it('tells the player to sign in if the build has no backend', async () => {
    const { environment } = await installReleasedItem();

    const { app, notifier } = await launchWith(null, environment);

    expect(app.signIn.backendUrl).toBeNull();
    expect(notifier.displayedNotifications).toMatchObject([
      { title: 'Account rejected' },
    ]);
  });
});

it('waits longer after each failure to reach a backend that was left', async () => {
  const { app, appProcess, backend, advanceTime } = await createTestApp();
  await app.prepareSignIn();
  backend.setReachable(false);
  app.pendingAccount.discardAccount();

  await advanceTime(2 * MINUTE_MS);

  expect([...appProcess.pendingTimers]).toMatchObject([
    { delayMs: 2 * MINUTE_MS },
  ]);
});
