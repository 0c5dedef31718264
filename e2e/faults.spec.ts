import { expect, test } from './support/fixtures';
import {
  BACKEND_HELD_SERVER,
  GAME_SERVERS,
  PHONE_HELD_SERVER,
} from './support/Simulator';

/** Makes every write fail until the app restarts or `restoreWrites` is called. */
function failWrites(app) {
  return app.page.evaluate(() => {
    window.originalSetItem = Storage.prototype.setItem;
    Storage.prototype.setItem = () => {
      throw new DOMException('The disk is full', 'QuotaExceededError');
    };
  });
}

function restoreWrites(app) {
  return app.page.evaluate(() => {
    Storage.prototype.setItem = window.originalSetItem;
  });
}

test('a phone-held alarm alerts while the backend is stopped', async ({
  app,
  backend,
}) => {
  await app.setUpAlarm(PHONE_HELD_SERVER);
  await backend.stop();
  await app.launch();
  await app.expectState('Live');

  await app.expectLiveAlarmToRing(PHONE_HELD_SERVER);
});

test('a restarted backend resumes its connection and keeps an alarm for the closed app', async ({
  app,
  backend,
  database,
  simulator,
}) => {
  await app.setUpAlarm(BACKEND_HELD_SERVER);
  await app.kill();
  await backend.stop();
  await simulator.expectAlarmSubscribers(BACKEND_HELD_SERVER, 0);
  await backend.start();
  await simulator.expectAlarmSubscribers(BACKEND_HELD_SERVER, 1);

  await simulator.triggerLiveAlarm(BACKEND_HELD_SERVER);
  await expect.poll(() => database.readTable('events')).toHaveLength(1);
  await app.launch();

  await app.expectNotifications(['Smart Alarm']);
});

test('a backend-held alarm raised while the phone is offline arrives once', async ({
  app,
  database,
  simulator,
}) => {
  const server = BACKEND_HELD_SERVER;
  await app.setUpAlarm(server);
  await app.pairDevice(server, server.secondAlarmKey);
  await app.setOffline(true);
  await app.expectState('Offline');
  await simulator.triggerLiveAlarm(server);
  await expect.poll(() => database.readTable('events')).toHaveLength(1);
  await app.expectNotifications([]);

  await app.setOffline(false);

  await app.expectNotifications(['Smart Alarm']);
  await simulator.triggerLiveAlarm(server, server.secondAlarmKey);
  await app.expectNotifications(['Smart Alarm', 'Smart Alarm 2']);
});

for (const server of GAME_SERVERS) {
  test(`an app killed before it stored a ${server.holder}-held alarm receives it again`, async ({
    app,
    simulator,
  }) => {
    await app.setUpAlarm(server);
    await failWrites(app);
    // The backend must repeat its own alarm, without the notification history.
    await simulator.triggerAlarm(server, {
      omitHistory: server === BACKEND_HELD_SERVER,
    });
    await app.expectRinging(true);

    await app.launch();

    await app.pressButton('Close');
    await expect(await app.openHistory('Raids')).toHaveCount(1);
    expect(await app.getNotifications()).toHaveLength(1);
  });
}

test('a full disk is reported, still alerts, and loses nothing once it has space', async ({
  app,
}) => {
  await app.setUpAlarm(PHONE_HELD_SERVER);
  await failWrites(app);

  await app.expectLiveAlarmToRing(PHONE_HELD_SERVER);
  await app.pressButton('Close');
  await expect(app.getText("Can't save on this phone")).toBeVisible();

  await restoreWrites(app);
  await expect(app.getText("Can't save on this phone")).toBeHidden();
  await app.launch();
  await expect(await app.openHistory('Raids')).toHaveText([/Smart Alarm/]);
});
