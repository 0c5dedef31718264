import { StyleSheet, View } from 'react-native';
import { useTheme } from '../hooks/useTheme';
import { RADIUS, SPACING, TONE_COLORS } from '../theme';
import { Icon } from './Icon';
import { Typography } from './Typography';
import type { Tone } from '../theme';
import type { IconName } from './Icon';

export interface BadgeProps {
  label: string;
  tone: Tone;
  icon?: IconName;
}

export function Badge({ label, tone, icon }: BadgeProps) {
  const { colors } = useTheme();
  const { foreground, background } = TONE_COLORS[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }]}>
      {icon && <Icon name={icon} size={14} color={foreground} />}
      <Typography
        variant="badge"
        color={foreground}
        maxFontSizeMultiplier={1.2}
      >
        {label}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: 9,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.full,
  },
});
