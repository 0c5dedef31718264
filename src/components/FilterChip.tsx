import { StyleSheet, View } from 'react-native';
import { useTheme } from '../hooks/useTheme';
import { RADIUS, SIZE, SPACING } from '../theme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

interface FilterChipProps {
  label: string;
  isSelected: boolean;
  opensMenu?: boolean;
  onPress: () => void;
}

export function FilterChip({
  label,
  isSelected,
  opensMenu = false,
  onPress,
}: FilterChipProps) {
  const { colors } = useTheme();
  const foreground = isSelected ? 'background' : 'textPrimary';
  const chipColors = {
    backgroundColor: isSelected ? colors.textPrimary : colors.surface,
    borderColor: isSelected ? colors.textPrimary : colors.border,
  };
  return (
    <Touchable
      role={opensMenu ? 'button' : 'radio'}
      aria-checked={opensMenu ? undefined : isSelected}
      onPress={onPress}
      style={styles.touchTarget}
    >
      <View style={[styles.chip, chipColors]}>
        <Typography
          variant="captionStrong"
          color={foreground}
          numberOfLines={1}
          style={styles.label}
        >
          {label}
        </Typography>
        {opensMenu && <Icon name="chevron-down" size={14} color={foreground} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchTarget: { minHeight: SIZE.touchTarget, justifyContent: 'center' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: 14,
    paddingVertical: SPACING.sm,
    borderWidth: 1,
    borderRadius: RADIUS.full,
  },
  label: { maxWidth: 160 },
});
