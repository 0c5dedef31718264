import { makeAutoObservable, reaction } from 'mobx';
import { z } from 'zod';
import { squadSchema } from '../../types/squad';
import { SquadTask } from './SquadTask';
import type { ApiSchemas } from '../../services/api/apiTypes';
import type { BackendApi } from '../../services/api/BackendApi';
import type { BackendSocket } from '../../services/api/BackendSocket';
import type { RecordStorage } from '../../services/storage/RecordStorage';
import type { Squad } from '../../types/squad';
import type { ServerStore } from '../servers/ServerStore';
import type { SessionStore } from '../session/SessionStore';
import type { Scheduler } from '@breachbell/companion';

interface Dependencies {
  storage: RecordStorage;
  scheduler: Scheduler;
  api: BackendApi;
  backend: BackendSocket;
  session: SessionStore;
  servers: ServerStore;
}

export function openSquadRecord(storage: RecordStorage) {
  return storage.openRecord('squad', squadSchema.nullable(), null);
}

/** A cache of the player's squad. The backend announces each change. */
export class SquadStore {
  private readonly squadRecord;
  private readonly removalRecord;
  private readonly fetchTask;
  /** Counts the player's own changes, which outdate a fetch in progress. */
  private changeCount = 0;
  /** The squad that the player is leaving, which is not a removal. */
  private leftSquadId: string | undefined;

  constructor(private readonly dependencies: Dependencies) {
    const { storage } = dependencies;
    this.squadRecord = openSquadRecord(storage);
    this.removalRecord = storage.openRecord(
      'removedSquadName',
      z.string().nullable(),
      null,
    );
    this.fetchTask = new SquadTask(dependencies, () => this.fetchSquad());
    makeAutoObservable<this, 'changeCount' | 'leftSquadId'>(this, {
      changeCount: false,
      leftSquadId: false,
    });
  }

  /** Returns the function that stops the store. */
  start(): () => void {
    this.fetchTask.start('members');
    return reaction(
      () => this.dependencies.session.isMergePending,
      () => this.fetchTask.run(),
    );
  }

  get squad(): Squad | null {
    return this.squadRecord.value;
  }

  /** The squad that removed the player, until the notice is dismissed. */
  get removedSquadName(): string | null {
    return this.removalRecord.value;
  }

  dismissRemoval(): void {
    this.removalRecord.set(null);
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
    this.applyOwnChange(await this.dependencies.api.createSquad(input));
  }

  async joinSquad(input: ApiSchemas['MemberInput']): Promise<void> {
    this.applyOwnChange(await this.dependencies.api.joinSquad(input));
  }

  async updateOwnMember(changes: ApiSchemas['MemberChanges']): Promise<void> {
    this.applyOwnChange(await this.dependencies.api.updateOwnMember(changes));
  }

  async leaveSquad(): Promise<void> {
    const ownMember = this.squad?.members.find(({ isSelf }) => isSelf);
    if (!ownMember) {
      return;
    }
    this.leftSquadId = this.squad?.id;
    try {
      await this.dependencies.api.removeMember(ownMember.memberId);
      this.forgetSquad();
    } finally {
      this.leftSquadId = undefined;
    }
  }

  /** Drops the cached squad without a removal notice. */
  forgetSquad(): void {
    this.applyOwnChange(null);
  }

  /** The backend also replaces the invite code. */
  async removeMember(memberId: string): Promise<void> {
    await this.dependencies.api.removeMember(memberId);
    await this.fetchTask.run();
  }

  async replaceInviteCode(): Promise<Squad> {
    const squad = await this.dependencies.api.replaceInviteCode();
    this.applyOwnChange(squad);
    return squad;
  }

  private applyOwnChange(squad: Squad | null): void {
    this.changeCount += 1;
    this.setSquad(squad);
  }

  private setSquad(squad: Squad | null): void {
    this.squadRecord.set(squad);
    if (squad && this.removedSquadName !== null) {
      this.dismissRemoval();
    }
  }

  private async fetchSquad(): Promise<void> {
    const { changeCount } = this;
    const { isMergePending } = this.dependencies.session;
    const { squad } = await this.dependencies.api.getSquad();
    if (changeCount !== this.changeCount) {
      return this.fetchSquad();
    }
    // Until the merge, the membership belongs to the player's previous account.
    if (!squad && isMergePending) {
      return;
    }
    if (!squad && this.squad && this.squad.id !== this.leftSquadId) {
      this.removalRecord.set(this.squad.name);
    }
    this.setSquad(squad);
  }
}
