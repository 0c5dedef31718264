import { SOUND_FAILURE_INTERVAL_MS } from '../services/platform/alerting';
import { Timer } from '../services/time/Timer';
import { logError } from '../utils/logError';
import type { AlertPlatform } from './alertPlatform';
import type { AlarmPlayback, AlarmPlayer } from '../services/platform/alerting';
import type { Scheduler } from '@breachbell/companion';

/** Calls `onStop` when playback is stopped or reaches its maximum duration. */
export function createAndroidAlarmPlayer(
  platform: AlertPlatform,
  scheduler: Scheduler,
  onStop: () => void,
): AlarmPlayer {
  const stopTimer = new Timer(scheduler);
  const retryTimer = new Timer(scheduler);
  let currentPlayback: AlarmPlayback | null = null;

  async function playUntilStopped(
    playback: AlarmPlayback,
    onSoundFailure?: () => void,
  ): Promise<void> {
    const { soundId, vibration, maxDurationMs, minVolume = 0 } = playback;
    try {
      await platform.startAlarm(soundId, vibration, maxDurationMs, minVolume);
    } catch (error) {
      logError('startAlarm', error);
      if (playback === currentPlayback) {
        retryTimer.start(SOUND_FAILURE_INTERVAL_MS, () =>
          playUntilStopped(playback, onSoundFailure),
        );
        onSoundFailure?.();
      }
    }
  }

  function stopAlarm(): void {
    currentPlayback = null;
    platform.stopAlarm();
    stopTimer.cancel();
    retryTimer.cancel();
    onStop();
  }

  return {
    startAlarm(playback, onSoundFailure) {
      currentPlayback = playback;
      retryTimer.cancel();
      stopTimer.start(playback.maxDurationMs, stopAlarm);
      void playUntilStopped(playback, onSoundFailure);
    },
    stopAlarm,
    getVolume: () => platform.getAlarmVolume(),
  };
}
