import { describePostResult } from '../../../src/screens/Forwarding/describePostResult';
import { START_TIME } from '../../../test/factories';

it.each([
  ['rejected', 401, false, /its token.*\(Error 401\)$/],
  ['rejected', 404, false, /doesn't exist/],
  ['rejected', 400, false, /this kind of message/],
  ['rejected', 502, true, /having trouble.*Trying again soon\.$/],
  ['redirected', 301, false, /final address/],
  ['timedOut', null, true, /too long/],
])('explains %s with status %s', (outcome, httpStatus, willRetry, expected) => {
  const description = describePostResult(
    { outcome, httpStatus, willRetry, isTest: false, attemptedAt: START_TIME },
    { currentTime: START_TIME, uses24HourClock: true },
  );

  expect(description).toEqual({
    title: 'Raid not delivered today, 04:00',
    subtitle: expect.stringMatching(expected),
  });
});
