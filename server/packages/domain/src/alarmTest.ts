export const MAX_ALARM_TEST_DURATION_MS = 10 * 60_000;
/** The backend ends a test this long after its phone last renewed it. */
export const ALARM_TEST_LEASE_MS = 30_000;
