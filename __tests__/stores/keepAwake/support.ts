import { createPairedApp } from '../../../test/createTestApp';

/** A paired iPhone in Bedside mode. An `ambientSound` of `null` is "Screen only". */
export async function createKeepAwakeApp(ambientSound, options) {
  const testApp = await createPairedApp({
    ...options,
    phone: { isIphone: true },
  });
  testApp.stores.keepAwake.updateSettings({ ambientSound });
  testApp.stores.keepAwake.setActive(true);
  await testApp.waitUntilIdle();
  return Object.assign(testApp, {
    updatePhone(changes) {
      testApp.phone.updateSettings(changes);
      return testApp.waitUntilIdle();
    },
  });
}
