import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useTheme } from '../hooks/useTheme';

interface GradientStop {
  offset: number;
  color: string;
  opacity?: number;
}

/** Fills its parent with a vertical gradient. */
export function GradientFill({ stops }: { stops: readonly GradientStop[] }) {
  const gradientId = useId();
  return (
    <View style={styles.fill}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            {stops.map(({ offset, color, opacity = 1 }) => (
              <Stop
                key={offset}
                offset={offset}
                stopColor={color}
                stopOpacity={opacity}
              />
            ))}
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

export function CardGradientFill() {
  const { colors } = useTheme();
  return (
    <GradientFill
      stops={[
        { offset: 0, color: colors.cardGradientStart },
        { offset: 1, color: colors.cardGradientEnd },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  fill: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
