import { setImmediate } from 'node:timers/promises';
import { selectPhone } from '../realtime/phones';
import type { ConnectionRow } from './leaseQueries';
import type { SocketServer } from '../realtime/types';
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

interface CacheEntry<Value> {
  value: Value;
  expiresAt: number;
}

/** Forwards a session's state to the phone, and caches it for later sockets. */
export class StateForwarder {
  private readonly accountId: string;
  private readonly serverId: string;
  private readonly devices = new Map<string, DeviceState>();
  private readonly deferredEntityIds = new Set<string>();
  private status: ConnectionStatus;
  private info: ServerInfo | null = null;
  private team: CacheEntry<Team> | null = null;
  private markers: CacheEntry<GameMarker[]> | null = null;
  private topics: PollingTopic[] = [];

  constructor(
    private readonly io: SocketServer,
    { accountId, serverId, status: initialStatus }: ConnectionRow,
    session: GameSession,
  ) {
    this.accountId = accountId;
    this.serverId = serverId;
    this.status = initialStatus;
    session.on('state', (status) => {
      this.status = status;
      this.phone.emit('state', { serverId, status });
    });
    session.on('info', (info) => {
      this.info = info;
      this.phone.emit('info', { serverId, info });
    });
    session.on('device', (device) => {
      this.devices.set(device.entityId, device);
      this.sendDevice(device.entityId);
    });
    session.on('team', (value) => {
      this.team = { value, expiresAt: Date.now() + TEAM_LIFETIME_MS };
      this.sendTopic('team');
    });
    session.on('markers', (value) => {
      this.markers = { value, expiresAt: Date.now() + MARKERS_LIFETIME_MS };
      this.sendTopic('markers');
    });
  }

  private get phone() {
    return selectPhone(this.io, this.accountId);
  }

  sendSnapshot(): void {
    const { phone, serverId, status, info } = this;
    phone.emit('state', { serverId, status });
    // The phone labels data with its time of receipt, so it must be current.
    if (status.state !== 'live') {
      return;
    }
    if (info) {
      phone.emit('info', { serverId, info });
    }
    this.devices.forEach((device) =>
      phone.emit('device', { serverId, device }),
    );
    this.topics.forEach((topic) => this.sendTopic(topic));
  }

  setTopics(topics: PollingTopic[]): void {
    const addedTopics = topics.filter((topic) => !this.topics.includes(topic));
    this.topics = topics;
    addedTopics.forEach((topic) => this.sendTopic(topic));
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
    // Lets the write of the next batch of alarms start first.
    await setImmediate();
    this.deferredEntityIds.delete(entityId);
    this.sendDevice(entityId);
  }

  private sendDevice(entityId: string): void {
    const device = this.devices.get(entityId);
    if (device && !this.deferredEntityIds.has(entityId)) {
      this.phone.emit('device', { serverId: this.serverId, device });
    }
  }

  private sendTopic(topic: PollingTopic): void {
    const { serverId, team, markers } = this;
    if (topic === 'team' && team && Date.now() < team.expiresAt) {
      this.phone.emit('team', { serverId, team: team.value });
    }
    if (topic === 'markers' && markers && Date.now() < markers.expiresAt) {
      this.phone.emit('markers', { serverId, markers: markers.value });
    }
  }
}
