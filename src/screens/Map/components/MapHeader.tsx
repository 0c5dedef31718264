import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ConnectionBadge } from '../../../components/ConnectionBadge';
import { OverlayIconButton } from '../../../components/IconButton';
import { Typography } from '../../../components/Typography';
import { DARK_COLORS, RADIUS, SPACING } from '../../../theme';
import type { MapScreenStore } from '../../../stores/map/MapScreenStore';

export const MapHeader = observer(function MapHeader({
  store,
}: {
  store: MapScreenStore;
}) {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.header, { marginTop: insets.top + SPACING.sm }]}>
      <OverlayIconButton
        icon="chevron-back"
        label="Back"
        onPress={navigation.goBack}
      />
      <View style={styles.titleBar}>
        <Typography
          role="heading"
          variant="subheading"
          numberOfLines={1}
          style={styles.title}
        >
          {store.server.name}
        </Typography>
        <ConnectionBadge state={store.connectionState} />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    gap: SPACING.sm,
    marginHorizontal: SPACING.lg,
  },
  titleBar: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: 14,
    paddingRight: 10,
    borderRadius: RADIUS.button,
    backgroundColor: DARK_COLORS.backgroundTop,
  },
  title: { flex: 1 },
});
