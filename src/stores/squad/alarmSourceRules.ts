import type { AlarmSource } from '../../types/squad';

export function isSourceWatched({ members }: AlarmSource): boolean {
  return members.some(({ watchedBy }) => watchedBy !== null);
}

/** Whether a shared server is known to have an alarm in its current wipe. */
export function hasConfirmedAlarm(sources: readonly AlarmSource[]): boolean {
  return sources.some(
    ({ canDetectWipe, alarmCount }) => canDetectWipe && alarmCount > 0,
  );
}
