import { expect, it } from 'vitest';
import { updateLastSeenTimes } from '../src/lastSeenTimes';

const ONLINE = { members: [{ platformId: 'ada', isOnline: true }] };
const OFFLINE = { members: [{ platformId: 'ada', isOnline: false }] };

it.each([
  ['is online', null, ONLINE, { ada: 2 }],
  ['logs off', ONLINE, OFFLINE, { ada: 2 }],
  ['stays offline', OFFLINE, OFFLINE, { ada: 1 }],
  ['is offline after an interruption', null, OFFLINE, { ada: 1 }],
  ['leaves the team', ONLINE, { members: [] }, {}],
])(
  'updates the time of a member who %s',
  (_change, previousTeam, team, expectedTimes) => {
    expect(updateLastSeenTimes({ ada: 1 }, previousTeam, team, 2)).toEqual(
      expectedTimes,
    );
  },
);
