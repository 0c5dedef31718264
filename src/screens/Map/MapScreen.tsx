import { observer } from 'mobx-react-lite';
import { useEffect, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Screen } from '../../components/Screen';
import { useCachedServerData, usePolling } from '../../hooks/useServerData';
import { useStores } from '../../hooks/useStores';
import { useTheme } from '../../hooks/useTheme';
import { MapScreenStore } from '../../stores/map/MapScreenStore';
import { ThemeContext, THEMES } from '../../theme';
import { MapHeader } from './components/MapHeader';
import { MapPlaceholder } from './components/MapPlaceholder';
import { MapViewer } from './components/MapViewer';
import { useLabelScale } from './useLabelScale';
import type { ServerProps } from '../../navigation/withServer';
import type { Size } from '../../stores/map/camera';

const POLLING_TOPICS = ['team', 'markers'] as const;

export const MapScreen = observer(function MapScreen({ server }: ServerProps) {
  const stores = useStores();
  const theme = useTheme();
  const [initialServer] = useState(server);
  // A renewed sign-in replaces `stores` while this screen stays in the stack.
  const store = useMemo(
    () => new MapScreenStore(stores, initialServer),
    [stores, initialServer],
  );
  const [layout, setLayout] = useState<Size | null>(null);
  const isCacheLoaded = useCachedServerData(server.id);
  const map = stores.maps.getMap(server.id);
  const labelScale = useLabelScale();
  const { viewport } = store.content;
  usePolling(server.id, POLLING_TOPICS);
  useEffect(() => {
    if (layout) {
      store.content.setViewport(layout);
    }
  }, [store, layout]);
  useEffect(() => {
    if (store.connectionState === 'live') {
      void stores.maps.refreshMap(store.server);
    }
  }, [stores, store]);
  useEffect(() => store.content.setLabelScale(labelScale), [store, labelScale]);

  return (
    <ThemeContext value={THEMES.dark}>
      <Screen>
        <View
          style={styles.viewport}
          onLayout={({ nativeEvent }) => setLayout(nativeEvent.layout)}
        >
          {isCacheLoaded && map && viewport ? (
            <MapViewer
              store={store}
              map={map}
              viewport={viewport}
              sheetTheme={theme}
            />
          ) : (
            <>
              <MapHeader store={store} />
              <MapPlaceholder
                store={store}
                isCacheEmpty={isCacheLoaded && !map}
              />
            </>
          )}
        </View>
      </Screen>
    </ThemeContext>
  );
});

const styles = StyleSheet.create({
  viewport: { flex: 1 },
});
