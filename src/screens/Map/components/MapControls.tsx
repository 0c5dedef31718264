import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../../components/Button';
import { IconButton, OverlayIconButton } from '../../../components/IconButton';
import { useStores } from '../../../hooks/useStores';
import { DARK_COLORS, RADIUS, SPACING } from '../../../theme';
import { joinParts } from '../../../utils/formatText';
import type { MapScreenStore } from '../../../stores/map/MapScreenStore';
import type { MapCamera } from '../useMapCamera';

const ZOOM_FACTOR = 2;
/** In a narrower window, the online count would wrap. */
const MIN_ONLINE_COUNT_WINDOW_WIDTH = 340;

const TeamButton = observer(function TeamButton({
  store,
}: {
  store: MapScreenStore;
}) {
  const navigation = useNavigation();
  const members = useStores().teams.getMembers(store.server);
  const onlineCount = members.filter(({ isOnline }) => isOnline).length;
  const { width, fontScale } = useWindowDimensions();
  const hasCount =
    store.connectionState === 'live' &&
    members.length > 1 &&
    width >= MIN_ONLINE_COUNT_WINDOW_WIDTH * fontScale;
  return (
    <Button
      label={joinParts('Team', hasCount && `${onlineCount} online`)}
      icon="people-outline"
      variant="plain"
      style={styles.teamButton}
      onPress={() =>
        navigation.navigate(
          'Team',
          { serverId: store.server.id },
          { pop: true },
        )
      }
    />
  );
});

interface MapControlsProps {
  store: MapScreenStore;
  camera: MapCamera;
  onCenterOnSelf: () => void;
}

export function MapControls({
  store,
  camera,
  onCenterOnSelf,
}: MapControlsProps) {
  const insets = useSafeAreaInsets();
  const { width, height } = camera.limits.viewport;
  const center = { x: width / 2, y: height / 2 };
  const bottom = Math.max(insets.bottom + SPACING.xs, SPACING.lg);
  return (
    <View style={[styles.controls, { bottom }]}>
      <View style={styles.zoomButtons}>
        <IconButton
          icon="add-outline"
          label="Zoom in"
          onPress={() => camera.animateZoom(ZOOM_FACTOR, center)}
        />
        <View style={styles.divider} />
        <IconButton
          icon="remove-outline"
          label="Zoom out"
          onPress={() => camera.animateZoom(1 / ZOOM_FACTOR, center)}
        />
      </View>
      <OverlayIconButton
        icon="layers-outline"
        label="Layers"
        onPress={() => store.setSheet({ type: 'layers' })}
      />
      <OverlayIconButton
        icon="locate-outline"
        label="Centre on me"
        onPress={onCenterOnSelf}
      />
      <View style={styles.actions}>
        <TeamButton store={store} />
        <Button
          label="Marker"
          icon="add-outline"
          onPress={() => store.addMarker(camera.getCamera())}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    alignItems: 'flex-end',
    gap: SPACING.sm,
    pointerEvents: 'box-none',
  },
  zoomButtons: {
    borderRadius: RADIUS.button,
    backgroundColor: DARK_COLORS.backgroundTop,
  },
  divider: {
    height: 1,
    marginHorizontal: SPACING.sm,
    backgroundColor: DARK_COLORS.border,
  },
  actions: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    marginTop: SPACING.xs,
    pointerEvents: 'box-none',
  },
  teamButton: {
    flexShrink: 1,
    paddingHorizontal: SPACING.md,
    backgroundColor: DARK_COLORS.backgroundTop,
  },
});
