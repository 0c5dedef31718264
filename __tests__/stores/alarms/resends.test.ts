import { createAppWithAlarms } from '../../../test/alarmScenarios';

const MUTED_ALARM_RESEND = {
  origin: 'squad',
  kind: 'live',
  entityId: '42',
  senderName: 'Moss',
  isResend: true,
};

/** Alarm 41 started a raid, which the player silenced. Alarm 42 is muted. */
async function createSilencedRaid() {
  const testApp = await createAppWithAlarms([{}, { muted: true }]);
  const { stores, alarms, sendBroadcast } = testApp;
  await sendBroadcast(alarms[0]);
  stores.raids.silenceRaid(stores.raids.allRaids[0].id);
  return testApp;
}

describe('a resend that repeats a muted alarm', () => {
  it('rings for a raid that another alarm started', async () => {
    const { backend, waitUntilIdle, isRinging } = await createSilencedRaid();

    backend.emitAlarm(MUTED_ALARM_RESEND);
    await waitUntilIdle();

    expect(isRinging()).toBe(true);
  });

  it.each([
    [
      'that alarm is muted too',
      ({ stores, device }) =>
        stores.devices.updateAndUploadDevice(device.id, { muted: true }),
    ],
    [
      "the server's alarms are off",
      ({ stores, server }) =>
        stores.servers.updateAndUploadServer(server.id, {
          alarmsEnabled: false,
        }),
    ],
  ])('stays silent once %s', async (_, changeSettings) => {
    const testApp = await createSilencedRaid();
    changeSettings(testApp);

    testApp.backend.emitAlarm(MUTED_ALARM_RESEND);
    await testApp.waitUntilIdle();

    expect(testApp.isRinging()).toBe(false);
  });
});
