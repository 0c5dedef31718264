import { expect, test } from '../support/fixtures';
import { BACKEND_HELD_SERVER } from '../support/Simulator';
import { captureScreen } from './captureScreen';

const LONG_TITLE =
  'North honeycomb seismic sensor, second floor, behind the garage door';

test('a raid across midnight, an opened event and a filter', async ({
  app,
}) => {
  await app.signIn();
  await app.pairServer(BACKEND_HELD_SERVER);
  await app.simulator.sendPluginAlarm(BACKEND_HELD_SERVER, LONG_TITLE);
  await app.pressButton('Close');
  await app.page.evaluate(() => {
    const { history } = window.preview.app.account;
    const [event] = history.getEvents({ serverId: null, type: 'raid' });
    history.addEvent({
      ...event,
      id: 'before-midnight',
      title: 'Gate sensor',
      occurredAt: new Date().setHours(0, -2),
    });
  });
  const entries = await app.openHistory('All');
  await captureScreen(app, 'history-across-midnight');
  await entries.filter({ hasText: LONG_TITLE }).click();
  await expect(app.getHeading(LONG_TITLE)).toBeVisible();
  await captureScreen(app, 'history-event');
  await app.confirmSheet('Close');
  await app.chooseOption('Raids');
  await app.pressButton('Clear all');
  await captureScreen(app, 'history-clear-filtered');
});
