import {
  useCompetingGestures,
  useLongPressGesture,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';
import {
  convertScreenToWorld,
  panCamera,
  zoomCamera,
} from '../../stores/map/camera';
import type { MapCamera } from './useMapCamera';
import type { MapScreenStore } from '../../stores/map/MapScreenStore';
import type { Position } from '@breachbell/companion';

const DOUBLE_TAP_ZOOM_FACTOR = 2;

export function useMapGestures(
  { limits, getCamera, setCamera, animateZoom, startMomentum }: MapCamera,
  store: MapScreenStore,
) {
  // A worklet would copy `store`, so it may only refer to these functions.
  const placeDraft = (position: Position) => store.placeDraft(position);
  const editPendingDraft = () => store.editPendingDraft();

  const pan = usePanGesture({
    averageTouches: true,
    onBegin: () => {
      'worklet';
      setCamera(getCamera());
    },
    onUpdate: ({ changeX, changeY }) => {
      'worklet';
      setCamera(panCamera(getCamera(), { x: changeX, y: changeY }));
    },
    onDeactivate: ({ velocityX, velocityY }) => {
      'worklet';
      startMomentum({ x: velocityX, y: velocityY });
    },
  });

  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      'worklet';
      const focalPoint = { x: focalX, y: focalY };
      setCamera(zoomCamera(getCamera(), scaleChange, focalPoint, limits));
    },
  });

  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    onActivate: (point) => {
      'worklet';
      animateZoom(DOUBLE_TAP_ZOOM_FACTOR, point);
    },
  });

  const longPress = useLongPressGesture({
    onActivate: (point) => {
      'worklet';
      scheduleOnRN(
        placeDraft,
        convertScreenToWorld(point, getCamera(), limits.viewport),
      );
    },
    // The pin appears at once, but a modal must not open under a finger.
    onDeactivate: () => {
      'worklet';
      scheduleOnRN(editPendingDraft);
    },
  });

  const movement = useSimultaneousGestures(pan, pinch);
  return useCompetingGestures(movement, doubleTap, longPress);
}
