import {
  HeldConnection,
  type HeldConnectionDependencies,
} from './HeldConnection';
import type { ConnectionIndex } from './ConnectionIndex';
import type { ConnectionRole, ConnectionSettings } from './leaseQueries';
import type { WatchRegistry } from './WatchRegistry';
import type { CoreServices } from '../coreServices';

interface Dependencies
  extends HeldConnectionDependencies, Pick<CoreServices, 'cipher'> {
  heldConnections: ConnectionIndex;
  standbyConnections: ConnectionIndex;
  watches: WatchRegistry;
}

/** Opens game connections, and adds them to the index of their role. */
export class ConnectionOpener {
  constructor(private readonly dependencies: Dependencies) {}

  openStandby(settings: ConnectionSettings): void {
    const connection = this.createConnection(settings, 'standby');
    if (connection) {
      this.dependencies.standbyConnections.addConnection(connection);
    }
  }

  /** Reuses this process's standby, if it has one. The caller starts its forwarder. */
  openOwned(settings: ConnectionSettings): HeldConnection | null {
    const { heldConnections, watches } = this.dependencies;
    const connection =
      this.promoteStandby(settings) ?? this.createConnection(settings, 'owner');
    if (connection) {
      connection.setTopics(watches.listTopics(connection.row));
      heldConnections.addConnection(connection);
    }
    return connection;
  }

  private promoteStandby(
    settings: ConnectionSettings,
  ): HeldConnection | undefined {
    const { standbyConnections } = this.dependencies;
    const standby = standbyConnections.findById(settings.connection.id);
    if (standby) {
      standbyConnections.removeConnection(standby);
      standby.promote(settings);
    }
    return standby;
  }

  /** Returns null if the player token cannot be decrypted. */
  private createConnection(
    settings: ConnectionSettings,
    role: ConnectionRole,
  ): HeldConnection | null {
    const { cipher, logger } = this.dependencies;
    const { id, encryptedPlayerToken, status } = settings.connection;
    const playerToken = cipher.decryptText(encryptedPlayerToken);
    if (playerToken === null) {
      logger.error(
        { connectionId: id },
        'TOKEN_ENCRYPTION_KEY does not decrypt the player token',
      );
      return null;
    }
    const connection = new HeldConnection(
      this.dependencies,
      settings,
      Number(playerToken),
      role,
    );
    // A rejected token is tried again only after `server:connect`.
    if (status.state !== 'rejected') {
      connection.session.start();
    }
    return connection;
  }
}
