import { screen } from '@testing-library/react-native';
import { createPairedApp } from '../../../test/createTestApp';
import { buildLiveAlarmMessage } from '../../../test/factories';
import { renderApp } from '../support/renderApp';

it('fixes the worst problem with one action', async () => {
  const { pressButton } = await renderApp(
    await createPairedApp(),
    'Alerts',
    'Sound',
    'Readiness check',
  );
  expect(screen.getByText('You might miss a raid')).toBeVisible();

  await pressButton('Turn sound on');

  expect(screen.getByText('Set up, not tested yet')).toBeVisible();
});

it('is ready after the guided test has received a real alarm', async () => {
  const { pressButton, deliverMessage } = await renderApp(
    await createPairedApp(),
    'Set up, not tested yet',
  );

  await pressButton('Test it in the game');
  await deliverMessage(buildLiveAlarmMessage());
  await pressButton('End the test');

  expect(screen.getByText('Ready to wake you')).toBeVisible();
});
