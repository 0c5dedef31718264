import {
  TokenBucket,
  type DeviceState,
  type LiveAlarm,
} from '@breachbell/companion';
import { DUPLICATE_WINDOW_MS } from '@breachbell/domain';
import { createStoredAlarm, type StoredAlarm } from '../events/storedEvent';
import type { Lease } from './Lease';
import type { ConnectionSettings } from './leaseQueries';
import type { CoreServices } from '../coreServices';
import type { EventWriter } from '../events/EventWriter';

// Per device, so that an oscillating circuit cannot suppress another alarm. The
// phone would drop alarms above the refill rate as duplicates.
const ALARM_RATE_LIMIT = {
  capacity: 30,
  refillPerSecond: 1000 / DUPLICATE_WINDOW_MS,
};
// How much earlier another process can receive the same broadcast.
const MAX_BROADCAST_SKEW_MS = 2_000;
// Covers the replacement of a half-open socket. After a longer outage, an alarm
// that is on can be a later trip than the one that another process stored.
const MAX_POLLED_ALARM_AGE_MS = 120_000;

export interface AlarmRecorderDependencies extends Pick<
  CoreServices,
  'scheduler'
> {
  lease: Lease;
  eventWriter: EventWriter;
}

interface RecordedConnection {
  readonly settings: ConnectionSettings;
  readonly isStandby: boolean;
}

/** Stores the alarms and device values of one game connection. */
export class AlarmRecorder {
  private readonly alarmBuckets = new Map<string, TokenBucket>();
  private readonly readings = new Map<
    string,
    { value: boolean; readAt: number }
  >();
  private readonly createdAt = Date.now();

  constructor(
    private readonly dependencies: AlarmRecorderDependencies,
    private readonly connection: RecordedConnection,
  ) {}

  /** Returns the pending write, or null past the device's rate limit. */
  recordAlarm(liveAlarm: LiveAlarm): Promise<unknown> | null {
    if (!this.isWithinRateLimit(liveAlarm.entityId)) {
      return null;
    }
    const { eventWriter } = this.dependencies;
    const alarm = this.createAlarm(liveAlarm);
    return this.connection.isStandby
      ? eventWriter.writeStandbyAlarm(alarm)
      : eventWriter.writeEvent(alarm);
  }

  recordValue({ entityId, value }: DeviceState): void {
    if (value !== null) {
      this.readings.set(entityId, { value, readAt: Date.now() });
      this.writeValue(entityId, value);
    }
  }

  /** Stores the values that changed while the connection had no owner. */
  writeAllValues(): void {
    this.readings.forEach(({ value }, entityId) =>
      this.writeValue(entityId, value),
    );
  }

  private writeValue(entityId: string, value: boolean): void {
    const { isStandby, settings } = this.connection;
    const { accountId, serverId } = settings.connection;
    if (!isStandby) {
      const change = { accountId, serverId, entityId, value };
      this.dependencies.eventWriter.writeValue(change);
    }
  }

  private isWithinRateLimit(entityId: string): boolean {
    const bucket =
      this.alarmBuckets.get(entityId) ??
      new TokenBucket(ALARM_RATE_LIMIT, this.dependencies.scheduler);
    this.alarmBuckets.set(entityId, bucket);
    return bucket.tryConsume(1);
  }

  private createAlarm(liveAlarm: LiveAlarm): StoredAlarm {
    const { entityId } = liveAlarm;
    const { connection, gameServer, devices } = this.connection.settings;
    const device = devices.find((candidate) => candidate.entityId === entityId);
    return {
      ...createStoredAlarm(connection.accountId, 'connection', {
        ...liveAlarm,
        kind: 'live',
        gameServer,
        title: device?.name ?? '',
        message: '',
      }),
      observation: {
        deviceKey: `${connection.serverId}/${entityId}`,
        leaseId: this.dependencies.lease.id,
        earliestCopyAt: this.getEarliestCopyTime(liveAlarm),
      },
    };
  }

  private getEarliestCopyTime({ entityId, isPolled }: LiveAlarm): number {
    // A broadcast can have been buffered since this process was last responsive.
    const { confirmedAt } = this.dependencies.lease;
    if (isPolled) {
      const offAt = this.readings.get(entityId)?.readAt ?? this.createdAt;
      const onAt = Math.max(offAt, Date.now() - MAX_POLLED_ALARM_AGE_MS);
      return Math.min(confirmedAt, onAt) - MAX_BROADCAST_SKEW_MS;
    }
    return this.connection.isStandby
      ? confirmedAt - MAX_BROADCAST_SKEW_MS
      : confirmedAt;
  }
}
