import {
  findRaidForAlarm,
  findServerForAlarm,
  UNNAMED_SERVER_NAME,
} from '@breachbell/domain';
import { makeAutoObservable, observableRef, reaction } from 'mobx';
import { SquadTask } from './SquadTask';
import type { SquadStore } from './SquadStore';
import type { ApiSchemas } from '../../services/api/apiTypes';
import type { BackendApi } from '../../services/api/BackendApi';
import type { BackendSocket } from '../../services/api/BackendSocket';
import type { Raid } from '../../types/raid';
import type { KnownServer } from '../../types/server';
import type { SquadRaid, SquadRaidMember } from '../../types/squad';
import type { ServerStore } from '../servers/ServerStore';
import type { Scheduler } from '@breachbell/companion';

interface Dependencies {
  scheduler: Scheduler;
  api: BackendApi;
  backend: BackendSocket;
  servers: ServerStore;
  squad: SquadStore;
}

/** The squad's recent raids, with what each member did about them. */
export class SquadRaidStore {
  raids: SquadRaid[] = [];
  /** Server ID to when its switch or snooze last kept a resend from ringing. */
  readonly silencedResendTimes = new Map<string, number>();
  private readonly fetchTask;

  constructor(private readonly dependencies: Dependencies) {
    this.fetchTask = new SquadTask(dependencies, () => this.fetchRaids());
    makeAutoObservable(this, { raids: observableRef });
  }

  /** Returns the function that stops the store. */
  start(): () => void {
    this.fetchTask.start('members', 'raids');
    return reaction(
      () => this.dependencies.squad.squad?.id,
      () => this.fetchTask.run(),
    );
  }

  /** Keys can differ: a member may know only a server's address or name. */
  findLocalServer({ gameServer }: SquadRaid): KnownServer | undefined {
    const name = gameServer.name || UNNAMED_SERVER_NAME;
    return findServerForAlarm(this.dependencies.servers.knownServers, {
      ...gameServer,
      name,
    });
  }

  /** Returns the squad raid that the last alarm of the local `raid` is in. */
  findSquadRaid({ serverId, lastAlarmAt }: Raid): SquadRaid | undefined {
    return findRaidForAlarm(
      this.raids.filter((raid) => this.findLocalServer(raid)?.id === serverId),
      lastAlarmAt,
      ({ closedAt }) => closedAt,
    );
  }

  getTeammates(raid: Raid): SquadRaidMember[] {
    const members = this.findSquadRaid(raid)?.members ?? [];
    return members.filter(({ isSelf }) => !isSelf);
  }

  /** Rings the member with `memberId`, or else all who have not responded. */
  resendAlert({ id }: SquadRaid, memberId?: string): Promise<void> {
    const { api } = this.dependencies;
    return this.refreshAfter(
      memberId ? api.resendAlertToMember(id, memberId) : api.resendAlert(id),
    );
  }

  recordSilencedResend(serverId: string): void {
    const { scheduler } = this.dependencies;
    this.silencedResendTimes.set(serverId, scheduler.getTime());
  }

  saveReport(
    { id }: Pick<SquadRaid, 'id'>,
    report: ApiSchemas['RaidReport'],
  ): Promise<void> {
    return this.refreshAfter(this.dependencies.api.saveRaidReport(id, report));
  }

  private async refreshAfter(request: Promise<void>): Promise<void> {
    try {
      await request;
    } catch (error) {
      // A rejection can mean that the cached raids are outdated.
      void this.fetchTask.run();
      throw error;
    }
    await this.fetchTask.run();
  }

  private async fetchRaids(): Promise<void> {
    const { api, squad } = this.dependencies;
    this.setRaids(squad.squad ? (await api.listRaids()).raids : []);
  }

  private setRaids(raids: SquadRaid[]): void {
    const { clock } = this.dependencies.api;
    const convertTime = (time: number | null) =>
      time && clock.convertToLocalTime(time);
    this.raids = raids.map((raid) => ({
      ...raid,
      startedAt: clock.convertToLocalTime(raid.startedAt),
      lastAlarmAt: clock.convertToLocalTime(raid.lastAlarmAt),
      lastResendAt: convertTime(raid.lastResendAt),
      closedAt: convertTime(raid.closedAt),
      members: raid.members.map((member) => ({
        ...member,
        respondedAt: convertTime(member.respondedAt),
      })),
    }));
  }
}
