import { HOUR_MS } from '../../utils/durations';
import { formatDuration } from '../../utils/formatTime';
import type { Notifier } from '../platform/Notifier';

const REMINDERS = [
  { id: 'sign-in-expiry-72h', leadTimeMs: 72 * HOUR_MS },
  { id: 'sign-in-expiry-24h', leadTimeMs: 24 * HOUR_MS },
];

/** Replaces the reminders of the previous sign-in, if any. */
export async function scheduleSignInReminders(
  notifier: Notifier,
  expiresAt: number,
  currentTime: number,
): Promise<void> {
  for (const { id, leadTimeMs } of REMINDERS) {
    const timestamp = expiresAt - leadTimeMs;
    // A past reminder may be displayed and still applies, so it is not cancelled.
    if (timestamp > currentTime) {
      await notifier.cancelNotifications([id]);
      await notifier.scheduleNotification({
        id,
        timestamp,
        title: `Your sign-in expires in ${formatDuration(leadTimeMs)}`,
        body: 'Renew it to keep getting raid alerts. Nothing is lost.',
        // The time of day is arbitrary, so a sound could wake the player.
        style: { type: 'standard', sound: false, vibration: false },
        target: { type: 'account' },
      });
    }
  }
}
