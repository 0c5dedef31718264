import { BACKOFF_DELAYS_MS, getBackoffDelay } from '@breachbell/companion';
import { makeAutoObservable, observableRef, reaction } from 'mobx';
import { z } from 'zod';
import { BackendApi } from '../services/api/BackendApi';
import { getRecordKey } from '../services/storage/RecordCodec';
import { RecordStorage } from '../services/storage/RecordStorage';
import { Timer } from '../services/time/Timer';
import { logError, runDetached } from '../utils/logError';
import { createAccountStores } from './AccountStores';
import { CleanupWorker } from './session/CleanupWorker';
import {
  CompanionLockStore,
  LOCK_RECORD_NAME,
} from './session/CompanionLockStore';
import { eraseAllRecords, eraseNamespace } from './session/eraseRecords';
import { mergeUserRecords } from './session/mergeUserRecords';
import { PendingAccount } from './session/PendingAccount';
import { PhoneStore } from './session/PhoneStore';
import { SessionStore } from './session/SessionStore';
import { SignInStore } from './session/SignInStore';
import { UiStore } from './session/UiStore';
import { getUserNamespace } from './session/userNamespace';
import type { AccountStores } from './AccountStores';
import type { Invitation } from '../services/api/inviteLinks';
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
  readonly pendingAccount;
  readonly signIn;
  readonly companionLock;
  readonly themePreference;
  private readonly storage;
  private readonly cleanupWorker;
  private readonly retryTimer;

  constructor(readonly services: AppServices) {
    const { scheduler } = services;
    const storage = new RecordStorage(services, PHONE_NAMESPACE);
    const session = new SessionStore(services);
    const cleanupWorker = new CleanupWorker({
      scheduler,
      session,
      ui: this.ui,
      // The backend moves the forwarding address to the active account.
      onAccountMerged: () => this.account?.forwarding.refreshState(),
    });
    const pendingAccount = new PendingAccount({
      scheduler,
      session,
      cleanupWorker,
    });
    this.storage = storage;
    this.phone = new PhoneStore(services);
    this.session = session;
    this.cleanupWorker = cleanupWorker;
    this.pendingAccount = pendingAccount;
    this.signIn = new SignInStore({
      services,
      storage,
      session,
      pendingAccount,
    });
    this.companionLock = new CompanionLockStore({ storage, scheduler });
    this.themePreference = storage.openRecord(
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
      () => this.cleanupWorker.startRequests(),
    );
    // The squad's alarms do not arrive before the merge, so it skips the backoff.
    reaction(
      () => this.account?.backend.status === 'connected',
      (isConnected) => {
        if (isConnected && this.session.isMergePending) {
          this.cleanupWorker.startRequests();
        }
      },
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
    this.cleanupWorker.startRequests();
    await this.openAccount();
    this.setLoadStatus('loaded');
  }

  /** Creates the app account, unless the active user has a working one. */
  async prepareSignIn(): Promise<void> {
    if (this.needsAppAccount) {
      await this.signIn.prepareAccount();
    }
  }

  /**
   * `login` is `null` for "Continue without Steam". `backendUrl` defaults to the
   * selected backend.
   */
  async completeSignIn(
    login: GameLogin | null,
    backendUrl?: string,
  ): Promise<void> {
    const user = await this.signIn.resolveUser(login, {
      isSessionRejected: this.needsAppAccount,
      backendUrl,
    });
    this.pendingAccount.discardAccount();
    await this.replaceAccount(async () => {
      if (this.session.user?.id !== user.id) {
        await this.deactivateUser();
      }
      await this.account?.close();
      await this.mergeSignedOutUser(user);
      await this.activateUser(user);
    });
    this.account?.retryRejectedRequests();
    runDetached(
      'requestAlertPermissions',
      this.phone.requestAlertPermissions(),
    );
  }

  /** The active user keeps the phone's records, and gets a new app account. */
  async changeBackend(backendUrl: string): Promise<void> {
    const { account, session } = this;
    if (!account) {
      return this.signIn.selectBackend(backendUrl);
    }
    const appAccount = await this.pendingAccount.takeAccount(backendUrl);
    await this.replaceAccount(async () => {
      await account.leaveBackend();
      if (session.user) {
        await this.activateUser({ ...session.user, ...appAccount });
      }
    });
  }

  /**
   * Joins with a new app account, and only then switches to it, so that a failed
   * join changes nothing.
   */
  async joinWithNewAccount(
    { backendUrl, inviteCode }: Invitation,
    displayName: string,
  ): Promise<void> {
    const { pendingAccount, services } = this;
    const account = await pendingAccount.prepareAccount(backendUrl, inviteCode);
    await new BackendApi(services, account).joinSquad({
      inviteCode,
      displayName,
    });
    // `takeAccount` would create another account after a cancellation.
    if (!pendingAccount.isPreparedFor(backendUrl)) {
      throw new Error(`The invitation to ${backendUrl} was cancelled`);
    }
    // Selecting the backend first would unmount the address form, which discards
    // the pending account, and the membership with it.
    await (this.account
      ? this.changeBackend(backendUrl)
      : this.completeSignIn(null, backendUrl));
  }

  signOut(): Promise<void> {
    return this.replaceAccount(() => this.deactivateUser());
  }

  /** Erases the active user. Players who have signed out keep their data. */
  deleteAllData(): Promise<void> {
    const { user, signedOutUsers } = this.session;
    return this.replaceAccount(async () => {
      if (user) {
        await (signedOutUsers.length > 0
          ? this.eraseUserRecords(user)
          : this.erasePhone());
        await this.session.deleteUser(user);
        await this.cleanupWorker.sendRequests();
      }
    });
  }

  /** If `changeUser` fails and the user stays active, alerts resume. */
  private async replaceAccount(changeUser: () => Promise<void>): Promise<void> {
    try {
      await changeUser();
    } catch (error) {
      // The failure can precede the step that stops the previous stores.
      await this.account?.close();
      throw error;
    } finally {
      await this.openAccount();
    }
  }

  private async activateUser(user: User): Promise<void> {
    const hadCleanupRequest = this.session.dueCleanupRequests.some(
      ({ sessionToken }) => sessionToken === user.sessionToken,
    );
    await this.session.activateUser(user);
    // A webhook deletion in flight would stop the connections that start next.
    // The stores that start next would fetch no squad data before a merge.
    if (hadCleanupRequest || this.session.isMergePending) {
      await this.cleanupWorker.sendRequests();
    } else {
      this.cleanupWorker.startRequests();
    }
  }

  private async deactivateUser(): Promise<void> {
    const { user } = this.session;
    if (user) {
      await this.endAlerts();
      await this.session.deactivateUser(user);
      this.signIn.selectBackend(user.backendUrl);
      this.cleanupWorker.startRequests();
    }
  }

  // A player who signed out, continued without Steam and then signed in has two
  // users. The newer one takes the older one's records and squad membership.
  private async mergeSignedOutUser(user: User): Promise<void> {
    const previousUser =
      user.platformId && this.session.findSignedOutUser(user.platformId);
    if (previousUser && previousUser.id !== user.id) {
      await mergeUserRecords(this.services, previousUser, user);
      await this.session.mergeUser(previousUser, user);
    }
  }

  private async eraseUserRecords(user: User): Promise<void> {
    await this.account?.deleteMapImages();
    await this.endAlerts();
    await eraseNamespace(this.services.keyValueStorage, getUserNamespace(user));
  }

  private async erasePhone(): Promise<void> {
    await this.endAlerts();
    await this.services.imageCache.deleteAllImages();
    this.themePreference.set('system');
    this.signIn.selectBackend(null);
    await this.storage.flush();
    // A deletion must not become a way around Facepunch's lock.
    const lockKey = getRecordKey(PHONE_NAMESPACE, LOCK_RECORD_NAME);
    await eraseAllRecords(
      this.services.keyValueStorage,
      this.companionLock.lockedUntil === null ? [] : [lockKey],
    );
  }

  private async openAccount(): Promise<void> {
    const { services, session, companionLock, phone, ui } = this;
    const { user } = session;
    const account =
      user &&
      createAccountStores({
        services,
        session,
        companionLock,
        phone,
        ui,
        user,
      });
    if (account) {
      await account.start();
    } else {
      // Android restarts the service after a reboot even if the keychain has
      // lost the user. It would show "Listening for alarms" without an account.
      services.backgroundService?.stopService();
      services.notificationListener?.stopListening();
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
