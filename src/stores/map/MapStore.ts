import {
  gameMapSchema,
  gameMarkerSchema,
  isSameWipe,
} from '@breachbell/companion';
import { makeAutoObservable, reaction } from 'mobx';
import { z } from 'zod';
import { reuseEqualItems } from '../../utils/collections';
import { HOUR_MS } from '../../utils/durations';
import { layerVisibilitySchema } from './mapLayers';
import type { MapLayer } from './mapLayers';
import type { TeamStore } from './TeamStore';
import type { AppServices } from '../../services/platform/AppServices';
import type { RecordStorage } from '../../services/storage/RecordStorage';
import type { Server } from '../../types/server';
import type { ConnectionStore } from '../connections/ConnectionStore';
import type { ServerStore } from '../servers/ServerStore';
import type { GameMap, GameMarker } from '@breachbell/companion';

const MAX_IMAGE_BYTES = 32 * 1024 * 1024;

/** An admin can stop hiding the map at any time during a wipe. */
const HIDDEN_MAP_LIFETIME_MS = HOUR_MS;

const cachedMapSchema = gameMapSchema
  .omit({ imageBase64: true, imageUrl: true })
  .extend({
    /** `null` if the server hides its map. */
    imageFileName: z.string().nullable(),
    fetchedAt: z.number().default(0),
  });

export type CachedMap = z.infer<typeof cachedMapSchema>;

type FetchStatus = 'fetching' | 'failed' | 'completed';

interface Dependencies {
  services: Pick<AppServices, 'imageCache' | 'scheduler'>;
  storage: RecordStorage;
  servers: ServerStore;
  connections: ConnectionStore;
  teams: TeamStore;
}

/** Each server's map, fetched once per wipe, and its last game markers. */
export class MapStore {
  private readonly getMapRecord;
  private readonly getMarkerRecord;
  private readonly getMarkerTimeRecord;
  private readonly layerRecord;
  private readonly imageUris = new Map<string, string | null>();
  private readonly fetchStatuses = new Map<string, FetchStatus>();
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
    this.getMarkerTimeRecord = storage.openServerRecords(
      'gameMarkersUpdatedAt',
      z.number().nullable(),
      null,
    );
    this.layerRecord = storage.openRecord(
      'mapLayers',
      layerVisibilitySchema,
      {},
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

  isFetching(serverId: string): boolean {
    return this.fetchStatuses.get(serverId) === 'fetching';
  }

  hasFetchFailed(serverId: string): boolean {
    return this.fetchStatuses.get(serverId) === 'failed';
  }

  isLayerVisible(layer: MapLayer): boolean {
    return this.layerRecord.value[layer] ?? true;
  }

  setLayerVisible(layer: MapLayer, isVisible: boolean): void {
    this.layerRecord.update((layers) => ({ ...layers, [layer]: isVisible }));
  }

  /** Omits the markers of team members, whom the team's data shows. */
  getGameMarkers(serverId: string): GameMarker[] {
    const { teams } = this.dependencies;
    return this.getMarkerRecord(serverId).value.filter(
      ({ kind, platformId }) =>
        kind !== 'player' || !teams.findMember(serverId, platformId),
    );
  }

  /** Returns the time of the oldest live data on the map, if that is known. */
  getSavedTime(serverId: string): number | null {
    const teamTime = this.dependencies.teams.getTeam(serverId)?.updatedAt;
    if (this.getGameMarkers(serverId).length === 0) {
      return teamTime ?? (this.getMap(serverId)?.fetchedAt || null);
    }
    const markerTime = this.getMarkerTimeRecord(serverId).value;
    return markerTime && Math.min(markerTime, teamTime ?? Infinity);
  }

  setGameMarkers(serverId: string, markers: GameMarker[]): void {
    const { services, teams } = this.dependencies;
    this.getMarkerRecord(serverId).update((previousMarkers) =>
      reuseEqualItems(markers, previousMarkers),
    );
    this.getMarkerTimeRecord(serverId).set(services.scheduler.getTime());
    teams.applyPositions(serverId, markers);
  }

  async loadGameMarkers(serverId: string): Promise<void> {
    await Promise.all([
      this.getMarkerRecord(serverId).load(),
      this.getMarkerTimeRecord(serverId).load(),
    ]);
  }

  async loadCachedMap(serverId: string): Promise<void> {
    const { imageCache } = this.dependencies.services;
    await this.getMapRecord(serverId).load();
    const fileName = this.getMap(serverId)?.imageFileName;
    const imageUri = fileName ? await imageCache.getImageUri(fileName) : null;
    this.setImageUri(serverId, imageUri);
  }

  /**
   * Fetches the map unless the cache has a complete one of this wipe. A hidden
   * map is fetched again after a while, or at once if the player `isRetrying`.
   */
  async refreshMap(
    { id, wipeTime }: Server,
    { isRetrying = false } = {},
  ): Promise<void> {
    const { connections, servers } = this.dependencies;
    if (wipeTime === null || this.isFetching(id)) {
      return;
    }
    this.setFetchStatus(id, 'fetching');
    try {
      await this.loadCachedMap(id);
      if (!this.isCacheCurrent(id, wipeTime, isRetrying)) {
        await this.saveMap(id, await connections.getConnection(id).getMap());
      }
      this.setFetchStatus(id, 'completed');
    } catch {
      this.setFetchStatus(id, 'failed');
    }
    // If `wipeTime` changed during the fetch, that `refreshMap` returned early.
    const currentServer = servers.findServer(id);
    if (currentServer && currentServer.wipeTime !== wipeTime) {
      await this.refreshMap(currentServer);
    }
  }

  removeMap(serverId: string): Promise<void> {
    this.getMarkerRecord(serverId).set([]);
    return this.replaceMap(serverId, null);
  }

  private isCacheCurrent(
    serverId: string,
    wipeTime: number,
    isRetrying: boolean,
  ): boolean {
    const map = this.getMap(serverId);
    if (!map || !isSameWipe(map.wipeTime, wipeTime)) {
      return false;
    }
    const ageMs =
      this.dependencies.services.scheduler.getTime() - map.fetchedAt;
    return map.imageFileName === null
      ? !isRetrying && ageMs < HIDDEN_MAP_LIFETIME_MS
      : this.getImageUri(serverId) !== null;
  }

  private async saveMap(serverId: string, gameMap: GameMap): Promise<void> {
    const { servers, services } = this.dependencies;
    const { imageCache } = services;
    const { imageBase64, imageUrl, ...map } = gameMap;
    const fileName = `${serverId}-${map.wipeTime}.jpg`;
    if (imageBase64) {
      await imageCache.writeImage(fileName, imageBase64);
    } else if (imageUrl) {
      await imageCache.downloadImage(fileName, imageUrl, MAX_IMAGE_BYTES);
    }
    // The server or all data may have been deleted since the request was sent.
    if (this.isStopped || !servers.findServer(serverId)) {
      await imageCache.deleteImage(fileName);
      return;
    }
    const imageFileName = imageBase64 || imageUrl ? fileName : null;
    await this.replaceMap(serverId, {
      ...map,
      imageFileName,
      fetchedAt: services.scheduler.getTime(),
    });
  }

  private async replaceMap(serverId: string, map: CachedMap | null) {
    const record = this.getMapRecord(serverId);
    await record.load();
    const previousFileName = record.value?.imageFileName;
    record.set(map);
    await this.loadCachedMap(serverId);
    if (previousFileName && previousFileName !== map?.imageFileName) {
      await this.dependencies.services.imageCache.deleteImage(previousFileName);
    }
  }

  private setImageUri(serverId: string, imageUri: string | null): void {
    this.imageUris.set(serverId, imageUri);
  }

  private setFetchStatus(serverId: string, status: FetchStatus): void {
    this.fetchStatuses.set(serverId, status);
  }
}
