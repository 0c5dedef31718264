import { expect, test } from './support/fixtures';
import { performDrag } from './support/gestures';
import { expectCentered, setUpMap } from './support/maps';
import { BACKEND_HELD_SERVER as SERVER } from './support/Simulator';

test('tapping a member opens the Map centred on them', async ({ app }) => {
  await app.signIn();
  await app.pairServer(SERVER);
  await app.pressRow(SERVER.name);
  await app.pressRow('Team');

  await app.pressRow('Kestrel');

  await expectCentered(app, 'Kestrel, dead');
});

test('an open Map centres on the same member again', async ({ app }) => {
  await setUpMap(app, SERVER);

  for (let index = 0; index < 2; index += 1) {
    await performDrag(app.page, { x: 30, y: 200 }, { x: 200 });
    await app.pressButton('Team · 3 online');
    await app.pressRow('Kestrel');

    await expectCentered(app, 'Kestrel, dead');
  }
});

test('a member who played and died while no screen watched is shown so', async ({
  app,
  simulator,
}) => {
  const steamId = '76561198000000045';
  await app.signIn();
  await app.pairServer(SERVER);
  await app.expectState('Live');
  for (const [action, state] of [
    ['member-online', { isOnline: true }],
    ['member-online', { isOnline: false }],
    ['member-alive', { isAlive: false }],
  ]) {
    await simulator.controlServer(SERVER, action, { steamId, ...state });
  }

  await app.pressRow(SERVER.name);
  await app.pressRow('Team');

  await expect(app.getRow('Bramble')).toContainText(/Last seen just now.*Dead/);
});
