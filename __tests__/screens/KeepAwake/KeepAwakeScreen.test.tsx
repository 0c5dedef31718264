import { screen } from '@testing-library/react-native';
import { createPairedApp } from '../../../test/createTestApp';
import { buildLiveAlarmMessage } from '../../../test/factories';
import { renderApp } from '../support/renderApp';

async function openKeepAwakeScreen() {
  const testApp = await createPairedApp({ phone: { isIphone: true } });
  return renderApp(testApp, 'Alerts', 'Bedside mode');
}

it('keeps the phone awake until the player exits', async () => {
  const { phone, pressText } = await openKeepAwakeScreen();
  expect(phone.output.isKeptAwake).toBe(true);

  await pressText('Exit Bedside mode');

  expect(phone.output.isKeptAwake).toBe(false);
});

it('keeps the phone awake while the Raid screen covers it', async () => {
  const { phone, deliverMessage } = await openKeepAwakeScreen();

  await deliverMessage(buildLiveAlarmMessage());

  expect(screen.getByText("It's real, I'm on it")).toBeVisible();
  expect(phone.output.isKeptAwake).toBe(true);
});

it('shows the time and that a tested iPhone is ready', async () => {
  const { deliverMessage, pressButton } = await openKeepAwakeScreen();

  await deliverMessage(buildLiveAlarmMessage());
  await pressButton('Close');

  expect(screen.getByText('04:00')).toBeVisible();
  expect(screen.getByText('Ready to wake you')).toBeVisible();
});

it('warns when the network is lost', async () => {
  const { phone, performAction } = await openKeepAwakeScreen();

  await performAction(() => phone.updateSettings({ hasNetwork: false }));

  expect(screen.getByText('You might miss a raid')).toBeVisible();
});
