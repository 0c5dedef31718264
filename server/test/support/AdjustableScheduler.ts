/** A real-time scheduler whose clock a test can also move forward. */
export class AdjustableScheduler {
  offsetMs = 0;
  timers = new Set();

  getTime() {
    return Date.now() + this.offsetMs;
  }

  scheduleTimer(delayMs, callback) {
    const timer = { dueAt: this.getTime() + delayMs, callback };
    this.timers.add(timer);
    this.startTimeout(timer);
    return () => this.cancelTimer(timer);
  }

  advanceTime(durationMs) {
    this.offsetMs += durationMs;
    this.timers.forEach((timer) => this.startTimeout(timer));
  }

  startTimeout(timer) {
    clearTimeout(timer.timeout);
    timer.timeout = setTimeout(
      () => {
        this.cancelTimer(timer);
        timer.callback();
      },
      Math.max(0, timer.dueAt - this.getTime()),
    );
  }

  cancelTimer(timer) {
    clearTimeout(timer.timeout);
    this.timers.delete(timer);
  }
}
