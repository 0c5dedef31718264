import {
  formatAge,
  formatDay,
  formatDuration,
  formatMinuteOfDay,
  formatShortTime,
} from '../../src/utils/formatTime';
import { START_TIME } from '../../test/factories';

const CLOCK = { currentTime: START_TIME, uses24HourClock: true };

it.each([
  ['2027-01-09T00:00Z', '00:00'],
  ['2027-01-08T23:59Z', 'yesterday, 23:59'],
  ['2027-01-10T04:00Z', 'tomorrow, 04:00'],
  ['2027-01-03T12:00Z', 'Sunday, 12:00'],
  ['2027-01-02T12:00Z', '2 Jan, 12:00'],
  ['2026-12-31T12:00Z', '31 Dec 2026, 12:00'],
])('formats %s as "%s"', (isoTime, expectedText) => {
  expect(formatShortTime(Date.parse(isoTime), CLOCK)).toBe(expectedText);
});

it('calls a day of 23 hours yesterday', () => {
  const currentTime = Date.parse('2027-03-29T00:30+01:00');

  expect(formatDay(Date.parse('2027-03-28T12:00Z'), { currentTime })).toBe(
    'yesterday',
  );
});

it("follows the phone's 12-hour setting", () => {
  expect(formatMinuteOfDay(5, { uses24HourClock: false })).toBe('12:05 AM');
});

it.each([
  [-1, '0 s'],
  [59_999, '59 s'],
  [60_000, '1 min'],
  [3_600_000, '1 h'],
  [86_400_000, '1 day'],
  [172_800_000, '2 days'],
])('formats %i ms as "%s"', (durationMs, expectedText) => {
  expect(formatDuration(durationMs)).toBe(expectedText);
});

it.each([
  [-5_000, 'just now'],
  [10_000, '10 s ago'],
])('formats an age of %i ms as "%s"', (ageMs, expectedText) => {
  expect(formatAge(START_TIME - ageMs, CLOCK)).toBe(expectedText);
});
