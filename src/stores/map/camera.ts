import { convertPixelToWorld } from '@breachbell/companion';
import type { MapGeometry, Position } from '@breachbell/companion';

// Positions are in world units, whose y increases northward. Other lengths are
// in screen points. A worklet captures values when it is defined, so it must
// follow the worklets that it calls.

export const MIN_UNITS_PER_POINT = 0.5;
/** A layout serves every zoom from its own to this multiple of it. */
export const ZOOM_STEP_FACTOR = Math.SQRT2;
const ZOOM_STEPS_PER_DOUBLING = 2;
const PAN_STEP = 128;
/** Exceeds half of `PAN_STEP`, so that markers mount before they are visible. */
const OVERSCAN = 144;
/** Lets the edge of the image move clear of the controls. */
const EDGE_PADDING = 120;

export interface Size {
  width: number;
  height: number;
}

export interface Bounds {
  minX: number;
  minY: number;
  maxX: number;
  maxY: number;
}

/** The position at the viewport's centre, and the inverse of the zoom. */
export interface Camera extends Position {
  unitsPerPoint: number;
}

/** The area whose content is mounted, and the zoom step of its layout. */
export interface MountedRegion {
  bounds: Bounds;
  unitsPerPoint: number;
}

export interface CameraLimits {
  viewport: Size;
  mapSize: number;
  /** The size of the image in world units, including its ocean margin. */
  extent: Size;
  maxUnitsPerPoint: number;
}

export function getCameraLimits(
  map: MapGeometry,
  viewport: Size,
): CameraLimits {
  const { mapSize } = map;
  const corner = convertPixelToWorld({ x: 0, y: map.height }, map);
  const width = mapSize - 2 * corner.x;
  const height = mapSize - 2 * corner.y;
  const maxUnitsPerPoint = Math.max(
    width / viewport.width,
    height / viewport.height,
    MIN_UNITS_PER_POINT,
  );
  return { viewport, mapSize, extent: { width, height }, maxUnitsPerPoint };
}

function clampValue(value: number, [min, max]: [number, number]): number {
  'worklet';
  return Math.min(Math.max(value, min), max);
}

/** Returns the range of the camera's coordinate along `dimension`. */
export function getPanRange(
  dimension: keyof Size,
  unitsPerPoint: number,
  { viewport, extent, mapSize }: CameraLimits,
): [number, number] {
  'worklet';
  const visibleUnits = (viewport[dimension] - 2 * EDGE_PADDING) * unitsPerPoint;
  const radius = Math.max(0, extent[dimension] - visibleUnits) / 2;
  return [mapSize / 2 - radius, mapSize / 2 + radius];
}

function clampUnitsPerPoint(value: number, limits: CameraLimits): number {
  'worklet';
  return clampValue(value, [MIN_UNITS_PER_POINT, limits.maxUnitsPerPoint]);
}

export function clampCamera(camera: Camera, limits: CameraLimits): Camera {
  'worklet';
  const unitsPerPoint = clampUnitsPerPoint(camera.unitsPerPoint, limits);
  return {
    x: clampValue(camera.x, getPanRange('width', unitsPerPoint, limits)),
    y: clampValue(camera.y, getPanRange('height', unitsPerPoint, limits)),
    unitsPerPoint,
  };
}

/** Moves the map by `offset` on the screen. */
export function panCamera(camera: Camera, offset: Position): Camera {
  'worklet';
  const { x, y, unitsPerPoint } = camera;
  return {
    x: x - offset.x * unitsPerPoint,
    y: y + offset.y * unitsPerPoint,
    unitsPerPoint,
  };
}

export function convertScreenToWorld(
  point: Position,
  camera: Camera,
  viewport: Size,
): Position {
  'worklet';
  return {
    x: camera.x + (point.x - viewport.width / 2) * camera.unitsPerPoint,
    y: camera.y - (point.y - viewport.height / 2) * camera.unitsPerPoint,
  };
}

/** Magnifies by `factor`, keeping the position under `focalPoint` fixed. */
export function zoomCamera(
  camera: Camera,
  factor: number,
  focalPoint: Position,
  limits: CameraLimits,
): Camera {
  'worklet';
  const anchor = convertScreenToWorld(focalPoint, camera, limits.viewport);
  const unitsPerPoint = clampUnitsPerPoint(
    camera.unitsPerPoint / factor,
    limits,
  );
  const ratio = unitsPerPoint / camera.unitsPerPoint;
  return {
    x: anchor.x + (camera.x - anchor.x) * ratio,
    y: anchor.y + (camera.y - anchor.y) * ratio,
    unitsPerPoint,
  };
}

/** Rounds `camera` to the steps at which React lays out the map again. */
export function quantizeCamera(camera: Camera): Camera {
  'worklet';
  const zoomStep = Math.ceil(
    Math.log2(camera.unitsPerPoint) * ZOOM_STEPS_PER_DOUBLING,
  );
  const unitsPerPoint = 2 ** (zoomStep / ZOOM_STEPS_PER_DOUBLING);
  const stepUnits = PAN_STEP * unitsPerPoint;
  return {
    x: Math.round(camera.x / stepUnits) * stepUnits,
    y: Math.round(camera.y / stepUnits) * stepUnits,
    unitsPerPoint,
  };
}

/** Returns the area whose content is mounted for a quantized `camera`. */
export function getMountedBounds(camera: Camera, viewport: Size): Bounds {
  const radiusX = (viewport.width / 2 + OVERSCAN) * camera.unitsPerPoint;
  const radiusY = (viewport.height / 2 + OVERSCAN) * camera.unitsPerPoint;
  return {
    minX: camera.x - radiusX,
    minY: camera.y - radiusY,
    maxX: camera.x + radiusX,
    maxY: camera.y + radiusY,
  };
}

export function isInsideBounds({ x, y }: Position, bounds: Bounds): boolean {
  const { minX, minY, maxX, maxY } = bounds;
  return x >= minX && x <= maxX && y >= minY && y <= maxY;
}
