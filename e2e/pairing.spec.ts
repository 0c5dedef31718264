import { expect, test } from './support/fixtures';
import {
  BACKEND_HELD_SERVER,
  GAME_SERVERS,
  PHONE_HELD_SERVER,
} from './support/Simulator';

/** On loopback, "Connecting" is too brief to be found by polling. */
function recordStateLabels(page) {
  return page.evaluateHandle(() => {
    const labels = new Set();
    new MutationObserver(() => {
      for (const { textContent } of document.querySelectorAll('button div')) {
        if (
          /^(Connecting|Live|Offline|Rejected|Disconnected)$/.test(textContent)
        ) {
          labels.add(textContent);
        }
      }
    }).observe(document.body, {
      subtree: true,
      childList: true,
      characterData: true,
    });
    return labels;
  });
}

for (const server of GAME_SERVERS) {
  test(`an accepted ${server.holder}-held server is connecting and then live`, async ({
    app,
    simulator,
  }) => {
    await app.signIn();
    const stateLabels = await recordStateLabels(app.page);

    await app.pairServer(server);

    await expect(app.getRow(server.name)).toContainText('Live');
    expect(await stateLabels.evaluate((labels) => [...labels])).toEqual([
      'Connecting',
      'Live',
    ]);
    expect(await simulator.getServer(server)).toMatchObject(
      server.socketCounts,
    );
  });
}

test('several requests are offered one after another', async ({
  app,
  simulator,
}) => {
  await app.signIn();
  await simulator.controlServer(BACKEND_HELD_SERVER, 'pair');
  await simulator.controlServer(PHONE_HELD_SERVER, 'pair');
  await expect(app.getText('1 more')).toBeVisible();

  for (const { name } of GAME_SERVERS) {
    await expect(app.getHeading(name)).toBeVisible();
    await app.pressButton('Accept');
  }

  await expect(app.getRow(BACKEND_HELD_SERVER.name)).toBeVisible();
  await expect(app.getRow(PHONE_HELD_SERVER.name)).toBeVisible();
});

test('a declined request does not return after a restart', async ({
  app,
  simulator,
}) => {
  await app.signIn();
  await simulator.controlServer(BACKEND_HELD_SERVER, 'pair');
  await app.confirmSheet('Decline');

  await app.launch();
  await app.pairServer(PHONE_HELD_SERVER);

  await expect(app.getRow(PHONE_HELD_SERVER.name)).toContainText('Live');
  await expect(app.getText(BACKEND_HELD_SERVER.name)).toBeHidden();
});
