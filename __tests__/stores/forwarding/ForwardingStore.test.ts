import { createPairedApp } from '../../../test/createTestApp';

async function createForwardingApp() {
  const testApp = await createPairedApp({ route: 'companion' });
  await testApp.stores.forwarding.saveUrl('https://push.example.com/secret');
  await testApp.waitUntilIdle();
  return testApp;
}

async function triggerAlarm({ game, device, waitUntilIdle }) {
  game.triggerAlarm(device.entityId);
  await waitUntilIdle();
}

it('uploads an alarm that only the phone sees, without a squad', async () => {
  const testApp = await createForwardingApp();

  await triggerAlarm(testApp);

  expect(testApp.backend.getRequests('POST /alarms')).toHaveLength(1);
});

it('uploads "False alarm", so that the next alarm is forwarded', async () => {
  const testApp = await createForwardingApp();
  const { raids } = testApp.stores;
  await triggerAlarm(testApp);

  raids.respondToRaid(raids.ringingRaids[0].id, 'falseAlarm');
  await testApp.waitUntilIdle();

  expect(testApp.backend.getRequests('POST /squad/responses')).toMatchObject([
    { body: { response: 'falseAlarm' } },
  ]);
});

it('uploads no alarm after the address is removed', async () => {
  const testApp = await createForwardingApp();
  await testApp.stores.forwarding.removeUrl();

  await triggerAlarm(testApp);

  expect(testApp.backend.getRequests('POST /alarms')).toEqual([]);
});

it('learns on connecting that the backend has lost the address', async () => {
  const { backend, restartApp } = await createForwardingApp();
  backend.account.forwarding = null;

  const { stores } = await restartApp();

  expect(stores.forwarding.isEnabled).toBe(false);
});
