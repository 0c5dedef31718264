import { autorun } from 'mobx';
import {
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
  SECOND_MS,
} from '../../../src/utils/durations';
import {
  createPairedApp,
  createSignedInApp,
} from '../../../test/createTestApp';
import {
  buildAlarmMessage,
  buildAlarmSource,
  buildLiveAlarmMessage,
  buildSquad,
  PLAYER_TOKEN,
  START_TIME,
  TOKEN_LIFETIME_MS,
} from '../../../test/factories';
import { HISTORY_ROUTE } from '../../../test/ScriptedCompanion';
import { buildSquadStatus, readReadiness } from './support';

async function createReadyApp(options) {
  const testApp = await createPairedApp(options);
  await testApp.pushChannel.deliverMessage(buildLiveAlarmMessage());
  return testApp;
}

function changePhone(changes) {
  return ({ phone }) => phone.updateSettings(changes);
}

function changeDiagnostics(changes) {
  return ({ app }) => {
    app.services.backgroundService.getDiagnostics = async () => ({
      ...app.phone.backgroundDiagnostics,
      ...changes,
    });
  };
}

function changeAlertSettings(changes) {
  return ({ stores }) => stores.alertSettings.updateSettings(changes);
}

function changeDevice(changes) {
  return ({ stores, device }) =>
    stores.devices.updateDeviceLocally(device.id, changes);
}

it.each([
  ['everything works', () => {}],
  ['a raid raises a low volume', changePhone({ alarmVolume: 0 })],
  [
    'raids override quiet hours',
    changeAlertSettings({
      quietHoursEnabled: true,
      raidsOverrideQuietHours: true,
    }),
  ],
  [
    'quiet hours end when they start',
    changeAlertSettings({
      quietHoursEnabled: true,
      quietStart: 22 * 60,
      quietEnd: 22 * 60,
    }),
  ],
  [
    'a timed mute has ended',
    changeDevice({ muted: true, mutedUntil: START_TIME }),
  ],
])('is ready if %s', async (_, changeState) => {
  const testApp = await createReadyApp();

  await changeState(testApp);

  expect(readReadiness(testApp)).toMatchObject({
    readinessStatus: 'passed',
    problemCount: 0,
  });
});

it.each([
  [
    'denied notifications',
    'enableNotifications',
    changePhone({ allowsNotifications: false }),
  ],
  [
    'a blocked channel',
    'enableNotifications',
    ({ app }) => {
      app.services.notifier = { getPermission: async () => 'channelBlocked' };
    },
  ],
  ['sound off', 'enableSound', changeAlertSettings({ sound: false })],
  [
    'a low volume that a raid does not raise',
    'openSoundSettings',
    (testApp) => {
      changePhone({ alarmVolume: 0.1 })(testApp);
      changeAlertSettings({ raisesAlarmVolume: false })(testApp);
    },
  ],
  [
    'Do Not Disturb',
    'openSoundSettings',
    changeDiagnostics({ areAlarmsSuppressed: true }),
  ],
  [
    'quiet hours',
    'overrideQuietHours',
    changeAlertSettings({ quietHoursEnabled: true }),
  ],
  [
    'battery saving',
    'requestBatteryExemption',
    changePhone({ isBatteryOptimized: true }),
  ],
  [
    'restricted battery use',
    'openAppSettings',
    changeDiagnostics({ isBackgroundRestricted: true }),
  ],
  [
    'a stopped service',
    'startService',
    changeDiagnostics({ isServiceRunning: false }),
  ],
  ['no network', 'reconnectBackend', changePhone({ hasNetwork: false })],
  [
    'a backend outage',
    'reconnectBackend',
    ({ backend }) => backend.setReachable(false),
  ],
  [
    'a rejected session',
    'openSignIn',
    ({ backend }) => backend.deleteAccount(),
  ],
  [
    'failing history reads',
    'retryRejectedRequests',
    ({ companion }) => companion.overrideRoute(HISTORY_ROUTE, { status: 502 }),
  ],
  ['a locked account', 'openSquad', ({ app }) => app.companionLock.startLock()],
  ['an offline server', 'openServer', ({ game }) => game.stop()],
  [
    'a rejected player token',
    'openServer',
    ({ game }) => game.rejectPlayerToken(PLAYER_TOKEN),
  ],
  [
    'a disconnected server',
    'openServer',
    ({ stores, server }) =>
      stores.servers.setConnectionEnabled(server.id, false),
  ],
  [
    'alarms off',
    'enableAlarms',
    ({ stores, server }) => stores.servers.setAlarmsEnabled(server.id, false),
  ],
  [
    'a snooze',
    'endSnooze',
    ({ stores, server }) => stores.snooze.snoozeServer(server.id, HOUR_MS),
  ],
  [
    'an answered raid',
    'openRaid',
    ({ stores: { raids } }) =>
      raids.respondToRaid(raids.allRaids[0].id, 'unavailable'),
  ],
  ['a muted alarm', 'openDevices', changeDevice({ muted: true })],
  ['"Notifies me"', 'openDevices', changeDevice({ alertPriority: 'normal' })],
  ['a missing alarm', 'openDevices', changeDevice({ availability: 'missing' })],
  ['a wiped alarm', 'openDevices', changeDevice({ pairedAt: 0 })],
])('reports %s and offers %s', async (_, fixType, causeProblem) => {
  const testApp = await createReadyApp();

  causeProblem(testApp);
  testApp.app.phone.refreshStatus();
  await testApp.advanceTime(2 * MINUTE_MS);

  expect(readReadiness(testApp)).toMatchObject({
    readinessStatus: expect.stringMatching(/failed|warning/),
    worstCheck: { fix: { type: fixType } },
  });
});

it.each([
  ['warning', TOKEN_LIFETIME_MS - HOUR_MS],
  ['failed', TOKEN_LIFETIME_MS],
])(
  'has the status %s for a sign-in that is %i ms old',
  async (status, ageMs) => {
    const testApp = await createReadyApp();

    const { worstCheck } = readReadiness(testApp, START_TIME + ageMs);

    expect(worstCheck).toMatchObject({ status, fix: { type: 'openSignIn' } });
  },
);

it('puts a failure before a warning', async () => {
  const testApp = await createReadyApp({
    muted: true,
    phone: { hasHeadphones: true, isIphone: true },
  });

  expect(readReadiness(testApp)).toMatchObject({
    problemCount: 2,
    worstCheck: { title: 'No alarm wakes you' },
  });
});

it('is only ever ready in the foreground on an iPhone', async () => {
  const testApp = await createReadyApp({ phone: { isIphone: true } });

  expect(readReadiness(testApp).readinessStatus).toBe('foregroundOnly');
});

describe('something unchecked', () => {
  it.each([
    ['the volume', changePhone({ alarmVolume: null })],
    [
      'the connection',
      ({ backend }) => {
        backend.account.deleteWebhook();
        backend.holdRoute('PUT /servers/:serverId/credentials');
      },
    ],
    ['the history', ({ companion }) => companion.holdRoute(HISTORY_ROUTE)],
  ])('keeps the verdict pending after a start: %s', async (_, preventCheck) => {
    const firstRun = await createReadyApp();
    await firstRun.advanceTime(20 * SECOND_MS);
    preventCheck(firstRun);

    const testApp = await firstRun.restartApp();

    expect(readReadiness(testApp).readinessStatus).toBe('pending');
  });

  it('includes a second alarm until it has answered', async () => {
    const testApp = await createReadyApp();
    const statuses = new Set();
    const disposeAutorun = autorun(() =>
      statuses.add(readReadiness(testApp).readinessStatus),
    );

    await testApp.pairDevice({ entityId: '42' });
    disposeAutorun();

    expect([...statuses]).toEqual(['passed', 'pending']);
  });

  it('includes the webhook, without which squad alarms are not sent', async () => {
    const testApp = await createSignedInApp();
    await testApp.app.signOut();
    testApp.backend.holdRoute('PUT /push-route');
    Object.assign(testApp.backend, {
      squad: buildSquad(),
      ...buildSquadStatus(buildAlarmSource()),
    });

    await testApp.app.completeSignIn(null);
    await testApp.waitUntilIdle();

    expect(readReadiness(testApp).readinessStatus).toBe('pending');
  });

  it.each([
    ['a test alert', { type: 'testAlarm' }],
    ['a death', { kind: 'death' }],
    ['a missed alarm', { occurredAt: START_TIME - HOUR_MS }],
    [
      'an alarm from before the sign-in',
      { isBacklog: true, occurredAt: START_TIME - DAY_MS },
    ],
  ])('includes delivery, which %s does not prove', async (_, overrides) => {
    const testApp = await createPairedApp();

    await testApp.pushChannel.deliverMessage(buildAlarmMessage(overrides));

    expect(readReadiness(testApp).readinessStatus).toBe('untested');
  });
});
