import fc from 'fast-check';
import { ZOOM_STEP_FACTOR } from '../../../src/stores/map/camera';
import { layOutMarkers } from '../../../src/stores/map/layOutMarkers';

function buildItem(overrides) {
  return {
    kind: 'ownMarker',
    title: 'Loot',
    status: null,
    x: 0,
    y: 0,
    ...overrides,
  };
}

function getLabel(markers, item) {
  return markers.find(({ entry }) => entry === item).label;
}

it('puts a label below its symbol', () => {
  expect(layOutMarkers([buildItem()], 1)[0].label.offsetY).toBeGreaterThan(0);
});

it('puts a label above its symbol if another symbol is below', () => {
  const item = buildItem();

  const markers = layOutMarkers(
    [item, buildItem({ kind: 'event', y: -20 })],
    1,
  );

  expect(getLabel(markers, item).offsetY).toBeLessThan(0);
});

it('draws a player over other markers', () => {
  const player = buildItem({ kind: 'player' });

  expect(layOutMarkers([player, buildItem()], 1).at(-1).entry).toBe(player);
});

it('truncates a long title instead of its status', () => {
  const item = buildItem({ title: 'W'.repeat(32), status: 'queued' });

  expect(layOutMarkers([item], 1)[0].label.text).toMatch(
    /^W+… · waiting to sync$/,
  );
});

it('keeps the dot of a monument whose name has no room', () => {
  const monuments = Array(3).fill(buildItem({ kind: 'monument' }));

  const markers = layOutMarkers(monuments, 8);

  expect(markers.map(({ label }) => label !== null)).toEqual([
    false,
    true,
    true,
  ]);
});

it.each([
  [4, 0],
  [2, 20],
])(
  'at %d units per point, labels %d of 20 train tunnels',
  (unitsPerPoint, expectedCount) => {
    const tunnels = Array.from({ length: 20 }, (_, index) =>
      buildItem({ kind: 'monument', title: 'Train Tunnel', y: index * 200 }),
    );

    const markers = layOutMarkers(tunnels, unitsPerPoint);

    expect(markers.filter(({ label }) => label)).toHaveLength(expectedCount);
  },
);

it('reserves more room for a label at a larger text size', () => {
  const [{ label }] = layOutMarkers([buildItem()], 1);

  const [{ label: largeLabel }] = layOutMarkers([buildItem()], 1, 1.5);

  expect(largeLabel.scale).toBe(1.5);
  expect(largeLabel.width).toBeGreaterThan(label.width);
  expect(largeLabel.height).toBeGreaterThan(label.height);
});

it('lets no two labels overlap at any zoom within the step', () => {
  const itemArbitrary = fc
    .record({
      kind: fc.constantFrom('player', 'ownMarker', 'event', 'monument'),
      title: fc.string({ unit: 'grapheme', minLength: 1 }),
      x: fc.noBias(fc.nat(400)),
      y: fc.noBias(fc.nat(400)),
    })
    .map(buildItem);
  const property = fc.property(
    fc.array(itemArbitrary, { minLength: 20, maxLength: 40 }),
    fc.double({ min: 1, max: ZOOM_STEP_FACTOR, noNaN: true }),
    (items, zoom) => {
      const boxes = layOutMarkers(items, 1)
        .filter(({ label }) => label)
        .map(({ entry, label }) => ({
          ...label,
          x: entry.x * zoom,
          y: label.offsetY - entry.y * zoom,
        }));

      const overlappingBoxes = boxes.filter((box) =>
        boxes.some(
          (other) =>
            other !== box &&
            Math.abs(box.x - other.x) < (box.width + other.width) / 2 &&
            Math.abs(box.y - other.y) < (box.height + other.height) / 2,
        ),
      );
      expect(overlappingBoxes).toEqual([]);
    },
  );

  fc.assert(property, { seed: 1 });
});
