import { expect, test } from './support/fixtures';

test('a fresh install shows only Welcome with the independence notice', async ({
  app,
}) => {
  await expect(
    app.getText(/independent fan companion.*Not affiliated/),
  ).toBeVisible();
  await expect(app.page.getByRole('button')).toHaveText(['Sign in']);
  await expect(app.page.getByRole('tab')).toHaveCount(0);
});

test('a sign-in leads to Servers with the pairing hint', async ({ app }) => {
  await app.signInThroughLoginPage();

  await expect(app.getHeading('No servers yet.')).toBeVisible();
  await expect(
    app.getText('In the game, open the companion menu and choose Pair.'),
  ).toBeVisible();
});

test('the lock warning precedes the login page and can be cancelled', async ({
  app,
}) => {
  await app.pressButton('Sign in');
  await expect(app.getText(/locked Rust\+ for about a day/)).toBeVisible();
  await expect(app.page.getByTitle('Login page')).toBeHidden();

  await app.pressButton('Cancel');

  await expect(app.getHeading('Breachbell')).toBeVisible();
});

test('cancelling the login page returns to Welcome and leaves no account', async ({
  app,
  database,
}) => {
  await app.pressButton('Sign in');
  await app.pressButton('Continue to Steam');
  await expect(app.page.getByTitle('Login page')).toBeVisible();
  expect(await database.readTable('accounts')).toHaveLength(1);

  await app.pressButton('Cancel');

  await expect(app.getHeading('Breachbell')).toBeVisible();
  await expect.poll(() => database.readTable('accounts')).toEqual([]);
});

test('an abandoned sign-in is explained and can be tried again', async ({
  app,
}) => {
  await app.pressButton('Sign in');
  await app.pressButton('Continue to Steam');
  await app.submitLoginPage('Abandon sign-in');
  await expect(app.getHeading("You're not signed in.")).toBeVisible();

  await app.pressButton('Try again');
  await app.submitLoginPage('Sign in as Rook');

  await expect(app.getHeading('No servers yet.')).toBeVisible();
});

test('a sign-in fails with a message until the backend is reachable', async ({
  app,
  backend,
}) => {
  await backend.stop();
  await app.pressButton('Sign in');
  await app.pressButton('Continue to Steam');
  await expect(app.getText(/Can't reach Breachbell/)).toBeVisible();

  await backend.start();
  await app.completeSteamLogin('Rook');

  await expect(app.getHeading('No servers yet.')).toBeVisible();
});
