import { fromUint8Array } from 'js-base64';
import { gameMapSchema, type GameMap, type GameMarker } from '../gameData';
import { convertInfo } from './convertInfo';
import { getMonumentName } from './monumentNames';
import { hasFinitePosition } from './scalars';
import type { AppInfo, AppMap, AppMonument } from '../generated/companion';

const MAX_MONUMENT_COUNT = 1_000;
const DEFAULT_OCEAN_MARGIN_PIXELS = 500;
const DEFAULT_PIXELS_PER_UNIT = 0.5;

const imageSizeSchema = gameMapSchema
  .pick({ width: true, height: true, oceanMargin: true })
  .refine(
    ({ width, height, oceanMargin }) =>
      Math.min(width, height) > 2 * oceanMargin,
  );

function getDefaultImageSize(mapSize: number) {
  const oceanMargin = DEFAULT_OCEAN_MARGIN_PIXELS;
  const side = Math.ceil(mapSize * DEFAULT_PIXELS_PER_UNIT) + 2 * oceanMargin;
  return { width: side, height: side, oceanMargin };
}

function getMonumentKey({ label, x, y }: GameMarker): string {
  return [label, Math.round(x), Math.round(y)].join();
}

function convertMonuments(monuments: AppMonument[]): GameMarker[] {
  const markers = monuments
    .filter(hasFinitePosition)
    .slice(0, MAX_MONUMENT_COUNT)
    .map((monument, index): GameMarker => ({
      id: -(index + 1),
      kind: 'monument',
      x: monument.x,
      y: monument.y,
      label: getMonumentName(monument),
      platformId: null,
    }))
    .filter(({ label }) => label !== null);
  // A monument can be listed both by its token and by its prefab.
  const markersByKey = new Map(
    markers.map((marker) => [getMonumentKey(marker), marker]),
  );
  return [...markersByKey.values()];
}

export function convertMap(map: AppMap, info: AppInfo): GameMap {
  const { mapSize, wipeTime } = convertInfo(info, null);
  const { background, imageUrl } = gameMapSchema.shape;
  const hasImage = map.jpgImage.length > 0;
  return {
    wipeTime,
    mapSize,
    ...(imageSizeSchema.safeParse(map).data ?? getDefaultImageSize(mapSize)),
    background: background.safeParse(map.background).data ?? null,
    monuments: convertMonuments(map.monuments),
    imageBase64: hasImage ? fromUint8Array(map.jpgImage) : null,
    imageUrl: hasImage
      ? null
      : (imageUrl.safeParse(info.mapImageUrl).data ?? null),
  };
}
