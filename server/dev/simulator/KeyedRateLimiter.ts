import {
  timerScheduler,
  TokenBucket,
  type RateLimit,
} from '@breachbell/companion';

export class KeyedRateLimiter {
  private readonly buckets = new Map<string, TokenBucket>();

  constructor(private readonly limit: RateLimit) {}

  getBucket(key: string): TokenBucket {
    const bucket =
      this.buckets.get(key) ?? new TokenBucket(this.limit, timerScheduler);
    this.buckets.set(key, bucket);
    return bucket;
  }
}
