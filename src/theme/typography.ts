import type { TextStyle } from 'react-native';

export const FONTS = {
  heading: 'Bitter-Bold',
  regular: 'Inter-Regular',
  strong: 'Inter-SemiBold',
} as const;

export const TEXT_STYLES = {
  display: { fontFamily: FONTS.heading, fontSize: 38, lineHeight: 46 },
  title: { fontFamily: FONTS.heading, fontSize: 30, lineHeight: 36 },
  heading: { fontFamily: FONTS.heading, fontSize: 20, lineHeight: 26 },
  subheading: { fontFamily: FONTS.heading, fontSize: 17, lineHeight: 22 },
  bodyLarge: { fontFamily: FONTS.regular, fontSize: 18, lineHeight: 26 },
  body: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontFamily: FONTS.strong, fontSize: 15, lineHeight: 21 },
  button: { fontFamily: FONTS.strong, fontSize: 16, lineHeight: 22 },
  caption: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: FONTS.strong, fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: FONTS.strong, fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: FONTS.strong,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;
