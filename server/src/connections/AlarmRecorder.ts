import {
  TokenBucket,
  type DeviceState,
  type LiveAlarm,
} from '@breachbell/companion';
import { DUPLICATE_WINDOW_MS } from '@breachbell/domain';
import {
  createStoredAlarm,
  type AlarmContent,
  type StoredAlarm,
} from '../events/storedEvent';
import { EventIdSequence } from './EventIdSequence';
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
// How long before a reading another process can have seen the next change.
const MAX_READING_DELAY_MS = 2_000;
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

interface DeviceTrips {
  deviceKey: string;
  bucket: TokenBucket;
  eventIds: EventIdSequence;
  /** The lease's `confirmedAt` at the latest trip. */
  confirmedAt: number;
  unconfirmedTripCount: number;
}

/** Stores the alarms and device values of one game connection. */
export class AlarmRecorder {
  private readonly tripsByEntityId = new Map<string, DeviceTrips>();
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
    const { eventWriter, lease } = this.dependencies;
    const trips = this.getDeviceTrips(liveAlarm.entityId);
    // A dropped trip takes an ID too, because another process may keep it.
    const eventId = trips.eventIds.createEventId(liveAlarm.occurredAt);
    if (!trips.bucket.tryConsume(1)) {
      return null;
    }
    trips.unconfirmedTripCount =
      trips.confirmedAt === lease.confirmedAt
        ? trips.unconfirmedTripCount + 1
        : 1;
    trips.confirmedAt = lease.confirmedAt;
    const alarm = this.createAlarm(liveAlarm, eventId, trips);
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
  async writeAllValues(): Promise<void> {
    // After a crash, a value stored without its alarm would hide that alarm.
    await this.dependencies.eventWriter.waitForStandbyAlarms();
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

  private getDeviceTrips(entityId: string): DeviceTrips {
    const { accountId, serverId } = this.connection.settings.connection;
    const deviceKey = `${serverId}/${entityId}`;
    const trips = this.tripsByEntityId.get(entityId) ?? {
      deviceKey,
      bucket: new TokenBucket(ALARM_RATE_LIMIT, this.dependencies.scheduler),
      eventIds: new EventIdSequence(accountId, deviceKey),
      confirmedAt: 0,
      unconfirmedTripCount: 0,
    };
    this.tripsByEntityId.set(entityId, trips);
    return trips;
  }

  private createAlarm(
    liveAlarm: LiveAlarm,
    eventId: string,
    { deviceKey, unconfirmedTripCount }: DeviceTrips,
  ): StoredAlarm {
    const { entityId, isPolled, occurredAt } = liveAlarm;
    const { connection, gameServer, devices } = this.connection.settings;
    const device = devices.find((candidate) => candidate.entityId === entityId);
    const content: AlarmContent = {
      kind: 'live',
      gameServer,
      entityId,
      title: device?.name ?? '',
      message: '',
      occurredAt,
      isPolled,
    };
    const alarm = createStoredAlarm(
      connection.accountId,
      'connection',
      content,
      eventId,
    );
    alarm.observation = {
      deviceKey,
      leaseId: this.dependencies.lease.id,
      earliestCopyAt: this.getEarliestCopyTime(liveAlarm),
      unconfirmedTripCount,
    };
    return alarm;
  }

  private getEarliestCopyTime({ entityId, isPolled }: LiveAlarm): number {
    // A broadcast can have been buffered since this process was last responsive.
    const { confirmedAt } = this.dependencies.lease;
    if (isPolled) {
      const offAt = this.readings.get(entityId)?.readAt ?? this.createdAt;
      const onAt = Math.max(offAt, Date.now() - MAX_POLLED_ALARM_AGE_MS);
      return Math.min(confirmedAt, onAt) - MAX_READING_DELAY_MS;
    }
    // A standby's socket can lag behind the owner's. If the trips differ, the
    // phone would drop the second one too.
    return this.connection.isStandby
      ? confirmedAt - DUPLICATE_WINDOW_MS
      : confirmedAt;
  }
}
