import { observer } from 'mobx-react-lite';
import { useCallback } from 'react';
import { MapMarker } from './MapMarker';
import type { MapEntry } from '../../../stores/map/layOutMarkers';
import type { MapScreenStore } from '../../../stores/map/MapScreenStore';
import type { MapCamera } from '../useMapCamera';

interface MarkerLayerProps {
  store: MapScreenStore;
  camera: MapCamera;
}

export const MarkerLayer = observer(function MarkerLayer({
  store,
  camera,
}: MarkerLayerProps) {
  const { unitsPerPoint, animateCamera } = camera;
  const { extent, mapSize } = camera.limits;

  const openEntry = useCallback(
    (entry: MapEntry) => {
      const scale = store.content.getExpansionScale(entry);
      if (scale === null) {
        store.selectItems(store.content.getItemsAt(entry));
      } else {
        animateCamera({ x: entry.x, y: entry.y, unitsPerPoint: scale });
      }
    },
    [store, animateCamera],
  );

  return store.content.placedMarkers.map(({ entry, label }) => (
    <MapMarker
      key={entry.id}
      entry={entry}
      label={label}
      left={(extent.width - mapSize) / 2 + entry.x}
      top={(extent.height + mapSize) / 2 - entry.y}
      isStale={store.isStale}
      unitsPerPoint={unitsPerPoint}
      onPress={openEntry}
    />
  ));
});
