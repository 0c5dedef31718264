import { EventEmitter } from 'eventemitter3';
import { action, makeObservable } from 'mobx';
import { z } from 'zod';
import { coalesceCalls } from '../../utils/coalesceCalls';
import { removeItems } from '../../utils/collections';
import { convertToBackendError } from '../api/BackendError';
import { sendOperation } from './sendOperation';
import { SyncLane } from './SyncLane';
import {
  addOperations,
  dropObsoleteOperations,
  findNextOperation,
  findNextSetting,
  getOperationKey,
  isSentEarlier,
  isUrgentOperation,
  syncOperationSchema,
} from './syncOperations';
import type { SyncOperation } from './syncOperations';
import type { BackendApi } from '../api/BackendApi';
import type { BackendError } from '../api/BackendError';
import type { BackendSocket } from '../api/BackendSocket';
import type { RecordStorage } from '../storage/RecordStorage';
import type { Scheduler } from '@breachbell/companion';

const queueSchema = z.array(syncOperationSchema);

interface Dependencies {
  api: BackendApi;
  backend: BackendSocket;
  scheduler: Scheduler;
  storage: RecordStorage;
}

/**
 * Sends local changes to the backend, across outages and restarts. Alarms and
 * responses have their own lane, so that no other change delays them. It emits
 * `rejected` for an operation that it drops.
 */
export class SyncQueue extends EventEmitter<{
  rejected: [operation: SyncOperation, error: BackendError];
}> {
  private readonly regularRecord;
  /** Separate, so that an alarm's write does not grow with a marker backlog. */
  private readonly urgentRecord;
  private readonly regularLane;
  private readonly urgentLane;
  /** By operation key. Both lanes send settings, which must stay in order. */
  private readonly activeRequests = new Map<string, Promise<void>>();
  /** `null` once it has succeeded. */
  private enqueueMissingData: (() => Promise<void>) | null = null;
  private readonly reconcileOnce = coalesceCalls(async () => {
    await this.enqueueMissingData?.();
    this.enqueueMissingData = null;
  });

  constructor(private readonly dependencies: Dependencies) {
    super();
    const { storage } = dependencies;
    this.regularRecord = storage.openRecord('syncQueue', queueSchema, []);
    this.urgentRecord = storage.openRecord('urgentSyncQueue', queueSchema, []);
    this.regularLane = new SyncLane({
      ...dependencies,
      sendNextOperation: () => this.sendRegularOperation(),
    });
    this.urgentLane = new SyncLane({
      ...dependencies,
      sendNextOperation: () => this.sendUrgentOperation(),
    });
    makeObservable(this, { enqueue: action });
  }

  /**
   * `enqueueMissingData` runs once before the first operation, which may depend
   * on its uploads.
   */
  start(enqueueMissingData: () => Promise<void>): void {
    this.enqueueMissingData = enqueueMissingData;
    this.regularLane.start();
    this.urgentLane.start();
  }

  get operations(): readonly SyncOperation[] {
    return [...this.regularRecord.value, ...this.urgentRecord.value];
  }

  enqueue(...newOperations: SyncOperation[]): void {
    const operations = queueSchema.parse(newOperations);
    const urgentOperations = operations.filter(isUrgentOperation);
    const regularOperations = removeItems(operations, isUrgentOperation);
    const nextOperation = this.findRegularOperation();
    for (const [record, addedOperations] of [
      [this.regularRecord, regularOperations],
      [this.urgentRecord, urgentOperations],
    ] as const) {
      record.update((queue) =>
        addOperations(
          dropObsoleteOperations(queue, operations),
          addedOperations,
        ),
      );
    }

    if (urgentOperations.length > 0) {
      this.urgentLane.sendImmediately();
    }
    // A backoff is for the operation that failed, and for those after it.
    if (
      nextOperation &&
      regularOperations.some((item) => isSentEarlier(item, nextOperation))
    ) {
      this.regularLane.sendImmediately();
    } else {
      this.regularLane.sendAfterBackoff();
    }
  }

  private findRegularOperation(): SyncOperation | undefined {
    return findNextOperation(
      removeItems(this.regularRecord.value, isUrgentOperation),
    );
  }

  private async sendRegularOperation(): Promise<boolean> {
    await this.reconcileOnce();
    const operation = this.findRegularOperation();
    if (operation) {
      await this.completeOperation(operation);
    }
    return operation !== undefined;
  }

  private async sendUrgentOperation(): Promise<boolean> {
    const operation = this.operations.find(isUrgentOperation);
    if (!operation) {
      return false;
    }
    const { serverId } = operation;
    try {
      await this.sendSettings(serverId);
    } catch (error) {
      if (this.isUnsharingPending(serverId)) {
        throw error;
      }
      // A rejection can be due to the unsent settings, so it is retried too.
      await this.completeOperation(operation, { retriesRejection: true });
      return true;
    }
    await this.completeOperation(operation);
    return true;
  }

  private async sendSettings(serverId: string): Promise<void> {
    await this.reconcileOnce();
    let setting = findNextSetting(this.operations, serverId);
    while (setting) {
      await this.completeOperation(setting);
      setting = findNextSetting(this.operations, serverId);
    }
  }

  private isUnsharingPending(serverId: string): boolean {
    return this.operations.some(
      (operation) =>
        operation.type === 'saveServer' &&
        operation.serverId === serverId &&
        !operation.server.isShared,
    );
  }

  /**
   * Rejects if `operation` was neither applied nor dropped. If a request with
   * its key is active, it only waits for that one.
   */
  private completeOperation(
    operation: SyncOperation,
    { retriesRejection = false } = {},
  ): Promise<void> {
    const key = getOperationKey(operation);
    const request =
      this.activeRequests.get(key) ??
      this.sendRequest(operation, retriesRejection).finally(() =>
        this.activeRequests.delete(key),
      );
    this.activeRequests.set(key, request);
    return request;
  }

  private async sendRequest(
    operation: SyncOperation,
    retriesRejection: boolean,
  ): Promise<void> {
    const { api, backend } = this.dependencies;
    try {
      await sendOperation(operation, api, backend);
      this.removeOperation(operation);
    } catch (cause) {
      const error = convertToBackendError(cause);
      if (
        retriesRejection ||
        error.isTransient ||
        error.code === 'unauthorized'
      ) {
        throw error;
      }
      if (this.operations.includes(operation)) {
        this.removeOperation(operation);
        this.emit('rejected', operation, error);
      }
    }
  }

  // Format version 1 kept urgent operations in the regular record.
  private removeOperation(operation: SyncOperation): void {
    for (const record of [this.regularRecord, this.urgentRecord]) {
      record.update((queue) =>
        removeItems(queue, (item) => item === operation),
      );
    }
  }
}
