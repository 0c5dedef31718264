import { observer } from 'mobx-react-lite';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { BottomSheet } from '../../../components/BottomSheet';
import { ListCard } from '../../../components/Card';
import { IconTile } from '../../../components/IconTile';
import { LinkRow } from '../../../components/ListRow';
import { ToggleRow } from '../../../components/Toggle';
import { Touchable } from '../../../components/Touchable';
import { Typography } from '../../../components/Typography';
import { useStores } from '../../../hooks/useStores';
import { useTheme } from '../../../hooks/useTheme';
import { SIZE, SPACING } from '../../../theme';
import { MIN_ALARM_VOLUME } from '../../../types/alertSettings';
import { formatPercentage } from '../../../utils/formatText';
import { runDetached } from '../../../utils/logError';
import { SOUND_DESCRIPTIONS, SoundPicker } from './SoundPicker';

export const EffectSettings = observer(function EffectSettings() {
  const { alertSettings, phone, services } = useStores();
  const { settings } = alertSettings;
  const { colors } = useTheme();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { isForeground } = phone;

  useEffect(() => {
    if (isForeground) {
      runDetached('refreshCameraDenial', alertSettings.refreshCameraDenial());
    }
  }, [alertSettings, isForeground]);

  return (
    <>
      <ListCard>
        <ToggleRow
          leading={<IconTile icon="volume-high-outline" />}
          title="Sound"
          value={settings.sound}
          onValueChange={(sound) => alertSettings.updateSettings({ sound })}
        />
        <LinkRow
          leading={<IconTile icon="musical-notes-outline" />}
          title="Alarm sound"
          trailing={
            <Typography color="textSecondary">
              {SOUND_DESCRIPTIONS[settings.soundId].title}
            </Typography>
          }
          onPress={() => setIsPickerOpen(true)}
        />
        {phone.canAlertInBackground && (
          <ToggleRow
            leading={<IconTile icon="trending-up-outline" />}
            title="Raise a low volume"
            subtitle={`To ${formatPercentage(MIN_ALARM_VOLUME)} while a raid rings`}
            value={settings.raisesAlarmVolume}
            onValueChange={(raisesAlarmVolume) =>
              alertSettings.updateSettings({ raisesAlarmVolume })
            }
          />
        )}
        <ToggleRow
          leading={<IconTile icon="phone-portrait-outline" />}
          title="Vibration"
          value={settings.vibration}
          onValueChange={(vibration) =>
            alertSettings.updateSettings({ vibration })
          }
        />
        <ToggleRow
          leading={<IconTile icon="flashlight-outline" />}
          title="Flashing light"
          value={settings.flashLight}
          onValueChange={(value) =>
            runDetached('setFlashLight', alertSettings.setFlashLight(value))
          }
        />
        {alertSettings.wasCameraDenied && (
          <Touchable
            aria-live="polite"
            onPress={() =>
              runDetached('openAppSettings', services.system.openAppSettings())
            }
            style={[styles.note, { backgroundColor: colors.warningSurface }]}
          >
            <Typography variant="caption" color="warning">
              The light needs camera permission, so it was turned off.{' '}
              <Typography
                variant="captionStrong"
                color="warning"
                style={styles.link}
              >
                Open settings
              </Typography>
            </Typography>
          </Touchable>
        )}
      </ListCard>
      <BottomSheet onClose={() => setIsPickerOpen(false)}>
        {isPickerOpen && <SoundPicker onClose={() => setIsPickerOpen(false)} />}
      </BottomSheet>
    </>
  );
});

const styles = StyleSheet.create({
  note: {
    minHeight: SIZE.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
    paddingVertical: 10,
  },
  link: { textDecorationLine: 'underline' },
});
