import {
  findRaidForAlarm,
  getClosingTime,
  getRaidServerKey,
  isResponseValid,
  RAID_GAP_MS,
} from '@breachbell/domain';
import { makeAutoObservable, reaction } from 'mobx';
import { v4 as createUuid } from 'uuid';
import { z } from 'zod';
import {
  applyAlarm,
  applyAlert,
  applySource,
  getRaidAlertLevel,
  getRingingEndTime,
  isRaidActive,
  RINGING_DURATION_MS,
} from '../../services/alerts/raidRules';
import { Timer } from '../../services/time/Timer';
import { raidSchema } from '../../types/raid';
import {
  insertNewestFirst,
  removeById,
  takeWhile,
  updateById,
} from '../../utils/collections';
import type { AlertStore } from './AlertStore';
import type { RaidAlarm } from '../../services/alerts/raidRules';
import type { RecordStorage } from '../../services/storage/RecordStorage';
import type { SyncQueue } from '../../services/sync/SyncQueue';
import type { AlarmSummary, Raid } from '../../types/raid';
import type { ForwardingStore } from '../forwarding/ForwardingStore';
import type { ServerStore } from '../servers/ServerStore';
import type { SquadRaidStore } from '../squad/SquadRaidStore';
import type { SquadStore } from '../squad/SquadStore';
import type { Scheduler } from '@breachbell/companion';
import type { RaidAlertLevel, RaidResponse } from '@breachbell/domain';

/** The events of an older raid stay in History, without their grouping. */
export const MAX_RAIDS = 300;

export interface RaidAlert {
  raid: Raid;
  level: RaidAlertLevel | 'missed';
}

interface Dependencies {
  storage: RecordStorage;
  scheduler: Scheduler;
  syncQueue: SyncQueue;
  servers: ServerStore;
  alerts: AlertStore;
  squad: SquadStore;
  forwarding: ForwardingStore;
  squadRaids: SquadRaidStore;
}

function createEmptyRaid({ serverId, occurredAt, summary }: RaidAlarm): Raid {
  return raidSchema.parse({
    id: createUuid(),
    serverId,
    startedAt: occurredAt,
    lastAlarmAt: occurredAt,
    alarmCount: 0,
    lastAlarm: summary,
  });
}

/** The raids, and whether each of them rings. */
export class RaidStore {
  private readonly record;
  private readonly ringingTimer;

  constructor(private readonly dependencies: Dependencies) {
    const { storage, scheduler } = dependencies;
    this.record = storage.openRecord('raids', z.array(raidSchema), []);
    this.ringingTimer = new Timer(scheduler);
    makeAutoObservable(this);
  }

  /** Returns the function that stops the store's timer. */
  start(): () => void {
    const disposeReaction = reaction(
      () => this.ringingRaids,
      () => this.scheduleRingingEnd(),
      { fireImmediately: true },
    );
    return () => {
      disposeReaction();
      this.ringingTimer.cancel();
    };
  }

  /** Sorted by `lastAlarmAt`, newest first. */
  get allRaids(): readonly Raid[] {
    return this.record.value;
  }

  /** Sorted by `lastAlertAt`, newest first. */
  get ringingRaids(): Raid[] {
    return this.allRaids
      .filter(({ ringingSince }) => ringingSince !== null)
      .sort(
        (raid, other) => (other.lastAlertAt ?? 0) - (raid.lastAlertAt ?? 0),
      );
  }

  findRaid(raidId: string): Raid | undefined {
    return this.allRaids.find(({ id }) => id === raidId);
  }

  findRaidForAlarm(serverId: string, occurredAt: number): Raid | undefined {
    const raids = takeWhile(
      this.allRaids,
      ({ lastAlarmAt }) => occurredAt < lastAlarmAt + RAID_GAP_MS,
    ).filter((raid) => raid.serverId === serverId);
    return findRaidForAlarm(raids, occurredAt, getClosingTime);
  }

  /** Unlike `findRaidForAlarm`, it also finds a closed raid. */
  findLatestRaid(serverId: string, time: number): Raid | undefined {
    return this.allRaids.find(
      (raid) =>
        raid.serverId === serverId && time < raid.lastAlarmAt + RAID_GAP_MS,
    );
  }

  getActiveRaids(currentTime: number): Raid[] {
    return this.allRaids.filter((raid) => isRaidActive(raid, currentTime));
  }

  /** Starts or extends a raid with a "Wakes me" alarm. */
  addAlarm(alarm: RaidAlarm, { isStale }: { isStale: boolean }): RaidAlert {
    const time = this.dependencies.scheduler.getTime();
    const raid = applyAlarm(
      this.findRaidForAlarm(alarm.serverId, alarm.occurredAt) ??
        createEmptyRaid(alarm),
      alarm,
    );
    if (isStale) {
      return { raid: this.saveRaid(raid), level: 'missed' };
    }
    const level = getRaidAlertLevel(raid, alarm.alarmKey, time);
    return { raid: this.saveRaid(applyAlert(raid, level, time)), level };
  }

  /**
   * Assigns an added alarm to its real device. Returns an alert if a response
   * or Silence covered the alarm, but does not cover that device.
   */
  correctAlarm(alarm: RaidAlarm): RaidAlert | null {
    const time = this.dependencies.scheduler.getTime();
    const oldRaid = this.findRaidForAlarm(alarm.serverId, alarm.occurredAt);
    if (!oldRaid) {
      return null;
    }
    const raid = this.saveRaid(applySource(oldRaid, alarm));
    const level = getRaidAlertLevel(raid, alarm.alarmKey, time);
    const isNewSource = raid.sources.length > oldRaid.sources.length;
    const wasCovered = (raid.respondedAt ?? raid.silencedAt) !== null;
    return isNewSource && wasCovered && isRaidActive(raid, time)
      ? { raid: this.saveRaid(applyAlert(raid, level, time)), level }
      : null;
  }

  /** Removes a raid that consists of `alarm` alone. Returns whether it did. */
  removeRaidOf({ serverId, occurredAt, summary }: RaidAlarm): boolean {
    const raid = this.findRaidForAlarm(serverId, occurredAt);
    if (raid?.alarmCount !== 1 || raid.lastAlarm.eventId !== summary.eventId) {
      return false;
    }
    this.stopRinging(raid.id);
    this.record.update((raids) => removeById(raids, raid.id));
    return true;
  }

  updateLastAlarm(eventId: string, changes: Partial<AlarmSummary>): void {
    const raid = this.allRaids.find(
      ({ lastAlarm }) => lastAlarm.eventId === eventId,
    );
    if (raid) {
      const lastAlarm = { ...raid.lastAlarm, ...changes };
      this.updateRaid(raid.id, { lastAlarm });
    }
  }

  /** Overrides Silence, but not a valid response. Returns whether it rings. */
  ringAgain(raid: Raid): boolean {
    const time = this.dependencies.scheduler.getTime();
    if (isResponseValid(raid, time)) {
      return false;
    }
    this.saveRaid(applyAlert(raid, 'ringing', time));
    return true;
  }

  /** Ends the raid's sound and notifications. Its next alarm rings again. */
  stopRinging(raidId: string): void {
    this.dependencies.alerts.cancelRaidNotifications(raidId);
    this.updateRaid(raidId, { ringingSince: null });
  }

  silenceRaid(raidId: string): void {
    this.stopRinging(raidId);
    this.updateRaid(raidId, {
      silencedAt: this.dependencies.scheduler.getTime(),
      silencedSourceCount: this.findRaid(raidId)?.sources.length ?? 0,
    });
  }

  respondToRaid(raidId: string, response: RaidResponse): void {
    const { scheduler, servers, squad, squadRaids, forwarding, syncQueue } =
      this.dependencies;
    const raid = this.findRaid(raidId);
    this.stopRinging(raidId);
    if (!raid) {
      return;
    }
    const respondedAt = scheduler.getTime();
    const respondedSourceCount = raid.sources.length;
    this.updateRaid(raidId, { response, respondedAt, respondedSourceCount });

    const server = servers.findKnownServer(raid.serverId);
    if ((squad.squad || forwarding.isEnabled) && server) {
      syncQueue.enqueue({
        type: 'saveRaidResponse',
        serverId: raid.serverId,
        raidId,
        gameServerKey:
          squadRaids.findSquadRaid(raid)?.gameServerKey ??
          getRaidServerKey(server),
        alarmOccurredAt: raid.lastAlarmAt,
        response,
        respondedAt,
      });
    }
  }

  private scheduleRingingEnd(): void {
    const currentTime = this.dependencies.scheduler.getTime();
    // One update per reaction would exceed MobX's limit of 100 iterations.
    this.ringingRaids
      .filter((raid) => getRingingEndTime(raid) <= currentTime)
      .forEach(({ id }) => this.updateRaid(id, { ringingSince: null }));
    const [raid] = [...this.ringingRaids].sort(
      (first, second) => getRingingEndTime(first) - getRingingEndTime(second),
    );
    this.ringingTimer.cancel();
    if (raid) {
      // The delay is longer only after the phone's clock was set back.
      this.ringingTimer.start(
        Math.min(getRingingEndTime(raid) - currentTime, RINGING_DURATION_MS),
        () => this.updateRaid(raid.id, { ringingSince: null }),
      );
    }
  }

  private saveRaid(raid: Raid): Raid {
    this.record.update((raids) =>
      insertNewestFirst(
        removeById(raids, raid.id),
        raid,
        ({ lastAlarmAt }) => lastAlarmAt,
        MAX_RAIDS,
      ),
    );
    return raid;
  }

  private updateRaid(raidId: string, changes: Partial<Raid>): void {
    this.record.update((raids) => updateById(raids, raidId, changes));
  }
}
