import { TRAIN_TUNNEL_NAME } from '@breachbell/companion';
import { joinParts } from '../../utils/formatText';
import { ZOOM_STEP_FACTOR } from './camera';
import { estimateTextWidth, truncateToWidth } from './labelText';
import { getQualifiers } from './mapItems';
import type { Size } from './camera';
import type { Cluster } from './ClusterIndex';
import type { MapItem } from './mapItems';
import type { Position } from '@breachbell/companion';

export const LABEL_PADDING = 6;
const LABEL_HEIGHT = 17;
const LABEL_GAP = 2;
const MAX_TITLE_WIDTH = 170;
const MAX_QUALIFIER_WIDTH = 110;
/** A map has dozens of tunnels, whose one name would hide other labels. */
const MAX_TUNNEL_LABEL_UNITS_PER_POINT = 2;

export type MapEntry = MapItem | Cluster;

/** A rectangle on the screen whose centre is `offsetY` below a position. */
interface Box extends Size {
  offsetY: number;
}

export interface Label extends Box {
  text: string;
  /** The factor by which the text is larger than its default size. */
  scale: number;
}

export interface PlacedMarker {
  entry: MapEntry;
  label: Label | null;
}

/** A pin's tip is at its position. */
export const PIN_BOX = { width: 32, height: 40, offsetY: -20 };
export const ROUND_BOX = { width: 28, height: 28, offsetY: 0 };

/** In descending priority, for both labels and the stacking order. */
export const SYMBOL_BOXES: Record<MapEntry['kind'], Box> = {
  player: ROUND_BOX,
  ownMarker: PIN_BOX,
  squadMarker: PIN_BOX,
  cluster: { width: 42, height: 42, offsetY: 0 },
  note: PIN_BOX,
  event: ROUND_BOX,
  vending: ROUND_BOX,
  monument: { width: 10, height: 10, offsetY: 0 },
};

const KINDS_BY_PRIORITY = Object.keys(SYMBOL_BOXES);

/** Whether `offset + distance * zoom` is within `radius` at any served zoom. */
function isWithinRadius(distance: number, offset: number, radius: number) {
  const start = offset + distance;
  const end = offset + distance * ZOOM_STEP_FACTOR;
  return Math.min(start, end) < radius && Math.max(start, end) > -radius;
}

function canOverlap(
  first: Box & Position,
  second: Box & Position,
  unitsPerPoint: number,
): boolean {
  return (
    isWithinRadius(
      (first.y - second.y) / unitsPerPoint,
      second.offsetY - first.offsetY,
      (first.height + second.height) / 2,
    ) &&
    isWithinRadius(
      (second.x - first.x) / unitsPerPoint,
      0,
      (first.width + second.width) / 2,
    )
  );
}

function getSymbolBox({ kind, x, y }: MapEntry): Box & Position {
  return { ...SYMBOL_BOXES[kind], x, y };
}

/** Returns the label of `item` below its symbol, and then above it. */
function getLabelCandidates(
  item: MapItem,
  scale: number,
): (Label & Position)[] {
  const { x, y } = item;
  const symbol = SYMBOL_BOXES[item.kind];
  const text = joinParts(
    truncateToWidth(item.title, MAX_TITLE_WIDTH),
    ...getQualifiers(item).map((qualifier) =>
      truncateToWidth(qualifier, MAX_QUALIFIER_WIDTH),
    ),
  );
  const width = Math.ceil(estimateTextWidth(text) * scale) + 2 * LABEL_PADDING;
  const height = Math.ceil(LABEL_HEIGHT * scale);
  const distance = (symbol.height + height) / 2 + LABEL_GAP;
  return [symbol.offsetY + distance, symbol.offsetY - distance].map(
    (offsetY) => ({ x, y, text, scale, width, height, offsetY }),
  );
}

function isDistantTunnel({ kind, title }: MapItem, unitsPerPoint: number) {
  return (
    kind === 'monument' &&
    title === TRAIN_TUNNEL_NAME &&
    unitsPerPoint > MAX_TUNNEL_LABEL_UNITS_PER_POINT
  );
}

/**
 * Labels `entries` where the label covers no symbol and no other label, at any
 * zoom of the step that starts at `unitsPerPoint`. Returns them in drawing order.
 */
export function layOutMarkers(
  entries: readonly MapEntry[],
  unitsPerPoint: number,
  labelScale = 1,
): PlacedMarker[] {
  const occupiedBoxes = entries
    .filter(({ kind }) => kind !== 'monument')
    .map(getSymbolBox);
  const isFree = (box: Box & Position) =>
    !occupiedBoxes.some((other) => canOverlap(box, other, unitsPerPoint));
  const sortedEntries = KINDS_BY_PRIORITY.flatMap((kind) =>
    entries.filter((entry) => entry.kind === kind),
  );

  const markers: PlacedMarker[] = [];
  for (const entry of sortedEntries) {
    const candidates =
      entry.kind === 'cluster' || isDistantTunnel(entry, unitsPerPoint)
        ? []
        : getLabelCandidates(entry, labelScale);
    const label = candidates.find(isFree) ?? null;
    if (label) {
      occupiedBoxes.push(label);
    }
    markers.push({ entry, label });
  }
  return markers.reverse();
}

/** Whether the symbols of two entries can cover each other at this zoom step. */
export function canSymbolsOverlap(
  first: MapEntry,
  second: MapEntry,
  unitsPerPoint: number,
): boolean {
  return canOverlap(getSymbolBox(first), getSymbolBox(second), unitsPerPoint);
}
