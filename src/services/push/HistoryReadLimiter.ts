import type { HistoryPollingConfig } from '../platform/AppServices';

const MAX_ON_DEMAND_READS = 5;

/** Decides when the notification history may be read outside its interval. */
export class HistoryReadLimiter {
  private onDemandReadTimes: number[] = [];

  constructor(private readonly config: HistoryPollingConfig) {}

  /** `readDelay` is the limit that follows from the previous read. */
  getRemainingDelay(
    currentTime: number,
    readDelay: { startedAt: number; durationMs: number },
  ): number {
    // A start in the future means that the phone's clock was set back.
    const earliestReadAt =
      Math.min(readDelay.startedAt, currentTime) + readDelay.durationMs;
    const oldestReadAt = this.onDemandReadTimes.at(-MAX_ON_DEMAND_READS);
    const windowEnd =
      oldestReadAt === undefined
        ? 0
        : oldestReadAt + this.config.onDemandWindowMs;
    return Math.max(0, earliestReadAt - currentTime, windowEnd - currentTime);
  }

  recordOnDemandRead(time: number): void {
    this.onDemandReadTimes = [...this.onDemandReadTimes, time].slice(
      -MAX_ON_DEMAND_READS,
    );
  }
}
