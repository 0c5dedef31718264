import { buildHistoryRows } from '../../../src/screens/History/buildHistoryRows';

const RAIDS = [{ id: 'raid' }];

function buildEvent(id, localTime, raidId = null) {
  return { id, raidId, occurredAt: new Date(localTime).getTime() };
}

/** Writes an event as its ID, with a bracket for each card edge that it has. */
function describeRows(events) {
  return buildHistoryRows(events, RAIDS).map(
    ({ type, key, isCardStart, isCardEnd }) =>
      type === 'event'
        ? `${isCardStart ? '[' : ''}${key}${isCardEnd ? ']' : ''}`
        : type,
  );
}

it('returns no rows for no events', () => {
  expect(describeRows([])).toEqual([]);
});

it('puts the events of each day in one card under a title', () => {
  const events = [
    buildEvent('c', '2027-01-09T09:00'),
    buildEvent('b', '2027-01-09T00:00'),
    buildEvent('a', '2027-01-08T23:59'),
  ];

  expect(describeRows(events)).toEqual(['day', '[c', 'b]', 'day', '[a]']);
});

it('treats the 25 hours of a daylight saving change as one day', () => {
  const events = [
    buildEvent('b', '2027-10-31T23:59'),
    buildEvent('a', '2027-10-31T00:00'),
  ];

  expect(describeRows(events)).toEqual(['day', '[b', 'a]']);
});

it("gathers a raid's events at the position of its newest one", () => {
  const events = [
    buildEvent('d', '2027-01-09T04:09'),
    buildEvent('c', '2027-01-09T04:06', 'raid'),
    buildEvent('b', '2027-01-09T04:03'),
    buildEvent('a', '2027-01-09T04:00', 'raid'),
  ];

  expect(describeRows(events)).toEqual([
    'day',
    '[d]',
    'raid',
    'c',
    'a]',
    '[b]',
  ]);
});

it('keeps a raid across midnight in one card', () => {
  const events = [
    buildEvent('b', '2027-01-09T00:02', 'raid'),
    buildEvent('a', '2027-01-08T23:58', 'raid'),
  ];

  expect(describeRows(events)).toEqual(['day', 'raid', 'b', 'a]']);
});

it("marks a raid's event from before midnight, so that it shows its day", () => {
  const events = [
    buildEvent('b', '2027-01-09T00:02', 'raid'),
    buildEvent('a', '2027-01-08T23:58', 'raid'),
  ];

  expect(buildHistoryRows(events, RAIDS).slice(-2)).toMatchObject([
    { isFromEarlierDay: false },
    { isFromEarlierDay: true },
  ]);
});

it('lists an event whose raid is no longer stored', () => {
  const events = [buildEvent('a', '2027-01-09T04:00', 'removedRaid')];

  expect(describeRows(events)).toEqual(['day', '[a]']);
});
