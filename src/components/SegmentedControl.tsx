import { StyleSheet, View } from 'react-native';
import { useTheme } from '../hooks/useTheme';
import { RADIUS, SIZE, SPACING } from '../theme';
import { Card } from './Card';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onValueChange: (value: Value) => void;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onValueChange,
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
                color={isSelected ? 'textPrimary' : 'textSecondary'}
              >
                {option.label}
              </Typography>
            </Touchable>
          );
        })}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.xs },
  group: { flexDirection: 'row' },
  segment: {
    flex: 1,
    minHeight: SIZE.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.tile,
  },
});
