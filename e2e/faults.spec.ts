import { expect, test } from './support/fixtures';
import { BACKEND_HELD_SERVER as SERVER } from './support/Simulator';

test.beforeEach(({ app }) => app.setUpAlarm(SERVER));

test('a restarted backend delivers the next alarm to the open app', async ({
  app,
  backend,
  simulator,
}) => {
  await backend.stop();
  await simulator.expectAlarmSubscribers(SERVER, 0);

  await backend.start();

  await app.expectLiveAlarmToRing(SERVER);
});

test('the backend keeps an alarm for the closed app', async ({
  app,
  database,
  simulator,
}) => {
  await app.kill();
  await simulator.triggerLiveAlarm(SERVER);
  await expect.poll(() => database.readTable('events')).toHaveLength(1);

  await app.launch();

  await app.expectNotifications(['Smart Alarm']);
});
