import {splitSearchTerms} from '@foyer/contract';
import sql, {type Sql} from 'sql-template-tag';

/** True when the row's `search_text` contains every term of `query`. */
export function buildSearchSql(query: string): Sql {
  const [longestPattern, ...otherPatterns] = splitSearchTerms(query)
    .sort((first, second) => second.length - first.length)
    .map(term => `%${term.replace(/[\\%_]/g, '\\$&')}%`);
  // A trigram index serves LIKE but not LIKE ALL.
  return longestPattern
    ? sql`search_text LIKE ${longestPattern} AND search_text LIKE ALL(${otherPatterns})`
    : sql`true`;
}
