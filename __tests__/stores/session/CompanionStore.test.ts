import { DAY_MS, HOUR_MS } from '../../../src/utils/durations';
import { createSignedInApp } from '../../../test/createTestApp';
import { START_TIME, TOKEN_LIFETIME_MS } from '../../../test/factories';

it.each([
  ['a sign-in', 0],
  ['a renewal', 10.5 * DAY_MS],
])(
  'schedules reminders 72 h and 24 h before the expiry after %s',
  async (_, elapsedMs) => {
    const { scheduler, notifier, advanceTime } = await createSignedInApp();

    scheduler.skipTime(elapsedMs);
    await advanceTime(0);

    const expiresAt = START_TIME + elapsedMs + TOKEN_LIFETIME_MS;
    expect(notifier.scheduledNotifications).toMatchObject([
      { timestamp: expiresAt - 72 * HOUR_MS },
      { timestamp: expiresAt - 24 * HOUR_MS },
    ]);
  },
);

it('schedules no reminder without a game sign-in', async () => {
  const { notifier } = await createSignedInApp({ login: null });

  expect(notifier.scheduledNotifications).toEqual([]);
});
