import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../../src/utils/durations';
import {
  createPairedApp,
  createSignedInApp,
} from '../../../test/createTestApp';
import {
  buildAlarmMessage,
  buildErrorResponse,
  buildSquad,
  buildSquadRaid,
  GAME_SERVERS,
  START_TIME,
} from '../../../test/factories';

const GAME_SERVER_KEY = GAME_SERVERS.backend.gameServerId;
const SQUAD_ALARM = {
  origin: 'squad',
  kind: 'live',
  entityId: '41',
  title: 'Back wall',
  senderName: 'Moss',
};

async function createSquadApp(options) {
  const testApp = await createPairedApp({ route: 'companion', ...options });
  testApp.backend.updateSquad({ squad: buildSquad() });
  await testApp.waitUntilIdle();
  return testApp;
}

async function startSquadRaid() {
  const testApp = await createSquadApp();
  testApp.backend.emitAlarm(SQUAD_ALARM);
  await testApp.waitUntilIdle();
  const { raids } = testApp.stores;
  return { ...testApp, raids, raid: raids.allRaids[0] };
}

describe('membership', () => {
  it('is known after a start without a network', async () => {
    const { backend, restartApp } = await createSquadApp();

    const { stores } = await restartApp({ hasNetwork: false });

    expect(stores.squad.squad).toEqual(backend.squad);
  });

  it.each([
    ['leaving', ({ stores }) => stores.squad.leaveSquad()],
    ['a removal', ({ backend }) => backend.updateSquad({ squad: null })],
  ])('ends after %s', async (_, endMembership) => {
    const testApp = await createSquadApp();

    await endMembership(testApp);
    await testApp.waitUntilIdle();

    expect(testApp.stores.squad.squad).toBeNull();
  });

  it('is fetched again after a failure', async () => {
    const { stores, backend, waitUntilIdle, advanceTime } =
      await createSignedInApp();
    const restoreRoute = backend.overrideRoute(
      'GET /squad',
      buildErrorResponse(503, 'databaseUnavailable'),
    );
    backend.updateSquad({ squad: buildSquad() });
    await waitUntilIdle();
    restoreRoute();

    await advanceTime(10 * SECOND_MS);

    expect(stores.squad.squad).toEqual(backend.squad);
  });
});

describe('sharing', () => {
  it('uploads an alarm that the phone saw itself', async () => {
    const { backend, game, server, device, waitUntilIdle } =
      await createSquadApp();

    game.triggerAlarm(device.entityId);
    await waitUntilIdle();

    expect(backend.getRequests('POST /alarms')).toMatchObject([
      {
        body: {
          serverId: server.id,
          kind: 'live',
          entityId: '41',
          occurredAt: START_TIME,
        },
      },
    ]);
  });

  it.each([
    ['from the squad', {}, { origin: 'squad' }],
    ['that the backend saw', {}, { origin: 'webhook' }],
    ['that is a test', {}, { type: 'testAlarm' }],
    ['that was missed', {}, { occurredAt: START_TIME - HOUR_MS }],
    ['that is muted', { muted: true }, {}],
  ])('uploads no alarm %s', async (_, deviceFields, overrides) => {
    const { backend, pushChannel, waitUntilIdle } =
      await createSquadApp(deviceFields);

    await pushChannel.deliverMessage(buildAlarmMessage(overrides));
    await waitUntilIdle();

    expect(backend.getRequests('POST /alarms')).toEqual([]);
  });

  it("alerts for a teammate's alarm without a game sign-in", async () => {
    const { backend, notifier, waitUntilIdle } = await createSignedInApp({
      login: null,
    });

    backend.emitAlarm(SQUAD_ALARM);
    await waitUntilIdle();

    expect(notifier.displayedNotifications).toMatchObject([
      {
        title: 'Back wall',
        subtitle: 'Ironwood EU Main · from Moss',
        style: { type: 'alarm' },
      },
    ]);
  });
});

describe('responses', () => {
  it('are the actions of the notification', async () => {
    const { notifier } = await startSquadRaid();

    expect(notifier.displayedNotifications[0].actions).toMatchObject([
      { id: 'confirmed' },
      { id: 'unavailable' },
      { id: 'falseAlarm' },
    ]);
  });

  it('queue offline and across a restart, the last one winning', async () => {
    const { phone, backend, raids, raid, advanceTime, restartApp } =
      await startSquadRaid();
    phone.updateSettings({ hasNetwork: false });
    for (const response of ['unavailable', 'confirmed']) {
      raids.respondToRaid(raid.id, response);
      await advanceTime(MINUTE_MS);
    }

    await restartApp({ hasNetwork: true });

    expect(backend.getRequests('POST /squad/responses')).toMatchObject([
      {
        body: {
          gameServerKey: GAME_SERVER_KEY,
          alarmOccurredAt: START_TIME,
          response: 'confirmed',
          respondedAt: START_TIME + MINUTE_MS,
        },
      },
    ]);
  });

  it("use the squad's key for a server that a webhook named", async () => {
    const { backend, raids, raid, waitUntilIdle } = await startSquadRaid();
    const gameServerKey = 'name:ironwood eu main';
    const gameServer = {
      gameServerId: null,
      ip: null,
      port: null,
      name: 'ironwood eu main',
    };
    backend.updateSquad({
      squadRaids: [buildSquadRaid({ gameServerKey, gameServer })],
    });
    await waitUntilIdle();

    raids.respondToRaid(raid.id, 'confirmed');
    await waitUntilIdle();

    expect(backend.getRequests('POST /squad/responses')).toMatchObject([
      { body: { gameServerKey } },
    ]);
  });

  it('of a teammate appear without silencing this phone', async () => {
    const { stores, phone, backend, raid, waitUntilIdle } =
      await startSquadRaid();
    const teammates = [{ response: 'falseAlarm', respondedAt: START_TIME }];

    backend.updateSquad({ squadRaids: [buildSquadRaid({ teammates })] });
    await waitUntilIdle();

    expect(stores.squadRaids.getTeammates(raid)).toMatchObject(teammates);
    expect(phone.output.playback).not.toBeNull();
  });
});

describe('resendAlert', () => {
  const RESEND = { ...SQUAD_ALARM, isResend: true };

  it("is requested for the squad's raid", async () => {
    const { stores, backend } = await createSquadApp();

    await stores.squadRaids.resendAlert({ id: 'raid-7' });

    expect(backend.getRequests('POST /squad/raids/raid-7/resend')).toHaveLength(
      1,
    );
  });

  it('restarts the playback of a silenced raid without another event', async () => {
    const { phone, backend, raids, raid, getEvents } = await startSquadRaid();
    raids.silenceRaid(raid.id);

    backend.emitAlarm(RESEND);

    expect(await getEvents()).toHaveLength(1);
    expect(phone.output.playback).not.toBeNull();
  });

  it.each(['confirmed', 'unavailable', 'falseAlarm'])(
    'starts no playback after the answer %s',
    async (response) => {
      const { phone, backend, raids, raid, advanceTime, waitUntilIdle } =
        await startSquadRaid();
      raids.respondToRaid(raid.id, response);
      await advanceTime(MINUTE_MS);

      backend.emitAlarm(RESEND);
      await waitUntilIdle();

      expect(phone.output.playback).toBeNull();
    },
  );

  it('starts no playback when it arrives an hour late', async () => {
    const { phone, backend, scheduler, waitUntilIdle } = await createSquadApp();
    phone.updateSettings({ hasNetwork: false });
    backend.emitAlarm(SQUAD_ALARM);
    backend.emitAlarm(RESEND);
    await waitUntilIdle();
    scheduler.skipTime(HOUR_MS);

    phone.updateSettings({ hasNetwork: true });
    await waitUntilIdle();

    expect(phone.notifier.displayedNotifications).toMatchObject([
      { title: 'Missed raid' },
    ]);
    expect(phone.output.playback).toBeNull();
  });
});
