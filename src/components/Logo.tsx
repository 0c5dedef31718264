import Svg, { Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { LOGO_COLORS } from '../theme';

const BELL_PATH =
  'M48 17a4.5 4.5 0 0 1 4.5 4.7C62 23.8 67 31.5 67 42c0 11 2.5 15 6.5 19.5 2 2.4.5 5.5-2.5 5.5H25c-3 0-4.5-3.1-2.5-5.5C26.5 57 29 53 29 42c0-10.5 5-18.2 14.5-20.3A4.5 4.5 0 0 1 48 17ZM39.5 71h17a8.5 8.5 0 0 1-17 0Z';
const BOLT_PATH = 'm51.5 31-11 17h7l-3 13.5L56 43.5h-7.2Z';

export function Logo({ size }: { size: number }) {
  return (
    <Svg width={size} height={size} viewBox="0 0 96 96">
      <Defs>
        <LinearGradient id="logoFill" x1="0" y1="0" x2="0" y2="1">
          <Stop offset={0} stopColor={LOGO_COLORS.gradientStart} />
          <Stop offset={1} stopColor={LOGO_COLORS.gradientEnd} />
        </LinearGradient>
      </Defs>
      <Rect width={96} height={96} rx={24} fill="url(#logoFill)" />
      <Path d={BELL_PATH} fill={LOGO_COLORS.bell} />
      <Path d={BOLT_PATH} fill={LOGO_COLORS.bolt} />
    </Svg>
  );
}
