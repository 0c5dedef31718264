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

/** Returns the item of a list that has exactly one. */
export function getOnlyItem<Item>(items: readonly Item[]): Item | undefined {
  return items.length === 1 ? items[0] : undefined;
}
