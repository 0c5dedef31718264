import { StyleSheet, View } from 'react-native';
import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { Typography } from '../../../components/Typography';
import { useTheme } from '../../../hooks/useTheme';
import { RADIUS, SPACING } from '../../../theme';
import { MINUTE_MS } from '../../../utils/durations';
import type { ProgressDescription } from '../describeProgress';

interface TestProgressProps {
  progress: ProgressDescription;
  instruction: string;
  /** `null` while no test is running. */
  remainingMs: number | null;
}

export function TestProgress({
  progress: { label, fraction },
  instruction,
  remainingMs,
}: TestProgressProps) {
  const { colors } = useTheme();
  return (
    <Card>
      <View style={styles.header}>
        <Typography role="heading" variant="heading" aria-live="polite">
          {label}
        </Typography>
        <Badge
          tone="neutral"
          icon={remainingMs === null ? 'stop-circle-outline' : 'time-outline'}
          label={
            remainingMs === null
              ? 'Not running'
              : `Ends in ${Math.ceil(remainingMs / MINUTE_MS)} min`
          }
        />
      </View>
      {fraction !== null && (
        <View
          aria-hidden
          style={[styles.track, { backgroundColor: colors.surfaceRaised }]}
        >
          <View
            style={[
              styles.track,
              { width: `${100 * fraction}%`, backgroundColor: colors.success },
            ]}
          />
        </View>
      )}
      <Typography variant="caption" color="textSecondary">
        {instruction}
      </Typography>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
  track: { height: 8, borderRadius: RADIUS.full },
});
