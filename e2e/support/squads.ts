import { expect } from '@playwright/test';

export function getInviteCode(app) {
  return app.frame.evaluate(
    () => window.preview.app.account.squad.squad.inviteCode,
  );
}

/** Returns the invite code, and leaves the app on the Squad screen. */
export async function createSquad(app, displayName) {
  await app.openTab('Squad');
  await app.pressButton('Create a squad');
  await app.getField('Squad name').fill('Night Watch');
  await app.getField('Your name').fill(displayName);
  await app.pressButton('Create squad');
  await expect(app.getHeading('Night Watch')).toBeVisible();
  return getInviteCode(app);
}

/** Leaves the app on the Squad screen. */
export async function joinSquad(app, inviteCode, displayName) {
  await app.openTab('Squad');
  await app.pressButton('Join with a code');
  await app.getField('Invite code').fill(inviteCode);
  await app.getField('Your name').fill(displayName);
  await app.pressButton('Join squad');
  await expect(app.getHeading('Night Watch')).toBeVisible();
}

/** Seeds the state after "Create squad". Returns the invite code. */
export async function seedSquad(app, displayName) {
  await app.frame.evaluate(
    (input) => {
      const { squad } = window.preview.app.account;
      squad.shareServersExcept([]);
      return squad.createSquad(input);
    },
    { name: 'Night Watch', displayName },
  );
  return getInviteCode(app);
}

/** Seeds the state after "Join squad". */
export function seedMembership(app, inviteCode, displayName) {
  return app.frame.evaluate(
    (input) => {
      const { squad } = window.preview.app.account;
      squad.shareServersExcept([]);
      return squad.joinSquad(input);
    },
    { inviteCode, displayName },
  );
}

/** Returns a member's row among the responses to a raid. */
export function getMemberRow(app, displayName) {
  return app.getText(displayName, { exact: true }).first().locator('../..');
}
