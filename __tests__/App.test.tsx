import { screen } from '@testing-library/react-native';
import { MINUTE_MS } from '../src/utils/durations';
import { createPairedApp } from '../test/createTestApp';
import { renderApp } from './screens/support/renderApp';
import { createKeepAwakeApp } from './stores/keepAwake/support';

describe('after a rendering error', () => {
  function TimePicker() {
    throw new Error('TimePicker failed to render');
  }

  async function causeRenderError(pairedApp) {
    const testApp = await renderApp(
      pairedApp ?? (await createPairedApp({ services: { TimePicker } })),
      'Alerts',
      'Quiet hours',
    );
    // React logs each error that a boundary catches.
    const errorSpy = jest.spyOn(console, 'error').mockImplementation(() => {});
    await testApp.pressText('From');
    errorSpy.mockRestore();
    return testApp;
  }

  it('shows a recovery screen that reloads the app', async () => {
    const { pressText, server } = await causeRenderError();

    await pressText('Reload');

    expect(screen.getByText(server.name)).toBeVisible();
  });

  it('still alerts for an alarm', async () => {
    const { performAction, game, device, notifier, phone } =
      await causeRenderError();

    await performAction(() => game.triggerAlarm(device.entityId));

    expect(notifier.displayedNotifications).toHaveLength(1);
    expect(phone.output.playback).not.toBeNull();
  });

  it('does not end Bedside mode on an iPhone', async () => {
    const { phone } = await causeRenderError(
      await createKeepAwakeApp(null, { services: { TimePicker } }),
    );

    expect(phone.output.isKeptAwake).toBe(true);
  });

  it('stops playback on "Silence"', async () => {
    const { performAction, pressText, game, device, phone } =
      await causeRenderError();
    await performAction(() => game.triggerAlarm(device.entityId));

    await pressText('Silence');

    expect(phone.output.playback).toBeNull();
  });
});

it('explains a locked keychain and resumes once it can be read', async () => {
  const { keychain, restartApp, server } = await createPairedApp();
  keychain.isLocked = true;
  const { performAction, advanceTime } = await renderApp(await restartApp());
  expect(screen.getByText("Can't read your sign-in.")).toBeVisible();

  keychain.isLocked = false;
  await performAction(() => advanceTime(MINUTE_MS));

  expect(screen.getByText(server.name)).toBeVisible();
});

it('hides the splash screen again when Android recreates the activity', async () => {
  const testApp = await renderApp(await createPairedApp());
  await screen.unmountAsync();
  const hideSplashScreen = jest.spyOn(
    testApp.app.services.system,
    'hideSplashScreen',
  );

  await renderApp(testApp);

  expect(hideSplashScreen).toHaveBeenCalledTimes(1);
});
