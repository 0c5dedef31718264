import {
  GameSession,
  TokenBucket,
  type DeviceState,
  type LiveAlarm,
  type PollingTopic,
} from '@breachbell/companion';
import { DUPLICATE_WINDOW_MS } from '@breachbell/domain';
import { createStoredAlarm } from '../events/storedEvent';
import { requireDestination } from './addressPolicy';
import { openGameSocket } from './gameSocket';
import { StateForwarder } from './StateForwarder';
import type { Lease } from './Lease';
import type {
  ConnectionRow,
  ConnectionSettings,
  StatusChange,
} from './leaseQueries';
import type { CoreServices } from '../coreServices';
import type { EventWriter } from '../events/EventWriter';
import type { BatchQueue } from '../utils/BatchQueue';

// Per device, so that an oscillating circuit cannot suppress another alarm. The
// phone would drop alarms above the refill rate as duplicates.
const ALARM_RATE_LIMIT = {
  capacity: 30,
  refillPerSecond: 1000 / DUPLICATE_WINDOW_MS,
};
// With the scheduler's jitter and a handshake, a connection is then live within
// 30 s of its game server's return.
const RETRY_DELAY_RATIO = 0.9;

export interface HeldConnectionDependencies extends Pick<
  CoreServices,
  'io' | 'logger' | 'scheduler' | 'isAddressAllowed'
> {
  lease: Lease;
  eventWriter: EventWriter;
  statusQueue: BatchQueue<StatusChange>;
}

/** A game connection that this process owns. */
export class HeldConnection {
  readonly session: GameSession;
  readonly forwarder: StateForwarder;
  private readonly alarmBuckets = new Map<string, TokenBucket>();
  private storedState: StatusChange;

  constructor(
    private readonly dependencies: HeldConnectionDependencies,
    private settings: ConnectionSettings,
    playerToken: number,
  ) {
    const { logger, scheduler, isAddressAllowed } = dependencies;
    const { id, status: initialStatus, wipeTime } = this.row;
    this.storedState = { id, status: initialStatus, wipeTime };
    this.session = new GameSession({
      transport: 'direct',
      retryDelayRatio: RETRY_DELAY_RATIO,
      scheduler,
      platformId: this.row.platformId,
      playerToken,
      createSocket: (handlers) =>
        openGameSocket(
          requireDestination(this.row, isAddressAllowed),
          handlers,
          dependencies,
        ),
    });
    this.session
      .on('alarm', (alarm) => this.storeAlarm(alarm))
      .on('device', (state) => this.storeValue(state))
      .on('state', (status) => this.storeState({ status }))
      .on('info', (info) => this.storeWipeTime(info.wipeTime))
      .on('listenerError', (error) =>
        logger.error({ error }, 'Session listener failed'),
      );
    this.forwarder = new StateForwarder(dependencies, this.row, this.session);
    this.session.setDevices(settings.devices);
    // A rejected token is tried again only after `server:connect`.
    if (this.row.status.state === 'rejected') {
      this.forwarder.sendSnapshot();
    } else {
      this.session.start();
    }
  }

  get row(): ConnectionRow {
    return this.settings.connection;
  }

  applySettings(settings: ConnectionSettings): void {
    this.settings = settings;
    this.session.setDevices(settings.devices);
    this.forwarder.retainDevices(settings.devices);
  }

  setTopics(topics: PollingTopic[]): void {
    this.forwarder.setTopics(topics);
    this.session.setPollingTopics(topics);
  }

  private isWithinRateLimit(entityId: string): boolean {
    const bucket =
      this.alarmBuckets.get(entityId) ??
      new TokenBucket(ALARM_RATE_LIMIT, this.dependencies.scheduler);
    this.alarmBuckets.set(entityId, bucket);
    return bucket.tryConsume(1);
  }

  private storeAlarm({ entityId, occurredAt, isPolled }: LiveAlarm): void {
    if (!this.isWithinRateLimit(entityId)) {
      return;
    }
    const { gameServer, devices } = this.settings;
    const device = devices.find((candidate) => candidate.entityId === entityId);
    const { lease, eventWriter } = this.dependencies;
    const delivery = eventWriter.writeEvent({
      ...createStoredAlarm(this.row.accountId, 'connection', {
        kind: 'live',
        gameServer,
        entityId,
        title: device?.name ?? '',
        message: '',
        occurredAt,
        isPolled,
      }),
      observation: {
        deviceKey: `${this.row.serverId}/${entityId}`,
        leaseId: lease.id,
        leaseConfirmedAt: lease.confirmedAt,
      },
    });
    void this.forwarder.deferDevice(entityId, delivery);
  }

  private storeValue({ entityId, value }: DeviceState): void {
    if (value !== null) {
      const { accountId, serverId } = this.row;
      this.dependencies.eventWriter.writeValue({
        accountId,
        serverId,
        entityId,
        value,
      });
    }
  }

  private storeWipeTime(wipeTime: number): void {
    if (wipeTime !== this.storedState.wipeTime) {
      this.storeState({ wipeTime });
    }
  }

  private storeState(changes: Partial<StatusChange>): void {
    this.storedState = { ...this.storedState, ...changes };
    void this.dependencies.statusQueue.addItem(this.storedState);
  }
}
