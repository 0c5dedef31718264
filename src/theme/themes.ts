import { createContext } from 'react';
import {
  DARK_COLORS,
  KEEP_AWAKE_COLORS,
  LIGHT_COLORS,
  RAID_COLORS,
} from './colors';
import type { Palette } from './colors';

export interface Theme {
  colorScheme: 'light' | 'dark';
  colors: Palette;
}

export const THEMES = {
  light: { colorScheme: 'light', colors: LIGHT_COLORS },
  dark: { colorScheme: 'dark', colors: DARK_COLORS },
  raid: { colorScheme: 'dark', colors: RAID_COLORS },
  keepAwake: { colorScheme: 'dark', colors: KEEP_AWAKE_COLORS },
} satisfies Record<string, Theme>;

export const ThemeContext = createContext<Theme>(THEMES.dark);
