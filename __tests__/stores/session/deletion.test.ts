import { SECOND_MS } from '../../../src/utils/durations';
import { createPairedApp } from '../../../test/createTestApp';
import {
  buildAlarmMessage,
  buildLogin,
  GAME_SERVERS,
} from '../../../test/factories';

function getStoredData({ storage, keychain, imageCache, notifier }) {
  return [
    ...storage.items.keys(),
    ...imageCache.files.keys(),
    ...notifier.scheduledNotifications,
    ...(keychain.secret === null ? [] : [JSON.parse(keychain.secret).data]),
  ];
}

function buildPendingDeletion({ url: backendUrl, account: { sessionToken } }) {
  return {
    users: [],
    activeUserId: null,
    cleanupRequests: [{ operation: 'deleteAccount', backendUrl, sessionToken }],
  };
}

it.each(['backend', 'companion'])(
  'erases the phone and the account on the %s route',
  async (route) => {
    const testApp = await createPairedApp({ route });
    await testApp.pushChannel.deliverMessage(buildAlarmMessage());
    testApp.app.themePreference.set('dark');

    await testApp.app.deleteAllData();
    await testApp.waitUntilIdle();

    expect(getStoredData(testApp)).toEqual([]);
    expect(testApp.backend.accounts).toEqual([]);
  },
);

it('leaves nothing that could alert', async () => {
  const { app, appProcess, game, pushChannel, notifier } =
    await createPairedApp({ route: 'companion' });

  await app.deleteAllData();
  await pushChannel.deliverMessage(buildAlarmMessage());

  expect([
    ...appProcess.pendingTimers,
    ...game.sockets,
    ...notifier.displayedNotifications,
  ]).toEqual([]);
});

describe('with another player who has signed out on the phone', () => {
  async function deleteSecondPlayer() {
    const testApp = await createPairedApp();
    await testApp.pushChannel.deliverMessage(buildAlarmMessage());
    await testApp.app.signOut();
    await testApp.waitUntilIdle();
    const previousKeys = [
      ...testApp.storage.items.keys(),
      ...testApp.imageCache.files.keys(),
    ];
    await testApp.app.completeSignIn(
      buildLogin({ platformId: '76561198000000043' }),
    );
    await testApp.pairServer(GAME_SERVERS.other);
    await testApp.app.deleteAllData();
    return Object.assign(testApp, { previousKeys });
  }

  it("erases only the active player's records and images", async () => {
    const { storage, imageCache, previousKeys } = await deleteSecondPlayer();

    expect([...storage.items.keys(), ...imageCache.files.keys()]).toEqual(
      previousKeys,
    );
  });

  it("erases only the active player's account", async () => {
    const { app, backend } = await deleteSecondPlayer();

    expect(backend.accounts).toMatchObject([
      { appAccountId: app.session.signedOutUsers[0].appAccountId },
    ]);
  });

  it('gives that player their History back', async () => {
    const { app, getEvents } = await (await deleteSecondPlayer()).restartApp();

    await app.completeSignIn(buildLogin());

    expect(await getEvents()).toHaveLength(1);
  });
});

it('leaves no file of a map that was being written', async () => {
  const testApp = await createPairedApp();
  const { imageCache } = testApp;
  let finishWrite;
  imageCache.writeImage = async (fileName, base64) => {
    await new Promise((resolve) => (finishWrite = resolve));
    imageCache.files.set(fileName, base64);
  };
  await testApp.pairServer(GAME_SERVERS.other);

  await testApp.app.deleteAllData();
  finishWrite();
  await testApp.waitUntilIdle();

  expect(getStoredData(testApp)).toEqual([]);
});

describe('while the backend is unreachable', () => {
  async function deleteOffline() {
    const testApp = await createPairedApp();
    testApp.backend.setReachable(false);
    await testApp.app.deleteAllData();
    return testApp;
  }

  it('keeps only the session token, and says that the request is pending', async () => {
    const testApp = await deleteOffline();

    expect(getStoredData(testApp)).toEqual([
      buildPendingDeletion(testApp.backend),
    ]);
    expect(testApp.app.session.isDeletionPending).toBe(true);
  });

  it.each([
    ['30 s', ({ advanceTime }) => advanceTime(30 * SECOND_MS)],
    ['a restart', ({ restartApp }) => restartApp()],
  ])('finishes after %s', async (_, causeRetry) => {
    const testApp = await deleteOffline();
    testApp.backend.setReachable(true);

    await causeRetry(testApp);

    expect([...getStoredData(testApp), ...testApp.backend.accounts]).toEqual(
      [],
    );
  });
});

describe('an incomplete deletion', () => {
  it('resumes alerts if the records cannot be erased', async () => {
    const { app, storage, waitUntilIdle, getStatus } = await createPairedApp();
    jest
      .spyOn(storage, 'removeMany')
      .mockRejectedValue(new Error('Disk I/O error'));

    await expect(app.deleteAllData()).rejects.toThrow('Disk I/O error');
    await waitUntilIdle();

    expect(app.account.backend.status).toBe('connected');
    expect(getStatus().state).toBe('live');
  });

  it('runs only one set of stores if a map image cannot be deleted', async () => {
    const testApp = await createPairedApp();
    const { app } = testApp;
    await app.signOut();
    await app.completeSignIn(buildLogin({ platformId: '76561198000000043' }));
    await testApp.pairServer(GAME_SERVERS.other);
    const previousStores = app.account;
    jest
      .spyOn(testApp.imageCache, 'deleteImage')
      .mockRejectedValue(new Error('Disk I/O error'));

    await expect(app.deleteAllData()).rejects.toThrow('Disk I/O error');
    await testApp.waitUntilIdle();

    expect(
      [previousStores, app.account].map(
        ({ backend }) => backend.socket.connected,
      ),
    ).toEqual([false, true]);
  });

  it('finishes at the next start if the keychain cannot be written', async () => {
    const testApp = await createPairedApp();
    testApp.keychain.isLocked = true;
    await expect(testApp.app.deleteAllData()).rejects.toThrow('locked');
    testApp.keychain.isLocked = false;

    await testApp.restartApp();

    expect([...getStoredData(testApp), ...testApp.backend.accounts]).toEqual(
      [],
    );
  });
});

describe('a reinstall that keeps the keychain item', () => {
  async function reinstallApp(isBackendReachable) {
    const { storage, imageCache, backend, restartApp } =
      await createPairedApp();
    storage.items.clear();
    imageCache.files.clear();
    backend.setReachable(isBackendReachable);
    return restartApp();
  }

  it('starts signed out and deletes the old account', async () => {
    const testApp = await reinstallApp(true);

    expect(testApp.app.account).toBeNull();
    expect([...getStoredData(testApp), ...testApp.backend.accounts]).toEqual(
      [],
    );
  });

  it('erases the companion token even while the backend is unreachable', async () => {
    const testApp = await reinstallApp(false);

    expect(getStoredData(testApp)).toEqual([
      buildPendingDeletion(testApp.backend),
    ]);
  });
});

it('keeps the end time of an account lock, and nothing else', async () => {
  const testApp = await createPairedApp();
  testApp.app.companionLock.startLock();

  await testApp.app.deleteAllData();
  await testApp.waitUntilIdle();

  expect(getStoredData(testApp)).toEqual(['phone/companionLockedUntil']);
});
