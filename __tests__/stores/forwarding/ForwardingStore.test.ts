import { MINUTE_MS } from '../../../src/utils/durations';
import { createPairedApp } from '../../../test/createTestApp';
import { buildLogin } from '../../../test/factories';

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

it('learns on connecting of an address whose response was lost', async () => {
  const { backend, restartApp } = await createPairedApp();
  backend.account.forwarding = { host: 'push.example.com', lastResult: null };

  const { stores } = await restartApp();

  expect(stores.forwarding.isEnabled).toBe(true);
});

it('learns of the address that a delayed account merge has moved', async () => {
  const { app, backend, advanceTime, waitUntilIdle } =
    await createForwardingApp();
  await app.signOut();
  await app.completeSignIn(null);
  const restoreRoute = backend.overrideRoute('POST /account/merge', {
    status: 503,
  });
  await app.completeSignIn(buildLogin());
  await waitUntilIdle();

  restoreRoute();
  await advanceTime(MINUTE_MS);

  expect(app.account.forwarding.host).toBe('push.example.com');
});
