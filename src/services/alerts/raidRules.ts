import { RAID_GAP_MS } from '@breachbell/domain';
import { MINUTE_MS } from '../../utils/durations';
import type { Raid } from '../../types/raid';

const SILENCE_DURATION_MS = 2 * MINUTE_MS;

function getClosingTime({ answer }: Raid): number {
  return answer?.response === 'falseAlarm' ? answer.respondedAt : Infinity;
}

export function isPartOfRaid(occurredAt: number, raid: Raid): boolean {
  return (
    occurredAt > raid.startedAt - RAID_GAP_MS &&
    occurredAt < raid.lastAlarmAt + RAID_GAP_MS &&
    occurredAt <= getClosingTime(raid)
  );
}

export function isRaidActive(raid: Raid, currentTime: number): boolean {
  return (
    raid.answer?.response !== 'falseAlarm' &&
    currentTime < raid.lastAlarmAt + RAID_GAP_MS
  );
}

/** An acknowledged raid's alarms notify without restarting the sound. */
export function isRaidAcknowledged(raid: Raid, currentTime: number): boolean {
  const isSilenced =
    raid.silencedAt !== null &&
    currentTime - raid.silencedAt < SILENCE_DURATION_MS;
  return raid.answer !== null || isSilenced;
}
