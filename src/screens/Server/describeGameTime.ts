import {
  getHoursBetween,
  HOURS_PER_DAY,
  isDaytime,
} from '../../stores/servers/gameClock';
import { MINUTE_MS } from '../../utils/durations';
import { formatMinuteOfDay } from '../../utils/formatTime';
import type { Statistic } from '../../components/StatisticsRow';
import type { GameClock } from '../../stores/servers/gameClock';
import type { Clock } from '../../utils/formatTime';

/** Extrapolates from the last sample, but only at a rate that was measured. */
export function describeGameTime(
  { gameTime, gameHoursPerMinute }: GameClock,
  clock: Clock,
): Statistic {
  if (!gameTime) {
    return { value: '–', label: 'Game time' };
  }
  const formatHour = (hour: number) =>
    formatMinuteOfDay(Math.floor((hour % HOURS_PER_DAY) * 60), clock);
  const { hour, sunriseHour, sunsetHour, sampledAt } = gameTime;
  const nextPhase = isDaytime(gameTime) ? 'Night' : 'Day';
  const changeHour = isDaytime(gameTime) ? sunsetHour : sunriseHour;
  const elapsedMinutes = Math.max(0, clock.currentTime - sampledAt) / MINUTE_MS;
  const elapsedHours = elapsedMinutes * (gameHoursPerMinute ?? 0);
  const remainingHours = getHoursBetween(hour, changeHour) - elapsedHours;

  if (gameHoursPerMinute === null) {
    const label = `${nextPhase} at ${formatHour(changeHour)}`;
    return { value: formatHour(hour), label };
  }
  // The rate changes at this hour, so the clock waits for the next sample.
  if (remainingHours <= 0) {
    return { value: formatHour(changeHour), label: nextPhase };
  }
  return {
    value: formatHour(hour + elapsedHours),
    label: `${nextPhase} in ${Math.ceil(remainingHours / gameHoursPerMinute)} min`,
  };
}
