import type { CancelTimer, Scheduler } from '../Scheduler';

/** A scheduler whose timers can be cancelled together. */
export class TimerGroup implements Scheduler {
  private readonly activeTimers = new Set<CancelTimer>();

  constructor(private readonly scheduler: Scheduler) {}

  getTime(): number {
    return this.scheduler.getTime();
  }

  scheduleTimer(delayMs: number, callback: () => void): CancelTimer {
    const cancelTimer = this.scheduler.scheduleTimer(delayMs, () => {
      if (this.activeTimers.delete(cancelTimer)) {
        callback();
      }
    });
    this.activeTimers.add(cancelTimer);
    return () => {
      this.activeTimers.delete(cancelTimer);
      cancelTimer();
    };
  }

  cancelTimers(): void {
    this.activeTimers.forEach((cancelTimer) => cancelTimer());
    this.activeTimers.clear();
  }
}
