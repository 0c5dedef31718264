import { MINUTE_MS } from '../../../src/utils/durations';
import { createSignedInApp } from '../../../test/createTestApp';
import { buildAlarmMessage } from '../../../test/factories';
import { createMemberApp, createPairedMemberApp } from './support';

function getReports({ backend }) {
  return backend
    .getRequests('PUT /squad/members/me/report')
    .map(({ body }) => body);
}

it('reports nothing without a squad', async () => {
  expect(getReports(await createSignedInApp())).toEqual([]);
});

it('reports once while nothing changes', async () => {
  const testApp = await createMemberApp();

  await testApp.advanceTime(3 * MINUTE_MS);

  expect(getReports(testApp)).toEqual([
    { readinessCode: 'ready', servers: [] },
  ]);
});

it('reports a revoked permission in the background within a minute', async () => {
  const testApp = await createMemberApp();
  testApp.phone.updateSettings({
    isForeground: false,
    allowsNotifications: false,
  });

  await testApp.advanceTime(MINUTE_MS);

  expect(getReports(testApp).at(-1).readinessCode).toBe('notificationsOff');
});

it('lists a server only once it is shared', async () => {
  const testApp = await createPairedMemberApp();
  const { stores, server } = testApp;
  expect(getReports(testApp).at(-1).servers).toEqual([]);

  stores.servers.updateAndUploadServer(server.id, { isShared: true });
  await testApp.waitUntilIdle();

  expect(getReports(testApp).at(-1).servers).toMatchObject([
    { serverId: server.id, isWatching: true },
  ]);
});

it.each([
  ['companionHistory', 1],
  ['squad', 0],
])(
  'counts a title from %s as %i alarms of this phone',
  async (origin, titleAlarmCount) => {
    const testApp = await createPairedMemberApp();
    const { stores, server, pushChannel } = testApp;
    stores.servers.updateAndUploadServer(server.id, { isShared: true });

    await pushChannel.deliverMessage(
      buildAlarmMessage({ origin, kind: 'plugin' }),
    );
    await testApp.waitUntilIdle();

    expect(getReports(testApp).at(-1).servers).toMatchObject([
      { titleAlarmCount },
    ]);
  },
);
