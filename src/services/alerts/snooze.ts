import type { KnownServer } from '../../types/server';

export function isServerSnoozed(server: KnownServer, time: number): boolean {
  return server.mutedUntil !== null && time < server.mutedUntil;
}

/** The Alarms switch and Snooze silence only this phone, not the squad. */
export function isServerSilenced(server: KnownServer, time: number): boolean {
  return !server.alarmsEnabled || isServerSnoozed(server, time);
}
