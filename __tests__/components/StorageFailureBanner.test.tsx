import { screen } from '@testing-library/react-native';
import { MINUTE_MS } from '../../src/utils/durations';
import { createPairedApp } from '../../test/createTestApp';
import { buildPairingMessage, GAME_SERVERS } from '../../test/factories';
import { renderApp } from '../screens/support/renderApp';

async function launchWithUnreadServers() {
  const { storage, restartApp } = await createPairedApp();
  const getItem = jest
    .spyOn(storage, 'getItem')
    .mockImplementation(async (key) => {
      if (key.endsWith('/servers')) {
        throw new Error('Disk I/O error');
      }
      return storage.items.get(key) ?? null;
    });
  const testApp = await renderApp(await restartApp());
  const repairStorage = () =>
    testApp.performAction(() => {
      getItem.mockRestore();
      return testApp.advanceTime(MINUTE_MS);
    });
  return Object.assign(testApp, { repairStorage });
}

it('names the data that cannot be read, and claims no copy', async () => {
  await launchWithUnreadServers();

  expect(screen.getByText(/trying to read your saved servers/)).toBeVisible();
  expect(screen.queryByText(/kept a copy/)).toBeNull();
});

it('brings the servers back, live, once they can be read', async () => {
  const { repairStorage, getStatus } = await launchWithUnreadServers();

  await repairStorage();

  expect(getStatus().state).toBe('live');
  expect(screen.queryByText("Can't read saved data")).toBeNull();
});

it('holds a pairing until the servers can be read, and then saves it', async () => {
  const { deliverMessage, repairStorage, pressButton, stores, storage } =
    await launchWithUnreadServers();
  await deliverMessage(buildPairingMessage({ gameServer: GAME_SERVERS.other }));
  expect(screen.getByRole('button', { name: 'Accept' })).toBeDisabled();

  await repairStorage();
  await pressButton('Accept');

  expect(stores.servers.pairedServers).toHaveLength(2);
  expect(storage.items.get(`users/${stores.userId}/servers`)).toContain(
    GAME_SERVERS.other.name,
  );
});

it('says on the screen of a change that it could not be written', async () => {
  const testApp = await createPairedApp();
  const { pressText, storage } = await renderApp(
    testApp,
    testApp.server.name,
    'Devices',
    'Smart Alarm',
  );
  storage.isFull = true;

  await pressText('Notifies me');

  expect(screen.getByText("Can't save on this phone")).toBeVisible();
});
