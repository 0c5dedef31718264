import { compareStructural, reaction } from 'mobx';
import { z } from 'zod';
import { MINUTE_MS } from '../../utils/durations';
import { formatDuration } from '../../utils/formatTime';
import type { ConnectionStore } from './ConnectionStore';
import type { RecordStorage } from '../../services/storage/RecordStorage';
import type { AlertStore } from '../alarms/AlertStore';
import type { EventReporter } from '../alarms/EventReporter';
import type { HistoryStore } from '../alarms/HistoryStore';
import type { ServerStore } from '../servers/ServerStore';
import type { PhoneStore } from '../session/PhoneStore';
import type { CancelTimer, Scheduler } from '@breachbell/companion';

const MIN_OUTAGE_DURATION_MS = 2 * MINUTE_MS;

const OUTAGE_MESSAGES = {
  noNetwork: 'This phone has no internet connection',
  backendUnreachable: "Breachbell's service isn't answering",
  companionUnreachable: "Facepunch's Rust+ service isn't answering",
  addressNotAllowed: "Breachbell's service may not connect to its address",
  connectionLimit: "It takes no more players through Breachbell's service",
  gameServerUnreachable: "The game server isn't answering",
};

const reportedOutageSchema = z.object({
  serverId: z.string(),
  eventId: z.string(),
  startedAt: z.number(),
});

type ReportedOutage = z.infer<typeof reportedOutageSchema>;

interface Dependencies {
  storage: RecordStorage;
  scheduler: Scheduler;
  phone: PhoneStore;
  servers: ServerStore;
  connections: ConnectionStore;
  history: HistoryStore;
  alerts: AlertStore;
  eventReporter: EventReporter;
}

/** Reports a long outage once, and adds its duration when it ends. */
export class OutageMonitor {
  private readonly reportedOutages;
  private readonly pendingReports = new Map<string, CancelTimer>();

  constructor(private readonly dependencies: Dependencies) {
    this.reportedOutages = dependencies.storage.openRecord(
      'reportedOutages',
      z.array(reportedOutageSchema),
      [],
    );
  }

  /** Returns the function that stops the monitor. */
  start(): () => void {
    const { phone } = this.dependencies;
    const disposeReaction = reaction(
      () => ({
        serverIds: this.getRetryingServerIds(),
        isSuspended: phone.isSuspended,
      }),
      ({ serverIds, isSuspended }) => {
        this.endOutagesExcept(serverIds);
        // A suspended app makes no attempts, and its timers fire on resuming.
        this.updatePendingReports(isSuspended ? [] : serverIds);
      },
      { equals: compareStructural, fireImmediately: true },
    );
    return () => {
      disposeReaction();
      this.pendingReports.forEach((cancelTimer) => cancelTimer());
    };
  }

  // `connecting` counts, because a change of route does not end an outage.
  private getRetryingServerIds(): string[] {
    const { servers, connections } = this.dependencies;
    return servers.pairedServers
      .filter((server) =>
        ['offline', 'connecting'].includes(connections.getStatus(server).state),
      )
      .map(({ id }) => id);
  }

  private updatePendingReports(serverIds: string[]): void {
    for (const [serverId, cancelTimer] of this.pendingReports) {
      if (!serverIds.includes(serverId)) {
        cancelTimer();
        this.pendingReports.delete(serverId);
      }
    }
    serverIds.forEach((serverId) => this.scheduleReport(serverId));
  }

  private endOutagesExcept(serverIds: string[]): void {
    this.reportedOutages.value
      .filter(({ serverId }) => !serverIds.includes(serverId))
      .forEach((outage) => this.endOutage(outage));
  }

  private scheduleReport(serverId: string): void {
    const { scheduler } = this.dependencies;
    const isKnown =
      this.pendingReports.has(serverId) ||
      this.reportedOutages.value.some((item) => item.serverId === serverId);
    if (!isKnown) {
      const startedAt = scheduler.getTime();
      const cancelTimer = scheduler.scheduleTimer(MIN_OUTAGE_DURATION_MS, () =>
        this.reportOutage(serverId, startedAt),
      );
      this.pendingReports.set(serverId, cancelTimer);
    }
  }

  private reportOutage(serverId: string, startedAt: number): void {
    const { servers, connections, eventReporter } = this.dependencies;
    const server = servers.findServer(serverId);
    const status = server && connections.getStatus(server);
    const reason =
      status?.state === 'offline' ? status.reason : 'gameServerUnreachable';
    const eventId = eventReporter.reportEvent({
      type: 'connection',
      serverId,
      title: 'Server went offline',
      message: OUTAGE_MESSAGES[reason],
    });
    this.reportedOutages.update((outages) => [
      ...outages,
      { serverId, eventId, startedAt },
    ]);
  }

  private endOutage(outage: ReportedOutage): void {
    const { scheduler, connections, history, alerts } = this.dependencies;
    const { serverId, eventId, startedAt } = outage;
    this.reportedOutages.update((outages) =>
      outages.filter((other) => other !== outage),
    );
    alerts.cancelNotifications([eventId]);
    if (connections.liveServers.some(({ id }) => id === serverId)) {
      const duration = formatDuration(scheduler.getTime() - startedAt);
      const message = `Back after ${duration}`;
      history.updateEvent(serverId, eventId, { message });
    }
  }
}
