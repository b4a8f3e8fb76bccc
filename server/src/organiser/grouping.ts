/** Omits items whose key is null. A Map is used because keys come from files and may be "__proto__". */
export function groupByKey<Item>(
  items: Iterable<Item>,
  getKey: (item: Item) => string | null,
): Map<string, [Item, ...Item[]]> {
  const groups = new Map<string, [Item, ...Item[]]>();
  for (const item of items) {
    const key = getKey(item);
    if (key === null) {
      continue;
    }
    const group = groups.get(key);
    if (group) {
      group.push(item);
    } else {
      groups.set(key, [item]);
    }
  }
  return groups;
}

/** Lists each group of two or more items that share a key. */
export function findDuplicates<Item>(
  items: Item[],
  getKey: (item: Item) => string | null,
): [Item, ...Item[]][] {
  return [...groupByKey(items, getKey).values()].filter(
    group => group.length > 1,
  );
}
