import { FONTS } from '../theme';
import type { Theme } from '../theme';
import type { Theme as NavigationTheme } from '@react-navigation/native';

// Each font file is a family of its own, so its weight must stay `normal`.
const REGULAR_FONT = {
  fontFamily: FONTS.regular,
  fontWeight: 'normal',
} as const;
const STRONG_FONT = { fontFamily: FONTS.strong, fontWeight: 'normal' } as const;

export function createNavigationTheme({
  colorScheme,
  colors,
}: Theme): NavigationTheme {
  return {
    dark: colorScheme === 'dark',
    colors: {
      primary: colors.accentText,
      background: colors.background,
      card: colors.surface,
      text: colors.textPrimary,
      border: colors.border,
      notification: colors.accent,
    },
    fonts: {
      regular: REGULAR_FONT,
      medium: STRONG_FONT,
      bold: STRONG_FONT,
      heavy: STRONG_FONT,
    },
  };
}
