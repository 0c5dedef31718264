import { observer } from 'mobx-react-lite';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStores } from '../hooks/useStores';
import { useTheme } from '../hooks/useTheme';
import { RADIUS, SIZE, SPACING } from '../theme';
import { Button } from './Button';
import { ListCard } from './Card';
import { IconTile } from './IconTile';
import { ListRow } from './ListRow';

/** Floats over every screen, because the alert link can start a test too. */
export const TestAlertBanner = observer(function TestAlertBanner() {
  const { playback, alertSettings, phone } = useStores();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { testAlert } = playback;
  if (!testAlert) {
    return null;
  }
  const silenceReason = alertSettings.settings.sound
    ? 'Silent, because of quiet hours'
    : 'Silent, because sound is off';
  const playbackStatus = phone.areNotificationsOff
    ? 'It rings, but notifications are off'
    : 'This is how a raid wakes you';
  const bottom = insets.bottom + SIZE.tabBar + SPACING.sm;
  return (
    <View style={[styles.overlay, { bottom, backgroundColor: colors.accent }]}>
      <ListCard>
        <ListRow
          leading={<IconTile icon="notifications-outline" tone="brand" />}
          title={testAlert.title}
          isTitleTruncated
          subtitle={testAlert.sound ? playbackStatus : silenceReason}
          trailing={
            <Button label="Stop" onPress={() => playback.closeTestAlert()} />
          }
        />
      </ListCard>
    </View>
  );
});

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    left: SPACING.sm,
    right: SPACING.sm,
    padding: 2,
    borderRadius: RADIUS.card + 2,
  },
});
