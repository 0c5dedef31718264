const SHARED_COLORS = {
  accent: '#FF8B43',
  onAccent: '#1F1A16',
  onAccentDivider: '#1F1A1626',
  mapLabelBackdrop: '#1F1A1645',
  cardGradientStart: '#EDB675',
  cardGradientEnd: '#C49A66',
  destructive: '#B3261E',
  onDestructive: '#FFFFFF',
  switchTrack: '#FF8B43',
  switchThumb: '#FFFFFF',
};

export const DARK_COLORS = {
  ...SHARED_COLORS,
  backgroundTop: '#2A2420',
  background: '#191614',
  surface: '#2F2925',
  surfaceRaised: '#3C342E',
  border: '#463D35',
  textPrimary: '#F4EEE4',
  textSecondary: '#B9AC9C',
  accentText: '#FF9D5E',
  success: '#93C9A8',
  successSurface: '#28382F',
  warning: '#F2C14E',
  warningSurface: '#41361C',
  danger: '#FF8A80',
  dangerSurface: '#482624',
};

export type Palette = typeof DARK_COLORS;
export type ColorName = keyof Palette;

export const LIGHT_COLORS: Palette = {
  ...SHARED_COLORS,
  backgroundTop: '#F6E9D5',
  background: '#F2EDE4',
  surface: '#FFFCF7',
  surfaceRaised: '#F0E6D6',
  border: '#DFD2BE',
  textPrimary: '#231E1A',
  textSecondary: '#6A5E51',
  accentText: '#A5440A',
  success: '#23623F',
  successSurface: '#DCEBDD',
  warning: '#7A5400',
  warningSurface: '#FAEBC4',
  danger: '#B3261E',
  dangerSurface: '#FBE0DC',
};

export const RAID_COLORS: Palette = {
  ...DARK_COLORS,
  accent: '#FFFFFF',
  accentText: '#FFFFFF',
  background: '#200A08',
  surface: '#00000033',
  surfaceRaised: '#FFFFFF21',
  border: '#FFFFFF26',
  textPrimary: '#FFF8F2',
  textSecondary: '#F6D5CF',
};

export const RAID_GRADIENT = ['#A31D14', '#4A0F0B', '#200A08'] as const;

export const KEEP_AWAKE_COLORS: Palette = {
  ...DARK_COLORS,
  background: '#000000',
  surface: '#12100E',
  surfaceRaised: '#1E1A17',
  border: '#211D19',
  textPrimary: '#A38361',
  textSecondary: '#8E7E6C',
  success: '#5E9A78',
  warning: '#B08B35',
};

export const LOGO_COLORS = {
  gradientStart: '#FFB066',
  gradientEnd: '#FF7F36',
  bell: '#1F1A16',
  bolt: '#FF9A4D',
};

/** A marker's `colour` is an index into this array. */
export const MARKER_COLORS = [
  { name: 'Orange', value: '#FF8B43' },
  { name: 'Yellow', value: '#F2C14E' },
  { name: 'Green', value: '#8FD16A' },
  { name: 'Teal', value: '#4FC9C0' },
  { name: 'Blue', value: '#62A8F5' },
  { name: 'Purple', value: '#B48CF2' },
  { name: 'Pink', value: '#F57FB0' },
  { name: 'White', value: '#F4EEE4' },
] as const;

const OWN_PLAYER_COLOR = MARKER_COLORS[7].value;
const TEAMMATE_COLORS = MARKER_COLORS.slice(1, 7);
const HASH_MULTIPLIER = 33;
const HASH_MODULUS = 101;

/** Returns a colour that is the same for one `name` on every screen. */
export function getPlayerColor(name: string, isSelf: boolean): string {
  const hash = name
    .split('')
    .reduce(
      (sum, character) =>
        (sum * HASH_MULTIPLIER + character.charCodeAt(0)) % HASH_MODULUS,
      0,
    );
  const color = TEAMMATE_COLORS[hash % TEAMMATE_COLORS.length];
  return isSelf || !color ? OWN_PLAYER_COLOR : color.value;
}
