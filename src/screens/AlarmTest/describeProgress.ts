import type { AlarmTestProgress } from '../../stores/alarmTest/AlarmTestStore';

export function describeProgress({
  arrivedCount,
  alarmCount,
}: AlarmTestProgress): string {
  return `${arrivedCount} of ${alarmCount} arrived`;
}
