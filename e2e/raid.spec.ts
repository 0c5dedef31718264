import { expect, test } from './support/fixtures';
import { BACKEND_HELD_SERVER as SERVER } from './support/Simulator';

test.beforeEach(({ app }) => app.setUpAlarm(SERVER));

test('pressing the notification opens the Raid screen and stops the sound', async ({
  app,
}) => {
  await app.updatePhone({ isForeground: false });
  await app.expectLiveAlarmToRing(SERVER);

  await app.getNotificationCard().getByText('Smart Alarm').click();

  await app.expectRinging(false);
  await expect(app.getText('Breachbell is in the background')).toBeHidden();
  await expect(app.getHeading('Smart Alarm')).toBeVisible();
  await expect(app.getButton("It's real, I'm on it")).toBeVisible();
});

test('a further alarm restarts playback in an unanswered raid', async ({
  app,
  simulator,
}) => {
  await app.expectLiveAlarmToRing(SERVER);
  await app.pressButton('Close');
  await app.expectRinging(false);

  await simulator.sendPluginAlarm(SERVER, 'Wall down');

  await expect(app.getText(`${SERVER.name} · 2 alarms`)).toBeVisible();
  await app.expectRinging(true);
});

test('a further alarm only notifies in an answered raid', async ({
  app,
  simulator,
}) => {
  await app.expectLiveAlarmToRing(SERVER);
  await app.pressButton("Can't come");

  await simulator.sendPluginAlarm(SERVER, 'Wall down');

  await app.expectNotifications(['Smart Alarm', 'Wall down']);
  await app.expectRinging(false);
});

test("History opens the raid's timeline with its alarm and answer", async ({
  app,
}) => {
  await app.expectLiveAlarmToRing(SERVER);
  await app.pressButton("It's real, I'm on it");
  await app.pressButton('Close');
  await app.openTab('History');

  await app.pressRow('Confirmed');

  await expect(app.getHeading('Timeline')).toBeVisible();
  await expect(app.getText('Smart Alarm')).toBeVisible();
  await expect(app.getText("It's real, I'm on it")).toBeVisible();
});

test('a false alarm offers a mute that keeps its next alarm silent', async ({
  app,
  simulator,
}) => {
  await app.expectLiveAlarmToRing(SERVER);
  await app.pressButton('False alarm');
  await app.pressButton('Mute it for 1 hour');
  await expect(app.getText(/^Muted until/)).toBeVisible();
  await app.goBack();
  const entries = await app.openHistory('Raids');

  // A repetition within 10 s is dropped as a duplicate.
  await expect(async () => {
    await simulator.triggerLiveAlarm(SERVER);
    expect(await entries.count()).toBe(2);
  }).toPass();

  await app.expectNotifications(['Smart Alarm']);
  await app.expectRinging(false);
});
