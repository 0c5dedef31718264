import {
  alarmKindSchema,
  alarmPrioritySchema,
  DUPLICATE_WINDOW_MS,
  getDuplicateWindowMs,
  isHigherPriority,
  isStaleAlarm,
} from '@breachbell/domain';
import { z } from 'zod';
import { messageOriginSchema } from '../../types/messages';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../utils/durations';

// The rules that decide which messages describe the same trip of an alarm.

/** The longest expected interval between a broadcast and its push. */
export const COUNTERPART_DELAY_MS = 3 * SECOND_MS;
/** How long before a read the alarm that it found on may have tripped. */
export const POLLED_WINDOW_MS = HOUR_MS;
/** The game's default for the time between two pushes of one alarm. */
const PUSH_COOLDOWN_MS = 30 * SECOND_MS;
/** After an outage, the origins deliver within this time of each other. */
const RECONNECTION_WINDOW_MS = 30 * SECOND_MS;
/** How long an online phone may take to show the Rust+ app's notification. */
const MAX_POSTING_DELAY_MS = MINUTE_MS;

/** One broadcast or one push, however many origins delivered it. */
export const logEntrySchema = z.object({
  serverId: z.string(),
  kind: alarmKindSchema,
  entityId: z.string().nullable(),
  /** For a broadcast, its device's stored title, or '' if that is unknown. */
  title: z.string(),
  occurredAt: z.number(),
  receivedAt: z.number().default(0),
  priority: alarmPrioritySchema,
  /** A broadcast and its push have the same `eventId`. */
  eventId: z.string(),
  origins: z.array(messageOriginSchema).default([]),
  isPolled: z.boolean().default(false),
  /** It has no event: it repeats an alarm of the last 10 s, or is a test. */
  isRepeat: z.boolean().default(false),
  /** Its event may be shared with the squad, and so may the event's text. */
  isShareable: z.boolean().default(false),
});

export type LogEntry = z.infer<typeof logEntrySchema>;

/** What is known about the alarms that could have sent a push. */
export interface PushContext {
  /** Any paired alarm that tripped at that time would have broadcast. */
  wasLive: boolean;
  /** Another paired alarm could have sent the push. */
  hasOtherDevice: boolean;
  /** Another alarm, which would not have broadcast, has the push's title. */
  isTitleTaken: boolean;
}

function getIntervalMs(entry: LogEntry, other: LogEntry): number {
  return Math.abs(entry.occurredAt - other.occurredAt);
}

export function areDistant(entry: LogEntry, other: LogEntry): boolean {
  return getIntervalMs(entry, other) > COUNTERPART_DELAY_MS;
}

function sortByInterval(entry: LogEntry, others: LogEntry[]): LogEntry[] {
  return others.sort(
    (first, second) =>
      getIntervalMs(entry, first) - getIntervalMs(entry, second),
  );
}

// The Rust+ app's notification has the time at which the phone showed it. That
// can be later than the trip, whose time the other origins report.
function isDelayedPosting(posting: LogEntry, earlier: LogEntry): boolean {
  // The Rust+ app may never show a teammate's alarm or a webhook's.
  const isExpected =
    getIntervalMs(posting, earlier) <= MAX_POSTING_DELAY_MS &&
    earlier.origins.some(
      (origin) => origin === 'connection' || origin === 'companionHistory',
    );
  const isAfterOutage =
    earlier.receivedAt - earlier.occurredAt > DUPLICATE_WINDOW_MS &&
    earlier.receivedAt >= posting.occurredAt - RECONNECTION_WINDOW_MS &&
    !isStaleAlarm(earlier.occurredAt, posting.occurredAt);
  return (
    posting.origins[0] === 'notificationListener' &&
    posting.title === earlier.title &&
    (isExpected || isAfterOutage)
  );
}

function areConcurrent(entry: LogEntry, other: LogEntry): boolean {
  const [earlier, later] =
    entry.occurredAt > other.occurredAt ? [other, entry] : [entry, other];
  const windowMs = later.isPolled
    ? POLLED_WINDOW_MS
    : getDuplicateWindowMs(entry.kind);
  return (
    getIntervalMs(entry, other) <= windowMs || isDelayedPosting(later, earlier)
  );
}

function haveSameContent(entry: LogEntry, other: LogEntry): boolean {
  if (entry.kind === 'live' || other.kind === 'live') {
    return entry.kind === other.kind && entry.entityId === other.entityId;
  }
  return (
    entry.title === other.title &&
    (!entry.entityId || !other.entityId || entry.entityId === other.entityId)
  );
}

/** Returns the other half of the broadcast and push that `entry` is one of. */
export function getCounterpart(entry: LogEntry, log: readonly LogEntry[]) {
  return log.find(
    (other) => other !== entry && other.eventId === entry.eventId,
  );
}

/** A teammate's push can name a louder device than the one that sent `other`. */
function namesLouderDevice(
  entry: LogEntry,
  other: LogEntry,
  log: readonly LogEntry[],
): boolean {
  const { entityId, priority } =
    other.entityId === null ? (getCounterpart(other, log) ?? other) : other;
  return (
    entry.entityId !== null &&
    entry.entityId !== entityId &&
    isHigherPriority(entry.priority, priority)
  );
}

/** Finds the same broadcast or push, as another origin has delivered it. */
export function findCopy(entry: LogEntry, log: readonly LogEntry[]) {
  const copies = log.filter(
    (other) =>
      haveSameContent(entry, other) &&
      areConcurrent(entry, other) &&
      !other.origins.some((origin) => entry.origins.includes(origin)) &&
      !namesLouderDevice(entry, other, log),
  );
  return sortByInterval(entry, copies)[0];
}

/** Finds the entries with an event that `entry` repeats within 10 s. */
export function findRepeatedEntries(entry: LogEntry, log: readonly LogEntry[]) {
  return log.filter(
    (other) =>
      !other.isRepeat &&
      haveSameContent(entry, other) &&
      getIntervalMs(entry, other) <= getDuplicateWindowMs(entry.kind) &&
      !namesLouderDevice(entry, other, log),
  );
}

function isInPushCooldown(broadcast: LogEntry, log: readonly LogEntry[]) {
  return log.some(
    (other) =>
      other.kind === 'smartAlarm' &&
      other.title === broadcast.title &&
      getIntervalMs(broadcast, other) <= PUSH_COOLDOWN_MS,
  );
}

// A wrong match can silence an alarm, and a missed one only adds an event.
function canBeCounterparts(
  broadcast: LogEntry,
  push: LogEntry,
  { wasLive, hasOtherDevice, isTitleTaken }: PushContext,
  log: readonly LogEntry[],
): boolean {
  if (push.entityId !== null) {
    return push.kind === 'smartAlarm' && push.entityId === broadcast.entityId;
  }
  const wouldLowerPriority = isHigherPriority(
    push.priority,
    broadcast.priority,
  );
  const isDoubtful =
    wouldLowerPriority || (hasOtherDevice && !broadcast.isPolled);
  if (isDoubtful && !wasLive && areDistant(broadcast, push)) {
    return false;
  }
  if (push.title === broadcast.title) {
    const isLate = push.occurredAt > broadcast.occurredAt + DUPLICATE_WINDOW_MS;
    // A broadcast in the cooldown has no push that could be late.
    return (
      !isLate ||
      !isInPushCooldown(
        broadcast,
        log.filter((other) => other !== push),
      )
    );
  }
  if (push.kind !== 'smartAlarm') {
    return false;
  }
  const isFirstTitle = broadcast.title === '';
  if (broadcast.isPolled) {
    return isFirstTitle && !isTitleTaken;
  }
  // The connection that delivered it would have delivered another alarm's too.
  const isOwnBroadcast = broadcast.origins.includes('connection');
  return (
    !isTitleTaken ||
    (isFirstTitle && (broadcast.priority === 'high' || isOwnBroadcast)) ||
    (wasLive && !isInPushCooldown(broadcast, log))
  );
}

/** Each condition outweighs all of those after it. */
function getMismatch(
  entry: LogEntry,
  isRepeat: boolean,
  other: LogEntry,
): number {
  const isSameTitle = entry.title === other.title;
  return [
    !isSameTitle && entry.title !== '' && other.title !== '',
    areDistant(entry, other),
    !isSameTitle,
    other.isRepeat !== isRepeat,
  ].reduce((mismatch, applies) => 2 * mismatch + Number(applies), 0);
}

/** Finds the unmatched push of a broadcast, or the broadcast of a push. */
export function findCounterpart(
  entry: LogEntry,
  log: readonly LogEntry[],
  getPushContext: (push: LogEntry, broadcast: LogEntry) => PushContext,
): LogEntry | undefined {
  const candidates = log.filter((other) => {
    const [broadcast, push] =
      entry.kind === 'live' ? [entry, other] : [other, entry];
    return (
      broadcast.kind === 'live' &&
      push.kind !== 'live' &&
      areConcurrent(broadcast, push) &&
      !getCounterpart(other, log) &&
      canBeCounterparts(broadcast, push, getPushContext(push, broadcast), log)
    );
  });
  const isRepeat = findRepeatedEntries(entry, log).length > 0;
  return sortByInterval(entry, candidates).sort(
    (first, second) =>
      getMismatch(entry, isRepeat, first) -
      getMismatch(entry, isRepeat, second),
  )[0];
}

interface TitleChange {
  entityId: string | null;
  /** `null` if the push may belong to another alarm that tripped with it. */
  alarmTitle: string | null;
}

/** Returns the stored titles that the pushes around `entry` contradict. */
export function inferTitleChanges(
  entry: LogEntry,
  log: readonly LogEntry[],
): TitleChange[] {
  const unexplainedEntries = log.filter(
    (other) =>
      (other.kind === 'live' || other.kind === 'smartAlarm') &&
      getIntervalMs(entry, other) <= 2 * DUPLICATE_WINDOW_MS &&
      getCounterpart(other, log)?.title !== other.title,
  );
  return unexplainedEntries.flatMap((broadcast) => {
    const push = getCounterpart(broadcast, log);
    const isAffected =
      push === entry || getIntervalMs(entry, broadcast) <= DUPLICATE_WINDOW_MS;
    if (
      broadcast.kind !== 'live' ||
      broadcast.isPolled ||
      !push ||
      !isAffected
    ) {
      return [];
    }
    // Another trip is harmless if it is of this device or has this title.
    const isAmbiguous = unexplainedEntries.some(
      (other) =>
        getIntervalMs(other, other.kind === 'live' ? push : broadcast) <=
          Math.max(COUNTERPART_DELAY_MS, getIntervalMs(broadcast, push)) &&
        (other.kind === 'live'
          ? other.entityId !== broadcast.entityId &&
            getCounterpart(other, log)?.title !== push.title
          : other.title !== push.title),
    );
    const isCertain = push.entityId !== null || !isAmbiguous;
    return {
      entityId: broadcast.entityId,
      alarmTitle: isCertain ? push.title : null,
    };
  });
}
