import type { LiveConnection } from './LiveConnection';
import type { Device } from '../../types/device';
import type { PollingTopic } from '@breachbell/companion';

/** A connection that should be open. */
export interface ConnectionPlan {
  connectionId: string;
  /** A connection is replaced when this value changes. */
  configurationKey: string;
  /** A connection replaces its socket when this value changes. */
  connectivityVersion: number;
  canOpenSocket: boolean;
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

  constructor(private readonly onDisconnect: (connectionId: string) => void) {}

  findConnection(connectionId: string): LiveConnection | undefined {
    return this.entries.get(connectionId)?.connection;
  }

  applyPlans(plans: readonly ConnectionPlan[]): void {
    for (const [connectionId, { connection, plan }] of this.entries) {
      const newPlan = plans.find(
        (other) => other.connectionId === connectionId,
      );
      if (newPlan?.configurationKey !== plan.configurationKey) {
        connection.disconnect();
        this.entries.delete(connectionId);
        this.onDisconnect(connectionId);
      }
    }
    plans.forEach((plan) => this.applyPlan(plan));
  }

  closeConnections(): void {
    this.entries.forEach(({ connection }) => connection.close());
    this.entries.clear();
  }

  private applyPlan(plan: ConnectionPlan): void {
    const entry = this.entries.get(plan.connectionId);
    const connection = entry?.connection ?? plan.createConnection();
    this.entries.set(plan.connectionId, { connection, plan });
    connection.setDevices(plan.devices);
    connection.setPollingTopics(plan.topics);
    connection.setCanOpenSocket?.(plan.canOpenSocket);
    if (!entry) {
      connection.start();
    } else if (entry.plan.connectivityVersion !== plan.connectivityVersion) {
      connection.reconnect?.();
    }
  }
}
