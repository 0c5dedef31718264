import { observer } from 'mobx-react-lite';
import { useState } from 'react';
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
import type { ServerProps } from '../../navigation/withServer';

const POLLING_TOPICS = ['team', 'markers'] as const;

export const MapScreen = observer(function MapScreen({ server }: ServerProps) {
  const stores = useStores();
  const theme = useTheme();
  const [store] = useState(() => new MapScreenStore(stores, server));
  const isCacheLoaded = useCachedServerData(server.id);
  const map = stores.maps.getMap(server.id);
  const { viewport } = store.content;
  usePolling(server.id, POLLING_TOPICS);

  return (
    <ThemeContext value={THEMES.dark}>
      <Screen>
        <View
          style={styles.viewport}
          onLayout={({ nativeEvent }) =>
            store.content.setViewport(nativeEvent.layout)
          }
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
