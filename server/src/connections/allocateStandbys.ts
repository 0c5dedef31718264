import { claimStandbys, releaseStandbys } from './standbyQueries';
import type { ConnectionIndex } from './ConnectionIndex';
import type { ConnectionManager } from './ConnectionManager';
import type { Lease } from './Lease';
import type { CoreServices } from '../coreServices';

export const STANDBY_CHECK_INTERVAL_MS = 500;
// Opening more at once would delay this process's own alarms.
const STANDBY_BATCH_SIZE = 200;

interface Dependencies extends Pick<CoreServices, 'db'> {
  lease: Lease;
  standbyConnections: ConnectionIndex;
  connectionManager: ConnectionManager;
}

/**
 * Opens a second socket for the connections of other processes, so that their
 * crash leaves no device unwatched. A game server accepts few connections per IP
 * address, so standbys close as soon as an owner cannot connect.
 */
export async function allocateStandbys({
  db,
  lease,
  standbyConnections,
  connectionManager,
}: Dependencies): Promise<void> {
  const standbys = standbyConnections.listAll();
  const failedIds = standbys
    .filter(({ status }) => ['offline', 'rejected'].includes(status.state))
    .map(({ row }) => row.id);
  await connectionManager.reconcileAccounts([
    ...(standbys.length > 0
      ? await releaseStandbys(db, lease.id, failedIds)
      : []),
    ...(await claimStandbys(db, lease.id, STANDBY_BATCH_SIZE)),
  ]);
}
