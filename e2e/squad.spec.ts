import { expect, test } from './support/fixtures';
import { BACKEND_HELD_SERVER, PHONE_HELD_SERVER } from './support/Simulator';
import { createSquad, getMemberRow, joinSquad } from './support/squads';
import { postWebhookAlarm } from './support/webhook';

/** Rook has paired the alarm of `server`, and Kestrel has no game sign-in. */
async function setUpSquad(installApp, server) {
  const rook = await installApp();
  await rook.setUpAlarm(server, 'Rook');
  const inviteCode = await createSquad(rook, 'Rook');
  const kestrel = await installApp();
  await kestrel.continueWithoutSteam();
  await joinSquad(kestrel, inviteCode, 'Kestrel');
  return { rook, kestrel, inviteCode };
}

test('one alarm notifies three members once, and each sees the other answers', async ({
  installApp,
  simulator,
}) => {
  const server = PHONE_HELD_SERVER;
  const { rook, kestrel, inviteCode } = await setUpSquad(installApp, server);
  const moss = await installApp();
  await moss.setUpAlarm(server, 'Moss');
  await joinSquad(moss, inviteCode, 'Moss');
  const members = [
    { app: rook, name: 'Rook', answer: "It's real, I'm on it" },
    { app: moss, name: 'Moss', answer: 'False alarm' },
    { app: kestrel, name: 'Kestrel', answer: "Can't come" },
  ];

  await simulator.triggerAlarm(server);

  // The title arrives last, with the copy from the notification history.
  await expect(rook.getHeading(server.alarmTitle)).toBeVisible();
  await expect(moss.getHeading(server.alarmTitle)).toBeVisible();
  for (const { app, name, answer } of members) {
    await app.expectRinging(true);
    await app.pressButton(answer);
    for (const other of members.filter((member) => member.app !== app)) {
      await expect(getMemberRow(other.app, name)).toContainText(answer);
    }
  }
  for (const { app } of members) {
    expect(await app.getNotifications()).toHaveLength(1);
  }
});

test("a backend-held alarm alerts the squad while its owner's phone is off", async ({
  installApp,
}) => {
  const { rook, kestrel } = await setUpSquad(installApp, BACKEND_HELD_SERVER);

  await rook.kill();

  await kestrel.expectLiveAlarmToRing(BACKEND_HELD_SERVER);
  await expect(getMemberRow(kestrel, 'Rook')).toContainText(
    'Not delivered yet',
  );
});

test('Ring again alerts a member who has not answered, once a minute', async ({
  installApp,
}) => {
  const { rook, kestrel } = await setUpSquad(installApp, BACKEND_HELD_SERVER);
  await kestrel.expectLiveAlarmToRing(BACKEND_HELD_SERVER);
  await rook.pressButton("It's real, I'm on it");
  await kestrel.pressButton('Silence');
  await kestrel.expectRinging(false);
  await expect(getMemberRow(rook, 'Kestrel')).toContainText(
    /Alert delivered.*No answer yet/,
  );

  await rook.pressButton('Ring again');

  await kestrel.expectRinging(true);
  await expect(rook.getButton(/^Ring again in/)).toBeDisabled();
  await rook.expectNotifications(['Smart Alarm']);
});

test('an answer from a notification, given offline, reaches the squad later', async ({
  installApp,
}) => {
  const { rook, kestrel } = await setUpSquad(installApp, BACKEND_HELD_SERVER);
  await kestrel.updatePhone({ isForeground: false });
  await kestrel.expectLiveAlarmToRing(BACKEND_HELD_SERVER);
  await kestrel.setOffline(true);
  await kestrel.getNotificationCard().getByText("Can't come").click();
  await kestrel.expectRinging(false);

  await kestrel.setOffline(false);

  await expect(getMemberRow(rook, 'Kestrel')).toContainText("Can't come");
});

test('a removed member loses the squad at once and gets no more of its alarms', async ({
  installApp,
  database,
}) => {
  const { rook, kestrel } = await setUpSquad(installApp, BACKEND_HELD_SERVER);

  await rook.pressButton('Squad settings');
  await rook.pressButton('Remove Kestrel');
  await rook.confirmSheet('Remove');

  await expect(kestrel.getButton('Join with a code')).toBeVisible();
  await rook.expectLiveAlarmToRing(BACKEND_HELD_SERVER);
  await expect.poll(() => database.readTable('raid_alarms')).toHaveLength(1);
  await postWebhookAlarm(await kestrel.copyWebhookUrl(), 'Later alarm');
  await kestrel.expectNotifications(['Later alarm']);
});
