import { makeAutoObservable, observableRef } from 'mobx';
import { MapContentStore } from './MapContentStore';
import {
  createDraft,
  getPositionError,
  MarkerEditorStore,
} from './MarkerEditorStore';
import type { ContentDependencies } from './MapContentStore';
import type { MapItem } from './mapItems';
import type { MarkerDraft } from './MarkerStore';
import type { Server } from '../../types/server';
import type { ConnectionStore } from '../connections/ConnectionStore';
import type { ServerStore } from '../servers/ServerStore';
import type { UiStore } from '../session/UiStore';
import type { ConnectionStatus, Position } from '@breachbell/companion';

type Sheet =
  | { type: 'layers' | 'clearWipe' }
  | { type: 'selection'; itemIds: string[] }
  | { type: 'editor'; editor: MarkerEditorStore };

interface Dependencies extends ContentDependencies {
  connections: ConnectionStore;
  servers: ServerStore;
  ui: UiStore;
}

/** The state of one Map screen. The camera itself is on the UI thread. */
export class MapScreenStore {
  readonly content;
  sheet: Sheet | null = null;
  /** The pin under a finger that has not been lifted yet. */
  private pendingDraft: MarkerDraft | null = null;

  constructor(
    private readonly dependencies: Dependencies,
    private readonly initialServer: Server,
  ) {
    this.content = new MapContentStore(dependencies, this);
    makeAutoObservable<this, 'dependencies' | 'initialServer' | 'pendingDraft'>(
      this,
      {
        dependencies: false,
        pendingDraft: observableRef,
        initialServer: false,
        sheet: observableRef,
      },
    );
  }

  /** A removed server is read once more before its screen unmounts. */
  get server(): Server {
    const { servers } = this.dependencies;
    return servers.findServer(this.initialServer.id) ?? this.initialServer;
  }

  get connectionState(): ConnectionStatus['state'] {
    return this.dependencies.connections.getStatus(this.server).state;
  }

  /** Whether the data is cached and no update is about to arrive. */
  get isStale(): boolean {
    return !['live', 'connecting'].includes(this.connectionState);
  }

  get draft(): MarkerDraft | null {
    return this.sheet?.type === 'editor'
      ? this.sheet.editor.draft
      : this.pendingDraft;
  }

  get isEditing(): boolean {
    return this.sheet?.type === 'editor';
  }

  /** Omits the items that were removed since they were selected. */
  get selectedItems(): MapItem[] {
    const itemIds = this.sheet?.type === 'selection' ? this.sheet.itemIds : [];
    return itemIds.flatMap((id) => this.content.itemsById.get(id) ?? []);
  }

  setSheet(sheet: Sheet | null): void {
    this.sheet = sheet;
  }

  requestSheetClose(): void {
    if (this.sheet?.type === 'editor') {
      this.sheet.editor.requestClose();
    } else {
      this.sheet = null;
    }
  }

  selectItems(items: MapItem[]): void {
    // A long press on a marker can also end as a press of that marker.
    if (!this.draft) {
      this.sheet = { type: 'selection', itemIds: items.map(({ id }) => id) };
    }
  }

  addMarker(position: Position): void {
    this.placeDraft(position);
    this.editPendingDraft();
  }

  placeDraft(position: Position): void {
    const errorMessage = getPositionError(position, this.server);
    if (errorMessage) {
      this.dependencies.ui.showToast(errorMessage);
    } else {
      this.pendingDraft = createDraft(position);
    }
  }

  editPendingDraft(): void {
    if (this.pendingDraft) {
      this.editMarker(this.pendingDraft);
      this.pendingDraft = null;
    }
  }

  editMarker(draft: MarkerDraft): void {
    const editor = new MarkerEditorStore(this.dependencies, draft, () =>
      this.setSheet(null),
    );
    this.sheet = { type: 'editor', editor };
  }
}
