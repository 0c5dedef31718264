import type { LiveConnection } from './LiveConnection';
import type { Device } from '../../types/device';
import type { PollingTopic } from '@breachbell/companion';

/** A connection that should be open. */
export interface ConnectionPlan {
  serverId: string;
  /** A connection is replaced when this value changes. */
  configurationKey: string;
  /** A connection replaces its socket when this value changes. */
  connectivityVersion: number;
  devices: Device[];
  topics: PollingTopic[];
  createConnection(): LiveConnection;
}

/** Opens, updates and ends connections until they match their plans. */
export class ConnectionPool {
  private readonly entries = new Map<
    string,
    { connection: LiveConnection; plan: ConnectionPlan }
  >();

  constructor(private readonly onDisconnect: (serverId: string) => void) {}

  findConnection(serverId: string): LiveConnection | undefined {
    return this.entries.get(serverId)?.connection;
  }

  applyPlans(plans: readonly ConnectionPlan[]): void {
    for (const [serverId, { connection, plan }] of this.entries) {
      const newPlan = plans.find((other) => other.serverId === serverId);
      if (newPlan?.configurationKey !== plan.configurationKey) {
        connection.disconnect();
        this.entries.delete(serverId);
        this.onDisconnect(serverId);
      }
    }
    plans.forEach((plan) => this.applyPlan(plan));
  }

  closeConnections(): void {
    this.entries.forEach(({ connection }) => connection.close());
    this.entries.clear();
  }

  private applyPlan(plan: ConnectionPlan): void {
    const entry = this.entries.get(plan.serverId);
    const connection = entry?.connection ?? plan.createConnection();
    this.entries.set(plan.serverId, { connection, plan });
    connection.setDevices(plan.devices);
    connection.setPollingTopics(plan.topics);
    if (!entry) {
      connection.start();
    } else if (entry.plan.connectivityVersion !== plan.connectivityVersion) {
      connection.reconnect?.();
    }
  }
}
