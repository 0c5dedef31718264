import { makeAutoObservable, observableRef } from 'mobx';
import { v4 as createUuid } from 'uuid';
import { BackendApi, createSession } from '../services/api/BackendApi';
import { convertToBackendError } from '../services/api/BackendError';
import {
  EMPTY_KEYCHAIN_DATA,
  KeychainRecord,
  removeAllUsers,
} from '../services/storage/KeychainRecord';
import { Timer } from '../services/time/Timer';
import { removeById, updateById } from '../utils/collections';
import { SECOND_MS } from '../utils/durations';
import { runDetached } from '../utils/logError';
import type { AppServices } from '../services/platform/AppServices';
import type {
  CleanupRequest,
  KeychainData,
} from '../services/storage/KeychainRecord';
import type { AppAccount, GameLogin, User } from '../types/user';

const CLEANUP_RETRY_DELAY_MS = 30 * SECOND_MS;

/** The users of this phone and their tokens. */
export class SessionStore {
  private data = EMPTY_KEYCHAIN_DATA;
  /** Created for a sign-in that has not completed. */
  private pendingAccount: AppAccount | null = null;
  private readonly keychain;
  private readonly cleanupTimer;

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

  /** Creates the app account for the next `activateUser`, once. */
  async prepareAccount(): Promise<AppAccount> {
    const account = this.pendingAccount ?? (await createSession(this.services));
    this.setPendingAccount(account);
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
      ...(await this.prepareAccount()),
      id: createUuid(),
      platformId: null,
      companionToken: null,
      createdAt: this.services.scheduler.getTime(),
    };
  }

  async activateUser(user: User, login: GameLogin | null): Promise<void> {
    if (this.pendingAccount?.appAccountId === user.appAccountId) {
      this.pendingAccount = null;
    }
    this.discardPendingAccount();
    await this.saveData({
      users: [...removeById(this.data.users, user.id), { ...user, ...login }],
      activeUserId: user.id,
      cleanupRequests: this.data.cleanupRequests.filter(
        ({ sessionToken }) => sessionToken !== user.sessionToken,
      ),
    });
  }

  setCompanionToken(userId: string, companionToken: string): Promise<void> {
    const users = updateById(this.data.users, userId, { companionToken });
    return this.saveData({ users });
  }

  deactivateUser(): Promise<void> {
    return this.saveData({
      users: this.data.users.map((user) => ({ ...user, companionToken: null })),
      activeUserId: null,
    });
  }

  async deleteUser({ id, sessionToken }: User): Promise<void> {
    await this.saveData({ users: removeById(this.data.users, id) });
    await this.queueCleanup({ operation: 'deleteAccount', sessionToken });
  }

  deleteAllUsers(): Promise<void> {
    return this.saveData(removeAllUsers(this.data));
  }

  async queueCleanup(request: CleanupRequest): Promise<void> {
    await this.saveData({
      cleanupRequests: [...this.data.cleanupRequests, request],
    });
    this.startCleanup();
  }

  startCleanup(): void {
    runDetached('sendCleanupRequests', this.sendCleanupRequests());
  }

  /** Attempts each request, and schedules a retry of those that fail. */
  async sendCleanupRequests(): Promise<void> {
    this.cleanupTimer.cancel();
    await Promise.all(
      this.data.cleanupRequests.map((request) => this.sendCleanup(request)),
    );
  }

  private async sendCleanup(request: CleanupRequest): Promise<void> {
    const api = new BackendApi(this.services, request.sessionToken);
    try {
      await api[request.operation]();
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

  private setData(data: KeychainData): void {
    this.data = data;
  }

  private setPendingAccount(account: AppAccount): void {
    this.pendingAccount = account;
  }
}
