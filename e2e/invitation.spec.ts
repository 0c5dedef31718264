import { expect, test } from './support/fixtures';
import { BACKEND_HELD_SERVER } from './support/Simulator';
import { createSquad } from './support/squads';

test('an invite link makes a new phone ring for the squad', async ({
  installApp,
}) => {
  const server = BACKEND_HELD_SERVER;
  const rook = await installApp();
  await rook.setUpAlarm(server, 'Rook');
  await createSquad(rook, 'Rook');
  await rook.pressButton('Invite');
  await rook.pressButton('Copy link');
  const kestrel = await installApp();
  await kestrel.page.goto((await rook.getPhoneOutput()).clipboardText);
  const appLink = await kestrel.page
    .getByRole('link', { name: 'Open in Breachbell' })
    .getAttribute('href');

  await kestrel.launch({ backendUrl: '' });
  await kestrel.openLink(appLink);
  await kestrel.getField('Your name').fill('Kestrel');
  await kestrel.pressButton('Join squad');
  await expect(kestrel.getText("You've joined the squad")).toBeVisible();

  await kestrel.expectLiveAlarmToRing(server);
});
