import { MINUTE_MS } from '../../../src/utils/durations';
import { createListeningApp, enableListener } from '../../../test/companionApp';
import { createPairedApp } from '../../../test/createTestApp';
import { readReadiness } from './support';

function findListenerCheck(testApp) {
  return readReadiness(testApp).gameChecks.find(
    ({ title }) => title === 'Rust+ app alerts',
  );
}

async function revokeAccess({ phone, waitUntilIdle }) {
  phone.updateSettings({ allowsNotificationAccess: false });
  await waitUntilIdle();
}

it('offers the listener to a signed-in player, without affecting the verdict', async () => {
  expect(findListenerCheck(await createPairedApp())).toMatchObject({
    status: 'info',
    fix: { type: 'openNotificationListener' },
  });
});

it('offers nothing in a build without the listener', async () => {
  const phone = { declaresNotificationListener: false };

  expect(findListenerCheck(await createPairedApp({ phone }))).toBeUndefined();
});

it('notes revoked access beside a working pairing', async () => {
  const testApp = await enableListener(await createPairedApp());

  await revokeAccess(testApp);

  expect(findListenerCheck(testApp)).toMatchObject({
    status: 'info',
    detail: expect.stringContaining('was turned off'),
  });
});

it('can ring on the listener alone until access is revoked', async () => {
  const testApp = await createListeningApp();
  await testApp.postNotification();
  await testApp.advanceTime(11 * MINUTE_MS);
  expect(readReadiness(testApp).readinessStatus).toBe('wipeUnknown');

  await revokeAccess(testApp);

  expect(readReadiness(testApp).readinessStatus).toBe('failed');
});
