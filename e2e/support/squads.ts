import { expect } from '@playwright/test';

const INVITE_CODE_PATTERN = /^\w{4}-\w{4}-\w{4}$/;

async function openSquad(app) {
  await app.openTab('Account');
  await app.pressRow('Squad');
}

/** Returns the invite code, and leaves the app on the Squad screen. */
export async function createSquad(app, displayName) {
  await openSquad(app);
  await app.pressButton('Create a squad');
  await app.getField('Squad name').fill('Night Watch');
  await app.getField('Your name').fill(displayName);
  await app.pressButton('Create squad');
  return app.getText(INVITE_CODE_PATTERN).textContent();
}

/** Leaves the app on the Squad screen. */
export async function joinSquad(app, inviteCode, displayName) {
  await openSquad(app);
  await app.pressButton('Join with a code');
  await app.getField('Invite code').fill(inviteCode);
  await app.getField('Your name').fill(displayName);
  await app.pressButton('Join squad');
  await expect(app.getHeading('Night Watch')).toBeVisible();
}

/** Returns a member's row among the responses to a raid. */
export function getMemberRow(app, displayName) {
  return app.getText(displayName, { exact: true }).first().locator('../..');
}
