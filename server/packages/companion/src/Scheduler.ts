export type CancelTimer = () => void;

/** Clock and timers. JavaScript timers stop in the Android background. */
export interface Scheduler {
  /** Returns the current time in epoch milliseconds. */
  getTime(): number;
  scheduleTimer(delayMs: number, callback: () => void): CancelTimer;
}
