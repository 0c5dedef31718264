import { useMemo } from 'react';
import {
  Easing,
  useSharedValue,
  withDecay,
  withTiming,
} from 'react-native-reanimated';
import { clampCamera, getPanRange, zoomCamera } from '../../stores/map/camera';
import type { Camera, CameraLimits } from '../../stores/map/camera';
import type { Position } from '@breachbell/companion';

const ANIMATION_DURATION_MS = 320;

export type MapCamera = ReturnType<typeof useMapCamera>;

/**
 * Keeps the camera on the UI thread. Its functions are worklets, so both threads
 * can call them. Reanimated skips the animations under reduced motion.
 */
export function useMapCamera(initialCamera: Camera, limits: CameraLimits) {
  const x = useSharedValue(initialCamera.x);
  const y = useSharedValue(initialCamera.y);
  const unitsPerPoint = useSharedValue(initialCamera.unitsPerPoint);

  return useMemo(() => {
    function getCamera(): Camera {
      'worklet';
      return { x: x.get(), y: y.get(), unitsPerPoint: unitsPerPoint.get() };
    }

    /** Also ends a running animation. */
    function setCamera(camera: Camera): void {
      'worklet';
      const target = clampCamera(camera, limits);
      x.set(target.x);
      y.set(target.y);
      unitsPerPoint.set(target.unitsPerPoint);
    }

    function animateWithoutLimits(target: Camera): void {
      'worklet';
      const easing = Easing.out(Easing.cubic);
      const timing = { duration: ANIMATION_DURATION_MS, easing };
      x.set(withTiming(target.x, timing));
      y.set(withTiming(target.y, timing));
      unitsPerPoint.set(withTiming(target.unitsPerPoint, timing));
    }

    function animateCamera(camera: Camera): void {
      'worklet';
      animateWithoutLimits(clampCamera(camera, limits));
    }

    function animateZoom(factor: number, focalPoint: Position): void {
      'worklet';
      animateCamera(zoomCamera(getCamera(), factor, focalPoint, limits));
    }

    /** `velocity` is the finger's, in points per second. */
    function startMomentum(velocity: Position): void {
      'worklet';
      const scale = unitsPerPoint.get();
      const rangeX = getPanRange('width', scale, limits);
      const rangeY = getPanRange('height', scale, limits);
      x.set(withDecay({ velocity: -velocity.x * scale, clamp: rangeX }));
      y.set(withDecay({ velocity: velocity.y * scale, clamp: rangeY }));
    }

    return {
      x,
      y,
      unitsPerPoint,
      limits,
      getCamera,
      setCamera,
      animateWithoutLimits,
      animateCamera,
      animateZoom,
      startMomentum,
    };
  }, [x, y, unitsPerPoint, limits]);
}
