import { makeAutoObservable, observableRef } from 'mobx';
import { v4 as createUuid } from 'uuid';
import { BackendApi, createSession } from '../../services/api/BackendApi';
import { convertToBackendError } from '../../services/api/BackendError';
import {
  EMPTY_KEYCHAIN_DATA,
  KeychainRecord,
  removeAllUsers,
} from '../../services/storage/KeychainRecord';
import { Timer } from '../../services/time/Timer';
import { coalesceCalls } from '../../utils/coalesceCalls';
import { removeById, updateById } from '../../utils/collections';
import { SECOND_MS } from '../../utils/durations';
import { runDetached } from '../../utils/logError';
import type { AppServices } from '../../services/platform/AppServices';
import type {
  CleanupRequest,
  KeychainData,
} from '../../services/storage/KeychainRecord';
import type { AppAccount, GameLogin, User } from '../../types/user';

const CLEANUP_RETRY_DELAY_MS = 30 * SECOND_MS;

/** The users of this phone and their tokens. */
export class SessionStore {
  private data = EMPTY_KEYCHAIN_DATA;
  /** Created for a sign-in that has not completed. */
  private pendingAccount: AppAccount | null = null;
  private readonly keychain;
  private readonly cleanupTimer;
  private readonly runCleanup = coalesceCalls(() => this.sendCleanupRequests());

  constructor(private readonly services: AppServices) {
    this.keychain = new KeychainRecord(services);
    this.cleanupTimer = new Timer(services.scheduler);
    makeAutoObservable<this, 'services' | 'data'>(this, {
      services: false,
      data: observableRef,
    });
  }

  get user(): User | null {
    const { users, activeUserId } = this.data;
    return users.find(({ id }) => id === activeUserId) ?? null;
  }

  /** The phone is erased, and the backend has not confirmed its part. */
  get isDeletionPending(): boolean {
    const { users, cleanupRequests } = this.data;
    return users.length === 0 && cleanupRequests.length > 0;
  }

  findUser(platformId: string): User | undefined {
    return this.data.users.find((user) => user.platformId === platformId);
  }

  async loadUsers(): Promise<void> {
    this.setData(await this.keychain.readData());
    this.startCleanup();
  }

  /** Creates the app account for the next `takeAccount`, once. */
  async prepareAccount(): Promise<AppAccount> {
    const account = this.pendingAccount ?? (await createSession(this.services));
    this.setPendingAccount(account);
    return account;
  }

  /** Returns a new app account, which leaving Sign-in no longer discards. */
  async takeAccount(): Promise<AppAccount> {
    const account = await this.prepareAccount();
    this.setPendingAccount(null);
    return account;
  }

  discardPendingAccount(): void {
    if (this.pendingAccount) {
      const api = new BackendApi(
        this.services,
        this.pendingAccount.sessionToken,
      );
      // The account is empty, so the backend's retention suffices on a failure.
      runDetached('deleteAccount', api.deleteAccount());
      this.pendingAccount = null;
    }
  }

  async createUser(): Promise<User> {
    return {
      ...(await this.takeAccount()),
      id: createUuid(),
      platformId: null,
      companionToken: null,
      createdAt: this.services.scheduler.getTime(),
    };
  }

  async activateUser(user: User, login: GameLogin | null): Promise<void> {
    const { users, cleanupRequests } = this.data;
    const otherRequests = cleanupRequests.filter(
      ({ sessionToken }) => sessionToken !== user.sessionToken,
    );
    this.discardPendingAccount();
    await this.saveDataOrRevert({
      users: [...removeById(users, user.id), { ...user, ...login }],
      activeUserId: user.id,
      cleanupRequests: otherRequests,
    });
    // A route deletion in flight would stop the connections that start next.
    if (otherRequests.length < cleanupRequests.length) {
      await this.runCleanup();
    }
  }

  setCompanionToken(userId: string, companionToken: string): Promise<void> {
    const users = updateById(this.data.users, userId, { companionToken });
    return this.saveData({ users });
  }

  // One write, so that a crash cannot leave an active user without a route.
  async deactivateUser({ id, sessionToken }: User): Promise<void> {
    const { users, cleanupRequests } = this.data;
    await this.saveDataOrRevert({
      users: updateById(users, id, { companionToken: null }),
      activeUserId: null,
      cleanupRequests: [
        ...cleanupRequests,
        { operation: 'deletePushRoute', sessionToken },
      ],
    });
    this.startCleanup();
  }

  async deleteUser({ id, sessionToken }: User): Promise<void> {
    const { users, cleanupRequests } = this.data;
    await this.saveData({
      users: removeById(users, id),
      cleanupRequests: [
        ...cleanupRequests,
        { operation: 'deleteAccount', sessionToken },
      ],
    });
    this.startCleanup();
  }

  async deleteAllUsers(): Promise<void> {
    try {
      await this.saveData(removeAllUsers(this.data));
    } finally {
      await this.runCleanup();
    }
  }

  startCleanup(): void {
    runDetached('runCleanup', this.runCleanup());
  }

  /** Attempts each request, and schedules a retry of those that fail. */
  private async sendCleanupRequests(): Promise<void> {
    this.cleanupTimer.cancel();
    await Promise.all(
      this.data.cleanupRequests.map((request) => this.sendCleanup(request)),
    );
  }

  private async sendCleanup(request: CleanupRequest): Promise<void> {
    const api = new BackendApi(this.services, request.sessionToken);
    try {
      await (request.operation === 'deleteAccount'
        ? api.deleteAccount()
        : api.deleteWebhook());
    } catch (error) {
      // `unauthorized` means that the account no longer exists.
      if (convertToBackendError(error).code !== 'unauthorized') {
        this.cleanupTimer.start(CLEANUP_RETRY_DELAY_MS, () =>
          this.startCleanup(),
        );
        return;
      }
    }
    await this.saveData({
      cleanupRequests: this.data.cleanupRequests.filter(
        (item) => item !== request,
      ),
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

  private setPendingAccount(account: AppAccount | null): void {
    this.pendingAccount = account;
  }
}
