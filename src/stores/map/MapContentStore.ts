import {
  computedStruct,
  makeAutoObservable,
  observableRef,
  observableStruct,
} from 'mobx';
import { getMountedBounds, isInsideBounds } from './camera';
import { ClusterIndex } from './ClusterIndex';
import { canSymbolsOverlap, layOutMarkers } from './layOutMarkers';
import {
  createDraftItem,
  createGameItem,
  createMemberItem,
  createNoteItem,
  createOwnMarkerItem,
  createSquadMarkerItem,
} from './mapItems';
import type { Camera, MountedRegion, Size } from './camera';
import type { MapEntry, PlacedMarker } from './layOutMarkers';
import type { MapItem } from './mapItems';
import type { MapStore } from './MapStore';
import type { MarkerDraft, MarkerStore } from './MarkerStore';
import type { SquadMarkerStore } from './SquadMarkerStore';
import type { TeamStore } from './TeamStore';
import type { Server } from '../../types/server';

export interface ContentDependencies {
  maps: MapStore;
  markers: MarkerStore;
  squadMarkers: SquadMarkerStore;
  teams: TeamStore;
}

/** Derives the markers to mount from a server's data and from the camera. */
export class MapContentStore {
  viewport: Size | null = null;
  labelScale = 1;
  private camera: Camera | null = null;

  constructor(
    private readonly dependencies: ContentDependencies,
    private readonly screen: { server: Server; draft: MarkerDraft | null },
  ) {
    makeAutoObservable<
      this,
      'dependencies' | 'camera' | 'gameItems' | 'screen'
    >(this, {
      dependencies: false,
      screen: false,
      viewport: observableStruct,
      camera: observableRef,
      // A poll that changes nothing must not rebuild the cluster index.
      gameItems: computedStruct,
    });
  }

  get region(): MountedRegion | null {
    const { camera, viewport } = this;
    if (!camera || !viewport) {
      return null;
    }
    const { unitsPerPoint } = camera;
    return { bounds: getMountedBounds(camera, viewport), unitsPerPoint };
  }

  get itemsById(): ReadonlyMap<string, MapItem> {
    const items = [
      ...this.unclusteredItems,
      ...this.markerItems,
      ...this.gameItems,
    ];
    return new Map(items.map((item) => [item.id, item]));
  }

  get clusterIndex(): ClusterIndex<MapItem> {
    const items = [...this.markerItems, ...this.gameItems];
    return new ClusterIndex(this.excludeHiddenLayers(items));
  }

  get placedMarkers(): PlacedMarker[] {
    if (!this.region) {
      return [];
    }
    const { bounds, unitsPerPoint } = this.region;
    const entries = [
      ...this.unclusteredItems.filter((item) => isInsideBounds(item, bounds)),
      ...this.clusterIndex.getEntries(bounds, unitsPerPoint),
    ];
    const { draft } = this.screen;
    if (!draft) {
      return layOutMarkers(entries, unitsPerPoint, this.labelScale);
    }
    const draftItem = createDraftItem(draft);
    const markers = layOutMarkers(
      [draftItem, ...entries],
      unitsPerPoint,
      this.labelScale,
    );
    // Nothing may cover the pin that is being edited.
    return [
      ...markers.filter(({ entry }) => entry !== draftItem),
      ...markers.filter(({ entry }) => entry === draftItem),
    ];
  }

  /** Ignores the empty layout of a screen that is behind another. */
  setViewport({ width, height }: Size): void {
    if (width > 0 && height > 0) {
      this.viewport = { width, height };
    }
  }

  setLabelScale(labelScale: number): void {
    this.labelScale = labelScale;
  }

  /** `camera` must be a result of `quantizeCamera`. */
  setCamera(camera: Camera): void {
    this.camera = camera;
  }

  /** Returns the `unitsPerPoint` that splits `entry`, or `null` if none does. */
  getExpansionScale(entry: MapEntry): number | null {
    return entry.kind === 'cluster'
      ? this.clusterIndex.getExpansionScale(entry)
      : null;
  }

  /** Returns the items of `entry`, and then those that its symbol may cover. */
  getItemsAt(entry: MapEntry): MapItem[] {
    const { region } = this;
    const overlappingEntries = this.placedMarkers
      .map((marker) => marker.entry)
      .filter(
        (other) =>
          region &&
          other.id !== entry.id &&
          canSymbolsOverlap(entry, other, region.unitsPerPoint) &&
          this.getExpansionScale(other) === null,
      );
    return [entry, ...overlappingEntries.reverse()].flatMap((other) =>
      other.kind === 'cluster' ? this.clusterIndex.getItems(other) : other,
    );
  }

  /** Teammates and monuments orient the player, so no cluster hides them. */
  private get unclusteredItems(): MapItem[] {
    const members = this.dependencies.teams.getMembers(this.screen.server);
    const items = [...members.map(createMemberItem), ...this.monumentItems];
    return this.excludeHiddenLayers(items);
  }

  private get monumentItems(): MapItem[] {
    const map = this.dependencies.maps.getMap(this.screen.server.id);
    return map?.monuments.map(createGameItem) ?? [];
  }

  /** Separate from `markerItems`, so that typing does not rebuild the index. */
  private get editedMarkerId(): string | null {
    return this.screen.draft?.id ?? null;
  }

  private get markerItems(): MapItem[] {
    const { markers, squadMarkers } = this.dependencies;
    const { queuedMarkerIds } = markers;
    const { server } = this.screen;
    return [
      ...markers
        .getMarkers(server.id)
        .filter(({ id }) => id !== this.editedMarkerId)
        .map((marker) =>
          createOwnMarkerItem(marker, server, queuedMarkerIds.has(marker.id)),
        ),
      ...squadMarkers
        .getMarkers(server)
        .map((marker) => createSquadMarkerItem(marker, server)),
    ];
  }

  private get gameItems(): MapItem[] {
    const { maps, teams } = this.dependencies;
    const serverId = this.screen.server.id;
    const { notes = [] } = teams.getTeam(serverId) ?? {};
    const gameMarkers = maps.getGameMarkers(serverId);
    return [...notes.map(createNoteItem), ...gameMarkers.map(createGameItem)];
  }

  private excludeHiddenLayers(items: MapItem[]): MapItem[] {
    const { maps } = this.dependencies;
    return items.filter(({ kind }) => maps.isLayerVisible(kind));
  }
}
