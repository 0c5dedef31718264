import type { Scheduler } from './Scheduler';

export interface RateLimit {
  capacity: number;
  refillPerSecond: number;
}

export class TokenBucket {
  private tokenCount: number;
  private refilledAt: number;

  constructor(
    private readonly limit: RateLimit,
    private readonly clock: Pick<Scheduler, 'getTime'>,
  ) {
    this.tokenCount = limit.capacity;
    this.refilledAt = clock.getTime();
  }

  /** Removes `cost` tokens, or returns false if there are fewer. */
  tryConsume(cost: number): boolean {
    if (this.getDelayMs(cost) > 0) {
      return false;
    }
    this.tokenCount -= cost;
    return true;
  }

  /** Returns the time until `cost` tokens are available. */
  getDelayMs(cost: number): number {
    const { capacity, refillPerSecond } = this.limit;
    const currentTime = this.clock.getTime();
    // The system clock can move backward.
    const elapsedMs = Math.max(0, currentTime - this.refilledAt);
    this.refilledAt = currentTime;
    this.tokenCount = Math.min(
      capacity,
      this.tokenCount + (elapsedMs * refillPerSecond) / 1000,
    );
    const deficit = Math.max(0, cost - this.tokenCount);
    return Math.round((deficit * 1000) / refillPerSecond);
  }

  drain(): void {
    this.tokenCount = 0;
    this.refilledAt = this.clock.getTime();
  }
}
