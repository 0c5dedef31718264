import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Typography } from '../../../components/Typography';
import { useTheme } from '../../../hooks/useTheme';
import { RADIUS, SPACING, TONE_COLORS } from '../../../theme';
import type { SquadVerdict } from '../describeSquadStatus';

export function VerdictCard({ isCovered, title, message }: SquadVerdict) {
  const { colors } = useTheme();
  const { foreground, background } =
    TONE_COLORS[isCovered ? 'success' : 'warning'];
  return (
    <View style={[styles.card, { backgroundColor: colors[background] }]}>
      <Icon
        name={isCovered ? 'shield-checkmark-outline' : 'warning-outline'}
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
