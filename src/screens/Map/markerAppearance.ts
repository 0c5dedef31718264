import { DARK_COLORS, getPlayerColor, MARKER_COLORS } from '../../theme';
import type { IconName } from '../../components/Icon';
import type { MapItem } from '../../stores/map/mapItems';

/** A marker's `icon` is an index into this array. */
export const MARKER_ICONS = [
  { name: 'Flag', value: 'flag-outline' },
  { name: 'Home', value: 'home-outline' },
  { name: 'Box', value: 'cube-outline' },
  { name: 'Skull', value: 'skull-outline' },
  { name: 'Hammer', value: 'hammer-outline' },
  { name: 'Bed', value: 'bed-outline' },
] as const;

const [ORANGE, YELLOW, GREEN, TEAL, BLUE, PURPLE] = MARKER_COLORS;

// The game's own notes index these two arrays.
const NOTE_COLORS = [
  YELLOW.value,
  BLUE.value,
  GREEN.value,
  DARK_COLORS.danger,
  PURPLE.value,
  TEAL.value,
];
const NOTE_ICONS: IconName[] = [
  'pin-outline',
  'cash-outline',
  'home-outline',
  'balloon-outline',
  'locate-outline',
  'shield-outline',
  'skull-outline',
  'bed-outline',
  'moon-outline',
  'flash-outline',
  'diamond-outline',
  'archive-outline',
];

const EVENT_ICONS = new Map<string, IconName>([
  ['Explosion', 'flame-outline'],
  ['Chinook', 'airplane-outline'],
  ['Patrol Helicopter', 'airplane-outline'],
  ['Cargo Ship', 'boat-outline'],
  ['Locked Crate', 'lock-closed-outline'],
  ['Travelling Vendor', 'bus-outline'],
]);

interface SymbolAppearance {
  fillColor: string;
  strokeColor: string;
  glyphColor: string;
  /** `null` stands for the initial of the item's title. */
  icon: IconName | null;
}

/** What players mark is filled, and what the game reports is outlined. */
interface SymbolStyle {
  color: string;
  isFilled: boolean;
  icon: IconName | null;
}

function getPlayerStyle({
  title,
  status,
  member,
}: Extract<MapItem, { kind: 'player' }>): SymbolStyle {
  if (status === 'dead') {
    return { color: DARK_COLORS.danger, isFilled: false, icon: 'skull' };
  }
  if (status === 'offline') {
    return { color: DARK_COLORS.textSecondary, isFilled: false, icon: null };
  }
  const color = getPlayerColor(title, member?.isSelf ?? false);
  return { color, isFilled: true, icon: null };
}

function getSymbolStyle(item: MapItem): SymbolStyle {
  switch (item.kind) {
    case 'player':
      return getPlayerStyle(item);
    case 'ownMarker':
    case 'squadMarker':
      return {
        color: (MARKER_COLORS[item.marker.colour] ?? ORANGE).value,
        isFilled: true,
        icon: (MARKER_ICONS[item.marker.icon] ?? MARKER_ICONS[0]).value,
      };
    case 'note':
      return item.note.kind === 'death'
        ? { color: DARK_COLORS.danger, isFilled: false, icon: 'skull-outline' }
        : {
            color: NOTE_COLORS[item.note.colour] ?? YELLOW.value,
            isFilled: false,
            icon: NOTE_ICONS[item.note.icon] ?? 'pin-outline',
          };
    case 'event':
      return {
        color: YELLOW.value,
        isFilled: false,
        icon: EVENT_ICONS.get(item.title) ?? 'radio-outline',
      };
    case 'vending':
      return { color: GREEN.value, isFilled: false, icon: 'cart-outline' };
    case 'monument':
      return {
        color: DARK_COLORS.textPrimary,
        isFilled: false,
        icon: 'business-outline',
      };
  }
}

export function getSymbolAppearance(
  item: MapItem,
  isGrey: boolean,
): SymbolAppearance {
  const { background, onAccent, textPrimary, textSecondary } = DARK_COLORS;
  const { icon, isFilled, ...style } = getSymbolStyle(item);
  const color = isGrey ? textSecondary : style.color;
  if (!isFilled) {
    return {
      fillColor: background,
      strokeColor: color,
      glyphColor: color,
      icon,
    };
  }
  const strokeColor = item.kind === 'player' ? textPrimary : onAccent;
  return { fillColor: color, strokeColor, glyphColor: onAccent, icon };
}
