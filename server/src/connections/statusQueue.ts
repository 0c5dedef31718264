import { BatchQueue } from '../utils/BatchQueue';
import { saveStatuses, type StatusChange } from './leaseQueries';
import { listIdsAtAddressLimit } from './queries';
import type { ConnectionIndex } from './ConnectionIndex';
import type { Lease } from './Lease';
import type { CoreServices } from '../coreServices';
import type { SquadStatusPublisher } from '../squads/SquadStatusPublisher';

interface StatusDependencies extends Pick<CoreServices, 'db' | 'logger'> {
  lease: Lease;
  heldConnections: ConnectionIndex;
  squadStatus: SquadStatusPublisher;
}

/** A game server closes a connection over its limit without giving a reason. */
async function reportAddressLimits(
  { db, heldConnections }: StatusDependencies,
  changes: StatusChange[],
): Promise<void> {
  const failedIds = changes
    .filter(
      ({ status }) =>
        status.state === 'offline' && status.failedAttemptCount > 0,
    )
    .map(({ id }) => id);
  if (failedIds.length === 0) {
    return;
  }
  const limitedIds = new Set(await listIdsAtAddressLimit(db, failedIds));
  for (const id of failedIds) {
    heldConnections
      .findById(id)
      ?.forwarder.setAtConnectionLimit(limitedIds.has(id));
  }
}

/** Stores the status changes of this process's connections in batches. */
export function createStatusQueue(dependencies: StatusDependencies) {
  const { db, logger, lease, squadStatus } = dependencies;
  return new BatchQueue<StatusChange>('statuses', logger, async (changes) => {
    const accountIds = await saveStatuses(db, lease.id, changes);
    accountIds.forEach((accountId) => squadStatus.announceChange(accountId));
    await reportAddressLimits(dependencies, changes);
  });
}
