import { FakePhone } from '../../../dev/standIns/FakePhone';
import { scheduleSignInReminders } from '../../../src/services/alerts/signInReminders';
import { HOUR_MS } from '../../../src/utils/durations';

const EXPIRES_AT = 100 * HOUR_MS;

it('schedules no reminder in the past', async () => {
  const { notifier } = new FakePhone();

  await scheduleSignInReminders(notifier, EXPIRES_AT, 50 * HOUR_MS);

  expect(notifier.scheduledNotifications).toMatchObject([
    { timestamp: 76 * HOUR_MS },
  ]);
});

it('keeps a displayed reminder when the app starts again', async () => {
  const { notifier } = new FakePhone();
  await scheduleSignInReminders(notifier, EXPIRES_AT, 0);
  await notifier.displayNotification(notifier.scheduledNotifications[0]);

  await scheduleSignInReminders(notifier, EXPIRES_AT, 50 * HOUR_MS);

  expect(notifier.visibleNotifications).toHaveLength(1);
});
