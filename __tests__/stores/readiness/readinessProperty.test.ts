import fc from 'fast-check';
import { removeServer } from '../../../src/stores/servers/serverActions';
import { HOUR_MS, SECOND_MS } from '../../../src/utils/durations';
import { enableListener } from '../../../test/companionApp';
import { createSignedInApp } from '../../../test/createTestApp';
import {
  ALARM_DEVICE,
  buildAlarmSource,
  buildSquad,
  GAME_SERVERS,
} from '../../../test/factories';
import { buildSquadStatus, readReadiness } from './support';

const RUN_COUNT = Number(process.env.READINESS_RUN_COUNT ?? 30);
/** Longer than the window in which a second trip is a duplicate. */
const STEP_MS = 11 * SECOND_MS;

/** One game server, and the sender that delivers its alarm. */
class Base {
  isWatchedBySquad = true;
  hasAlarm = true;

  constructor(testApp, gameServer, sender) {
    Object.assign(this, { testApp, gameServer, sender });
    this.game = testApp.getGame(gameServer);
    this.webhookUrl = testApp.stores.backendChannel.webhookUrl;
  }

  get server() {
    return this.testApp.stores.servers.knownServers.find(
      ({ name }) => name === this.gameServer.name,
    );
  }

  get isSquadSender() {
    return this.sender === 'liveSquad' || this.sender === 'listeningSquad';
  }

  /** A teammate without a live connection still reports a wiped alarm. */
  get squadSource() {
    const { gameServer, isWatchedBySquad, hasAlarm } = this;
    const isLive = this.sender === 'liveSquad';
    return buildAlarmSource({
      gameServer,
      watchedBy: isWatchedBySquad ? 'phone' : null,
      canDetectWipe: isLive && isWatchedBySquad,
      wipeTime: isLive ? this.game.wipeTime : null,
      alarmCount: hasAlarm || !isLive ? 1 : 0,
    });
  }

  async setUp() {
    if (this.sender === 'pairing') {
      await this.testApp.pairServer(this.gameServer);
      await this.testApp.pairServer(this.gameServer, ALARM_DEVICE);
    }
    if (this.sender === 'listener') {
      await enableListener(this.testApp);
    }
  }

  updateAlarm(changes) {
    const { devices, titleAlarms } = this.testApp.stores;
    for (const { id } of devices.getActiveAlarms(this.server?.id)) {
      devices.updateAndUploadDevice(id, changes);
    }
    for (const alarm of titleAlarms.getAlarms(this.server?.id)) {
      titleAlarms.updateAlarm(alarm, changes);
    }
  }

  async tripAlarm() {
    const { testApp, gameServer, sender } = this;
    const { backend, stores } = testApp;
    if (!this.hasAlarm) {
      return;
    }
    if (sender === 'pairing') {
      this.game.triggerAlarm(ALARM_DEVICE.entityId);
    }
    if (['pairing', 'listener'].includes(sender)) {
      await testApp.postNotification?.({ gameServer, key: gameServer.name });
    } else if (
      sender === 'webhook' &&
      this.webhookUrl === stores.backendChannel.webhookUrl
    ) {
      backend.emitAlarm({ gameServer });
    } else if (this.isSquadSender && backend.squad && this.isWatchedBySquad) {
      backend.emitAlarm({ gameServer, origin: 'squad', senderName: 'Moss' });
    }
    await testApp.waitUntilIdle();
  }
}

function publishSquadStatus({ backend }, bases) {
  const alarmSources = bases
    .filter(({ isSquadSender }) => isSquadSender)
    .map(({ squadSource }) => squadSource);
  backend.updateSquad(buildSquadStatus(...alarmSources));
}

function respondToRaids({ stores: { raids } }, response) {
  raids.ringingRaids.forEach(({ id }) => raids.respondToRaid(id, response));
}

function changeServer(change) {
  return ({ stores }, { server }) => server && change(stores, server);
}

const CHANGES = {
  turnAlarmsOff: changeServer(({ servers }, { id }) =>
    servers.setAlarmsEnabled(id, false),
  ),
  turnAlarmsOn: changeServer(({ servers }, { id }) =>
    servers.setAlarmsEnabled(id, true),
  ),
  snooze: changeServer(({ snooze }, { id }) =>
    snooze.snoozeServer(id, HOUR_MS),
  ),
  disconnect: changeServer(({ servers }, { id }) =>
    servers.setConnectionEnabled(id, false),
  ),
  dismissServer: changeServer((stores, server) =>
    stores.servers.findServer(server.id)
      ? removeServer(stores, server)
      : stores.servers.declineServer(server),
  ),
  muteAlarm: (_, base) => base.updateAlarm({ muted: true }),
  unmuteAlarm: (_, base) => base.updateAlarm({ muted: false }),
  lowerPriority: (_, base) => base.updateAlarm({ alertPriority: 'normal' }),
  stopGameServer: (_, { game }) => game.stop(),
  wipe({ scheduler }, base) {
    base.hasAlarm = false;
    base.game.wipeTime = scheduler.getTime() + SECOND_MS;
    base.game.closeSockets();
  },
  async addListener(testApp, base) {
    await enableListener(testApp);
    await base.tripAlarm();
    respondToRaids(testApp, 'falseAlarm');
  },
  stopSquadWatch(_, base) {
    base.isWatchedBySquad = false;
  },
  leaveSquad: ({ backend }) => backend.updateSquad({ squad: null }),
  replaceWebhook: ({ stores }) => stores.backendChannel.replaceWebhookUrl(),
  revokeNotificationAccess: ({ phone }) =>
    phone.updateSettings({ allowsNotificationAccess: false }),
  expireSignIn: ({ stores }) =>
    stores.companion.reportRejection('companionTokenExpired'),
  loseNetwork: ({ phone }) => phone.updateSettings({ hasNetwork: false }),
  turnSoundOff: ({ stores }) =>
    stores.alertSettings.updateSettings({ sound: false }),
  startQuietHours: ({ stores }) =>
    stores.alertSettings.updateSettings({
      quietHoursEnabled: true,
      quietStart: 0,
      quietEnd: 6 * 60,
    }),
  async answerRaid(testApp, base) {
    await base.tripAlarm();
    respondToRaids(testApp, 'unavailable');
  },
};

const SENDERS = [
  'pairing',
  'listener',
  'webhook',
  'liveSquad',
  'listeningSquad',
];
// Half of the draws are among the senders that can reach Ready.
const senderArbitrary = fc.oneof(
  fc.constantFrom('pairing', 'liveSquad'),
  fc.constantFrom(...SENDERS),
);
const changeArbitrary = fc.tuple(
  fc.constantFrom(...Object.keys(CHANGES)),
  fc.nat(1),
);

/** A wipe with each sender, and one that a disconnected pairing cannot see. */
const EXAMPLES = [
  ...SENDERS.map((sender) => [[sender], [['wipe', 0]]]),
  [
    ['pairing'],
    [
      ['addListener', 0],
      ['disconnect', 0],
      ['wipe', 0],
    ],
  ],
];

/** Every base starts with an alarm that has rung. */
async function createBases(testApp, senders) {
  const bases = senders.map(
    (sender, index) =>
      new Base(
        testApp,
        [GAME_SERVERS.backend, GAME_SERVERS.other][index],
        sender,
      ),
  );
  testApp.backend.updateSquad({ squad: buildSquad() });
  publishSquadStatus(testApp, bases);
  for (const base of bases) {
    await base.setUp();
    await base.tripAlarm();
    respondToRaids(testApp, 'falseAlarm');
  }
  return bases;
}

/**
 * Trips an alarm on each server that the verdict promises will ring. Returns the
 * verdict's status.
 */
async function expectPromisedRings(testApp, bases) {
  const { stores, phone } = testApp;
  const { readinessStatus, coverages } = readReadiness(testApp);
  const promisedBases = bases.filter(
    ({ gameServer, hasAlarm }) =>
      coverages.some(({ serverName }) => serverName === gameServer.name) &&
      (readinessStatus === 'passed' ||
        (readinessStatus === 'wipeUnknown' && hasAlarm)),
  );
  if (readinessStatus === 'passed') {
    expect(promisedBases).not.toEqual([]);
  }
  for (const base of promisedBases) {
    await base.tripAlarm();
    expect(stores.raids.ringingRaids).toMatchObject([
      { serverId: base.server.id },
    ]);
    expect(phone.output.playback.soundId).not.toBeNull();
    respondToRaids(testApp, 'falseAlarm');
  }
  return readinessStatus;
}

it(
  'rings for each server that a verdict of Ready names',
  async () => {
    const statuses = [];
    const property = fc.asyncProperty(
      fc.array(senderArbitrary, { minLength: 1, maxLength: 2 }),
      fc.array(changeArbitrary, { minLength: 1, maxLength: 3 }),
      async (senders, changes) => {
        const testApp = await createSignedInApp();
        const bases = await createBases(testApp, senders);
        for (const [name, index] of changes) {
          await testApp.advanceTime(STEP_MS);
          await CHANGES[name](testApp, bases[index % bases.length]);
          publishSquadStatus(testApp, bases);
          await testApp.advanceTime(STEP_MS);
          statuses.push(await expectPromisedRings(testApp, bases));
        }
        testApp.appProcess.kill();
      },
    );

    await fc.assert(property, {
      numRuns: RUN_COUNT,
      seed: 1,
      examples: EXAMPLES,
    });

    const readyCount = statuses.filter((status) => status === 'passed').length;
    expect(readyCount).toBeGreaterThan(RUN_COUNT / 10);
  },
  RUN_COUNT * 2 * SECOND_MS,
);
