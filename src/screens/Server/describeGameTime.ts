import { MINUTE_MS } from '../../utils/durations';
import { formatMinuteOfDay } from '../../utils/formatTime';
import type { Statistic } from '../../components/StatisticsRow';
import type { Clock } from '../../utils/formatTime';
import type { ServerInfo } from '@breachbell/companion';

const HOURS_PER_DAY = 24;

/** Extrapolates from the last sample, which is polled about once a minute. */
export function describeGameTime(
  gameTime: NonNullable<ServerInfo['gameTime']>,
  clock: Clock,
): Statistic {
  const { sunriseHour, sunsetHour, dayLengthMinutes, sampledAt } = gameTime;
  const minutesPerGameHour = dayLengthMinutes / HOURS_PER_DAY;
  const elapsedMinutes = Math.max(0, clock.currentTime - sampledAt) / MINUTE_MS;
  const hour =
    (gameTime.hour + elapsedMinutes / minutesPerGameHour) % HOURS_PER_DAY;
  const isDaytime = hour >= sunriseHour && hour < sunsetHour;
  const nextChangeHour = isDaytime ? sunsetHour : sunriseHour;
  const remainingHours =
    (nextChangeHour - hour + HOURS_PER_DAY) % HOURS_PER_DAY;
  const remainingMinutes = Math.ceil(remainingHours * minutesPerGameHour);
  return {
    value: formatMinuteOfDay(Math.floor(hour * 60), clock),
    label: `${isDaytime ? 'Night' : 'Day'} in ${remainingMinutes} min`,
  };
}
