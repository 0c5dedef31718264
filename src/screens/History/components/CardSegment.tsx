import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../../hooks/useTheme';
import { RADIUS, SPACING } from '../../../theme';
import type { CardEdges } from '../buildHistoryRows';
import type { PropsWithChildren } from 'react';

export function CardSegment({
  isCardStart,
  isCardEnd,
  children,
}: PropsWithChildren<CardEdges>) {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.segment,
        isCardStart && styles.start,
        isCardEnd && styles.end,
        { backgroundColor: colors.surface, borderColor: colors.border },
      ]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  segment: { borderWidth: 1, borderBottomWidth: 0, overflow: 'hidden' },
  start: {
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  end: {
    marginBottom: SPACING.md,
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
});
