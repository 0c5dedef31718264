export const BACKOFF_DELAYS_MS: readonly number[] = [
  2_000, 4_000, 8_000, 16_000, 30_000,
];

// Reconnect loops on the companion socket are blamed for account locks.
export const COMPANION_BACKOFF_DELAYS_MS: readonly number[] = [
  ...BACKOFF_DELAYS_MS,
  60_000,
  120_000,
  300_000,
];

/** `failureCount` is 1 after the first failure. The last delay repeats. */
export function getBackoffDelay(
  delaysMs: readonly number[],
  failureCount: number,
): number {
  const delayMs = delaysMs[Math.min(failureCount, delaysMs.length) - 1];
  if (delayMs === undefined) {
    throw new RangeError(
      `failureCount must be a positive integer, received ${failureCount}`,
    );
  }
  return delayMs;
}
