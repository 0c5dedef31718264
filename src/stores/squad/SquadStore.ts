import { getGameServerKey, RAID_GAP_MS } from '@breachbell/domain';
import { makeAutoObservable, observableRef } from 'mobx';
import { z } from 'zod';
import { Timer } from '../../services/time/Timer';
import { squadMarkerSchema, squadSchema } from '../../types/squad';
import { coalesceCalls } from '../../utils/coalesceCalls';
import { SECOND_MS } from '../../utils/durations';
import type { ApiSchemas, ServerPayloads } from '../../services/api/apiTypes';
import type { BackendApi } from '../../services/api/BackendApi';
import type { BackendSocket } from '../../services/api/BackendSocket';
import type { RecordStorage } from '../../services/storage/RecordStorage';
import type { Raid } from '../../types/raid';
import type { Server } from '../../types/server';
import type { Squad, SquadMarker, SquadRaid } from '../../types/squad';
import type { ServerStore } from '../servers/ServerStore';
import type { Scheduler } from '@breachbell/companion';

const RETRY_DELAY_MS = 10 * SECOND_MS;

type SquadChange = ServerPayloads['squad']['change'];

interface Dependencies {
  storage: RecordStorage;
  scheduler: Scheduler;
  api: BackendApi;
  backend: BackendSocket;
  servers: ServerStore;
}

/** A cache of the squad's data. The backend announces each change. */
export class SquadStore {
  private raids: SquadRaid[] = [];
  private readonly squadRecord;
  private readonly markerRecord;
  private readonly retryTimer;
  private readonly fetchers: Record<SquadChange, () => Promise<void>> = {
    members: coalesceCalls(() => this.fetchSquad()),
    raids: coalesceCalls(() => this.fetchRaids()),
    markers: coalesceCalls(() => this.fetchMarkers()),
  };

  constructor(private readonly dependencies: Dependencies) {
    const { storage, scheduler } = dependencies;
    this.squadRecord = storage.openRecord(
      'squad',
      squadSchema.nullable(),
      null,
    );
    this.markerRecord = storage.createRecord(
      'squadMarkers',
      z.array(squadMarkerSchema),
      [],
    );
    this.retryTimer = new Timer(scheduler);
    makeAutoObservable<this, 'raids' | 'fetchers'>(this, {
      raids: observableRef,
      fetchers: false,
    });
  }

  start(): void {
    const { backend } = this.dependencies;
    backend.socket.on('connect', () => this.refreshData('members'));
    backend.socket.on('disconnect', () => this.retryTimer.cancel());
    backend.socket.on('squad', ({ change }) => this.refreshData(change));
  }

  get squad(): Squad | null {
    return this.squadRecord.value;
  }

  loadMarkers(): Promise<void> {
    return this.markerRecord.load();
  }

  /** Returns the markers that other members share on `server`. */
  getMarkers(server: Server): SquadMarker[] {
    const gameServerKey = getGameServerKey(server);
    return this.markerRecord.value.filter(
      (marker) => marker.gameServerKey === gameServerKey,
    );
  }

  /** Returns the latest squad raid that overlaps the local `raid`. */
  findSquadRaid(raid: Raid): SquadRaid | undefined {
    const server = this.dependencies.servers.findKnownServer(raid.serverId);
    const gameServerKey = server && getGameServerKey(server);
    return this.raids.find(
      (squadRaid) =>
        squadRaid.gameServerKey === gameServerKey &&
        squadRaid.startedAt < raid.lastAlarmAt + RAID_GAP_MS &&
        squadRaid.lastAlarmAt > raid.startedAt - RAID_GAP_MS,
    );
  }

  shareServersExcept(privateServerIds: readonly string[]): void {
    const { servers } = this.dependencies;
    for (const { id } of servers.listedServers) {
      servers.updateAndUploadServer(id, {
        isShared: !privateServerIds.includes(id),
      });
    }
  }

  async createSquad(input: ApiSchemas['SquadInput']): Promise<void> {
    this.squadRecord.set(await this.dependencies.api.createSquad(input));
  }

  async joinSquad(input: ApiSchemas['MemberInput']): Promise<void> {
    this.squadRecord.set(await this.dependencies.api.joinSquad(input));
    await this.refreshData('members');
  }

  async leaveSquad(): Promise<void> {
    const ownMember = this.squad?.members.find(({ isSelf }) => isSelf);
    if (ownMember) {
      await this.removeMember(ownMember.memberId);
    }
  }

  /** The backend also replaces the invite code, unless the member left. */
  async removeMember(memberId: string): Promise<void> {
    await this.dependencies.api.removeMember(memberId);
    await this.refreshData('members');
  }

  async replaceInviteCode(): Promise<Squad> {
    const squad = await this.dependencies.api.replaceInviteCode();
    this.squadRecord.set(squad);
    return squad;
  }

  async resendAlert(squadRaid: SquadRaid): Promise<void> {
    await this.dependencies.api.resendAlert(squadRaid.id);
    await this.refreshData('raids');
  }

  /** Never rejects: the cache stays in use, and the fetch is retried. */
  private async refreshData(change: SquadChange): Promise<void> {
    try {
      await this.fetchers[change]();
    } catch {
      if (this.dependencies.backend.status === 'connected') {
        this.retryTimer.start(RETRY_DELAY_MS, () =>
          this.refreshData('members'),
        );
      }
    }
  }

  private async fetchSquad(): Promise<void> {
    const { squad } = await this.dependencies.api.getSquad();
    this.squadRecord.set(squad);
    await Promise.all([this.fetchers.raids(), this.fetchers.markers()]);
  }

  private async fetchMarkers(): Promise<void> {
    const { api } = this.dependencies;
    const markers = this.squad ? (await api.listSquadMarkers()).markers : [];
    this.markerRecord.set(markers);
  }

  private async fetchRaids(): Promise<void> {
    const { api } = this.dependencies;
    this.setRaids(this.squad ? (await api.listRaids()).raids : []);
  }

  private setRaids(raids: SquadRaid[]): void {
    const { clock } = this.dependencies.api;
    const convertTime = (time: number | null) =>
      time && clock.convertToLocalTime(time);
    this.raids = raids
      .map((raid) => ({
        ...raid,
        startedAt: clock.convertToLocalTime(raid.startedAt),
        lastAlarmAt: clock.convertToLocalTime(raid.lastAlarmAt),
        lastResendAt: convertTime(raid.lastResendAt),
        members: raid.members.map((member) => ({
          ...member,
          respondedAt: convertTime(member.respondedAt),
        })),
      }))
      .sort((first, second) => second.startedAt - first.startedAt);
  }
}
