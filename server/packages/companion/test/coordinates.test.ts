import { describe, expect, it } from 'vitest';
import { convertPixelToWorld } from '../src';

describe.each([
  [4000, 3000, 500, 0, 0, 500, 2500],
  [4000, 3000, 500, 4000, 4000, 2500, 500],
  [4000, 3000, 500, 1000, 3000, 1000, 1000],
  [4250, 3125, 500, 1510.5, 2250.25, 1255.25, 1499.875],
  [4250, 3125, 500, -350, 0, 325, 2625],
])(
  'map size %d, image side %d, margin %d, position (%d, %d)',
  (mapSize, side, oceanMargin, x, y, pixelX, pixelY) => {
    const geometry = { mapSize, width: side, height: side, oceanMargin };
    const pixel = { x: pixelX, y: pixelY };

    it('converts the pixel to its position', () => {
      expect(convertPixelToWorld(pixel, geometry)).toEqual({ x, y });
    });
  },
);
