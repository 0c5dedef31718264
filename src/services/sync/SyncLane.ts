import { BACKOFF_DELAYS_MS, getBackoffDelay } from '@breachbell/companion';
import { convertToBackendError } from '../api/BackendError';
import { Timer } from '../time/Timer';
import type { BackendError } from '../api/BackendError';
import type { BackendSocket } from '../api/BackendSocket';
import type { RecordStorage } from '../storage/RecordStorage';
import type { Scheduler } from '@breachbell/companion';

interface Dependencies {
  backend: BackendSocket;
  scheduler: Scheduler;
  storage: RecordStorage;
  /** Resolves to `false` if nothing is left. Rejects if a retry is needed. */
  sendNextOperation(): Promise<boolean>;
}

/** Sends operations one at a time, with a backoff of its own. */
export class SyncLane {
  private readonly retryTimer;
  private failureCount = 0;
  private isSending = false;
  /** Covers an operation that is added just as the lane finds none left. */
  private isSendRequested = false;

  constructor(private readonly dependencies: Dependencies) {
    this.retryTimer = new Timer(dependencies.scheduler);
  }

  start(): void {
    const { socket } = this.dependencies.backend;
    socket.on('disconnect', () => this.retryTimer.cancel());
    socket.on('connect', () => this.sendOperations());
  }

  sendAfterBackoff(): void {
    if (!this.retryTimer.isRunning) {
      void this.sendOperations();
    }
  }

  sendImmediately(): void {
    this.failureCount = 0;
    void this.sendOperations();
  }

  private async sendOperations(): Promise<void> {
    const { backend, storage, sendNextOperation } = this.dependencies;
    this.isSendRequested = true;
    if (this.isSending) {
      return;
    }
    this.isSending = true;
    // The backend must not receive a change that a crash could still undo.
    await storage.flush();
    this.retryTimer.cancel();
    try {
      while (backend.status === 'connected') {
        this.isSendRequested = false;
        if (!(await sendNextOperation()) && !this.isSendRequested) {
          break;
        }
        this.failureCount = 0;
      }
    } catch (error) {
      this.scheduleRetry(convertToBackendError(error));
    }
    this.isSending = false;
  }

  private scheduleRetry({ code, retryAfterMs }: BackendError): void {
    const { backend } = this.dependencies;
    if (code === 'unauthorized') {
      backend.markRejected();
    }
    // Otherwise the next `connect` event resumes the lane.
    if (backend.status === 'connected') {
      this.failureCount += 1;
      this.retryTimer.start(
        retryAfterMs ?? getBackoffDelay(BACKOFF_DELAYS_MS, this.failureCount),
        () => this.sendOperations(),
      );
    }
  }
}
