import {
  claimStandbys,
  releaseStandbys,
  replaceFailingOwners,
} from './standbyQueries';
import type { ConnectionIndex } from './ConnectionIndex';
import type { ConnectionManager } from './ConnectionManager';
import type { Lease } from './Lease';
import type { CoreServices } from '../coreServices';
import type { ConnectionStatus } from '@breachbell/companion';

export const STANDBY_CHECK_INTERVAL_MS = 500;
// Opening more at once would delay this process's own alarms.
const STANDBY_BATCH_SIZE = 200;

interface Dependencies extends Pick<CoreServices, 'db'> {
  lease: Lease;
  standbyConnections: ConnectionIndex;
  connectionManager: ConnectionManager;
}

/** Promotes or closes this process's standbys after failed connections. */
async function handleFailures({
  db,
  lease,
  standbyConnections,
  connectionManager,
}: Dependencies): Promise<void> {
  const standbys = standbyConnections.listAll();
  if (standbys.length === 0) {
    return;
  }
  const listIds = (...states: ConnectionStatus['state'][]) =>
    standbys
      .filter(({ status }) => states.includes(status.state))
      .map(({ row }) => row.id);
  const accountIds = await replaceFailingOwners(db, lease.id, listIds('live'));
  accountIds.forEach((id) => connectionManager.announceChange(id));
  await connectionManager.reconcileAccounts(
    await releaseStandbys(db, lease.id, listIds('offline', 'rejected')),
  );
}

/**
 * Opens a second socket for the connections of other processes, so that their
 * crash leaves no device unwatched. A game server accepts few connections per IP
 * address, so standbys close as soon as another player's owner cannot connect.
 */
export async function allocateStandbys(
  dependencies: Dependencies,
): Promise<void> {
  const { db, lease, connectionManager } = dependencies;
  await handleFailures(dependencies);
  await connectionManager.reconcileAccounts(
    await claimStandbys(db, lease.id, STANDBY_BATCH_SIZE),
  );
}
