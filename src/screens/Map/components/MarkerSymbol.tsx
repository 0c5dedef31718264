import { Ionicons } from '@react-native-vector-icons/ionicons/static';
import { StyleSheet, Text, View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import {
  PIN_BOX,
  ROUND_BOX,
  SYMBOL_BOXES,
} from '../../../stores/map/layOutMarkers';
import { DARK_COLORS, FONTS } from '../../../theme';
import { getInitial } from '../../../utils/formatText';
import { getSymbolAppearance } from '../markerAppearance';
import type { Size } from '../../../stores/map/camera';
import type { MapItem } from '../../../stores/map/mapItems';
import type { PropsWithChildren, ReactNode } from 'react';

const PIN_PATH =
  'M16 38.5C11 32.5 1.5 25.5 1.5 16a14.5 14.5 0 0 1 29 0c0 9.5-9.5 16.5-14.5 22.5Z';
const MAX_DISPLAYED_COUNT = 999;

interface SymbolFrameProps extends PropsWithChildren {
  size: Size;
  /** Centred in the square at the top of the shape. */
  glyph?: ReactNode;
}

function SymbolFrame({ size, glyph, children }: SymbolFrameProps) {
  const { width, height } = size;
  return (
    <View aria-hidden style={styles.frame}>
      <Svg width={width} height={height}>
        {children}
      </Svg>
      <View style={[styles.glyph, { width, height: width }]}>{glyph}</View>
    </View>
  );
}

interface ItemSymbolProps {
  item: MapItem;
  isGrey?: boolean;
}

/** People are round, markers are pins, and the game's objects are square. */
export function ItemSymbol({ item, isGrey = false }: ItemSymbolProps) {
  const appearance = getSymbolAppearance(item, isGrey);
  const { icon, glyphColor: color } = appearance;
  const paint = {
    fill: appearance.fillColor,
    stroke: appearance.strokeColor,
    strokeWidth: 1.75,
  };
  const glyph = icon ? (
    <Ionicons name={icon} size={16} color={color} />
  ) : (
    <Text allowFontScaling={false} style={[styles.initial, { color }]}>
      {getInitial(item.title)}
    </Text>
  );
  if (SYMBOL_BOXES[item.kind] === PIN_BOX) {
    return (
      <SymbolFrame size={PIN_BOX} glyph={glyph}>
        <Path d={PIN_PATH} strokeLinejoin="round" {...paint} />
      </SymbolFrame>
    );
  }
  const cornerRadius = item.kind === 'player' ? 13 : 8;
  return (
    <SymbolFrame size={ROUND_BOX} glyph={glyph}>
      <Rect x={1} y={1} width={26} height={26} rx={cornerRadius} {...paint} />
    </SymbolFrame>
  );
}

export function ClusterSymbol({ itemCount }: { itemCount: number }) {
  const fill = DARK_COLORS.background;
  const count = (
    <Text allowFontScaling={false} style={styles.count}>
      {itemCount > MAX_DISPLAYED_COUNT ? '1k+' : itemCount}
    </Text>
  );
  return (
    <SymbolFrame size={SYMBOL_BOXES.cluster} glyph={count}>
      <Circle cx={21} cy={21} r={21} fill={fill} fillOpacity={0.3} />
      <Circle cx={21} cy={21} r={17} fill={fill} />
    </SymbolFrame>
  );
}

export function MonumentDot() {
  return (
    <SymbolFrame size={SYMBOL_BOXES.monument}>
      <Circle cx={5} cy={5} r={4.5} fill={DARK_COLORS.background} />
      <Circle cx={5} cy={5} r={3} fill={DARK_COLORS.textPrimary} />
    </SymbolFrame>
  );
}

const styles = StyleSheet.create({
  frame: { pointerEvents: 'none' },
  glyph: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
  },
  initial: { fontFamily: FONTS.heading, fontSize: 14, lineHeight: 18 },
  count: {
    color: DARK_COLORS.textPrimary,
    fontFamily: FONTS.strong,
    fontSize: 13,
  },
});
