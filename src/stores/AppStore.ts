import { BACKOFF_DELAYS_MS, getBackoffDelay } from '@breachbell/companion';
import { makeAutoObservable, observableRef, reaction } from 'mobx';
import { z } from 'zod';
import { mergeNamespaces } from '../services/storage/mergeNamespaces';
import { getRecordKey } from '../services/storage/RecordCodec';
import { RecordStorage } from '../services/storage/RecordStorage';
import { Timer } from '../services/time/Timer';
import { logError, runDetached } from '../utils/logError';
import { AccountStores, getUserNamespace } from './AccountStores';
import {
  CompanionLockStore,
  LOCK_RECORD_NAME,
} from './session/CompanionLockStore';
import { PhoneStore } from './session/PhoneStore';
import { SessionStore } from './session/SessionStore';
import { UiStore } from './session/UiStore';
import type { AppServices } from '../services/platform/AppServices';
import type { GameLogin, User } from '../types/user';

const PHONE_NAMESPACE = 'phone';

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
    const { scheduler } = services;
    this.storage = new RecordStorage(services, PHONE_NAMESPACE);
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
  }

  start(): void {
    this.phone.start();
    reaction(
      () => this.phone.connectivityVersion,
      () => this.session.startCleanup(),
    );
    runDetached('load', this.load());
  }

  get needsAppAccount(): boolean {
    return !this.account || this.account.backend.status === 'rejected';
  }

  async load(attemptNumber = 1): Promise<void> {
    this.phone.refreshStatus();
    try {
      await Promise.all([
        this.session.loadUsers(),
        this.storage.waitForReads(),
      ]);
    } catch (error) {
      // A locked keychain is temporary, and must not sign the user out.
      logError('loadUsers', error);
      this.retryTimer.start(
        getBackoffDelay(BACKOFF_DELAYS_MS, attemptNumber),
        () => runDetached('load', this.load(attemptNumber + 1)),
      );
      this.services.backgroundService?.setStatusText(
        "Alerts are paused: can't read your sign-in",
      );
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
    await this.replaceAccount(async () => {
      if (this.session.user?.id !== user.id) {
        await this.deactivateUser();
      }
      await this.account?.close();
      await this.mergeSignedOutUser(user, login);
      await this.session.activateUser(user, login);
    });
    this.account?.retryRejectedRequests();
    runDetached(
      'requestNotificationPermission',
      this.phone.requestNotificationPermission(),
    );
  }

  signOut(): Promise<void> {
    return this.replaceAccount(() => this.deactivateUser());
  }

  deleteAllData(): Promise<void> {
    const { keyValueStorage, imageCache } = this.services;
    return this.replaceAccount(async () => {
      await this.endAlerts();
      await imageCache.deleteAllImages();
      this.themePreference.set('system');
      await this.storage.flush();
      // This removes the installation key. If the process ends here, the next
      // start therefore deletes the users, as it does after a reinstall.
      await keyValueStorage.removeMany(await this.getErasableKeys());
      await this.session.deleteAllUsers();
    });
  }

  /** If `changeUser` fails and the user stays active, alerts resume. */
  private async replaceAccount(changeUser: () => Promise<void>): Promise<void> {
    try {
      await changeUser();
    } finally {
      await this.openAccount();
    }
  }

  /** A deletion must not become a way around Facepunch's lock. */
  private async getErasableKeys(): Promise<string[]> {
    const keys = await this.services.keyValueStorage.getAllKeys();
    const lockKey = getRecordKey(PHONE_NAMESPACE, LOCK_RECORD_NAME);
    const isLocked = this.companionLock.lockedUntil !== null;
    return isLocked ? keys.filter((key) => key !== lockKey) : keys;
  }

  private async deactivateUser(): Promise<void> {
    const { user } = this.session;
    if (user) {
      await this.endAlerts();
      await this.session.deactivateUser(user);
    }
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
        ? { ...user, ...(await this.session.takeAccount()) }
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
    const { services, session, companionLock, phone, ui } = this;
    const { user } = session;
    const account =
      user &&
      new AccountStores({ services, session, companionLock, phone, ui, user });
    if (account) {
      await account.start();
    } else {
      // Android restarts the service after a reboot even if the keychain has
      // lost the user. It would show "Listening for alarms" without an account.
      services.backgroundService?.stopService();
    }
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
