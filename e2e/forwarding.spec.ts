import { startReceiver } from '../server/test/support/receiver';
import { expect, test } from './support/fixtures';
import { BACKEND_HELD_SERVER } from './support/Simulator';

test('a raid is forwarded while the phone is off', async ({
  app,
  simulator,
}) => {
  const receiver = await startReceiver();
  await app.setUpAlarm(BACKEND_HELD_SERVER);
  await app.openTab('Alerts');
  await app.pressRow('Forward raids');
  await app.page.getByRole('textbox', { name: 'Address' }).fill(receiver.url);
  await app.pressButton('Save address');
  await expect(app.getText('Nothing sent yet')).toBeVisible();
  await app.kill();

  await simulator.triggerAlarm(BACKEND_HELD_SERVER);

  await expect
    .poll(() => receiver.requests)
    .toMatchObject([{ body: { title: 'Raid on Ironwood EU Main' } }]);
  receiver.close();
});
