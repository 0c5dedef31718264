import { getAddress } from '@breachbell/domain';
import { makeAutoObservable, observableRef, reaction } from 'mobx';
import {
  BackendConnection,
  MAX_ADDRESS_ATTEMPTS,
} from '../../services/connections/BackendConnection';
import { CompanionConnection } from '../../services/connections/CompanionConnection';
import { ConnectionPool } from '../../services/connections/ConnectionPool';
import { decideConnection, isGameRejection } from './decideConnection';
import { summarizeConnection } from './summarizeConnection';
import type { ConnectionDecision } from './decideConnection';
import type { ConnectionSummary } from './summarizeConnection';
import type { BackendApi } from '../../services/api/BackendApi';
import type { BackendSocket } from '../../services/api/BackendSocket';
import type { ConnectionPlan } from '../../services/connections/ConnectionPool';
import type {
  GameDataListener,
  LiveConnection,
} from '../../services/connections/LiveConnection';
import type { AppServices } from '../../services/platform/AppServices';
import type { CompanionPushChannel } from '../../services/push/CompanionPushChannel';
import type { SyncQueue } from '../../services/sync/SyncQueue';
import type { ConnectionRoute } from '../../types/connectionRoute';
import type { PairedServer, Server } from '../../types/server';
import type { DeviceStore } from '../devices/DeviceStore';
import type { ServerStore } from '../servers/ServerStore';
import type { CompanionStore } from '../session/CompanionStore';
import type { PhoneStore } from '../session/PhoneStore';
import type { ConnectionStatus, PollingTopic } from '@breachbell/companion';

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
  companionChannel: CompanionPushChannel | null;
  servers: ServerStore;
  devices: DeviceStore;
}

function getConnectionId(serverId: string, route: ConnectionRoute): string {
  return `${serverId}/${route}`;
}

/** Holds the connections that `decideConnection` asks for. */
export class ConnectionStore {
  /** By connection ID. `getPlans` must not read it, because the pool writes it. */
  private readonly reportedStatuses = new Map<string, ConnectionStatus>();
  /** Server ID to the `pairedAt` of the pairing whose address failed. */
  private readonly failedAddresses = new Map<string, number>();
  private subscriptions: TopicSubscription[] = [];
  private readonly pool = new ConnectionPool((connectionId) =>
    this.reportedStatuses.delete(connectionId),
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

  getSummary(server: Server): ConnectionSummary {
    if (!server.isConnectionEnabled) {
      return {
        status: { state: 'disconnected' },
        liveRoute: null,
        problems: [],
      };
    }
    return summarizeConnection(
      this.getDecision(server),
      (route) => this.getRouteStatus(server.id, route),
      this.dependencies.phone.hasNetwork,
    );
  }

  getStatus(server: Server): ConnectionStatus {
    return this.getSummary(server).status;
  }

  isLive(server: Server): boolean {
    return this.getStatus(server).state === 'live';
  }

  /** Whether alarms arrive live, or late through the notification history. */
  canReceiveAlarms(server: Server): boolean {
    const { phone, companionChannel } = this.dependencies;
    const canUseHistory =
      phone.hasNetwork &&
      companionChannel?.isReceiving === true &&
      !isGameRejection(server.rejectionReason);
    return this.isLive(server) || canUseHistory;
  }

  /** Returns the server's live connection. */
  getConnection(serverId: string): LiveConnection {
    const server = this.dependencies.servers.findServer(serverId);
    const route = server && this.getSummary(server).liveRoute;
    const connection =
      route && this.pool.findConnection(getConnectionId(serverId, route));
    if (!connection) {
      throw new Error(`No connection is live for serverId ${serverId}`);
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

  private getRouteStatus(
    serverId: string,
    route: ConnectionRoute,
  ): ConnectionStatus {
    const connectionId = getConnectionId(serverId, route);
    return this.reportedStatuses.get(connectionId) ?? { state: 'connecting' };
  }

  private getDecision(server: Server): ConnectionDecision {
    const { phone, backend, companion } = this.dependencies;
    const hasAddressFailed =
      this.failedAddresses.get(server.id) === server.pairedAt;
    return decideConnection({
      isEnabled: server.isConnectionEnabled,
      hasAddress: getAddress(server) !== null,
      hasGameServerId: server.gameServerId !== null,
      hasNetwork: phone.hasNetwork,
      isSessionRejected: backend.status === 'rejected',
      hasBackendRouteFailed: backend.hasOutage || hasAddressFailed,
      hasCompanionToken: companion.token !== null,
      signInRejection: companion.rejection,
      serverRejection: server.rejectionReason,
      serverRejectionRoute: server.rejectionRoute,
    });
  }

  private getPlans(createListener: ListenerFactory): ConnectionPlan[] {
    const { servers, devices, phone } = this.dependencies;
    return servers.pairedServers.flatMap((server) => {
      const { id, platformId, playerToken } = server;
      const { routes, canOpenCompanionSocket } = this.getDecision(server);
      return routes.map((route) => ({
        connectionId: getConnectionId(id, route),
        configurationKey: [getAddress(server), platformId, playerToken].join(),
        connectivityVersion: phone.connectivityVersion,
        canOpenSocket: canOpenCompanionSocket,
        devices: devices.getSubscribedDevices(id),
        topics: this.getTopics(server),
        createConnection: () =>
          this.createConnection(server, route, createListener(id)),
      }));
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
    if (status.state !== 'rejected') {
      this.reportedStatuses.set(getConnectionId(serverId, route), status);
    } else if (status.reason === 'accountLocked') {
      companion.reportRejection(status.reason);
    } else {
      servers.setRejection(serverId, status.reason, route);
    }
    const server = servers.findServer(serverId);
    if (server && route === 'backend') {
      this.handleAddressStatus(server, status);
    }
  }

  private handleAddressStatus(server: Server, status: ConnectionStatus): void {
    if (status.state === 'live') {
      this.failedAddresses.delete(server.id);
      // The game server has just accepted the player whom the fallback rejected.
      if (isGameRejection(server.rejectionReason)) {
        this.dependencies.servers.clearRejection(server.id);
      }
    } else if (
      status.state === 'offline' &&
      status.reason !== 'backendUnreachable' &&
      status.failedAttemptCount >= MAX_ADDRESS_ATTEMPTS
    ) {
      this.failedAddresses.set(server.id, server.pairedAt);
    }
  }
}
