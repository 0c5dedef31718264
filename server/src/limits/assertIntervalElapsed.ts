import { ApiError } from '../errors';

/** Throws `rateLimited` if the last `action` is less than `intervalMs` ago. */
export function assertIntervalElapsed(
  action: string,
  lastActionAt: number | null,
  intervalMs: number,
): void {
  const retryAfterMs = (lastActionAt ?? 0) + intervalMs - Date.now();
  if (retryAfterMs > 0) {
    throw new ApiError(
      'rateLimited',
      `The limit is 1 ${action} in ${intervalMs / 1000} s`,
      { retryAfterMs },
    );
  }
}
