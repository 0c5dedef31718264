import { compareStructural } from 'mobx';

/** Returns a copy of `items` in which `changes` apply to the item with `id`. */
export function updateById<Item extends { id: string }>(
  items: readonly Item[],
  id: string,
  changes: Partial<NoInfer<Item>>,
): Item[] {
  return items.map((item) => (item.id === id ? { ...item, ...changes } : item));
}

export function removeById<Item extends { id: string }>(
  items: readonly Item[],
  id: string,
): Item[] {
  return items.filter((item) => item.id !== id);
}

/**
 * Returns `items` with the instances from `previousItems` wherever the two are
 * equal, because storage writes the items that are not identical.
 */
export function reuseEqualItems<Item extends { id: string | number }>(
  items: readonly Item[],
  previousItems: readonly Item[],
): Item[] {
  const previousById = new Map(previousItems.map((item) => [item.id, item]));
  return items.map((item) => {
    const previous = previousById.get(item.id);
    return previous && compareStructural(previous, item) ? previous : item;
  });
}

/** Returns `items` itself if none is removed, so that no write follows. */
export function removeItems<Item>(
  items: Item[],
  isRemoved: (item: Item) => boolean,
): Item[] {
  const remainingItems = items.filter((item) => !isRemoved(item));
  return remainingItems.length < items.length ? remainingItems : items;
}

export function sortNewestFirst<Item extends { occurredAt: number }>(
  items: Item[],
): Item[] {
  return items.sort((first, second) => second.occurredAt - first.occurredAt);
}

/**
 * Returns `items`, which are sorted newest first, with `item` and without those
 * beyond `maxLength`. Unlike a sort, it compares only the items that are newer.
 */
export function insertNewestFirst<Item>(
  items: readonly Item[],
  item: Item,
  getTime: (item: Item) => number,
  maxLength: number,
): Item[] {
  const index = items.findIndex((other) => getTime(other) <= getTime(item));
  const newItems = items.slice();
  newItems.splice(index === -1 ? items.length : index, 0, item);
  return newItems.slice(0, maxLength);
}

/** Returns the items before the first one that fails `isIncluded`. */
export function takeWhile<Item>(
  items: readonly Item[],
  isIncluded: (item: Item) => boolean,
): readonly Item[] {
  const endIndex = items.findIndex((item) => !isIncluded(item));
  return endIndex === -1 ? items : items.slice(0, endIndex);
}

/** Returns the item of a list that has exactly one. */
export function getOnlyItem<Item>(items: readonly Item[]): Item | undefined {
  return items.length === 1 ? items[0] : undefined;
}
