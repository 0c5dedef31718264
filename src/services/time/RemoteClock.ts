import { SECOND_MS } from '../../utils/durations';
import type { Scheduler } from '@breachbell/companion';

// The header has a resolution of one second, and servers cache it for another.
const DATE_HEADER_TOLERANCE_MS = 2 * SECOND_MS;

/** Converts between the phone's clock and that of one HTTP service. */
export class RemoteClock {
  private offsetMs = 0;

  constructor(private readonly scheduler: Scheduler) {}

  /** `requestedAt` is the phone's time at the start of the request. */
  updateOffset(dateHeader: string, requestedAt: number): void {
    const remoteTime = Date.parse(dateHeader);
    const receivedAt = this.scheduler.getTime();
    if (Number.isNaN(remoteTime)) {
      return;
    }
    // The response was created between the two times, which bounds the offset.
    // A slow response has wide bounds, and leaves a better estimate unchanged.
    const minOffsetMs = remoteTime - receivedAt;
    const maxOffsetMs = remoteTime + DATE_HEADER_TOLERANCE_MS - requestedAt;
    this.offsetMs = Math.min(Math.max(this.offsetMs, minOffsetMs), maxOffsetMs);
  }

  /** Clamps the result to the present. */
  convertToLocalTime(remoteTime: number): number {
    return Math.min(remoteTime - this.offsetMs, this.scheduler.getTime());
  }

  convertToRemoteTime(localTime: number): number {
    return localTime + this.offsetMs;
  }
}
