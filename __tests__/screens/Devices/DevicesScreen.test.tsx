import { screen } from '@testing-library/react-native';
import { createPairedApp } from '../../../test/createTestApp';
import { renderApp } from '../support/renderApp';

it('marks a muted switch and a muted monitor', async () => {
  const testApp = await createPairedApp({ type: 'switch', muted: true });
  await testApp.pairDevice({ entityId: '50', type: 'storage', muted: true });

  await renderApp(testApp, testApp.server.name, 'Devices');

  expect(screen.getAllByText('Muted')).toHaveLength(2);
});

it('promises nothing for an alarm that has not answered since the app started', async () => {
  const { game, server, device, restartApp } = await createPairedApp({
    route: 'companion',
  });
  game.destroyedEntityIds.add(device.entityId);

  await renderApp(await restartApp(), server.name, 'Devices');

  expect(screen.getByText('Waiting for the server')).toBeVisible();
  expect(screen.queryByText('Wakes me')).toBeNull();
});
