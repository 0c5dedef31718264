import { screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';
import { MINUTE_MS } from '../../../src/utils/durations';
import { createPairedApp } from '../../../test/createTestApp';
import { buildAlarmMessage } from '../../../test/factories';
import { renderApp } from '../support/renderApp';

/** Starts a new process, which receives the press before its stores load. */
async function pressNotificationOnColdStart(ageMs) {
  const testApp = await createPairedApp();
  await testApp.pushChannel.deliverMessage(
    buildAlarmMessage({ title: 'Roof' }),
  );
  await testApp.advanceTime(ageMs);
  const [notification] = testApp.notifier.displayedNotifications;

  const restart = testApp.restartApp();
  const { app, phone } = testApp.processes.at(-1);
  expect(app.loadStatus).toBe('loading');
  await phone.notifier.sendInteraction(notification, 'press');
  return renderApp(await restart);
}

describe('a notification press on a cold start', () => {
  it('opens the Raid screen', async () => {
    await pressNotificationOnColdStart(MINUTE_MS);

    expect(screen.getByRole('heading', { name: 'Roof' })).toBeVisible();
    expect(screen.getByText("It's real, I'm on it")).toBeVisible();
  });

  it('has Servers to return to', async () => {
    const { pressButton } = await pressNotificationOnColdStart(MINUTE_MS);

    await pressButton('Close');

    expect(screen.getByRole('heading', { name: 'Servers' })).toBeVisible();
  });

  it('opens the timeline of a raid that is over', async () => {
    await pressNotificationOnColdStart(11 * MINUTE_MS);

    expect(screen.getByRole('heading', { name: 'Timeline' })).toBeVisible();
    expect(screen.getByText('Roof')).toBeVisible();
  });
});

describe('an alarm in the open app', () => {
  async function receiveAlarm() {
    const testApp = await renderApp(await createPairedApp(), 'Account');
    await testApp.deliverMessage(buildAlarmMessage({ title: 'Roof' }));
    return testApp;
  }

  it('opens the Raid screen and continues playback', async () => {
    const { phone } = await receiveAlarm();

    expect(screen.getByRole('heading', { name: 'Roof' })).toBeVisible();
    expect(phone.output.playback).not.toBeNull();
  });

  it.each([
    "It's real, I'm on it",
    "Can't come",
    'False alarm',
    'Silence',
    'Close',
  ])('stops playback on "%s"', async (label) => {
    const { phone, pressButton } = await receiveAlarm();

    await pressButton(label);

    expect(phone.output.playback).toBeNull();
  });

  it('lists the alarm and the response in the timeline that History opens', async () => {
    const { pressButton, pressText } = await receiveAlarm();
    await pressButton("It's real, I'm on it");
    await pressButton('Close');

    await pressText('History', 'Confirmed');

    expect(screen.getByRole('heading', { name: 'Timeline' })).toBeVisible();
    expect(screen.getByText('Roof')).toBeVisible();
    expect(screen.getByText("It's real, I'm on it")).toBeVisible();
  });

  it('offers a mute after "False alarm", which keeps the next alarm silent', async () => {
    const {
      pressButton,
      performAction,
      advanceTime,
      game,
      device,
      notifier,
      getEvents,
    } = await renderApp(await createPairedApp());
    await performAction(() => game.triggerAlarm(device.entityId));
    await pressButton('False alarm');
    await pressButton('Mute it for 1 hour');

    await performAction(() => advanceTime(MINUTE_MS));
    await performAction(() => game.triggerAlarm(device.entityId));

    expect(await getEvents()).toHaveLength(2);
    expect(notifier.displayedNotifications).toHaveLength(1);
  });

  it('dismisses the keyboard, which would cover the answers', async () => {
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

    await receiveAlarm();

    expect(dismissKeyboard).toHaveBeenCalled();
  });

  it('hides the banner of an earlier test alert', async () => {
    const testApp = await renderApp(
      await createPairedApp(),
      'Alerts',
      'Test alert',
    );

    await testApp.deliverMessage(buildAlarmMessage());

    expect(screen.queryByText('This is how a raid wakes you')).toBeNull();
  });

  it('continues playback when Android destroys the activity', async () => {
    const { phone } = await receiveAlarm();

    await screen.unmountAsync();

    expect(phone.output.playback).not.toBeNull();
  });
});
