import fc from 'fast-check';
import { ClusterIndex } from '../../../src/stores/map/ClusterIndex';

const BOUNDS = { minX: -1000, minY: -1000, maxX: 7000, maxY: 7000 };
const NEIGHBOURS = [
  { x: 1000, y: 5000 },
  { x: 1000, y: 5060 },
];

it('merges nearby items at their midpoint', () => {
  expect(new ClusterIndex(NEIGHBOURS).getEntries(BOUNDS, 8)).toMatchObject([
    { itemCount: 2, x: expect.closeTo(1000, 0), y: expect.closeTo(5030, 0) },
  ]);
});

it('splits a cluster at its expansion scale, and not before', () => {
  const index = new ClusterIndex(NEIGHBOURS);

  const scale = index.getExpansionScale(index.getEntries(BOUNDS, 8)[0]);

  expect(index.getEntries(BOUNDS, scale)).toEqual(NEIGHBOURS);
  expect(index.getEntries(BOUNDS, 2 * scale)).toHaveLength(1);
});

it('has no expansion scale for items at the same position', () => {
  const index = new ClusterIndex([NEIGHBOURS[0], NEIGHBOURS[0]]);

  expect(index.getExpansionScale(index.getEntries(BOUNDS, 8)[0])).toBeNull();
});

it('omits items outside the bounds', () => {
  const bounds = { ...BOUNDS, maxY: 5030 };

  expect(new ClusterIndex(NEIGHBOURS).getEntries(bounds, 1)).toEqual([
    NEIGHBOURS[0],
  ]);
});

it('contains each item exactly once at every zoom', () => {
  const coordinate = fc.integer({ min: -500, max: 6500 });
  const property = fc.property(
    fc.array(fc.record({ x: coordinate, y: coordinate }), { size: 'medium' }),
    fc.double({ min: 0.5, max: 64, noNaN: true }),
    (items, unitsPerPoint) => {
      const index = new ClusterIndex(items);

      const foundItems = index
        .getEntries(BOUNDS, unitsPerPoint)
        .flatMap((entry) =>
          entry.kind === 'cluster' ? index.getItems(entry) : entry,
        );

      expect(foundItems).toHaveLength(items.length);
      expect(new Set(foundItems)).toEqual(new Set(items));
    },
  );

  fc.assert(property, { seed: 1 });
});
