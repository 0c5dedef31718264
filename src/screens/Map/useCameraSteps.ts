import { useCallback } from 'react';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { quantizeCamera } from '../../stores/map/camera';
import type { MapCamera } from './useMapCamera';
import type { Camera } from '../../stores/map/camera';
import type { MapContentStore } from '../../stores/map/MapContentStore';

/** Passes the camera to `content` once per step, instead of once per frame. */
export function useCameraSteps(
  { x, y, unitsPerPoint }: MapCamera,
  content: MapContentStore,
): void {
  const reportCamera = useCallback(
    (camera: Camera) => content.setCamera(camera),
    [content],
  );
  useAnimatedReaction(
    () =>
      quantizeCamera({
        x: x.get(),
        y: y.get(),
        unitsPerPoint: unitsPerPoint.get(),
      }),
    (camera, previousCamera) => {
      if (
        camera.x !== previousCamera?.x ||
        camera.y !== previousCamera.y ||
        camera.unitsPerPoint !== previousCamera.unitsPerPoint
      ) {
        scheduleOnRN(reportCamera, camera);
      }
    },
  );
}
