import { reaction } from 'mobx';
import { getDetailedStatus } from './getDetailedStatus';
import type { LiveConnection, LiveConnectionListener } from './LiveConnection';
import type { Device } from '../../types/device';
import type { PairedServer } from '../../types/server';
import type { ServerPayloads } from '../api/apiTypes';
import type { BackendApi } from '../api/BackendApi';
import type { BackendError } from '../api/BackendError';
import type { BackendSocket } from '../api/BackendSocket';
import type { SyncOperation } from '../sync/syncOperations';
import type { SyncQueue } from '../sync/SyncQueue';
import type {
  ConnectionStatus,
  GameMap,
  PollingTopic,
  Team,
} from '@breachbell/companion';

/** Consecutive failed attempts after which an address counts as failed. */
export const MAX_ADDRESS_ATTEMPTS = 3;

type ServerEvent = {
  [Name in keyof ServerPayloads]: [name: Name, payload: ServerPayloads[Name]];
}[keyof ServerPayloads];

interface Dependencies {
  api: BackendApi;
  backend: BackendSocket;
  syncQueue: SyncQueue;
}

/** Mirrors a `GameSession` that the backend runs. */
export class BackendConnection implements LiveConnection {
  private devices: readonly Device[] = [];
  private topics: PollingTopic[] = [];
  private disposeReaction: (() => void) | null = null;

  constructor(
    private readonly server: PairedServer,
    private readonly listener: LiveConnectionListener,
    private readonly dependencies: Dependencies,
  ) {}

  start(): void {
    const { backend, syncQueue } = this.dependencies;
    backend.socket.onAny(this.handleEvent);
    syncQueue.on('rejected', this.handleRejection);
    this.uploadAlarmValues();
    this.requestConnection();
    this.disposeReaction = reaction(
      () => [backend.status, backend.failedAttemptCount],
      () => this.handleBackendStatus(),
      { fireImmediately: true },
    );
  }

  close(): void {
    const { backend, syncQueue } = this.dependencies;
    backend.socket.offAny(this.handleEvent);
    syncQueue.off('rejected', this.handleRejection);
    this.disposeReaction?.();
  }

  disconnect(): void {
    this.close();
    this.dependencies.syncQueue.enqueue({
      type: 'disconnectServer',
      serverId: this.server.id,
    });
  }

  setDevices(devices: readonly Device[]): void {
    this.devices = devices;
  }

  setPollingTopics(topics: PollingTopic[]): void {
    if (topics.join() !== this.topics.join()) {
      this.topics = topics;
      this.sendTopics();
    }
  }

  getMap(): Promise<GameMap> {
    return this.dependencies.api.getMap(this.server.id);
  }

  getTeam(): Promise<Team> {
    return this.dependencies.api.getTeam(this.server.id);
  }

  setSwitchValue(entityId: string, value: boolean): Promise<void> {
    const { api } = this.dependencies;
    return api.setSwitchValue(this.server.id, entityId, value);
  }

  // The phone may have held this connection last, and then its values are the
  // ones from which the backend must detect the next rising edge.
  private uploadAlarmValues(): void {
    const operations = this.devices
      .filter(({ type }) => type === 'alarm')
      .map((device): SyncOperation => {
        const { serverId, entityId } = device;
        return { type: 'saveDevice', serverId, entityId, device };
      });
    this.dependencies.syncQueue.enqueue(...operations);
  }

  private requestConnection(): void {
    const { id, platformId, playerToken } = this.server;
    this.dependencies.syncQueue.enqueue({
      type: 'connectServer',
      serverId: id,
      credentials: { platformId, playerToken },
    });
  }

  private sendTopics(): void {
    const { backend } = this.dependencies;
    // After a failure the socket reconnects, which sends the topics again.
    backend
      .watchServer({
        serverId: this.server.id,
        topics: this.topics,
      })
      .catch(() => {});
  }

  private handleBackendStatus(): void {
    const { status, failedAttemptCount } = this.dependencies.backend;
    if (status === 'connected') {
      this.requestConnection();
      this.sendTopics();
    } else if (status === 'connecting') {
      this.listener.onStatus({ state: 'connecting' });
    } else if (status === 'unreachable') {
      const reason = 'backendUnreachable';
      this.listener.onStatus({ state: 'offline', reason, failedAttemptCount });
    }
  }

  // Until the backend has processed `connectServer`, a failure that it reports
  // can be that of an older token or address. It repeats the state afterwards.
  private handleState(status: ConnectionStatus): void {
    const isRequestQueued = this.dependencies.syncQueue.operations.some(
      (operation) => this.isConnectionRequest(operation),
    );
    const isOutdated =
      status.state === 'disconnected' ||
      (isRequestQueued && status.state !== 'live');
    this.listener.onStatus(isOutdated ? { state: 'connecting' } : status);
  }

  private handleTeam({ team, lastSeenTimes = {} }: ServerPayloads['team']) {
    const { clock } = this.dependencies.api;
    const localTimes = Object.entries(lastSeenTimes).map(
      ([platformId, time]) => [platformId, clock.convertToLocalTime(time)],
    );
    this.listener.onTeam(team, Object.fromEntries(localTimes));
  }

  private isConnectionRequest({ type, serverId }: SyncOperation): boolean {
    return type === 'connectServer' && serverId === this.server.id;
  }

  private readonly handleRejection = (
    operation: SyncOperation,
    { code }: BackendError,
  ) => {
    if (this.isConnectionRequest(operation)) {
      this.listener.onStatus({
        state: 'offline',
        reason:
          code === 'limitExceeded' ? 'connectionLimit' : 'addressNotAllowed',
        failedAttemptCount: MAX_ADDRESS_ATTEMPTS,
      });
    }
  };

  private readonly handleEvent = (...[name, payload]: ServerEvent) => {
    const { listener, server } = this;
    if (name === 'alarm' || name === 'pairing' || name === 'squad') {
      return;
    }
    if (payload.serverId !== server.id) {
      return;
    }
    switch (name) {
      case 'state':
        return this.handleState(getDetailedStatus(payload));
      case 'info':
        return listener.onInfo(payload.info);
      case 'team':
        return this.handleTeam(payload);
      case 'markers':
        return listener.onMarkers(payload.markers);
      case 'device':
        return listener.onDevice(payload.device);
    }
  };
}
