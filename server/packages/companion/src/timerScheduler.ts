import type { Scheduler } from './Scheduler';

export const timerScheduler: Scheduler = {
  getTime: () => Date.now(),
  scheduleTimer(delayMs, callback) {
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  },
};
