import type { CancelTimer, Scheduler } from '@breachbell/companion';

/** A restartable one-shot timer on the injected scheduler. */
export class Timer {
  private cancelTimer: CancelTimer | null = null;

  constructor(private readonly scheduler: Scheduler) {}

  get isRunning(): boolean {
    return this.cancelTimer !== null;
  }

  start(delayMs: number, callback: () => void): void {
    this.cancel();
    this.cancelTimer = this.scheduler.scheduleTimer(delayMs, () => {
      this.cancelTimer = null;
      callback();
    });
  }

  cancel(): void {
    this.cancelTimer?.();
    this.cancelTimer = null;
  }
}
