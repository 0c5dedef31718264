import { StyleSheet, View } from 'react-native';
import { ListCard } from '../../../components/Card';
import { Typography } from '../../../components/Typography';
import { useClock } from '../../../hooks/useClock';
import { SIZE, SPACING } from '../../../theme';
import { formatTimeWithSeconds } from '../../../utils/formatTime';
import type { AlarmRun } from '../alarmSequence';

export function AlarmSequence({ runs }: { runs: AlarmRun[] }) {
  const clock = useClock();
  return (
    <ListCard>
      {runs.map(({ id, name, occurredAt, count, isDestroyed }, index) => (
        <View key={id} accessible style={styles.row}>
          <Typography
            variant="caption"
            color="textSecondary"
            style={styles.time}
          >
            {formatTimeWithSeconds(occurredAt, clock)}
          </Typography>
          <Typography
            variant={index === 0 ? 'bodyStrong' : 'body'}
            numberOfLines={1}
            style={styles.name}
          >
            {name}
          </Typography>
          {(isDestroyed || count > 1) && (
            <Typography variant="caption" color="textSecondary">
              {isDestroyed ? 'Destroyed' : `× ${count}`}
            </Typography>
          )}
        </View>
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: SIZE.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
  },
  time: { fontVariant: ['tabular-nums'] },
  name: { flex: 1 },
});
