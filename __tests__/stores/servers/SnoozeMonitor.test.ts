import { HOUR_MS, MINUTE_MS } from '../../../src/utils/durations';
import { createAppWithAlarms } from '../../../test/alarmScenarios';

async function doesAlarmRing({ sendPush, isRinging }) {
  await sendPush('Raid', { kind: 'plugin' });
  return isRinging();
}

it.each([
  [HOUR_MS - 1, false],
  [HOUR_MS, true],
])(
  '%i ms into a snooze of 1 hour, an alarm rings: %s',
  async (elapsedMs, expected) => {
    const testApp = await createAppWithAlarms();
    testApp.stores.snooze.snoozeServer(testApp.server.id, HOUR_MS);

    testApp.scheduler.skipTime(elapsedMs);

    expect(await doesAlarmRing(testApp)).toBe(expected);
  },
);

describe('"until I log off"', () => {
  async function snoozeInGame(route, isUserOnline = true) {
    const testApp = await createAppWithAlarms([{}], {
      route,
      phone: { isForeground: false },
    });
    testApp.setPresence({ isUserOnline, isTeammateOnline: true });
    await testApp.stores.snooze.snoozeUntilLogoff(testApp.server.id);
    return testApp;
  }

  it.each(['backend', 'companion'])(
    'lasts while the player is in the game, on the %s route',
    async (route) => {
      const testApp = await snoozeInGame(route);

      await testApp.advanceTime(3 * MINUTE_MS);

      expect(await doesAlarmRing(testApp)).toBe(false);
    },
  );

  it('does not start while the player is not in the game', async () => {
    const testApp = await snoozeInGame('companion', false);

    expect(await doesAlarmRing(testApp)).toBe(true);
  });

  it.each([
    ['the player logs off', ({ setPresence }) => setPresence({}), MINUTE_MS],
    ['the connection drops', ({ game }) => game.stop(), 0],
    [
      'the game stops answering',
      ({ game }) => Object.assign(game.responders, { getTeamInfo: () => null }),
      MINUTE_MS + 3_000,
    ],
  ])('ends when %s', async (_, changeGame, delayMs) => {
    const testApp = await snoozeInGame('companion');

    changeGame(testApp);
    await testApp.advanceTime(delayMs);

    expect(await doesAlarmRing(testApp)).toBe(true);
  });
});
