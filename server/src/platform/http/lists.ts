import type {List} from '@foyer/contract';

export function toList<Item>(items: Item[]): List<Item> {
  return {items, next: null};
}

/** `rows` must be queried with a limit of `pageSize + 1`; the extra row shows that a next page exists. */
export function toPage<Item>(
  rows: Item[],
  pageSize: number,
  getCursor: (lastItem: Item) => string,
): List<Item> {
  const items = rows.slice(0, pageSize);
  const lastItem = items.at(-1);
  return {
    items,
    next: lastItem && rows.length > pageSize ? getCursor(lastItem) : null,
  };
}
