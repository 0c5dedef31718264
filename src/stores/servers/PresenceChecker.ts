import { DUPLICATE_WINDOW_MS } from '@breachbell/domain';
import { SECOND_MS } from '../../utils/durations';
import type { ServerStore } from './ServerStore';
import type { ConnectionStore } from '../connections/ConnectionStore';
import type { TeamStore } from '../map/TeamStore';
import type { Scheduler, Team } from '@breachbell/companion';

/** An alarm can be waiting for the result. */
const TEAM_REQUEST_TIMEOUT_MS = 3 * SECOND_MS;

interface Dependencies {
  scheduler: Scheduler;
  servers: ServerStore;
  connections: ConnectionStore;
  teams: TeamStore;
}

/** Finds out who is in the game. An unknown state counts as not in the game. */
export class PresenceChecker {
  constructor(private readonly dependencies: Dependencies) {}

  canCheck(serverId: string): boolean {
    const { connections } = this.dependencies;
    return connections.liveServers.some(({ id }) => id === serverId);
  }

  async isUserOnline(serverId: string): Promise<boolean> {
    const server = this.dependencies.servers.findServer(serverId);
    return (await this.fetchMembers(serverId)).some(
      ({ platformId, isOnline }) =>
        isOnline && platformId === server?.platformId,
    );
  }

  async isAnyoneOnline(serverId: string): Promise<boolean> {
    return (await this.fetchMembers(serverId)).some(({ isOnline }) => isOnline);
  }

  /** Whether the stored team has shown the user online at `time` or later. */
  wasUserOnline(serverId: string, time: number): boolean {
    const currentTime = this.dependencies.scheduler.getTime();
    const lastSeenAt = this.findStoredUser(serverId)?.lastSeenAt ?? 0;
    // A time in the future was stored before the phone's clock was set back.
    return (
      lastSeenAt >= time - DUPLICATE_WINDOW_MS && lastSeenAt <= currentTime
    );
  }

  /** Whether a live connection last reported the user online. Observable. */
  isUserReportedOnline(serverId: string): boolean {
    return (
      this.canCheck(serverId) &&
      this.findStoredUser(serverId)?.isOnline === true
    );
  }

  private findStoredUser(serverId: string) {
    const { servers, teams } = this.dependencies;
    const platformId = servers.findServer(serverId)?.platformId ?? null;
    return teams.findMember(serverId, platformId);
  }

  /** Never rejects. Also updates the stored team. */
  private async fetchMembers(serverId: string): Promise<Team['members']> {
    const { scheduler, connections, teams } = this.dependencies;
    if (!this.canCheck(serverId)) {
      return [];
    }
    const team = await new Promise<Team | null>((resolve) => {
      const cancelTimer = scheduler.scheduleTimer(TEAM_REQUEST_TIMEOUT_MS, () =>
        resolve(null),
      );
      void connections
        .getConnection(serverId)
        .getTeam()
        .then(resolve, () => resolve(null))
        .finally(cancelTimer);
    });
    await teams.loadTeam(serverId);
    if (team) {
      teams.applyTeam(serverId, team);
    }
    return team?.members ?? [];
  }
}
