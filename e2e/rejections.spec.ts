import { test } from './support/fixtures';
import { BACKEND_HELD_SERVER, PHONE_HELD_SERVER } from './support/Simulator';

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

test('a rejected session is replaced by a new account that has the same pairings', async ({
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
