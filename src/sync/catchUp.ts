import type {EndpointName} from '@foyer/contract';
import {random} from 'es-toolkit';
import {refetchQuery, selectActiveQueries} from '../api/cacheThunks';
import type {AppStore} from '../store/createStore';

const URGENT_QUERIES: EndpointName[] = [
  'listPolls',
  'getAgenda',
  'listMeetings',
  'listConversations',
  'listMessages',
  'listQuestions',
  'listQuestionQueue',
];
const URGENT_WINDOW_MS = 3000;
const BACKGROUND_WINDOW_MS = 20_000;

/**
 * Refetches what is on screen after events may have been missed. Each query waits a
 * random time, so that a whole venue reconnecting does not refetch in one instant.
 * Returns the function that cancels the queries not yet started.
 */
export function scheduleCatchUp(store: AppStore): () => void {
  // Refetching the directory returns it to its first page, which would lose the user's scroll position.
  const queries = selectActiveQueries(store.getState()).filter(
    query => query.name !== 'searchPeople' || query.hasFailed,
  );
  const timers = queries.map(query => {
    const windowMs =
      URGENT_QUERIES.includes(query.name) || query.hasFailed
        ? URGENT_WINDOW_MS
        : BACKGROUND_WINDOW_MS;
    return setTimeout(
      () => store.dispatch(refetchQuery(query)),
      random(windowMs),
    );
  });
  return () => timers.forEach(timer => clearTimeout(timer));
}
