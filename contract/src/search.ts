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

export function containsTerms(searchText: string, terms: string[]): boolean {
  return terms.every(term => searchText.includes(term));
}
