import { timerScheduler, type Scheduler } from '@breachbell/companion';

const MAX_JITTER_RATIO = 0.05;

/**
 * Lengthens each delay by a random amount. Connections that start together
 * would otherwise poll and reconnect together, which delays alarms.
 */
export const jitteredScheduler: Scheduler = {
  getTime: timerScheduler.getTime,
  scheduleTimer(delayMs, callback) {
    const jitterMs = Math.round(delayMs * MAX_JITTER_RATIO * Math.random());
    return timerScheduler.scheduleTimer(delayMs + jitterMs, callback);
  },
};
