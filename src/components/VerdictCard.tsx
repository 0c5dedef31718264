import { StyleSheet, View } from 'react-native';
import { useTheme } from '../hooks/useTheme';
import { RADIUS, SPACING, STRONG_TONE_COLORS } from '../theme';
import { Icon } from './Icon';
import { Typography } from './Typography';

const ICONS = {
  success: 'shield-checkmark-outline',
  neutral: 'eye-off-outline',
  warning: 'warning-outline',
} as const;

export interface Verdict {
  tone: keyof typeof ICONS;
  title: string;
  message: string;
}

export function VerdictCard({ tone, title, message }: Verdict) {
  const { colors } = useTheme();
  const { foreground, background } = STRONG_TONE_COLORS[tone];
  return (
    <View style={[styles.card, { backgroundColor: colors[background] }]}>
      <Icon name={ICONS[tone]} size={28} color={foreground} />
      <View style={styles.text}>
        <Typography role="heading" variant="heading" color={foreground}>
          {title}
        </Typography>
        <Typography variant="caption">{message}</Typography>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADIUS.card,
  },
  text: { flex: 1 },
});
