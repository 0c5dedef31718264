import { MINUTE_MS, SECOND_MS } from '../../../src/utils/durations';
import { createAppWithAlarms } from '../../../test/alarmScenarios';

const MUTED_ALARM = { alarmTitle: 'Alarm', muted: true };
const OFFLINE = { phone: { hasNetwork: false } };

const fromTeammate = (entityId) => ({ origin: 'squad', entityId });

describe("a teammate's push with the title of a muted alarm", () => {
  it("rings after that alarm's push if it names another device", async () => {
    const { sendPush, isRinging } = await createAppWithAlarms(
      [MUTED_ALARM],
      OFFLINE,
    );
    await sendPush('Alarm');

    await sendPush('Alarm', fromTeammate('77'));

    expect(isRinging()).toBe(true);
  });

  it("rings after that alarm's broadcast and push if it names another device", async () => {
    const { alarms, tripAlarm, sendPush, isRinging } =
      await createAppWithAlarms([MUTED_ALARM]);
    await tripAlarm(alarms[0], 'Alarm');

    await sendPush('Alarm', fromTeammate('77'));

    expect(isRinging()).toBe(true);
  });

  it('is a silent copy if it names the muted alarm', async () => {
    const { sendPush, isRinging, getEvents } = await createAppWithAlarms(
      [MUTED_ALARM],
      OFFLINE,
    );
    await sendPush('Alarm');

    await sendPush('Alarm', fromTeammate('41'));

    expect(isRinging()).toBe(false);
    expect(await getEvents()).toHaveLength(1);
  });

  it("explains only one of the player's own pushes", async () => {
    const { sendPush, isRinging } = await createAppWithAlarms(
      [MUTED_ALARM, { alarmTitle: 'Alarm' }],
      OFFLINE,
    );
    await sendPush('Alarm', fromTeammate('41'));
    await sendPush('Alarm');
    expect(isRinging()).toBe(false);

    await sendPush('Alarm');

    expect(isRinging()).toBe(true);
  });
});

describe("the Rust+ app's late notification", () => {
  async function postAfter({ advanceTime, sendPush }, delayMs) {
    await advanceTime(delayMs);
    await sendPush('Alarm', { origin: 'notificationListener' });
    await advanceTime(3 * SECOND_MS);
  }

  it.each([
    ['broadcast', ({ sendBroadcast, alarms }) => sendBroadcast(alarms[0])],
    ['push', ({ tripAlarm, alarms }) => tripAlarm(alarms[0], 'Alarm')],
  ])("belongs to a muted alarm's %s", async (_, tripMutedAlarm) => {
    const testApp = await createAppWithAlarms([MUTED_ALARM]);
    await tripMutedAlarm(testApp);

    await postAfter(testApp, 20 * SECOND_MS);

    expect(testApp.isRinging()).toBe(false);
    expect(await testApp.getEvents()).toHaveLength(1);
  });

  it('rings if the broadcast was in the push cooldown', async () => {
    const testApp = await createAppWithAlarms([MUTED_ALARM]);
    await testApp.sendBroadcast(testApp.alarms[0]);
    await postAfter(testApp, 0);
    await testApp.advanceTime(15 * SECOND_MS);
    await testApp.sendBroadcast(testApp.alarms[0]);

    await postAfter(testApp, 20 * SECOND_MS);

    expect(testApp.isRinging()).toBe(true);
  });

  it('rings more than a minute after the broadcast', async () => {
    const testApp = await createAppWithAlarms([MUTED_ALARM]);
    await testApp.sendBroadcast(testApp.alarms[0]);

    await postAfter(testApp, MINUTE_MS + SECOND_MS);

    expect(testApp.isRinging()).toBe(true);
  });
});
