import { TokenBucket, type Scheduler } from '@breachbell/companion';

const SEND_RATE_LIMIT = { capacity: 200, refillPerSecond: 20 };

/**
 * Limits the rate of one connection's state updates. Past the limit each key
 * waits once, so the backlog is bounded and the latest state is still sent.
 */
export class SendThrottle {
  private readonly bucket: TokenBucket;
  /** Null while nothing waits. */
  private waitingKeys: Set<string> | null = null;

  constructor(
    private readonly scheduler: Scheduler,
    private readonly sendState: (key: string) => void,
  ) {
    this.bucket = new TokenBucket(SEND_RATE_LIMIT, scheduler);
  }

  requestSend(key: string): void {
    if (this.waitingKeys) {
      this.waitingKeys.add(key);
    } else if (this.bucket.tryConsume(1)) {
      this.sendState(key);
    } else {
      this.waitingKeys = new Set([key]);
      this.scheduler.scheduleTimer(this.bucket.getDelayMs(1), () =>
        this.retryWaitingKeys(),
      );
    }
  }

  private retryWaitingKeys(): void {
    const keys = this.waitingKeys;
    this.waitingKeys = null;
    keys?.forEach((key) => this.requestSend(key));
  }
}
