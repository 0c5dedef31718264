import { enableListener } from '../../../test/companionApp';
import { createPairedApp } from '../../../test/createTestApp';
import { buildLogin, GAME_SERVERS } from '../../../test/factories';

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

it('lists a server once when its player returns from the Rust+ app route', async () => {
  const testApp = await createPairedApp();
  await testApp.app.signOut();
  await testApp.app.completeSignIn(null);
  await (await enableListener(testApp)).postNotification();

  await testApp.app.completeSignIn(buildLogin());
  await testApp.waitUntilIdle();

  const { servers, notificationListener } = testApp.stores;
  expect(servers.listedServers).toMatchObject([{ id: testApp.server.id }]);
  expect(notificationListener.isListening).toBe(true);
});
