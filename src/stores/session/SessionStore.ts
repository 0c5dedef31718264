import { makeAutoObservable, observableRef } from 'mobx';
import {
  EMPTY_KEYCHAIN_DATA,
  KeychainRecord,
} from '../../services/storage/KeychainRecord';
import { backendSessionSchema } from '../../types/user';
import { removeById, updateById } from '../../utils/collections';
import { runDetached } from '../../utils/logError';
import type { AppServices } from '../../services/platform/AppServices';
import type { KeychainData } from '../../services/storage/KeychainRecord';
import type { BackendSession, CleanupRequest, User } from '../../types/user';

function createCleanupRequest(
  operation: Exclude<CleanupRequest['operation'], 'mergeAccount'>,
  session: BackendSession,
): CleanupRequest {
  return { operation, ...backendSessionSchema.parse(session) };
}

/** The users of this phone, their tokens, and the requests owed to backends. */
export class SessionStore {
  private data = EMPTY_KEYCHAIN_DATA;
  /** Not stored, so the next process deletes the accounts of these tokens. */
  private readonly reservedTokens = new Set<string>();
  private readonly keychain;

  constructor(
    services: Pick<AppServices, 'config' | 'secureStorage' | 'keyValueStorage'>,
  ) {
    this.keychain = new KeychainRecord(services);
    makeAutoObservable<this, 'data'>(this, { data: observableRef });
  }

  get user(): User | null {
    const { users, activeUserId } = this.data;
    return users.find(({ id }) => id === activeUserId) ?? null;
  }

  get signedOutUsers(): User[] {
    return this.data.users.filter((user) => user !== this.user);
  }

  get dueCleanupRequests(): CleanupRequest[] {
    return this.data.cleanupRequests.filter(
      ({ sessionToken }) => !this.reservedTokens.has(sessionToken),
    );
  }

  /** A player's data is erased here, and the backend has not confirmed its part. */
  get isDeletionPending(): boolean {
    return this.data.cleanupRequests.some(
      ({ operation }) => operation === 'deleteAccount',
    );
  }

  /** The backend has yet to move a squad membership to the active user. */
  get isMergePending(): boolean {
    return this.data.cleanupRequests.some(
      (request) =>
        request.operation === 'mergeAccount' &&
        request.targetSessionToken === this.user?.sessionToken,
    );
  }

  findSignedOutUser(platformId: string): User | undefined {
    return this.signedOutUsers.find((user) => user.platformId === platformId);
  }

  async loadUsers(): Promise<void> {
    this.setData(await this.keychain.readData());
  }

  /** `account` is deleted after `releaseAccount` or a restart, unless activated. */
  reserveAccount(account: BackendSession): void {
    this.reservedTokens.add(account.sessionToken);
    const cleanupRequests = [
      ...this.data.cleanupRequests,
      createCleanupRequest('discardAccount', account),
    ];
    runDetached('reserveAccount', this.saveData({ cleanupRequests }));
  }

  releaseAccount({ sessionToken }: BackendSession): void {
    this.reservedTokens.delete(sessionToken);
  }

  /** If `user` has a new app account, the previous one is deleted. */
  activateUser(user: User): Promise<void> {
    const { users, cleanupRequests } = this.data;
    const replacedAccounts = users.filter(
      ({ id, sessionToken }) =>
        id === user.id && sessionToken !== user.sessionToken,
    );
    this.releaseAccount(user);
    return this.saveDataOrRevert({
      users: [...removeById(users, user.id), user],
      activeUserId: user.id,
      cleanupRequests: [
        ...cleanupRequests.filter(
          ({ sessionToken }) => sessionToken !== user.sessionToken,
        ),
        ...replacedAccounts.map((account) =>
          createCleanupRequest('discardAccount', account),
        ),
      ],
    });
  }

  setCompanionToken(userId: string, companionToken: string): Promise<void> {
    const users = updateById(this.data.users, userId, { companionToken });
    return this.saveData({ users });
  }

  // One write, so that a crash cannot leave an active user without a webhook.
  deactivateUser(user: User): Promise<void> {
    const { users, cleanupRequests } = this.data;
    return this.saveDataOrRevert({
      users: updateById(users, user.id, { companionToken: null }),
      activeUserId: null,
      cleanupRequests: [
        ...cleanupRequests,
        createCleanupRequest('deletePushRoute', user),
      ],
    });
  }

  /** `target` takes over the squad membership, if both use one backend. */
  mergeUser(source: User, target: User): Promise<void> {
    const deletion = createCleanupRequest('discardAccount', source);
    const targetSessionToken = target.sessionToken;
    return this.removeUser(
      source,
      source.backendUrl === target.backendUrl
        ? { ...deletion, operation: 'mergeAccount', targetSessionToken }
        : deletion,
    );
  }

  deleteUser(user: User): Promise<void> {
    return this.removeUser(user, createCleanupRequest('deleteAccount', user));
  }

  removeCleanupRequest(request: CleanupRequest): Promise<void> {
    return this.saveData({
      cleanupRequests: this.data.cleanupRequests.filter(
        (other) => other !== request,
      ),
    });
  }

  private removeUser({ id }: User, request: CleanupRequest): Promise<void> {
    const { users, activeUserId, cleanupRequests } = this.data;
    return this.saveData({
      users: removeById(users, id),
      activeUserId: activeUserId === id ? null : activeUserId,
      cleanupRequests: [...cleanupRequests, request],
    });
  }

  private saveData(changes: Partial<KeychainData>): Promise<void> {
    this.setData({ ...this.data, ...changes });
    return this.keychain.writeData(this.data);
  }

  private async saveDataOrRevert(changes: Partial<KeychainData>) {
    const previousData = this.data;
    try {
      await this.saveData(changes);
    } catch (error) {
      this.setData(previousData);
      throw error;
    }
  }

  private setData(data: KeychainData): void {
    this.data = data;
  }
}
