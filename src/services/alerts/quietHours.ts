import dayjs from 'dayjs';
import type { AlertSettings } from '../../types/alertSettings';

/** Compares wall-clock times, so daylight saving changes need no handling. */
export function isDuringQuietHours(
  { quietHoursEnabled, quietStart, quietEnd }: AlertSettings,
  time: number,
): boolean {
  if (!quietHoursEnabled) {
    return false;
  }
  const localTime = dayjs(time);
  const minuteOfDay = localTime.hour() * 60 + localTime.minute();
  const spansMidnight = quietEnd < quietStart;
  return spansMidnight
    ? minuteOfDay >= quietStart || minuteOfDay < quietEnd
    : minuteOfDay >= quietStart && minuteOfDay < quietEnd;
}
