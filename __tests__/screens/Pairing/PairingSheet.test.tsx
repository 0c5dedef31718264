import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  createPairedApp,
  createSignedInApp,
} from '../../../test/createTestApp';
import {
  ALARM_DEVICE,
  buildAlarmMessage,
  buildPairing,
  buildPairingMessage,
  buildSquad,
  GAME_SERVERS,
  START_TIME,
} from '../../../test/factories';
import { renderApp } from '../support/renderApp';

it('warns of a request from the alert link and shows its address', async () => {
  const { performAction, backend } = await renderApp(await createSignedInApp());

  await performAction(() => backend.emitPairing(buildPairing()));

  expect(screen.getByText('Sent through your alert link')).toBeOnTheScreen();
  expect(screen.getByText(/203\.0\.113\.7:28082/)).toBeOnTheScreen();
});

it('waits until the Raid screen is closed', async () => {
  const { deliverMessage, pressButton } = await renderApp(
    await createSignedInApp(),
  );
  await deliverMessage(buildAlarmMessage());

  await deliverMessage(buildPairingMessage());
  expect(screen.queryByText('Accept')).toBeNull();

  await pressButton('Close');
  expect(screen.getByText('Accept')).toBeOnTheScreen();
});

it.each([
  ['shares a new server with the squad', [], true],
  ['keeps a new server private on request', ['Share with squad'], false],
])('%s', async (_, pressedTexts, isShared) => {
  const { performAction, deliverMessage, pressText, backend, stores } =
    await renderApp(await createSignedInApp());
  await performAction(() => backend.updateSquad({ squad: buildSquad() }));
  await deliverMessage(buildPairingMessage());

  await pressText(...pressedTexts, 'Accept');

  expect(stores.servers.pairedServers).toMatchObject([{ isShared }]);
});

it('keeps a server private if a raid interrupts its request', async () => {
  const {
    performAction,
    deliverMessage,
    pressText,
    pressButton,
    backend,
    stores,
  } = await renderApp(await createSignedInApp());
  await performAction(() => backend.updateSquad({ squad: buildSquad() }));
  await deliverMessage(buildPairingMessage());
  await pressText('Share with squad');
  await deliverMessage(buildAlarmMessage());
  await pressButton('Close');

  await pressText('Accept');

  expect(stores.servers.pairedServers).toMatchObject([{ isShared: false }]);
});

describe('on wipe day', () => {
  const occurredAt = START_TIME + 5_000;

  async function receiveTwoRequests() {
    const testApp = await createPairedApp({
      name: 'Gate',
      alertPriority: 'normal',
    });
    const { stores, server, pushChannel } = testApp;
    stores.servers.updateAndUploadServer(server.id, { wipeTime: occurredAt });
    for (const entityId of ['51', '52']) {
      const device = { ...ALARM_DEVICE, entityId };
      await pushChannel.deliverMessage(
        buildPairingMessage({ device, occurredAt }),
      );
    }
    return renderApp(testApp);
  }

  it("shows each request's position and time", async () => {
    const { pressText } = await receiveTwoRequests();

    await pressText('Decline');

    expect(
      screen.getByText('Request 2 of 2 · today, 04:00:05'),
    ).toBeOnTheScreen();
  });

  it('decides only one request on a double tap', async () => {
    const { stores } = await receiveTwoRequests();

    await act(async () => fireEvent.press(screen.getByText('Accept')));
    await act(async () => fireEvent.press(screen.getByText('Accept')));

    expect(stores.pairings.pendingRequests).toHaveLength(1);
  });

  it.each([
    ['Gate · notifies', 'Gate'],
    ['Notifies me', 'Smart Alarm'],
  ])('applies the choice "%s"', async (choice, name) => {
    const { pressText, stores, server } = await receiveTwoRequests();

    await pressText(choice, 'Accept');

    expect(stores.devices.getActiveDevices(server.id)).toMatchObject([
      { name, alertPriority: 'normal' },
    ]);
  });
});

it('offers several requests one after another', async () => {
  const { deliverMessage, pressText, stores } = await renderApp(
    await createSignedInApp(),
  );
  await deliverMessage(buildPairingMessage());
  await deliverMessage(buildPairingMessage({ gameServer: GAME_SERVERS.other }));
  expect(screen.getByText(/^Request 1 of 2/)).toBeOnTheScreen();

  await pressText('Accept', 'Accept');

  expect(stores.servers.pairedServers).toHaveLength(2);
});

it('does not offer a declined request again after a restart', async () => {
  const { deliverMessage, pressText, restartApp } = await renderApp(
    await createSignedInApp(),
  );
  await deliverMessage(buildPairingMessage());
  await pressText('Decline');
  await screen.unmountAsync();

  const { stores, pushChannel } = await restartApp();
  await pushChannel.deliverMessage(buildPairingMessage());

  expect(stores.pairings.pendingRequests).toEqual([]);
  expect(stores.servers.pairedServers).toEqual([]);
});
