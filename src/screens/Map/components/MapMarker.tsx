import { compareStructural } from 'mobx';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { Touchable } from '../../../components/Touchable';
import { SYMBOL_BOXES } from '../../../stores/map/layOutMarkers';
import { getQualifiers } from '../../../stores/map/mapItems';
import { SIZE } from '../../../theme';
import { MarkerLabel } from './MarkerLabel';
import { ClusterSymbol, ItemSymbol, MonumentDot } from './MarkerSymbol';
import type { MapEntry, PlacedMarker } from '../../../stores/map/layOutMarkers';
import type { ComponentProps } from 'react';

const MOVEMENT_TIMING = { duration: 900 };
/** Contains the touch target of a pin, which is above its position. */
const ANCHOR_SIZE = 2 * SIZE.touchTarget;

interface MapMarkerProps extends PlacedMarker {
  left: number;
  top: number;
  isStale: boolean;
  /** Cancels the camera's zoom. */
  constantSizeStyle: ComponentProps<typeof Animated.View>['style'];
  onPress: (entry: MapEntry) => void;
}

function getAccessibleName(entry: MapEntry): string {
  return entry.kind === 'cluster'
    ? `${entry.itemCount} markers`
    : [entry.title, ...getQualifiers(entry)].join(', ');
}

function renderSymbol(entry: MapEntry, isGrey: boolean) {
  switch (entry.kind) {
    case 'cluster':
      return <ClusterSymbol itemCount={entry.itemCount} />;
    case 'monument':
      return <MonumentDot />;
    default:
      return <ItemSymbol item={entry} isGrey={isGrey} />;
  }
}

// Each layout creates new clusters and labels, so they are compared by value.
export const MapMarker = memo(function MapMarker({
  entry,
  label,
  left,
  top,
  isStale,
  constantSizeStyle,
  onPress,
}: MapMarkerProps) {
  const status = entry.kind === 'cluster' ? null : entry.status;
  // A queued marker is newer than the cached map around it.
  const isGrey = status === 'wiped' || (isStale && status !== 'queued');
  const { offsetY } = SYMBOL_BOXES[entry.kind];
  const positionStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(left, MOVEMENT_TIMING) },
      { translateY: withTiming(top, MOVEMENT_TIMING) },
    ],
  }));

  return (
    <Animated.View style={[styles.anchor, positionStyle]}>
      <Animated.View style={[styles.content, constantSizeStyle]}>
        <Touchable
          testID="mapMarker"
          aria-label={getAccessibleName(entry)}
          onPress={() => onPress(entry)}
          style={[styles.touchTarget, { top: offsetY }]}
        >
          {renderSymbol(entry, isGrey)}
          {label && (
            <MarkerLabel
              label={label}
              offsetY={label.offsetY - offsetY}
              isOutlined={entry.kind === 'monument'}
              isGrey={isGrey}
            />
          )}
        </Touchable>
      </Animated.View>
    </Animated.View>
  );
}, compareStructural);

const styles = StyleSheet.create({
  anchor: {
    position: 'absolute',
    left: -ANCHOR_SIZE / 2,
    top: -ANCHOR_SIZE / 2,
    pointerEvents: 'box-none',
  },
  content: {
    width: ANCHOR_SIZE,
    height: ANCHOR_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  touchTarget: {
    width: SIZE.touchTarget,
    height: SIZE.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
