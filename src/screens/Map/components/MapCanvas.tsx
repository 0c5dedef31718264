import { observer } from 'mobx-react-lite';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { GradientFill } from '../../../components/GradientFill';
import { useStores } from '../../../hooks/useStores';
import { DARK_COLORS } from '../../../theme';
import { useMapGestures } from '../useMapGestures';
import { GridLayer } from './GridLayer';
import { MarkerLayer } from './MarkerLayer';
import { getOceanColor, TerrainImage } from './TerrainImage';
import type { MapScreenStore } from '../../../stores/map/MapScreenStore';
import type { CachedMap } from '../../../stores/map/MapStore';
import type { MapCamera } from '../useMapCamera';

/** Keeps the status bar readable over snow. */
const STATUS_BAR_GRADIENT = [
  { offset: 0, color: DARK_COLORS.background, opacity: 0.6 },
  { offset: 1, color: DARK_COLORS.background, opacity: 0 },
];

interface MapCanvasProps {
  store: MapScreenStore;
  map: CachedMap;
  camera: MapCamera;
}

/**
 * Lays out the layers at one point per world unit inside one transformed view,
 * so that a frame of a pan updates that view and no other.
 */
export const MapCanvas = observer(function MapCanvas({
  store,
  map,
  camera,
}: MapCanvasProps) {
  const { maps } = useStores();
  const { x, y, unitsPerPoint } = camera;
  const { extent, mapSize } = camera.limits;
  const imageUri = maps.getImageUri(store.server.id);
  const gesture = useMapGestures(camera, store);
  const cameraStyle = useAnimatedStyle(() => ({
    transform: [
      { scale: 1 / unitsPerPoint.get() },
      { translateX: mapSize / 2 - x.get() },
      { translateY: y.get() - mapSize / 2 },
    ],
  }));
  const backgroundColor = getOceanColor(map, store.isStale);

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={[styles.canvas, { backgroundColor }]}>
        <Animated.View
          testID="mapWorld"
          style={[styles.world, extent, cameraStyle]}
        >
          {imageUri && (
            <TerrainImage
              uri={imageUri}
              map={map}
              extent={extent}
              isGrey={store.isStale}
            />
          )}
          {(maps.isLayerVisible('grid') || !imageUri) && (
            <GridLayer store={store} camera={camera} isPlain={!imageUri} />
          )}
          <MarkerLayer store={store} camera={camera} />
        </Animated.View>
        <View style={styles.statusBarBackdrop}>
          <GradientFill stops={STATUS_BAR_GRADIENT} />
        </View>
      </View>
    </GestureDetector>
  );
});

const styles = StyleSheet.create({
  canvas: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
  world: { alignItems: 'center', justifyContent: 'center' },
  statusBarBackdrop: {
    position: 'absolute',
    top: 0,
    width: '100%',
    height: 120,
    pointerEvents: 'none',
  },
});
