import { summarizeResponses } from '../../../src/screens/Raid/describeSquadResponses';

const NAMES = ['Moss', 'Kestrel', 'Bramble', 'Wren'];

it.each([
  [
    ['confirmed', 'unavailable', null],
    'Moss is on it',
    "Kestrel can't come · 1 ringing",
  ],
  [[null, null], 'Nobody has answered yet', '2 ringing'],
  [['falseAlarm'], "Moss says it's a false alarm", undefined],
  [
    Array(4).fill('confirmed'),
    'Moss, Kestrel and 2 others are on it',
    undefined,
  ],
])('summarizes %j', (responses, title, subtitle) => {
  const teammates = responses.map((response, index) => ({
    displayName: NAMES[index],
    response,
    alertOutcome: 'ringing',
  }));

  expect(summarizeResponses(teammates)).toEqual({ title, subtitle });
});
