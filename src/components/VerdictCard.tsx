import { StyleSheet, View } from 'react-native';
import { useTheme } from '../hooks/useTheme';
import { RADIUS, SPACING, TONE_COLORS } from '../theme';
import { Icon } from './Icon';
import { Typography } from './Typography';

export interface Verdict {
  isPassed: boolean;
  title: string;
  message: string;
}

export function VerdictCard({ isPassed, title, message }: Verdict) {
  const { colors } = useTheme();
  const { foreground, background } =
    TONE_COLORS[isPassed ? 'success' : 'warning'];
  return (
    <View style={[styles.card, { backgroundColor: colors[background] }]}>
      <Icon
        name={isPassed ? 'shield-checkmark-outline' : 'warning-outline'}
        size={28}
        color={foreground}
      />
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
