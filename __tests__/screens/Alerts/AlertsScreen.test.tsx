import { screen } from '@testing-library/react-native';
import { createSignedInApp } from '../../../test/createTestApp';
import { renderApp } from '../support/renderApp';

const FLASH_HALF_PERIOD_MS = 250;

async function openAlerts(phone) {
  return renderApp(await createSignedInApp({ phone }), 'Alerts');
}

it('tells an iPhone user to start Bedside mode', async () => {
  await openAlerts({ isIphone: true });

  expect(screen.getByText('Start Bedside mode')).toBeVisible();
});

it('does not tell an Android user to start Bedside mode', async () => {
  await openAlerts({ isIphone: false });

  expect(screen.queryByText('Start Bedside mode')).toBeNull();
});

it('turns the light back off when the camera permission is denied', async () => {
  const { pressText } = await openAlerts({ allowsCamera: false });

  await pressText('Flashing light');

  expect(
    screen.getByRole('switch', { name: 'Flashing light' }),
  ).not.toBeChecked();
  expect(screen.getByText(/needs camera permission/)).toBeVisible();
});

it('removes the camera note once the permission is granted', async () => {
  const { phone, pressText, performAction } = await openAlerts({
    allowsCamera: false,
  });
  await pressText('Flashing light');

  await performAction(() => phone.updateSettings({ isForeground: false }));
  await performAction(() =>
    phone.updateSettings({ allowsCamera: true, isForeground: true }),
  );

  expect(screen.queryByText(/needs camera permission/)).toBeNull();
});

it('flashes the screen on a phone without a torch', async () => {
  const { pressText, performAction, advanceTime } = await openAlerts({
    hasTorch: false,
  });

  await pressText('Flashing light', 'Test alert');
  expect(screen.getByTestId('screen-flash')).toBeVisible();

  await performAction(() => advanceTime(FLASH_HALF_PERIOD_MS));
  expect(screen.queryByTestId('screen-flash')).toBeNull();
});

it('stops a test alert', async () => {
  const { pressText, phone } = await openAlerts();
  await pressText('Test alert');
  expect(phone.output.playback).not.toBeNull();

  await pressText('Stop');

  expect(phone.output.playback).toBeNull();
});

it.each([
  ['by default', [], 0.6],
  ['unless it is turned off', ['Raise a low volume'], 0],
])('raises a low volume %s', async (_, pressedTexts, minVolume) => {
  const { pressText, phone } = await openAlerts();

  await pressText(...pressedTexts, 'Test alert');

  expect(phone.output.playback).toMatchObject({ minVolume });
});

it('says why a test alert is silent', async () => {
  const { pressText } = await openAlerts();

  await pressText('Sound', 'Test alert');

  expect(screen.getByText('Silent, because sound is off')).toBeVisible();
});

it('uses the sound and vibration chosen before a restart for a test alert', async () => {
  const { pressText, restartApp } = await openAlerts();
  await pressText('Vibration', 'Alarm sound', 'Klaxon', 'Done');
  await screen.unmountAsync();

  const { phone } = await renderApp(await restartApp(), 'Alerts', 'Test alert');

  expect(phone.output.playback).toMatchObject({
    soundId: 'klaxon',
    vibration: false,
  });
});

describe('the alert link', () => {
  it('rings on "Send a test"', async () => {
    const { phone, pressText } = await openAlerts();

    await pressText('Alert link', 'Send a test');

    expect(phone.output.playback).not.toBeNull();
  });

  it('is replaced after a confirmation', async () => {
    const { stores, pressText } = await openAlerts();
    const previousUrl = stores.backendChannel.webhookUrl;

    await pressText('Alert link', 'Replace link', 'Replace');

    expect(screen.getByText(/^http/)).not.toHaveTextContent(previousUrl);
  });
});
