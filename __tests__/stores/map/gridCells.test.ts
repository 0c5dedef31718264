import { getGridLabel } from '@breachbell/companion';
import { getLabeledCells } from '../../../src/stores/map/gridCells';

const MAP_SIZE = 4500;
const BOUNDS = { minX: -500, minY: -500, maxX: 5000, maxY: 5000 };

it('labels every cell as the game does', () => {
  const cells = getLabeledCells({ bounds: BOUNDS, unitsPerPoint: 4 }, MAP_SIZE);

  expect(cells).toHaveLength(30 * 30);
  expect(cells.map(({ label }) => label)).toEqual(
    cells.map(({ left, top }) =>
      getGridLabel({ x: left + 1, y: MAP_SIZE - top - 1 }, MAP_SIZE),
    ),
  );
});

it('labels only the cells inside the bounds', () => {
  const bounds = { ...BOUNDS, maxX: 200, minY: 4400 };

  expect(getLabeledCells({ bounds, unitsPerPoint: 4 }, MAP_SIZE)).toMatchObject(
    [{ label: 'A0' }, { label: 'B0' }],
  );
});

it('labels no cell that is too small for legible text', () => {
  expect(
    getLabeledCells({ bounds: BOUNDS, unitsPerPoint: 8 }, MAP_SIZE),
  ).toEqual([]);
});
