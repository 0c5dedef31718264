import { expect, test } from './support/fixtures';
import {
  BACKEND_HELD_SERVER,
  GAME_SERVERS,
  PHONE_HELD_SERVER,
} from './support/Simulator';

const MAX_ALERT_DELAY_MS = 10_000;
const HOUR_MS = 3_600_000;

for (const server of GAME_SERVERS) {
  test.describe(`on a ${server.holder}-held connection`, () => {
    test.beforeEach(({ app }) => app.setUpAlarm(server));

    test('a live alarm alerts in the background and becomes one raid event', async ({
      app,
      simulator,
    }) => {
      await app.updatePhone({ isForeground: false });

      await simulator.triggerLiveAlarm(server);

      await app.expectNotifications(['Smart Alarm'], {
        timeout: MAX_ALERT_DELAY_MS,
      });
      await app.expectRinging(true);
      await app.updatePhone({ isForeground: true });
      await app.pressButton('Close');
      await expect(await app.openHistory('Raids')).toHaveText([/Smart Alarm/]);
    });

    test('an alarm sent twice by both routes notifies once and is one entry', async ({
      app,
      simulator,
    }) => {
      await app.pairDevice(server, server.secondAlarmKey);

      await simulator.triggerAlarm(server);
      await simulator.triggerAlarm(server);
      await app.expectRinging(true);

      // Each route delivers in order, so these arrive after every copy.
      await simulator.sendPluginAlarm(server, 'Later alarm');
      await expect(app.getHeading('Later alarm')).toBeVisible();
      await simulator.triggerLiveAlarm(server, server.secondAlarmKey);
      await expect(app.getHeading('Smart Alarm 2')).toBeVisible();
      expect(await app.getNotifications()).toHaveLength(3);
      await app.pressButton('Close');
      await expect(await app.openHistory('Raids')).toHaveText([
        /Smart Alarm 2/,
        /Later alarm/,
        new RegExp(`${server.alarmTitle}.*${server.name} · `),
      ]);
    });
  });
}

test('an alarm from a muted device goes to History without a notification', async ({
  app,
  simulator,
}) => {
  await app.setUpAlarm(BACKEND_HELD_SERVER);
  await app.openDevices(BACKEND_HELD_SERVER);
  await app.pressRow('Smart Alarm');
  await app.pressRow('Mute until I unmute it');

  await simulator.triggerAlarm(BACKEND_HELD_SERVER);

  await expect(app.getText(/tripped/i)).toBeVisible();
  await app.goBack(3);
  await expect(await app.openHistory('Raids')).toHaveText([/Core seismic/]);
  await app.expectNotifications([]);
  await app.expectRinging(false);
});

test('an alarm on a server with alarms off goes to History without a notification', async ({
  app,
  simulator,
}) => {
  await app.setUpAlarm(PHONE_HELD_SERVER);
  await app.pressRow(PHONE_HELD_SERVER.name);
  await app.getSwitch('Alarms').uncheck();
  await app.goBack();

  await simulator.triggerAlarm(PHONE_HELD_SERVER);

  await expect(await app.openHistory('Raids')).toHaveText([/Front door/]);
  await app.expectNotifications([]);
  await app.expectRinging(false);
});

test('an alarm that is two hours old notifies as a missed raid without playback', async ({
  app,
  simulator,
}) => {
  await app.setUpAlarm(PHONE_HELD_SERVER);

  await simulator.triggerAlarm(PHONE_HELD_SERVER, {
    omitBroadcast: true,
    ageMs: 2 * HOUR_MS,
  });

  await app.expectNotifications(['Missed raid']);
  await app.expectRinging(false);
});
