import { screen } from '@testing-library/react-native';
import { createPairedApp, createTestApp } from '../../../test/createTestApp';
import { buildLiveAlarmMessage } from '../../../test/factories';
import { renderApp } from '../support/renderApp';

async function openKeepAwakeScreen() {
  const testApp = await createPairedApp({ phone: { isIphone: true } });
  return renderApp(testApp, 'Start Bedside mode');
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

it('allows locking the phone only while a sleep sound plays', async () => {
  const { phone, pressText, performAction } = await openKeepAwakeScreen();
  expect(screen.queryByText(/You can lock your phone/)).toBeNull();

  await pressText('Rain');
  expect(screen.getByText(/You can lock your phone/)).toBeVisible();

  await performAction(() => phone.updateSettings({ isInCall: true }));
  expect(screen.queryByText(/You can lock your phone/)).toBeNull();
  expect(screen.getByText('You might miss a raid')).toBeVisible();
});

it('warns about connected headphones', async () => {
  const testApp = await createPairedApp({
    phone: { isIphone: true, hasHeadphones: true },
  });

  await renderApp(testApp, 'Start Bedside mode');

  expect(screen.getByText(/only in your headphones/)).toBeVisible();
});

it('continues on an iPhone when a notification opens another screen', async () => {
  const { app, phone, pressText, performAction } = await openKeepAwakeScreen();
  await pressText('Fan');

  await performAction(() => app.ui.setNavigationTarget({ type: 'servers' }));

  expect(screen.getByText('Bedside mode is on')).toBeVisible();
  expect(phone.audio.loops.ambient.soundId).toBe('fan');
});

it('offers no sleep sound on Android', async () => {
  await renderApp(await createPairedApp(), 'Alerts', 'Bedside mode');

  expect(screen.getByText(/also ring when it is locked/)).toBeVisible();
  expect(screen.queryByText('Rain')).toBeNull();
});

it("is mentioned on an iPhone's Welcome screen", async () => {
  await renderApp(await createTestApp({ phone: { isIphone: true } }));

  expect(screen.getByText(/iPhones need Bedside mode/)).toBeVisible();
});
