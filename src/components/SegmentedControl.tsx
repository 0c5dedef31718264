import { StyleSheet, View } from 'react-native';
import { useTheme } from '../hooks/useTheme';
import { RADIUS, SIZE, SPACING } from '../theme';
import { Card } from './Card';
import { Touchable } from './Touchable';
import { Typography } from './Typography';
import type { ReactNode } from 'react';

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onValueChange: (value: Value) => void;
  /** A related control, below the segments. */
  children?: ReactNode;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onValueChange,
  children,
}: SegmentedControlProps<Value>) {
  const { colors } = useTheme();
  return (
    <Card style={styles.card}>
      <View role="radiogroup" aria-label={label} style={styles.group}>
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={option.label}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onValueChange(option.value)}
              style={[
                styles.segment,
                isSelected && { backgroundColor: colors.surfaceRaised },
              ]}
            >
              <Typography
                variant="bodyStrong"
                align="center"
                color={isSelected ? 'textPrimary' : 'textSecondary'}
              >
                {option.label}
              </Typography>
            </Touchable>
          );
        })}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, padding: SPACING.xs },
  group: { flexDirection: 'row' },
  segment: {
    flex: 1,
    minHeight: SIZE.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.tile,
  },
});
