import { makeAutoObservable, observableRef, reaction } from 'mobx';
import { z } from 'zod';
import { mergeNamespaces } from '../services/storage/mergeNamespaces';
import { RecordStorage } from '../services/storage/RecordStorage';
import { Timer } from '../services/time/Timer';
import { SECOND_MS } from '../utils/durations';
import { logError, runDetached } from '../utils/logError';
import { AccountStores, getUserNamespace } from './AccountStores';
import { CompanionLockStore } from './CompanionLockStore';
import { PhoneStore } from './PhoneStore';
import { SessionStore } from './SessionStore';
import { UiStore } from './UiStore';
import type { AppServices } from '../services/platform/AppServices';
import type { GameLogin, User } from '../types/user';

const KEYCHAIN_RETRY_DELAY_MS = 5 * SECOND_MS;

const themePreferenceSchema = z.enum(['system', 'light', 'dark']);

/** Lives as long as the process, and opens the active user's stores. */
export class AppStore {
  loadStatus: 'loading' | 'keychainUnavailable' | 'loaded' = 'loading';
  account: AccountStores | null = null;
  readonly ui = new UiStore();
  readonly phone;
  readonly session;
  readonly companionLock;
  readonly themePreference;
  private readonly storage;
  private readonly retryTimer;

  constructor(readonly services: AppServices) {
    const { keyValueStorage, scheduler } = services;
    this.storage = new RecordStorage(keyValueStorage, 'phone');
    this.phone = new PhoneStore(services);
    this.session = new SessionStore(services);
    this.companionLock = new CompanionLockStore(this.storage, scheduler);
    this.themePreference = this.storage.openRecord(
      'themePreference',
      themePreferenceSchema,
      'system',
    );
    this.retryTimer = new Timer(scheduler);
    makeAutoObservable(this, { services: false, account: observableRef });
    reaction(
      () => this.phone.connectivityVersion,
      () => this.session.startCleanup(),
    );
  }

  get needsAppAccount(): boolean {
    return !this.account || this.account.backend.status === 'refused';
  }

  async load(): Promise<void> {
    this.phone.refreshStatus();
    try {
      await Promise.all([
        this.session.loadUsers(),
        this.storage.waitForReads(),
      ]);
    } catch (error) {
      // A locked keychain is temporary, and must not sign the user out.
      logError('loadUsers', error);
      this.retryTimer.start(KEYCHAIN_RETRY_DELAY_MS, () => this.load());
      this.setLoadStatus('keychainUnavailable');
      return;
    }
    this.companionLock.scheduleUnlock();
    await this.openAccount();
    this.setLoadStatus('loaded');
  }

  /** Creates the app account, unless the active user has a working one. */
  async prepareSignIn(): Promise<void> {
    if (this.needsAppAccount) {
      await this.session.prepareAccount();
    }
  }

  /** `login` is `null` for "Continue without Steam". */
  async completeSignIn(login: GameLogin | null): Promise<void> {
    const user = await this.resolveUser(login);
    if (this.session.user && this.session.user.id !== user.id) {
      await this.signOut();
    }
    await this.account?.close();
    try {
      await this.mergeSignedOutUser(user, login);
      await this.session.activateUser(user, login);
    } finally {
      await this.openAccount();
    }
    this.account?.retryRefusedRequests();
    runDetached(
      'requestNotificationPermission',
      this.phone.requestNotificationPermission(),
    );
  }

  async signOut(): Promise<void> {
    await this.endAlerts();
    await this.session.deactivateUser();
    this.setAccount(null);
  }

  async deleteAllData(): Promise<void> {
    const { keyValueStorage, imageCache } = this.services;
    await this.endAlerts();
    await this.session.deleteAllUsers();
    this.themePreference.set('system');
    this.companionLock.clearLock();
    await this.storage.flush();
    await keyValueStorage.removeMany(await keyValueStorage.getAllKeys());
    await imageCache.deleteAllImages();
    await this.session.sendCleanupRequests();
    this.setAccount(null);
  }

  private async resolveUser(login: GameLogin | null): Promise<User> {
    const { user } = this.session;
    const isSamePlayer =
      user !== null &&
      (user.platformId === null ||
        login === null ||
        user.platformId === login.platformId);
    if (isSamePlayer) {
      return this.needsAppAccount
        ? { ...user, ...(await this.session.prepareAccount()) }
        : user;
    }
    const knownUser = login && this.session.findUser(login.platformId);
    return knownUser ?? this.session.createUser();
  }

  // A player who signed out, continued without Steam and then signed in has two
  // users. The newer one keeps its squad and takes the older one's records.
  private async mergeSignedOutUser(user: User, login: GameLogin | null) {
    const previousUser = login && this.session.findUser(login.platformId);
    if (previousUser && previousUser.id !== user.id) {
      await mergeNamespaces(
        this.services.keyValueStorage,
        getUserNamespace(previousUser),
        getUserNamespace(user),
      );
      await this.session.deleteUser(previousUser);
    }
  }

  private async openAccount(): Promise<void> {
    const { user } = this.session;
    const account = user && new AccountStores(this, user);
    await account?.start();
    this.setAccount(account);
  }

  private async endAlerts(): Promise<void> {
    const { notifier, system } = this.services;
    await this.account?.unregister();
    this.ui.setNavigationTarget(null);
    await Promise.allSettled([
      notifier.cancelAllNotifications(),
      system.clearLoginCookies(),
    ]);
  }

  private setAccount(account: AccountStores | null): void {
    this.account = account;
  }

  private setLoadStatus(loadStatus: AppStore['loadStatus']): void {
    this.loadStatus = loadStatus;
  }
}
