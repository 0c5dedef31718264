import type { GameMap } from './gameData';

export interface Position {
  x: number;
  y: number;
}

export type MapGeometry = Pick<
  GameMap,
  'mapSize' | 'width' | 'height' | 'oceanMargin'
>;

export function isInsideMap({ x, y }: Position, mapSize: number): boolean {
  return x >= 0 && x <= mapSize && y >= 0 && y <= mapSize;
}

/** World y increases northward, and pixel y increases downward. */
export function convertPixelToWorld(
  { x, y }: Position,
  { mapSize, width, height, oceanMargin }: MapGeometry,
): Position {
  return {
    x: ((x - oceanMargin) * mapSize) / (width - 2 * oceanMargin),
    y: ((height - oceanMargin - y) * mapSize) / (height - 2 * oceanMargin),
  };
}
