import { getGridCellCount, getGridColumnLabel } from '@breachbell/companion';
import type { MountedRegion } from './camera';

/** A smaller cell, in points, has no room for a legible label. */
const MIN_LABELED_CELL_SIZE = 36;

/** `left` and `top` are in world units from the map's north-west corner. */
interface LabeledCell {
  label: string;
  left: number;
  top: number;
}

export function getLabeledCells(
  { bounds, unitsPerPoint }: MountedRegion,
  mapSize: number,
  labelScale = 1,
): LabeledCell[] {
  const cellCount = getGridCellCount(mapSize);
  const cellSize = mapSize / cellCount;
  if (cellSize / unitsPerPoint < MIN_LABELED_CELL_SIZE * labelScale) {
    return [];
  }
  const getIndexes = (start: number, end: number) =>
    Array.from({ length: cellCount }, (_, index) => index).filter(
      (index) => index * cellSize >= start && index * cellSize <= end,
    );
  const rowIndexes = getIndexes(mapSize - bounds.maxY, mapSize - bounds.minY);
  return getIndexes(bounds.minX, bounds.maxX).flatMap((columnIndex) =>
    rowIndexes.map((rowIndex) => ({
      label: `${getGridColumnLabel(columnIndex)}${rowIndex}`,
      left: columnIndex * cellSize,
      top: rowIndex * cellSize,
    })),
  );
}
