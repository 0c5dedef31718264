import { compareStructural } from 'mobx';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  withTiming,
} from 'react-native-reanimated';
import { Touchable } from '../../../components/Touchable';
import { SYMBOL_BOXES } from '../../../stores/map/layOutMarkers';
import { DRAFT_ITEM_ID, getQualifiers } from '../../../stores/map/mapItems';
import { SIZE } from '../../../theme';
import { MarkerLabel } from './MarkerLabel';
import { ClusterSymbol, ItemSymbol, MonumentDot } from './MarkerSymbol';
import type { MapEntry, PlacedMarker } from '../../../stores/map/layOutMarkers';
import type { SharedValue } from 'react-native-reanimated';

const MOVEMENT_TIMING = { duration: 900 };

interface MapMarkerProps extends PlacedMarker {
  left: number;
  top: number;
  isStale: boolean;
  unitsPerPoint: SharedValue<number>;
  onPress: (entry: MapEntry) => void;
}

function getAccessibleName(entry: MapEntry): string {
  return entry.kind === 'cluster'
    ? `${entry.itemCount} markers`
    : [entry.title, ...getQualifiers(entry)].join(', ');
}

function isEntryGrey(entry: MapEntry, isStale: boolean): boolean {
  const status = entry.kind === 'cluster' ? null : entry.status;
  const isNewerThanCache = status === 'queued' || entry.id === DRAFT_ITEM_ID;
  return status === 'wiped' || (isStale && !isNewerThanCache);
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
  unitsPerPoint,
  onPress,
}: MapMarkerProps) {
  const isGrey = isEntryGrey(entry, isStale);
  const { offsetY } = SYMBOL_BOXES[entry.kind];
  const animatedLeft = useDerivedValue(() => withTiming(left, MOVEMENT_TIMING));
  const animatedTop = useDerivedValue(() => withTiming(top, MOVEMENT_TIMING));
  // The scale cancels the camera's. It belongs on the outermost view, because a
  // phone misses touches on a child that an animation has made overflow.
  const anchorStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: animatedLeft.get() },
      { translateY: animatedTop.get() },
      { scale: unitsPerPoint.get() },
      { translateY: offsetY },
    ],
  }));

  return (
    <Animated.View style={[styles.anchor, anchorStyle]}>
      <Touchable
        testID="mapMarker"
        aria-label={getAccessibleName(entry)}
        onPress={() => onPress(entry)}
        style={styles.touchTarget}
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
  );
}, compareStructural);

const styles = StyleSheet.create({
  anchor: {
    position: 'absolute',
    left: -SIZE.touchTarget / 2,
    top: -SIZE.touchTarget / 2,
  },
  touchTarget: {
    width: SIZE.touchTarget,
    height: SIZE.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
