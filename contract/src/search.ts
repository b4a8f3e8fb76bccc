import {deburr} from 'es-toolkit/string';

/** Removes case, accents and apostrophes, so "zoe obrien" equals "Zoë O’Brien". */
export function normaliseSearchText(text: string): string {
  return deburr(text)
    .toLowerCase()
    .replace(/['’‘ʼ`]/g, '');
}

/** A record matches a query when its normalised text contains every term. */
export function splitSearchTerms(query: string): string[] {
  return normaliseSearchText(query).split(/\s+/).filter(Boolean);
}

export function filterByQuery<Item>(
  items: Item[],
  query: string,
  getFields: (item: Item) => string[],
): Item[] {
  const terms = splitSearchTerms(query);
  return items.filter(item =>
    terms.every(term =>
      normaliseSearchText(getFields(item).join(' ')).includes(term),
    ),
  );
}
