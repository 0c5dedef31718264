import { ActivityIndicator, StyleSheet } from 'react-native';
import { useTheme } from '../hooks/useTheme';
import { RADIUS, SIZE, SPACING } from '../theme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { Typography } from './Typography';
import type { ColorName } from '../theme';
import type { IconName } from './Icon';
import type { StyleProp, ViewStyle } from 'react-native';

type ButtonVariant = 'primary' | 'secondary' | 'danger' | 'plain';

const VARIANT_COLORS: Record<
  ButtonVariant,
  { foreground: ColorName; background?: ColorName }
> = {
  primary: { foreground: 'onAccent', background: 'accent' },
  secondary: { foreground: 'textPrimary', background: 'surfaceRaised' },
  danger: { foreground: 'danger', background: 'dangerSurface' },
  plain: { foreground: 'textPrimary' },
};

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  isBusy?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isBusy = false,
  disabled = false,
  style,
}: ButtonProps) {
  const { colors, colorScheme } = useTheme();
  const { foreground, background } = VARIANT_COLORS[variant];
  // In the light theme, `surfaceRaised` is close to the screen's background.
  const hasBorder = variant === 'secondary' && colorScheme === 'light';
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      onPress={() => onPress()}
      style={[
        styles.button,
        background && { backgroundColor: colors[background] },
        hasBorder && [styles.bordered, { borderColor: colors.border }],
        style,
      ]}
    >
      {isBusy ? (
        <ActivityIndicator color={colors[foreground]} />
      ) : (
        icon && <Icon name={icon} color={foreground} />
      )}
      <Typography
        variant="button"
        color={foreground}
        align="center"
        style={styles.label}
      >
        {label}
      </Typography>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: SIZE.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.button,
  },
  bordered: { borderWidth: 1 },
  label: { flexShrink: 1 },
});
