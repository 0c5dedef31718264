import { Image, PixelRatio, StyleSheet, View } from 'react-native';
import { MapImage } from '../../../components/MapImage';
import { DARK_COLORS } from '../../../theme';
import type { Size } from '../../../stores/map/camera';
import type { CachedMap } from '../../../stores/map/MapStore';

/** Android cannot draw a bitmap of more than 100 MB. */
const MAX_UNSCALED_PIXEL_COUNT = 4_096 ** 2;
/** The grey image's SVG surface has this size at every zoom. */
const GREY_SURFACE_PIXELS = 2_048;
/** The weights of red, green and blue in SVG's `saturate` matrix. */
const LUMINANCE_WEIGHTS = [0.213, 0.715, 0.072];

/** Returns the colour that continues the image beyond its edges. */
export function getOceanColor({ background }: CachedMap, isGrey: boolean) {
  if (!background || !isGrey) {
    return background ?? DARK_COLORS.background;
  }
  const luminance = LUMINANCE_WEIGHTS.reduce((sum, weight, index) => {
    const channel = background.slice(1 + 2 * index, 3 + 2 * index);
    return sum + weight * parseInt(channel, 16);
  }, 0);
  return `#${Math.round(luminance).toString(16).padStart(2, '0').repeat(3)}`;
}

interface TerrainImageProps {
  uri: string;
  map: CachedMap;
  extent: Size;
  isGrey: boolean;
}

export function TerrainImage({ uri, map, extent, isGrey }: TerrainImageProps) {
  if (isGrey) {
    const size = Math.floor(GREY_SURFACE_PIXELS / PixelRatio.get());
    const transform = [
      { scaleX: extent.width / size },
      { scaleY: extent.height / size },
    ];
    return (
      <View
        testID="greyMapImage"
        style={[styles.image, styles.dimmed, { transform }]}
      >
        <MapImage uri={uri} size={size} isGrey />
      </View>
    );
  }
  // By default, Android downsamples a local image to about 2,048 pixels.
  const canSkipResize = map.width * map.height <= MAX_UNSCALED_PIXEL_COUNT;
  return (
    <Image
      testID="mapImage"
      source={{ uri }}
      resizeMode="stretch"
      resizeMethod={canSkipResize ? 'none' : 'auto'}
      style={[styles.image, extent]}
    />
  );
}

const styles = StyleSheet.create({
  image: { position: 'absolute', pointerEvents: 'none' },
  dimmed: { opacity: 0.7 },
});
