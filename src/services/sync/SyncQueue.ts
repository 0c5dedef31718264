import { BACKOFF_DELAYS_MS, getBackoffDelay } from '@breachbell/companion';
import { EventEmitter } from 'eventemitter3';
import { z } from 'zod';
import { convertToBackendError } from '../api/BackendError';
import { Timer } from '../time/Timer';
import { sendOperation } from './sendOperation';
import {
  addOperations,
  findNextOperation,
  syncOperationSchema,
} from './syncOperations';
import type { SyncOperation } from './syncOperations';
import type { BackendApi } from '../api/BackendApi';
import type { BackendError } from '../api/BackendError';
import type { BackendSocket } from '../api/BackendSocket';
import type { RecordStorage } from '../storage/RecordStorage';
import type { Scheduler } from '@breachbell/companion';

interface Dependencies {
  api: BackendApi;
  backend: BackendSocket;
  scheduler: Scheduler;
  storage: RecordStorage;
}

/**
 * Sends local changes to the backend one at a time, across outages and
 * restarts. It emits `rejected` for an operation that it drops.
 */
export class SyncQueue extends EventEmitter<{
  rejected: [operation: SyncOperation, error: BackendError];
}> {
  private readonly record;
  private readonly retryTimer;
  private failureCount = 0;
  private isSending = false;
  /** `null` once it has succeeded. */
  private enqueueMissingData: (() => Promise<void>) | null = null;

  constructor(private readonly dependencies: Dependencies) {
    super();
    const { storage, scheduler } = dependencies;
    this.record = storage.openRecord(
      'syncQueue',
      z.array(syncOperationSchema),
      [],
    );
    this.retryTimer = new Timer(scheduler);
  }

  /**
   * `enqueueMissingData` runs once before the first operation, which may depend
   * on its uploads.
   */
  start(enqueueMissingData: () => Promise<void>): void {
    const { backend } = this.dependencies;
    this.enqueueMissingData = enqueueMissingData;
    backend.socket.on('disconnect', () => this.retryTimer.cancel());
    backend.socket.on('connect', () => this.sendOperations());
  }

  get operations(): readonly SyncOperation[] {
    return this.record.value;
  }

  enqueue(...operations: SyncOperation[]): void {
    const parsedOperations = operations.map((operation) =>
      syncOperationSchema.parse(operation),
    );
    this.record.update((queue) => addOperations(queue, parsedOperations));
    if (!this.retryTimer.isRunning) {
      void this.sendOperations();
    }
  }

  private async sendOperations(): Promise<void> {
    const { backend, storage } = this.dependencies;
    if (this.isSending) {
      return;
    }
    this.isSending = true;
    // The backend must not receive a change that a crash could still undo.
    await storage.flush();
    this.retryTimer.cancel();
    try {
      while (backend.status === 'connected') {
        await this.reconcileOnce();
        const operation = findNextOperation(this.operations);
        if (!operation) {
          break;
        }
        await this.completeOperation(operation);
      }
    } catch (error) {
      this.handleInterruption(convertToBackendError(error));
    }
    this.isSending = false;
  }

  private async reconcileOnce(): Promise<void> {
    await this.enqueueMissingData?.();
    this.enqueueMissingData = null;
  }

  /** Rejects if `operation` was neither applied nor rejected. */
  private async completeOperation(operation: SyncOperation): Promise<void> {
    const { api, backend } = this.dependencies;
    try {
      await sendOperation(operation, api, backend);
      this.removeOperation(operation);
    } catch (cause) {
      const error = convertToBackendError(cause);
      if (error.isTransient || error.code === 'unauthorized') {
        throw error;
      }
      if (this.operations.includes(operation)) {
        this.removeOperation(operation);
        this.emit('rejected', operation, error);
      }
    }
  }

  private removeOperation(operation: SyncOperation): void {
    this.failureCount = 0;
    this.record.update((queue) => queue.filter((item) => item !== operation));
  }

  private handleInterruption({ code, retryAfterMs }: BackendError): void {
    const { backend } = this.dependencies;
    if (code === 'unauthorized') {
      backend.markRejected();
    }
    // Otherwise the next `connect` event resumes the queue.
    if (backend.status === 'connected') {
      this.failureCount += 1;
      this.retryTimer.start(
        retryAfterMs ?? getBackoffDelay(BACKOFF_DELAYS_MS, this.failureCount),
        () => this.sendOperations(),
      );
    }
  }
}
