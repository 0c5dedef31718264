import { MINUTE_MS } from '../../../src/utils/durations';
import { createPairedApp } from '../../../test/createTestApp';

it('subscribes again to a device that is paired again, and keeps its settings', async () => {
  const { stores, scheduler, game, device, pairDevice } = await createPairedApp(
    { name: 'Gate', muted: true },
  );
  scheduler.skipTime(MINUTE_MS);

  await pairDevice();

  expect(stores.devices.allDevices).toMatchObject([
    { id: device.id, name: 'Gate', muted: true },
  ]);
  expect(game.getRequests('getEntityInfo')).toHaveLength(2);
});

it('replaces a switch whose entity ID is paired as an alarm before the wipe is seen', async () => {
  const { stores, pairDevice } = await createPairedApp({ type: 'switch' });

  await pairDevice({ type: 'alarm' });

  expect(stores.devices.allDevices).toMatchObject([{ type: 'alarm' }]);
});
