import { observer } from 'mobx-react-lite';
import { StyleSheet, View } from 'react-native';
import { useStores } from '../hooks/useStores';
import { RAID_COLORS } from '../theme';

/** Replaces the torch on a phone that has none. */
export const ScreenFlash = observer(function ScreenFlash() {
  const { isScreenLit } = useStores().playback.flashingLight;
  return isScreenLit && <View testID="screen-flash" style={styles.flash} />;
});

const styles = StyleSheet.create({
  flash: {
    position: 'absolute',
    inset: 0,
    backgroundColor: RAID_COLORS.accent,
    opacity: 0.85,
    pointerEvents: 'none',
  },
});
