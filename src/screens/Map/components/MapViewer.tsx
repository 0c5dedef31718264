import { observer } from 'mobx-react-lite';
import { useMemo, useState } from 'react';
import { useStores } from '../../../hooks/useStores';
import { clampCamera, getCameraLimits } from '../../../stores/map/camera';
import { ThemeContext } from '../../../theme';
import { useCameraSteps } from '../useCameraSteps';
import { useDraftFocus } from '../useDraftFocus';
import { useMapCamera } from '../useMapCamera';
import { useMemberFocus } from '../useMemberFocus';
import { MapCanvas } from './MapCanvas';
import { MapControls } from './MapControls';
import { MapHeader } from './MapHeader';
import { MapNotice } from './MapNotice';
import { MapSheet } from './MapSheet';
import type { Size } from '../../../stores/map/camera';
import type { MapScreenStore } from '../../../stores/map/MapScreenStore';
import type { CachedMap } from '../../../stores/map/MapStore';
import type { Theme } from '../../../theme';

const INITIAL_UNITS_PER_POINT = 4;

interface MapViewerProps {
  store: MapScreenStore;
  map: CachedMap;
  viewport: Size;
  /** The controls are always dark, but a sheet follows the app's theme. */
  sheetTheme: Theme;
}

export const MapViewer = observer(function MapViewer({
  store,
  map,
  viewport,
  sheetTheme,
}: MapViewerProps) {
  const { teams } = useStores();
  const { server } = store;
  const limits = useMemo(() => getCameraLimits(map, viewport), [map, viewport]);
  const [initialCamera] = useState(() => {
    const center = { x: map.mapSize / 2, y: map.mapSize / 2 };
    const { x, y } = teams.findMember(server.id, server.platformId) ?? center;
    return clampCamera(
      { x, y, unitsPerPoint: INITIAL_UNITS_PER_POINT },
      limits,
    );
  });
  const camera = useMapCamera(initialCamera, limits);
  const focusMember = useMemberFocus(server, camera);
  const focusDraft = useDraftFocus(store, camera);
  useCameraSteps(camera, store.content);

  return (
    <>
      <MapCanvas store={store} map={map} camera={camera} />
      {!store.isEditing && (
        <>
          <MapHeader store={store} />
          <MapNotice store={store} map={map} />
          <MapControls
            store={store}
            camera={camera}
            onCenterOnSelf={() => focusMember(server.platformId)}
          />
        </>
      )}
      <ThemeContext value={sheetTheme}>
        <MapSheet store={store} onEditorHeightChange={focusDraft} />
      </ThemeContext>
    </>
  );
});
