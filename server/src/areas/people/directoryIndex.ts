import {
  containsTerms,
  type InputOf,
  limits,
  type List,
  normaliseSearchText,
  type Person,
  splitSearchTerms,
} from '@foyer/contract';
import {minBy} from 'es-toolkit';
import {LRUCache} from 'lru-cache';
import {toPage} from '../../platform/http/lists';

const PREFIX_LENGTH = 3;
const MAX_INDEXED_PREFIXES = 2000;

export type Listing = {
  person: Person;
  sortKey: string;
  searchText: string;
  blockedUserIds: string[];
};

export type DirectoryIndex = {
  listings: Listing[];
  findPage(viewerId: string, input: InputOf<'searchPeople'>): List<Person>;
};

export function getSortKey({name, id}: Person): string {
  return `${normaliseSearchText(name)}\n${id}`;
}

export function createDirectoryIndex(
  unsortedListings: Listing[],
): DirectoryIndex {
  const listings = unsortedListings.toSorted((first, second) =>
    first.sortKey < second.sortKey ? -1 : 1,
  );

  // Built on demand: the listings that contain the first letters of a term.
  const listingsByPrefix = new LRUCache<string, Listing[]>({
    max: MAX_INDEXED_PREFIXES,
    memoMethod: prefix =>
      listings.filter(listing => listing.searchText.includes(prefix)),
  });

  return {
    listings,
    findPage(viewerId, {q, cursor = ''}) {
      const terms = splitSearchTerms(q);
      const previousSortKey = Buffer.from(cursor, 'base64url').toString();
      const candidateLists = terms
        .slice(0, 2)
        .map(term => listingsByPrefix.memo(term.slice(0, PREFIX_LENGTH)));

      const people: Person[] = [];
      for (const {person, sortKey, searchText, blockedUserIds} of minBy(
        candidateLists,
        list => list.length,
      ) ?? listings) {
        if (
          containsTerms(searchText, terms) &&
          sortKey > previousSortKey &&
          person.id !== viewerId &&
          !blockedUserIds.includes(viewerId)
        ) {
          people.push(person);
        }
        if (people.length > limits.pageSize) {
          break;
        }
      }
      return toPage(people, limits.pageSize, person =>
        Buffer.from(getSortKey(person)).toString('base64url'),
      );
    },
  };
}
