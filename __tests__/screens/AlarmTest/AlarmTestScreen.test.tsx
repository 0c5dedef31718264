import { screen } from '@testing-library/react-native';
import { MINUTE_MS } from '../../../src/utils/durations';
import { createListeningApp } from '../../../test/companionApp';
import { createPairedApp } from '../../../test/createTestApp';
import {
  buildAlarmSource,
  buildLiveAlarmMessage,
  buildSquad,
} from '../../../test/factories';
import { renderApp } from '../support/renderApp';

async function openTest() {
  const testApp = await createPairedApp();
  await testApp.pairDevice({ entityId: '42', muted: true });
  return renderApp(testApp, 'Alerts', 'Readiness check', 'Test it in the game');
}

it('counts the alarms that have arrived', async () => {
  const { deliverMessage } = await openTest();

  await deliverMessage(buildLiveAlarmMessage());

  expect(screen.getByText('1 of 2 arrived')).toBeVisible();
  expect(screen.getByText(/Waiting · muted/)).toBeVisible();
});

it('ends the test when the screen closes', async () => {
  const { pressButton, stores, phone } = await openTest();

  await pressButton('Back');

  expect(stores.alarmTest.runningTest).toBeNull();
  expect(phone.output.isKeptAwake).toBe(false);
});

it('names a teammate who has paired the same alarm', async () => {
  const { performAction, backend } = await openTest();
  const [member] = buildAlarmSource().members;
  const members = [{ ...member, alarmEntityIds: ['41'] }];

  await performAction(() =>
    backend.updateSquad({
      squad: buildSquad(),
      squadStatus: {
        members: [],
        alarmSources: [buildAlarmSource({ members })],
      },
    }),
  );

  expect(screen.getByText('Also paired by Moss')).toBeVisible();
});

it('asks about a second trip of one title, and counts it', async () => {
  const testApp = await createListeningApp();
  await testApp.postNotification();
  await testApp.advanceTime(11 * MINUTE_MS);
  testApp.stores.ui.setNavigationTarget(null);
  const [server] = testApp.stores.servers.listedServers;

  const { performAction, pressButton } = await renderApp(
    testApp,
    server.name,
    'Test in the game',
  );
  for (const key of ['first', 'second']) {
    await performAction(() => testApp.postNotification({ key }));
  }

  await pressButton('That was me');

  expect(screen.getByText('2 trips arrived')).toBeVisible();
});
