import { expect, test } from '../support/fixtures';
import { BACKEND_HELD_SERVER as SERVER } from '../support/Simulator';
import { createSquad } from '../support/squads';
import { captureScreen } from './captureScreen';

async function captureState(app, text, screenName) {
  await expect(app.getText(text).first()).toBeVisible();
  await captureScreen(app, screenName);
}

test('Rust+ app alerts', async ({ app, simulator }) => {
  await app.updatePhone({ isCompanionAppInstalled: false });
  await app.pressButton('Sign in');
  await app.pressButton("Use the Rust+ app's alerts");
  await captureState(app, 'Three steps left', 'listener-not-installed');
  await app.pressButton('Get Rust+');
  await captureState(app, 'Two steps left', 'listener-setup');
  await app.pressButton('Show me how to unlock it');
  await captureState(app, 'Unlock the switch', 'listener-restricted');
  await app.confirmSheet('Open App info');
  await app.pressButton('Allow notification access');
  await captureState(app, 'Waiting for the first alarm', 'listener-waiting');
  await simulator.controlDevice(SERVER, SERVER.alarmKey, 'pair');
  await simulator.triggerAlarm(SERVER);
  await app.pressButton('False alarm');
  await app.launch();
  await captureState(app, 'Through Rust+', 'listener-servers');
  await app.pressRow('Rings unless the server wiped');
  await captureState(app, "Can't see a wipe", 'readiness-wipe-unknown');
  await app.goBack();
  await app.openTab('Alerts');
  await app.pressRow('Bedside mode');
  await captureState(app, 'on its charger', 'bedside-mode-wipe-unknown');
  await app.pressButton('Exit Bedside mode');
  await app.openTab('Servers');
  await app.pressRow(SERVER.name);
  await captureState(app, 'Needs the Steam sign-in', 'listener-server');
  await app.pressRow('Map');
  await captureState(app, 'Map and team need', 'listener-map');
  await app.goBack();
  await app.pressRow('Devices');
  await captureState(app, 'Switches and monitors need', 'listener-devices');
  await app.goBack(2);
  await app.pressRow('Rust+ app alerts');
  await captureState(app, 'Working', 'listener-working');
  await app.updatePhone({ allowsNotificationAccess: false });
  await captureState(app, 'Access is off', 'listener-revoked');
});

test('private test', async ({ app, simulator }) => {
  await app.setUpAlarm(SERVER);
  await app.pairDevice(SERVER, SERVER.secondAlarmKey);
  await app.pressRow(SERVER.name);
  await app.pressRow('Test in the game');
  await simulator.triggerAlarm(SERVER);
  await captureState(app, '1 of 2 arrived', 'alarm-test');
  await simulator.triggerAlarm(SERVER);
  await app.pressButton('Close');
  await captureState(app, 'A raid is under way', 'alarm-test-raid');
});

test('private test by title, in a squad', async ({ app, simulator }) => {
  await app.pressButton('Sign in');
  await app.pressButton("Use the Rust+ app's alerts");
  await app.pressButton('Allow notification access');
  await simulator.controlDevice(SERVER, SERVER.alarmKey, 'pair');
  await simulator.triggerAlarm(SERVER);
  await app.pressButton('False alarm');
  await app.launch();
  await createSquad(app, 'Rook');
  await captureState(app, '1 of 1 can ring', 'squad-wipe-unknown');
  await app.openTab('Servers');
  await app.pressRow(SERVER.name);
  await app.pressRow('Test in the game');
  await simulator.triggerAlarm(SERVER, { title: 'Alarm' });
  await simulator.triggerAlarm(SERVER, { title: 'Alarm' });
  await captureState(app, 'tripped 2 times', 'alarm-test-question');
  await app.pressButton('That was me');
  await captureState(app, '2 trips arrived', 'alarm-test-by-title');
  await app.pressButton('End the test');
  await app.pressRow('Test in the game');
  await captureState(app, 'Last arrived', 'alarm-test-again');
});

test('wipe day', async ({ app, simulator }) => {
  await app.signIn();
  for (const [deviceKey, name, priority] of [
    [SERVER.alarmKey, 'Core seismic', 'Wakes me'],
    [SERVER.secondAlarmKey, 'Gate sensor', 'Notifies me'],
  ]) {
    await simulator.controlDevice(SERVER, deviceKey, 'pair');
    await app.getField('Name (optional)').fill(name);
    await app.chooseOption(priority);
    await app.acceptPairing();
  }
  await simulator.expectAlarmSubscribers(SERVER, 1);
  await simulator.controlServer(SERVER, 'wipe');
  await simulator.controlDevice(SERVER, SERVER.alarmKey, 'pair');
  await simulator.controlDevice(SERVER, SERVER.secondAlarmKey, 'pair');
  await app.chooseOption('Gate sensor');
  await captureState(app, 'Request 1 of 2', 'pairing-wipe-day');
});
