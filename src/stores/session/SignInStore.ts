import { v4 as createUuid } from 'uuid';
import { z } from 'zod';
import { UNKNOWN_BACKEND_URL } from '../../types/user';
import type { PendingAccount } from './PendingAccount';
import type { SessionStore } from './SessionStore';
import type { AppServices } from '../../services/platform/AppServices';
import type { RecordStorage } from '../../services/storage/RecordStorage';
import type { GameLogin, User } from '../../types/user';

interface Dependencies {
  services: Pick<AppServices, 'config' | 'scheduler'>;
  storage: RecordStorage;
  session: SessionStore;
  pendingAccount: PendingAccount;
}

/** What completing a sign-in would cost. The player confirms it first. */
export interface SignInConsequences {
  /** The active user is another player, and is signed out. */
  isOtherPlayer: boolean;
  /** The player's earlier account is on this other backend, and is deleted. */
  previousBackendUrl: string | null;
}

/** Decides to which backend, user and app account a sign-in leads. */
export class SignInStore {
  /** Applies while no user is active. */
  private readonly selectedBackendUrl;

  constructor(private readonly dependencies: Dependencies) {
    this.selectedBackendUrl = dependencies.storage.openRecord(
      'backendUrl',
      z.string().nullable(),
      null,
    );
  }

  /** `null` if the player has to enter one. */
  get backendUrl(): string | null {
    const { session, services } = this.dependencies;
    const backendUrl =
      session.user?.backendUrl ??
      this.selectedBackendUrl.value ??
      services.config.defaultBackendUrl;
    return backendUrl === UNKNOWN_BACKEND_URL ? null : backendUrl;
  }

  selectBackend(backendUrl: string | null): void {
    this.selectedBackendUrl.set(backendUrl);
  }

  /** Creates the app account that `resolveUser` may need. */
  async prepareAccount(): Promise<void> {
    const { session, pendingAccount } = this.dependencies;
    // A returning player has an account, and must not be asked for a signup key.
    const mayBeReturning =
      session.user === null &&
      session.signedOutUsers.some(
        ({ backendUrl }) => backendUrl === this.backendUrl,
      );
    if (!mayBeReturning) {
      await pendingAccount.prepareAccount(this.requireBackendUrl());
    }
  }

  /** Returns `null` if signing in with `login` costs nothing. */
  getConsequences(login: GameLogin): SignInConsequences | null {
    const { session } = this.dependencies;
    const isOtherPlayer = session.user !== null && !this.isSamePlayer(login);
    const backendUrl = session.findSignedOutUser(login.platformId)?.backendUrl;
    const previousBackendUrl =
      backendUrl && ![this.backendUrl, UNKNOWN_BACKEND_URL].includes(backendUrl)
        ? backendUrl
        : null;
    return isOtherPlayer || previousBackendUrl
      ? { isOtherPlayer, previousBackendUrl }
      : null;
  }

  /** Returns the user to activate. `login` is `null` without Steam. */
  async resolveUser(
    login: GameLogin | null,
    {
      isSessionRejected,
      backendUrl = this.requireBackendUrl(),
    }: { isSessionRejected: boolean; backendUrl?: string },
  ): Promise<User> {
    const { session, pendingAccount, services } = this.dependencies;
    const user = this.isSamePlayer(login)
      ? session.user
      : login && session.findSignedOutUser(login.platformId);
    const hasAccount =
      user?.backendUrl === backendUrl &&
      !(user === session.user && isSessionRejected);
    if (user && hasAccount) {
      return { ...user, ...login };
    }
    return {
      id: createUuid(),
      platformId: null,
      companionToken: null,
      createdAt: services.scheduler.getTime(),
      ...user,
      ...login,
      ...(await pendingAccount.takeAccount(backendUrl)),
    };
  }

  private isSamePlayer(login: GameLogin | null): boolean {
    const { user } = this.dependencies.session;
    return (
      user !== null &&
      (login === null || [null, login.platformId].includes(user.platformId))
    );
  }

  private requireBackendUrl(): string {
    if (this.backendUrl === null) {
      throw new Error('backendUrl is null: select a backend before signing in');
    }
    return this.backendUrl;
  }
}
