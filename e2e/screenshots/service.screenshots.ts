import { expect, test } from '../support/fixtures';
import { createSquad } from '../support/squads';
import { captureScreen } from './captureScreen';

const ADDRESS_FIELD = 'Address or invite link';

async function captureWithText(app, text, screenName) {
  await expect(app.getText(text)).toBeVisible();
  await captureScreen(app, screenName);
}

test('service address', async ({ app, backend }) => {
  await app.launch({ backendUrl: '' });
  await app.pressButton('Sign in');
  await captureWithText(app, 'Which service', 'service-address');
  await app.getField(ADDRESS_FIELD).fill('raids,example');
  await app.pressButton('Continue');
  await captureWithText(app, "isn't an address", 'service-address-error');
  backend.config.SIGNUP_KEY = 'night shift 2027';
  await backend.stop();
  await backend.start();
  await app.getField(ADDRESS_FIELD).fill(backend.url);
  await app.pressButton('Continue');
  await app.pressButton('Continue without Steam');
  await captureWithText(app, 'This service is private', 'service-key');
  await app.getField('Key or invite code').fill('Night Shift 2027 ');
  await app.pressButton('Use key');
  await app.expectTabBar();
});

test('invite', async ({ installApp }) => {
  const rook = await installApp();
  await rook.signIn();
  await createSquad(rook, 'Rook');
  await rook.pressButton('Invite');
  await captureWithText(rook, 'Anyone with this link', 'invite-sheet');
  await rook.pressButton('Copy link');
  const link = (await rook.getPhoneOutput()).clipboardText;
  const kestrel = await installApp();
  await kestrel.page.goto(link);
  await captureScreen(kestrel, 'invite-page');

  await kestrel.launch();
  await kestrel.openLink('https://raids.example.com/invite#ABCD-2345-EFGH');
  await kestrel.getField('Your name').fill('Kestrel');
  await captureScreen(kestrel, 'invitation');
  await kestrel.openLink(link.replace(/#.*/, '#ABCD-2345-EFGH'));
  await kestrel.getField('Your name').fill('Kestrel');
  await kestrel.pressButton('Join squad');
  await captureWithText(kestrel, 'has expired', 'invitation-expired');

  await rook.launch();
  await rook.openLink(link);
  await captureWithText(rook, 'your own squad', 'invitation-member');
  await rook.openLink('https://raids.example.com/invite#ABCD-2345-EFGH');
  await rook.getField('Your name').fill('Rook');
  await rook.pressButton('Join squad');
  await captureWithText(rook, 'stay behind', 'invitation-move');
});

test('another Steam account', async ({ app }) => {
  await app.signIn('Rook');
  await app.openTab('Account');
  await app.pressButton('Renew');
  await app.completeSteamLogin('Moss');
  await captureWithText(app, 'Switch player?', 'sign-in-other-player');
});
