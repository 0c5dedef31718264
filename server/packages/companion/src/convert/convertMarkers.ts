import { AppMarkerType, type AppMarker } from '../generated/companion';
import { MAX_LABEL_LENGTH, sanitizeGameText } from '../text';
import { convertOptionalId, hasFinitePosition } from './scalars';
import type { GameMarker } from '../gameData';

const MAX_MARKER_COUNT = 4_000;

const DEFAULTS_BY_TYPE = new Map<
  AppMarkerType,
  Pick<GameMarker, 'kind' | 'label'>
>([
  [AppMarkerType.PLAYER, { kind: 'player', label: null }],
  [AppMarkerType.EXPLOSION, { kind: 'event', label: 'Explosion' }],
  [
    AppMarkerType.VENDING_MACHINE,
    { kind: 'vending', label: 'Vending Machine' },
  ],
  [AppMarkerType.CH47, { kind: 'event', label: 'Chinook' }],
  [AppMarkerType.CARGO_SHIP, { kind: 'event', label: 'Cargo Ship' }],
  [AppMarkerType.CRATE, { kind: 'event', label: 'Locked Crate' }],
  [AppMarkerType.GENERIC_RADIUS, { kind: 'event', label: 'Event Zone' }],
  [
    AppMarkerType.PATROL_HELICOPTER,
    { kind: 'event', label: 'Patrol Helicopter' },
  ],
  [
    AppMarkerType.TRAVELLING_VENDOR,
    { kind: 'event', label: 'Travelling Vendor' },
  ],
]);

/** Omits markers of an unknown type or without a finite position. */
export function convertMarkers(markers: AppMarker[]): GameMarker[] {
  return markers.slice(0, MAX_MARKER_COUNT).flatMap((marker) => {
    const defaults = DEFAULTS_BY_TYPE.get(marker.type);
    if (!defaults || !hasFinitePosition(marker)) {
      return [];
    }
    const name = sanitizeGameText(marker.name ?? '', MAX_LABEL_LENGTH);
    return {
      id: marker.id,
      kind: defaults.kind,
      x: marker.x,
      y: marker.y,
      label: name || defaults.label,
      platformId: convertOptionalId(marker.steamId),
    };
  });
}
