import { useContext } from 'react';
import { ThemeContext } from '../theme';
import type { Theme } from '../theme';

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
