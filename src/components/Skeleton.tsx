import { StyleSheet, View } from 'react-native';
import { useTheme } from '../hooks/useTheme';
import { RADIUS, SIZE, SPACING } from '../theme';
import { ListCard } from './Card';
import type { DimensionValue } from 'react-native';

interface SkeletonProps {
  width: DimensionValue;
  height: number;
}

export function Skeleton({ width, height }: SkeletonProps) {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.block,
        { width, height, backgroundColor: colors.surfaceRaised },
      ]}
    />
  );
}

function SkeletonLines() {
  return (
    <View style={styles.lines}>
      <Skeleton width="45%" height={14} />
      <Skeleton width="70%" height={10} />
    </View>
  );
}

export function SkeletonList({ rowCount }: { rowCount: number }) {
  return (
    <View accessible role="progressbar" aria-label="Loading">
      <ListCard>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} style={styles.row}>
            <Skeleton width={SIZE.iconTile} height={SIZE.iconTile} />
            <SkeletonLines />
          </View>
        ))}
      </ListCard>
    </View>
  );
}

export function SkeletonStatistics({ columnCount }: { columnCount: number }) {
  return (
    <View style={styles.columns}>
      {Array.from({ length: columnCount }, (_, index) => (
        <SkeletonLines key={index} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  block: { borderRadius: RADIUS.tile },
  row: {
    height: SIZE.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
  },
  columns: { flexDirection: 'row', paddingVertical: SPACING.xs },
  lines: { flex: 1, gap: SPACING.sm },
});
