import { isInsideMap } from '@breachbell/companion';
import { markerContentSchema } from '@breachbell/domain';
import { makeAutoObservable, observableRef } from 'mobx';
import { OUTSIDE_MAP_MESSAGE } from '../../services/api/describeBackendError';
import { getFieldError } from '../../utils/formatText';
import type { MapStore } from './MapStore';
import type { MarkerDraft, MarkerStore } from './MarkerStore';
import type { Server } from '../../types/server';
import type { Position } from '@breachbell/companion';
import type { MarkerContent } from '@breachbell/domain';

const CONTENT_FIELDS = markerContentSchema.keyof().options;

type Confirmation = 'delete' | 'discard';

interface Dependencies {
  maps: MapStore;
  markers: MarkerStore;
}

export type TextFieldName = 'label' | 'note';

export function getPositionError(position: Position, { mapSize }: Server) {
  return mapSize !== null && isInsideMap(position, mapSize)
    ? null
    : OUTSIDE_MAP_MESSAGE;
}

export function createDraft({ x, y }: Position): MarkerDraft {
  const content = { label: '', colour: 0, icon: 0, note: '', isShared: false };
  return { ...content, id: null, x, y };
}

/**
 * One use of the Marker editor. The state is kept here because the sheet
 * unmounts while another screen, such as Raid, is in front.
 */
export class MarkerEditorStore {
  draft: MarkerDraft;
  pendingConfirmation: Confirmation | null = null;
  /** The field to keep in view. Each new object requests a scroll to it. */
  activeField: { name: TextFieldName } = { name: 'label' };
  private hasSaveFailed = false;

  constructor(
    private readonly dependencies: Dependencies,
    readonly initialDraft: MarkerDraft,
    readonly closeEditor: () => void,
  ) {
    this.draft = initialDraft;
    makeAutoObservable<this, 'dependencies'>(this, {
      dependencies: false,
      initialDraft: false,
      draft: observableRef,
      activeField: observableRef,
    });
  }

  get labelError(): string | null {
    const { label } = this.draft;
    // A label is empty before the player has had a chance to type it.
    return label === '' && !this.hasSaveFailed
      ? null
      : getFieldError(markerContentSchema.shape.label, label, 'label');
  }

  get noteError(): string | null {
    const { note } = this.draft;
    return getFieldError(markerContentSchema.shape.note, note, 'note');
  }

  updateDraft(changes: Partial<MarkerContent>): void {
    this.draft = { ...this.draft, ...changes };
  }

  setActiveField(name: TextFieldName): void {
    this.activeField = { name };
  }

  setPendingConfirmation(confirmation: Confirmation | null): void {
    this.pendingConfirmation = confirmation;
  }

  saveMarker(server: Server): void {
    this.hasSaveFailed =
      !markerContentSchema.safeParse(this.draft).success ||
      getPositionError(this.draft, server) !== null;
    if (this.hasSaveFailed) {
      this.setActiveField(this.labelError ? 'label' : 'note');
      return;
    }
    const { maps, markers } = this.dependencies;
    // With its ID, a second press during the closing animation is an edit.
    this.draft = markers.saveMarker(
      server,
      this.draft,
      maps.getMap(server.id)?.wipeTime,
    );
    maps.setLayerVisible('ownMarker', true);
    this.closeEditor();
  }

  deleteMarker(server: Server): void {
    if (this.draft.id !== null) {
      this.dependencies.markers.deleteMarkers(server.id, [this.draft.id]);
    }
    this.closeEditor();
  }

  /** Cancels a confirmation, asks about changes, or closes the editor. */
  requestClose(): void {
    const hasChanges = CONTENT_FIELDS.some(
      (field) => this.draft[field] !== this.initialDraft[field],
    );
    if (this.pendingConfirmation) {
      this.pendingConfirmation = null;
    } else if (hasChanges) {
      this.pendingConfirmation = 'discard';
    } else {
      this.closeEditor();
    }
  }
}
