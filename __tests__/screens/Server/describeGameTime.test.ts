import { describeGameTime } from '../../../src/screens/Server/describeGameTime';
import { MINUTE_MS } from '../../../src/utils/durations';
import { START_TIME } from '../../../test/factories';

it.each([
  ['counts down to sunset by day', 12, 0, '12:00', 'Night in 20 min'],
  ['counts down to sunrise across midnight', 23, 0, '23:00', 'Day in 20 min'],
  ['advances from an older sample', 19, 5, '21:00', 'Day in 25 min'],
  ['wraps around at midnight', 23, 5, '01:00', 'Day in 15 min'],
  ['does not go back for a future sample', 12, -5, '12:00', 'Night in 20 min'],
])('%s', (_, hour, elapsedMinutes, value, label) => {
  const gameTime = {
    hour,
    sunriseHour: 7,
    sunsetHour: 20,
    dayLengthMinutes: 60,
    sampledAt: START_TIME,
  };
  const clock = {
    currentTime: START_TIME + elapsedMinutes * MINUTE_MS,
    uses24HourClock: true,
  };

  expect(describeGameTime(gameTime, clock)).toEqual({ value, label });
});
