import { removeServer } from '../../../src/stores/servers/serverActions';
import { MINUTE_MS } from '../../../src/utils/durations';
import { enableListener } from '../../../test/companionApp';
import { createPairedApp } from '../../../test/createTestApp';
import {
  buildAlarmMessage,
  buildErrorResponse,
  buildLogin,
  buildSquad,
  GAME_SERVERS,
} from '../../../test/factories';
import { readReadiness } from '../readiness/support';
import { createPairedMemberApp } from '../squad/support';

describe('a signed-out player who continues without Steam and then signs in', () => {
  async function signInAfterGuestAlarm(
    { app, pushChannel, waitUntilIdle },
    gameServer,
  ) {
    await app.signOut();
    await app.completeSignIn(null);
    const guest = app.session.user;
    await pushChannel.deliverMessage(
      buildAlarmMessage({ gameServer, title: 'Gate' }),
    );
    await app.completeSignIn(buildLogin());
    await waitUntilIdle();
    return guest;
  }

  it('has the servers and History of both', async () => {
    const testApp = await createPairedApp();
    await testApp.pushChannel.deliverMessage(buildAlarmMessage());

    await signInAfterGuestAlarm(testApp, GAME_SERVERS.other);

    expect(await testApp.getEvents()).toHaveLength(2);
    expect(testApp.getStatus().state).toBe('live');
  });

  it('keeps only the newer account, whose alert link is in use', async () => {
    const testApp = await createPairedApp();

    const { appAccountId } = await signInAfterGuestAlarm(
      testApp,
      GAME_SERVERS.other,
    );

    expect(testApp.backend.accounts).toMatchObject([{ appAccountId }]);
  });

  it('has the backend move the squad membership to the newer account', async () => {
    const testApp = await createPairedApp();

    const guest = await signInAfterGuestAlarm(testApp, GAME_SERVERS.other);

    expect(testApp.backend.getRequests('POST /account/merge')).toMatchObject([
      { body: { targetSessionToken: guest.sessionToken } },
    ]);
  });

  it('is told of a squad that it could not keep', async () => {
    const testApp = await createPairedApp();
    testApp.backend.overrideRoute('POST /account/merge', {
      status: 200,
      body: { leftSquadName: 'Night Shift' },
    });

    await signInAfterGuestAlarm(testApp, GAME_SERVERS.other);

    expect(testApp.app.ui.toast.message).toContain('left Night Shift');
  });

  it('is still alerted for a server that was removed before the sign-out', async () => {
    const testApp = await createPairedApp();
    removeServer(testApp.stores, testApp.server);
    await signInAfterGuestAlarm(testApp, GAME_SERVERS.backend);

    await testApp.pushChannel.deliverMessage(buildAlarmMessage());

    expect(testApp.phone.output.playback).not.toBeNull();
  });
});

async function continueAsGuest({ app, waitUntilIdle }) {
  await app.signOut();
  await app.completeSignIn(null);
  await waitUntilIdle();
}

describe.each([
  [
    'the squad',
    ({ pushChannel }) =>
      pushChannel.deliverMessage(buildAlarmMessage({ origin: 'squad' })),
  ],
  [
    'the Rust+ app',
    async (testApp) =>
      (await enableListener(testApp)).postNotification({
        gameServer: GAME_SERVERS.backend,
      }),
  ],
])('a paired server that also rang the guest through %s', (_, ringGuest) => {
  async function mergeUsers() {
    const testApp = await createPairedApp();
    await testApp.pushChannel.deliverMessage(buildAlarmMessage());
    await continueAsGuest(testApp);
    await testApp.advanceTime(MINUTE_MS);
    await ringGuest(testApp);
    await testApp.app.completeSignIn(buildLogin());
    await testApp.advanceTime(MINUTE_MS);
    return testApp;
  }

  it('is known once, with its pairing', async () => {
    const { stores, server } = await mergeUsers();

    expect(stores.servers.knownServers).toMatchObject([
      { id: server.id, playerToken: server.playerToken },
    ]);
  });

  it('has the History of both users', async () => {
    const { getEvents, server } = await mergeUsers();

    expect(await getEvents()).toMatchObject([
      { serverId: server.id },
      { serverId: server.id },
    ]);
  });

  it('is stored once on the backend', async () => {
    const { backend, server } = await mergeUsers();

    expect([...backend.account.servers.keys()]).toEqual([server.id]);
  });
});

describe('a squad member with a shared marker', () => {
  async function createGuest() {
    const testApp = await createPairedMemberApp();
    testApp.stores.markers.saveMarker(testApp.server, {
      id: null,
      x: 1,
      y: 1,
      label: 'Loot',
      colour: 0,
      icon: 0,
      note: '',
      isShared: true,
    });
    await testApp.waitUntilIdle();
    await testApp.app.signOut();
    testApp.backend.squad = null;
    await testApp.app.completeSignIn(null);
    await testApp.waitUntilIdle();
    return testApp;
  }

  function getMarkerUploads({ backend, app }) {
    return backend
      .getRequests('POST /markers')
      .filter(({ headers }) =>
        headers.authorization.includes(app.session.user.sessionToken),
      );
  }

  it('is not told of a removal while the backend moves the membership', async () => {
    const testApp = await createGuest();
    const { app, backend, waitUntilIdle } = testApp;
    const releaseRequests = backend.holdRoute('POST /account/merge');

    const signIn = app.completeSignIn(buildLogin());
    await waitUntilIdle();
    const { removedSquadName } = testApp.stores.squad;
    backend.squad = buildSquad();
    releaseRequests();
    await signIn;

    expect(removedSquadName).toBeNull();
  });

  describe('whose merge request fails', () => {
    async function failMerge() {
      const testApp = await createGuest();
      const restoreRoute = testApp.backend.overrideRoute(
        'POST /account/merge',
        buildErrorResponse(503, 'unavailable'),
      );
      await testApp.app.completeSignIn(buildLogin());
      await testApp.waitUntilIdle();
      restoreRoute();
      return testApp;
    }

    it('keeps the squad and the marker until the retry', async () => {
      const testApp = await failMerge();

      expect(testApp.stores.squad).toMatchObject({
        squad: { name: 'Night Shift' },
        removedSquadName: null,
      });
      expect(getMarkerUploads(testApp)).toMatchObject([
        { body: { isShared: true } },
      ]);
    });

    it('shows no status of the squad, instead of an empty one', async () => {
      const { stores } = await failMerge();

      expect(stores.squadStatus.members).toBeNull();
    });

    it("is warned that the squad's alarms cannot arrive", async () => {
      const { gameChecks } = readReadiness(await failMerge());

      expect(gameChecks).toContainEqual(
        expect.objectContaining({ status: 'warning', title: 'Night Shift' }),
      );
    });

    it('retries as soon as the backend is connected again', async () => {
      const { app, stores, waitUntilIdle } = await failMerge();

      stores.backend.disconnect();
      stores.backend.connect();
      await waitUntilIdle();

      expect(app.session.isMergePending).toBe(false);
    });

    it('is told of a real removal after the retry', async () => {
      const { stores, advanceTime } = await failMerge();

      await advanceTime(2 * MINUTE_MS);

      expect(stores.squad.removedSquadName).toBe('Night Shift');
    });
  });

  it('does not show it to the squad that the guest joined', async () => {
    const testApp = await createGuest();
    await testApp.updateSquad({ squad: buildSquad({ id: 'other-squad' }) });

    await testApp.app.completeSignIn(buildLogin());
    await testApp.waitUntilIdle();

    expect(getMarkerUploads(testApp)).toMatchObject([
      { body: { isShared: false } },
    ]);
  });
});
