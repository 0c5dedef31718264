import { StyleSheet, Text, View } from 'react-native';
import Svg, { G, Text as SvgText } from 'react-native-svg';
import { LABEL_FONT_SIZE } from '../../../stores/map/labelText';
import { LABEL_PADDING } from '../../../stores/map/layOutMarkers';
import { DARK_COLORS, FONTS } from '../../../theme';
import type { Label } from '../../../stores/map/layOutMarkers';

const BASELINE_OFFSET = 12.5;

interface MarkerLabelProps {
  label: Label;
  /** The distance from the parent's centre to the label's. */
  offsetY: number;
  /** Draws the text directly on the terrain instead of on a background. */
  isOutlined: boolean;
  isGrey: boolean;
}

export function MarkerLabel({
  label: { text, scale, width, height },
  offsetY,
  isOutlined,
  isGrey,
}: MarkerLabelProps) {
  const color = isGrey ? DARK_COLORS.textSecondary : DARK_COLORS.textPrimary;
  const origin = { x: width / 2, y: BASELINE_OFFSET * scale };
  // The layout has reserved the box for this size, so the text cannot scale itself.
  const fontSize = LABEL_FONT_SIZE * scale;
  const transform = [{ translateY: offsetY }];
  return (
    <View
      aria-hidden
      testID="mapLabel"
      style={[styles.box, { width, height, transform }]}
    >
      {isOutlined ? (
        <Svg width={width} height={height}>
          <G fontFamily={FONTS.heading} fontSize={fontSize} textAnchor="middle">
            <SvgText
              {...origin}
              stroke={DARK_COLORS.background}
              strokeWidth={3}
              strokeLinejoin="round"
            >
              {text}
            </SvgText>
            <SvgText {...origin} fill={color}>
              {text}
            </SvgText>
          </G>
        </Svg>
      ) : (
        <Text
          allowFontScaling={false}
          numberOfLines={1}
          style={[styles.text, { color, fontSize, lineHeight: height }]}
        >
          {text}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    position: 'absolute',
    alignItems: 'center',
    pointerEvents: 'box-only',
  },
  text: {
    paddingHorizontal: LABEL_PADDING,
    borderRadius: 6,
    overflow: 'hidden',
    backgroundColor: DARK_COLORS.backgroundTop,
    fontFamily: FONTS.strong,
  },
});
