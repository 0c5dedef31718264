import { isDuringQuietHours } from '../../../src/services/alerts/quietHours';

function isQuiet(range, isoTime) {
  const [quietStart, quietEnd] = range.split('-').map((timeOfDay) => {
    const [hour, minute] = timeOfDay.split(':').map(Number);
    return hour * 60 + minute;
  });
  return isDuringQuietHours(
    { quietHoursEnabled: true, quietStart, quietEnd },
    Date.parse(isoTime),
  );
}

describe.each([
  [
    'within a day',
    [
      ['09:00-17:00', '2027-01-09T08:59:59Z', false],
      ['09:00-17:00', '2027-01-09T09:00:00Z', true],
      ['09:00-17:00', '2027-01-09T16:59:59Z', true],
      ['09:00-17:00', '2027-01-09T17:00:00Z', false],
      ['09:00-09:00', '2027-01-09T09:00:00Z', false],
    ],
  ],
  [
    'across midnight',
    [
      ['23:00-07:00', '2027-01-09T22:59:59Z', false],
      ['23:00-07:00', '2027-01-09T23:00:00Z', true],
      ['23:00-07:00', '2027-01-10T00:00:00Z', true],
      ['23:00-07:00', '2027-01-10T06:59:59Z', true],
      ['23:00-07:00', '2027-01-10T07:00:00Z', false],
    ],
  ],
  [
    'when the clocks skip from 01:00 to 02:00',
    [
      ['23:00-07:00', '2027-03-28T06:59:00+01:00', true],
      ['23:00-07:00', '2027-03-28T07:00:00+01:00', false],
      ['01:30-07:00', '2027-03-28T02:00:00+01:00', true],
      ['23:00-01:30', '2027-03-28T02:00:00+01:00', false],
    ],
  ],
  [
    'when the clocks return from 02:00 to 01:00',
    [
      ['01:00-02:00', '2027-10-31T01:30:00+01:00', true],
      ['01:00-02:00', '2027-10-31T01:30:00Z', true],
      ['23:00-07:00', '2027-10-31T06:59:00Z', true],
      ['23:00-07:00', '2027-10-31T07:00:00Z', false],
    ],
  ],
])('%s', (_, cases) => {
  it.each(cases)('%s at %s is %s', (range, isoTime, expected) => {
    expect(isQuiet(range, isoTime)).toBe(expected);
  });
});
