import { describeGameTime } from '../../../src/screens/Server/describeGameTime';
import { measureClockRate } from '../../../src/stores/servers/gameClock';
import { MINUTE_MS } from '../../../src/utils/durations';
import { START_TIME } from '../../../test/factories';

/** `samples` are pairs of a real minute and the game's hour at that minute. */
function describeSamples(samples, currentMinute) {
  let gameClock;
  for (const [minute, hour] of samples) {
    const gameTime = {
      hour,
      sunriseHour: 7.58,
      sunsetHour: 19.9,
      dayLengthMinutes: 80,
      sampledAt: START_TIME + minute * MINUTE_MS,
    };
    const gameHoursPerMinute = measureClockRate(gameClock, gameTime);
    gameClock = { gameTime, gameHoursPerMinute };
  }
  const currentTime = START_TIME + currentMinute * MINUTE_MS;
  return describeGameTime(gameClock, { currentTime, uses24HourClock: true });
}

// prettier-ignore
it.each([
  ['shows no minutes after one sample', [[0, 9.23]], 0, '09:13', 'Night at 19:54'],
  ['counts down to sunset at the measured rate', [[0, 9.062], [1, 9.23]], 1, '09:13', 'Night in 64 min'],
  ['counts down faster at night', [[0, 20], [1, 21.1]], 1, '21:06', 'Day in 10 min'],
  ["does not apply the day's rate to the night", [[0, 19.8], [1, 20]], 1, '20:00', 'Day at 07:34'],
  ['does not compare samples of different days', [[0, 9], [80, 9.25]], 80, '09:15', 'Night at 19:54'],
  ['keeps the rate when a sample is repeated', [[0, 20], [1, 21], [1, 21]], 1, '21:00', 'Day in 11 min'],
  ['advances across midnight', [[0, 22.5], [1, 23.5]], 2, '00:30', 'Day in 8 min'],
  ['stops at sunrise', [[0, 6], [1, 7]], 2, '07:34', 'Day'],
  ['does not go back for a future sample', [[0, 20], [1, 21]], 0, '21:00', 'Day in 11 min'],
])('%s', (_, samples, currentMinute, value, label) => {
  expect(describeSamples(samples, currentMinute)).toEqual({ value, label });
});
