import { createSession } from '../../services/api/BackendApi';
import type { CleanupWorker } from './CleanupWorker';
import type { SessionStore } from './SessionStore';
import type { AppAccount } from '../../types/user';
import type { Scheduler } from '@breachbell/companion';

interface Dependencies {
  scheduler: Scheduler;
  session: SessionStore;
  cleanupWorker: CleanupWorker;
}

/** The app account of a sign-in that has not completed. */
export class PendingAccount {
  private request: { backendUrl: string; result: Promise<AppAccount> } | null =
    null;

  constructor(private readonly dependencies: Dependencies) {}

  isPreparedFor(backendUrl: string): boolean {
    return this.request?.backendUrl === backendUrl;
  }

  /** Creates the account once. Rejects if it is discarded in the meantime. */
  async prepareAccount(
    backendUrl: string,
    signupKey?: string,
  ): Promise<AppAccount> {
    if (this.request?.backendUrl !== backendUrl) {
      this.discardAccount();
      const result = this.createAccount(backendUrl, signupKey);
      this.request = { backendUrl, result };
    }
    const { request } = this;
    const account = await request.result.catch((error: unknown) => {
      this.request = this.request === request ? null : this.request;
      throw error;
    });
    if (this.request !== request) {
      throw new Error(`The sign-in to ${backendUrl} was cancelled`);
    }
    return account;
  }

  /** Returns the account, which `discardAccount` then no longer deletes. */
  async takeAccount(backendUrl: string): Promise<AppAccount> {
    const account = await this.prepareAccount(backendUrl);
    this.request = null;
    return account;
  }

  /** Deletes the account, also if its creation is still in flight. */
  discardAccount(): void {
    const { session, cleanupWorker } = this.dependencies;
    this.request?.result.then(
      (account) => {
        session.releaseAccount(account);
        cleanupWorker.startRequests();
      },
      // `prepareAccount` reports the failure, and no account exists.
      () => {},
    );
    this.request = null;
  }

  private async createAccount(backendUrl: string, signupKey?: string) {
    const { scheduler, session } = this.dependencies;
    const account = await createSession(backendUrl, scheduler, signupKey);
    session.reserveAccount(account);
    return account;
  }
}
