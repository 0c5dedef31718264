import { StyleSheet } from 'react-native';
import { DARK_COLORS, RADIUS, SIZE, ThemeContext, THEMES } from '../theme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';
import type { IconName } from './Icon';
import type { StyleProp, ViewStyle } from 'react-native';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({ icon, label, onPress, style }: IconButtonProps) {
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.button, style]}
    >
      <Icon name={icon} size={24} />
    </Touchable>
  );
}

/** An icon button for use over a map image. It is dark in both themes. */
export function OverlayIconButton({ style, ...buttonProps }: IconButtonProps) {
  return (
    <ThemeContext value={THEMES.dark}>
      <IconButton {...buttonProps} style={[styles.overlay, style]} />
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  button: {
    width: SIZE.touchTarget,
    height: SIZE.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.button,
  },
  overlay: { backgroundColor: DARK_COLORS.backgroundTop },
});
