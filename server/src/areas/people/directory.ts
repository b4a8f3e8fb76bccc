import {
  type InputOf,
  type List,
  normaliseSearchText,
  type Person,
} from '@foyer/contract';
import sql, {type Sql} from 'sql-template-tag';
import type {Database, Queryable} from '../../platform/database';
import {ApiError} from '../../platform/errors';
import {
  createDirectoryIndex,
  type DirectoryIndex,
  getSortKey,
  type Listing,
} from './directoryIndex';
import {
  buildBlockedIdsSql,
  isInDirectorySql,
  personColumnsSql,
} from './visibility';

type DirectorySearch = (
  viewerId: string,
  input: InputOf<'searchPeople'>,
) => Promise<List<Person>>;

async function loadListings(
  database: Queryable,
  condition: Sql,
): Promise<Listing[]> {
  const rows = await database.queryRows<
    Person & {interests: string[]; blockedUserIds: string[]}
  >(sql`
    SELECT ${personColumnsSql}, interests, ARRAY(${buildBlockedIdsSql(sql`person.id`)}) AS "blockedUserIds"
    FROM users person WHERE ${isInDirectorySql} AND ${condition}`);
  return rows.map(({interests, blockedUserIds, ...person}) => ({
    person,
    sortKey: getSortKey(person),
    searchText: normaliseSearchText(
      [person.name, person.company, ...interests].join(' '),
    ),
    blockedUserIds,
  }));
}

async function reloadListings(
  database: Queryable,
  listings: Listing[],
  userIds: Set<string>,
): Promise<Listing[]> {
  const reloadedListings = await loadListings(
    database,
    sql`id = ANY(${[...userIds]})`,
  );
  return listings
    .filter(({person}) => !userIds.has(person.id))
    .concat(reloadedListings);
}

/**
 * Searches a copy of the directory in memory, because people search as they type.
 * Before each search it reloads everyone whose listing or access has changed.
 */
export function createDirectorySearch(database: Database): DirectorySearch {
  const {bus} = database;
  let index: Promise<DirectoryIndex> | undefined;
  let changedUserIds = new Set<string>();
  bus.on('listing.changed', userId => changedUserIds.add(userId));
  bus.onAccessChange(userId => changedUserIds.add(userId));
  bus.on('reset', () => (index = undefined));

  function getIndex(): Promise<DirectoryIndex> {
    // Changes are being missed, so the copy could list someone who has just hidden.
    if (!bus.isConnected) {
      throw new ApiError('unavailable');
    }
    if (!index || changedUserIds.size > 0) {
      const userIds = changedUserIds;
      changedUserIds = new Set();
      const listings =
        index?.then(previous =>
          reloadListings(database, previous.listings, userIds),
        ) ?? loadListings(database, sql`true`);
      index = listings.then(createDirectoryIndex);
      index.catch(() => (index = undefined));
    }
    return index;
  }

  return async (viewerId, input) =>
    (await getIndex()).findPage(viewerId, input);
}
