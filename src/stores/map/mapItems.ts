import { isFromLastWipe } from './isFromLastWipe';
import type { MarkerDraft } from './MarkerStore';
import type { MemberStatus, TeamMember } from './TeamStore';
import type { UserMarker } from '../../types/marker';
import type { Server } from '../../types/server';
import type { SquadMarker } from '../../types/squad';
import type { GameMarker, MapNote, Position } from '@breachbell/companion';

export const DRAFT_ITEM_ID = 'draft';

type MarkerStatus = 'queued' | 'rejected' | 'wiped';

interface BaseItem extends Position {
  id: string;
  title: string;
  status: MemberStatus | MarkerStatus | null;
}

/** Anything that has a position on the map. `kind` is also its layer. */
export type MapItem = BaseItem &
  (
    | { kind: 'player'; member?: TeamMember }
    | { kind: 'ownMarker'; marker: MarkerDraft; refusalMessage: string | null }
    | { kind: 'squadMarker'; marker: SquadMarker }
    | { kind: 'note'; note: MapNote }
    | { kind: 'event' | 'vending' | 'monument' }
  );

export const STATUS_LABELS: Record<MemberStatus | MarkerStatus, string> = {
  online: 'Online',
  dead: 'Dead',
  offline: 'Offline',
  queued: 'Waiting to sync',
  rejected: 'Not synced',
  wiped: 'Last wipe',
};

export function createMemberItem(member: TeamMember): MapItem {
  const { platformId, x, y, displayName: title, status } = member;
  const id = `member/${platformId}`;
  return { kind: 'player', id, x, y, title, status, member };
}

function getOwnMarkerStatus(
  marker: UserMarker,
  server: Server,
  isQueued: boolean,
): MarkerStatus | null {
  if (isQueued) {
    return 'queued';
  }
  if (marker.refusalMessage !== null) {
    return 'rejected';
  }
  return isFromLastWipe(marker, server) ? 'wiped' : null;
}

export function createOwnMarkerItem(
  marker: UserMarker,
  server: Server,
  isQueued: boolean,
): MapItem {
  const { x, y, label: title, refusalMessage } = marker;
  const id = `own/${marker.id}`;
  const status = getOwnMarkerStatus(marker, server, isQueued);
  return { kind: 'ownMarker', id, x, y, title, status, marker, refusalMessage };
}

export function createDraftItem(draft: MarkerDraft): MapItem {
  return {
    kind: 'ownMarker',
    id: DRAFT_ITEM_ID,
    x: draft.x,
    y: draft.y,
    title: draft.label.trim() || 'New marker',
    status: null,
    marker: draft,
    refusalMessage: null,
  };
}

export function createSquadMarkerItem(
  marker: SquadMarker,
  server: Server,
): MapItem {
  const { x, y, label: title } = marker;
  const id = `squad/${marker.id}`;
  const status = isFromLastWipe(marker, server) ? 'wiped' : null;
  return { kind: 'squadMarker', id, x, y, title, status, marker };
}

export function createNoteItem(note: MapNote, index: number): MapItem {
  const { x, y } = note;
  // The game gives a note no ID, and two notes can share a position.
  const id = `note/${index}/${x}/${y}`;
  const title = note.label || (note.kind === 'death' ? 'Last death' : 'Note');
  return { kind: 'note', id, x, y, title, status: null, note };
}

export function createGameItem({ id, kind, x, y, label }: GameMarker): MapItem {
  // Only player markers can lack a label.
  const title = label ?? 'Player';
  return { kind, id: `game/${id}`, x, y, title, status: null };
}

/** Returns what qualifies the title of `item`: its author and its status. */
export function getQualifiers(item: MapItem): string[] {
  const { status } = item;
  const hasStatus = status !== null && status !== 'online';
  return [
    ...(item.kind === 'squadMarker' ? [item.marker.authorName] : []),
    ...(hasStatus ? [STATUS_LABELS[status].toLowerCase()] : []),
  ];
}
