import { expect, test } from './support/fixtures';
import { recordTraffic } from './support/recordTraffic';
import {
  BACKEND_HELD_SERVER,
  GAME_SERVERS,
  PHONE_HELD_SERVER,
} from './support/Simulator';
import { postWebhookAlarm } from './support/webhook';

for (const server of GAME_SERVERS) {
  test(`a ${server.holder}-held server that refuses the token is rejected until it is paired again`, async ({
    app,
    simulator,
  }) => {
    await app.setUpAlarm(server);
    await app.pressRow(server.name);
    await app.pressButton('Disconnect');
    await simulator.expectAlarmSubscribers(server, 0);
    await simulator.controlServer(server, 'refuse-token');

    await app.pressButton('Connect');
    await app.expectState('Token rejected');
    await expect(app.getText(/choose Pair again/)).toBeVisible();
    await app.expectNotifications(['Token rejected']);

    await simulator.controlServer(server, 'pair');
    await app.expectState('Live');
    await app.expectLiveAlarmToRing(server);
  });
}

test('an expired companion token is renewed by signing in again', async ({
  app,
  simulator,
}) => {
  await app.setUpAlarm(PHONE_HELD_SERVER);
  await app.pressRow(PHONE_HELD_SERVER.name);

  await simulator.sendControl('account/expire-token');
  await app.expectNotifications(['Sign-in needed']);

  await app.pressButton('Sign in again');
  await app.completeSteamLogin('Rook');
  await app.expectState('Live');
  await app.expectLiveAlarmToRing(PHONE_HELD_SERVER);
});

test('a refused session is replaced by a new account that has the same pairings', async ({
  app,
  backend,
}) => {
  await app.setUpAlarm(BACKEND_HELD_SERVER);
  await app.pressRow(BACKEND_HELD_SERVER.name);
  const { sessionToken } = await app.getUser();

  await fetch(`${backend.url}/account`, {
    method: 'DELETE',
    headers: { Authorization: `Bearer ${sessionToken}` },
  });
  await app.expectNotifications(['Account rejected']);

  await app.pressButton('Sign in again');
  await app.completeSteamLogin('Rook');
  await app.expectState('Live');
  await app.expectLiveAlarmToRing(BACKEND_HELD_SERVER);
});

test('a locked account sends nothing to Facepunch, even after a restart', async ({
  app,
  simulator,
}) => {
  await app.setUpAlarm(PHONE_HELD_SERVER);
  await simulator.sendControl('account/lock');
  await app.expectNotifications(['Rust+ is locked']);
  const webhookUrl = await app.copyWebhookUrl();
  const companionTraffic = await recordTraffic(app.page, simulator.url);

  await app.launch();
  await app.pressButton('Check for pairing requests');
  await app.pressRow(PHONE_HELD_SERVER.name);
  await app.expectState('Rust+ is locked');
  await postWebhookAlarm(webhookUrl, 'Later alarm');

  await app.expectNotifications(['Later alarm']);
  expect(companionTraffic).toEqual([]);
});
