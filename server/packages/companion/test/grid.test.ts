import { describe, expect, it } from 'vitest';
import { getGridCellCount, getGridLabel } from '../src';

describe('getGridCellCount', () => {
  it.each([
    [3000, 20],
    [3500, 23],
    [3750, 25],
    [4000, 27],
    [4250, 29],
    [4500, 30],
    [6000, 41],
    [100, 1],
  ])('divides map size %d into %d cells', (mapSize, cellCount) => {
    expect(getGridCellCount(mapSize)).toBe(cellCount);
  });
});

describe('getGridLabel', () => {
  it.each([
    [3000, 0, 3000, 'A0'],
    [3000, 3000, 0, 'T19'],
    [3500, 1000, 2500, 'G6'],
    [3500, 3400, 100, 'W22'],
    [3750, 299, 3700, 'B0'],
    [3750, 301, 3700, 'C0'],
    [3750, 3149, 2399, 'U9'],
    [3750, 3151, 2401, 'V8'],
    [4000, 2000, 2000, 'N13'],
    [4000, 3900, 3900, 'AA0'],
    [4250, 590, 700, 'E24'],
    [4250, 1510.5, 2250.25, 'K13'],
    [4500, 4499, 1, 'AD29'],
    [6000, 4000, 1000, 'AB34'],
  ])('on map size %d labels (%d, %d) as %s', (mapSize, x, y, label) => {
    expect(getGridLabel({ x, y }, mapSize)).toBe(label);
  });

  it.each([
    [-1, 0],
    [0, 3001],
    [NaN, 0],
  ])('returns null for (%d, %d), which is outside the map', (x, y) => {
    expect(getGridLabel({ x, y }, 3000)).toBeNull();
  });
});
