import { compareStructural, reaction } from 'mobx';
import { z } from 'zod';
import { describeProblem } from '../../services/connections/describeStatus';
import { isGameRejection } from './decideConnection';
import type { ConnectionStore } from './ConnectionStore';
import type { BackendSocket } from '../../services/api/BackendSocket';
import type { AppServices } from '../../services/platform/AppServices';
import type { RecordStorage } from '../../services/storage/RecordStorage';
import type { AlertStore } from '../alarms/AlertStore';
import type { ServerStore } from '../servers/ServerStore';
import type { CompanionStore } from '../session/CompanionStore';
import type { RejectionReason } from '@breachbell/companion';

interface Rejection {
  /** Rejections that one action resolves share an ID, and so a notification. */
  notificationId: string;
  reason: RejectionReason;
  serverId: string | null;
}

interface Dependencies {
  storage: RecordStorage;
  services: Pick<AppServices, 'scheduler' | 'system'>;
  backend: BackendSocket;
  companion: CompanionStore;
  servers: ServerStore;
  connections: ConnectionStore;
  alerts: AlertStore;
}

function createRejection(
  reason: RejectionReason,
  serverId: string | null,
): Rejection {
  const scope = isGameRejection(reason) ? serverId : 'account';
  return { notificationId: `${reason}-${scope}`, reason, serverId };
}

/** Notifies at once when alerts have stopped until the player acts. */
export class RejectionMonitor {
  /** Stored, so that a restart does not repeat the notifications. */
  private readonly notifiedIds;

  constructor(private readonly dependencies: Dependencies) {
    this.notifiedIds = dependencies.storage.openRecord(
      'notifiedRejections',
      z.array(z.string()),
      [],
    );
  }

  /** Returns the function that stops the monitor. */
  start(): () => void {
    return reaction(
      () => this.getRejections(),
      (rejections) => this.updateNotifications(rejections),
      { equals: compareStructural, fireImmediately: true },
    );
  }

  private getRejections(): Rejection[] {
    const { servers, connections, companion, backend } = this.dependencies;
    const rejections = servers.pairedServers.flatMap((server) => {
      const { status, problems } = connections.getSummary(server);
      // A rejection must not notify again each time the network returns.
      const problem = problems.find(({ reason }) => reason !== 'noNetwork');
      const isFailing =
        status.state === 'rejected' || status.state === 'offline';
      return problem?.state === 'rejected' && isFailing && server.alarmsEnabled
        ? [createRejection(problem.reason, server.id)]
        : [];
    });
    if (companion.rejection) {
      rejections.push(createRejection(companion.rejection, null));
    }
    if (backend.status === 'rejected') {
      rejections.push(createRejection('sessionRefused', null));
    }
    return rejections;
  }

  private updateNotifications(rejections: Rejection[]): void {
    const currentIds = rejections.map(({ notificationId }) => notificationId);
    const notifiedIds = new Set(this.notifiedIds.value);
    const resolvedIds = [...notifiedIds].filter(
      (id) => !currentIds.includes(id),
    );
    if (resolvedIds.length > 0) {
      this.dependencies.alerts.cancelNotifications(resolvedIds);
    }
    for (const rejection of rejections) {
      if (!notifiedIds.has(rejection.notificationId)) {
        notifiedIds.add(rejection.notificationId);
        this.notifyOfRejection(rejection);
      }
    }
    this.notifiedIds.set(currentIds);
  }

  private notifyOfRejection({ notificationId, reason, serverId }: Rejection) {
    const { alerts, servers, companion, services } = this.dependencies;
    const currentTime = services.scheduler.getTime();
    const { title, message } = describeProblem(reason, companion.lockedUntil, {
      currentTime,
      uses24HourClock: services.system.uses24HourClock(),
    });
    alerts.showAlert(
      {
        id: notificationId,
        title,
        body: message,
        subtitle: serverId ? servers.findServer(serverId)?.name : undefined,
        timestamp: currentTime,
        target: serverId ? { type: 'server', serverId } : { type: 'servers' },
      },
      { eventType: 'connection', priority: 'normal', alarmsEnabled: true },
    );
  }
}
