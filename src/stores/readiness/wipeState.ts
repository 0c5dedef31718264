import { DAY_MS } from '../../utils/durations';
import type { Server } from '../../types/server';
import type { AlarmSource as SquadSource } from '../../types/squad';
import type { ConnectionStore } from '../connections/ConnectionStore';

const THURSDAY = 4;
const DAYS_PER_WEEK = 7;
const FORCED_WIPE_UTC_HOUR = 19;

export interface WipeState {
  /** Without `canDetectWipe`, the server may have wiped again since. */
  wipeTime: number;
  canDetectWipe: boolean;
}

/** Every game server wipes at least on the first Thursday of a month. */
export function getForcedWipeTime(currentTime: number): number {
  const date = new Date(currentTime);
  const [thisMonth = 0, lastMonth = 0] = [0, -1].map((monthOffset) => {
    const month = date.getUTCMonth() + monthOffset;
    const firstDay = Date.UTC(
      date.getUTCFullYear(),
      month,
      1,
      FORCED_WIPE_UTC_HOUR,
    );
    const weekday = new Date(firstDay).getUTCDay();
    return (
      firstDay + ((THURSDAY - weekday + DAYS_PER_WEEK) % DAYS_PER_WEEK) * DAY_MS
    );
  });
  return thisMonth <= currentTime ? thisMonth : lastMonth;
}

/**
 * Only a live connection, the player's or a teammate's, reports a wipe. Pushes,
 * the notification history and the webhook carry no wipe time.
 */
export function getWipeState(
  connections: ConnectionStore,
  server: Server | undefined,
  squadSource: SquadSource | undefined,
  currentTime: number,
): WipeState {
  if (server?.wipeTime && connections.isLive(server)) {
    return { wipeTime: server.wipeTime, canDetectWipe: true };
  }
  const canDetectWipe = squadSource?.canDetectWipe ?? false;
  const wipeTime = Math.max(
    server?.wipeTime ?? 0,
    squadSource?.wipeTime ?? 0,
    canDetectWipe ? 0 : getForcedWipeTime(currentTime),
  );
  return { wipeTime, canDetectWipe };
}
