import { getGridCellCount } from '@breachbell/companion';
import { observer } from 'mobx-react-lite';
import { Fragment, memo } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { getLabeledCells } from '../../../stores/map/gridCells';
import { DARK_COLORS, FONTS } from '../../../theme';
import type { MapScreenStore } from '../../../stores/map/MapScreenStore';
import type { MapCamera } from '../useMapCamera';

interface CellLabelProps {
  label: string;
  left: number;
  top: number;
  scale: number;
  isPlain: boolean;
}

// There are hundreds, so they follow the zoom in steps instead of per frame.
const CellLabel = memo(function CellLabel({
  label,
  left,
  top,
  scale,
  isPlain,
}: CellLabelProps) {
  return (
    <Text
      allowFontScaling={false}
      style={[
        styles.label,
        isPlain && styles.plainLabel,
        { left, top, transform: [{ scale }] },
      ]}
    >
      {label}
    </Text>
  );
});

interface GridLayerProps {
  store: MapScreenStore;
  camera: MapCamera;
  /** Whether the grid stands in for the image. */
  isPlain: boolean;
}

const CellLabels = observer(function CellLabels({
  store,
  camera,
  isPlain,
}: GridLayerProps) {
  const { region, labelScale } = store.content;
  return (
    region &&
    getLabeledCells(region, camera.limits.mapSize, labelScale).map((cell) => (
      <CellLabel
        key={cell.label}
        {...cell}
        scale={region.unitsPerPoint * labelScale}
        isPlain={isPlain}
      />
    ))
  );
});

export function GridLayer({ store, camera, isPlain }: GridLayerProps) {
  const { unitsPerPoint } = camera;
  const { mapSize } = camera.limits;
  const cellCount = getGridCellCount(mapSize);
  const lineOffsets = Array.from(
    { length: cellCount + 1 },
    (_, index) => (index * mapSize) / cellCount,
  );
  const lineStyle = [styles.line, isPlain && styles.plainLine];
  const constantWidth = useAnimatedStyle(() => ({
    transform: [{ scaleX: unitsPerPoint.get() }],
  }));
  const constantHeight = useAnimatedStyle(() => ({
    transform: [{ scaleY: unitsPerPoint.get() }],
  }));

  return (
    <View
      aria-hidden
      style={[
        styles.grid,
        isPlain && styles.plainGrid,
        { width: mapSize, height: mapSize },
      ]}
    >
      {lineOffsets.map((offset) => (
        <Fragment key={offset}>
          <Animated.View
            style={[
              lineStyle,
              styles.vertical,
              { left: offset },
              constantWidth,
            ]}
          />
          <Animated.View
            style={[
              lineStyle,
              styles.horizontal,
              { top: offset },
              constantHeight,
            ]}
          />
        </Fragment>
      ))}
      <CellLabels store={store} camera={camera} isPlain={isPlain} />
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { pointerEvents: 'none' },
  plainGrid: { backgroundColor: DARK_COLORS.surfaceRaised },
  line: {
    position: 'absolute',
    backgroundColor: DARK_COLORS.onAccentDivider,
  },
  plainLine: { backgroundColor: DARK_COLORS.backgroundTop },
  vertical: { width: 1, height: '100%' },
  horizontal: { width: '100%', height: 1 },
  label: {
    position: 'absolute',
    paddingHorizontal: 2,
    transformOrigin: 'left top',
    borderBottomRightRadius: 4,
    // The text is legible on the sea, and its backdrop and shadow on snow.
    backgroundColor: DARK_COLORS.mapLabelBackdrop,
    color: DARK_COLORS.textPrimary,
    textShadowColor: DARK_COLORS.onAccent,
    textShadowOffset: { width: 0, height: 0.5 },
    textShadowRadius: 1.5,
    fontFamily: FONTS.strong,
    fontSize: 9,
    lineHeight: 11,
  },
  plainLabel: {
    backgroundColor: DARK_COLORS.surfaceRaised,
    color: DARK_COLORS.textSecondary,
  },
});
