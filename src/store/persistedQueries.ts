import type {EndpointName} from '@foyer/contract';
import {orderBy} from 'es-toolkit';
import type {baseApi} from '../api/baseApi';

type Queries = ReturnType<typeof baseApi.reducer>['queries'];

// Android cannot read back a stored value of about 2 MB, and a character takes up to three bytes.
export const MAX_PERSISTED_CHARACTERS = 600_000;
const MAX_PERSISTED_QUERIES = 60;

// Offline use depends on these, so they are kept before any other.
const ESSENTIAL_QUERIES: string[] = [
  'getMe',
  'getMyTicket',
  'getAgenda',
  'listReminders',
  'listMeetings',
  'listAnnouncements',
  'listPolls',
  'listConversations',
  'listConnections',
] satisfies EndpointName[];

function isWorthPersisting({
  endpointName,
  originalArgs,
  data,
}: NonNullable<Queries[string]>): boolean {
  const isSearchResult = endpointName === 'searchPeople' && originalArgs !== '';
  return data !== undefined && !isSearchResult;
}

/** Selects the essential queries, then the most recent ones, up to the size limits. */
export function selectPersistedQueries(
  queries: Queries,
): Record<string, unknown> {
  const candidates = Object.entries(queries).flatMap(([cacheKey, query]) =>
    query && isWorthPersisting(query) ? [{cacheKey, query}] : [],
  );
  const rankedCandidates = orderBy(
    candidates,
    [
      ({query}) => ESSENTIAL_QUERIES.includes(String(query.endpointName)),
      ({query}) => query.fulfilledTimeStamp,
    ],
    ['desc', 'desc'],
  );

  const persistedQueries: Record<string, unknown> = {};
  let remainingCharacters = MAX_PERSISTED_CHARACTERS;
  for (const {cacheKey, query} of rankedCandidates.slice(
    0,
    MAX_PERSISTED_QUERIES,
  )) {
    // A query that is refetching still holds data, but only a settled one is rehydrated.
    const settledQuery = {...query, status: 'fulfilled', error: undefined};
    const {length} = JSON.stringify([cacheKey, settledQuery]);
    if (length <= remainingCharacters) {
      persistedQueries[cacheKey] = settledQuery;
      remainingCharacters -= length;
    }
  }
  return persistedQueries;
}
