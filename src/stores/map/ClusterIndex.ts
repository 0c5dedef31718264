import Supercluster from 'supercluster';
import { MIN_UNITS_PER_POINT } from './camera';
import type { Bounds } from './camera';
import type { Position } from '@breachbell/companion';

/** Slightly more than a touch target. */
const CLUSTER_RADIUS_POINTS = 48;

// Supercluster expects longitudes and latitudes. The map is placed within a few
// degrees of the equator, where the Mercator projection is almost linear.
const TILE_SIZE_POINTS = 512;
/** The zoom level at which one world unit is one point. */
const UNIT_ZOOM_LEVEL = 11;
const DEGREES_PER_UNIT = 360 / (TILE_SIZE_POINTS * 2 ** UNIT_ZOOM_LEVEL);

export interface Cluster extends Position {
  kind: 'cluster';
  id: string;
  clusterId: number;
  itemCount: number;
}

function getZoomLevel(unitsPerPoint: number): number {
  return UNIT_ZOOM_LEVEL - Math.log2(unitsPerPoint);
}

/** Groups the items that are too close together to be drawn separately. */
export class ClusterIndex<Item extends Position> {
  private readonly index = new Supercluster<{ item: Item }, {}>({
    radius: CLUSTER_RADIUS_POINTS,
    extent: TILE_SIZE_POINTS,
    maxZoom: getZoomLevel(MIN_UNITS_PER_POINT),
  });

  constructor(items: readonly Item[]) {
    this.index.load(
      items.map((item) => ({
        type: 'Feature',
        properties: { item },
        geometry: {
          type: 'Point',
          coordinates: [item.x * DEGREES_PER_UNIT, item.y * DEGREES_PER_UNIT],
        },
      })),
    );
  }

  /** Returns the clusters and the unclustered items inside `bounds`. */
  getEntries(bounds: Bounds, unitsPerPoint: number): (Item | Cluster)[] {
    const features = this.index.getClusters(
      [
        bounds.minX * DEGREES_PER_UNIT,
        bounds.minY * DEGREES_PER_UNIT,
        bounds.maxX * DEGREES_PER_UNIT,
        bounds.maxY * DEGREES_PER_UNIT,
      ],
      getZoomLevel(unitsPerPoint),
    );
    return features.map(({ properties, geometry }) => {
      if ('item' in properties) {
        return properties.item;
      }
      const [longitude = 0, latitude = 0] = geometry.coordinates;
      return {
        kind: 'cluster',
        // Unlike `cluster_id`, a position survives a change of other items.
        id: `cluster/${longitude}/${latitude}`,
        clusterId: properties.cluster_id,
        itemCount: properties.point_count,
        x: longitude / DEGREES_PER_UNIT,
        y: latitude / DEGREES_PER_UNIT,
      };
    });
  }

  getItems({ clusterId }: Cluster): Item[] {
    return this.index
      .getLeaves(clusterId, Infinity)
      .map(({ properties }) => properties.item);
  }

  /** Returns the `unitsPerPoint` that splits `cluster`, or `null` if none does. */
  getExpansionScale({ clusterId }: Cluster): number | null {
    const zoomLevel = this.index.getClusterExpansionZoom(clusterId);
    const unitsPerPoint = 2 ** (UNIT_ZOOM_LEVEL - zoomLevel);
    return unitsPerPoint >= MIN_UNITS_PER_POINT ? unitsPerPoint : null;
  }
}
