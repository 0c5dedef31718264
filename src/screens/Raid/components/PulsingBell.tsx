import { useEffect } from 'react';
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

const HEIGHT_FRACTION = 0.3;
const PULSE_DURATION_MS = 700;
const MIN_SCALE = 0.88;
const CIRCLES = [
  { radius: '50%', opacity: 0.04 },
  { radius: '36%', opacity: 0.07 },
  { radius: '23%', opacity: 0.12 },
];

export function PulsingBell({ isAnimated }: { isAnimated: boolean }) {
  const { colors } = useTheme();
  const size = Math.round(useWindowDimensions().height * HEIGHT_FRACTION);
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
    // It takes the space that is left, and its outer circles may overflow.
    <View
      aria-hidden
      style={[styles.container, { minHeight: size * 0.56, maxHeight: size }]}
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
      <Icon name="notifications-outline" size={Math.round(size * 0.24)} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  circles: { position: 'absolute' },
});
