import Slider from '@react-native-community/slider';
import { observer } from 'mobx-react-lite';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { useStores } from '../../../hooks/useStores';
import { useTheme } from '../../../hooks/useTheme';
import { SIZE, SPACING } from '../../../theme';

const SOUND_OPTIONS = [
  { value: 'rain', label: 'Rain' },
  { value: 'fan', label: 'Fan' },
  { value: null, label: 'Screen only' },
] as const;

const VOLUME_STEP = 0.05;

export const AmbientSoundControls = observer(function AmbientSoundControls() {
  const { keepAwake } = useStores();
  const { ambientSound, ambientVolume } = keepAwake.settings;
  const { colors } = useTheme();
  const isDisabled = ambientSound === null;
  return (
    <SegmentedControl
      label="Sleep sound"
      options={SOUND_OPTIONS}
      value={ambientSound}
      onValueChange={(value) =>
        keepAwake.updateSettings({ ambientSound: value })
      }
    >
      <View
        style={[
          styles.volume,
          { borderColor: colors.border },
          isDisabled && styles.disabled,
        ]}
      >
        <Icon name="volume-low-outline" color="textSecondary" />
        <Slider
          aria-label="Sleep sound volume"
          disabled={isDisabled}
          step={VOLUME_STEP}
          tapToSeek
          value={ambientVolume}
          onValueChange={(value) =>
            keepAwake.updateSettings({ ambientVolume: value })
          }
          minimumTrackTintColor={colors.textPrimary}
          maximumTrackTintColor={colors.surfaceRaised}
          thumbTintColor={colors.textPrimary}
          style={styles.slider}
        />
        <Icon name="volume-high-outline" color="textSecondary" />
      </View>
    </SegmentedControl>
  );
});

const styles = StyleSheet.create({
  volume: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingTop: SPACING.xs,
    borderTopWidth: 1,
  },
  disabled: { opacity: 0.4 },
  slider: { flex: 1, height: SIZE.touchTarget },
});
