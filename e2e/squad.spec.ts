import { expect, test } from './support/fixtures';
import { openMap, openMarkerEditor, tapMarker } from './support/maps';
import { BACKEND_HELD_SERVER, PHONE_HELD_SERVER } from './support/Simulator';
import {
  getMemberRow,
  joinSquad,
  seedMembership,
  seedSquad,
} from './support/squads';

/** Rook has paired the alarm of `server`, and Kestrel has no game sign-in. */
async function setUpSquad(installApp, server) {
  const rook = await installApp();
  await rook.setUpAlarm(server, 'Rook');
  const inviteCode = await seedSquad(rook, 'Rook');
  const kestrel = await installApp();
  await kestrel.continueWithoutSteam();
  await seedMembership(kestrel, inviteCode, 'Kestrel');
  return { rook, kestrel, inviteCode };
}

test('an alarm that two phones see notifies each of three members once', async ({
  installApp,
  simulator,
}) => {
  const server = PHONE_HELD_SERVER;
  const { rook, kestrel, inviteCode } = await setUpSquad(installApp, server);
  const moss = await installApp();
  await moss.setUpAlarm(server, 'Moss');
  await joinSquad(moss, inviteCode, 'Moss');

  await simulator.triggerAlarm(server);

  // The title arrives last, with the copy from the notification history.
  for (const app of [rook, moss, kestrel]) {
    await expect(app.getHeading(server.alarmTitle)).toBeVisible();
  }
  for (const app of [rook, moss, kestrel]) {
    await app.expectRinging(true);
    expect(await app.getNotifications()).toHaveLength(1);
  }
});

test("a backend-held alarm alerts the squad while its owner's phone is off", async ({
  installApp,
}) => {
  const { rook, kestrel } = await setUpSquad(installApp, BACKEND_HELD_SERVER);

  await rook.kill();

  await kestrel.expectLiveAlarmToRing(BACKEND_HELD_SERVER);
  await kestrel.pressButton("It's real, I'm on it");
  await expect(getMemberRow(kestrel, 'Rook')).toContainText('Not delivered');
});

test('Ring alerts a member who has not answered, once a minute', async ({
  installApp,
}) => {
  const { rook, kestrel } = await setUpSquad(installApp, BACKEND_HELD_SERVER);
  await kestrel.expectLiveAlarmToRing(BACKEND_HELD_SERVER);
  await rook.pressButton("It's real, I'm on it");
  await kestrel.pressButton('Silence');
  await kestrel.expectRinging(false);
  await expect(getMemberRow(rook, 'Kestrel')).toContainText('Rang, no answer');

  await rook.pressButton('Ring Kestrel');

  await kestrel.expectRinging(true);
  await expect(rook.getButton('Ring Kestrel')).toBeDisabled();
  await rook.expectNotifications(['Smart Alarm']);
});

test('a response from a notification, given offline, reaches the squad later', async ({
  installApp,
}) => {
  const { rook, kestrel } = await setUpSquad(installApp, BACKEND_HELD_SERVER);
  await kestrel.updatePhone({ isForeground: false });
  await kestrel.expectLiveAlarmToRing(BACKEND_HELD_SERVER);
  await kestrel.setOffline(true);
  await kestrel.getNotificationCard().getByText("Can't come").click();
  await kestrel.expectRinging(false);

  await kestrel.setOffline(false);

  await expect(rook.getText("Kestrel can't come")).toBeVisible();
});

test('a drill rings the squad and shows who answered', async ({
  installApp,
}) => {
  const { rook, kestrel } = await setUpSquad(installApp, BACKEND_HELD_SERVER);
  await rook.openTab('Squad');
  await expect(rook.getHeading('2 of 2 will wake up')).toBeVisible();

  await rook.pressButton('Run a drill');
  await rook.confirmSheet('Start the drill');
  await kestrel.expectRinging(true);
  await expect(getMemberRow(rook, 'Kestrel')).toContainText('Ringing');
  await kestrel.pressButton("I'm awake");

  await expect(rook.getHeading('1 of 1 answered')).toBeVisible();
  await kestrel.expectRinging(false);
});

test("a shared marker is on a member's Map, who cannot edit it", async ({
  installApp,
}) => {
  const server = BACKEND_HELD_SERVER;
  const rook = await installApp();
  await rook.signIn('Rook');
  await rook.pairServer(server);
  const moss = await installApp();
  await moss.signIn('Moss');
  await moss.pairServer(server);
  await seedMembership(moss, await seedSquad(rook, 'Rook'), 'Moss');
  for (const app of [rook, moss]) {
    await openMap(app, server);
  }

  await openMarkerEditor(rook, 'Roof campers');
  await rook.getSwitch('Share with squad').click();
  await rook.confirmSheet('Save');

  await tapMarker(moss, 'Roof campers, Rook');
  await expect(moss.getText('Only Rook can change')).toBeVisible();
  await expect(moss.getButton('Edit marker')).toBeHidden();
});
