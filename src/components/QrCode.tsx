import { useMemo } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { encode } from 'uqr';
import { LIGHT_COLORS } from '../theme/colors';

/** The margin that the QR standard requires, in modules. */
const QUIET_ZONE_SIZE = 4;

interface QrCodeProps {
  text: string;
  label: string;
  size: number;
}

/** Dark on light in both themes, because some scanners cannot read the inverse. */
export function QrCode({ text, label, size }: QrCodeProps) {
  const { path, moduleCount } = useMemo(() => {
    const { data } = encode(text, { ecc: 'M', border: QUIET_ZONE_SIZE });
    const squares = data.flatMap((row, y) =>
      row.map((isDark, x) => (isDark ? `M${x} ${y}h1v1h-1z` : '')),
    );
    return { path: squares.join(''), moduleCount: data.length };
  }, [text]);
  return (
    <View accessible role="img" aria-label={label}>
      <Svg
        width={size}
        height={size}
        viewBox={`0 0 ${moduleCount} ${moduleCount}`}
      >
        <Rect
          width={moduleCount}
          height={moduleCount}
          rx={QUIET_ZONE_SIZE / 2}
          fill={LIGHT_COLORS.surface}
        />
        <Path d={path} fill={LIGHT_COLORS.textPrimary} />
      </Svg>
    </View>
  );
}
