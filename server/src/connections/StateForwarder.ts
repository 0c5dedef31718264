import { setTimeout } from 'node:timers/promises';
import { updateLastSeenTimes, type LastSeenTimes } from '@breachbell/companion';
import { selectPhone } from '../realtime/phones';
import { SendThrottle } from './SendThrottle';
import { serializeStatus } from './serializeStatus';
import type { ConnectionRow } from './leaseQueries';
import type { CoreServices } from '../coreServices';
import type {
  ConnectionStatus,
  DeviceState,
  GameMarker,
  GameSession,
  PairedDevice,
  PollingTopic,
  ServerInfo,
  Team,
} from '@breachbell/companion';

// The polling intervals: the session requests older data as soon as it is
// watched.
const TEAM_LIFETIME_MS = 30_000;
const MARKERS_LIFETIME_MS = 3_000;
// Lets the other alarms of a burst go first.
const DEVICE_DELAY_AFTER_ALARM_MS = 250;
/** The throttle's other keys are entity IDs, which are numeric. */
const TEAM_KEY = 'team';

interface CacheEntry<Value> {
  value: Value;
  expiresAt: number;
}

/** The phone acts on these fields even while no screen shows the server. */
function hasSameIdentity(left: ServerInfo, right: ServerInfo): boolean {
  return (
    left.name === right.name &&
    left.mapSize === right.mapSize &&
    left.wipeTime === right.wipeTime
  );
}

/**
 * Forwards a session's state to the phone, and caches it for later sockets.
 * Each message wakes the phone, so a topic is sent only while it is watched.
 */
export class StateForwarder {
  private readonly accountId: string;
  private readonly serverId: string;
  private readonly devices = new Map<string, DeviceState>();
  private readonly deferredEntityIds = new Set<string>();
  private readonly throttle: SendThrottle;
  private status: ConnectionStatus;
  private isStarted = false;
  private isAtConnectionLimit = false;
  private info: ServerInfo | null = null;
  private team: CacheEntry<Team> | null = null;
  private lastSeenTimes: LastSeenTimes = {};
  private markers: CacheEntry<GameMarker[]> | null = null;
  private topics: PollingTopic[] = [];

  constructor(
    private readonly dependencies: Pick<CoreServices, 'io' | 'scheduler'>,
    { accountId, serverId, status: initialStatus }: ConnectionRow,
    session: GameSession,
  ) {
    this.accountId = accountId;
    this.serverId = serverId;
    this.status = initialStatus;
    this.throttle = new SendThrottle(dependencies.scheduler, (key) =>
      key === TEAM_KEY ? this.sendTopic('team') : this.sendDevice(key),
    );
    session.on('state', (status) => this.handleStatus(status));
    session.on('info', (info) => this.handleInfo(info));
    session.on('team', (team) => this.handleTeam(team));
    session.on('device', (device) => {
      this.devices.set(device.entityId, device);
      if (!this.deferredEntityIds.has(device.entityId)) {
        this.throttle.requestSend(device.entityId);
      }
    });
    session.on('markers', (value) => {
      this.markers = { value, expiresAt: Date.now() + MARKERS_LIFETIME_MS };
      this.sendTopic('markers');
    });
  }

  private get phone() {
    const { io } = this.dependencies;
    return this.isStarted ? selectPhone(io, this.accountId) : null;
  }

  /** Until this call, the state is only cached. */
  start(): void {
    this.isStarted = true;
  }

  sendSnapshot(): void {
    this.sendStatus();
    // The phone labels data with its time of receipt, so it must be current.
    if (this.status.state !== 'live') {
      return;
    }
    this.sendInfo();
    this.devices.forEach(({ entityId }) => this.throttle.requestSend(entityId));
    this.sendTopic('team');
    this.sendTopic('markers');
  }

  setTopics(topics: PollingTopic[]): void {
    const addedTopics = topics.filter((topic) => !this.topics.includes(topic));
    this.topics = topics;
    addedTopics.forEach((topic) => this.sendTopic(topic));
  }

  setAtConnectionLimit(isAtConnectionLimit: boolean): void {
    if (
      isAtConnectionLimit !== this.isAtConnectionLimit &&
      this.status.state === 'offline'
    ) {
      this.isAtConnectionLimit = isAtConnectionLimit;
      this.sendStatus();
    }
  }

  retainDevices(pairedDevices: PairedDevice[]): void {
    const entityIds = new Set(pairedDevices.map(({ entityId }) => entityId));
    for (const entityId of this.devices.keys()) {
      if (!entityIds.has(entityId)) {
        this.devices.delete(entityId);
      }
    }
  }

  /** Withholds a device's state until `alarmDelivery`, which is more urgent. */
  async deferDevice(
    entityId: string,
    alarmDelivery: Promise<unknown>,
  ): Promise<void> {
    this.deferredEntityIds.add(entityId);
    await alarmDelivery;
    await setTimeout(DEVICE_DELAY_AFTER_ALARM_MS);
    this.deferredEntityIds.delete(entityId);
    this.throttle.requestSend(entityId);
  }

  private handleStatus(status: ConnectionStatus): void {
    this.status = status;
    this.isAtConnectionLimit &&= status.state === 'offline';
    if (status.state !== 'live') {
      this.info = null;
      this.team = null;
      this.forgetAvailableDevices();
    }
    this.sendStatus();
  }

  // The session reports them again when they answer, unlike a missing device.
  private forgetAvailableDevices(): void {
    for (const { entityId, availability } of this.devices.values()) {
      if (availability === 'available') {
        this.devices.delete(entityId);
      }
    }
  }

  private handleInfo(info: ServerInfo): void {
    const isChanged = !this.info || !hasSameIdentity(this.info, info);
    this.info = info;
    if (isChanged || this.topics.includes('info')) {
      this.sendInfo();
    }
  }

  private handleTeam(team: Team): void {
    const currentTime = Date.now();
    this.lastSeenTimes = updateLastSeenTimes(
      this.lastSeenTimes,
      this.team?.value ?? null,
      team,
      currentTime,
    );
    this.team = { value: team, expiresAt: currentTime + TEAM_LIFETIME_MS };
    if (this.topics.includes('team')) {
      this.throttle.requestSend(TEAM_KEY);
    }
  }

  private sendStatus(): void {
    this.phone?.emit('state', {
      serverId: this.serverId,
      ...serializeStatus(this.status, this.isAtConnectionLimit),
    });
  }

  private sendInfo(): void {
    const { serverId, info } = this;
    if (info) {
      this.phone?.emit('info', { serverId, info });
    }
  }

  private sendDevice(entityId: string): void {
    const device = this.devices.get(entityId);
    if (device) {
      this.phone?.emit('device', { serverId: this.serverId, device });
    }
  }

  private sendTopic(topic: PollingTopic): void {
    const { serverId, team, lastSeenTimes, markers } = this;
    if (!this.topics.includes(topic)) {
      return;
    }
    if (topic === 'info') {
      this.sendInfo();
    }
    if (topic === 'team' && team && Date.now() < team.expiresAt) {
      this.phone?.emit('team', { serverId, team: team.value, lastSeenTimes });
    }
    if (topic === 'markers' && markers && Date.now() < markers.expiresAt) {
      this.phone?.emit('markers', { serverId, markers: markers.value });
    }
  }
}
