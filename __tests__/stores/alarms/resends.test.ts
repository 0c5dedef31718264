import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../../src/utils/durations';
import { buildSquadRaid } from '../../../test/factories';
import { createPairedMemberApp } from '../squad/support';

const SQUAD_ALARM = {
  origin: 'squad',
  kind: 'live',
  entityId: '41',
  senderName: 'Moss',
};

/** The squad's alarm has arrived, and the player has silenced it if it rang. */
async function receiveSquadAlarm(deviceSettings) {
  const testApp = await createPairedMemberApp(deviceSettings);
  const { stores, backend, scheduler, phone, updateSquad } = testApp;
  backend.emitAlarm(SQUAD_ALARM);
  await updateSquad({ squadRaids: [buildSquadRaid()] });
  stores.raids.ringingRaids.forEach(({ id }) => stores.raids.silenceRaid(id));
  await testApp.advanceTime(SECOND_MS);
  return Object.assign(testApp, {
    async receiveResend() {
      backend.emitAlarm({ ...SQUAD_ALARM, isResend: true });
      const lastResendAt = scheduler.getTime();
      await updateSquad({ squadRaids: [buildSquadRaid({ lastResendAt })] });
    },
    getResult: () => ({
      isRinging: phone.output.playback !== null,
      alertOutcome: backend
        .getRequests('PATCH /squad/raids/raid-1/members/me')
        .at(-1).body.alertOutcome,
    }),
  });
}

const RINGING = { isRinging: true, alertOutcome: 'ringing' };

it.each([
  ['muted', { muted: true }],
  ['set to "Notifies me"', { alertPriority: 'normal' }],
])('rings without a raid although the alarm is %s', async (_, settings) => {
  const { receiveResend, getResult, notifier } =
    await receiveSquadAlarm(settings);

  await receiveResend();

  expect(getResult()).toEqual(RINGING);
  expect(notifier.displayedNotifications.at(-1).body).toBe(
    'Moss is waiting for your answer',
  );
});

it('rings for a raid whose alarm the player has muted since', async () => {
  const { stores, device, receiveResend, getResult } =
    await receiveSquadAlarm();
  stores.devices.updateAndUploadDevice(device.id, { muted: true });

  await receiveResend();

  expect(getResult()).toEqual(RINGING);
});

it("is reported for the squad's raid 10 minutes after its last alarm", async () => {
  const { advanceTime, receiveResend, getResult } = await receiveSquadAlarm({
    muted: true,
  });
  await advanceTime(10 * MINUTE_MS);

  await receiveResend();

  expect(getResult()).toEqual(RINGING);
});

it('is not taken for a trip of the private test', async () => {
  const { stores, server, receiveResend, getResult } = await receiveSquadAlarm({
    muted: true,
  });
  stores.alarmTest.startTest(server.id);

  await receiveResend();

  expect(getResult()).toEqual(RINGING);
});

it.each([
  ['off', {}, ({ servers }, id) => servers.setAlarmsEnabled(id, false)],
  [
    'snoozed',
    { muted: true },
    ({ snooze }, id) => snooze.snoozeServer(id, HOUR_MS),
  ],
])(
  "tells the squad that it did not ring while the server's alarms are %s",
  async (_, deviceSettings, silenceServer) => {
    const { stores, server, receiveResend, getResult } =
      await receiveSquadAlarm(deviceSettings);
    silenceServer(stores, server.id);

    await receiveResend();

    expect(getResult()).toEqual({
      isRinging: false,
      alertOutcome: 'alarmsOff',
    });
  },
);
