import { ActivityIndicator, StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { useTheme } from '../hooks/useTheme';
import { RADIUS, SIZE } from '../theme';
import { ListRow } from './ListRow';
import { Touchable } from './Touchable';
import type { ListRowProps } from './ListRow';

const THUMB_OFFSET = 20;
const ANIMATION_DURATION_MS = 140;

interface TrackProps {
  value: boolean;
  isBusy?: boolean;
}

function Track({ value, isBusy = false }: TrackProps) {
  const { colors } = useTheme();
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [
      {
        translateX: withTiming(value ? THUMB_OFFSET : 0, {
          duration: ANIMATION_DURATION_MS,
        }),
      },
    ],
  }));
  return (
    <View
      style={[
        styles.track,
        { backgroundColor: value ? colors.switchTrack : colors.border },
      ]}
    >
      <Animated.View
        style={[
          styles.thumb,
          { backgroundColor: colors.switchThumb },
          thumbPosition,
        ]}
      >
        {isBusy && <ActivityIndicator color={colors.onAccent} />}
      </Animated.View>
    </View>
  );
}

interface ToggleProps extends TrackProps {
  label: string;
  onValueChange: (value: boolean) => void;
  disabled?: boolean;
}

export function Toggle({
  label,
  value,
  onValueChange,
  isBusy,
  disabled,
}: ToggleProps) {
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      onPress={() => onValueChange(!value)}
      style={styles.touchTarget}
    >
      <Track value={value} isBusy={isBusy} />
    </Touchable>
  );
}

interface ToggleRowProps extends Omit<ListRowProps, 'trailing'> {
  value: boolean;
  onValueChange: (value: boolean) => void;
}

/** A row that is one switch, so that its whole area is the touch target. */
export function ToggleRow({
  value,
  onValueChange,
  ...rowProps
}: ToggleRowProps) {
  return (
    <Touchable
      role="switch"
      aria-label={rowProps.title}
      accessibilityHint={rowProps.subtitle}
      aria-checked={value}
      onPress={() => onValueChange(!value)}
    >
      <ListRow {...rowProps} trailing={<Track value={value} />} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchTarget: { minHeight: SIZE.touchTarget, justifyContent: 'center' },
  track: { width: 50, height: 30, padding: 3, borderRadius: RADIUS.full },
  thumb: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
  },
});
