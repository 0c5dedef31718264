import { z } from 'zod';

/** Alarms of one server that are less than this far apart form one raid. */
export const RAID_GAP_MS = 10 * 60_000;
const RESPONSE_LIFETIME_MS = 30 * 60_000;
const CONFIRMATION_GRACE_PERIOD_MS = 5 * 60_000;

export const raidResponseSchema = z.enum([
  'confirmed',
  'unavailable',
  'falseAlarm',
]);

export type RaidResponse = z.infer<typeof raidResponseSchema>;

export interface ResponseState {
  response: RaidResponse | null;
  respondedAt: number | null;
}

export interface RaidPeriod {
  startedAt: number;
  lastAlarmAt: number;
}

/** How a "Wakes me" alarm alerts: as a loop, one sound, or without any. */
export type RaidAlertLevel = 'ringing' | 'audible' | 'silent';

/** "False alarm" closes a raid, so that the next alarm starts another. */
export function getClosingTime(state: ResponseState): number | null {
  return state.response === 'falseAlarm' ? state.respondedAt : null;
}

export function isResponseValid(state: ResponseState, time: number): boolean {
  return (
    state.respondedAt !== null &&
    time - state.respondedAt < RESPONSE_LIFETIME_MS
  );
}

/**
 * Returns the level of an alarm at `time` for a player with the response
 * `state`. `hadFired` means that the same alarm had fired before the response.
 * The level `ringing` ends the response.
 */
export function getAlertLevel(
  state: ResponseState,
  { hadFired, time }: { hadFired: boolean; time: number },
): RaidAlertLevel {
  if (!isResponseValid(state, time)) {
    return 'ringing';
  }
  if (hadFired) {
    return 'silent';
  }
  const isInGracePeriod =
    state.response === 'confirmed' &&
    time - (state.respondedAt ?? 0) < CONFIRMATION_GRACE_PERIOD_MS;
  return isInGracePeriod ? 'audible' : 'ringing';
}

function getDistanceMs({ startedAt, lastAlarmAt }: RaidPeriod, time: number) {
  return Math.max(startedAt - time, time - lastAlarmAt, 0);
}

/** Returns the raid, among those of one server, that an alarm belongs to. */
export function findRaidForAlarm<Raid extends RaidPeriod>(
  raids: readonly Raid[],
  occurredAt: number,
  getClosedAt: (raid: Raid) => number | null,
): Raid | undefined {
  return raids
    .filter(
      (raid) =>
        getDistanceMs(raid, occurredAt) < RAID_GAP_MS &&
        occurredAt <= (getClosedAt(raid) ?? Infinity),
    )
    .sort(
      (raid, other) =>
        getDistanceMs(raid, occurredAt) - getDistanceMs(other, occurredAt),
    )[0];
}

/** Sources deliver out of order, so an alarm can also move the start. */
export function extendRaidPeriod(
  { startedAt, lastAlarmAt }: RaidPeriod,
  occurredAt: number,
): RaidPeriod {
  return {
    startedAt: Math.min(startedAt, occurredAt),
    lastAlarmAt: Math.max(lastAlarmAt, occurredAt),
  };
}
