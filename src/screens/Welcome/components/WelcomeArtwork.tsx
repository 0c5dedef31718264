import { Image, StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import welcomeMap from '../../../../assets/images/welcome-map.jpg';
import { GradientFill } from '../../../components/GradientFill';
import { Logo } from '../../../components/Logo';
import { DARK_COLORS } from '../../../theme';

const CIRCLES_SIZE = 270;
const CIRCLES = [
  { radius: 132, opacity: 0.3 },
  { radius: 96, opacity: 0.55 },
  { radius: 64, opacity: 0.85 },
];

const { accent, background } = DARK_COLORS;
const FADE_STOPS = [
  { offset: 0, color: background, opacity: 0.55 },
  { offset: 0.25, color: background, opacity: 0.1 },
  { offset: 0.6, color: background, opacity: 0.3 },
  { offset: 0.97, color: background, opacity: 1 },
];

export function WelcomeArtwork() {
  return (
    <View aria-hidden style={styles.artwork}>
      <Image source={welcomeMap} resizeMode="cover" style={styles.map} />
      <GradientFill stops={FADE_STOPS} />
      <View style={styles.circles}>
        <Svg width={CIRCLES_SIZE} height={CIRCLES_SIZE}>
          {CIRCLES.map(({ radius, opacity }) => (
            <Circle
              key={radius}
              cx="50%"
              cy="50%"
              r={radius}
              fill={accent}
              fillOpacity={0.08}
              stroke={accent}
              strokeOpacity={opacity}
            />
          ))}
        </Svg>
      </View>
      <View>
        <Logo size={84} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  artwork: {
    flexGrow: 1,
    minHeight: 200,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
  map: { position: 'absolute', width: '100%', height: '100%' },
  circles: { position: 'absolute' },
});
