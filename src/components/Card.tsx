import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../hooks/useTheme';
import { RADIUS, SPACING } from '../theme';
import type { PropsWithChildren } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

interface CardProps extends PropsWithChildren {
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, style }: CardProps) {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.card,
        { backgroundColor: colors.surface, borderColor: colors.border },
        style,
      ]}
    >
      {children}
    </View>
  );
}

/** A card of rows with a divider between them. */
export function ListCard({ children }: PropsWithChildren) {
  const { colors } = useTheme();
  const dividerStyle = [styles.divider, { borderColor: colors.border }];
  return (
    <Card style={styles.list}>
      {Children.map(Children.toArray(children), (row, index) => (
        <View style={index > 0 && dividerStyle}>{row}</View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    overflow: 'hidden',
  },
  list: { gap: 0, padding: 0 },
  divider: { borderTopWidth: 1 },
});
