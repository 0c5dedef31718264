import { readFileSync } from 'node:fs';
import { AppMap } from '@breachbell/companion';
import island from '../fixtures/island.json' with { type: 'json' };

const ROTATED_MAP_SIZE = 4_000;

export interface SimulatedMap {
  mapSize: number;
  message: AppMap;
}

function readImage(fileName: string): Buffer {
  return readFileSync(new URL(`../fixtures/${fileName}`, import.meta.url));
}

function rotateCoordinate(coordinate: number): number {
  return (1 - coordinate / island.mapSize) * ROTATED_MAP_SIZE;
}

export const ISLAND: SimulatedMap = {
  mapSize: island.mapSize,
  message: AppMap.create({ ...island, jpgImage: readImage('island.jpg') }),
};

/** The island turned by 180 degrees, in a larger world. */
export const ROTATED_ISLAND: SimulatedMap = {
  mapSize: ROTATED_MAP_SIZE,
  message: AppMap.create({
    ...island,
    jpgImage: readImage('rotatedIsland.jpg'),
    monuments: island.monuments.map(({ token, x, y }) => ({
      token,
      x: rotateCoordinate(x),
      y: rotateCoordinate(y),
    })),
  }),
};
