import { screen } from '@testing-library/react-native';
import { createAppWithAlarms } from '../../../test/alarmScenarios';
import { GAME_SERVERS } from '../../../test/factories';
import { renderApp } from '../support/renderApp';

it("mutes an unpaired server's alarm by its title", async () => {
  const testApp = await createAppWithAlarms();
  const { stores } = testApp;
  const server = stores.servers.resolveAlarmServer(GAME_SERVERS.other);
  stores.servers.recordAlarmTime(server, 1);
  stores.titleAlarms.recordTrip(server.id, 'Cargo', 1);
  await renderApp(testApp, 'Devices', 'Cargo', 'Mute for 1 hour');

  await testApp.performAction(() =>
    testApp.sendPush('Cargo', { gameServer: GAME_SERVERS.other }),
  );

  expect(testApp.notifier.displayedNotifications).toEqual([]);
});

it('says which other alarm has the same title', async () => {
  const testApp = await createAppWithAlarms([
    { name: 'Gate', alarmTitle: 'Alarm' },
    { name: 'Roof', alarmTitle: 'Alarm' },
  ]);

  await renderApp(testApp, testApp.server.name, 'Devices', 'Gate');

  expect(screen.getByText(/^Roof has the title “Alarm” too/)).toBeVisible();
});

it('says when a snooze ends', async () => {
  const testApp = await createAppWithAlarms();

  await renderApp(testApp, testApp.server.name, 'Snooze', 'For 4 hours');

  expect(screen.getByText('Snoozed until 08:00')).toBeVisible();
});

it('says why "Until I log off" did not start', async () => {
  const testApp = await createAppWithAlarms();

  await renderApp(testApp, testApp.server.name, 'Snooze', 'Until I log off');

  expect(screen.getByText(/doesn't show you in the game/)).toBeOnTheScreen();
});
