import { useEffect, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import { Icon } from '../../../components/Icon';
import { useTheme } from '../../../hooks/useTheme';

/** Fractions of the window's height. */
const MIN_HEIGHT_FRACTION = 0.16;
const MAX_HEIGHT_FRACTION = 0.3;
const PULSE_DURATION_MS = 700;
const MIN_SCALE = 0.88;
const CIRCLES = [
  { radius: '50%', opacity: 0.04 },
  { radius: '39%', opacity: 0.07 },
  { radius: '28%', opacity: 0.12 },
];

export function PulsingBell({ isAnimated }: { isAnimated: boolean }) {
  const { colors } = useTheme();
  const { height } = useWindowDimensions();
  const minHeight = height * MIN_HEIGHT_FRACTION;
  const maxHeight = height * MAX_HEIGHT_FRACTION;
  const [size, setSize] = useState(minHeight);
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({
    transform: [{ scale: scale.get() }],
  }));

  useEffect(() => {
    const timing = { duration: PULSE_DURATION_MS };
    scale.set(
      isAnimated
        ? withRepeat(withTiming(MIN_SCALE, timing), -1, true)
        : withTiming(1, timing),
    );
  }, [isAnimated, scale]);

  return (
    // It takes the space that is left.
    <View
      aria-hidden
      style={[styles.container, { minHeight, maxHeight }]}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout.height)}
    >
      <Animated.View style={[styles.circles, scaleStyle]}>
        <Svg width={size} height={size}>
          {CIRCLES.map(({ radius, opacity }) => (
            <Circle
              key={radius}
              cx="50%"
              cy="50%"
              r={radius}
              fill={colors.textPrimary}
              fillOpacity={opacity}
            />
          ))}
        </Svg>
      </Animated.View>
      <Icon name="notifications-outline" size={Math.round(size * 0.3)} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  circles: { position: 'absolute' },
});
