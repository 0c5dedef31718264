import { StyleSheet, View } from 'react-native';
import { Badge } from '../../../components/Badge';
import { GradientFill } from '../../../components/GradientFill';
import { useTheme } from '../../../hooks/useTheme';

/** Lies over the bottom edge of a sheet's list that continues below it. */
export function OverflowHint() {
  const { surface: color } = useTheme().colors;
  return (
    <View aria-hidden style={styles.hint}>
      <GradientFill
        stops={[
          { offset: 0, color, opacity: 0 },
          { offset: 0.8, color },
        ]}
      />
      <Badge label="More below" icon="chevron-down" tone="neutral" />
    </View>
  );
}

const styles = StyleSheet.create({
  hint: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    left: 0,
    height: 36,
    alignItems: 'center',
    justifyContent: 'flex-end',
    pointerEvents: 'none',
  },
});
