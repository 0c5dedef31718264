import type { HistoryEvent } from '../../types/historyEvent';

/** Consecutive trips of one alarm. */
export interface AlarmRun {
  id: string;
  name: string;
  /** The time of the latest trip. */
  occurredAt: number;
  count: number;
  isDestroyed: boolean;
}

/** `events` and the result are sorted newest first. */
export function groupAlarmRuns(events: readonly HistoryEvent[]): AlarmRun[] {
  const runs: AlarmRun[] = [];
  for (const { id, deviceName, title, occurredAt, alarmKind } of events) {
    const name = deviceName ?? title;
    const isDestroyed = alarmKind === 'destroyed';
    const run = runs.at(-1);
    if (run?.name === name && !run.isDestroyed && !isDestroyed) {
      run.count += 1;
    } else {
      runs.push({ id, name, occurredAt, count: 1, isDestroyed });
    }
  }
  return runs;
}
