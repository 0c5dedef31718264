import { isHigherPriority, isStaleAlarm } from '@breachbell/domain';
import { isDevice } from '../../types/device';
import type { AlarmUploader } from './AlarmUploader';
import type { HistoryStore } from './HistoryStore';
import type { RaidAlerter } from './RaidAlerter';
import type { RaidStore } from './RaidStore';
import type { LogEntry } from '../../services/alerts/alarmMatching';
import type { RaidAlarm } from '../../services/alerts/raidRules';
import type { AttributedAlarm } from '../../types/attributedAlarm';
import type { HistoryEvent } from '../../types/historyEvent';
import type { AlarmSummary, Raid } from '../../types/raid';
import type { Scheduler } from '@breachbell/companion';

const DEFAULT_MESSAGE = 'Your alarm went off';

interface Dependencies {
  scheduler: Scheduler;
  history: HistoryStore;
  raids: RaidStore;
  raidAlerter: RaidAlerter;
  uploader: AlarmUploader;
}

/** The player's own name for the device precedes a teammate's. */
function getDeviceName(alarm: AttributedAlarm): string | null {
  const { source, kind, title, deviceName } = alarm;
  if (source && isDevice(source)) {
    return source.name;
  }
  return kind === 'live' ? title : (deviceName ?? null);
}

/** `push` is the push of the same trip, if it came before this broadcast. */
function createRaidAlarm(
  alarm: AttributedAlarm,
  eventId: string,
  push?: LogEntry,
): RaidAlarm {
  const deviceName = getDeviceName(alarm);
  const title = alarm.kind === 'live' ? deviceName : alarm.title;
  return {
    serverId: alarm.server.id,
    alarmKey: alarm.alarmKey,
    occurredAt: push?.occurredAt ?? alarm.occurredAt,
    summary: {
      eventId,
      deviceId: alarm.source?.id ?? null,
      deviceName,
      senderName: alarm.senderName,
      title: push?.title ?? title ?? alarm.title,
      message: alarm.message || DEFAULT_MESSAGE,
    },
  };
}

/** Applies a trip to the raids, the notifications, History and the squad. */
export class AlarmDispatcher {
  constructor(private readonly dependencies: Dependencies) {}

  dispatchAlarm(alarm: AttributedAlarm, eventId: string, push?: LogEntry) {
    const { history, uploader } = this.dependencies;
    const raidAlarm = createRaidAlarm(alarm, eventId, push);
    const raidId = this.raiseAlarm(alarm, raidAlarm);
    history.addEvent({ ...this.createEvent(alarm, raidAlarm), raidId });
    uploader.uploadAlarm(alarm);
  }

  /** A death in the game, or from before the first sign-in, is no alarm. */
  dispatchOrdinaryDeath(alarm: AttributedAlarm, eventId: string): void {
    this.dependencies.history.addEvent({
      ...this.createEvent(alarm, createRaidAlarm(alarm, eventId)),
      type: 'device',
      title: 'You died',
      read: true,
    });
  }

  /** The push of a `broadcast` supplies only the title and the message. */
  dispatchLateText(push: AttributedAlarm, broadcast: LogEntry): void {
    const { title, message, deviceName } = createRaidAlarm(
      push,
      broadcast.eventId,
    ).summary;
    this.updateSummary(broadcast, {
      title,
      message,
      ...(deviceName !== null && { deviceName }),
    });
    this.dependencies.uploader.uploadAlarm({
      ...push,
      isShareable: broadcast.isShareable,
    });
  }

  /** The broadcast of a `push` overrides what was inferred from its title. */
  dispatchLateBroadcast(broadcast: AttributedAlarm, push: LogEntry): void {
    const { history, raids, raidAlerter, uploader } = this.dependencies;
    const { serverId, eventId } = push;
    const raidAlarm = createRaidAlarm(broadcast, eventId, push);
    const { deviceId, deviceName } = raidAlarm.summary;
    this.updateSummary(push, { deviceId, deviceName });
    if (isHigherPriority(broadcast.priority, push.priority)) {
      const raidId = this.raiseAlarm(broadcast, raidAlarm);
      history.updateEvent(serverId, eventId, { raidId, read: false });
    } else if (broadcast.priority === 'high') {
      const alert = raids.correctAlarm(raidAlarm);
      if (alert) {
        raidAlerter.alertForAlarm(raidAlarm, alert);
      }
    } else if (push.priority === 'high' && raids.removeRaidOf(raidAlarm)) {
      const raidId = this.raiseAlarm(broadcast, raidAlarm);
      history.updateEvent(serverId, eventId, { raidId });
    }
    uploader.uploadAlarm(broadcast);
  }

  dispatchResend({ senderName }: AttributedAlarm, raid: Raid): void {
    const { raids, raidAlerter } = this.dependencies;
    if (raids.ringAgain(raid)) {
      raidAlerter.alertForResend(raid, senderName);
    }
  }

  /** Alerts as `priority` requires. Returns the raid that lists the alarm. */
  private raiseAlarm(
    { priority }: AttributedAlarm,
    alarm: RaidAlarm,
  ): string | null {
    const { raids, raidAlerter, scheduler } = this.dependencies;
    const { serverId, occurredAt } = alarm;
    if (priority === 'muted') {
      return null;
    }
    const isStale = isStaleAlarm(occurredAt, scheduler.getTime());
    if (priority === 'normal') {
      raidAlerter.notifyOfAlarm(alarm, { isStale });
      const raid = raids.findRaidForAlarm(serverId, occurredAt);
      return raid && occurredAt >= raid.startedAt ? raid.id : null;
    }
    const alert = raids.addAlarm(alarm, { isStale });
    raidAlerter.alertForAlarm(alarm, alert);
    return alert.raid.id;
  }

  private createEvent(
    { kind, isBacklog }: AttributedAlarm,
    { serverId, occurredAt, summary: { eventId, ...text } }: RaidAlarm,
  ): HistoryEvent {
    return {
      ...text,
      id: eventId,
      type: 'raid',
      alarmKind: kind,
      serverId,
      raidId: null,
      occurredAt,
      receivedAt: this.dependencies.scheduler.getTime(),
      source: kind === 'live' ? 'live' : 'push',
      read: isBacklog,
    };
  }

  private updateSummary(
    { serverId, eventId }: LogEntry,
    changes: Partial<Omit<AlarmSummary, 'eventId'>>,
  ): void {
    const { history, raids, raidAlerter } = this.dependencies;
    raidAlerter.updateAlert(eventId, changes);
    raids.updateLastAlarm(eventId, changes);
    history.updateEvent(serverId, eventId, changes);
  }
}
