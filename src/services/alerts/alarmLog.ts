import { DEFAULT_ALARM_TITLE } from '@breachbell/companion';
import { alarmKindSchema, DUPLICATE_WINDOW_MS } from '@breachbell/domain';
import { z } from 'zod';
import { getOnlyItem, takeWhile } from '../../utils/collections';
import type { AlarmDevice } from '@breachbell/domain';

export const MAX_ALARM_LOG_ENTRIES = 500;

/** An alarm message that was not a duplicate, as it was received. */
export const alarmLogEntrySchema = z.object({
  serverId: z.string(),
  kind: alarmKindSchema,
  entityId: z.string().nullable(),
  title: z.string(),
  occurredAt: z.number(),
  priority: z.enum(['muted', 'normal', 'high']),
  /** Two entries with the same `eventId` are a merged pair. */
  eventId: z.string(),
});

export type AlarmLogEntry = z.infer<typeof alarmLogEntrySchema>;
export type ReceivedAlarm = Omit<AlarmLogEntry, 'eventId'>;

// Sources deliver out of order, so `alarm` can be older than `otherAlarm`.
function getInterval(alarm: ReceivedAlarm, otherAlarm: ReceivedAlarm): number {
  return Math.abs(alarm.occurredAt - otherAlarm.occurredAt);
}

/**
 * Returns the entries of the same server within the duplicate window. `log`
 * must be sorted newest first.
 */
export function findConcurrentEntries(
  alarm: ReceivedAlarm,
  log: readonly AlarmLogEntry[],
): AlarmLogEntry[] {
  const windowStart = alarm.occurredAt - DUPLICATE_WINDOW_MS;
  return takeWhile(log, ({ occurredAt }) => occurredAt >= windowStart).filter(
    (entry) =>
      getInterval(alarm, entry) <= DUPLICATE_WINDOW_MS &&
      entry.serverId === alarm.serverId,
  );
}

export function isDuplicateAlarm(
  alarm: ReceivedAlarm,
  concurrentEntries: readonly AlarmLogEntry[],
): boolean {
  // The title of a live alarm is a device name, which differs between players.
  return concurrentEntries.some((entry) =>
    alarm.kind === 'live'
      ? entry.entityId === alarm.entityId
      : entry.kind !== 'live' && entry.title === alarm.title,
  );
}

function canMergeAlarms(
  liveAlarm: ReceivedAlarm,
  pushAlarm: ReceivedAlarm,
  devices: readonly AlarmDevice[],
): boolean {
  if (liveAlarm.kind !== 'live' || pushAlarm.kind !== 'smartAlarm') {
    return false;
  }
  const { title } = pushAlarm;
  const device = devices.find(
    ({ entityId }) => entityId === liveAlarm.entityId,
  );
  if (device?.alarmTitle === title) {
    return true;
  }
  if (liveAlarm.priority === 'muted' && device?.alarmTitle) {
    return false;
  }
  const isTitleOfOtherDevice = devices.some(
    ({ alarmTitle }) => alarmTitle === title,
  );
  // Every Smart Alarm has the default title until it is edited in the game.
  const mayHaveDefaultTitle =
    title === DEFAULT_ALARM_TITLE &&
    liveAlarm.priority === 'high' &&
    !device?.alarmTitle;
  return !isTitleOfOtherDevice || mayHaveDefaultTitle;
}

/** Finds the unmerged live or push copy of `alarm` that is nearest in time. */
export function findOtherCopy(
  alarm: ReceivedAlarm,
  concurrentEntries: readonly AlarmLogEntry[],
  log: readonly AlarmLogEntry[],
  devices: readonly AlarmDevice[],
): AlarmLogEntry | undefined {
  const isMerged = (entry: AlarmLogEntry) =>
    log.some((other) => other !== entry && other.eventId === entry.eventId);
  return concurrentEntries
    .filter(
      (entry) =>
        canMergeAlarms(entry, alarm, devices) ||
        canMergeAlarms(alarm, entry, devices),
    )
    .sort(
      (first, second) => getInterval(alarm, first) - getInterval(alarm, second),
    )
    .find((entry) => !isMerged(entry));
}

/** Returns a device's title if `alarms` has one broadcast and one push only. */
export function inferAlarmTitle(
  alarms: readonly ReceivedAlarm[],
): { entityId: string | null; alarmTitle: string } | null {
  const liveAlarm = getOnlyItem(alarms.filter(({ kind }) => kind === 'live'));
  const pushAlarm = getOnlyItem(
    alarms.filter(({ kind }) => kind === 'smartAlarm'),
  );
  return liveAlarm && pushAlarm
    ? { entityId: liveAlarm.entityId, alarmTitle: pushAlarm.title }
    : null;
}
