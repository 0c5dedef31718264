import { DeviceEventEmitter } from 'react-native';
import { TIMER_EXPIRED_EVENT } from './alertPlatform';
import type { AlertPlatform } from './alertPlatform';
import type { Scheduler } from '@breachbell/companion';

/** Uses native timers, because JavaScript timers stop in the background. */
export function createAndroidScheduler(platform: AlertPlatform): Scheduler {
  const callbacksByTimerId = new Map<number, () => void>();
  let nextTimerId = 1;

  DeviceEventEmitter.addListener(TIMER_EXPIRED_EVENT, (timerId: number) => {
    const callback = callbacksByTimerId.get(timerId);
    callbacksByTimerId.delete(timerId);
    callback?.();
  });

  return {
    getTime: () => Date.now(),
    scheduleTimer(delayMs, callback) {
      const timerId = nextTimerId++;
      callbacksByTimerId.set(timerId, callback);
      // Rounding up keeps the native conversion to an integer from firing early.
      platform.scheduleTimer(timerId, Math.max(0, Math.ceil(delayMs)));
      return () => {
        if (callbacksByTimerId.delete(timerId)) {
          platform.cancelTimer(timerId);
        }
      };
    },
  };
}
