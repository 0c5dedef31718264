import { observer } from 'mobx-react-lite';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { ScrollContent } from '../../../components/Screen';
import { Skeleton } from '../../../components/Skeleton';
import { Typography } from '../../../components/Typography';
import { useStores } from '../../../hooks/useStores';
import { DARK_COLORS, SIZE, SPACING } from '../../../theme';
import type { MapScreenStore } from '../../../stores/map/MapScreenStore';

function MapSkeleton() {
  return (
    <ScrollContent>
      <View style={styles.message}>
        <ActivityIndicator size="large" color={DARK_COLORS.accent} />
        <Typography color="textSecondary" align="center">
          Loading the map
        </Typography>
      </View>
      <View style={styles.buttons}>
        <Skeleton width={150} height={SIZE.button} />
        <Skeleton width={116} height={SIZE.button} />
      </View>
    </ScrollContent>
  );
}

interface MapPlaceholderProps {
  store: MapScreenStore;
  /** False while the cache is still being read. */
  isCacheEmpty: boolean;
}

/** Stands in for a map that is loading, failed to load or was never saved. */
export const MapPlaceholder = observer(function MapPlaceholder({
  store,
  isCacheEmpty,
}: MapPlaceholderProps) {
  const { maps } = useStores();
  const { server, isStale } = store;
  const hasFailed =
    store.connectionState === 'live' && maps.hasFetchFailed(server.id);
  if (!isCacheEmpty || !(isStale || hasFailed)) {
    return <MapSkeleton />;
  }
  return (
    <ScrollContent>
      <View style={styles.message}>
        {hasFailed ? (
          <>
            <EmptyState
              icon="map-outline"
              title="The map didn't load."
              message="The game server didn't send it. Your alarms are not affected."
            />
            <Button label="Try again" onPress={() => maps.refreshMap(server)} />
          </>
        ) : (
          <EmptyState
            icon="cloud-offline-outline"
            title="No saved map yet."
            message="Connect to this server once, and its map stays on your phone for the whole wipe."
          />
        )}
      </View>
    </ScrollContent>
  );
});

const styles = StyleSheet.create({
  message: { flexGrow: 1, justifyContent: 'center', gap: SPACING.md },
  buttons: { flexDirection: 'row', justifyContent: 'space-between' },
});
