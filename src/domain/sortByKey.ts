export type SortDirection = 'asc' | 'desc';

/** Returns a sorted copy. Computes each key once, and puts null keys last in both directions. */
export function sortByKey<Item>(
  items: readonly Item[],
  getKey: (item: Item) => string | number | null,
  direction: SortDirection = 'asc',
): Item[] {
  const keyedItems: { key: string | number; item: Item }[] = [];
  const itemsWithoutKey: Item[] = [];
  for (const item of items) {
    const key = getKey(item);
    if (key === null) {
      itemsWithoutKey.push(item);
    } else {
      keyedItems.push({ key, item });
    }
  }
  const sign = direction === 'asc' ? 1 : -1;
  keyedItems.sort((first, second) => {
    if (first.key === second.key) {
      return 0;
    }
    return first.key < second.key ? -sign : sign;
  });
  return keyedItems.map(({ item }) => item).concat(itemsWithoutKey);
}
