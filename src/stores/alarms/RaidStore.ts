import { getGameServerKey, RAID_GAP_MS } from '@breachbell/domain';
import { makeAutoObservable } from 'mobx';
import { v4 as createUuid } from 'uuid';
import { z } from 'zod';
import { isPartOfRaid, isRaidActive } from '../../services/alerts/raidRules';
import { raidSchema } from '../../types/raid';
import { removeById, takeWhile, updateById } from '../../utils/collections';
import type { AlertStore } from './AlertStore';
import type { RecordStorage } from '../../services/storage/RecordStorage';
import type { SyncQueue } from '../../services/sync/SyncQueue';
import type { HistoryEvent } from '../../types/historyEvent';
import type { Raid } from '../../types/raid';
import type { ServerStore } from '../servers/ServerStore';
import type { SquadStore } from '../squad/SquadStore';
import type { Scheduler } from '@breachbell/companion';
import type { RaidResponse } from '@breachbell/domain';

/** The events of an older raid stay in History, without their grouping. */
export const MAX_RAIDS = 300;

interface Dependencies {
  storage: RecordStorage;
  scheduler: Scheduler;
  syncQueue: SyncQueue;
  servers: ServerStore;
  alerts: AlertStore;
  squad: SquadStore;
}

export class RaidStore {
  private readonly record;

  constructor(private readonly dependencies: Dependencies) {
    this.record = dependencies.storage.openRecord(
      'raids',
      z.array(raidSchema),
      [],
    );
    makeAutoObservable(this);
  }

  /** Sorted by `lastAlarmAt`, newest first. */
  get allRaids(): readonly Raid[] {
    return this.record.value;
  }

  findRaid(raidId: string): Raid | undefined {
    return this.allRaids.find(({ id }) => id === raidId);
  }

  /** Returns the raids with an alarm after `time`, or shortly before it. */
  getRecentRaids(serverId: string, time: number): Raid[] {
    return takeWhile(
      this.allRaids,
      ({ lastAlarmAt }) => time < lastAlarmAt + RAID_GAP_MS,
    ).filter((raid) => raid.serverId === serverId);
  }

  getActiveRaids(currentTime: number): Raid[] {
    return this.allRaids.filter((raid) => isRaidActive(raid, currentTime));
  }

  /**
   * Returns the raid that `event` starts or extends, without storing it.
   * `isCounted` means that another copy of the alarm has already joined it.
   */
  getRaidWithAlarm(event: HistoryEvent, isCounted: boolean): Raid {
    const { id, serverId, deviceId, title, message, occurredAt } = event;
    const alarm = { eventId: id, deviceId, title, message };
    const existingRaid = this.getRecentRaids(serverId, occurredAt).find(
      (other) => isPartOfRaid(occurredAt, other),
    );
    const raid = existingRaid ?? {
      id: createUuid(),
      serverId,
      startedAt: occurredAt,
      lastAlarmAt: occurredAt,
      alarmCount: 0,
      lastAlarm: alarm,
      answer: null,
      silencedAt: null,
    };
    return {
      ...raid,
      startedAt: Math.min(raid.startedAt, occurredAt),
      lastAlarmAt: Math.max(raid.lastAlarmAt, occurredAt),
      alarmCount: raid.alarmCount + (existingRaid && isCounted ? 0 : 1),
      lastAlarm: occurredAt < raid.lastAlarmAt ? raid.lastAlarm : alarm,
    };
  }

  saveRaid(raid: Raid): void {
    this.record.update((raids) =>
      [raid, ...removeById(raids, raid.id)]
        .sort((first, second) => second.lastAlarmAt - first.lastAlarmAt)
        .slice(0, MAX_RAIDS),
    );
  }

  updateLastAlarm(eventId: string, changes: Partial<Raid['lastAlarm']>): void {
    const raid = this.allRaids.find(
      ({ lastAlarm }) => lastAlarm.eventId === eventId,
    );
    if (raid) {
      const lastAlarm = { ...raid.lastAlarm, ...changes };
      this.updateRaid(raid.id, { lastAlarm });
    }
  }

  /** Ends the raid's current alert. Its next alarm starts another. */
  stopAlert(raidId: string): void {
    this.dependencies.alerts.stopRaidAlerts(raidId);
  }

  /** Unlike `stopAlert`, it also stops the playback of another raid. */
  silenceRaid(raidId: string): void {
    this.dependencies.alerts.stopPlayback();
    this.stopAlert(raidId);
    const silencedAt = this.dependencies.scheduler.getTime();
    this.updateRaid(raidId, { silencedAt });
  }

  answerRaid(raidId: string, response: RaidResponse): void {
    const { scheduler, servers, squad, syncQueue } = this.dependencies;
    const answer = { response, respondedAt: scheduler.getTime() };
    this.stopAlert(raidId);
    this.updateRaid(raidId, { answer });

    const raid = this.findRaid(raidId);
    const server = raid && servers.findKnownServer(raid.serverId);
    const gameServerKey = server && getGameServerKey(server);
    if (squad.squad && raid && gameServerKey) {
      syncQueue.enqueue({
        type: 'saveRaidResponse',
        serverId: raid.serverId,
        raidId,
        gameServerKey,
        alarmOccurredAt: raid.lastAlarmAt,
        ...answer,
      });
    }
  }

  private updateRaid(raidId: string, changes: Partial<Raid>): void {
    this.record.update((raids) => updateById(raids, raidId, changes));
  }
}
