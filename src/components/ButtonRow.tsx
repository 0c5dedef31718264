import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../theme';
import type { PropsWithChildren } from 'react';

/** Lays out buttons side by side, or stacked when their labels do not fit. */
export function ButtonRow({ children }: PropsWithChildren) {
  return (
    <View style={styles.row}>
      {Children.map(
        children,
        (child) => child && <View style={styles.cell}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  cell: { flexGrow: 1, minWidth: '47%', maxWidth: '100%' },
});
