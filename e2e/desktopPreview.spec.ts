import { expect, test } from './support/fixtures';
import { BACKEND_HELD_SERVER } from './support/Simulator';
import { seedSquad } from './support/squads';

test.use({
  viewport: { width: 1280, height: 800 },
  isMobile: false,
  hasTouch: false,
  reusesPages: false,
});

function getControlPage(app) {
  return app.page.frameLocator('[title="Simulator"]');
}

/** Waits until the control page suggests the step `name`, and clicks it. */
async function clickCurrentStep(app, name) {
  await getControlPage(app)
    .locator('[aria-current="step"]')
    .getByRole('button', { name })
    .click();
}

test('a newcomer gets a first alarm by following the control page', async ({
  app,
}) => {
  await app.signInThroughLoginPage();
  await clickCurrentStep(app, 'Pair server');
  await app.acceptPairing();
  await clickCurrentStep(app, 'Pair alarm');
  await app.acceptPairing();

  await clickCurrentStep(app, 'Trigger alarm');

  await expect(app.getNotificationCard()).toBeInViewport();
  await app.pressButton('Close');
  await expect(await app.openHistory('Raids')).toHaveText([/Core seismic/]);
});

test('a teammate from the control page joins the squad and answers', async ({
  app,
  simulator,
}) => {
  await app.setUpAlarm(BACKEND_HELD_SERVER);
  const controlPage = getControlPage(app);
  await controlPage
    .getByLabel('Invite code')
    .fill(await seedSquad(app, 'Rook'));
  await controlPage.getByLabel('Answer to a raid').selectOption("Can't come");
  await controlPage.getByRole('button', { name: 'Add teammate' }).click();
  await app.openTab('Squad');
  await expect(app.getText('Moss', { exact: true }).first()).toBeVisible();

  await simulator.triggerAlarm(BACKEND_HELD_SERVER);

  await expect(app.getText("Moss can't come")).toBeVisible();
});
