import { isStaleAlarm } from '@breachbell/domain';
import { action, makeObservable } from 'mobx';
import { v4 as createUuid } from 'uuid';
import { z } from 'zod';
import {
  alarmLogEntrySchema,
  findConcurrentEntries,
  findOtherCopy,
  inferAlarmTitle,
  isDuplicateAlarm,
  MAX_ALARM_LOG_ENTRIES,
} from '../../services/alerts/alarmLog';
import { getNameForAlarmTitle } from '../../services/devices/deviceRules';
import { removeById, sortNewestFirst } from '../../utils/collections';
import { SECOND_MS } from '../../utils/durations';
import { resolveAlarm } from './resolveAlarm';
import type { HistoryStore } from './HistoryStore';
import type { RaidAlerter } from './RaidAlerter';
import type { RaidStore } from './RaidStore';
import type { ResolvedAlarm } from './resolveAlarm';
import type {
  AlarmLogEntry,
  ReceivedAlarm,
} from '../../services/alerts/alarmLog';
import type { AppServices } from '../../services/platform/AppServices';
import type { RecordStorage } from '../../services/storage/RecordStorage';
import type { SyncQueue } from '../../services/sync/SyncQueue';
import type { HistoryEvent } from '../../types/historyEvent';
import type { Alarm } from '../../types/messages';
import type { DeviceStore } from '../devices/DeviceStore';
import type { ServerStore } from '../servers/ServerStore';
import type { SquadStore } from '../squad/SquadStore';
import type { Scheduler } from '@breachbell/companion';

/** Covers the notification, the write and the acknowledgement. */
const WAKE_LOCK_TIMEOUT_MS = 15 * SECOND_MS;
const PRIORITY_RANKS = { muted: 0, normal: 1, high: 2 };

interface Dependencies {
  services: Pick<AppServices, 'backgroundService'>;
  scheduler: Scheduler;
  storage: RecordStorage;
  syncQueue: SyncQueue;
  servers: ServerStore;
  devices: DeviceStore;
  history: HistoryStore;
  raids: RaidStore;
  squad: SquadStore;
  raidAlerter: RaidAlerter;
}

/** Turns the copies of one alarm, from any sources, into one event and alert. */
export class AlarmProcessor {
  /** Separate from History, so that a deleted event cannot alert again. */
  private readonly log;

  constructor(private readonly dependencies: Dependencies) {
    this.log = dependencies.storage.openRecord(
      'alarmLog',
      z.array(alarmLogEntrySchema),
      [],
    );
    makeObservable(this, { processAlarm: action, processResend: action });
  }

  processAlarm(message: Alarm, { isBacklog = false } = {}): void {
    this.acquireWakeLock();
    const alarm = resolveAlarm(this.dependencies, message, { isBacklog });
    const log = this.log.value;
    const concurrentEntries = findConcurrentEntries(alarm, log);
    if (isDuplicateAlarm(alarm, concurrentEntries)) {
      return;
    }
    const otherCopy = findOtherCopy(
      alarm,
      concurrentEntries,
      log,
      alarm.serverAlarmDevices,
    );
    if (otherCopy) {
      this.mergeIntoEvent(alarm, otherCopy);
    } else {
      this.addEvent(alarm);
    }
    this.appendToLog(alarm, otherCopy?.eventId ?? alarm.event.id);
    this.updateAlarmTitle(alarm, concurrentEntries, otherCopy !== undefined);
    this.recordAlarmTime(alarm);
  }

  processResend(message: Alarm): void {
    const { raids, raidAlerter } = this.dependencies;
    this.acquireWakeLock();
    const { server, event, priority } = resolveAlarm(
      this.dependencies,
      message,
    );
    if (
      priority === 'muted' ||
      isStaleAlarm(event.occurredAt, event.receivedAt)
    ) {
      return;
    }
    const [raid] = raids.getRecentRaids(server.id, event.occurredAt);
    if (raid) {
      raidAlerter.alertForResend({ event, server, raid, priority });
    } else {
      // The player joined the squad after the alarm, or the raid has ended.
      this.processAlarm(message);
    }
  }

  private acquireWakeLock(): void {
    const { backgroundService } = this.dependencies.services;
    backgroundService?.acquireWakeLock(WAKE_LOCK_TIMEOUT_MS);
  }

  private addEvent(alarm: ResolvedAlarm): void {
    const raidId = this.raiseAlarm(alarm, alarm.event);
    this.dependencies.history.addEvent({ ...alarm.event, raidId });
  }

  private mergeIntoEvent(alarm: ResolvedAlarm, otherCopy: AlarmLogEntry): void {
    const { history, raids } = this.dependencies;
    const { serverId, event } = alarm;
    const { eventId } = otherCopy;
    const changes =
      alarm.kind === 'live'
        ? { deviceId: event.deviceId, deviceName: event.deviceName }
        : { title: event.title, message: event.message };
    history.updateEvent(serverId, eventId, changes);
    raids.updateLastAlarm(eventId, changes);

    // The push came first and was assigned to a device with a lower priority.
    const isEscalation =
      alarm.kind === 'live' &&
      PRIORITY_RANKS[alarm.priority] > PRIORITY_RANKS[otherCopy.priority];
    if (isEscalation) {
      const raidId = this.raiseAlarm(
        alarm,
        { ...event, id: eventId, title: otherCopy.title },
        { isCounted: otherCopy.priority !== 'muted' },
      );
      history.updateEvent(serverId, eventId, { raidId, read: false });
    }
  }

  /** Alerts, extends the raid and informs the squad. Returns the raid's ID. */
  private raiseAlarm(
    alarm: ResolvedAlarm,
    event: HistoryEvent,
    { isCounted = false } = {},
  ): string | null {
    const { raids, raidAlerter } = this.dependencies;
    const { server, priority } = alarm;
    if (priority === 'muted') {
      return null;
    }
    const raid = raids.getRaidWithAlarm(event, isCounted);
    raidAlerter.alertForAlarm({ event, server, raid, priority });
    raids.saveRaid(raid);
    this.uploadAlarm(alarm);
    return raid.id;
  }

  /** Uploads only alarms that bypassed the backend, which decides on sharing. */
  private uploadAlarm(alarm: ResolvedAlarm): void {
    const { servers, squad, syncQueue } = this.dependencies;
    const { origin, serverId, event } = alarm;
    if (
      (origin === 'companionSocket' || origin === 'companionHistory') &&
      squad.squad &&
      servers.findServer(serverId) &&
      !isStaleAlarm(event.occurredAt, event.receivedAt)
    ) {
      syncQueue.enqueue({
        type: 'uploadAlarm',
        serverId,
        alarm: { ...alarm, id: createUuid() },
      });
    }
  }

  private appendToLog(alarm: ReceivedAlarm, eventId: string): void {
    const entry = alarmLogEntrySchema.parse({ ...alarm, eventId });
    this.log.update((log) =>
      sortNewestFirst([entry, ...log]).slice(0, MAX_ALARM_LOG_ENTRIES),
    );
  }

  // A push does not merge if another device has its title. A device without an
  // `alarmTitle` stores that title anyway, because several alarms can share one.
  private updateAlarmTitle(
    alarm: ResolvedAlarm,
    concurrentEntries: readonly AlarmLogEntry[],
    isMerged: boolean,
  ): void {
    const { devices } = this.dependencies;
    const match = inferAlarmTitle([...concurrentEntries, alarm]);
    const device =
      match && devices.findActiveDevice(alarm.serverId, match.entityId);
    if (
      device &&
      device.alarmTitle !== match.alarmTitle &&
      (isMerged || device.alarmTitle === null)
    ) {
      const { alarmTitle } = match;
      const otherDevices = removeById(
        devices.getActiveDevices(alarm.serverId),
        device.id,
      );
      const name = getNameForAlarmTitle(device, alarmTitle, otherDevices);
      devices.updateAndUploadDevice(device.id, { alarmTitle, name });
    }
  }

  private recordAlarmTime({ server, event, occurredAt }: ResolvedAlarm): void {
    const { servers, devices } = this.dependencies;
    servers.recordAlarmTime(server, occurredAt);
    const device = devices.findDevice(event.deviceId);
    if (device && occurredAt > (device.lastAlarmAt ?? 0)) {
      devices.updateDeviceLocally(device.id, { lastAlarmAt: occurredAt });
    }
  }
}
