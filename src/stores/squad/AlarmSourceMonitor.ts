import { gameServerSchema } from '@breachbell/companion';
import { findServerByIdentity, getGameServerKey } from '@breachbell/domain';
import { reaction } from 'mobx';
import { z } from 'zod';
import { Timer } from '../../services/time/Timer';
import { MINUTE_MS } from '../../utils/durations';
import { shortenName } from '../../utils/formatText';
import { isSourceWatched } from './alarmSourceRules';
import { showSquadNotice } from './showSquadNotice';
import type { SquadStatusStore } from './SquadStatusStore';
import type { SquadStore } from './SquadStore';
import type { BackendSocket } from '../../services/api/BackendSocket';
import type { RecordStorage } from '../../services/storage/RecordStorage';
import type { AlarmSource } from '../../types/squad';
import type { AlertStore } from '../alarms/AlertStore';
import type { ServerStore } from '../servers/ServerStore';
import type { GameServer, Scheduler } from '@breachbell/companion';

const MIN_UNWATCHED_DURATION_MS = 5 * MINUTE_MS;

const trackedServerSchema = gameServerSchema.extend({
  /** When this phone saw the last watcher go. `null` while there is one. */
  unwatchedSince: z.number().nullable(),
});

type TrackedServer = z.infer<typeof trackedServerSchema>;

interface Dependencies {
  storage: RecordStorage;
  scheduler: Scheduler;
  backend: BackendSocket;
  servers: ServerStore;
  alerts: AlertStore;
  squad: SquadStore;
  squadStatus: SquadStatusStore;
}

function getNotificationId(gameServer: GameServer): string {
  return `unwatched-${getGameServerKey(gameServer)}`;
}

/** Notifies once when a shared server has had no watcher for 5 minutes. */
export class AlarmSourceMonitor {
  /** A server leaves this list with its notification, until it is watched. */
  private readonly trackedServers;
  private readonly timer;

  constructor(private readonly dependencies: Dependencies) {
    const { storage, scheduler } = dependencies;
    this.trackedServers = storage.openRecord(
      'watchedSquadServers',
      z.array(trackedServerSchema),
      [],
    );
    this.timer = new Timer(scheduler);
  }

  /** Returns the function that stops the monitor. */
  start(): () => void {
    const { backend, squad, squadStatus } = this.dependencies;
    // The next fetch, after the connection is back, restarts the timer.
    backend.socket.on('disconnect', () => this.timer.cancel());
    const disposers = [
      reaction(
        () => squadStatus.alarmSources,
        (sources) => sources && this.trackSources(sources),
      ),
      reaction(
        () => squad.squad?.id,
        () => this.trackedServers.set([]),
      ),
      () => this.timer.cancel(),
    ];
    return () => disposers.forEach((dispose) => dispose());
  }

  private trackSources(sources: AlarmSource[]): void {
    const { scheduler, alerts } = this.dependencies;
    const watchedServers = sources
      .filter(isSourceWatched)
      .map(({ gameServer }) => ({ ...gameServer, unwatchedSince: null }));
    const previousServers = this.trackedServers.value;
    // This includes a server whose only watcher left or stopped sharing it.
    const unwatchedServers = previousServers
      .filter((server) => !findServerByIdentity(watchedServers, server))
      .map((server) => ({
        ...server,
        unwatchedSince: server.unwatchedSince ?? scheduler.getTime(),
      }));
    const recoveredServers = watchedServers.filter(
      (server) => !findServerByIdentity(previousServers, server),
    );
    if (recoveredServers.length > 0) {
      alerts.cancelNotifications(recoveredServers.map(getNotificationId));
    }
    this.trackedServers.set([...watchedServers, ...unwatchedServers]);
    this.reportDueServers();
  }

  private reportDueServers(): void {
    const currentTime = this.dependencies.scheduler.getTime();
    const getDelayMs = ({ unwatchedSince }: TrackedServer) =>
      (unwatchedSince ?? Infinity) + MIN_UNWATCHED_DURATION_MS - currentTime;
    const servers = this.trackedServers.value;
    servers
      .filter((server) => getDelayMs(server) <= 0)
      .forEach((server) => this.reportServer(server));
    this.trackedServers.set(servers.filter((server) => getDelayMs(server) > 0));
    const nextDelayMs = Math.min(...this.trackedServers.value.map(getDelayMs));
    if (nextDelayMs === Infinity) {
      this.timer.cancel();
    } else {
      this.timer.start(nextDelayMs, () => this.reportDueServers());
    }
  }

  private reportServer(gameServer: GameServer): void {
    // The player's own pairing either still watches it or reports its outage.
    if (
      !this.dependencies.servers.findPairedServer(gameServer)
        ?.isConnectionEnabled
    ) {
      showSquadNotice(this.dependencies, {
        id: getNotificationId(gameServer),
        title: `Nobody is watching ${shortenName(gameServer.name)}`,
        body: "A raid there won't ring the squad until a teammate's phone or the server is back.",
      });
    }
  }
}
