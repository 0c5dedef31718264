import { expect, test } from '../support/fixtures';
import { BACKEND_HELD_SERVER } from '../support/Simulator';
import { captureScreen } from './captureScreen';
import { createSquad } from './sampleSetup';

test('squad', async ({ app, simulator }) => {
  await app.setUpAlarm(BACKEND_HELD_SERVER);
  await app.openTab('Squad');
  await captureScreen(app, 'squad-empty');
  await app.pressButton('Join with a code');
  await app.pressButton('Join squad');
  await captureScreen(app, 'squad-join-error');
  await app.pressButton('Back');
  await createSquad(app, 'Night Shift', ['confirmed', 'unavailable', 'none']);
  await captureScreen(app, 'squad');
  await simulator.triggerAlarm(BACKEND_HELD_SERVER);
  await expect(app.getText("Can't come")).toHaveCount(2);
  await captureScreen(app, 'raid-squad');
  await app.pressButton("It's real, I'm on it");
  await app.pressButton('Ring again');
  await captureScreen(app, 'raid-answered');
  await app.pressButton('Timeline');
  await captureScreen(app, 'raid-timeline');
});
