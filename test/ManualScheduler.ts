/** A `Scheduler` whose time moves only when a test moves it. */
export class ManualScheduler {
  elapsedMs = 0;
  timers = new Set();

  constructor(startTime) {
    this.startTime = startTime;
  }

  getTime() {
    return this.startTime + this.elapsedMs;
  }

  scheduleTimer(delayMs, callback) {
    const timer = { dueMs: this.elapsedMs + delayMs, callback };
    this.timers.add(timer);
    return () => this.timers.delete(timer);
  }

  /** Runs no timer, as in a suspended process. Overdue timers then fire late. */
  skipTime(durationMs) {
    this.elapsedMs += durationMs;
  }

  /** Runs the timers in order, and awaits `waitUntilIdle` around each. */
  async advanceTime(durationMs, waitUntilIdle = async () => {}) {
    const endMs = this.elapsedMs + durationMs;
    await waitUntilIdle();
    for (
      let timer = this.findNextTimer(endMs);
      timer;
      timer = this.findNextTimer(endMs)
    ) {
      this.timers.delete(timer);
      this.elapsedMs = Math.max(this.elapsedMs, timer.dueMs);
      timer.callback();
      await waitUntilIdle();
    }
    this.elapsedMs = endMs;
  }

  findNextTimer(endMs) {
    return [...this.timers]
      .filter(({ dueMs }) => dueMs <= endMs)
      .sort((first, second) => first.dueMs - second.dueMs)[0];
  }
}
