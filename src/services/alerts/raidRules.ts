import {
  extendRaidPeriod,
  getAlertLevel,
  RAID_GAP_MS,
} from '@breachbell/domain';
import { MINUTE_MS } from '../../utils/durations';
import type { AlarmSummary, Raid } from '../../types/raid';
import type { RaidAlertLevel } from '@breachbell/domain';

export const RINGING_DURATION_MS = 10 * MINUTE_MS;
const MAX_CONTINUOUS_RINGING_MS = 30 * MINUTE_MS;
const SILENCE_DURATION_MS = 2 * MINUTE_MS;
/** Bounds a raid's record. Further alarms are never covered by a response. */
const MAX_RAID_SOURCES = 100;

export interface RaidAlarm {
  serverId: string;
  alarmKey: string;
  occurredAt: number;
  summary: AlarmSummary;
}

/** An active raid can be answered. A late alarm counts from its arrival. */
export function isRaidActive(raid: Raid, currentTime: number): boolean {
  const lastTime = Math.max(raid.lastAlarmAt, raid.lastAlertAt ?? 0);
  return (
    raid.ringingSince !== null ||
    (raid.response !== 'falseAlarm' && currentTime < lastTime + RAID_GAP_MS)
  );
}

/** Returns 0 for a raid that does not ring. */
export function getRingingEndTime({ ringingSince, lastAlertAt }: Raid): number {
  return ringingSince === null || lastAlertAt === null
    ? 0
    : Math.min(
        lastAlertAt + RINGING_DURATION_MS,
        ringingSince + MAX_CONTINUOUS_RINGING_MS,
      );
}

export function getRaidAlertLevel(
  raid: Raid,
  alarmKey: string,
  time: number,
): RaidAlertLevel {
  const isAmongFirst = (count: number) =>
    raid.sources.slice(0, count).some((item) => item.alarmKey === alarmKey);
  const isSilenced =
    raid.silencedAt !== null &&
    time - raid.silencedAt < SILENCE_DURATION_MS &&
    isAmongFirst(raid.silencedSourceCount);
  const hadFired = isAmongFirst(raid.respondedSourceCount);
  return isSilenced ? 'silent' : getAlertLevel(raid, { hadFired, time });
}

export function applyAlert(
  raid: Raid,
  level: RaidAlertLevel,
  time: number,
): Raid {
  if (level !== 'ringing') {
    return { ...raid, lastAlertAt: time };
  }
  return {
    ...raid,
    lastAlertAt: time,
    ringingSince: time < getRingingEndTime(raid) ? raid.ringingSince : time,
    response: null,
    respondedAt: null,
    silencedAt: null,
  };
}

/**
 * Records which alarm an event came from. If the event has already added a
 * source, its broadcast is correcting what was inferred from its push.
 */
export function applySource(raid: Raid, alarm: RaidAlarm): Raid {
  const source = { alarmKey: alarm.alarmKey, eventId: alarm.summary.eventId };
  const sources = raid.sources.map((item) =>
    item.eventId === source.eventId ? source : item,
  );
  const isNew = sources.every(({ alarmKey }) => alarmKey !== source.alarmKey);
  return {
    ...raid,
    sources: isNew ? [...sources, source].slice(0, MAX_RAID_SOURCES) : sources,
  };
}

export function applyAlarm(raid: Raid, alarm: RaidAlarm): Raid {
  const isLatest = alarm.occurredAt >= raid.lastAlarmAt;
  return {
    ...applySource(raid, alarm),
    ...extendRaidPeriod(raid, alarm.occurredAt),
    alarmCount: raid.alarmCount + 1,
    lastAlarm: isLatest ? alarm.summary : raid.lastAlarm,
  };
}
