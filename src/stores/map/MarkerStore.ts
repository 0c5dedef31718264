import { isInsideMap } from '@breachbell/companion';
import { markerContentSchema } from '@breachbell/domain';
import { computedStruct, makeAutoObservable } from 'mobx';
import { v4 as createUuid } from 'uuid';
import { z } from 'zod';
import { describeBackendError } from '../../services/api/describeBackendError';
import { userMarkerSchema } from '../../types/marker';
import { removeById, updateById } from '../../utils/collections';
import { isFromLastWipe } from './isFromLastWipe';
import type { RecordStorage } from '../../services/storage/RecordStorage';
import type { SyncOperation } from '../../services/sync/syncOperations';
import type { SyncQueue } from '../../services/sync/SyncQueue';
import type { UserMarker } from '../../types/marker';
import type { Server } from '../../types/server';
import type { UiStore } from '../session/UiStore';
import type { Scheduler } from '@breachbell/companion';
import type { MarkerContent } from '@breachbell/domain';

/** `id` is `null` for a new marker. */
export interface MarkerDraft extends MarkerContent {
  id: string | null;
  x: number;
  y: number;
}

interface Dependencies {
  storage: RecordStorage;
  scheduler: Scheduler;
  syncQueue: SyncQueue;
  ui: UiStore;
}

export function openMarkerRecords(storage: RecordStorage) {
  return storage.openServerRecords('markers', z.array(userMarkerSchema), []);
}

/** The player's own markers. */
export class MarkerStore {
  private readonly getRecord;

  constructor(private readonly dependencies: Dependencies) {
    this.getRecord = openMarkerRecords(dependencies.storage);
    // Each sent deletion would otherwise rebuild the map's cluster index.
    makeAutoObservable(this, { queuedMarkerIds: computedStruct });
  }

  start(): void {
    this.dependencies.syncQueue.on('rejected', (operation, error) =>
      this.handleRejection(operation, describeBackendError(error)),
    );
  }

  /** The IDs of the markers that the backend has not received yet. */
  get queuedMarkerIds(): ReadonlySet<string> {
    return new Set(
      this.dependencies.syncQueue.operations.flatMap((operation) =>
        operation.type === 'saveMarker' ? [operation.marker.id] : [],
      ),
    );
  }

  loadMarkers(serverId: string): Promise<void> {
    return this.getRecord(serverId).load();
  }

  getMarkers(serverId: string): readonly UserMarker[] {
    return this.getRecord(serverId).value;
  }

  /** Counts the saves and deletions that the backend has not received yet. */
  getQueuedCount(serverId: string): number {
    return this.dependencies.syncQueue.operations.filter(
      (operation) =>
        operation.serverId === serverId &&
        (operation.type === 'saveMarker' || operation.type === 'deleteMarker'),
    ).length;
  }

  getWipedMarkers(server: Server): UserMarker[] {
    return this.getMarkers(server.id).filter((marker) =>
      isFromLastWipe(marker, server),
    );
  }

  /**
   * `wipeTime` is that of the displayed map. Throws if `draft` has invalid
   * content or is outside the map.
   */
  saveMarker(
    server: Server,
    draft: MarkerDraft,
    wipeTime = server.wipeTime,
  ): UserMarker {
    const { x, y } = draft;
    const { mapSize } = server;
    if (mapSize === null || !isInsideMap(draft, mapSize)) {
      throw new RangeError(
        `x and y must be between 0 and ${mapSize}, received ${x} and ${y}`,
      );
    }
    const currentTime = this.dependencies.scheduler.getTime();
    const previous = this.getMarkers(server.id).find(
      ({ id }) => id === draft.id,
    );
    const marker: UserMarker = {
      ...markerContentSchema.parse(draft),
      id: previous?.id ?? createUuid(),
      serverId: server.id,
      x,
      y,
      createdAt: previous?.createdAt ?? currentTime,
      // The backend ignores a version that is older than the stored one.
      updatedAt: Math.max(currentTime, previous?.updatedAt ?? 0),
      wipeTime,
      refusalMessage: null,
    };
    this.getRecord(server.id).update((markers) => [
      ...removeById(markers, marker.id),
      marker,
    ]);
    this.uploadMarkers([marker]);
    return marker;
  }

  async unshareMarkers(serverId: string): Promise<void> {
    const record = this.getRecord(serverId);
    await record.load();
    const sharedMarkers = record.value.filter(({ isShared }) => isShared);
    if (sharedMarkers.length > 0) {
      const unshare = (marker: UserMarker) =>
        marker.isShared ? { ...marker, isShared: false } : marker;
      record.update((markers) => markers.map(unshare));
      this.uploadMarkers(sharedMarkers.map(unshare));
    }
  }

  deleteMarkers(serverId: string, markerIds: readonly string[]): void {
    const deletedIds = new Set(markerIds);
    this.getRecord(serverId).update((markers) =>
      markers.filter(({ id }) => !deletedIds.has(id)),
    );
    this.dependencies.syncQueue.enqueue(
      ...markerIds.map((markerId): SyncOperation => ({
        type: 'deleteMarker',
        serverId,
        markerId,
      })),
    );
  }

  /** The backend deletes its copies together with the server. */
  removeLocalMarkers(serverId: string): void {
    this.getRecord(serverId).set([]);
  }

  uploadMarkers(markers: readonly UserMarker[]): void {
    this.dependencies.syncQueue.enqueue(
      ...markers.map((marker): SyncOperation => ({
        type: 'saveMarker',
        serverId: marker.serverId,
        marker,
      })),
    );
  }

  private handleRejection(operation: SyncOperation, refusalMessage: string) {
    if (operation.type === 'saveMarker') {
      const { id, serverId, label } = operation.marker;
      this.getRecord(serverId).update((markers) =>
        updateById(markers, id, { refusalMessage }),
      );
      this.dependencies.ui.showToast(
        `“${label}” is saved on this phone only. ${refusalMessage}`,
      );
    }
  }
}
