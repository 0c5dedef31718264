import { StyleSheet, View } from 'react-native';
import { SPACING } from '../theme';
import { Typography } from './Typography';
import type { ColorName } from '../theme';

export interface Statistic {
  value: string;
  label: string;
}

interface StatisticsRowProps {
  statistics: readonly Statistic[];
  /** Overrides the colour of both the values and the labels. */
  color?: ColorName;
}

export function StatisticsRow({ statistics, color }: StatisticsRowProps) {
  return (
    <View style={styles.row}>
      {statistics.map(({ value, label }) => (
        <View key={label} accessible style={styles.statistic}>
          <Typography variant="subheading" color={color}>
            {value}
          </Typography>
          <Typography variant="caption" color={color ?? 'textSecondary'}>
            {label}
          </Typography>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  statistic: { flexGrow: 1 },
});
