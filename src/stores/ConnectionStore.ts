import { getAddress } from '@breachbell/domain';
import { makeAutoObservable, observableRef, reaction } from 'mobx';
import { BackendConnection } from '../services/connections/BackendConnection';
import { CompanionConnection } from '../services/connections/CompanionConnection';
import {
  chooseConnectionRoute,
  MAX_ADDRESS_ATTEMPTS,
} from '../services/connections/connectionRoute';
import type { CompanionStore } from './CompanionStore';
import type { DeviceStore } from './DeviceStore';
import type { PhoneStore } from './PhoneStore';
import type { ServerStore } from './ServerStore';
import type { BackendApi } from '../services/api/BackendApi';
import type { BackendSocket } from '../services/api/BackendSocket';
import type { ConnectionRoute } from '../services/connections/connectionRoute';
import type {
  GameDataListener,
  LiveConnection,
} from '../services/connections/LiveConnection';
import type { AppServices } from '../services/platform/AppServices';
import type { SyncQueue } from '../services/sync/SyncQueue';
import type { Device } from '../types/device';
import type { Server } from '../types/server';
import type {
  ConnectionStatus,
  PollingTopic,
  RejectionReason,
} from '@breachbell/companion';

/** A connection that should be open. */
interface ConnectionPlan {
  server: Server;
  route: ConnectionRoute;
  /** A connection is replaced when this value changes. */
  configurationKey: string;
  devices: Device[];
  topics: PollingTopic[];
}

interface OpenConnection {
  connection: LiveConnection;
  configurationKey: string;
  connectivityVersion: number;
}

interface TopicSubscription {
  serverId: string;
  topics: readonly PollingTopic[];
}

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
  private readonly openConnections = new Map<string, OpenConnection>();

  constructor(
    private readonly dependencies: Dependencies,
    private readonly createListener: (serverId: string) => GameDataListener,
  ) {
    makeAutoObservable<this, 'subscriptions' | 'openConnections'>(this, {
      subscriptions: observableRef,
      openConnections: false,
    });
  }

  get liveServers(): Server[] {
    return this.dependencies.servers.pairedServers.filter((server) =>
      this.isLive(server),
    );
  }

  /** Returns the function that closes all connections. */
  start(): () => void {
    const { phone } = this.dependencies;
    const disposeReaction = reaction(
      () => ({ plans: this.getPlans(), version: phone.connectivityVersion }),
      ({ plans }) => this.applyPlans(plans),
      { fireImmediately: true },
    );
    return () => {
      disposeReaction();
      this.openConnections.forEach(({ connection }) => connection.close());
    };
  }

  getStatus(server: Server): ConnectionStatus {
    const reason = this.getRejectionReason(server);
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
    const connection = this.openConnections.get(serverId)?.connection;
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

  private getRoute(server: Server): ConnectionRoute {
    const { token, refusal } = this.dependencies.companion;
    return chooseConnectionRoute(server, {
      hasAddressFailed: this.failedAddresses.get(server.id) === server.pairedAt,
      isCompanionAvailable: token !== null && refusal !== 'accountLocked',
    });
  }

  private getRejectionReason(server: Server): RejectionReason | null {
    const { backend, companion } = this.dependencies;
    if (this.getRoute(server) === 'backend') {
      const isRefused = backend.status === 'refused';
      return isRefused ? 'sessionRefused' : server.rejectionReason;
    }
    if (companion.token === null) {
      return 'companionTokenExpired';
    }
    // An open socket outlasts its token, so only a lock closes a working one.
    const isWorking = this.reportedStatuses.get(server.id)?.state === 'live';
    const isStopped = companion.refusal === 'accountLocked' || !isWorking;
    return (isStopped ? companion.refusal : null) ?? server.rejectionReason;
  }

  private getPlans(): ConnectionPlan[] {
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
        server,
        route,
        configurationKey: [route, address, platformId, playerToken].join(),
        devices: devices.getActiveDevices(server.id),
        topics: this.getTopics(server),
      };
    });
  }

  private applyPlans(plans: ConnectionPlan[]): void {
    const { connectivityVersion } = this.dependencies.phone;
    for (const [serverId, current] of this.openConnections) {
      const plan = plans.find(({ server }) => server.id === serverId);
      if (plan?.configurationKey !== current.configurationKey) {
        current.connection.disconnect();
        this.openConnections.delete(serverId);
        this.reportedStatuses.delete(serverId);
      } else if (current.connectivityVersion !== connectivityVersion) {
        current.connectivityVersion = connectivityVersion;
        current.connection.reconnect?.();
      }
    }
    for (const plan of plans) {
      const current = this.openConnections.get(plan.server.id);
      const connection = current?.connection ?? this.createConnection(plan);
      connection.setDevices(plan.devices);
      connection.setPollingTopics(plan.topics);
      if (!current) {
        this.openConnections.set(plan.server.id, {
          connection,
          configurationKey: plan.configurationKey,
          connectivityVersion,
        });
        connection.start();
      }
    }
  }

  private createConnection({ server, route }: ConnectionPlan): LiveConnection {
    const listener = {
      ...this.createListener(server.id),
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
      companion.reportRefusal(status.reason);
      return;
    }
    if (status.state === 'rejected') {
      servers.setRejection(serverId, status.reason);
      return;
    }
    this.reportedStatuses.set(serverId, status);
    const server = servers.findServer(serverId);
    if (
      server &&
      route === 'backend' &&
      status.state === 'offline' &&
      status.failedAttemptCount >= MAX_ADDRESS_ATTEMPTS &&
      companion.refusal === null
    ) {
      this.failedAddresses.set(serverId, server.pairedAt);
    }
  }
}
