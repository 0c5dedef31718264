import { createPairedApp } from '../../../test/createTestApp';

it.each([
  ['Watching 1 server', () => {}],
  ['Not connected to Ironwood EU Main', ({ game }) => game.stop()],
  ['Not connected to Breachbell', ({ backend }) => backend.setReachable(false)],
  [
    'Waiting for a network',
    ({ phone }) => phone.updateSettings({ hasNetwork: false }),
  ],
])(
  'shows "%s" in the ongoing notification',
  async (expectedText, changeState) => {
    const testApp = await createPairedApp({ route: 'companion' });

    changeState(testApp);
    await testApp.waitUntilIdle();

    expect(testApp.phone.output.serviceStatusText).toBe(expectedText);
  },
);
