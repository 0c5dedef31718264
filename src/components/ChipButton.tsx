import { StyleSheet } from 'react-native';
import { useTheme } from '../hooks/useTheme';
import { RADIUS, SIZE, SPACING } from '../theme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { Typography } from './Typography';
import type { IconName } from './Icon';

interface ChipButtonProps {
  icon: IconName;
  label: string;
  /** Names the row that the button belongs to. */
  accessibleLabel: string;
  disabled: boolean;
  onPress: () => void;
}

/** A compact button at the end of a row. */
export function ChipButton({
  icon,
  label,
  accessibleLabel,
  disabled,
  onPress,
}: ChipButtonProps) {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={accessibleLabel}
      disabled={disabled}
      onPress={() => onPress()}
      style={[
        styles.chip,
        { backgroundColor: colors.surfaceRaised, borderColor: colors.border },
      ]}
    >
      <Icon name={icon} size={16} />
      <Typography variant="captionStrong" maxFontSizeMultiplier={1.2}>
        {label}
      </Typography>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: SIZE.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACING.md,
    borderWidth: 1,
    borderRadius: RADIUS.full,
  },
});
