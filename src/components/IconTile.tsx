import { StyleSheet, View } from 'react-native';
import { useTheme } from '../hooks/useTheme';
import { RADIUS, SIZE, STRONG_TONE_COLORS } from '../theme';
import { CardGradientFill } from './GradientFill';
import { Icon } from './Icon';
import type { IconName } from './Icon';

const TILE_COLORS = {
  ...STRONG_TONE_COLORS,
  brand: { foreground: 'onAccent', background: 'cardGradientEnd' },
} as const;

export type TileTone = keyof typeof TILE_COLORS;

interface IconTileProps {
  icon: IconName;
  tone?: TileTone;
  size?: number;
  isRound?: boolean;
}

export function IconTile({
  icon,
  tone = 'neutral',
  size = SIZE.iconTile,
  isRound = false,
}: IconTileProps) {
  const { colors } = useTheme();
  const { foreground, background } = TILE_COLORS[tone];
  return (
    <View
      style={[
        styles.tile,
        isRound && styles.round,
        { width: size, height: size, backgroundColor: colors[background] },
      ]}
    >
      {tone === 'brand' && <CardGradientFill />}
      <Icon name={icon} size={Math.round(size * 0.53)} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.tile,
    overflow: 'hidden',
  },
  round: { borderRadius: RADIUS.full },
});
