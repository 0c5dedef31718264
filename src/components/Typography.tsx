import { Text } from 'react-native';
import { useTheme } from '../hooks/useTheme';
import { TEXT_STYLES } from '../theme';
import type { ColorName, TextVariant } from '../theme';
import type { TextProps } from 'react-native';

const LARGE_FONT_SIZE = 30;
const MAX_LARGE_FONT_SCALE = 1.3;
const MAX_FONT_SCALE = 2;

interface TypographyProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center';
}

export function Typography({
  variant = 'body',
  color = 'textPrimary',
  align,
  style,
  ...textProps
}: TypographyProps) {
  const { colors } = useTheme();
  const textStyle = TEXT_STYLES[variant];
  const isLarge = textStyle.fontSize >= LARGE_FONT_SIZE;
  return (
    <Text
      maxFontSizeMultiplier={isLarge ? MAX_LARGE_FONT_SCALE : MAX_FONT_SCALE}
      style={[textStyle, { color: colors[color], textAlign: align }, style]}
      {...textProps}
    />
  );
}
