import { expect, test } from '../support/fixtures';
import { captureScreen } from './captureScreen';

test('sign-in', async ({ app, backend }) => {
  await captureScreen(app, 'welcome');
  await app.pressButton('Sign in');
  await captureScreen(app, 'sign-in');
  await app.pressButton('Continue to Steam');
  const loginPage = app.page.frameLocator('[title="Login page"]');
  await loginPage.getByText('Continue', { exact: true }).click();
  await captureScreen(app, 'sign-in-browser');
  await backend.stop();
  await app.launch();
  await app.pressButton('Sign in');
  await app.pressButton('Continue to Steam');
  await expect(app.getText("Can't reach Breachbell")).toBeVisible();
  await captureScreen(app, 'sign-in-error');
});

test('account', async ({ app, backend }) => {
  await app.signIn();
  await app.openTab('Account');
  await captureScreen(app, 'account');
  await app.pressRow('What we store');
  await captureScreen(app, 'account-stored-data');
  await app.pressButton('Back');
  await app.pressRow('Delete my data');
  await captureScreen(app, 'account-delete');
  await backend.stop();
  await app.pressButton('Delete');
  await expect(app.getText('This phone is erased')).toBeVisible();
  await captureScreen(app, 'welcome-deletion-pending');
});

test('account without Steam', async ({ app }) => {
  await app.continueWithoutSteam();
  await captureScreen(app, 'servers-without-steam');
  await app.pressRow('You might miss a raid');
  await captureScreen(app, 'readiness-without-steam');
  await app.pressButton('Back');
  await app.openTab('Account');
  await captureScreen(app, 'account-without-steam');
});
