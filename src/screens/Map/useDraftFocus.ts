import { useEffect } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { panCamera } from '../../stores/map/camera';
import type { MapCamera } from './useMapCamera';
import type { MapScreenStore } from '../../stores/map/MapScreenStore';

/**
 * Returns the function that centres the edited pin above a sheet of a given
 * height. The camera returns to where it was when the editor closes.
 */
export function useDraftFocus(store: MapScreenStore, camera: MapCamera) {
  const insets = useSafeAreaInsets();
  const { isEditing } = store;

  useEffect(() => {
    if (!isEditing) {
      return undefined;
    }
    const previousCamera = camera.getCamera();
    return () => camera.animateCamera(previousCamera);
  }, [isEditing, camera]);

  return (sheetHeight: number) => {
    if (store.draft) {
      const { x, y } = store.draft;
      const offset = { x: 0, y: (insets.top - sheetHeight) / 2 };
      camera.animateWithoutLimits(
        panCamera({ ...camera.getCamera(), x, y }, offset),
      );
    }
  };
}
