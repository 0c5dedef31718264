import {
  GameSession,
  type ConnectionStatus,
  type LiveAlarm,
  type PollingTopic,
} from '@breachbell/companion';
import { requireDestination } from './addressPolicy';
import { AlarmRecorder, type AlarmRecorderDependencies } from './AlarmRecorder';
import { openGameSocket } from './gameSocket';
import { StateForwarder } from './StateForwarder';
import type {
  ConnectionRole,
  ConnectionRow,
  ConnectionSettings,
  StatusChange,
} from './leaseQueries';
import type { CoreServices } from '../coreServices';
import type { BatchQueue } from '../utils/BatchQueue';

// With the scheduler's jitter and a handshake, a connection is then live within
// 30 s of its game server's return.
const RETRY_DELAY_RATIO = 0.9;

export interface HeldConnectionDependencies
  extends
    Pick<CoreServices, 'io' | 'logger' | 'isAddressAllowed'>,
    AlarmRecorderDependencies {
  statusQueue: BatchQueue<StatusChange>;
}

/** A game connection that this process owns, or keeps open as a standby. */
export class HeldConnection {
  readonly session: GameSession;
  readonly forwarder: StateForwarder;
  /** A standby reports nothing but the alarms that the owner did not store. */
  isStandby: boolean;
  private readonly recorder: AlarmRecorder;
  private latestState: StatusChange;

  constructor(
    private readonly dependencies: HeldConnectionDependencies,
    public settings: ConnectionSettings,
    playerToken: number,
    role: ConnectionRole,
  ) {
    this.isStandby = role === 'standby';
    const { logger, scheduler, isAddressAllowed } = dependencies;
    const { id, status: initialStatus, wipeTime } = this.row;
    this.latestState = { id, status: initialStatus, wipeTime };
    this.recorder = new AlarmRecorder(dependencies, this);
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
      .on('device', (state) => this.recorder.recordValue(state))
      .on('state', (status) => this.storeState({ status }))
      .on('info', (info) => this.storeWipeTime(info.wipeTime))
      .on('listenerError', (error) =>
        logger.error({ error }, 'Session listener failed'),
      );
    this.forwarder = new StateForwarder(dependencies, this.row, this.session);
    this.applySettings(settings);
  }

  get row(): ConnectionRow {
    return this.settings.connection;
  }

  get status(): ConnectionStatus {
    return this.latestState.status;
  }

  /** Resolves when the session is live, offline or rejected. */
  async waitForFirstAttempt(): Promise<void> {
    if (this.status.state === 'connecting') {
      await new Promise((resolve) => this.session.on('state', resolve));
    }
  }

  /** Makes this process the owner, and stores what the standby has seen. */
  promote(settings: ConnectionSettings): void {
    this.isStandby = false;
    this.applySettings(settings);
    this.storeState({});
    void this.recorder.writeAllValues();
  }

  applySettings(settings: ConnectionSettings): void {
    // A standby's requests count against the owner's rate limit at the game.
    const devices = this.isStandby
      ? settings.devices.filter(({ type }) => type === 'alarm')
      : settings.devices;
    this.settings = settings;
    this.session.setDevices(devices);
    this.forwarder.retainDevices(devices);
  }

  setTopics(topics: PollingTopic[]): void {
    this.forwarder.setTopics(topics);
    this.session.setPollingTopics(topics);
  }

  private storeAlarm(alarm: LiveAlarm): void {
    const write = this.recorder.recordAlarm(alarm);
    if (write) {
      void this.forwarder.deferDevice(alarm.entityId, write);
    }
  }

  private storeWipeTime(wipeTime: number): void {
    if (wipeTime !== this.latestState.wipeTime) {
      this.storeState({ wipeTime });
    }
  }

  private storeState(changes: Partial<StatusChange>): void {
    this.latestState = { ...this.latestState, ...changes };
    if (!this.isStandby) {
      void this.dependencies.statusQueue.addItem(this.latestState);
    }
  }
}
