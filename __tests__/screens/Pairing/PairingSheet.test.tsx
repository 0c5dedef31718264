import { screen } from '@testing-library/react-native';
import { createSignedInApp } from '../../../test/createTestApp';
import {
  buildAlarmMessage,
  buildPairing,
  buildPairingMessage,
  buildSquad,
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
