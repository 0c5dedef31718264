import { isDevice } from '../../types/device';
import { formatCount } from '../../utils/formatText';
import { formatDayAndTime } from '../../utils/formatTime';
import type { AlarmTestStore } from '../../stores/alarmTest/AlarmTestStore';
import type { Clock } from '../../utils/formatTime';

export interface ProgressDescription {
  label: string;
  /** `null` without a paired alarm: a title can stand for any number of them. */
  fraction: number | null;
}

export function describeProgress(
  alarmTest: AlarmTestStore,
  serverId: string,
): ProgressDescription {
  const alarms = alarmTest.getAlarms(serverId);
  const tickedAlarms = alarms.filter((alarm) => alarmTest.isTicked(alarm));
  if (alarms.some(isDevice)) {
    return {
      label: `${tickedAlarms.length} of ${alarms.length} arrived`,
      fraction: tickedAlarms.length / alarms.length,
    };
  }
  const tripCount = tickedAlarms.reduce(
    (sum, alarm) => sum + (alarmTest.results.findResult(alarm)?.tripCount ?? 0),
    0,
  );
  const label =
    tripCount === 0
      ? 'No ticks yet'
      : `${formatCount(tripCount, 'trip')} arrived`;
  return { label, fraction: null };
}

/** The subtitle of a row that opens the test. */
export function summarizeTest(
  alarmTest: AlarmTestStore,
  serverId: string,
  clock: Clock,
): string {
  const { results } = alarmTest;
  const arrivalTimes = alarmTest
    .getAlarms(serverId)
    .flatMap((alarm) => results.findResult(alarm)?.arrivedAt ?? []);
  if (arrivalTimes.length === 0) {
    return 'Check each alarm without a raid';
  }
  return results.canDetectWipe(serverId)
    ? describeProgress(alarmTest, serverId).label
    : `Last tested ${formatDayAndTime(Math.max(...arrivalTimes), clock)}`;
}
