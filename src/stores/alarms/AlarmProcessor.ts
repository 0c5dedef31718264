import {
  DUPLICATE_WINDOW_MS,
  getAlarmPriority,
  isHigherPriority,
  isStaleAlarm,
} from '@breachbell/domain';
import { action, makeObservable } from 'mobx';
import { v4 as createUuid } from 'uuid';
import {
  areDistant,
  findCopy,
  findCounterpart,
  findRepeatedEntries,
  getCounterpart,
  inferTitleChanges,
} from '../../services/alerts/alarmMatching';
import { isDevice } from '../../types/device';
import { AlarmLog } from './AlarmLog';
import { HeldAlarmQueue } from './HeldAlarmQueue';
import type { AlarmAttributor } from './AlarmAttributor';
import type { AlarmDispatcher } from './AlarmDispatcher';
import type { RaidStore } from './RaidStore';
import type { LogEntry } from '../../services/alerts/alarmMatching';
import type { RecordStorage } from '../../services/storage/RecordStorage';
import type { AttributedAlarm } from '../../types/attributedAlarm';
import type { Alarm } from '../../types/messages';
import type { AlarmTestStore } from '../alarmTest/AlarmTestStore';
import type { TripDecision } from '../alarmTest/HeldTripStore';
import type { PresenceChecker } from '../servers/PresenceChecker';
import type { Scheduler } from '@breachbell/companion';

interface Dependencies {
  scheduler: Scheduler;
  storage: RecordStorage;
  raids: RaidStore;
  presence: PresenceChecker;
  attributor: AlarmAttributor;
  dispatcher: AlarmDispatcher;
  alarmTest: AlarmTestStore;
}

function isOwnDeath({ kind, origin }: Alarm): boolean {
  return kind === 'death' && origin !== 'squad';
}

function createLogEntry(alarm: AttributedAlarm, receivedAt: number): LogEntry {
  const { kind, origin, source } = alarm;
  const storedTitle = source && isDevice(source) ? source.alarmTitle : null;
  return {
    serverId: alarm.server.id,
    kind,
    entityId: alarm.entityId,
    title: kind === 'live' ? (storedTitle ?? '') : alarm.title,
    occurredAt: alarm.occurredAt,
    receivedAt,
    priority: alarm.priority,
    eventId: createUuid(),
    // Both are the player's one connection, whether phone or backend holds it.
    origins: [origin === 'companionSocket' ? 'connection' : origin],
    isPolled: alarm.isPolled ?? false,
    isRepeat: false,
    isShareable: alarm.isShareable,
  };
}

/** Alarms can share a title, so a second push can be another alarm's. */
function isRepeat(
  { sources, title, priority }: AttributedAlarm,
  entry: LogEntry,
  log: readonly LogEntry[],
): boolean {
  return findRepeatedEntries(entry, log).some((other) => {
    const broadcast = entry.kind !== 'live' && getCounterpart(other, log);
    if (!broadcast) {
      return !isHigherPriority(priority, other.priority);
    }
    const isLouder = isHigherPriority(priority, broadcast.priority);
    return sources.every(
      (source) =>
        (isDevice(source) && source.entityId === broadcast.entityId) ||
        (source.alarmTitle !== title && !isLouder),
    );
  });
}

/** Turns the broadcasts and pushes of one trip into one event. */
export class AlarmProcessor {
  private readonly log;
  private readonly heldAlarms;

  constructor(private readonly dependencies: Dependencies) {
    this.log = new AlarmLog(dependencies);
    this.heldAlarms = new HeldAlarmQueue(dependencies, (alarm) =>
      this.applyAlarm(dependencies.attributor.attributeAlarm(alarm)),
    );
    makeObservable<this, 'applyAlarm'>(this, { applyAlarm: action });
  }

  /** Returns the function that stops the processor. */
  start(): () => void {
    const { attributor, alarmTest } = this.dependencies;
    const disposers = [
      this.heldAlarms.start(),
      alarmTest.heldTrips.start((alarm, decision) =>
        this.applyAlarm(attributor.attributeAlarm(alarm), decision),
      ),
    ];
    return () => disposers.forEach((dispose) => dispose());
  }

  processAlarm(message: Alarm, { isBacklog = false } = {}): void {
    const { attributor, presence } = this.dependencies;
    const alarm = attributor.attributeAlarm(message, isBacklog);
    if (this.shouldWaitForBroadcast(alarm)) {
      this.heldAlarms.holdAlarm(message);
    } else if (this.shouldWaitForPresence(alarm)) {
      this.heldAlarms.holdAlarm(message);
      void presence
        .isUserOnline(alarm.server.id)
        .then(() => this.heldAlarms.releaseAlarms((held) => held === message));
    } else {
      this.applyAlarm(alarm);
    }
    if (alarm.kind === 'live') {
      this.heldAlarms.releaseAlarms(
        (held) =>
          held.kind === 'smartAlarm' &&
          !this.shouldWaitForBroadcast(attributor.attributeAlarm(held)),
      );
    }
  }

  /** A push waits only if its broadcast can arrive and change the outcome. */
  private shouldWaitForBroadcast(alarm: AttributedAlarm): boolean {
    const { attributor, raids, scheduler, alarmTest } = this.dependencies;
    const { server, title, occurredAt } = alarm;
    const currentTime = scheduler.getTime();
    if (
      alarm.kind !== 'smartAlarm' ||
      alarm.entityId !== null ||
      alarm.isBacklog ||
      currentTime - occurredAt > DUPLICATE_WINDOW_MS
    ) {
      return false;
    }
    const liveAlarms = attributor.getLiveAlarms(server.id);
    const entry = createLogEntry(alarm, currentTime);
    const broadcast = this.findCounterpart(entry);
    if (broadcast) {
      // The alarm that it fits better may be about to broadcast too.
      const isOthersTitle =
        broadcast.title !== title &&
        liveAlarms.some(({ alarmTitle }) => alarmTitle === title);
      return (
        isOthersTitle || (liveAlarms.length > 0 && areDistant(broadcast, entry))
      );
    }
    // An alarm that a response covers is as silent as a muted one.
    const raid = raids.findRaidForAlarm(server.id, occurredAt);
    const isCovered = Boolean(raid?.respondedAt ?? raid?.silencedAt);
    return liveAlarms.some(
      (device) =>
        isCovered ||
        alarmTest.isTesting(server.id) ||
        getAlarmPriority([device], occurredAt) !== 'high',
    );
  }

  private shouldWaitForPresence(alarm: AttributedAlarm): boolean {
    const { presence, scheduler } = this.dependencies;
    return (
      isOwnDeath(alarm) &&
      !alarm.isBacklog &&
      !isStaleAlarm(alarm.occurredAt, scheduler.getTime()) &&
      presence.canCheck(alarm.server.id)
    );
  }

  /** `decision` is set for a trip that the private test has held. */
  private applyAlarm(alarm: AttributedAlarm, decision?: TripDecision): void {
    const { scheduler, attributor, alarmTest } = this.dependencies;
    const newEntry = createLogEntry(alarm, scheduler.getTime());
    const log = this.log.getRelatedEntries(newEntry);
    const copy = findCopy(newEntry, log);
    if (copy) {
      this.log.addCopy(copy, newEntry);
      return;
    }
    const counterpart = this.findCounterpart(newEntry);
    const entry = {
      ...newEntry,
      eventId: counterpart?.eventId ?? newEntry.eventId,
      isRepeat:
        counterpart?.isRepeat === false
          ? false
          : isRepeat(alarm, newEntry, log) ||
            (alarm.kind !== 'live' && counterpart !== undefined),
    };
    const isNewTrip = !entry.isRepeat && counterpart?.isRepeat !== false;
    if (isNewTrip && !decision && alarmTest.needsConfirmation(alarm)) {
      alarmTest.requestConfirmation(alarm);
      return;
    }
    const isTestTrip =
      isNewTrip &&
      (decision?.isTestTrip ?? alarmTest.claimTrip(alarm, entry.eventId));
    // Without an event, a test trip cannot make the next trip a repeat.
    entry.isRepeat ||= isTestTrip;
    this.log.addEntry(entry);
    this.updateAlarmTitles(entry, [entry, ...log]);
    if (isTestTrip) {
      const trip = attributor.listSource(alarm);
      attributor.recordTrip(trip);
      if (decision && trip.source) {
        alarmTest.recordTrip(trip.source, entry.eventId, alarm.occurredAt);
      }
    } else if (!entry.isRepeat) {
      this.dispatchAlarm(alarm, entry, counterpart);
    }
  }

  private dispatchAlarm(
    alarm: AttributedAlarm,
    { eventId }: LogEntry,
    counterpart: LogEntry | undefined,
  ): void {
    const { attributor, dispatcher, presence } = this.dependencies;
    const { server, occurredAt, isBacklog } = alarm;
    if (
      isOwnDeath(alarm) &&
      (isBacklog || presence.wasUserOnline(server.id, occurredAt))
    ) {
      dispatcher.dispatchOrdinaryDeath(alarm, eventId);
    } else if (!counterpart || counterpart.isRepeat) {
      const trip = attributor.listSource(alarm);
      dispatcher.dispatchAlarm(trip, eventId, counterpart);
      attributor.recordTrip(trip);
    } else if (alarm.kind === 'live') {
      attributor.forgetTitleOfPush(counterpart);
      const trip = attributor.listSource(alarm);
      dispatcher.dispatchLateBroadcast(trip, counterpart);
      attributor.recordTrip(trip);
    } else {
      const { entityId } = counterpart;
      dispatcher.dispatchLateText(
        attributor.attributeAlarm({ ...alarm, entityId }),
        counterpart,
      );
    }
  }

  private findCounterpart(entry: LogEntry): LogEntry | undefined {
    return findCounterpart(
      entry,
      this.log.getRelatedEntries(entry),
      (push, broadcast) =>
        this.dependencies.attributor.getPushContext(push, broadcast),
    );
  }

  private updateAlarmTitles(entry: LogEntry, log: readonly LogEntry[]): void {
    const { attributor } = this.dependencies;
    for (const { entityId, alarmTitle } of inferTitleChanges(entry, log)) {
      attributor.updateAlarmTitle(entry.serverId, entityId, alarmTitle);
    }
  }
}
