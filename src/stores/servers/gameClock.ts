import { MINUTE_MS } from '../../utils/durations';
import type { ServerInfo } from '@breachbell/companion';

export const HOURS_PER_DAY = 24;

/** Samples are 70 s apart. A longer interval could contain a whole night. */
const MAX_SAMPLE_INTERVAL_MS = 3 * MINUTE_MS;

export type GameTime = NonNullable<ServerInfo['gameTime']>;

export interface GameClock {
  gameTime: GameTime | null;
  /** `null` until two samples of the same day or night exist. */
  gameHoursPerMinute: number | null;
}

export function isDaytime({ hour, sunriseHour, sunsetHour }: GameTime) {
  return hour >= sunriseHour && hour < sunsetHour;
}

export function getHoursBetween(startHour: number, endHour: number): number {
  return (endHour - startHour + HOURS_PER_DAY) % HOURS_PER_DAY;
}

/**
 * Returns game hours per real minute. `dayLengthMinutes` cannot give it,
 * because the clock runs several times faster at night.
 */
export function measureClockRate(
  previousClock: GameClock | undefined,
  sample: GameTime | null,
): number | null {
  if (!previousClock?.gameTime || !sample) {
    return null;
  }
  const previousSample = previousClock.gameTime;
  const intervalMs = sample.sampledAt - previousSample.sampledAt;
  if (intervalMs === 0) {
    return previousClock.gameHoursPerMinute;
  }
  const elapsedHours = getHoursBetween(previousSample.hour, sample.hour);
  const isComparable =
    intervalMs > 0 &&
    intervalMs <= MAX_SAMPLE_INTERVAL_MS &&
    elapsedHours > 0 &&
    isDaytime(previousSample) === isDaytime(sample);
  return isComparable ? elapsedHours / (intervalMs / MINUTE_MS) : null;
}
