import { gameMapSchema, gameMarkerSchema } from '@breachbell/companion';
import { makeAutoObservable, reaction } from 'mobx';
import { z } from 'zod';
import type { ConnectionStore } from './ConnectionStore';
import type { AppServices } from '../services/platform/AppServices';
import type { RecordStorage } from '../services/storage/RecordStorage';
import type { Server } from '../types/server';
import type { GameMap, GameMarker } from '@breachbell/companion';

const MAX_IMAGE_BYTES = 32 * 1024 * 1024;

const cachedMapSchema = gameMapSchema
  .omit({ imageBase64: true, imageUrl: true })
  .extend({
    /** `null` if the server hides its map. */
    imageFileName: z.string().nullable(),
  });

export type CachedMap = z.infer<typeof cachedMapSchema>;

interface Dependencies {
  services: Pick<AppServices, 'imageCache'>;
  storage: RecordStorage;
  connections: ConnectionStore;
}

/** Each server's map, fetched once per wipe, and its last game markers. */
export class MapStore {
  private readonly getMapRecord;
  private readonly getMarkerRecord;
  private readonly imageUris = new Map<string, string | null>();
  private readonly fetchStatuses = new Map<
    string,
    'fetching' | 'failed' | null
  >();
  private isStopped = false;

  constructor(private readonly dependencies: Dependencies) {
    const { storage } = dependencies;
    this.getMapRecord = storage.openServerRecords(
      'map',
      cachedMapSchema.nullable(),
      null,
    );
    this.getMarkerRecord = storage.openServerRecords(
      'gameMarkers',
      z.array(gameMarkerSchema),
      [],
    );
    makeAutoObservable(this);
  }

  /** Returns the function that stops fetching maps. */
  start(): () => void {
    const { connections } = this.dependencies;
    const disposeReaction = reaction(
      () =>
        connections.liveServers.map(({ id, wipeTime }) => id + wipeTime).join(),
      () =>
        connections.liveServers.forEach((server) => this.refreshMap(server)),
    );
    return () => {
      disposeReaction();
      this.isStopped = true;
    };
  }

  getMap(serverId: string): CachedMap | null {
    return this.getMapRecord(serverId).value;
  }

  getImageUri(serverId: string): string | null {
    return this.imageUris.get(serverId) ?? null;
  }

  hasFetchFailed(serverId: string): boolean {
    return this.fetchStatuses.get(serverId) === 'failed';
  }

  getGameMarkers(serverId: string): readonly GameMarker[] {
    return this.getMarkerRecord(serverId).value;
  }

  setGameMarkers(serverId: string, markers: GameMarker[]): void {
    this.getMarkerRecord(serverId).set(markers);
  }

  loadGameMarkers(serverId: string): Promise<void> {
    return this.getMarkerRecord(serverId).load();
  }

  async loadCachedMap(serverId: string): Promise<void> {
    const { imageCache } = this.dependencies.services;
    await this.getMapRecord(serverId).load();
    const fileName = this.getMap(serverId)?.imageFileName;
    const imageUri = fileName ? await imageCache.getImageUri(fileName) : null;
    this.setImageUri(serverId, imageUri);
  }

  /** Fetches the map unless the cache has a complete one of this wipe. */
  async refreshMap({ id, wipeTime }: Server): Promise<void> {
    if (wipeTime === null || this.fetchStatuses.get(id) === 'fetching') {
      return;
    }
    this.setFetchStatus(id, 'fetching');
    try {
      await this.loadCachedMap(id);
      const map = this.getMap(id);
      const isImageLost = map?.imageFileName && !this.getImageUri(id);
      if (map?.wipeTime !== wipeTime || isImageLost) {
        const connection = this.dependencies.connections.getConnection(id);
        await this.saveMap(id, await connection.getMap());
      }
      this.setFetchStatus(id, null);
    } catch {
      this.setFetchStatus(id, 'failed');
    }
  }

  async removeMap(serverId: string): Promise<void> {
    const record = this.getMapRecord(serverId);
    await record.load();
    const fileName = record.value?.imageFileName;
    record.set(null);
    this.setGameMarkers(serverId, []);
    this.setImageUri(serverId, null);
    if (fileName) {
      await this.dependencies.services.imageCache.deleteImage(fileName);
    }
  }

  private async saveMap(serverId: string, gameMap: GameMap): Promise<void> {
    const { imageCache } = this.dependencies.services;
    const { imageBase64, imageUrl, ...map } = gameMap;
    const fileName = `${serverId}-${map.wipeTime}.jpg`;
    await this.removeMap(serverId);
    // A late response must not leave a file behind after "Delete my data".
    if (this.isStopped) {
      return;
    }
    if (imageBase64) {
      await imageCache.writeImage(fileName, imageBase64);
    } else if (imageUrl) {
      await imageCache.downloadImage(fileName, imageUrl, MAX_IMAGE_BYTES);
    }
    const imageFileName = imageBase64 || imageUrl ? fileName : null;
    this.getMapRecord(serverId).set({ ...map, imageFileName });
    await this.loadCachedMap(serverId);
  }

  private setImageUri(serverId: string, imageUri: string | null): void {
    this.imageUris.set(serverId, imageUri);
  }

  private setFetchStatus(
    serverId: string,
    status: 'fetching' | 'failed' | null,
  ) {
    this.fetchStatuses.set(serverId, status);
  }
}
