import { describeConnection } from '../../../src/screens/Server/describeConnection';
import { summarizeConnection } from '../../../src/stores/connections/summarizeConnection';
import { DAY_MS } from '../../../src/utils/durations';
import { START_TIME } from '../../../test/factories';

const CONTEXT = {
  lockedUntil: START_TIME + DAY_MS,
  clock: { currentTime: START_TIME, uses24HourClock: true },
};
const LIVE = { state: 'live' };

function buildOffline(reason) {
  return { state: 'offline', reason, failedAttemptCount: 3 };
}

function describeRoutes({
  rejections = [],
  hasNetwork = true,
  otherSource = null,
  ...statuses
}) {
  const routes = Object.keys(statuses);
  const decision = { routes, rejections, canOpenCompanionSocket: true };
  return describeConnection(
    summarizeConnection(decision, (route) => statuses[route], hasNetwork),
    { ...CONTEXT, otherSource },
  );
}

it.each([
  [
    'a stopped server before an expired sign-in',
    {
      backend: buildOffline('gameServerUnreachable'),
      rejections: ['companionTokenExpired'],
    },
    [
      'Offline',
      /^The game server isn't .* sign-in has also expired\.$/,
      'companionTokenExpired',
    ],
  ],
  [
    'an unreachable Facepunch',
    { companion: buildOffline('companionUnreachable'), otherSource: 'history' },
    ['Offline', /^Facepunch's Rust\+ service .* keeps trying\.$/, undefined],
  ],
  [
    'a missing network before any rejection',
    { hasNetwork: false, rejections: ['companionTokenExpired'] },
    ['Offline', /^This phone has no internet/, undefined],
  ],
  [
    'the sign-in before the pairing that needs it',
    { rejections: ['playerTokenRefused', 'companionTokenExpired'] },
    ['Sign-in needed', /needs pairing again\.$/, 'companionTokenExpired'],
  ],
  [
    "the fallback's rejected token instead of the dead address",
    {
      backend: buildOffline('gameServerUnreachable'),
      rejections: ['playerTokenRefused'],
    },
    ['Token rejected', /choose Pair again\.$/, 'playerTokenRefused'],
  ],
  [
    'a ban without asking to pair again',
    { rejections: ['playerBanned'] },
    ['Banned from this server', /lift the ban\.$/, 'playerBanned'],
  ],
  [
    'the end of a lock',
    { rejections: ['accountLocked'] },
    ['Rust+ is locked', /until tomorrow, 04:00\./, 'accountLocked'],
  ],
  [
    'late alarms while only the socket is rejected',
    { rejections: ['companionRefused'], otherSource: 'history' },
    ['Refused by Facepunch', /up to 2 minutes late\.$/, 'companionRefused'],
  ],
  [
    "the server's connection limit while the phone is live instead",
    { backend: buildOffline('connectionLimit'), companion: LIVE },
    ['Live', /^Only while this phone is on\. .* usually 5/, undefined],
  ],
])('names %s', (_, routes, [title, messagePattern, rejection]) => {
  expect(describeRoutes(routes)).toEqual({
    title,
    message: expect.stringMatching(messagePattern),
    rejection,
  });
});

it.each([
  ['listener', 'Alarms still arrive through the Rust+ app.'],
  ['history', 'Alarms can arrive up to 2 minutes late.'],
  [null, "Breachbell isn't watching this server."],
])(
  'while disconnected with otherSource %s says "%s"',
  (otherSource, message) => {
    const summary = { status: { state: 'disconnected' }, problems: [] };

    expect(
      describeConnection(summary, { ...CONTEXT, otherSource }),
    ).toMatchObject({ message });
  },
);
