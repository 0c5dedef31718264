import { timerScheduler } from '@breachbell/companion';
import { createAndroidAlarmPlayer } from '../../src/native/androidAlarmPlayer';
import { createAlertPlatformMock } from './support/alertPlatformMock';

jest.useFakeTimers();

const playback = {
  soundId: 'bell',
  vibration: true,
  maxDurationMs: 300_000,
  minVolume: 0.6,
};

function startPlayer() {
  const platform = createAlertPlatformMock();
  const onStop = jest.fn();
  const player = createAndroidAlarmPlayer(platform, timerScheduler, onStop);
  player.startAlarm(playback);
  return { platform, onStop, player };
}

it('passes the playback to the native player', () => {
  const { platform } = startPlayer();

  expect(platform.startAlarm).toHaveBeenCalledWith('bell', true, 300_000, 0.6);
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

describe('a sound that fails to play', () => {
  function startFailingPlayer() {
    jest.spyOn(console, 'warn').mockImplementation(() => {});
    const platform = createAlertPlatformMock();
    platform.startAlarm.mockRejectedValueOnce(new Error('prepare failed'));
    const onSoundFailure = jest.fn();
    const player = createAndroidAlarmPlayer(platform, timerScheduler, () => {});
    player.startAlarm(playback, onSoundFailure);
    return { platform, player, onSoundFailure };
  }

  it('is reported and retried until it plays', async () => {
    const { platform, onSoundFailure } = startFailingPlayer();

    await jest.advanceTimersByTimeAsync(60_000);

    expect(onSoundFailure).toHaveBeenCalledTimes(1);
    expect(platform.startAlarm).toHaveBeenCalledTimes(2);
  });

  it('is not retried after a stop', async () => {
    const { platform, player } = startFailingPlayer();

    player.stopAlarm();
    await jest.advanceTimersByTimeAsync(60_000);

    expect(platform.startAlarm).toHaveBeenCalledTimes(1);
  });
});

it('reads the alarm volume', async () => {
  expect(await startPlayer().player.getVolume()).toBe(0.5);
});
