import type { HeldConnection } from './HeldConnection';
import type { ServerKey } from '../servers/schemas';

/** This process's connections, indexed by connection ID and by account. */
export class ConnectionIndex {
  private readonly connectionsById = new Map<string, HeldConnection>();
  private readonly connectionsByAccountId = new Map<string, HeldConnection[]>();

  listAll(): HeldConnection[] {
    return [...this.connectionsById.values()];
  }

  listByAccount(accountId: string): HeldConnection[] {
    return this.connectionsByAccountId.get(accountId) ?? [];
  }

  findById(connectionId: string): HeldConnection | undefined {
    return this.connectionsById.get(connectionId);
  }

  findByServer({ accountId, serverId }: ServerKey): HeldConnection | undefined {
    return this.listByAccount(accountId).find(
      ({ row }) => row.serverId === serverId,
    );
  }

  addConnection(connection: HeldConnection): void {
    const { id, accountId } = connection.row;
    this.connectionsById.set(id, connection);
    this.connectionsByAccountId.set(
      accountId,
      this.listByAccount(accountId).concat(connection),
    );
  }

  removeConnection(connection: HeldConnection): void {
    const { id, accountId } = connection.row;
    this.connectionsById.delete(id);
    const remaining = this.listByAccount(accountId).filter(
      (other) => other !== connection,
    );
    if (remaining.length > 0) {
      this.connectionsByAccountId.set(accountId, remaining);
    } else {
      this.connectionsByAccountId.delete(accountId);
    }
  }

  stopConnection(connection: HeldConnection): void {
    connection.session.stop();
    this.removeConnection(connection);
  }

  stopAllConnections(): void {
    this.listAll().forEach((connection) => this.stopConnection(connection));
  }

  sendSnapshots(accountId: string): void {
    this.listByAccount(accountId).forEach(({ forwarder }) =>
      forwarder.sendSnapshot(),
    );
  }
}
