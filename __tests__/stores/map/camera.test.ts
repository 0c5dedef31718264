import fc from 'fast-check';
import {
  clampCamera,
  convertScreenToWorld,
  getCameraLimits,
  getMountedBounds,
  isInsideBounds,
  MIN_UNITS_PER_POINT,
  panCamera,
  quantizeCamera,
  zoomCamera,
} from '../../../src/stores/map/camera';

const VIEWPORT = { width: 400, height: 800 };
const LIMITS = getCameraLimits(
  { mapSize: 4000, width: 3000, height: 3000, oceanMargin: 500 },
  VIEWPORT,
);
const CAMERA = { x: 2000, y: 2000, unitsPerPoint: 4 };
const POINT = { x: 300, y: 100 };

it('zooms out until the image and its ocean margin fit the viewport', () => {
  expect(LIMITS).toMatchObject({
    extent: { width: 6000, height: 6000 },
    maxUnitsPerPoint: 15,
  });
});

it('has north at the top and east at the right', () => {
  expect(convertScreenToWorld(POINT, CAMERA, VIEWPORT)).toEqual({
    x: 2400,
    y: 3200,
  });
});

it('keeps a position under the finger during a pan', () => {
  const camera = panCamera(CAMERA, { x: -50, y: 70 });

  expect(convertScreenToWorld({ x: 250, y: 170 }, camera, VIEWPORT)).toEqual(
    convertScreenToWorld(POINT, CAMERA, VIEWPORT),
  );
});

it.each([
  [2, 2],
  [100, MIN_UNITS_PER_POINT],
  [0.01, 15],
])(
  'keeps the focal position fixed in a zoom by %d',
  (factor, expectedScale) => {
    const camera = zoomCamera(CAMERA, factor, POINT, LIMITS);

    expect(camera.unitsPerPoint).toBe(expectedScale);
    expect(convertScreenToWorld(POINT, camera, VIEWPORT)).toEqual(
      convertScreenToWorld(POINT, CAMERA, VIEWPORT),
    );
  },
);

it('stops with the corner of the image inside the viewport', () => {
  const camera = clampCamera({ ...CAMERA, x: -1e6, y: 1e6 }, LIMITS);

  expect(convertScreenToWorld({ x: 120, y: 120 }, camera, VIEWPORT)).toEqual({
    x: -1000,
    y: 5000,
  });
});

it('centres an image that is smaller than the viewport', () => {
  expect(clampCamera({ x: 2000, y: 0, unitsPerPoint: 15 }, LIMITS).y).toBe(
    2000,
  );
});

it('rounds nearby cameras to the same step', () => {
  expect(quantizeCamera({ x: 2100, y: 1900, unitsPerPoint: 3.5 })).toEqual(
    quantizeCamera(CAMERA),
  );
});

it('mounts everything that is visible to any camera', () => {
  const cameraArbitrary = fc.record({
    x: fc.integer({ min: -1000, max: 5000 }),
    y: fc.integer({ min: -1000, max: 5000 }),
    unitsPerPoint: fc.double({ min: 0.5, max: 15, noNaN: true }),
  });
  const corners = [
    { x: 0, y: 0 },
    { x: VIEWPORT.width, y: VIEWPORT.height },
  ];

  const property = fc.property(cameraArbitrary, (camera) => {
    const bounds = getMountedBounds(quantizeCamera(camera), VIEWPORT);
    for (const corner of corners) {
      const position = convertScreenToWorld(corner, camera, VIEWPORT);
      expect(isInsideBounds(position, bounds)).toBe(true);
    }
  });

  fc.assert(property, { seed: 1 });
});
