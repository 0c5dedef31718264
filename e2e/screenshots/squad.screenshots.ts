import { expect, test } from '../support/fixtures';
import { BACKEND_HELD_SERVER } from '../support/Simulator';
import {
  createSquad as createSoloSquad,
  getInviteCode,
  joinSquad,
} from '../support/squads';
import { postWebhookAlarm } from '../support/webhook';
import { captureScreen } from './captureScreen';
import { createSquad, pairNamedDevices } from './sampleSetup';

async function pinSwitches(app) {
  await app.openDevices(BACKEND_HELD_SERVER);
  for (const name of ['Roof turrets', 'Compound lights']) {
    await app.pressRow(name);
    await app.getSwitch('Pin to Defences').click();
    await app.goBack();
  }
  await app.goBack(2);
}

test('squad without a membership', async ({ app }) => {
  await app.setUpAlarm(BACKEND_HELD_SERVER);
  await app.openTab('Squad');
  await captureScreen(app, 'squad-empty');
  await app.pressButton('Join with a code');
  await app.pressButton('Join squad');
  await captureScreen(app, 'squad-join-error');
});

test('squad tab and drill', async ({ app, installApp }) => {
  await app.setUpAlarm(BACKEND_HELD_SERVER);
  await app.openTab('Squad');
  await createSquad(app, 'Night Watch', ['confirmed']);
  const inviteCode = await getInviteCode(app);
  const [bramble, wren] = [await installApp(), await installApp()];
  for (const [member, name] of [
    [bramble, 'Bramble'],
    [wren, 'Wren'],
  ]) {
    await member.continueWithoutSteam();
    await joinSquad(member, inviteCode, name);
  }
  await bramble.updatePhone({ allowsNotifications: false });
  await bramble.openTab('Servers');
  await wren.kill();
  await expect(app.getHeading('2 of 4 will wake up')).toBeVisible();
  await captureScreen(app, 'squad');
  await bramble.updatePhone({ allowsNotifications: true });

  await app.pressButton('Run a drill');
  await app.confirmSheet('Start the drill');
  await expect(bramble.getButton("I'm awake")).toBeVisible();
  await captureScreen(bramble, 'drill-ringing');
  await expect(app.getHeading('1 of 3 answered')).toBeVisible();
  await captureScreen(app, 'drill');

  await app.goBack();
  await app.pressButton('Squad settings');
  await captureScreen(app, 'squad-settings');
  await app.pressButton('Remove Bramble');
  await app.confirmSheet('Remove');
  await bramble.goBack();
  await bramble.openTab('Squad');
  await expect(bramble.getText("You're no longer in")).toBeVisible();
  await captureScreen(bramble, 'squad-removed');

  await app.goBack();
  await app.setOffline(true);
  await expect(app.getText("You're offline")).toBeVisible();
  await captureScreen(app, 'squad-offline');
});

test('squad before a failed account merge is retried', async ({ app }) => {
  await app.signIn();
  await createSoloSquad(app, 'Rook');
  await app.signOut();
  await app.continueWithoutSteam();
  await app.page.route('**/account/merge', (route) => route.abort());
  await app.signIn();
  await app.openTab('Squad');
  await expect(app.getText('Moving your squad')).toBeVisible();
  await captureScreen(app, 'squad-merge-pending');
});

test('raid with a squad', async ({ app, simulator }) => {
  await app.signIn();
  await pairNamedDevices(app);
  await pinSwitches(app);
  await app.openTab('Squad');
  await createSquad(app, 'Night Shift', ['confirmed', 'unavailable', 'none']);
  await simulator.controlDevice(BACKEND_HELD_SERVER, 'gate-sensor', 'trigger');
  await simulator.sendPluginAlarm(BACKEND_HELD_SERVER, 'North wall');
  await simulator.triggerAlarm(BACKEND_HELD_SERVER);
  await expect(app.getText("can't come · 1 ringing")).toBeVisible();
  await captureScreen(app, 'raid-squad');
  await app.pressButton("It's real, I'm on it");
  await expect(app.getText('Turn all on')).toBeVisible();
  await captureScreen(app, 'raid-answered');
  await app.getField('Note for the squad').fill('North side, 4 of them');
  await app.pressButton('Send the note');
  await app.pressButton('Timeline');
  await captureScreen(app, 'raid-timeline');
});

test('Ring for a teammate whose alarms are off', async ({
  app,
  installApp,
}) => {
  await app.setUpAlarm(BACKEND_HELD_SERVER);
  const inviteCode = await createSoloSquad(app, 'Rook');
  const wren = await installApp();
  await wren.setUpAlarm(BACKEND_HELD_SERVER, 'Moss');
  await wren.pressRow(BACKEND_HELD_SERVER.name);
  await wren.getSwitch('Alarms').click();
  await wren.goBack();
  await joinSquad(wren, inviteCode, 'Wren');
  await app.simulator.triggerAlarm(BACKEND_HELD_SERVER);
  await app.pressButton("It's real, I'm on it");
  await app.pressButton('Ring Wren');
  await expect(app.getText("Didn't ring")).toBeVisible();
  await captureScreen(app, 'raid-ring-silenced');
});

test('a destroyed alarm', async ({ app, simulator }) => {
  await app.signIn();
  await pairNamedDevices(app);
  await simulator.controlDevice(BACKEND_HELD_SERVER, 'gate-sensor', 'trigger');
  await simulator.controlDevice(BACKEND_HELD_SERVER, 'gate-sensor', 'destroy');
  // The connection reads the device again 30 s after its trip, three times.
  await expect(app.getText('Destroyed').first()).toBeVisible({
    timeout: 120_000,
  });
  await captureScreen(app, 'raid-destroyed');
});

test('a shared alert link', async ({ app }) => {
  await app.continueWithoutSteam();
  await createSoloSquad(app, 'Rook');
  await app.openTab('Alerts');
  await app.pressRow('Alert link');
  await app.getSwitch('Share with squad').click();
  await captureScreen(app, 'alert-link-shared');
  await app.pressButton('Copy link');
  await postWebhookAlarm((await app.getPhoneOutput()).clipboardText, 'Gate');
  await app.pressButton('False alarm');
  await app.launch();
  await app.openTab('Squad');
  await expect(app.getText('Alarms come only through')).toBeVisible();
  await captureScreen(app, 'squad-alert-link');
});
