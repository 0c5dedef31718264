import { makeAutoObservable } from 'mobx';
import { v4 as createUuid } from 'uuid';
import { z } from 'zod';
import { titleAlarmSchema } from '../../types/device';
import { removeById, updateById } from '../../utils/collections';
import type { RecordStorage } from '../../services/storage/RecordStorage';
import type { SyncQueue } from '../../services/sync/SyncQueue';
import type { TitleAlarm } from '../../types/device';
import type { ServerStore } from '../servers/ServerStore';

/** A sender with the alert link can invent any number of titles. */
export const MAX_TITLE_ALARMS_PER_SERVER = 20;

interface Dependencies {
  storage: RecordStorage;
  syncQueue: SyncQueue;
  servers: ServerStore;
}

function hasDefaultSettings({ muted, alertPriority }: TitleAlarm): boolean {
  return !muted && alertPriority === 'high';
}

/** The alarms that have tripped without a paired device. */
export class TitleAlarmStore {
  private readonly record;

  constructor(private readonly dependencies: Dependencies) {
    this.record = dependencies.storage.openRecord(
      'titleAlarms',
      z.array(titleAlarmSchema),
      [],
    );
    makeAutoObservable(this);
  }

  getAlarms(serverId: string): TitleAlarm[] {
    return this.record.value.filter((alarm) => alarm.serverId === serverId);
  }

  findAlarm(alarmId: string | null): TitleAlarm | undefined {
    return this.record.value.find(({ id }) => id === alarmId);
  }

  findByTitle(serverId: string, title: string | null): TitleAlarm | undefined {
    return this.getAlarms(serverId).find(
      ({ alarmTitle }) => alarmTitle === title,
    );
  }

  /** Returns `undefined` if the player has set up every alarm of a full list. */
  recordTrip(serverId: string, title: string, occurredAt: number) {
    const alarm = this.findByTitle(serverId, title);
    if (!alarm) {
      return this.addAlarm(serverId, title, occurredAt);
    }
    const lastAlarmAt = Math.max(alarm.lastAlarmAt, occurredAt);
    this.record.update((alarms) =>
      updateById(alarms, alarm.id, { lastAlarmAt }),
    );
    return alarm;
  }

  updateAlarm(alarm: TitleAlarm, changes: Partial<TitleAlarm>): void {
    this.record.update((alarms) => updateById(alarms, alarm.id, changes));
    const updatedAlarm = { ...alarm, ...changes };
    if (hasDefaultSettings(updatedAlarm)) {
      this.deleteFromBackend(alarm);
    } else {
      this.uploadAlarm(updatedAlarm);
    }
  }

  removeAlarm(alarm: TitleAlarm): void {
    this.record.update((alarms) => removeById(alarms, alarm.id));
    if (!hasDefaultSettings(alarm)) {
      this.deleteFromBackend(alarm);
    }
  }

  /** Sends a new backend account the settings that stop sharing. */
  uploadAlarms(): void {
    this.record.value
      .filter((alarm) => !hasDefaultSettings(alarm))
      .forEach((alarm) => this.uploadAlarm(alarm));
  }

  /** Keeps an alarm whose mute or priority the player has set. */
  removeUnchangedAlarm(alarm: TitleAlarm): void {
    if (hasDefaultSettings(alarm)) {
      this.removeAlarm(alarm);
    }
  }

  // The backend shares the webhook's alarms itself, so it needs their mutes.
  private uploadAlarm(alarm: TitleAlarm): void {
    const { servers, syncQueue } = this.dependencies;
    const { id: alarmId, serverId } = alarm;
    const gameServer = servers.findKnownServer(serverId);
    if (gameServer) {
      syncQueue.enqueue({
        type: 'saveTitleAlarm',
        serverId,
        alarmId,
        alarm: { ...alarm, gameServer },
      });
    }
  }

  private deleteFromBackend({ id: alarmId, serverId }: TitleAlarm): void {
    const { syncQueue } = this.dependencies;
    syncQueue.enqueue({ type: 'deleteTitleAlarm', serverId, alarmId });
  }

  private addAlarm(serverId: string, title: string, occurredAt: number) {
    const alarms = this.getAlarms(serverId);
    if (alarms.length >= MAX_TITLE_ALARMS_PER_SERVER) {
      const [oldestAlarm] = alarms
        .filter(hasDefaultSettings)
        .sort((first, second) => first.lastAlarmAt - second.lastAlarmAt);
      if (!oldestAlarm) {
        return undefined;
      }
      this.removeAlarm(oldestAlarm);
    }
    const alarm: TitleAlarm = {
      id: createUuid(),
      serverId,
      name: title,
      alarmTitle: title,
      alertPriority: 'high',
      muted: false,
      mutedUntil: null,
      firstAlarmAt: occurredAt,
      lastAlarmAt: occurredAt,
    };
    this.record.update((allAlarms) => [...allAlarms, alarm]);
    return alarm;
  }
}
