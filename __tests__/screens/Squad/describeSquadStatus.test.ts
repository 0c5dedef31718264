import {
  describeAlarmSource,
  describeMemberStatus,
  getSquadVerdict,
} from '../../../src/screens/Squad/describeSquadStatus';
import { HOUR_MS } from '../../../src/utils/durations';
import { buildAlarmSource, START_TIME } from '../../../test/factories';

function buildMember(displayName, fields) {
  return {
    displayName,
    isSelf: false,
    isConnected: true,
    lastContactAt: START_TIME - 3 * HOUR_MS,
    readinessCode: 'ready',
    ...fields,
  };
}

it.each([
  [{}, 'Ready', 'Connected'],
  [
    { readinessCode: 'notificationsOff' },
    "Won't ring",
    'Notifications are off',
  ],
  [
    { readinessCode: 'foregroundOnly' },
    'While open',
    'Rings only while the app is open',
  ],
  [{ readinessCode: null }, 'Unknown', 'No status from their app yet'],
  [{ isConnected: false }, 'Offline', 'Last connected 3 h ago'],
])('describes the member %o as %s', (fields, label, detail) => {
  expect(
    describeMemberStatus(buildMember('Moss', fields), [buildAlarmSource()], {
      currentTime: START_TIME,
    }),
  ).toMatchObject({ badge: { label }, detail });
});

it.each([
  ['no server', []],
  ['a server without an alarm', [{ alarmCount: 0 }]],
  ['a server whose wipe would go unseen', [{ canDetectWipe: false }]],
])('does not call a member ready with %s', (_, sources) => {
  expect(
    describeMemberStatus(buildMember('Moss'), sources.map(buildAlarmSource)),
  ).toMatchObject({ badge: { label: 'Can ring', tone: 'neutral' } });
});

it.each([
  [[null], 'Nobody is watching', 'warning'],
  [['phone'], 'Only your phone', 'warning'],
  [['service'], "Breachbell's service", 'success'],
  [['phone', 'phone'], "Your phone and Moss's phone", 'success'],
  [['service', 'phone'], "Breachbell's service and Moss's phone", 'success'],
])('describes the watchers %o', (watchers, detail, tone) => {
  const members = watchers.map((watchedBy, index) => ({
    displayName: 'Moss',
    isSelf: index === 0,
    watchedBy,
  }));

  expect(describeAlarmSource(buildAlarmSource({ members }))).toMatchObject({
    detail,
    badge: { label: '2 alarms', tone },
  });
});

it.each([
  [{}, [{}], 'success', '2 of 2 will wake up', 'A raid rings every phone.'],
  [
    { isConnected: false },
    [{}],
    'warning',
    '1 of 2 will wake up',
    'Moss would miss a raid.',
  ],
  [
    { readinessCode: 'foregroundOnly' },
    [{}],
    'warning',
    '1 of 2 will wake up',
    'Moss could miss a raid.',
  ],
  [
    {},
    [{ canDetectWipe: false }],
    'neutral',
    '2 of 2 can ring',
    "Breachbell can't see a wipe on Ironwood EU Main. Test the alarms again after one.",
  ],
  [
    {},
    [],
    'warning',
    'No alarm is being watched',
    'Nobody shares a server yet.',
  ],
  [
    { hasSharedWebhook: true },
    [],
    'warning',
    '2 of 2 can ring',
    "Alarms come only through Moss's alert link. Breachbell can't tell if a sender stops.",
  ],
  [
    {},
    [{ watchedBy: null }],
    'warning',
    'No alarm is being watched',
    'Nobody is watching Ironwood EU Main.',
  ],
  [
    {},
    [{}, { alarmCount: 0 }],
    'warning',
    '2 of 2 will wake up',
    'No alarm is set up on Ironwood EU Main.',
  ],
])(
  'judges the teammate %o with the sources %o',
  (fields, sources, tone, title, message) => {
    const members = [
      buildMember('Rook', { isSelf: true }),
      buildMember('Moss', fields),
    ];

    expect(getSquadVerdict(members, sources.map(buildAlarmSource))).toEqual({
      tone,
      title,
      message,
    });
  },
);
