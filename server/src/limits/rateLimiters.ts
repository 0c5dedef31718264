import { getTableName, inArray } from 'drizzle-orm';
import {
  RateLimiterMemory,
  RateLimiterPostgres,
  RateLimiterRes,
} from 'rate-limiter-flexible';
import { rateLimits } from '../db/schema';
import { ApiError } from '../errors';
import type { Config } from '../config';
import type { Database, Queryable } from '../db/database';

type RateLimiter = RateLimiterMemory | RateLimiterPostgres;

export function createRateLimiters(db: Database, config: Config) {
  /** Counts in this process only, and so costs no query. */
  function createLocalLimiter(name: string, points: number, seconds: number) {
    return new RateLimiterMemory({
      keyPrefix: name,
      points,
      duration: seconds,
    });
  }

  function createSharedLimiter(name: string, points: number, seconds: number) {
    return new RateLimiterPostgres({
      keyPrefix: name,
      points,
      duration: seconds,
      storeClient: db.$client,
      tableName: getTableName(rateLimits),
      tableCreated: true,
      clearExpiredByTimeout: false,
      insuranceLimiter: createLocalLimiter(name, points, seconds),
    });
  }

  return {
    addressRequests: createLocalLimiter('requests per address', 12_000, 60),
    accountRequests: createLocalLimiter('requests per account', 3_000, 60),
    socketMessages: createLocalLimiter('messages per account', 3_000, 60),
    gameRequests: createLocalLimiter('game requests per account', 120, 60),
    addressJoins: createSharedLimiter('join attempts per address', 200, 600),
    accountJoins: createSharedLimiter('join attempts per account', 10, 600),
    webhookRequests: createSharedLimiter('alert link requests', 120, 60),
    accountRaidPosts: createSharedLimiter('raid posts per account', 5, 60),
    accountTestPosts: createSharedLimiter('test posts per account', 5, 60),
    hostRaidPosts: createSharedLimiter('raid posts per host', 600, 60),
    hostTestPosts: createSharedLimiter('test posts per host', 60, 60),
    newAccounts: createSharedLimiter(
      'new accounts per address',
      config.MAX_NEW_ACCOUNTS_PER_HOUR,
      3_600,
    ),
  };
}

export type RateLimiters = ReturnType<typeof createRateLimiters>;

/** Counts one use for `key`, and throws `rateLimited` past the limit. */
export async function consumeRateLimit(
  limiter: RateLimiter,
  key: string,
): Promise<void> {
  try {
    await limiter.consume(key);
  } catch (rejection) {
    if (!(rejection instanceof RateLimiterRes)) {
      throw rejection;
    }
    throw new ApiError(
      'rateLimited',
      `The limit is ${limiter.points} ${limiter.keyPrefix} in ${limiter.duration} s`,
      { retryAfterMs: rejection.msBeforeNext },
    );
  }
}

export async function deleteRateLimits(
  db: Queryable,
  limiters: RateLimiters,
  key: string,
): Promise<void> {
  const keys = Object.values(limiters).map((limiter) => limiter.getKey(key));
  await db.delete(rateLimits).where(inArray(rateLimits.key, keys));
}
