import { reaction } from 'mobx';
import { isServerSnoozed } from '../../services/alerts/snooze';
import { Timer } from '../../services/time/Timer';
import { MINUTE_MS, SECOND_MS } from '../../utils/durations';
import type { PresenceChecker } from './PresenceChecker';
import type { ServerStore } from './ServerStore';
import type { Scheduler } from '@breachbell/companion';

const CHECK_INTERVAL_MS = MINUTE_MS;
/** Each check extends the snooze by this, so it ends if the checks stop. */
const EXTENSION_MS = CHECK_INTERVAL_MS + 15 * SECOND_MS;

interface Dependencies {
  scheduler: Scheduler;
  servers: ServerStore;
  presence: PresenceChecker;
}

/** Starts and ends the snooze of a server's alarms on this phone. */
export class SnoozeMonitor {
  private readonly checkTimer;

  constructor(private readonly dependencies: Dependencies) {
    this.checkTimer = new Timer(dependencies.scheduler);
  }

  /** Returns the function that stops the monitor. */
  start(): () => void {
    const { presence } = this.dependencies;
    const disposeReaction = reaction(
      () =>
        this.getCheckedServerIds().filter(
          (id) => !presence.isUserReportedOnline(id),
        ),
      (serverIds) => serverIds.forEach((id) => this.endSnooze(id)),
      { fireImmediately: true },
    );
    return () => {
      disposeReaction();
      this.checkTimer.cancel();
    };
  }

  snoozeServer(serverId: string, durationMs: number): void {
    this.setSnooze(serverId, durationMs, false);
  }

  /** Resolves to `false`, without a snooze, unless the user is in the game. */
  async snoozeUntilLogoff(serverId: string): Promise<boolean> {
    const isOnline = await this.dependencies.presence.isUserOnline(serverId);
    if (isOnline) {
      this.setSnooze(serverId, EXTENSION_MS, true);
      this.scheduleCheck();
    }
    return isOnline;
  }

  endSnooze(serverId: string): void {
    this.dependencies.servers.updateKnownServer(serverId, {
      mutedUntil: null,
      isSnoozedUntilLogoff: false,
    });
  }

  private setSnooze(
    serverId: string,
    durationMs: number,
    isSnoozedUntilLogoff: boolean,
  ): void {
    const { servers, scheduler } = this.dependencies;
    const mutedUntil = scheduler.getTime() + durationMs;
    servers.updateKnownServer(serverId, { mutedUntil, isSnoozedUntilLogoff });
  }

  private getCheckedServerIds(): string[] {
    return this.dependencies.servers.listedServers
      .filter(({ isSnoozedUntilLogoff }) => isSnoozedUntilLogoff)
      .map(({ id }) => id);
  }

  private scheduleCheck(): void {
    if (!this.checkTimer.isRunning && this.getCheckedServerIds().length > 0) {
      this.checkTimer.start(CHECK_INTERVAL_MS, () => {
        this.getCheckedServerIds().forEach((id) => this.checkServer(id));
        this.scheduleCheck();
      });
    }
  }

  private async checkServer(serverId: string): Promise<void> {
    const { servers, presence, scheduler } = this.dependencies;
    const isOnline = await presence.isUserOnline(serverId);
    const server = servers.findServer(serverId);
    // The user may have ended or replaced the snooze during the request.
    if (!server?.isSnoozedUntilLogoff) {
      return;
    }
    if (isOnline && isServerSnoozed(server, scheduler.getTime())) {
      this.setSnooze(serverId, EXTENSION_MS, true);
    } else {
      this.endSnooze(serverId);
    }
  }
}
