import { expect, test } from './support/fixtures';
import { performDrag } from './support/gestures';
import { expectCentered, restartOffline } from './support/maps';
import { BACKEND_HELD_SERVER, PHONE_HELD_SERVER } from './support/Simulator';
import { createSquad } from './support/squads';

async function openTeam(app, server) {
  await app.pressRow(server.name);
  await app.pressRow('Team');
  await expect(app.getRow('You')).toBeVisible();
}

test('a phone-held connection lists the team', async ({ app }) => {
  await app.signIn();
  await app.pairServer(PHONE_HELD_SERVER);

  await openTeam(app, PHONE_HELD_SERVER);

  await expect(app.getRow('You')).toContainText('Online');
  await expect(app.getRow('Moss')).toContainText('Offline');
});

test.describe('on a backend-held connection', () => {
  test.beforeEach(async ({ app }) => {
    await app.signIn();
    await app.pairServer(BACKEND_HELD_SERVER);
    await openTeam(app, BACKEND_HELD_SERVER);
  });

  test('each member has a grid cell and a status', async ({ app }) => {
    await expect(app.getHeading('Online · 3')).toBeVisible();
    await expect(app.getHeading('Offline · 2')).toBeVisible();
    await expect(app.getRow('You')).toContainText(/L8 · Leader.*Online/);
    await expect(app.getRow('Moss')).toContainText('P11 · Alive for 2 h');
    await expect(app.getRow('Kestrel')).toContainText(/M16 · Died.*Dead/);
    await expect(app.getRow('Bramble')).toContainText(
      'N10 · Not seen online yet',
    );
  });

  test('tapping a member centres the Map on them', async ({ app }) => {
    await app.pressRow('Kestrel');

    await expectCentered(app, 'Kestrel, dead');
  });

  test('an open Map centres on the same member again', async ({ app }) => {
    await app.goBack();
    await app.pressRow('Map');

    for (let index = 0; index < 2; index += 1) {
      await performDrag(app.page, { x: 30, y: 200 }, { x: 200 });
      await app.pressButton('Team · 3 online');
      await app.pressRow('Kestrel');

      await expectCentered(app, 'Kestrel, dead');
    }
  });

  test('switching between Team and Map adds no screens', async ({ app }) => {
    for (let index = 0; index < 3; index += 1) {
      await app.pressRow('Kestrel');
      await app.pressButton('Team · 3 online');
    }

    await app.goBack();

    await expect(app.getButton('Server options')).toBeVisible();
  });

  test('the saved team shows its age after an offline start', async ({
    app,
  }) => {
    await restartOffline(app);

    await openTeam(app, BACKEND_HELD_SERVER);

    await expect(app.getText(/^Offline · Saved \w+, \d\d:\d\d$/)).toBeVisible();
    await expect(app.getRow('Moss')).toContainText('Last seen');
  });

  test('the Squad card shares the invite code', async ({ app }) => {
    await app.goBack(2);
    const inviteCode = await createSquad(app, 'Rook');
    await app.launch();
    await openTeam(app, BACKEND_HELD_SERVER);

    await app.pressButton('Invite a teammate');

    expect((await app.getPhoneOutput()).clipboardText).toContain(inviteCode);
  });
});
