import { BackendApi } from '../../services/api/BackendApi';
import { convertToBackendError } from '../../services/api/BackendError';
import { Timer } from '../../services/time/Timer';
import { UNKNOWN_BACKEND_URL } from '../../types/user';
import { coalesceCalls } from '../../utils/coalesceCalls';
import { HOUR_MS, SECOND_MS } from '../../utils/durations';
import { runDetached } from '../../utils/logError';
import type { SessionStore } from './SessionStore';
import type { UiStore } from './UiStore';
import type { CleanupRequest } from '../../types/user';
import type { Scheduler } from '@breachbell/companion';

const MIN_RETRY_DELAY_MS = 30 * SECOND_MS;
/** A backend that the player has left may never answer again. */
const MAX_RETRY_DELAY_MS = HOUR_MS;

interface Dependencies {
  scheduler: Scheduler;
  session: SessionStore;
  ui: UiStore;
  onAccountMerged(): void;
}

/** Sends the session's cleanup requests until each has completed. */
export class CleanupWorker {
  /** Attempts each request once, and schedules a retry if any fails. */
  readonly sendRequests = coalesceCalls(() => this.attemptRequests());
  private readonly retryTimer;
  private retryDelayMs = MIN_RETRY_DELAY_MS;

  constructor(private readonly dependencies: Dependencies) {
    this.retryTimer = new Timer(dependencies.scheduler);
  }

  startRequests(): void {
    runDetached('sendCleanupRequests', this.sendRequests());
  }

  private async attemptRequests(): Promise<void> {
    this.retryTimer.cancel();
    const results = await Promise.all(
      this.dependencies.session.dueCleanupRequests.map((request) =>
        this.attemptRequest(request),
      ),
    );
    if (results.includes(false)) {
      this.retryTimer.start(this.retryDelayMs, () => this.startRequests());
      this.retryDelayMs = Math.min(this.retryDelayMs * 2, MAX_RETRY_DELAY_MS);
    } else {
      this.retryDelayMs = MIN_RETRY_DELAY_MS;
    }
  }

  /** Resolves to whether `request` has completed. */
  private async attemptRequest(request: CleanupRequest): Promise<boolean> {
    try {
      if (request.backendUrl !== UNKNOWN_BACKEND_URL) {
        await this.sendRequest(request);
      }
    } catch (error) {
      // `unauthorized` means that the account no longer exists.
      if (convertToBackendError(error).code !== 'unauthorized') {
        return false;
      }
    }
    await this.dependencies.session.removeCleanupRequest(request);
    return true;
  }

  private async sendRequest(request: CleanupRequest): Promise<void> {
    const api = new BackendApi(this.dependencies, request);
    if (request.operation === 'mergeAccount') {
      const { leftSquadName } = await api.mergeAccount(
        request.targetSessionToken,
      );
      this.dependencies.onAccountMerged();
      if (leftSquadName !== null) {
        this.dependencies.ui.showToast(
          `You stay in the squad you joined last, and have left ${leftSquadName}.`,
        );
      }
    } else if (request.operation === 'deletePushRoute') {
      await api.deleteWebhook();
    } else {
      await api.deleteAccount();
    }
  }
}
