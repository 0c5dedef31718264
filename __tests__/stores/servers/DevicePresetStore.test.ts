import { clearWipedData } from '../../../src/stores/servers/serverActions';
import { MINUTE_MS } from '../../../src/utils/durations';
import { createPairedApp } from '../../../test/createTestApp';

async function wipeServer(deviceFields) {
  const testApp = await createPairedApp({ name: 'Gate', ...deviceFields });
  const { stores, server, scheduler } = testApp;
  await testApp.advanceTime(MINUTE_MS);
  stores.servers.updateAndUploadServer(server.id, {
    wipeTime: scheduler.getTime(),
  });
  return Object.assign(testApp, {
    getPresets: (type = 'alarm') =>
      stores.pairings.devicePresets.getPresets(server.id, type),
  });
}

it("offers last wipe's devices of the same type", async () => {
  const { getPresets } = await wipeServer({ alertPriority: 'normal' });

  expect(getPresets()).toMatchObject([
    { name: 'Gate', alertPriority: 'normal' },
  ]);
  expect(getPresets('switch')).toEqual([]);
});

it('keeps them after the old devices are cleared', async () => {
  const { getPresets, stores, server } = await wipeServer();

  clearWipedData(stores, server);

  expect(getPresets()).toMatchObject([{ name: 'Gate' }]);
});

it('omits a name that a device of this wipe has', async () => {
  const { getPresets, pairDevice } = await wipeServer();

  await pairDevice({ entityId: '42', name: 'gate' });

  expect(getPresets()).toEqual([]);
});

it('does not carry a timed mute over', async () => {
  const { getPresets } = await wipeServer({ muted: true, mutedUntil: 1 });

  expect(getPresets()).toMatchObject([{ muted: false }]);
});
