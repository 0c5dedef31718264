import { isInsideMap, type Position } from './coordinates';

const COLUMN_LETTERS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';

/** Cells are nominally 1024/7 units wide and stretch to fill the map. */
export function getGridCellCount(mapSize: number): number {
  return Math.max(1, Math.floor((mapSize * 7) / 1024));
}

/** Index 0 is A, 25 is Z and 26 is AA. */
export function getGridColumnLabel(columnIndex: number): string {
  const letter = COLUMN_LETTERS.charAt(columnIndex % COLUMN_LETTERS.length);
  const prefixIndex = Math.floor(columnIndex / COLUMN_LETTERS.length) - 1;
  return prefixIndex >= 0 ? getGridColumnLabel(prefixIndex) + letter : letter;
}

/** Returns the game's cell label, such as K13, or null outside the map. */
export function getGridLabel(
  position: Position,
  mapSize: number,
): string | null {
  if (mapSize <= 0 || !isInsideMap(position, mapSize)) {
    return null;
  }
  const cellCount = getGridCellCount(mapSize);
  const getCellIndex = (offset: number) =>
    Math.min(cellCount - 1, Math.floor((offset * cellCount) / mapSize));
  const columnLabel = getGridColumnLabel(getCellIndex(position.x));
  return `${columnLabel}${getCellIndex(mapSize - position.y)}`;
}
