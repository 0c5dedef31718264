import { MINUTE_MS } from '../../../src/utils/durations';
import { createAppWithAlarms } from '../../../test/alarmScenarios';
import { buildSquad } from '../../../test/factories';

async function createApp({ route = 'companion', ...deviceFields } = {}) {
  const testApp = await createAppWithAlarms(
    [{ name: 'Gate', ...deviceFields }],
    {
      route,
    },
  );
  testApp.setPresence({});
  return testApp;
}

async function destroyAlarm({ game, advanceTime }, delayMs = 6 * MINUTE_MS) {
  game.destroyedEntityIds.add('41');
  await advanceTime(delayMs);
}

it('rings and shares it while nobody is in the game', async () => {
  const testApp = await createApp({ route: 'backend' });
  testApp.backend.updateSquad({ squad: buildSquad() });

  await destroyAlarm(testApp);

  expect(testApp.notifier.displayedNotifications).toMatchObject([
    { title: 'Destroyed', style: { type: 'alarm' } },
  ]);
  expect(testApp.backend.getRequests('POST /alarms')).toMatchObject([
    { body: { kind: 'destroyed', entityId: '41' } },
  ]);
});

it('joins a raid and rings past the response to its trip', async () => {
  const testApp = await createApp();
  const { raids } = testApp.stores;
  testApp.setPresence({ isTeammateOnline: true });
  await testApp.sendBroadcast(testApp.alarms[0]);
  raids.respondToRaid(raids.allRaids[0].id, 'unavailable');

  await destroyAlarm(testApp, MINUTE_MS);

  expect(testApp.isRinging()).toBe(true);
  expect(raids.allRaids).toMatchObject([
    { alarmCount: 2, lastAlarm: { title: 'Destroyed', deviceName: 'Gate' } },
  ]);
});

it('only notifies while a teammate is in the game', async () => {
  const testApp = await createApp();
  testApp.setPresence({ isTeammateOnline: true });

  await destroyAlarm(testApp);

  expect(testApp.notifier.displayedNotifications).toMatchObject([
    { title: 'Device is missing', style: { type: 'standard' } },
  ]);
});

it.each([
  ['a muted alarm', { muted: true }, () => {}],
  [
    'a wipe',
    {},
    ({ game, scheduler }) => {
      game.wipeTime = scheduler.getTime();
      game.closeSockets();
    },
  ],
])('does not ring for %s', async (_, deviceFields, changeGame) => {
  const testApp = await createApp(deviceFields);
  changeGame(testApp);

  await destroyAlarm(testApp);

  expect(testApp.stores.raids.allRaids).toEqual([]);
});

it('does not ring while a restarted game server loads its devices', async () => {
  const testApp = await createApp();
  testApp.game.closeSockets();
  await destroyAlarm(testApp, 2 * MINUTE_MS);

  testApp.game.destroyedEntityIds.clear();
  await testApp.advanceTime(3 * MINUTE_MS);

  expect(testApp.stores.raids.allRaids).toEqual([]);
});
