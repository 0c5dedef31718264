import { timerScheduler } from '@breachbell/companion';
import { createAndroidAlarmPlayer } from '../../src/native/androidAlarmPlayer';
import { createAlertPlatformMock } from './support/alertPlatformMock';

jest.useFakeTimers();

const playback = { soundId: 'bell', vibration: true, maxDurationMs: 300_000 };

function startPlayer() {
  const platform = createAlertPlatformMock();
  const onStop = jest.fn();
  const player = createAndroidAlarmPlayer(platform, timerScheduler, onStop);
  player.startAlarm(playback);
  return { platform, onStop, player };
}

it('passes the playback to the native player', () => {
  const { platform } = startPlayer();

  expect(platform.startAlarm).toHaveBeenCalledWith('bell', true, 300_000);
});

it('stops the native player', () => {
  const { platform, player } = startPlayer();

  player.stopAlarm();

  expect(platform.stopAlarm).toHaveBeenCalled();
});

it('reports a requested stop once', () => {
  const { onStop, player } = startPlayer();

  player.stopAlarm();
  jest.runAllTimers();

  expect(onStop).toHaveBeenCalledTimes(1);
});

it('reports a stop at the maximum duration', () => {
  const { onStop } = startPlayer();

  jest.advanceTimersByTime(300_000);

  expect(onStop).toHaveBeenCalledTimes(1);
});

it('counts the maximum duration from the latest start', () => {
  const { onStop, player } = startPlayer();
  jest.advanceTimersByTime(200_000);

  player.startAlarm(playback);
  jest.advanceTimersByTime(200_000);

  expect(onStop).not.toHaveBeenCalled();
});

it('reads the alarm volume', async () => {
  expect(await startPlayer().player.getVolume()).toBe(0.5);
});
