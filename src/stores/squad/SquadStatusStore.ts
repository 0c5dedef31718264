import { findServerForAlarm } from '@breachbell/domain';
import { makeAutoObservable, observableRef, reaction } from 'mobx';
import { SquadTask } from './SquadTask';
import type { SquadStore } from './SquadStore';
import type { BackendApi } from '../../services/api/BackendApi';
import type { BackendSocket } from '../../services/api/BackendSocket';
import type { AlarmSource, MemberStatus, SquadStatus } from '../../types/squad';
import type { SessionStore } from '../session/SessionStore';
import type { GameServer, Scheduler } from '@breachbell/companion';

interface Dependencies {
  scheduler: Scheduler;
  api: BackendApi;
  backend: BackendSocket;
  session: SessionStore;
  squad: SquadStore;
}

/** Whose phone would ring, and who watches each shared server. */
export class SquadStatusStore {
  /** When the backend was last known to report the current values. */
  updatedAt: number | null = null;
  private status: SquadStatus | null = null;
  private readonly fetchTask;

  constructor(private readonly dependencies: Dependencies) {
    this.fetchTask = new SquadTask(dependencies, () => this.fetchStatus());
    makeAutoObservable<this, 'status'>(this, { status: observableRef });
  }

  /** Returns the function that stops the store. */
  start(): () => void {
    const { backend, squad } = this.dependencies;
    this.fetchTask.start('members', 'status');
    backend.socket.on('disconnect', () => this.setStatus(this.status));
    return reaction(
      () => squad.squad?.id,
      () => {
        this.setStatus(null);
        this.refreshStatus();
      },
    );
  }

  /** `null` without a squad, and until the backend has answered. */
  get members(): MemberStatus[] | null {
    return this.status?.members ?? null;
  }

  /** One per shared game server. `null` whenever `members` is. */
  get alarmSources(): AlarmSource[] | null {
    return this.status?.alarmSources ?? null;
  }

  /** The game servers that another member shares. */
  get teammateSources(): AlarmSource[] {
    return (this.alarmSources ?? []).filter(({ members }) =>
      members.some(({ isSelf }) => !isSelf),
    );
  }

  get hasTeammateWebhook(): boolean {
    return (this.members ?? []).some(
      ({ isSelf, hasSharedWebhook }) => hasSharedWebhook && !isSelf,
    );
  }

  findTeammateSource(server: GameServer): AlarmSource | undefined {
    return this.teammateSources.find(({ gameServer }) =>
      findServerForAlarm([server], gameServer),
    );
  }

  /** The backend does not announce the end of a device's timed mute. */
  refreshStatus(): void {
    void this.fetchTask.run();
  }

  private async fetchStatus(): Promise<void> {
    const { api, session, squad } = this.dependencies;
    const squadId = squad.squad?.id;
    if (!squadId) {
      return;
    }
    const { members, alarmSources } = await api.getSquadStatus();
    const isMembershipPending = session.isMergePending && members.length === 0;
    if (squad.squad?.id === squadId && !isMembershipPending) {
      this.setStatus({
        alarmSources,
        members: members.map(({ lastContactAt, ...member }) => ({
          ...member,
          lastContactAt:
            lastContactAt && api.clock.convertToLocalTime(lastContactAt),
        })),
      });
    }
  }

  private setStatus(status: SquadStatus | null): void {
    this.status = status;
    this.updatedAt = status && this.dependencies.scheduler.getTime();
  }
}
