import type { CancelTimer } from '@breachbell/companion';

/**
 * Runs `action` synchronously if `delayMs` is 0, so that it has taken effect
 * when the control request returns. The timer does not keep the process alive.
 */
export function scheduleAction(
  delayMs: number,
  action: () => void,
): CancelTimer {
  if (delayMs === 0) {
    action();
    return () => {};
  }
  const timer = setTimeout(action, delayMs).unref();
  return () => clearTimeout(timer);
}
