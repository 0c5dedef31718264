import { buildSquadRaid } from '../../../test/factories';
import { createPairedMemberApp } from './support';

async function receiveSquadAlarm({ settings, ...options } = {}) {
  const testApp = await createPairedMemberApp(options);
  const { stores, backend, device } = testApp;
  stores.alertSettings.updateSettings({ ...settings });
  backend.emitAlarm({
    origin: 'squad',
    kind: 'live',
    entityId: device.entityId,
    senderName: 'Moss',
  });
  await testApp.waitUntilIdle();
  await testApp.updateSquad({ squadRaids: [buildSquadRaid()] });
  return testApp;
}

function getReportedOutcomes({ backend }) {
  return backend
    .getRequests('PATCH /squad/raids/raid-1/members/me')
    .map(({ body }) => body.alertOutcome);
}

it.each([
  ['ringing', 'default settings', {}],
  ['silent', 'sound off', { settings: { sound: false } }],
  [
    'hidden',
    'notifications denied',
    { phone: { allowsNotifications: false, isForeground: false } },
  ],
  ['hidden', 'the alarm muted', { muted: true }],
  ['notified', 'the alarm set to "Notifies me"', { alertPriority: 'normal' }],
])('reports %s with %s', async (expectedOutcome, _, options) => {
  const testApp = await receiveSquadAlarm(options);

  expect(getReportedOutcomes(testApp)).toEqual([expectedOutcome]);
});

it('reports the end of the ringing after Silence', async () => {
  const testApp = await receiveSquadAlarm();
  const { raids } = testApp.stores;

  raids.silenceRaid(raids.allRaids[0].id);
  await testApp.waitUntilIdle();

  expect(getReportedOutcomes(testApp)).toEqual(['ringing', 'rang']);
});
