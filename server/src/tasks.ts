import {
  allocateStandbys,
  STANDBY_CHECK_INTERVAL_MS,
} from './connections/allocateStandbys';
import { LEASE_CHECK_INTERVAL_MS } from './connections/Lease';
import { listLocalAccountIds } from './realtime/phones';
import { applyRetention } from './retention';
import { startPeriodicTask, type PeriodicTask } from './utils/periodicTask';
import type { Services } from './services';

const REFRESHES_PER_LEASE = 3;
const FAST_RESEND_INTERVAL_MS = 2_000;
const SLOW_RESEND_INTERVAL_MS = 30_000;
const RETENTION_INTERVAL_MS = 10 * 60_000;

function listTasks(services: Services): PeriodicTask[] {
  const { config, io, connectionManager, eventDelivery, shareWorker, watches } =
    services;
  const refreshIntervalMs = config.LEASE_DURATION_MS / REFRESHES_PER_LEASE;
  return [
    {
      name: 'checkLeases',
      intervalMs: LEASE_CHECK_INTERVAL_MS,
      run: () => services.lease.checkLeases(),
    },
    {
      name: 'reconcileConnections',
      intervalMs: refreshIntervalMs,
      run: () => connectionManager.reconcileAll(),
    },
    {
      name: 'allocateStandbys',
      intervalMs: STANDBY_CHECK_INTERVAL_MS,
      run: () => allocateStandbys(services),
    },
    {
      name: 'refreshWatches',
      intervalMs: refreshIntervalMs,
      run: () => watches.refreshWatches(),
    },
    {
      name: 'resendRecentEvents',
      intervalMs: FAST_RESEND_INTERVAL_MS,
      run: () => eventDelivery.resendRecentEvents(),
    },
    {
      name: 'resendAllEvents',
      intervalMs: SLOW_RESEND_INTERVAL_MS,
      run: () => eventDelivery.sendPendingEvents(listLocalAccountIds(io)),
    },
    // Finds the outbox rows of a process that crashed before sharing them.
    {
      name: 'shareAlarms',
      intervalMs: FAST_RESEND_INTERVAL_MS,
      run: () => shareWorker.processOutbox(),
    },
    ...services.squadStatus.tasks,
    ...services.forwarder.tasks,
    {
      name: 'applyRetention',
      intervalMs: RETENTION_INTERVAL_MS,
      run: () => applyRetention(services),
    },
  ];
}

/** Starts the periodic tasks, and returns a function that stops them. */
export function startTasks(services: Services): () => Promise<void> {
  const stopFunctions = listTasks(services).map((task) =>
    startPeriodicTask(task, services.logger),
  );
  return async () => {
    await Promise.all(stopFunctions.map((stopTask) => stopTask()));
  };
}
