import { formatShortTime } from '../../utils/formatTime';
import type { KnownServer } from '../../types/server';
import type { Clock } from '../../utils/formatTime';

export function isServerSnoozed(server: KnownServer, time: number): boolean {
  return server.mutedUntil !== null && time < server.mutedUntil;
}

/** The Alarms switch and Snooze silence only this phone, not the squad. */
export function isServerSilenced(server: KnownServer, time: number): boolean {
  return !server.alarmsEnabled || isServerSnoozed(server, time);
}

/** Completes "Snoozed until". Returns `null` if the server is not snoozed. */
export function describeSnoozeEnd(server: KnownServer, clock: Clock) {
  if (!isServerSnoozed(server, clock.currentTime)) {
    return null;
  }
  return server.isSnoozedUntilLogoff
    ? 'you log off'
    : formatShortTime(server.mutedUntil ?? 0, clock);
}
