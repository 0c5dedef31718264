import type { AlertPlatform } from './alertPlatform';
import type { AlarmPlayer } from '../services/platform/alerting';
import type { CancelTimer, Scheduler } from '@breachbell/companion';

/** Calls `onStop` when playback is stopped or reaches its maximum duration. */
export function createAndroidAlarmPlayer(
  platform: AlertPlatform,
  scheduler: Scheduler,
  onStop: () => void,
): AlarmPlayer {
  let cancelStopTimer: CancelTimer | null = null;

  return {
    startAlarm({ soundId, vibration, maxDurationMs }) {
      platform.startAlarm(soundId, vibration, maxDurationMs);
      cancelStopTimer?.();
      cancelStopTimer = scheduler.scheduleTimer(maxDurationMs, onStop);
    },
    stopAlarm() {
      platform.stopAlarm();
      cancelStopTimer?.();
      onStop();
    },
    getVolume: () => platform.getAlarmVolume(),
  };
}
