import { StyleSheet, View } from 'react-native';
import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { Typography } from '../../../components/Typography';
import { useTheme } from '../../../hooks/useTheme';
import { RADIUS, SPACING } from '../../../theme';
import { MINUTE_MS } from '../../../utils/durations';
import { describeProgress } from '../describeProgress';
import type { AlarmTestProgress } from '../../../stores/alarmTest/AlarmTestStore';

interface TestProgressProps {
  progress: AlarmTestProgress;
  /** `null` while no test is running. */
  remainingMs: number | null;
}

export function TestProgress({ progress, remainingMs }: TestProgressProps) {
  const { colors } = useTheme();
  const { arrivedCount, alarmCount } = progress;
  const width = `${(100 * arrivedCount) / alarmCount}%` as const;
  return (
    <Card>
      <View style={styles.header}>
        <Typography role="heading" variant="heading" aria-live="polite">
          {describeProgress(progress)}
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
      <View
        aria-hidden
        style={[styles.track, { backgroundColor: colors.surfaceRaised }]}
      >
        <View
          style={[styles.track, { width, backgroundColor: colors.success }]}
        />
      </View>
      <Typography variant="caption" color="textSecondary">
        {remainingMs === null
          ? 'Every alarm rings as usual now. The ticks last until the wipe.'
          : 'Trip each alarm once. Your phone chimes, and nothing is shared with your squad. A second trip rings as usual.'}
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
