import { createPairedApp } from '../../../test/createTestApp';
import { GAME_SERVERS } from '../../../test/factories';

async function damageServersRecord() {
  const testApp = await createPairedApp();
  const { items } = testApp.storage;
  items.set(
    [...items.keys()].find((key) => key.endsWith('/servers')),
    '{',
  );
  return testApp;
}

it('gives a server that is paired again its old row and devices', async () => {
  const { restartApp, server, device } = await damageServersRecord();
  const { pairServer, backend, stores } = await restartApp();

  await pairServer(GAME_SERVERS.backend);

  expect([...backend.account.servers.keys()]).toEqual([server.id]);
  expect(stores.devices.getActiveDevices(server.id)).toMatchObject([
    { id: device.id },
  ]);
});

it('deletes the old row of a server that was paired again offline', async () => {
  const { restartApp } = await damageServersRecord();
  const { pairServer, backend, phone, waitUntilIdle } = await restartApp({
    hasNetwork: false,
  });
  const server = await pairServer(GAME_SERVERS.backend);

  phone.updateSettings({ hasNetwork: true });
  await waitUntilIdle();

  expect([...backend.account.servers.keys()]).toEqual([server.id]);
});
