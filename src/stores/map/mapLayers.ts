import { z } from 'zod';

/** Each kind of map item is a layer, and so is the grid. */
const mapLayerSchema = z.enum([
  'player',
  'ownMarker',
  'squadMarker',
  'note',
  'event',
  'vending',
  'monument',
  'grid',
]);

/** A layer without an entry is visible. */
export const layerVisibilitySchema = z.partialRecord(
  mapLayerSchema,
  z.boolean(),
);

export type MapLayer = z.infer<typeof mapLayerSchema>;
