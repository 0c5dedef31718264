import { getAddress } from '@breachbell/domain';
import { makeAutoObservable, observableRef, reaction } from 'mobx';
import { BackendConnection } from '../../services/connections/BackendConnection';
import { CompanionConnection } from '../../services/connections/CompanionConnection';
import { ConnectionPool } from '../../services/connections/ConnectionPool';
import {
  chooseConnectionRoute,
  MAX_ADDRESS_ATTEMPTS,
} from '../../services/connections/connectionRoute';
import type { BackendApi } from '../../services/api/BackendApi';
import type { BackendSocket } from '../../services/api/BackendSocket';
import type { ConnectionPlan } from '../../services/connections/ConnectionPool';
import type { ConnectionRoute } from '../../services/connections/connectionRoute';
import type {
  GameDataListener,
  LiveConnection,
} from '../../services/connections/LiveConnection';
import type { AppServices } from '../../services/platform/AppServices';
import type { SyncQueue } from '../../services/sync/SyncQueue';
import type { PairedServer, Server } from '../../types/server';
import type { DeviceStore } from '../devices/DeviceStore';
import type { ServerStore } from '../servers/ServerStore';
import type { CompanionStore } from '../session/CompanionStore';
import type { PhoneStore } from '../session/PhoneStore';
import type {
  ConnectionStatus,
  PollingTopic,
  RejectionReason,
} from '@breachbell/companion';

interface TopicSubscription {
  serverId: string;
  topics: readonly PollingTopic[];
}

type ListenerFactory = (serverId: string) => GameDataListener;

interface Dependencies {
  services: AppServices;
  api: BackendApi;
  backend: BackendSocket;
  syncQueue: SyncQueue;
  phone: PhoneStore;
  companion: CompanionStore;
  servers: ServerStore;
  devices: DeviceStore;
}

/** Keeps one live connection open for each server that should have one. */
export class ConnectionStore {
  private readonly reportedStatuses = new Map<string, ConnectionStatus>();
  /** Server ID to the `pairedAt` of the pairing whose address failed. */
  private readonly failedAddresses = new Map<string, number>();
  private subscriptions: TopicSubscription[] = [];
  private readonly pool = new ConnectionPool((serverId) =>
    this.reportedStatuses.delete(serverId),
  );

  constructor(private readonly dependencies: Dependencies) {
    makeAutoObservable<this, 'subscriptions'>(this, {
      subscriptions: observableRef,
    });
  }

  get liveServers(): Server[] {
    return this.dependencies.servers.pairedServers.filter((server) =>
      this.isLive(server),
    );
  }

  /** Returns the function that closes all connections. */
  start(createListener: ListenerFactory): () => void {
    const disposeReaction = reaction(
      () => this.getPlans(createListener),
      (plans) => this.pool.applyPlans(plans),
      { fireImmediately: true },
    );
    return () => {
      disposeReaction();
      this.pool.closeConnections();
    };
  }

  getStatus(server: Server): ConnectionStatus {
    const reason =
      this.getRejectionReason(server) ?? this.getFallbackRejection(server);
    if (!server.isConnectionEnabled) {
      return { state: 'disconnected' };
    }
    if (reason) {
      return { state: 'rejected', reason };
    }
    if (!this.dependencies.phone.hasNetwork) {
      return { state: 'offline', reason: 'noNetwork', failedAttemptCount: 0 };
    }
    return this.reportedStatuses.get(server.id) ?? { state: 'connecting' };
  }

  isLive(server: Server): boolean {
    return this.getStatus(server).state === 'live';
  }

  getConnection(serverId: string): LiveConnection {
    const connection = this.pool.findConnection(serverId);
    if (!connection) {
      throw new Error(`No connection is open for serverId ${serverId}`);
    }
    return connection;
  }

  /** Polls `topics` until the returned function is called. */
  subscribeToTopics(serverId: string, topics: readonly PollingTopic[]) {
    const subscription = { serverId, topics };
    this.subscriptions = [...this.subscriptions, subscription];
    return () => this.removeSubscription(subscription);
  }

  private removeSubscription(subscription: TopicSubscription): void {
    this.subscriptions = this.subscriptions.filter(
      (other) => other !== subscription,
    );
  }

  private getTopics(server: Server): PollingTopic[] {
    const topics = this.subscriptions
      .filter(({ serverId }) => serverId === server.id)
      .flatMap((subscription) => subscription.topics);
    return this.dependencies.phone.isForeground ? [...new Set(topics)] : [];
  }

  private hasAddressFailed({ id, pairedAt }: Server): boolean {
    return this.failedAddresses.get(id) === pairedAt;
  }

  private getRoute(server: Server): ConnectionRoute {
    return chooseConnectionRoute(server, {
      hasAddressFailed:
        this.dependencies.backend.hasOutage || this.hasAddressFailed(server),
      isCompanionAvailable: this.getCompanionRejection(server) === null,
    });
  }

  private getRejectionReason(server: Server): RejectionReason | null {
    if (this.getRoute(server) === 'companion') {
      return this.getCompanionRejection(server);
    }
    if (this.dependencies.backend.status === 'rejected') {
      return 'sessionRefused';
    }
    // Facepunch's rejections do not apply to the game server's own address.
    return server.rejectionReason === 'playerTokenRefused'
      ? server.rejectionReason
      : null;
  }

  /** Why a server whose address failed cannot use the companion socket. */
  private getFallbackRejection(server: Server): RejectionReason | null {
    const needsFallback =
      this.hasAddressFailed(server) &&
      server.gameServerId !== null &&
      this.dependencies.companion.token !== null;
    return needsFallback ? this.getCompanionRejection(server) : null;
  }

  private getCompanionRejection(server: Server): RejectionReason | null {
    const { companion } = this.dependencies;
    if (companion.token === null) {
      return 'companionTokenExpired';
    }
    // An open socket outlasts its token, so only a lock closes a working one.
    const isWorking = this.reportedStatuses.get(server.id)?.state === 'live';
    const isStopped = companion.rejection === 'accountLocked' || !isWorking;
    return (isStopped ? companion.rejection : null) ?? server.rejectionReason;
  }

  private getPlans(createListener: ListenerFactory): ConnectionPlan[] {
    const { servers, devices, phone } = this.dependencies;
    return servers.pairedServers.flatMap((server) => {
      const { platformId, playerToken } = server;
      const route = this.getRoute(server);
      const shouldConnect =
        server.isConnectionEnabled &&
        this.getRejectionReason(server) === null &&
        (route === 'backend' || phone.hasNetwork);
      if (!shouldConnect) {
        return [];
      }
      const address = getAddress(server);
      return {
        serverId: server.id,
        connectivityVersion: phone.connectivityVersion,
        configurationKey: [route, address, platformId, playerToken].join(),
        devices: devices.getSubscribedDevices(server.id),
        topics: this.getTopics(server),
        createConnection: () =>
          this.createConnection(server, route, createListener(server.id)),
      };
    });
  }

  private createConnection(
    server: PairedServer,
    route: ConnectionRoute,
    gameDataListener: GameDataListener,
  ): LiveConnection {
    const listener = {
      ...gameDataListener,
      onStatus: (status: ConnectionStatus) =>
        this.handleStatus(server.id, route, status),
    };
    return route === 'backend'
      ? new BackendConnection(server, listener, this.dependencies)
      : new CompanionConnection(server, listener, this.dependencies);
  }

  private handleStatus(
    serverId: string,
    route: ConnectionRoute,
    status: ConnectionStatus,
  ): void {
    const { servers, companion } = this.dependencies;
    if (status.state === 'rejected' && status.reason === 'accountLocked') {
      companion.reportRejection(status.reason);
      return;
    }
    if (status.state === 'rejected') {
      servers.setRejection(serverId, status.reason);
      return;
    }
    this.reportedStatuses.set(serverId, status);
    const server = servers.findServer(serverId);
    if (server && route === 'backend') {
      this.updateAddressFailure(server, status);
    }
  }

  private updateAddressFailure(server: Server, status: ConnectionStatus): void {
    if (status.state === 'live') {
      this.failedAddresses.delete(server.id);
    } else if (
      status.state === 'offline' &&
      status.reason === 'gameServerUnreachable' &&
      status.failedAttemptCount >= MAX_ADDRESS_ATTEMPTS
    ) {
      this.failedAddresses.set(server.id, server.pairedAt);
    }
  }
}
