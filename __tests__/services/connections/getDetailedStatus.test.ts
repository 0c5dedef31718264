import { getDetailedStatus } from '../../../src/services/connections/getDetailedStatus';

const OFFLINE = {
  state: 'offline',
  reason: 'gameServerUnreachable',
  failedAttemptCount: 1,
};
const REJECTED = { state: 'rejected', reason: 'playerTokenRefused' };

it.each([
  ['connectionLimit', OFFLINE, 'connectionLimit'],
  ['playerBanned', REJECTED, 'playerBanned'],
  [undefined, OFFLINE, 'gameServerUnreachable'],
  ['unknownDetail', REJECTED, 'playerTokenRefused'],
])('reads the detail %s', (detail, status, reason) => {
  expect(getDetailedStatus({ status, detail })).toEqual({ ...status, reason });
});
