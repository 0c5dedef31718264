import dayjs from 'dayjs';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from './durations';
import { formatCount } from './formatText';

const JUST_NOW_MS = 10 * SECOND_MS;
const DAYS_PER_WEEK = 7;
const RELATIVE_DAY_NAMES = new Map([
  [-1, 'yesterday'],
  [0, 'today'],
  [1, 'tomorrow'],
]);

export interface Clock {
  currentTime: number;
  uses24HourClock: boolean;
}

/** "04:12" or "4:12 AM". */
export function formatTimeOfDay(
  time: number,
  clock: Pick<Clock, 'uses24HourClock'>,
): string {
  return dayjs(time).format(clock.uses24HourClock ? 'HH:mm' : 'h:mm A');
}

export function formatTimeWithSeconds(
  time: number,
  clock: Pick<Clock, 'uses24HourClock'>,
): string {
  return dayjs(time).format(clock.uses24HourClock ? 'HH:mm:ss' : 'h:mm:ss A');
}

export function formatMinuteOfDay(
  minuteOfDay: number,
  clock: Pick<Clock, 'uses24HourClock'>,
): string {
  // A fixed date without a daylight saving change has every minute of the day.
  return formatTimeOfDay(
    new Date(2001, 0, 15, 0, minuteOfDay).getTime(),
    clock,
  );
}

/** "today", "Thursday" or "3 Jan". */
export function formatDay(time: number, { currentTime }: Clock): string {
  const day = dayjs(time).startOf('day');
  const dayOffset = day.diff(dayjs(currentTime).startOf('day'), 'day');
  if (Math.abs(dayOffset) < DAYS_PER_WEEK) {
    return RELATIVE_DAY_NAMES.get(dayOffset) ?? day.format('dddd');
  }
  return day.format(day.isSame(currentTime, 'year') ? 'D MMM' : 'D MMM YYYY');
}

/** "3 Jan 2027", for text that is read on another day. */
export function formatDate(time: number): string {
  return dayjs(time).format('D MMM YYYY');
}

/** "today, 04:12". */
export function formatDayAndTime(time: number, clock: Clock): string {
  return `${formatDay(time, clock)}, ${formatTimeOfDay(time, clock)}`;
}

/** Like `formatDayAndTime`, without the day if it is today. */
export function formatShortTime(time: number, clock: Clock): string {
  return dayjs(time).isSame(clock.currentTime, 'day')
    ? formatTimeOfDay(time, clock)
    : formatDayAndTime(time, clock);
}

/** Formats `durationMs` in its largest whole unit: "48 s", "2 h", "3 days". */
export function formatDuration(durationMs: number): string {
  if (durationMs >= DAY_MS) {
    return formatCount(Math.floor(durationMs / DAY_MS), 'day');
  }
  if (durationMs >= HOUR_MS) {
    return `${Math.floor(durationMs / HOUR_MS)} h`;
  }
  if (durationMs >= MINUTE_MS) {
    return `${Math.floor(durationMs / MINUTE_MS)} min`;
  }
  return `${Math.max(0, Math.floor(durationMs / SECOND_MS))} s`;
}

/** "just now" or "3 min ago". */
export function formatAge(
  time: number,
  { currentTime }: Pick<Clock, 'currentTime'>,
): string {
  const ageMs = currentTime - time;
  return ageMs < JUST_NOW_MS ? 'just now' : `${formatDuration(ageMs)} ago`;
}
